import {Zip, ZipPassThrough} from 'fflate';

export type WriteBytes = (bytes: Uint8Array) => void;

export interface ZipWriter {
  /** Adds one file, whose bytes `produce` writes. Await it before adding the next. */
  addFile(path: string, produce: (write: WriteBytes) => Promise<void>): Promise<void>;
  finish(): void;
}

/** Files are stored uncompressed: photos and audio, which are nearly all of the size, do not shrink. */
export function createZipWriter(writeOutput: WriteBytes): ZipWriter {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) writeOutput(chunk);
  });

  return {
    async addFile(path, produce) {
      const file = new ZipPassThrough(path);
      zip.add(file);
      await produce((bytes) => file.push(bytes));
      file.push(new Uint8Array(), true);
    },
    finish: () => zip.end(),
  };
}
