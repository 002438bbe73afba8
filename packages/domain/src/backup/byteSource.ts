/** Random access to a file that may be larger than memory. */
export interface ByteSource {
  byteCount: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  read(offset: number, byteCount: number): Promise<Uint8Array>;
}

export type ChunkConsumer = (chunk: Uint8Array) => void | Promise<void>;

interface ByteRange {
  offset?: number;
  byteCount?: number;
  chunkByteCount?: number;
}

/** Passes a range of `source`, by default all of it, to `consume` one chunk at a time. */
export async function readChunks(
  source: ByteSource,
  consume: ChunkConsumer,
  {offset = 0, byteCount = source.byteCount, chunkByteCount = 256 * 1024}: ByteRange = {},
): Promise<void> {
  const endOffset = offset + byteCount;
  for (let position = offset; position < endOffset; position += chunkByteCount) {
    await consume(await source.read(position, Math.min(chunkByteCount, endOffset - position)));
  }
}
