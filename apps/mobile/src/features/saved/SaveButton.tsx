import { useQuery } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type SavedIds, savePost, unsavePost } from '@/api/generated';
import {
  listSavedIdsOptions,
  listSavedIdsQueryKey,
  listSavedPostsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { useApiMutation } from '@/api/useApiMutation';
import { IconButton } from '@/components/IconButton';
import { requireAccount } from '@/session/requireAccount';
import { useIsSignedIn } from '@/session/store';

const MUTATION_NAME = 'setSaved';

interface SavedChange {
  postId: string;
  isSaved: boolean;
}

function sendChange({ postId, isSaved }: SavedChange): Promise<unknown> {
  const options = { path: { id: postId } };
  return isSaved ? savePost(options) : unsavePost(options);
}

async function applyChange({ postId, isSaved }: SavedChange): Promise<void> {
  const queryKey = listSavedIdsQueryKey();
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<SavedIds>(queryKey, (saved) => {
    const otherIds = saved?.ids.filter((id) => id !== postId) ?? [];
    return { ids: isSaved ? [...otherIds, postId] : otherIds };
  });
}

/** A refetch before the last queued change is sent would undo that change on screen. */
function refetchAfterLastChange(): void {
  if (queryClient.isMutating({ mutationKey: [MUTATION_NAME] }) === 1) {
    void queryClient.invalidateQueries({ queryKey: listSavedIdsQueryKey() });
    void queryClient.invalidateQueries({ queryKey: listSavedPostsQueryKey() });
  }
}

/** Every button reads one query, and renders again only when its own post's flag changes. */
function useIsSaved(postId: string): boolean {
  const isSignedIn = useIsSignedIn();
  const { data } = useQuery({
    ...listSavedIdsOptions(),
    enabled: isSignedIn,
    select: (saved) => saved.ids.includes(postId),
    meta: { persistence: 'pinned' },
  });
  return isSignedIn && data === true;
}

export function SaveButton({
  postId,
  isFloating,
}: {
  postId: string;
  isFloating?: boolean;
}): ReactNode {
  const { t } = useTranslation('saved');
  const isSaved = useIsSaved(postId);
  const { mutate } = useApiMutation({
    mutationKey: [MUTATION_NAME],
    // Requests in one scope run in order, so a quick save and unsave cannot be swapped.
    scope: { id: MUTATION_NAME },
    updatesCache: true,
    mutationFn: sendChange,
    onMutate: applyChange,
    onError: (_, change) => applyChange({ ...change, isSaved: !change.isSaved }),
    onSettled: refetchAfterLastChange,
  });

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
