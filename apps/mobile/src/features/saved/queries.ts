import { useQuery } from '@tanstack/react-query';

import { type SavedIds, savePost, unsavePost } from '@/api/generated';
import {
  listSavedIdsOptions,
  listSavedIdsQueryKey,
  listSavedPostsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { type ApiMutation, useApiMutation } from '@/api/useApiMutation';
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
export function useIsSaved(postId: string): boolean {
  const isSignedIn = useIsSignedIn();
  const { data } = useQuery({
    ...listSavedIdsOptions(),
    enabled: isSignedIn,
    select: (saved) => saved.ids.includes(postId),
    meta: { persistence: 'pinned' },
  });
  return isSignedIn && data === true;
}

export function useSavedMutation(): ApiMutation<SavedChange> {
  return useApiMutation({
    mutationKey: [MUTATION_NAME],
    // Requests in one scope run in order, so a quick save and unsave cannot be swapped.
    scope: { id: MUTATION_NAME },
    updatesCache: true,
    mutationFn: sendChange,
    onMutate: applyChange,
    onError: (_, change) => applyChange({ ...change, isSaved: !change.isSaved }),
    onSettled: refetchAfterLastChange,
  });
}
