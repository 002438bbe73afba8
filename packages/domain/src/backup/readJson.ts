import type {ChunkConsumer} from './byteSource';
import type {TaskMonitor} from './taskMonitor';
import {TransferError} from './transferError';

type ChunkProducer = (consume: ChunkConsumer) => Promise<void>;

async function readText(produce: ChunkProducer, monitor: TaskMonitor): Promise<string> {
  // The decoder drops a byte-order mark.
  const decoder = new TextDecoder('utf-8', {fatal: true});
  const parts: string[] = [];
  await produce((chunk) => {
    try {
      parts.push(decoder.decode(chunk, {stream: true}));
    } catch {
      throw new TransferError('notUtf8', `chunk ${parts.length} is not valid UTF-8`);
    }
    return monitor.advance(chunk.length);
  });
  return parts.join('');
}

export async function readJson(produce: ChunkProducer, monitor: TaskMonitor): Promise<unknown> {
  const text = await readText(produce, monitor);
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the journal's text, so it is not passed on.
    const firstCharacter = /\S/.exec(text)?.[0];
    if (!firstCharacter) throw new TransferError('emptyFile', 'text is blank');
    const reason = firstCharacter === '{' ? 'damagedJson' : 'foreignFile';
    throw new TransferError(reason, `text of length ${text.length} is not valid JSON`);
  }
}
