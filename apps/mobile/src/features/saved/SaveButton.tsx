import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { requireAccount } from '@/session/requireAccount';

import { useIsSaved, useSavedMutation } from './queries';

export function SaveButton({
  postId,
  isFloating,
}: {
  postId: string;
  isFloating?: boolean;
}): ReactNode {
  const { t } = useTranslation('saved');
  const isSaved = useIsSaved(postId);
  const { mutate } = useSavedMutation();

  function toggleSaved(): void {
    void selectionAsync();
    mutate({ postId, isSaved: !isSaved });
  }

  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'questionText' : 'text'}
      label={isSaved ? t('unsave') : t('save')}
      isFloating={isFloating}
      onPress={() => requireAccount('save', toggleSaved)}
    />
  );
}
