/** Decoded audio is mono, signed 16-bit PCM at this rate. */
export const SAMPLE_RATE = 16_000;

const MAX_SAMPLE_VALUE = 32_767;

export function convertToInt16(samples: Float32Array): Int16Array {
  return new Int16Array(
    samples.map((sample) => Math.round(Math.max(-1, Math.min(1, sample)) * MAX_SAMPLE_VALUE)),
  );
}

export function mixToMono(channels: Float32Array[]): Float32Array {
  const [firstChannel = new Float32Array()] = channels;
  if (channels.length === 1) return firstChannel;
  return firstChannel.map(
    (_, index) =>
      channels.reduce((sum, channel) => sum + (channel[index] ?? 0), 0) / channels.length,
  );
}

export function concatenateSamples(chunks: Int16Array[]): Int16Array {
  const samples = new Int16Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}
