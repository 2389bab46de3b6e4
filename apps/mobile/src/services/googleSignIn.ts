export interface GoogleSignIn {
  /** Shows Google's account chooser. Resolves to null if the user cancels. */
  requestIdToken(): Promise<string | null>;
}
