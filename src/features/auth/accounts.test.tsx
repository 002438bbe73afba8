import {act, screen} from '@testing-library/react-native';
import {router} from 'expo-router';
import {signOut} from 'firebase/auth';
import {randomUUID} from 'node:crypto';
import {saveDraft} from '@/features/editor/draftRepository';
import {TEST_PASSWORD} from '../../../dev/emulatorSettings';
import {
  chooseOption,
  fillField,
  launchApp,
  launchSignedIn,
  openTab,
  pressControl,
} from '../../../dev/testing/renderApp';
import {createTestAccount} from '../../../dev/testing/testAccounts';
import {createTestEntry} from '../../../dev/testing/testJournal';

async function submitSignIn(email, password = TEST_PASSWORD) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

async function signOutFromSettings() {
  await openTab('Settings');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
}

test('takes a new account through onboarding to an empty Home', async () => {
  launchApp();
  await pressControl('Create an account');
  await fillField('Email', `${randomUUID()}@example.com`);
  await fillField('Password', 'a long passphrase');
  await pressControl('Create account');
  await fillField('Your name', '  Hannah ');
  await pressControl('Continue');
  await chooseOption('Daily');
  await pressControl('Continue');
  await pressControl('Open my journal');

  expect(await screen.findByText('Welcome, Hannah')).toBeVisible();
});

test('signs in with an address typed in capitals and with spaces', async () => {
  const {email} = await createTestAccount();
  launchApp();
  await submitSignIn(` ${email.toUpperCase()} `);
  expect(await screen.findByText('Welcome, Ruth')).toBeVisible();
});

test('shows an inline error for a wrong password', async () => {
  const {email} = await createTestAccount();
  launchApp();
  await submitSignIn(email, 'wrong password');
  expect(await screen.findByText(/email and password don’t match/)).toBeVisible();
});

test('retries with the fields as corrected after being offline', async () => {
  const {email} = await createTestAccount();
  const {services} = launchApp();
  await act(() => services.connectivity.setIsOffline(true));
  await submitSignIn(`typo${email}`);
  await screen.findByText("You're offline");

  await fillField('Email', email);
  await act(() => services.connectivity.setIsOffline(false));
  await pressControl('Retry');

  expect(await screen.findByText('Welcome, Ruth')).toBeVisible();
});

test('starts a new Google user’s onboarding with their name', async () => {
  launchApp().services.googleSignIn.setEmail(`${randomUUID()}@example.com`);
  await pressControl('Continue with Google');
  expect(await screen.findByDisplayValue('Hannah Lee')).toBeVisible();
});

test('returns from onboarding to Sign-in for another account', async () => {
  launchApp().services.googleSignIn.setEmail(`${randomUUID()}@example.com`);
  await pressControl('Continue with Google');
  await pressControl('Use another account');
  expect(await screen.findByLabelText('Password')).toBeVisible();
});

test('shows the terms before an account exists', async () => {
  launchApp();
  await pressControl('Terms');
  expect(await screen.findByText('Your journal is yours')).toBeVisible();
});

test('stays on Sign-in when the Google prompt is refused', async () => {
  launchApp().services.googleSignIn.setEmail(null);
  await pressControl('Continue with Google');
  expect(await screen.findByText(/Google sign-in wasn’t finished/)).toBeVisible();
});

test('confirms a password reset without revealing whether the account exists', async () => {
  launchApp();
  await pressControl('Forgot password?');
  await fillField('Email', 'nobody@example.com');
  await pressControl('Send reset link');
  expect(await screen.findByText('Check your email')).toBeVisible();
});

test('opens the journal offline when Firebase Auth has lost its user', async () => {
  const {services} = await launchSignedIn({arrange: (journal) => createTestEntry(journal)});
  await screen.findByText('The river');
  await act(() => services.connectivity.setIsOffline(true));
  await act(() => signOut(services.firebase.auth));

  launchApp(services);

  expect(await screen.findByText('The river')).toBeVisible();
});

describe('after Firebase Auth has lost its user', () => {
  async function openSignInAgain() {
    const app = await launchSignedIn({initialUrl: '/settings'});
    await screen.findByText('Synced');
    await act(() => signOut(app.services.firebase.auth));
    await pressControl('Sign in again to sync');
    return app;
  }

  test('signs in again without closing the journal', async () => {
    const {account} = await openSignInAgain();
    await submitSignIn(account.email);
    expect(await screen.findByText('Synced')).toBeVisible();
  });

  test('refuses another account', async () => {
    const {services} = await openSignInAgain();
    await submitSignIn((await createTestAccount()).email);
    await screen.findByText(/a different account/);
    expect(services.firebase.auth.currentUser).toBeNull();
  });
});

test('shows a second account none of the first one’s entries or drafts', async () => {
  const otherAccount = await createTestAccount({displayName: 'Boaz'});
  await launchSignedIn({
    arrange: async (journal) => {
      await createTestEntry(journal);
      await saveDraft(journal, 'draft', {body: 'Private words'});
    },
  });

  await signOutFromSettings();
  await submitSignIn(otherAccount.email);

  await screen.findByText('Welcome, Boaz');
  expect(screen.queryByText(/The river|Private words/)).toBeNull();
});

test('keeps the journal through signing out and in again', async () => {
  const {account} = await launchSignedIn({arrange: (journal) => createTestEntry(journal)});
  await signOutFromSettings();
  await submitSignIn(account.email);
  expect(await screen.findByText('The river')).toBeVisible();
});

test('opens a link after sign-in', async () => {
  const {email} = await createTestAccount();
  launchApp(undefined, '/collections');
  await submitSignIn(email);
  expect(await screen.findByText('No collections yet')).toBeVisible();
});

test('opens a link that arrives while Sign-in is showing', async () => {
  const {email} = await createTestAccount();
  launchApp();
  await screen.findByText('Welcome');
  await act(async () => router.navigate('/calendar'));
  await submitSignIn(email);
  expect(await screen.findByRole('button', {name: 'Previous month'})).toBeVisible();
});
