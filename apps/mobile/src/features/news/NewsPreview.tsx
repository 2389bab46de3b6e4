import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/Stack';
import { Text } from '@/components/Text';
import { isLocalPhotoId } from '@/features/photo/localPhotos';
import { buildUploadOptions } from '@/features/photo/uploads';
import { getOtherLanguage } from '@/features/translation/languageFields';
import { useCurrentMinute } from '@/format/useCurrentMinute';
import { useServices } from '@/services';

import type { NewsValues } from './formValues';
import { NewsArticle } from './NewsArticle';

/** A newly picked image has a local ID, and no key until its upload finishes. */
function useUploadedKey(imageId: string): string | null {
  const { photoFiles } = useServices();
  const isLocal = isLocalPhotoId(imageId);
  const upload = useQuery({ ...buildUploadOptions(photoFiles, imageId), enabled: isLocal });
  return (isLocal ? upload.data : imageId) || null;
}

export function NewsPreview({
  values,
  publishedAt,
}: {
  values: NewsValues;
  publishedAt?: string;
}): ReactNode {
  const { t } = useTranslation('news', { keyPrefix: 'editor' });
  const now = useCurrentMinute();
  const imageKey = useUploadedKey(values.imageKey ?? '');
  const item = { ...values, imageKey, publishedAt: publishedAt ?? new Date(now).toISOString() };
  if (!values.headline && !values.body) {
    return <Text color="textMuted">{t('emptyPreview')}</Text>;
  }
  return (
    <>
      <NewsArticle item={item} />
      {values.hasTranslation && (
        <>
          <Divider />
          <NewsArticle
            item={{
              ...item,
              ...values.translation,
              language: getOtherLanguage(values.language),
              imageKey: null,
            }}
          />
        </>
      )}
    </>
  );
}
