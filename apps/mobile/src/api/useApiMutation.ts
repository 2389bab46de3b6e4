import { useMutation, type UseMutationOptions } from '@tanstack/react-query';

import { showToast } from '@/components/Toast';

import { checkOnline } from './connectivity';
import { describeError } from './errors';
import { invalidateAfterWrite } from './queryClient';

interface ApiMutationOptions<Result, Input, Context> extends UseMutationOptions<
  Result,
  Error,
  Input,
  Context
> {
  /** Set by an optimistic toggle, which writes the cache itself instead of refetching every query. */
  updatesCache?: boolean;
}

export interface ApiMutation<Input> {
  mutate(input: Input): void;
  isPending: boolean;
}

/** A write outside a form. It is refused offline, and a failure shows as a toast. */
export function useApiMutation<Result, Input = void, Context = unknown>({
  updatesCache,
  ...options
}: ApiMutationOptions<Result, Input, Context>): ApiMutation<Input> {
  const { mutate, isPending } = useMutation({
    ...options,
    onSettled: (result, error, ...rest) => {
      if (error) {
        showToast(describeError(error), 'alert-circle-outline');
      }
      if (!updatesCache) {
        invalidateAfterWrite();
      }
      return options.onSettled?.(result, error, ...rest);
    },
  });
  return {
    mutate: (input) => {
      if (checkOnline()) mutate(input);
    },
    isPending,
  };
}
