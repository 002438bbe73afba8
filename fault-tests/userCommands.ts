import {deleteEntry} from '@/features/entries/entryDeletionRepository';
import {getEntry} from '@/features/entries/entryRepository';
import {addNote, deleteFollowUp, listFollowUps} from '@/features/followUps/followUpRepository';
import {getMediaPath} from '@/features/media/mediaRepository';
import {saveProfile} from '@/features/profile/profileRepository';
import {addComment, setHasPrayed, setIsBlocked} from '@/features/teams/storage/responseRepository';
import {
  hasQueuedItem,
  listOwnShares,
  type OwnShare,
  shareEntry,
  shareFollowUp,
  unshareEntry,
  updateSharedCopy,
} from '@/features/teams/storage/shareRepository';
import type {Entry} from '@/lib/database/schema/journal';
import {listSyncItems, retrySyncItems} from '@/lib/sync/syncQueue';
import {addTestMedia, createTestEntry} from '../dev/testing/testJournal';
import {type Command, createText, markSent, type Simulation} from './simulation';

const OPTIONS = {includesTags: false, customBody: ''};

async function saveEntry(simulation: Simulation, entryId?: string): Promise<void> {
  const {journal} = simulation.phone;
  const fields = {body: createText(simulation), sourceName: createText(simulation)};
  const savedId = await createTestEntry(journal, fields, entryId);
  simulation.entries.set(savedId, {uid: journal.uid, body: fields.body});
}

function withEntry(
  run: (simulation: Simulation, entry: Entry, choice: number) => Promise<void>,
): Command {
  return async (simulation, choice) => {
    const {journal} = simulation.phone;
    const entryIds = [...simulation.entries].flatMap(([id, {uid}]) =>
      uid === journal.uid ? [id] : [],
    );
    const entry = await getEntry(journal, entryIds[choice % entryIds.length] ?? '');
    if (entry) await run(simulation, entry, choice);
  };
}

/** Selects among the shares that the entry screen offers actions for. */
function withShare(
  run: (simulation: Simulation, share: OwnShare, entry: Entry) => Promise<void>,
): Command {
  return async (simulation, choice) => {
    const {journal} = simulation.phone;
    const ownShares = (await listOwnShares(journal)).filter(
      (share) => !hasQueuedItem(share, 'share.delete'),
    );
    const share = ownShares[choice % ownShares.length];
    const entry = share && (await getEntry(journal, share.entryId));
    if (share && entry) await run(simulation, share, entry);
  };
}

export const USER_COMMANDS = {
  createEntry: (simulation) => saveEntry(simulation),
  editEntry: withEntry((simulation, {id}) => saveEntry(simulation, id)),
  addImage: withEntry(async (simulation, {id}) => {
    const {journal} = simulation.phone;
    const mediaId = await addTestMedia(journal, id);
    await saveEntry(simulation, id);
    simulation.expectedPaths.add(getMediaPath(journal, mediaId, 'jpg'));
  }),
  addPrivateNote: withEntry((simulation, {id}) =>
    addNote(simulation.phone.journal, id, {text: createText(simulation)}),
  ),
  deleteNote: withEntry(async ({phone: {journal}, shares}, {id}) => {
    const [note] = await listFollowUps(journal, id);
    if (!note) return;
    await deleteFollowUp(journal, note.id);
    for (const share of shares.values())
      share.childTexts = share.childTexts.filter((text) => text !== note.text);
  }),
  deleteEntry: withEntry(async ({phone, entries, shares}, {id}) => {
    await deleteEntry(phone.journal, id);
    entries.delete(id);
    for (const [shareId, {entryId}] of shares) if (entryId === id) shares.delete(shareId);
  }),
  shareEntry: withEntry(async (simulation, entry, choice) => {
    const {journal} = simulation.phone;
    const previousIds = (await listOwnShares(journal, entry.id)).map(({id}) => id);
    await shareEntry(journal, entry, {
      ...OPTIONS,
      teamIds: [`team${choice % 3}`],
      audience: 'team',
    });
    for (const {id} of await listOwnShares(journal, entry.id)) {
      if (previousIds.includes(id)) continue;
      simulation.shares.set(id, {
        entryId: entry.id,
        body: markSent(simulation, entry.body),
        childTexts: [],
        hasPrayed: false,
      });
    }
  }),
  updateCopy: withShare(async (simulation, {id}, entry) => {
    Object.assign(simulation.shares.get(id) ?? {}, {body: markSent(simulation, entry.body)});
    await updateSharedCopy(simulation.phone.journal, id, entry, OPTIONS);
  }),
  shareFollowUp: withShare(async (simulation, {id}, entry) => {
    const {journal} = simulation.phone;
    const text = markSent(simulation, createText(simulation));
    simulation.shares.get(id)?.childTexts.push(text);
    await addNote(journal, entry.id, {text});
    const followUp = (await listFollowUps(journal, entry.id)).find((item) => item.text === text);
    if (followUp) await shareFollowUp(journal, id, entry, followUp);
  }),
  addComment: withShare(async (simulation, share) => {
    // A share has a screen to comment on only once its create is acknowledged.
    if (hasQueuedItem(share, 'share.create')) return;
    const text = markSent(simulation, createText(simulation));
    simulation.shares.get(share.id)?.childTexts.push(text);
    await addComment(simulation.phone.journal, share.id, text);
  }),
  togglePrayer: withShare(async ({phone, shares}, share) => {
    const requested = shares.get(share.id);
    if (!requested || hasQueuedItem(share, 'share.create')) return;
    requested.hasPrayed = !requested.hasPrayed;
    await setHasPrayed(phone.journal, share.id, requested.hasPrayed);
  }),
  unshare: withShare(async ({phone, shares}, {id}) => {
    await unshareEntry(phone.journal, id);
    shares.delete(id);
  }),
  async toggleBlock({phone: {journal}, expectedPaths}) {
    const path = `users/${journal.uid}/blockedUsers/orpah`;
    if (!expectedPaths.delete(path)) expectedPaths.add(path);
    await setIsBlocked(journal, 'orpah', expectedPaths.has(path));
  },
  async changeName(simulation) {
    const {journal} = simulation.phone;
    const displayName = markSent(simulation, createText(simulation));
    simulation.displayNameByUid.set(journal.uid, displayName);
    await saveProfile(journal, {displayName, reminderFrequency: 'weekly'});
  },
  async retryFailedItems({phone: {journal}}) {
    for (const {orderingKey, state} of await listSyncItems(journal.database)) {
      if (state === 'failed') await retrySyncItems(journal.database, orderingKey);
    }
  },
} satisfies Record<string, Command>;
