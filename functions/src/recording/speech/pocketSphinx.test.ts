import {parseCtm} from './pocketSphinx';

const SEGMENTS = [0, 40].map((startSec) => ({startSec, samples: new Int16Array()}));

test('measures word times from the start of the clip', () => {
  expect(parseCtm('1 1 0.50 0.25 amen 0.998\n', SEGMENTS)).toEqual([
    {text: 'amen', startSec: 40.5, endSec: 40.75},
  ]);
});

test('drops the number of a pronunciation variant', () => {
  expect(parseCtm('0 1 0.50 0.25 the(2) 0.998\n', SEGMENTS)[0].text).toBe('the');
});

test('drops noise and silence markers', () => {
  expect(parseCtm('0 1 0.00 0.25 <sil> 1.0\n0 1 0.25 0.25 [NOISE] 1.0\n', SEGMENTS)).toEqual([]);
});
