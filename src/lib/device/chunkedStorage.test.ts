import {createMemoryStorage} from '../../../dev/testing/memoryStorage';
import {createChunkedStorage} from './chunkedStorage';

const FIREBASE_KEY = 'firebase:authUser:apiKey:[DEFAULT]';
const LONG_VALUE = 'é🔥\n'.repeat(2_000);

let values, secureStore, storage;
beforeEach(() => {
  values = new Map();
  secureStore = createMemoryStorage(values);
  storage = createChunkedStorage(secureStore);
});

test('returns a long value whole', async () => {
  await storage.setItem(FIREBASE_KEY, LONG_VALUE);
  expect(await storage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

test('writes only keys and sizes that the secure store accepts', async () => {
  await storage.setItem(FIREBASE_KEY, LONG_VALUE);
  const refused = [...values].filter(
    ([key, value]) => !/^[\w.-]+$/.test(key) || Buffer.byteLength(value) > 2048,
  );
  expect(refused).toEqual([]);
});

test('keeps the old value when a write is interrupted', async () => {
  await storage.setItem(FIREBASE_KEY, 'old');
  const {setItem} = secureStore;
  secureStore.setItem = jest
    .fn()
    .mockImplementationOnce(setItem)
    .mockRejectedValue(new Error('killed'));

  await expect(storage.setItem(FIREBASE_KEY, LONG_VALUE)).rejects.toThrow('killed');

  expect(await storage.getItem(FIREBASE_KEY)).toBe('old');
});

test('leaves nothing behind after a rewrite and a removal', async () => {
  await storage.setItem(FIREBASE_KEY, LONG_VALUE);
  await storage.setItem(FIREBASE_KEY, 'short');
  await storage.removeItem(FIREBASE_KEY);
  expect(values.size).toBe(0);
});
