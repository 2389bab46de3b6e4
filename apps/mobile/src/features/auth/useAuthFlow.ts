import { useNavigation } from 'expo-router';

import type { Session } from '@/api/generated';
import { useServices } from '@/services';
import { startSession } from '@/session/lifecycle';
import { takePendingAction } from '@/session/requireAccount';

interface AuthFlow {
  /** Signs in on this device, then opens profile setup or finishes. */
  continueWithSession(session: Session): Promise<void>;
  /** Closes the sign-in screens and runs the action that opened them. */
  finishFlow(): void;
}

/** For a screen of `AuthStack`. A response that arrives after the screen has closed navigates nowhere. */
export function useAuthFlow(): AuthFlow {
  const navigation = useNavigation();
  const { tokenStore } = useServices();

  function finishFlow(): void {
    if (!navigation.isFocused()) return;
    const action = takePendingAction();
    navigation.getParent()?.goBack();
    action?.();
  }

  async function continueWithSession(session: Session): Promise<void> {
    await startSession(tokenStore, session);
    if (session.user.isProfileComplete) {
      finishFlow();
    } else if (navigation.isFocused()) {
      navigation.dispatch({ type: 'RESET', payload: { routes: [{ name: 'profile-setup' }] } });
    }
  }

  return { continueWithSession, finishFlow };
}
