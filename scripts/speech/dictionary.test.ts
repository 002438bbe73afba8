import {formatDictionary, parseDictionary} from './dictionary';

test('merges dictionaries, numbering new variants and dropping duplicates', () => {
  const pronunciations = [
    ...parseDictionary('amen EY M EH N\namen(2) AA M EH N\njob JH AA B\n'),
    ...parseDictionary('amen AA M EH N\njob JH OW B\n'),
  ];
  expect(formatDictionary(pronunciations)).toBe(
    'amen EY M EH N\namen(2) AA M EH N\njob JH AA B\njob(2) JH OW B\n',
  );
});
