import {deleteEntry, purgeEntry} from '@/features/entries/entryDeletionRepository';
import {getEntry} from '@/features/entries/entryRepository';
import {listOwnShares, shareEntry, shareFollowUp} from '@/features/teams/storage/shareRepository';
import {listSyncItems} from '@/lib/sync/syncQueue';
import {createTestEntry, createTestJournal} from '../../../dev/testing/testJournal';
import {getFollowUpDraft, saveFollowUpDraft} from './followUpDraftRepository';
import {
  addNote,
  addPrayer,
  changeStatus,
  deleteFollowUp,
  listFollowUps,
  updateFollowUp,
} from './followUpRepository';

let journal;
let entryId;

beforeEach(async () => {
  journal = await createTestJournal();
  journal.clock.setTime(new Date(2027, 0, 10, 12).getTime());
  entryId = await createTestEntry(journal, {occurredAt: '2026-05-12'});
});

async function createNote(text) {
  await addNote(journal, entryId, {text});
  return (await listFollowUps(journal, entryId))[0];
}

describe('a note', () => {
  test('is stored trimmed, with LF line ends and today’s date', async () => {
    expect(await createNote('  He called.\r\nTwice. ')).toMatchObject({
      text: 'He called.\nTwice.',
      occurredAt: '2027-01-10',
    });
  });

  test('can have 5,000 characters', async () => {
    expect((await createNote('a'.repeat(5_000))).text).toHaveLength(5_000);
  });

  test.each([
    ['blank text', {text: ' \n '}, 'Write a few words first.'],
    ['5,001 characters', {text: 'a'.repeat(5_001)}, '5,000 characters or fewer'],
    ['an impossible date', {text: 'He called.', occurredAt: '2026-02-30'}, 'Choose a date.'],
  ])('with %s is refused', async (_name, content, message) => {
    await expect(addNote(journal, entryId, content)).rejects.toThrow(message);
  });

  test('is ordered by the date that it happened', async () => {
    await addPrayer(journal, entryId);
    await addNote(journal, entryId, {text: 'He called.', occurredAt: '2026-11-02'});
    expect((await listFollowUps(journal, entryId)).map(({kind}) => kind)).toEqual([
      'prayed',
      'note',
    ]);
  });

  test('stamps only the field that an edit changed', async () => {
    const note = await createNote('He called.');
    await updateFollowUp(journal, note.id, {text: 'He wrote.', occurredAt: note.occurredAt});
    const [{text, fieldUpdatedAt}] = await listFollowUps(journal, entryId);

    expect(text).toBe('He wrote.');
    expect(fieldUpdatedAt.text).toBeGreaterThan(note.fieldUpdatedAt.text);
    expect(fieldUpdatedAt.occurredAt).toBe(note.fieldUpdatedAt.occurredAt);
  });

  test('cannot be edited to blank text', async () => {
    const {id, occurredAt} = await createNote('He called.');
    await expect(updateFollowUp(journal, id, {text: '', occurredAt})).rejects.toThrow(
      'Write a few words',
    );
  });

  test('is removed from a team when it is deleted', async () => {
    const entry = await getEntry(journal, entryId);
    const note = await createNote('He called.');
    await shareEntry(journal, entry, {
      teamIds: ['team'],
      audience: 'team',
      includesTags: false,
      customBody: '',
    });
    await shareFollowUp(journal, (await listOwnShares(journal))[0].id, entry, note);
    await deleteFollowUp(journal, note.id);

    expect((await listSyncItems(journal.database)).at(-1).type).toBe('share.deleteFollowUp');
  });

  test('is deleted alone', async () => {
    const kept = await createNote('He called.');
    await deleteFollowUp(journal, (await createNote('He wrote.')).id);
    expect(await listFollowUps(journal, entryId)).toEqual([kept]);
  });
});

describe('a status change', () => {
  test('updates the entry and records what happened and when', async () => {
    const content = {text: 'He came home.', occurredAt: '2026-12-24'};
    await changeStatus(journal, entryId, 'fulfilled', content);

    expect((await getEntry(journal, entryId)).status).toBe('fulfilled');
    expect(await listFollowUps(journal, entryId)).toMatchObject([
      {kind: 'status_change', fromStatus: 'needs_prayer', toStatus: 'fulfilled', ...content},
    ]);
  });

  test('to the current status writes nothing', async () => {
    await changeStatus(journal, entryId, 'needs_prayer');
    expect(await listFollowUps(journal, entryId)).toEqual([]);
  });
});

describe('a draft', () => {
  const values = {text: 'He said that', occurredAt: '2027-01-09'};

  test.each([
    ['note', 'removed when its note is saved', () => addNote(journal, entryId, values), null],
    [
      'note',
      'kept when its note is refused',
      () => addNote(journal, entryId, {text: ''}).catch(() => {}),
      values,
    ],
    ['status_change', 'kept when a note is saved', () => addNote(journal, entryId, values), values],
    [
      'status_change',
      'kept by a change to in progress',
      () => changeStatus(journal, entryId, 'in_progress'),
      values,
    ],
    [
      'note',
      'erased with its entry',
      () => deleteEntry(journal, entryId).then(() => purgeEntry(journal, entryId)),
      null,
    ],
  ])('of a %s is %s', async (draftKey, _name, write, expected) => {
    await saveFollowUpDraft(journal, {entryId, draftKey}, values);
    await write();
    expect(await getFollowUpDraft(journal, {entryId, draftKey})).toEqual(expected);
  });
});
