import {parseScriptureRef} from '@hitherto/domain/scripture/parseScriptureRef';
import {deleteEntry} from '@/features/entries/entryDeletionRepository';
import {createTestEntry, createTestJournal} from '../../../dev/testing/testJournal';
import {listPassageEntryIds} from './passageEntryRepository';

const parsePassage = (reference) => parseScriptureRef(reference).passage;

function createEntryWithRefs(journal, ...references) {
  const scriptureRefs = references.map((reference) => ({
    ...parsePassage(reference),
    source: 'manual',
  }));
  return createTestEntry(journal, {scriptureRefs});
}

test.each([
  ['John 3:16', true],
  ['John 3:14-16', true],
  ['John 3:18-21', true],
  ['John 3', true],
  ['John 3:15', false],
  ['John 3:19-21', false],
  ['John 4:16', false],
  ['1 John 3:16', false],
])('an entry on %s is listed for John 3:16–18: %s', async (reference, isListed) => {
  const journal = await createTestJournal();
  const entryId = await createEntryWithRefs(journal, reference);

  expect(await listPassageEntryIds(journal, parsePassage('John 3:16-18'))).toEqual(
    isListed ? [entryId] : [],
  );
});

test('lists an entry once when two of its references overlap the passage', async () => {
  const journal = await createTestJournal();
  const entryId = await createEntryWithRefs(journal, 'Psalm 23:1', 'Psalm 23:4');

  expect(await listPassageEntryIds(journal, parsePassage('Psalm 23'))).toEqual([entryId]);
});

test('leaves out a deleted entry', async () => {
  const journal = await createTestJournal();
  await deleteEntry(journal, await createEntryWithRefs(journal, 'Psalm 23'));

  expect(await listPassageEntryIds(journal, parsePassage('Psalm 23'))).toEqual([]);
});
