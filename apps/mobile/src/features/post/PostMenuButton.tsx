import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type MenuAction, showMenu } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';
import { useIsCurrentUser, useIsModerator } from '@/session/store';

import { isEditorial, type PostReference } from './postTypes';

export interface PostMenuButtonProps {
  post: PostReference;
  /** Listed for the author only, or for any moderator on news and guides. */
  ownerActions: MenuAction[];
  isFloating?: boolean;
}

export function PostMenuButton({ post, ownerActions, isFloating }: PostMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const isAuthor = useIsCurrentUser(post.author);
  const isModerator = useIsModerator();
  const isOwner = isEditorial(post) ? isModerator : isAuthor;
  const safetyActions = useSafetyActions(post);
  const actions = isOwner ? [...ownerActions, ...safetyActions] : safetyActions;
  if (actions.length === 0) {
    return null;
  }
  return (
    <IconButton
      icon="dots-horizontal"
      label={t('actions.more')}
      isFloating={isFloating}
      onPress={() => showMenu(t(`postTypes.${post.type}`), actions)}
    />
  );
}
