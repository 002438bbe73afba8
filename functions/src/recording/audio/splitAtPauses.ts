import {SAMPLE_RATE} from './pcm';

export interface AudioSegment {
  startSec: number;
  samples: Int16Array;
}

/** `end` is exclusive. */
interface FrameRange {
  start: number;
  end: number;
}

const FRAMES_PER_SEC = 20;
const FRAME_SAMPLE_COUNT = SAMPLE_RATE / FRAMES_PER_SEC;

/** The noise floor is local, because a room can get louder or quieter during a clip. */
const NOISE_FLOOR_RADIUS = 3 * FRAMES_PER_SEC;
const SPEECH_MARGIN_DB = 6;
/** The level of a signal of a few quantization steps, which is all that a codec leaves of silence. */
const MIN_LEVEL_DB = 10;

/** A shorter pause stays inside its segment, where the engine can use the words around it. */
const MIN_PAUSE_FRAME_COUNT = 1 * FRAMES_PER_SEC;
const MIN_SPEECH_FRAME_COUNT = 0.2 * FRAMES_PER_SEC;
const PADDING_FRAME_COUNT = 0.25 * FRAMES_PER_SEC;
const MAX_SEGMENT_FRAME_COUNT = 30 * FRAMES_PER_SEC;
/** Longer than the closure of a stop consonant, so that a cut does not fall inside a word. */
const CUT_RADIUS = 0.15 * FRAMES_PER_SEC;

function measureLevelsDb(samples: Int16Array): number[] {
  return Array.from({length: Math.ceil(samples.length / FRAME_SAMPLE_COUNT)}, (_, index) => {
    const frame = samples.subarray(index * FRAME_SAMPLE_COUNT, (index + 1) * FRAME_SAMPLE_COUNT);
    const power = frame.reduce((sum, sample) => sum + sample * sample, 0) / frame.length;
    return Math.max(10 * Math.log10(power), MIN_LEVEL_DB);
  });
}

function sliceAround(levelsDb: number[], index: number, radius: number): number[] {
  return levelsDb.slice(Math.max(0, index - radius), index + radius + 1);
}

function findSpeechRanges(levelsDb: number[]): FrameRange[] {
  const ranges: FrameRange[] = [];
  levelsDb.forEach((levelDb, index) => {
    const noiseFloorDb = Math.min(...sliceAround(levelsDb, index, NOISE_FLOOR_RADIUS));
    if (levelDb < noiseFloorDb + SPEECH_MARGIN_DB) return;
    const lastRange = ranges.at(-1);
    if (lastRange && index - lastRange.end < MIN_PAUSE_FRAME_COUNT) lastRange.end = index + 1;
    else ranges.push({start: index, end: index + 1});
  });
  return ranges.filter(({start, end}) => end - start >= MIN_SPEECH_FRAME_COUNT);
}

/** Halves `range` at the quietest point of its middle third until each part is short enough. */
function splitLongRange(levelsDb: number[], {start, end}: FrameRange): FrameRange[] {
  if (end - start <= MAX_SEGMENT_FRAME_COUNT) return [{start, end}];
  const thirdLength = Math.floor((end - start) / 3);
  const candidateLevels = Array.from({length: thirdLength}, (_, offset) =>
    sliceAround(levelsDb, start + thirdLength + offset, CUT_RADIUS).reduce(
      (sum, level) => sum + level,
    ),
  );
  const minLevel = candidateLevels.reduce((min, level) => Math.min(min, level));
  const cutIndex = start + thirdLength + candidateLevels.indexOf(minLevel);
  return [
    ...splitLongRange(levelsDb, {start, end: cutIndex}),
    ...splitLongRange(levelsDb, {start: cutIndex, end}),
  ];
}

/** Returns the parts of `samples` that may hold speech, in order, each at most 30 s long. */
export function splitAtPauses(samples: Int16Array): AudioSegment[] {
  const levelsDb = measureLevelsDb(samples);
  return findSpeechRanges(levelsDb)
    .map(({start, end}) => ({
      start: Math.max(0, start - PADDING_FRAME_COUNT),
      end: Math.min(levelsDb.length, end + PADDING_FRAME_COUNT),
    }))
    .flatMap((range) => splitLongRange(levelsDb, range))
    .map(({start, end}) => ({
      startSec: start / FRAMES_PER_SEC,
      samples: samples.subarray(start * FRAME_SAMPLE_COUNT, end * FRAME_SAMPLE_COUNT),
    }));
}
