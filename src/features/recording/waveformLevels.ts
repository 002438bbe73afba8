const STORED_LEVEL_COUNT = 64;
/** A quiet room. Anything softer is drawn as silence. */
const NOISE_FLOOR_DB = -55;
/** Normalization amplifies by at most the inverse of this, so that silence stays flat. */
const MIN_PEAK_LEVEL = 0.25;

/** Converts metering in dBFS to a level from 0 to 1. */
export function convertToLevel(meteringDb = NOISE_FLOOR_DB): number {
  return Math.min(1, Math.max(0, 1 - meteringDb / NOISE_FLOOR_DB));
}

/** Returns `levelCount` levels, each the mean of its share of `levels`. */
export function resampleLevels(levels: number[], levelCount: number): number[] {
  const step = levels.length / levelCount;
  return Array.from({length: levelCount}, (_, index) => {
    const start = Math.floor(index * step);
    const bucket = levels.slice(start, Math.max(start + 1, Math.floor((index + 1) * step)));
    return bucket.reduce((sum, level) => sum + level / bucket.length, 0);
  });
}

/** Reduces a whole recording's levels to the normalized waveform that is stored with its clip. */
export function createWaveform(levels: number[]): number[] {
  const means = resampleLevels(levels, STORED_LEVEL_COUNT);
  const peakLevel = Math.max(MIN_PEAK_LEVEL, ...means);
  return means.map((level) => Math.round((level / peakLevel) * 100) / 100);
}
