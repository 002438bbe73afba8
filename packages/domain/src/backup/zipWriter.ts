import {buf as computeCrc} from 'crc-32';
import {Zip, type ZipInputFile} from 'fflate';

export type WriteBytes = (bytes: Uint8Array) => void;

interface ZipWriter {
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
      // The checksum is most of a backup's time, and ZipPassThrough's is half as fast without a JIT.
      const file: ZipInputFile = {filename: path, compression: 0, size: 0, crc: 0};
      zip.add(file);
      await produce((bytes) => {
        file.size += bytes.length;
        file.crc = computeCrc(bytes, file.crc);
        file.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, false);
      });
      file.ondata?.(null, new Uint8Array(), true);
    },
    finish: () => zip.end(),
  };
}
