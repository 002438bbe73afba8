import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {writeStoredValue} from '@/lib/database/storedValue';
import {adminAuth} from '../../../dev/admin';
import {TEST_PASSWORD} from '../../../dev/emulatorSettings';
import {
  fillField,
  launchApp,
  launchSignedIn,
  openTab,
  pressControl,
  waitForRemoval,
} from '../../../dev/testing/renderApp';
import {createTestEntry} from '../../../dev/testing/testJournal';
import {deleteServerAccount, storedIsDeletionRequested} from './accountDeletion';

const launchDeletionScreen = (options) =>
  launchSignedIn({initialUrl: '/delete-account', ...options});

async function confirmWithPassword(password) {
  await pressControl('Delete my account');
  await fillField('Password', password);
  await pressControl('Delete forever');
}

async function expectAccountDeleted(email) {
  expect(await screen.findByText('Your account has been deleted')).toBeVisible();
  await expect(adminAuth.getUserByEmail(email)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
}

test('a wrong password is refused, and can be reset from the sheet', async () => {
  await launchDeletionScreen();
  await confirmWithPassword('wrong password');
  await screen.findByText(/password don’t match/);
  await pressControl('Forgot password?');
  expect(await screen.findByText(/^A reset link is on its way/)).toBeVisible();
});

test('cancels the reminders of the deleted account', async () => {
  const {account, services} = await launchDeletionScreen({
    arrange(journal, {notifications}) {
      notifications.setPermission('granted');
      return createTestEntry(journal);
    },
  });
  await waitFor(() => expect(services.notifications.listScheduled()).not.toEqual([]));
  await confirmWithPassword(TEST_PASSWORD);
  await expectAccountDeleted(account.email);
  await waitFor(() => expect(services.notifications.listScheduled()).toEqual([]));
});

test('reauthenticates a Google account with no sheet over the prompt', async () => {
  const email = `${randomUUID()}@example.com`;
  const {googleSignIn} = launchApp().services;
  googleSignIn.setEmail(email);
  await pressControl('Continue with Google');
  await fillField('Your name', 'Hannah');
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Open my journal');
  await openTab('Settings');
  await pressControl('Delete account');
  await pressControl('Delete my account');
  const idToken = await googleSignIn.requestIdToken();
  let resolvePrompt;
  jest
    .spyOn(googleSignIn, 'requestIdToken')
    .mockReturnValue(new Promise((resolve) => (resolvePrompt = resolve)));
  // pressControl would wait for the prompt to resolve.
  fireEvent.press(screen.getByRole('button', {name: 'Delete forever'}));
  await waitForRemoval('Confirm it’s you');
  resolvePrompt(idToken);
  await expectAccountDeleted(email);
});

describe('after an interruption', () => {
  test('finishes a deletion that the server has committed', async () => {
    const {account, services, getJournal} = await launchSignedIn({initialUrl: '/settings'});
    await screen.findByText('App lock');
    await act(() => deleteServerAccount(getJournal(), services.firebase.functions));

    launchApp(services, '/settings');
    await pressControl('Finish deleting your account');
    await pressControl('Finish deleting');
    await pressControl('Delete forever');
    await expectAccountDeleted(account.email);
  });

  test('keeps an account whose request never reached the server', async () => {
    await launchDeletionScreen({
      arrange: ({database}) =>
        database.write((db) => writeStoredValue(db, storedIsDeletionRequested, true)),
    });
    await pressControl('Keep my account');
    await waitForRemoval('Deletion was interrupted');
    expect(await screen.findByText('Your account wasn’t deleted')).toBeVisible();
  });
});
