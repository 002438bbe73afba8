import {readFile} from 'node:fs/promises';
import {WaveFile} from 'wavefile';
import {concatenateSamples, SAMPLE_RATE} from '../../functions/src/recording/audio/pcm';

const TONE_FREQUENCY_HZ = 440;
/** Code 3 Opus packet of six 20 ms frames that hold no data, which decode as silence. */
const SILENT_OPUS_PACKET = Uint8Array.of(0xfb, 0x06);
const SILENT_OPUS_PACKET_SEC = 0.12;
/** The identification header of RFC 7845: version 1, mono, 48 kHz. */
const OPUS_HEADER = Buffer.from('OpusHead\x01\x01\0\0\x80\xbb\0\0\0\0\0', 'latin1');

export function createSilence(durationSec: number): Int16Array {
  return new Int16Array(Math.round(durationSec * SAMPLE_RATE));
}

export function createTone(durationSec: number, amplitude = 8_000): Int16Array {
  return createSilence(durationSec).map(
    (_, index) => amplitude * Math.sin((2 * Math.PI * TONE_FREQUENCY_HZ * index) / SAMPLE_RATE),
  );
}

/** A tone whose level rises and falls twice a second, which the pause detector takes for speech. */
export function createSyllables(durationSec: number, amplitude = 8_000): Int16Array {
  const syllable = [createTone(0.4, amplitude), createTone(0.1, amplitude / 10)];
  return concatenateSamples(Array.from({length: 2 * durationSec}, () => syllable).flat());
}

/** Reads a 16 kHz mono 16-bit WAV file. */
export async function readWavSamples(wavPath: string): Promise<Int16Array> {
  return Int16Array.from(new WaveFile(await readFile(wavPath)).getSamples(false, Int16Array));
}

export function encodeWav(samples: Int16Array): Buffer {
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '16', samples);
  return Buffer.from(wav.toBuffer());
}

/** The encoder is ESM only, and would not register with the CommonJS build of mediabunny. */
async function importMediabunny(): Promise<typeof import('mediabunny')> {
  const {registerAacEncoder} = await import('@mediabunny/aac-encoder');
  registerAacEncoder();
  return import('mediabunny');
}

function getOutputBytes({buffer}: {buffer: ArrayBuffer | null}): Buffer {
  if (!buffer) throw new Error('output is not finalized');
  return Buffer.from(buffer);
}

/** Encodes as the app records, unless `format` says otherwise: mono AAC, 44.1 kHz, 48 kbit/s. */
export async function encodeM4a(
  samples: Int16Array,
  format: {sampleRate?: number; numberOfChannels?: number} = {},
): Promise<Buffer> {
  const {BufferSource, BufferTarget, Conversion, Input, Mp4OutputFormat, Output, WAVE} =
    await importMediabunny();
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: new Input({source: new BufferSource(encodeWav(samples)), formats: [WAVE]}),
    // Phones write the index last.
    output: new Output({format: new Mp4OutputFormat({fastStart: false}), target}),
    audio: {codec: 'aac', bitrate: 48_000, sampleRate: 44_100, ...format},
  });
  await conversion.execute();
  return getOutputBytes(target);
}

/** Makes a long clip in milliseconds. A `timeScale` below 1 makes the container understate it. */
export async function createSilentWebm(durationSec: number, timeScale = 1): Promise<Buffer> {
  const {BufferTarget, EncodedAudioPacketSource, EncodedPacket, Output, WebMOutputFormat} =
    await importMediabunny();
  const target = new BufferTarget();
  const output = new Output({format: new WebMOutputFormat(), target});
  const source = new EncodedAudioPacketSource('opus');
  output.addAudioTrack(source);
  await output.start();

  const decoderConfig = {
    codec: 'opus',
    numberOfChannels: 1,
    sampleRate: 48_000,
    description: OPUS_HEADER,
  };
  const packetSec = SILENT_OPUS_PACKET_SEC * timeScale;
  for (let index = 0; index < durationSec / SILENT_OPUS_PACKET_SEC; index++) {
    const packet = new EncodedPacket(SILENT_OPUS_PACKET, 'key', index * packetSec, packetSec);
    await source.add(packet, {decoderConfig});
  }
  await output.finalize();
  return getOutputBytes(target);
}
