import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SaveButton } from '@/features/saved/SaveButton';
import { useServices } from '@/services';

import { PostMenuButton, type PostMenuButtonProps } from './PostMenuButton';
import { buildPostPath } from './postTypes';

/** A link to a post with one of these statuses is a 404 for its recipient. */
const PRIVATE_STATUSES = ['hidden', 'draft', 'pending'];

/** The controls in the top bar of every post's screen. */
export function PostActions({ post, ownerActions, isFloating }: PostMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const { apiUrl } = useServices();

  function sharePost(): void {
    // Android ignores the `url` option, so the link is part of the message.
    void Share.share({ message: `${post.title}\n${apiUrl}${buildPostPath(post)}` });
  }

  return (
    <>
      {!PRIVATE_STATUSES.includes(post.status) && (
        <>
          <SaveButton postId={post.id} isFloating={isFloating} />
          <IconButton
            icon="share-variant-outline"
            label={t('actions.share')}
            isFloating={isFloating}
            onPress={sharePost}
          />
        </>
      )}
      <PostMenuButton post={post} ownerActions={ownerActions} isFloating={isFloating} />
    </>
  );
}
