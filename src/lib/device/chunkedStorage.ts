import type {KeyValueStorage} from './keyValueStorage';

// Some iOS versions refuse keychain values above 2,048 bytes; a code point takes up to 4.
const CHUNK_PATTERN = /[\s\S]{1,500}/gu;

interface ChunkIndex {
  /** Writes alternate between two generations, so an interrupted one leaves the old value whole. */
  generation: 0 | 1;
  chunkCount: number;
}

/** Secure store keys may hold only letters, digits, `.`, `-` and `_`. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

function getChunkKeys(key: string, index: ChunkIndex | null): string[] {
  if (!index) return [];
  return Array.from(
    {length: index.chunkCount},
    (_value, chunkIndex) => `${encodeKey(key)}.${index.generation}.${chunkIndex}`,
  );
}

/** Adapts the secure store, which limits keys and sizes, to any key and value. */
export function createChunkedStorage(storage: KeyValueStorage): KeyValueStorage {
  async function readIndex(key: string): Promise<ChunkIndex | null> {
    return JSON.parse((await storage.getItem(encodeKey(key))) ?? 'null');
  }

  async function removeChunks(key: string, index: ChunkIndex | null): Promise<void> {
    for (const chunkKey of getChunkKeys(key, index)) await storage.removeItem(chunkKey);
  }

  return {
    async getItem(key) {
      const index = await readIndex(key);
      const chunks = await Promise.all(
        getChunkKeys(key, index).map((chunkKey) => storage.getItem(chunkKey)),
      );
      return index && !chunks.includes(null) ? chunks.join('') : null;
    },
    async setItem(key, value) {
      const oldIndex = await readIndex(key);
      const chunks = value.match(CHUNK_PATTERN) ?? [];
      const index: ChunkIndex = {
        generation: oldIndex?.generation === 0 ? 1 : 0,
        chunkCount: chunks.length,
      };
      for (const [chunkIndex, chunkKey] of getChunkKeys(key, index).entries()) {
        await storage.setItem(chunkKey, chunks[chunkIndex] ?? '');
      }
      await storage.setItem(encodeKey(key), JSON.stringify(index));
      await removeChunks(key, oldIndex);
    },
    async removeItem(key) {
      const index = await readIndex(key);
      await storage.removeItem(encodeKey(key));
      await removeChunks(key, index);
    },
  };
}
