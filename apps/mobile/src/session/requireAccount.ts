import { router } from 'expo-router';

import { checkOnline } from '@/api/connectivity';
import { closeSheet } from '@/components/ActionSheet';
import { showToast } from '@/components/Toast';
import { i18n } from '@/i18n';

import { getSession } from './store';

/** Selects the sign-in screen's title, such as "Sign in to ask". */
export type SignInReason =
  | 'ask'
  | 'answer'
  | 'vote'
  | 'post'
  | 'save'
  | 'review'
  | 'attend'
  | 'report'
  | 'alert'
  | 'expired'
  | 'continue';

let pendingAction: (() => void) | undefined;

/** Opens the sign-in screens. `action` runs after them if the user completes them. */
export function openSignIn(reason: SignInReason, action?: () => void): void {
  pendingAction = action;
  closeSheet();
  router.navigate({ pathname: '/sign-in', params: { reason } });
}

/** Called once when the sign-in screens close, whether or not they were completed. */
export function takePendingAction(): (() => void) | undefined {
  const action = pendingAction;
  pendingAction = undefined;
  return action;
}

/** Runs an action that any account may take, such as saving, after sign-in if necessary. */
export function requireAccount(reason: SignInReason, action: () => void): void {
  if (getSession()) {
    action();
  } else {
    openSignIn(reason, action);
  }
}

/**
 * Runs an action that leads to posting: it needs an account, a profile and no ban. Offline it shows
 * the toast, and a member's action still runs, so that a form opens and keeps a draft.
 */
export function requireMember(reason: SignInReason, action: () => void): void {
  const user = getSession()?.user;
  const retry = (): void => requireMember(reason, action);
  if (!checkOnline() && !user) {
    return;
  }
  if (!user) {
    openSignIn(reason, retry);
  } else if (user.banned) {
    showToast(i18n.t('errors.banned'), 'cancel');
  } else if (!user.isProfileComplete) {
    pendingAction = retry;
    router.navigate('/profile-setup');
  } else {
    action();
  }
}
