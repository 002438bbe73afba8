import {
  EmailAuthProvider,
  GoogleAuthProvider,
  reauthenticateWithCredential,
  type User,
} from 'firebase/auth';
import {GooglePromptRefusedError} from '@/features/auth/authService';
import type {GoogleSignIn} from '@/lib/device/googleSignIn';

export function hasPassword(user: User): boolean {
  return user.providerData.some(({providerId}) => providerId === EmailAuthProvider.PROVIDER_ID);
}

export async function reauthenticateWithPassword(user: User, password: string): Promise<void> {
  await reauthenticateWithCredential(
    user,
    EmailAuthProvider.credential(user.email ?? '', password),
  );
}

/** Rejects when the prompt returns another Google account than that of `user`. */
export async function reauthenticateWithGoogle(
  user: User,
  googleSignIn: GoogleSignIn | null,
): Promise<void> {
  const idToken = await googleSignIn?.requestIdToken();
  if (!idToken) throw new GooglePromptRefusedError('the Google prompt returned no ID token');
  await reauthenticateWithCredential(user, GoogleAuthProvider.credential(idToken));
}
