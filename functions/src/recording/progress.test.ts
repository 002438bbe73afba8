import {getTranscriptionProgressPath} from '@hitherto/domain/recording/contracts';
import {randomUUID} from 'node:crypto';
import {waitUntil} from '../../../dev/testing/waitUntil';
import {firestore} from '../lib/firestore';
import {runWithProgress} from './progress';

const createProgressPath = () => getTranscriptionProgressPath(randomUUID(), 'clip');
const readProgress = async (documentPath) => (await firestore.doc(documentPath).get()).data();

afterAll(() => firestore.terminate());

test('publishes the fraction and nothing else while the task runs', async () => {
  const documentPath = createProgressPath();
  const progress = await runWithProgress(documentPath, async (onProgress) => {
    onProgress(0.5);
    await waitUntil(async () => (await readProgress(documentPath))?.fraction === 0.5);
    return readProgress(documentPath);
  });
  expect(progress).toEqual({fraction: 0.5});
});

test('deletes the document after the last pending write', async () => {
  const documentPath = createProgressPath();
  await runWithProgress(documentPath, async (onProgress) => [0.5, 1].forEach(onProgress));
  expect(await readProgress(documentPath)).toBeUndefined();
});

test('deletes the document when the task fails', async () => {
  const documentPath = createProgressPath();
  const run = runWithProgress(documentPath, () => Promise.reject(new Error('engine crashed')));
  await expect(run).rejects.toThrow('engine crashed');
  expect(await readProgress(documentPath)).toBeUndefined();
});
