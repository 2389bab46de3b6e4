import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { GoogleSignIn } from '../googleSignIn';

interface GoogleClientIds {
  /** The audience of the ID token on both platforms. */
  webClientId: string | undefined;
  iosClientId: string | undefined;
}

async function requestIdToken(): Promise<string | null> {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // The app keeps its own session. Google's would skip the account chooser at the next sign-in.
  await GoogleSignin.signOut();
  if (!response.data.idToken) {
    throw new Error('GoogleSignin.signIn returned no idToken; check webClientId');
  }
  return response.data.idToken;
}

/** Returns null unless the client IDs that this platform needs are set. */
export function createGoogleSignIn(clientIds: GoogleClientIds): GoogleSignIn | null {
  if (!clientIds.webClientId || (Platform.OS === 'ios' && !clientIds.iosClientId)) {
    return null;
  }
  GoogleSignin.configure(clientIds);
  return { requestIdToken };
}
