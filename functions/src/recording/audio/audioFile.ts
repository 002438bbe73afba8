import {BufferSource, EncodedPacketSink, Input, type InputAudioTrack, MP4, WEBM} from 'mediabunny';
import {setImmediate} from 'node:timers/promises';
import {createPacketDecoder} from './packetDecoders';
import {concatenateSamples, convertToInt16, SAMPLE_RATE} from './pcm';

const PACKETS_PER_BATCH = 100;
/** Covers encoder padding at the end of the stream. */
const MAX_EXCESS_DURATION_SEC = 1;

export class InvalidAudioError extends Error {}

export interface AudioFile {
  /** As the container declares it, so it is known without decoding. */
  durationSec: number;
  /** Returns mono samples at SAMPLE_RATE. */
  decodeSamples(): Promise<Int16Array>;
}

/** The parsers throw plain errors of many kinds on damaged input. */
function throwInvalidAudioError(cause: unknown): never {
  throw new InvalidAudioError(`audio is not a readable m4a or WebM file: ${String(cause)}`, {
    cause,
  });
}

async function* readPacketBatches(track: InputAudioTrack): AsyncGenerator<Uint8Array[]> {
  const packets: Uint8Array[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) {
    packets.push(packet.data);
    if (packets.length === PACKETS_PER_BATCH) yield packets.splice(0);
  }
  yield packets;
}

async function decodeTrack(track: InputAudioTrack, durationSec: number): Promise<Int16Array> {
  const decoder = await createPacketDecoder(track);
  const chunks: Int16Array[] = [];
  let decodedSec = 0;
  try {
    for await (const packets of readPacketBatches(track)) {
      const chunk = convertToInt16(decoder.decodePackets(packets));
      chunks.push(chunk);
      decodedSec += chunk.length / SAMPLE_RATE;
      // The limits were checked against durationSec, so a file may not hold more than it declares.
      if (decodedSec > durationSec + MAX_EXCESS_DURATION_SEC) {
        throw new Error(`decodedSec ${decodedSec} exceeds the declared durationSec ${durationSec}`);
      }
      // Decoding is synchronous; this lets pending I/O, such as a progress write, proceed.
      await setImmediate();
    }
  } finally {
    decoder.free();
  }
  if (decodedSec === 0) throw new Error('no packet could be decoded');
  return concatenateSamples(chunks);
}

async function parseContainer(bytes: Uint8Array): Promise<AudioFile> {
  const input = new Input({source: new BufferSource(bytes), formats: [MP4, WEBM]});
  const track = await input.getPrimaryAudioTrack();
  if (!track) throw new Error('the container has no audio track');
  const durationSec = await track.computeDuration();
  if (!(durationSec > 0)) throw new Error(`durationSec ${durationSec} is not positive`);
  return {
    durationSec,
    decodeSamples: () => decodeTrack(track, durationSec).catch(throwInvalidAudioError),
  };
}

/** Opens an m4a (AAC) or WebM (Opus) file. Both steps reject with InvalidAudioError. */
export function openAudioFile(bytes: Uint8Array): Promise<AudioFile> {
  return parseContainer(bytes).catch(throwInvalidAudioError);
}
