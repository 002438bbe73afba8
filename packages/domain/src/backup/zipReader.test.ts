import fc from 'fast-check';
import {strToU8, zipSync} from 'fflate';
import {TransferError} from './transferError';
import {readZipDirectory} from './zipDirectory';
import {readZipEntry} from './zipReader';
import {createZipWriter} from './zipWriter';

function createSource(bytes) {
  return {
    byteCount: bytes.length,
    read: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  };
}

async function readContents(source, entry) {
  const chunks = [];
  await readZipEntry(source, entry, (chunk) => void chunks.push(chunk));
  return Buffer.concat(chunks).toString();
}

async function readAllContents(bytes) {
  const source = createSource(bytes);
  const entries = await readZipDirectory(source);
  return Promise.all(entries.map((entry) => readContents(source, entry)));
}

test('inflates a file that spans many chunks', async () => {
  const text = Array.from({length: 100_000}, (_value, index) => index ** 2).join();

  expect(await readAllContents(zipSync({'a.txt': strToU8(text)}))).toEqual([text]);
});

test('reads a Zip64 directory of more than 65,535 files', async () => {
  const chunks = [];
  const zip = createZipWriter((chunk) => chunks.push(chunk));
  for (let index = 0; index <= 0x10000; index++) {
    await zip.addFile(`${index}`, async (write) => write(Uint8Array.of(65)));
  }
  zip.finish();
  const source = createSource(Buffer.concat(chunks));

  const lastEntry = (await readZipDirectory(source)).at(-1);

  expect([lastEntry.path, await readContents(source, lastEntry)]).toEqual(['65536', 'A']);
});

test('any altered byte gives the original contents or a TransferError', async () => {
  const text = 'Hitherto hath the Lord helped us. '.repeat(5);
  const original = zipSync({'a.txt': strToU8(text), 'b.txt': [strToU8(text), {level: 0}]});

  await fc.assert(
    fc.asyncProperty(fc.nat(original.length - 1), fc.nat(255), async (offset, value) => {
      const result = await readAllContents(original.with(offset, value)).catch((error) => error);
      if (Array.isArray(result)) expect(result).toEqual(result.map(() => text));
      else expect(result).toBeInstanceOf(TransferError);
    }),
    {seed: 20270110, numRuns: 1000},
  );
});
