import fc from 'fast-check';
import {setImmediate as flushPromises} from 'node:timers/promises';
import {getEntry} from '@/features/entries/entryRepository';
import {discardSyncItem} from '@/features/teams/storage/shareReconciliation';
import {listOwnShares} from '@/features/teams/storage/shareRepository';
import {selectTeamSyncItems} from '@/features/teams/storage/teamOperations';
import {listSyncItems} from '@/lib/sync/syncQueue';
import {FAULT_COMMANDS} from './faultCommands';
import {createFirestoreModel, firestoreModule} from './firestoreModel';
import {SimulatedPhone} from './simulatedPhone';
import {createSimulation, listServerShares, TEXT_PATTERN, UIDS} from './simulation';
import {USER_COMMANDS} from './userCommands';

const COMMANDS = {...USER_COMMANDS, ...FAULT_COMMANDS};
const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 100);
const TIMEOUT_PER_SEQUENCE_MS = 2_000;
const COMMAND_WEIGHTS = {
  shareEntry: 3,
  shareFollowUp: 2,
  deleteNote: 2,
  deliverReply: 7,
  loseReply: 3,
  exceedTimeout: 4,
  receiveSnapshot: 2,
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.keys(COMMANDS).flatMap((name) => Array(COMMAND_WEIGHTS[name] ?? 1).fill(name)),
  ),
  choice: fc.nat(10_000),
  // Otherwise the next command starts while the sync engine is still reacting to this one.
  isFlushed: fc.boolean(),
});

let handlers;

beforeAll(async () => {
  jest.doMock('firebase/firestore', () => firestoreModule);
  ({syncHandlers: handlers} = await import('@/features/shell/syncHandlers'));
  jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick'], now: new Date('2026-11-02')});
});
afterAll(() => jest.useRealTimers());

/** The app must never say that an entry is unshared while the server still has it. */
async function expectServerSharesListed({phone: {journal, firestore}}) {
  const localIds = (await listOwnShares(journal)).map(({id}) => id);
  const unlisted = listServerShares(firestore.documents, journal.uid).filter(
    ({id}) => !localIds.includes(id),
  );
  expect(unlisted).toEqual([]);
}

async function deliverAllWrites(simulation) {
  const {phone} = simulation;
  for (;;) {
    phone.setIsOnline(true);
    await flushPromises();
    if (!phone.firestore.pendingWrites.some(({uid}) => uid === phone.journal.uid)) return;
    COMMANDS.deliverReply(simulation);
    await flushPromises();
  }
}

/** Ends the faults. The user retries what failed, and discards what is refused again. */
async function settleAccount(simulation, uid) {
  await simulation.phone.signIn(uid);
  const {journal} = simulation.phone;
  await deliverAllWrites(simulation);
  await COMMANDS.retryFailedItems(simulation);
  await deliverAllWrites(simulation);
  for (const item of await journal.database.read(selectTeamSyncItems)) {
    if (item.state === 'failed') await discardSyncItem(journal, item);
  }
  await deliverAllWrites(simulation);
  expect(await listSyncItems(journal.database)).toEqual([]);
  await COMMANDS.receiveSnapshot(simulation);
}

async function expectNoEntryLost({phone: {journal}, entries}) {
  for (const [entryId, {uid, body}] of entries) {
    expect((await getEntry(journal, entryId))?.body).toBe(uid === journal.uid ? body : undefined);
  }
}

async function expectServerMatchesPhone({phone: {journal, firestore}}) {
  const getSnapshots = (shares) =>
    Object.fromEntries(shares.map(({id, snapshot}) => [id, snapshot]));
  expect(getSnapshots(listServerShares(firestore.documents, journal.uid))).toEqual(
    getSnapshots(await listOwnShares(journal)),
  );
}

/** The server holds exactly what was asked for, and no entry twice in one team. */
function expectServerMatchesRequests({
  phone: {firestore},
  shares,
  displayNameByUid,
  expectedPaths,
}) {
  const actual = [...firestore.documents].map(([path, {snapshot, text, displayName}]) => {
    const [collectionName, id] = path.split('/');
    if (collectionName === 'sharedEntries') return `${id} ${text ?? snapshot?.body ?? 'prayer'}`;
    return displayName ? `${id} ${displayName}` : path;
  });
  const expectedForShares = [...shares].flatMap(([id, {body, childTexts, hasPrayed}]) =>
    [body, ...childTexts, ...(hasPrayed ? ['prayer'] : [])].map((text) => `${id} ${text}`),
  );
  const expectedForProfiles = [...displayNameByUid].map(([uid, name]) => `${uid} ${name}`);
  expect(actual.sort()).toEqual(
    [...expectedForShares, ...expectedForProfiles, ...expectedPaths].sort(),
  );

  const targets = UIDS.flatMap((uid) => listServerShares(firestore.documents, uid)).map(
    ({teamId, entryId}) => `${teamId} ${entryId}`,
  );
  expect(targets).toEqual([...new Set(targets)]);
}

function expectOnlyChosenTextSent({phone: {firestore}, senderByText}) {
  for (const {uid, mutations} of firestore.writeLog) {
    const texts = JSON.stringify(mutations).match(TEXT_PATTERN) ?? [];
    expect(texts.filter((text) => senderByText.get(text) !== uid)).toEqual([]);
  }
}

async function runSequence(steps) {
  const phone = new SimulatedPhone(createFirestoreModel(UIDS[0]), handlers);
  const simulation = createSimulation(phone);
  try {
    for (const uid of UIDS) {
      await phone.signIn(uid);
      await COMMANDS.createEntry(simulation);
    }
    for (const {name, choice, isFlushed} of steps) {
      await COMMANDS[name](simulation, choice);
      if (!isFlushed) continue;
      await flushPromises();
      await expectServerSharesListed(simulation);
    }
    for (const uid of UIDS) {
      await settleAccount(simulation, uid);
      await expectNoEntryLost(simulation);
      await expectServerMatchesPhone(simulation);
    }
    expectServerMatchesRequests(simulation);
    expectOnlyChosenTextSent(simulation);
  } finally {
    await phone.dispose();
    jest.clearAllTimers();
  }
}

test(
  `${SEQUENCE_COUNT} random fault sequences lose, duplicate and leak nothing`,
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, {maxLength: 60, size: 'max'}), runSequence),
      {
        seed: 1,
        numRuns: SEQUENCE_COUNT,
        includeErrorInReport: true,
      },
    ),
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
