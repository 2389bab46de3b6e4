import { randomUUID } from 'expo-crypto';

import { openDraft } from './drafts';

export type IdempotencyHeaders = Record<'Idempotency-Key', string>;

interface Attempt {
  key: string;
  inputJson: string;
}

interface IdempotencyKey {
  /** Repeats the last key if `input` is unchanged, so that a retry creates no duplicate. */
  buildHeaders(input: unknown): Promise<IdempotencyHeaders>;
  reset(): void;
}

/** With a `draftName`, the last attempt is stored, since its retry can follow a restart. */
export function openIdempotencyKey(draftName: string | undefined): IdempotencyKey {
  const storedAttempt = draftName ? openDraft<Attempt>(`${draftName}/attempt`) : undefined;
  let lastAttempt = storedAttempt?.read();
  return {
    async buildHeaders(input) {
      const inputJson = JSON.stringify(input);
      const key = (lastAttempt?.inputJson === inputJson && lastAttempt.key) || randomUUID();
      lastAttempt = { key, inputJson };
      await storedAttempt?.write(lastAttempt);
      return { 'Idempotency-Key': key };
    },
    reset() {
      lastAttempt = undefined;
      void storedAttempt?.remove();
    },
  };
}
