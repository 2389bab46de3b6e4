import type { GoogleSignIn } from '@/services/googleSignIn';

/** Only the server's dev entry point accepts this token. */
export const standInGoogleSignIn: GoogleSignIn = {
  requestIdToken: async () => 'stand-in:google@example.com',
};
