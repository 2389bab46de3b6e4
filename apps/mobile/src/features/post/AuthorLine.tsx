import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Author } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';

/** Shows as "Tom · Montevideo · 2 h ago". */
export function AuthorLine({ author, details }: { author: Author; details: string[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={8} flexShrink={1}>
      <Avatar name={author?.displayName} />
      <Text variant="caption" color="textMuted" numberOfLines={2} flexShrink={1}>
        {[author?.displayName ?? t('formerMember'), ...details].join(' · ')}
      </Text>
    </Row>
  );
}
