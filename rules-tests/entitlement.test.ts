import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  Timestamp,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import {getFirestoreAs, seedDocuments, setUpRulesEnvironment} from './rulesEnvironment';

const PAST = Timestamp.fromDate(new Date('2020-01-01'));
const FUTURE = Timestamp.fromDate(new Date('2099-01-01'));
const PROFILE = {
  displayName: 'Ruth',
  email: 'ruth@example.com',
  reminderFrequency: 'weekly',
  createdAt: PAST,
  fieldUpdatedAt: {displayName: 1, reminderFrequency: 1},
};
const LAPSED_PROFILE = {
  ...PROFILE,
  premiumState: 'lapsed',
  trialEndsAt: PAST,
  premiumExpiresAt: PAST,
};

const getOwnProfile = () => doc(getFirestoreAs('ruth'), 'users/ruth');

setUpRulesEnvironment();

test('the owner creates a profile without entitlement fields', async () => {
  await assertSucceeds(setDoc(getOwnProfile(), PROFILE));
});

describe.each([
  ['premiumState', 'active'],
  ['trialEndsAt', FUTURE],
  ['premiumExpiresAt', FUTURE],
])('%s', (field, value) => {
  test('cannot be set in a new profile', async () => {
    await assertFails(setDoc(getOwnProfile(), {...PROFILE, [field]: value}));
  });

  test('cannot be added to a free profile', async () => {
    await seedDocuments({'users/ruth': PROFILE});
    await assertFails(setDoc(getOwnProfile(), {[field]: value}, {merge: true}));
  });

  test('cannot be changed', async () => {
    await seedDocuments({'users/ruth': LAPSED_PROFILE});
    await assertFails(updateDoc(getOwnProfile(), {[field]: value}));
  });

  test('cannot be removed', async () => {
    await seedDocuments({'users/ruth': LAPSED_PROFILE});
    await assertFails(updateDoc(getOwnProfile(), {[field]: deleteField()}));
  });
});

describe('a profile with an entitlement', () => {
  beforeEach(() => seedDocuments({'users/ruth': LAPSED_PROFILE}));

  test('can still be renamed by its owner', async () => {
    await assertSucceeds(updateDoc(getOwnProfile(), {displayName: 'Naomi'}));
  });

  test('cannot be overwritten with one that has had no trial', async () => {
    await assertFails(setDoc(getOwnProfile(), PROFILE));
  });

  test('cannot be deleted', async () => {
    await assertFails(deleteDoc(getOwnProfile()));
  });

  test('cannot be deleted and recreated in one batch', async () => {
    const profile = getOwnProfile();
    await assertFails(writeBatch(profile.firestore).delete(profile).set(profile, PROFILE).commit());
  });

  test.each(['boaz', null])('cannot be changed by uid %s', async (uid) => {
    await assertFails(updateDoc(doc(getFirestoreAs(uid), 'users/ruth'), {premiumState: 'active'}));
  });
});

describe.each(['purchases', 'accountTokens'])('%s', (collectionName) => {
  const path = `${collectionName}/record`;

  test('cannot be created by a client', async () => {
    await assertFails(setDoc(doc(getFirestoreAs('ruth'), path), {uid: 'ruth'}));
  });

  test('cannot be read or deleted by the account that they name', async () => {
    await seedDocuments({[path]: {uid: 'ruth'}});
    const firestore = getFirestoreAs('ruth');
    await assertFails(getDoc(doc(firestore, path)));
    await assertFails(getDocs(collection(firestore, collectionName)));
    await assertFails(deleteDoc(doc(firestore, path)));
  });
});
