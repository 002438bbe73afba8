import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {router} from 'expo-router';
import {Linking} from 'react-native';
import {readStoredValue} from '@/lib/database/storedValue';
import {fakeAudio, resetFakeAudio} from '../../../dev/testing/mocks/expoAudio';
import {
  changeAppState,
  chooseOption,
  fillField,
  launchApp,
  launchSignedIn,
  pressControl,
  waitForRemoval,
} from '../../../dev/testing/renderApp';
import {addTestMedia, createTestEntry} from '../../../dev/testing/testJournal';
import {storedRecoveryResult} from './recorder/pendingRecordingRepository';

// The speech engine runs in e2e/voice.spec.ts.
const mockRequestTranscript = jest.fn();
jest.mock('./transcription/transcriptionClient', () => ({
  createTranscriptionClient: () => mockRequestTranscript,
}));

const mockKeepAwakeTags = new Set();
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: jest.fn(),
  activateKeepAwakeAsync: async (tag) => mockKeepAwakeTags.add(tag),
  deactivateKeepAwake: async (tag) => mockKeepAwakeTags.delete(tag),
}));

beforeEach(resetFakeAudio);

function getRecorder() {
  return fakeAudio.recorders.at(-1)!;
}

async function advanceRecording(elapsedSec, expectedText) {
  await screen.findByText('Recording');
  await act(async () => getRecorder().advanceTime(elapsedSec));
  await screen.findByText(expectedText);
}

async function recordFortySeconds() {
  await pressControl('Record');
  await advanceRecording(40, '0:40');
}

function findClip(number = 1) {
  return screen.findByRole('button', {name: `Play recording ${number}`});
}

function launchWithClips(clipCount, options = {}) {
  return launchSignedIn({
    initialUrl: '/entries/entry',
    async arrange(journal) {
      for (let index = 0; index < clipCount; index++)
        await addTestMedia(journal, 'entry', {type: 'audio', durationSec: 102});
      await createTestEntry(journal, {kind: 'vision'}, 'entry');
    },
    ...options,
  });
}

describe('recorder', () => {
  test('Record, Stop and Save make an entry of the last-used kind', async () => {
    await launchWithClips(3, {initialUrl: '/'});

    await recordFortySeconds();
    expect(screen.getByText('2:20 left · clip 4 of 10 free')).toBeVisible();
    await pressControl('Stop');
    await findClip();
    await pressControl('Save');

    expect(await screen.findByRole('heading', {name: /^Vision, \w+ \d+$/})).toBeVisible();
    expect(await findClip()).toBeVisible();
  });

  test('records mono at 48 kbit/s into the documents directory', async () => {
    await launchSignedIn();

    await recordFortySeconds();

    expect(getRecorder().options).toMatchObject({
      numberOfChannels: 1,
      bitRate: 48_000,
      directory: 'document',
    });
  });

  test('the default title follows the kind', async () => {
    await launchSignedIn();
    await recordFortySeconds();
    await pressControl('Stop');
    await findClip();

    await chooseOption('Word');

    expect(await screen.findByDisplayValue(/^Prophetic word, /)).toBeVisible();
  });

  test('dismissing the sheet keeps the clip', async () => {
    await launchSignedIn();
    await recordFortySeconds();

    await act(async () => fireEvent(screen.getByText('Recording'), 'accessibilityEscape'));

    expect(await findClip()).toBeVisible();
  });

  test('a call keeps the clip and says so', async () => {
    await launchSignedIn();
    await recordFortySeconds();

    getRecorder().pause();

    expect(await screen.findByText('Recording was interrupted')).toBeVisible();
    expect(await findClip()).toBeVisible();
  });

  test('another screen opening on top stops the recording', async () => {
    await launchSignedIn();
    await recordFortySeconds();

    await act(async () => router.navigate('/paywall'));

    await waitFor(() => expect(getRecorder().isRecording).toBe(false));
  });

  test('warns before the cap, then continues in a new clip', async () => {
    const {clock} = (await launchSignedIn()).services;
    await pressControl('Record');
    await advanceRecording(160, 'This clip is almost full');
    // In one tick: on a phone, no poll can see the clock ahead of the recorder.
    await act(async () => {
      clock.setTime(clock.getTime() + 20_000);
      getRecorder().advanceTime(20);
    });
    await screen.findByText('That’s the 3-minute limit');

    await pressControl('Continue');

    expect(await screen.findByText('3:00 left · clip 2 of 10 free')).toBeVisible();
  });

  test('discards only after confirmation', async () => {
    await launchSignedIn();
    await recordFortySeconds();
    await pressControl('Discard');
    expect(getRecorder().isRecording).toBe(true);

    await pressControl('Discard');
    await waitForRemoval('0:40');
    await pressControl('Record');

    expect(await screen.findByText('3:00 left · clip 1 of 10 free')).toBeVisible();
  });

  test('continues with the screen off', async () => {
    await launchSignedIn();
    await recordFortySeconds();

    await changeAppState('background');

    await advanceRecording(20, '1:00');
    expect(fakeAudio.mode.allowsBackgroundRecording).toBe(true);
  });

  test('stops, saves and says so where the screen must stay on', async () => {
    fakeAudio.canRecordInBackground = false;
    await launchSignedIn();
    await recordFortySeconds();

    await changeAppState('background');

    expect(await screen.findByText('Recording stopped when you left')).toBeVisible();
    expect(await findClip()).toBeVisible();
  });

  test('the launch after a kill reports the loss and offers the draft', async () => {
    const {services, getJournal} = await launchSignedIn();
    await recordFortySeconds();
    await screen.findByText('Draft saved', {includeHiddenElements: true});
    // A killed process writes nothing more.
    jest.spyOn(getJournal().database, 'write').mockReturnValue(new Promise(() => undefined));

    launchApp(services);

    expect(await screen.findByText('Your last recording was lost')).toBeVisible();
    expect(await screen.findByText('Unsaved draft')).toBeVisible();
  });

  test('stores the loss for Home when the app is unmounted during a recording', async () => {
    const {getJournal} = await launchSignedIn();
    await recordFortySeconds();
    const {database} = getJournal();

    screen.unmount();

    await waitFor(async () =>
      expect(await database.read((db) => readStoredValue(db, storedRecoveryResult))).toBe('lost'),
    );
  });

  test('a refused microphone links to Settings, and typing still works', async () => {
    fakeAudio.isMicrophoneGranted = false;
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await launchSignedIn();

    await pressControl('Record');
    await pressControl('Open Settings');
    await fillField('Entry text', 'Typed instead');

    expect(openSettings).toHaveBeenCalled();
    expect(screen.getByDisplayValue('Typed instead')).toBeVisible();
  });

  test('a link from outside the app does not turn the microphone on', async () => {
    await launchSignedIn({initialUrl: '/entries/new?recordingToken=guess'});

    await fillField('Title', 'Opened by a link');

    expect(fakeAudio.recorders).toEqual([]);
  });
});

describe('limits', () => {
  test('with 10 clips, Record opens the Paywall', async () => {
    await launchWithClips(10, {initialUrl: '/'});

    await pressControl('Record');

    expect(await screen.findByText('Hitherto Premium')).toBeVisible();
  });

  test('a trial records an eleventh clip of up to 30 minutes', async () => {
    await launchWithClips(10, {initialUrl: '/', account: {premiumState: 'trial'}});

    await pressControl('Record');

    expect(await screen.findByText('30:00 left')).toBeVisible();
  });
});

describe('player', () => {
  test('plays one clip at a time', async () => {
    await launchWithClips(2);
    await pressControl('Play recording 1');

    await pressControl('Play recording 2');

    expect(await screen.findByRole('button', {name: 'Pause recording 2'})).toBeVisible();
    expect(await findClip(1)).toBeVisible();
  });

  test('keeps the screen awake only while a clip plays', async () => {
    await launchWithClips(1);

    await pressControl('Play recording 1');
    await waitFor(() => expect(mockKeepAwakeTags.size).toBe(1));

    await pressControl('Pause recording 1');
    await waitFor(() => expect(mockKeepAwakeTags.size).toBe(0));
  });

  test('cycles through the speeds', async () => {
    await launchWithClips(1);

    for (const rate of [1, 1.5, 2]) await pressControl(`Speed of recording 1: ${rate}×`);

    expect(screen.getByText('1×')).toBeVisible();
  });

  test('deletes a clip after confirmation', async () => {
    await launchWithClips(1);

    await pressControl('Delete recording 1');
    await pressControl('Delete');

    await waitForRemoval('1:42');
  });
});

describe('transcription', () => {
  test('opens the Paywall for a free user', async () => {
    await launchWithClips(1);

    await pressControl('Transcribe');

    expect(await screen.findByText('Hitherto Premium')).toBeVisible();
  });

  test('appends after what was typed meanwhile, and Undo removes only the transcript', async () => {
    let resolveRequest;
    mockRequestTranscript.mockImplementation((_request, onProgress) => {
      onProgress(0.4);
      return new Promise((resolve) => (resolveRequest = resolve));
    });
    await launchWithClips(1, {initialUrl: '/entries/entry/edit', account: {premiumState: 'trial'}});
    await pressControl('Transcribe');
    await screen.findByText('40% done');
    await fillField('Entry text', 'Typed.');

    await act(async () => resolveRequest('A river.'));
    await screen.findByText('Text added');
    expect(screen.getByLabelText('Entry text').props.value).toBe('Typed.\n\nA river.');

    await pressControl('Undo');
    expect(screen.getByLabelText('Entry text').props.value).toBe('Typed.');
  });

  test('keeps the screen awake only until the transcript arrives', async () => {
    let awakeCountDuringRequest;
    mockRequestTranscript.mockImplementationOnce(async () => {
      awakeCountDuringRequest = mockKeepAwakeTags.size;
      return 'A river.';
    });
    await launchWithClips(1, {account: {premiumState: 'trial'}});

    await pressControl('Transcribe');
    await screen.findByText('Your transcript is ready');

    expect(awakeCountDuringRequest).toBe(1);
    await waitFor(() => expect(mockKeepAwakeTags.size).toBe(0));
  });

  test('adds an undone transcript again from its sheet', async () => {
    mockRequestTranscript.mockResolvedValueOnce('A river.');
    await launchWithClips(1, {initialUrl: '/entries/entry/edit', account: {premiumState: 'trial'}});
    await pressControl('Transcribe');
    await pressControl('Undo');
    await pressControl('View transcript');

    await pressControl('Add to entry text');

    expect(screen.getByLabelText('Entry text').props.value).toBe('A river.');
  });

  test('offers a retry after a failure', async () => {
    mockRequestTranscript.mockRejectedValueOnce(new Error('internal'));
    mockRequestTranscript.mockResolvedValueOnce('A river.');
    await launchWithClips(1, {account: {premiumState: 'trial'}});
    await pressControl('Transcribe');

    await pressControl('Retry');

    expect(await screen.findByText('A river.')).toBeVisible();
  });
});
