import { create } from 'zustand';

import type { Session, User } from '@/api/generated';

/** Written only by the functions in `lifecycle.ts`. */
export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function useCurrentUser(): User | null {
  return useSessionStore((state) => state.session?.user ?? null);
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.session !== null);
}

export function useIsModerator(): boolean {
  return useSessionStore((state) => state.session?.user.role === 'moderator');
}

/** Whether `author` is the signed-in user. */
export function useIsCurrentUser(author: { id: string } | null | undefined): boolean {
  return useSessionStore((state) => Boolean(author) && state.session?.user.id === author?.id);
}
