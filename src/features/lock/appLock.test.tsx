import {screen, waitFor} from '@testing-library/react-native';
import {millisecondsInMinute} from 'date-fns/constants';
import {
  changeAppState,
  chooseOption,
  fillField,
  launchSignedIn,
  pressControl,
} from '../../../dev/testing/renderApp';
import {saveLockDelay} from './lockSettings';

const LOCKED_TEXT = 'Your journal is locked';

const expectText = async (text) => expect(await screen.findByText(text)).toBeVisible();
const launchSettings = (options) => launchSignedIn({initialUrl: '/settings', ...options});
const answerPromptsWith = ({deviceLock}, result) =>
  jest.spyOn(deviceLock, 'authenticate').mockResolvedValue(result);

async function leaveAppFor({clock}, durationMs) {
  await changeAppState('background');
  clock.setTime(clock.getTime() + durationMs);
  await changeAppState('active');
}

/** Launches with the lock on, unlocks, and refuses every later prompt. */
async function launchUnlocked(delayMs) {
  const {services} = await launchSettings({arrange: (journal) => saveLockDelay(journal, delayMs)});
  await screen.findByRole('button', {name: 'App lock'});
  answerPromptsWith(services, 'failure');
  return services;
}

test('hides the app switcher preview once it is on', async () => {
  const {services} = await launchSettings();
  await pressControl('App lock');
  await chooseOption('As soon as I leave');
  await waitFor(() => expect(services.deviceLock.isPreviewHidden).toBe(true));
});

test('cannot be turned on without a passcode', async () => {
  const {services} = await launchSettings();
  answerPromptsWith(services, 'unavailable');
  await pressControl('App lock');
  await chooseOption('As soon as I leave');
  await expectText('Set a passcode in your phone’s settings first.');
});

test('cannot be turned off without authenticating', async () => {
  await launchUnlocked(0);
  await pressControl('App lock');
  await chooseOption('Off');
  await expectText('The app lock wasn’t changed.');
});

test('keeps a link’s screen hidden when the prompt is cancelled', async () => {
  await launchSettings({
    arrange: (journal, services) => {
      answerPromptsWith(services, 'failure');
      return saveLockDelay(journal, 0);
    },
  });
  await screen.findByText('App lock', {includeHiddenElements: true});
  await expectText(LOCKED_TEXT);
  expect(screen.queryByText('App lock')).toBeNull();
});

test('covers an open sheet and keeps its text through a failed unlock', async () => {
  const services = await launchUnlocked(0);
  await pressControl('Ruth');
  await fillField('Your name', 'Naomi');
  await leaveAppFor(services, 0);
  expect(screen.queryByDisplayValue('Naomi')).toBeNull();

  answerPromptsWith(services, 'success');
  await pressControl('Unlock');
  expect(await screen.findByDisplayValue('Naomi')).toBeVisible();
});

test('only covers the content while a system prompt makes the app inactive', async () => {
  await launchUnlocked(0);
  await changeAppState('inactive');
  expect(screen.queryByText('App lock')).toBeNull();
  await changeAppState('active');
  await expectText('App lock');
});

test('locks only after the chosen time away', async () => {
  const services = await launchUnlocked(millisecondsInMinute);
  await leaveAppFor(services, 1_000);
  expect(screen.queryByText(LOCKED_TEXT)).toBeNull();
  await leaveAppFor(services, millisecondsInMinute);
  await expectText(LOCKED_TEXT);
});

test('locks when the clock was set back while away', async () => {
  await leaveAppFor(await launchUnlocked(millisecondsInMinute), -millisecondsInMinute);
  await expectText(LOCKED_TEXT);
});
