import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {MAX_DISPLAY_NAME_LENGTH} from '@hitherto/domain/profile/profile';
import {collection, deleteDoc, doc, getDoc, getDocs, setDoc} from 'firebase/firestore';
import {writeProfile} from '@/features/profile/profileSync';
import {getFirestoreAs, seedDocuments, setUpRulesEnvironment} from './rulesEnvironment';

setUpRulesEnvironment();

function writeRuthProfile(writerUid, overrides = {}) {
  const profile = {
    displayName: 'Ruth',
    reminderFrequency: 'weekly',
    createdAt: 1,
    fieldUpdatedAt: {displayName: 1, reminderFrequency: 1},
    ...overrides,
  };
  return writeProfile(getFirestoreAs(writerUid), {uid: 'ruth', email: 'ruth@example.com'}, profile);
}

const getRuthDocument = (uid) => doc(getFirestoreAs(uid), 'users/ruth');

test('the owner creates a profile with the longest name', async () => {
  await assertSucceeds(
    writeRuthProfile('ruth', {displayName: 'x'.repeat(MAX_DISPLAY_NAME_LENGTH)}),
  );
});

test('the owner writes a profile beside the server’s fields', async () => {
  await seedDocuments({'users/ruth': {premiumState: 'active', audioClipCount: 3}});
  await assertSucceeds(writeRuthProfile('ruth'));
});

test.each([
  ['a name over the limit', {displayName: 'x'.repeat(MAX_DISPLAY_NAME_LENGTH + 1)}],
  ['an empty name', {displayName: ''}],
  ['an unknown reminder frequency', {reminderFrequency: 'hourly'}],
  ['an extra field', {journal: 'text'}],
  ['an extra field timestamp', {fieldUpdatedAt: {displayName: 1, reminderFrequency: 1, other: 1}}],
  ['a clip count', {audioClipCount: 0}],
])('a profile with %s is refused', async (_description, overrides) => {
  await assertFails(writeRuthProfile('ruth', overrides));
});

test('the owner cannot change the clip count', async () => {
  await seedDocuments({'users/ruth': {audioClipCount: 10}});
  await assertFails(writeRuthProfile('ruth', {audioClipCount: 0}));
});

test('the owner cannot delete the profile', async () => {
  await writeRuthProfile('ruth');
  await assertFails(deleteDoc(getRuthDocument('ruth')));
});

test('a deleted account cannot write its profile again', async () => {
  await seedDocuments({'deletedUsers/ruth': {}});
  await assertFails(writeRuthProfile('ruth'));
});

describe.each([
  ['another user', 'boaz'],
  ['a signed-out user', null],
])('%s', (_description, uid) => {
  beforeEach(() => writeRuthProfile('ruth'));

  test('cannot read the profile', () => assertFails(getDoc(getRuthDocument(uid))));
  test('cannot change the profile', () =>
    assertFails(setDoc(getRuthDocument(uid), {displayName: 'Mara'}, {merge: true})));
  test('cannot list profiles', () =>
    assertFails(getDocs(collection(getFirestoreAs(uid), 'users'))));
});

test.each(['deletedUsers/ruth', 'entries/any', 'users/ruth/entries/any'])(
  'nobody writes %s',
  async (path) => {
    await assertFails(setDoc(doc(getFirestoreAs('ruth'), path), {}));
  },
);
