import fc from 'fast-check';
import {generateJournal} from '../../../../benchmarks/insights/generateJournal';
import {
  countFoundDateClusters,
  countFoundThemes,
} from '../../../../benchmarks/insights/plantedPatterns';
import {addCalendarDays} from '../dates/calendarDate';
import {computePatterns} from './computePatterns';
import {extractEntryTerms} from './extractEntryTerms';
import {TermIndex} from './termIndex';
import {selectVisiblePatterns} from './visiblePatterns';

/** Each item is a body or some fields of an entry. Entries are a week apart by default. */
function createIndex(items) {
  const index = new TermIndex();
  items.forEach((item, entryIndex) => {
    const entry = {
      id: `entry${entryIndex}`,
      occurredAt: addCalendarDays('2026-01-01', item.day ?? entryIndex * 7),
      ...{title: '', body: '', tags: [], transcripts: []},
      ...(typeof item === 'string' ? {body: item} : item),
    };
    index.addEntry({...entry, terms: extractEntryTerms(entry)});
  });
  return index;
}

async function analyze(items, {deletedIds = [], hiddenKeys = []} = {}) {
  const patterns = await computePatterns(createIndex(items));
  return selectVisiblePatterns(patterns, {
    existingEntryIds: new Set(patterns.entryIds.filter((id) => !deletedIds.includes(id))),
    hiddenTermKeys: new Set(hiddenKeys),
  });
}

const getLabels = (usages) => usages.map(({label}) => label);
const getThemeLabels = async (items) => getLabels((await analyze(items)).themes);
const repeat = (item, count) => Array(count).fill(item);
const FILLER = 'I went there and saw something.';
const RIVER_SUMMER = [...repeat(FILLER, 20), ...repeat('A river.', 8), ...repeat(FILLER, 20)];

describe('themes', () => {
  test('accepts a word used three times across two entries', async () => {
    expect(await getThemeLabels(['lamp and lamp', 'lamp', FILLER])).toEqual(['Lamp']);
  });

  test('rejects a word used twice', async () => {
    expect(await getThemeLabels(['lamp', 'lamp', FILLER])).toEqual([]);
  });

  test('rejects a word that only one entry repeats', async () => {
    expect(await getThemeLabels(['lamp lamp lamp lamp', FILLER])).toEqual([]);
  });

  test('finds nothing in narration', async () => {
    expect(await analyze(repeat(FILLER, 5))).toMatchObject({themes: [], recurringWords: []});
  });

  test('accepts a tag of two entries, in any script', async () => {
    expect(await getThemeLabels([{tags: ['河流']}, {tags: ['河流']}, FILLER])).toEqual(['河流']);
  });

  test('merges a tag with forms of the same word, and counts an entry once', async () => {
    const {themes} = await analyze([
      {tags: ['Healing'], body: 'healed'},
      {tags: [' HEALING ']},
      'heals',
    ]);
    expect(themes).toMatchObject([{label: 'Healing', entryIndexes: [0, 1, 2]}]);
  });

  test('labels a word with the form that most entries use', async () => {
    expect(await getThemeLabels(['a child', 'the children', 'the children'])).toEqual(['Children']);
  });

  test('never labels a word with a key that no entry spells', async () => {
    expect(await getThemeLabels(['the Philippines', 'philippines', 'PHILIPPINES'])).toEqual([
      'Philippines',
    ]);
  });

  test('ranks a distinctive word above a more frequent everyday word', async () => {
    const narration = `${FILLER} `.repeat(40);
    const items = [...repeat(`${narration} money`, 5), ...repeat(`${narration} harvest`, 4)];
    expect(await getThemeLabels(items)).toEqual(['Harvest', 'Money']);
  });

  test('joins words that occur together, and counts entries with either', async () => {
    const {themes} = await analyze([
      ...repeat('doors and keys', 6),
      'doors',
      ...repeat(FILLER, 30),
    ]);
    expect(themes).toMatchObject([{label: 'Doors and keys', entryIndexes: [0, 1, 2, 3, 4, 5, 6]}]);
  });

  test('keeps two tags apart even when they occur together', async () => {
    const items = [...repeat({tags: ['family', 'healing']}, 6), ...repeat(FILLER, 30)];
    expect(await getThemeLabels(items)).toEqual(['Family', 'Healing']);
  });

  test('leaves a tag that no text uses out of the recurring words', async () => {
    const {recurringWords} = await analyze(repeat({tags: ['family'], body: 'lamp'}, 3));
    expect(getLabels(recurringWords)).toEqual(['lamp']);
  });
});

describe('date clusters', () => {
  test('finds the dates where a theme gathers', async () => {
    expect((await analyze(RIVER_SUMMER)).dateClusters).toMatchObject([
      {startDate: '2026-05-21', endDate: '2026-07-09', themeLabels: ['river']},
    ]);
  });

  test('finds the dates where entries gather, despite one entry from long ago', async () => {
    const days = [-9000, 0, 30, 60, 90, 120, 121, 122, 124, 125, 127, 128, 160, 190, 220, 250];
    expect((await analyze(days.map((day) => ({day})))).dateClusters).toMatchObject([
      {startDate: '2026-05-01', endDate: '2026-05-09'},
    ]);
  });

  test('finds none in an even journal', async () => {
    expect((await analyze(repeat('A river.', 40))).dateClusters).toEqual([]);
  });

  test('finds none when all entries have one date', async () => {
    const items = RIVER_SUMMER.map((body) => ({body, day: 0}));
    expect((await analyze(items)).dateClusters).toEqual([]);
  });
});

describe('scriptures', () => {
  const cite = (...verses) => ({
    scriptureRefs: verses.map((verseStart) => ({
      book: 'Isa',
      chapter: 43,
      verseStart,
      verseEnd: null,
    })),
  });

  test('labels a passage that two entries cite', async () => {
    expect(getLabels((await analyze([cite(19), cite(19)])).scriptures)).toEqual(['Isaiah 43:19']);
  });

  test('counts different verses of a chapter together, once per entry', async () => {
    expect((await analyze([cite(2, 19), cite(19)])).scriptures).toMatchObject([
      {label: 'Isaiah 43', entryIndexes: [0, 1]},
    ]);
  });

  test('omits a chapter that one entry cites', async () => {
    expect((await analyze([cite(2, 19), FILLER])).scriptures).toEqual([]);
  });
});

describe('deleted entries and hidden themes', () => {
  test('drops a deleted entry from themes, words and date clusters', async () => {
    const {themes, recurringWords, dateClusters} = await analyze(RIVER_SUMMER, {
      deletedIds: ['entry20'],
    });
    const expected = [{entryIndexes: [21, 22, 23, 24, 25, 26, 27]}];
    expect([themes, recurringWords, dateClusters]).toMatchObject([expected, expected, expected]);
  });

  test('drops a theme that has one entry left', async () => {
    const {themes} = await analyze(repeat('lamp', 3), {deletedIds: ['entry0', 'entry1']});
    expect(themes).toEqual([]);
  });

  test('drops a hidden theme from themes, words and date cluster labels', async () => {
    expect(await analyze(RIVER_SUMMER, {hiddenKeys: ['river']})).toMatchObject({
      themes: [],
      recurringWords: [],
      dateClusters: [{themeLabels: []}],
    });
  });
});

test('finds the 8 themes and 3 date clusters planted in a generated journal', async () => {
  const patterns = await analyze(generateJournal(2_000, 2027));
  expect([countFoundThemes(patterns), countFoundDateClusters(patterns)]).toEqual([8, 3]);
});

test('gives the same result whether or not it yields', async () => {
  const entries = generateJournal(300, 1);
  const yieldControl = jest.fn(() => new Promise(setImmediate));
  const patterns = await computePatterns(createIndex(entries), yieldControl);
  expect(yieldControl).toHaveBeenCalled();
  expect(patterns).toEqual(await computePatterns(createIndex(entries)));
});

test('counts exactly the entries that contain a word of the theme', async () => {
  const entryWords = fc.subarray(['river', 'boat', 'lamp', 'oil', 'harvest']);
  const property = fc.asyncProperty(fc.array(entryWords, {size: 'medium'}), async (journal) => {
    const {themes} = await analyze(journal.map((words) => words.join(' ')));
    for (const {terms, entryIndexes} of themes) {
      const expectedIndexes = journal.flatMap((words, entryIndex) =>
        terms.some(({label}) => words.includes(label)) ? [entryIndex] : [],
      );
      expect(entryIndexes).toEqual(expectedIndexes);
    }
  });
  await fc.assert(property, {seed: 1});
});
