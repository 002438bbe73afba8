import {ConverterType, create as createResampler} from '@alexanderolsen/libsamplerate-js';
import {decoder as createFaadDecoder} from '@audio/decode-aac';
import type {InputAudioTrack} from 'mediabunny';
import {OpusDecoder} from 'opus-decoder';
import {mixToMono, SAMPLE_RATE} from './pcm';

interface PacketDecoder {
  /** Returns mono samples at SAMPLE_RATE. Damaged packets yield none. */
  decodePackets(packets: Uint8Array[]): Float32Array;
  free(): void;
}

async function createAacDecoder(track: InputAudioTrack): Promise<PacketDecoder> {
  const config = await track.getDecoderConfig();
  const decoder = await createFaadDecoder({asc: config?.description as Uint8Array});
  const resampler = await createResampler(1, SAMPLE_RATE, SAMPLE_RATE, {
    converterType: ConverterType.SRC_SINC_FASTEST,
  });
  return {
    decodePackets(packets) {
      const {channelData, sampleRate} = decoder.decode(packets);
      if (channelData.length === 0) return new Float32Array();
      // With HE-AAC the decoded rate is twice the rate that the container declares.
      if (resampler.inputSampleRate !== sampleRate) resampler.inputSampleRate = sampleRate;
      return resampler.full(mixToMono(channelData));
    },
    free() {
      decoder.free();
      resampler.destroy();
    },
  };
}

async function createOpusDecoder(): Promise<PacketDecoder> {
  // libopus resamples and downmixes while it decodes.
  const decoder = new OpusDecoder({sampleRate: SAMPLE_RATE, channels: 1});
  await decoder.ready;
  return {
    decodePackets: (packets) => mixToMono(decoder.decodeFrames(packets).channelData),
    free: () => decoder.free(),
  };
}

export async function createPacketDecoder(track: InputAudioTrack): Promise<PacketDecoder> {
  const codec = await track.getCodec();
  if (codec === 'aac') return createAacDecoder(track);
  if (codec === 'opus') return createOpusDecoder();
  throw new Error(`codec ${codec} is neither aac nor opus`);
}
