import {convertToLevel, createWaveform, resampleLevels} from './waveformLevels';

test.each([
  [undefined, 0],
  [-160, 0],
  [0, 1],
  [3, 1],
])('metering %s is level %s', (meteringDb, expectedLevel) => {
  expect(convertToLevel(meteringDb)).toBe(expectedLevel);
});

test('resampling down averages', () => {
  expect(resampleLevels([0, 1, 1, 1], 2)).toEqual([0.5, 1]);
});

test('resampling up repeats', () => {
  expect(resampleLevels([0, 1], 4)).toEqual([0, 0, 1, 1]);
});

test('a soft voice fills the height', () => {
  expect(Math.max(...createWaveform([0.1, 0.4]))).toBe(1);
});

test('a recording with no samples is flat', () => {
  expect(new Set(createWaveform([]))).toEqual(new Set([0]));
});
