import { act, renderHook } from '@testing-library/react-native';

import { vAnswerInput } from '@/api/generated/valibot.gen';

import { useApiForm } from './useApiForm';

test('discarding a draft clears the error of its rejected submission', () => {
  const { result } = renderHook(() =>
    useApiForm({
      draftName: 'answer',
      defaultValues: { body: '' },
      schema: vAnswerInput,
      sendRequest: jest.fn(),
    }),
  );
  act(() => result.current.status.submit());
  expect(result.current.status.errorMessage).toBeDefined();

  act(() => result.current.status.discardDraft());

  expect(result.current.status.errorMessage).toBeUndefined();
});
