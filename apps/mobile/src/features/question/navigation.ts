import { router } from 'expo-router';

import type { Topic } from '@/api/generated';
import { requireMember } from '@/session/requireAccount';

/** Opens the Ask form with these initial values, after sign-in if necessary. */
export function openAskForm(params: { topic?: Topic; title?: string } = {}): void {
  requireMember('ask', () => router.push({ pathname: '/questions/new', params }));
}
