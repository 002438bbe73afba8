import {
  getTranscriptionProgressPath,
  type TranscribeAudioResponse,
} from '@hitherto/domain/recording/contracts';
import {MAX_AUDIO_BYTE_COUNT, TRANSCRIPTION_TIMEOUT_SEC} from '@hitherto/domain/recording/limits';
import {expect, test} from '@playwright/test';
import {doc, onSnapshot} from 'firebase/firestore';
import {callFunction} from '@/lib/firebase/callFunction';
import {createSilence, encodeM4a} from '../dev/testing/audioFiles';
import {findDocumentsContaining} from '../dev/testing/findDocumentsContaining';
import {synthesizeSamples} from '../dev/testing/synthesizeSamples';
import {closeTestClients, createTestClient, type TestClient} from '../dev/testing/testClients';
import {concatenateSamples} from '../functions/src/recording/audio/pcm';

const CLIP_ID = 'clip';

let client: TestClient;

async function createSpokenClip(sentences: string[], pauseSec = 0.5): Promise<Buffer> {
  const speech = await Promise.all(sentences.map((sentence) => synthesizeSamples(sentence)));
  return encodeM4a(
    concatenateSamples(speech.flatMap((samples) => [samples, createSilence(pauseSec)])),
  );
}

async function transcribe(bytes: Buffer): Promise<string> {
  const {transcript} = await callFunction<TranscribeAudioResponse>(
    client.functions,
    'transcribeAudio',
    {clipId: CLIP_ID, audioBase64: bytes.toString('base64')},
    TRANSCRIPTION_TIMEOUT_SEC * 1000,
  );
  return transcript;
}

test.beforeEach(async () => {
  client = await createTestClient({premiumState: 'trial'});
});

test.afterEach(closeTestClients);

test('writes speech as sentences with capitals', async () => {
  const clip = await createSpokenClip(['The kitchen was full of water', 'Then I heard my name']);
  expect(await transcribe(clip)).toBe('The kitchen was full of water. Then I heard my name.');
});

test('recognizes words that the stock dictionary lacks', async () => {
  const clip = await createSpokenClip(['We talked about Habakkuk and the anointing of Zerubbabel']);
  expect(await transcribe(clip)).toMatch(/Habakkuk .* anointing .* Zerubbabel/);
});

test('starts a paragraph after a long pause', async () => {
  const clip = await createSpokenClip(['The train was late', 'My sister called'], 5);
  expect(await transcribe(clip)).toBe('The train was late.\n\nMy sister called.');
});

test('returns an empty transcript for silence', async () => {
  expect(await transcribe(await encodeM4a(createSilence(3)))).toBe('');
});

test('shows the caller partial progress on a long clip', async () => {
  const sentence = 'We walked along the river until the sun went down behind the mountains';
  const clip = await createSpokenClip(Array(9).fill(sentence));
  const fractions: number[] = [];
  const progressPath = getTranscriptionProgressPath(client.uid, CLIP_ID);
  const unsubscribe = onSnapshot(doc(client.firestore, progressPath), (snapshot) =>
    fractions.push(snapshot.get('fraction')),
  );

  await transcribe(clip);
  unsubscribe();

  expect(fractions.filter((fraction) => fraction > 0 && fraction < 1)).not.toEqual([]);
});

test('keeps none of the text', async () => {
  expect(await transcribe(await createSpokenClip(['I saw a purple elephant']))).toContain(
    'elephant',
  );
  expect(await findDocumentsContaining('elephant')).toEqual([]);
});

test('refuses a file over 20 MB that is sent over HTTP', async () => {
  await expect(transcribe(Buffer.alloc(MAX_AUDIO_BYTE_COUNT + 1))).rejects.toMatchObject({
    details: {reason: 'audio_too_large'},
  });
});
