import {buf as computeCrc} from 'crc-32';
import {Inflate} from 'fflate';
import {type ByteSource, type ChunkConsumer, readChunks} from './byteSource';
import {TransferError} from './transferError';
import {findDataOffset, type ZipEntry} from './zipDirectory';

const STORED = 0;
const DEFLATED = 8;
// DEFLATE expands at most 1032 times, so one chunk yields at most 33 MB.
const DEFLATED_CHUNK_BYTE_COUNT = 32 * 1024;

function createInflater(consume: ChunkConsumer): ChunkConsumer {
  const outputChunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => outputChunks.push(chunk));
  return async (compressedChunk) => {
    try {
      inflate.push(compressedChunk);
    } catch (error) {
      throw new TransferError('damagedArchive', `DEFLATE stream is invalid: ${String(error)}`);
    }
    for (const chunk of outputChunks.splice(0)) await consume(chunk);
  };
}

function assertSupported({isEncrypted, compressionMethod}: ZipEntry): void {
  if (isEncrypted) throw new TransferError('encryptedArchive', 'entry is encrypted');
  if (compressionMethod !== STORED && compressionMethod !== DEFLATED) {
    throw new TransferError(
      'unsupportedCompression',
      `compressionMethod ${compressionMethod} is neither ${STORED} nor ${DEFLATED}`,
    );
  }
}

/** Streams the contents of `entry`. It rejects, at the latest after the last chunk, if they are damaged. */
export async function readZipEntry(
  source: ByteSource,
  entry: ZipEntry,
  consume: ChunkConsumer,
): Promise<void> {
  assertSupported(entry);
  let crc = 0;
  let byteCount = 0;

  function verifyChunk(chunk: Uint8Array): void | Promise<void> {
    byteCount += chunk.length;
    if (byteCount > entry.byteCount) {
      throw new TransferError('damagedArchive', `data exceeds byteCount ${entry.byteCount}`);
    }
    crc = computeCrc(chunk, crc);
    return consume(chunk);
  }

  const range = {offset: await findDataOffset(source, entry), byteCount: entry.compressedByteCount};
  if (entry.compressionMethod === STORED) await readChunks(source, verifyChunk, range);
  else {
    const chunkByteCount = DEFLATED_CHUNK_BYTE_COUNT;
    await readChunks(source, createInflater(verifyChunk), {...range, chunkByteCount});
  }

  if (crc !== entry.crc || byteCount !== entry.byteCount) {
    throw new TransferError('damagedArchive', `crc ${crc} differs from the expected ${entry.crc}`);
  }
}
