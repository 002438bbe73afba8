import {strToU8, type Zippable, zipSync} from 'fflate';

export function createDayOneEntry(overrides: object = {}): object {
  return {
    uuid: 'A1B2C3D4E5F60718293A4B5C6D7E8F90',
    creationDate: '2021-05-04T06:30:00Z',
    modifiedDate: '2021-05-06T10:00:00Z',
    timeZone: 'Europe/London',
    text: '# The orchard\n\nEvery tree was in bloom\\.',
    ...overrides,
  };
}

export function createDayOneJson(entries: unknown[]): string {
  return JSON.stringify({metadata: {version: '1.0'}, entries});
}

/** Returns a compressed ZIP of `files`, which are keyed by path. */
export function createZip(files: Record<string, string | Uint8Array>): Uint8Array {
  const zippable: Zippable = {};
  for (const [path, contents] of Object.entries(files)) {
    zippable[path] = typeof contents === 'string' ? strToU8(contents) : new Uint8Array(contents);
  }
  return zipSync(zippable);
}

export function createDayOneZip(
  entries: unknown[],
  mediaFiles: Record<string, string | Uint8Array> = {},
): Uint8Array {
  return createZip({...mediaFiles, 'Journal.json': createDayOneJson(entries)});
}
