import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { queryClient } from '../queryClient';
import { refetchLiveQuery, updateLiveQuery } from './liveQueries';

const queryKey = ['thread'];

let resolveFunctions: ((data: { answerCount: number }) => void)[];
let unsubscribe: () => void;

beforeEach(() => {
  resolveFunctions = [];
  const queryFn = () => new Promise((resolve) => resolveFunctions.push(resolve));
  unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => undefined);
});

afterEach(() => {
  unsubscribe();
  queryClient.clear();
});

test('an update during a request is applied to that request’s response', async () => {
  updateLiveQuery(queryKey, () => ({ answerCount: 2 }));

  resolveFunctions[0]({ answerCount: 1 });

  await waitFor(() => expect(queryClient.getQueryData(queryKey)).toEqual({ answerCount: 2 }));
});

test('a refetch during the first request sends a second request', async () => {
  void refetchLiveQuery(queryKey);

  resolveFunctions[0]({ answerCount: 1 });

  await waitFor(() => expect(resolveFunctions).toHaveLength(2));
});
