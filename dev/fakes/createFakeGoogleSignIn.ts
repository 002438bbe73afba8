import type {GoogleSignIn} from '@/lib/device/googleSignIn';

export interface FakeGoogleSignIn extends GoogleSignIn {
  /** The account that the prompt returns; null refuses the prompt. */
  setEmail(email: string | null): void;
}

export function createFakeGoogleSignIn(): FakeGoogleSignIn {
  let currentEmail: string | null = 'google-user@example.com';
  return {
    // The Auth emulator accepts unsigned JSON claims as a Google ID token.
    requestIdToken: async () =>
      currentEmail &&
      JSON.stringify({
        sub: currentEmail,
        name: 'Hannah Lee',
        email: currentEmail,
        email_verified: true,
      }),
    setEmail(email) {
      currentEmail = email;
    },
  };
}
