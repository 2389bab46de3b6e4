import type { QueryKey } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { PostType } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { navigateBack } from '@/components/navigation';

import { buildPostPath } from './postTypes';

interface SubmittedPost {
  type: PostType;
  record: { id: string };
  /** The key of the record's detail query. */
  queryKey: QueryKey;
  isNew: boolean;
}

/** Leaves a post's form for its detail screen, which shows `record` without waiting for a request. */
export function showSubmittedPost({ type, record, queryKey, isNew }: SubmittedPost): void {
  queryClient.setQueryData(queryKey, record);
  if (isNew) {
    router.replace(buildPostPath({ type, id: record.id }));
  } else {
    navigateBack();
  }
}
