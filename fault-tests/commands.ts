import type {SharedEntry} from '@hitherto/domain/teams/sharedEntry';
import {millisecondsInDay} from 'date-fns/constants';
import {deleteEntry} from '@/features/entries/entryDeletionRepository';
import {getEntry} from '@/features/entries/entryRepository';
import {addNote, listFollowUps} from '@/features/followUps/followUpRepository';
import {addComment} from '@/features/teams/storage/responseRepository';
import {reconcileShares} from '@/features/teams/storage/shareReconciliation';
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
import {createTestEntry} from '../dev/testing/testJournal';
import {deleteDocumentTree, type Documents, getListenerView, sendNextWrite} from './firestoreModel';
import type {SimulatedPhone} from './simulatedPhone';

export const UIDS = ['ruth', 'naomi'] as const;
export const TEXT_PATTERN = /text-\d+/g;
const OPTIONS = {includesTags: false, customBody: ''};
const QUEUE_TIMEOUT_MS = 10_000;

/** What the users asked for, kept apart from the code under test. Every text is unique. */
export interface Simulation {
  phone: SimulatedPhone;
  textCount: number;
  entries: Map<string, {uid: string; body: string}>;
  /** `childTexts` are the share's follow-ups and comments. */
  shares: Map<string, {entryId: string; body: string; childTexts: string[]}>;
  /** Each text that a user chose to send, with that user's uid. */
  senderByText: Map<string, string>;
}

/** `choice` is a random natural number that selects the command's target. */
type Command = (simulation: Simulation, choice: number) => unknown;

function createText(simulation: Simulation): string {
  return `text-${simulation.textCount++}`;
}

function markSent({phone, senderByText}: Simulation, text: string): string {
  senderByText.set(text, phone.journal.uid);
  return text;
}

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

export function listServerShares(documents: Documents, uid: string): SharedEntry[] {
  return [...documents].flatMap(([path, fields]) =>
    fields.sharedBy === uid ? [{...(fields as SharedEntry), id: path.split('/')[1] ?? ''}] : [],
  );
}

export const COMMANDS = {
  createEntry: (simulation) => saveEntry(simulation),
  editEntry: withEntry((simulation, {id}) => saveEntry(simulation, id)),
  addPrivateNote: withEntry((simulation, {id}) =>
    addNote(simulation.phone.journal, id, {text: createText(simulation)}),
  ),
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
  unshare: withShare(async ({phone, shares}, {id}) => {
    await unshareEntry(phone.journal, id);
    shares.delete(id);
  }),
  removeAsLeader: withShare(async ({phone: {firestore}, shares}, {id}) => {
    if (firestore.documents.has(`sharedEntries/${id}`)) shares.delete(id);
    deleteDocumentTree(firestore, `sharedEntries/${id}`);
  }),
  async retryFailedItems({phone: {journal}}) {
    for (const {orderingKey, state} of await listSyncItems(journal.database)) {
      if (state === 'failed') await retrySyncItems(journal.database, orderingKey);
    }
  },
  receiveSnapshot: ({phone: {journal, firestore}}) =>
    reconcileShares(journal, listServerShares(getListenerView(firestore), journal.uid)),
  deliverReply: ({phone}) => sendNextWrite(phone.firestore, 'reply'),
  loseReply: ({phone}) => sendNextWrite(phone.firestore, 'lostReply'),
  refuseWrite: ({phone}) => sendNextWrite(phone.firestore, 'refusal'),
  exceedTimeout: () => jest.advanceTimersByTime(QUEUE_TIMEOUT_MS),
  changeConnectivity: ({phone}, choice) => phone.setIsOnline(choice % 3 > 0),
  jumpClock: ({phone}, choice) =>
    phone.clock.setTime(Date.now() + ((choice % 800) - 400) * millisecondsInDay),
  restart: ({phone}) => phone.restart(),
  switchAccount: ({phone}) => phone.signIn(phone.journal.uid === UIDS[0] ? UIDS[1] : UIDS[0]),
} satisfies Record<string, Command>;
