import {FirebaseError} from 'firebase/app';
import {
  type Auth,
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  type UserCredential,
} from 'firebase/auth';
import {z} from 'zod';
import type {GoogleSignIn} from '@/lib/device/googleSignIn';
import type {Account} from '@/lib/journal';

export const MIN_PASSWORD_LENGTH = 8;

export type AuthMode = 'signIn' | 'createAccount' | 'resetPassword';

export interface Credentials {
  email: string;
  password: string;
}

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter your email address, like name@example.com.'));

export const CREDENTIAL_SCHEMAS: Record<AuthMode, z.ZodType<Credentials, Credentials>> = {
  signIn: z.object({email: emailSchema, password: z.string().min(1, 'Enter your password.')}),
  createAccount: z.object({
    email: emailSchema,
    password: z
      .string()
      .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
  }),
  resetPassword: z.object({email: emailSchema, password: z.string()}),
};

export class GooglePromptRefusedError extends Error {}

class AccountMismatchError extends Error {}

function getAccount({user}: UserCredential): Account {
  return {uid: user.uid, email: user.email ?? ''};
}

export async function signInWithPassword(
  auth: Auth,
  {email, password}: Credentials,
): Promise<Account> {
  return getAccount(await signInWithEmailAndPassword(auth, email, password));
}

export async function registerAccount(
  auth: Auth,
  {email, password}: Credentials,
): Promise<Account> {
  return getAccount(await createUserWithEmailAndPassword(auth, email, password));
}

export async function signInWithGoogle(auth: Auth, googleSignIn: GoogleSignIn): Promise<Account> {
  const idToken = await googleSignIn.requestIdToken();
  if (!idToken) throw new GooglePromptRefusedError('the Google prompt returned no ID token');
  return getAccount(await signInWithCredential(auth, GoogleAuthProvider.credential(idToken)));
}

/** Signs Firebase Auth out again, and rejects, when `account` is not the one of `expectedUid`. */
export async function requireAccount(
  auth: Auth,
  account: Account,
  expectedUid: string,
): Promise<void> {
  if (account.uid === expectedUid) return;
  await signOut(auth);
  throw new AccountMismatchError(`uid ${account.uid} differs from expectedUid ${expectedUid}`);
}

/** Succeeds for an unknown address too, so that the screen reveals no account. */
export async function requestPasswordReset(auth: Auth, email: string): Promise<void> {
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (!(error instanceof FirebaseError) || error.code !== 'auth/user-not-found') throw error;
  }
}

const WRONG_CREDENTIALS_MESSAGE =
  'That email and password don’t match. Try again, or reset your password.';

const ERROR_MESSAGES: Record<string, string> = {
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/email-already-in-use': 'This email already has an account. Sign in instead.',
  'auth/account-exists-with-different-credential':
    'This email already has an account. Sign in with your password.',
  'auth/user-mismatch': 'That’s a different Google account. Choose the one you signed in with.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, or reset your password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/user-disabled': 'This account has been turned off. Please contact support.',
};

export function isAuthNetworkError(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === 'auth/network-request-failed';
}

export function getAuthErrorMessage(error: unknown): string {
  if (error instanceof GooglePromptRefusedError)
    return 'Google sign-in wasn’t finished. Try again, or use your email.';
  if (error instanceof AccountMismatchError)
    return 'That’s a different account. To switch accounts, sign out in Settings first.';
  return (
    (error instanceof FirebaseError && ERROR_MESSAGES[error.code]) ||
    'That didn’t work. Please try again.'
  );
}
