export interface GoogleSignIn {
  /** Resolves to a Google ID token, or to null when the user closes or refuses the prompt. */
  requestIdToken(): Promise<string | null>;
}
