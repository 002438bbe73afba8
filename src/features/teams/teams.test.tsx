import {act, screen, waitFor} from '@testing-library/react-native';
import {Share} from 'react-native';
import {addNote, changeStatus} from '@/features/followUps/followUpRepository';
import {saveEntry} from '@/features/entries/entryRepository';
import {media} from '@/lib/database/schema/journal';
import {adminFirestore} from '../../../dev/admin';
import {
  changeAppState,
  chooseOption,
  fillField,
  launchApp,
  launchSignedIn,
  pressControl,
  waitForRemoval,
} from '../../../dev/testing/renderApp';
import {addTestMedia, createTestEntry, createTestFields} from '../../../dev/testing/testJournal';
import {seedTestShare, seedTestTeam} from '../../../dev/testing/testTeams';

afterAll(() => adminFirestore.terminate());

/** Ruth is signed in, in a team with Daniel, who has shared "A well". */
async function launchInTeam({isLeader = false, initialUrl = '/teams', arrange} = {}) {
  let teamId, shareRef;
  const app = await launchSignedIn({
    initialUrl,
    async arrange(journal) {
      const ruth = {[journal.uid]: 'Ruth'};
      ({teamId} = await seedTestTeam(
        isLeader ? {...ruth, daniel: 'Daniel'} : {daniel: 'Daniel', ...ruth},
      ));
      shareRef = await seedTestShare(teamId, 'daniel');
      await arrange?.(journal, teamId, shareRef);
    },
  });
  return {...app, teamId, shareRef};
}

async function openFeed() {
  await pressControl(/^Tuesday Prayer/);
  await screen.findByRole('button', {name: /^A well/});
}

function setIsOffline({connectivity}, isOffline) {
  return act(() => connectivity.setIsOffline(isOffline));
}

async function getOwnSnapshot(uid) {
  const {docs} = await adminFirestore
    .collection('sharedEntries')
    .where('sharedBy', '==', uid)
    .get();
  return docs[0].get('snapshot');
}

test('a free user who taps Create sees the Paywall', async () => {
  await launchSignedIn({initialUrl: '/teams'});
  await pressControl('Create a team');
  expect((await screen.findAllByText(/Hitherto Premium/))[0]).toBeVisible();
});

test('a premium user creates a team and shares its link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});
  await launchSignedIn({initialUrl: '/teams', account: {premiumState: 'trial'}});
  await pressControl('Create a team');
  await fillField('Team name', 'Friday Night');
  await pressControl('Create');
  await pressControl('Invite your first members');
  await pressControl('Share link');
  expect(share.mock.calls[0][0].message).toMatch(/hitherto:\/\/join\?code=\w{4}-\w{4}/);
  // On iOS an open sheet would cover the system share sheet.
  expect(screen.queryByText('Replace code')).toBeNull();
});

test('an invite link joins the team after one tap', async () => {
  const {inviteCode} = await seedTestTeam({daniel: 'Daniel'});
  await launchSignedIn({initialUrl: `/join?code=${inviteCode.toLowerCase()}`});
  await pressControl('Join team');
  expect(await screen.findByText('2 members')).toBeVisible();
});

test('joining names the cause of each failure', async () => {
  const {services} = await launchSignedIn({initialUrl: '/join?code=0000-0000'});
  await pressControl('Join team');
  await screen.findByText(/^Code not found/);
  await setIsOffline(services, true);
  await pressControl('Join team');
  expect(await screen.findByText(/^You're offline/)).toBeVisible();
});

test('opening the feed clears the unread marker, and a leaders-only share does not set it', async () => {
  const {teamId, account} = await launchInTeam();
  await screen.findByText('New');
  await openFeed();
  await pressControl('Back');
  await seedTestShare(teamId, 'daniel', {audience: 'leaders'});
  await seedTestShare(teamId, account.uid, {title: 'My own'});
  await screen.findByText('Ruth: My own');
  expect(screen.queryByText('New')).toBeNull();
});

test('an edit reaches the team only through Update', async () => {
  const {account, getJournal} = await launchInTeam({
    initialUrl: '/entries/entry1',
    arrange: (journal) => createTestEntry(journal, {}, 'entry1'),
  });
  await pressControl('Share with a team');
  await pressControl('Share');
  await screen.findByText(/^Whole team ·/);
  await act(() =>
    saveEntry(getJournal(), 'entry1', createTestFields(getJournal(), {title: 'The sea'})),
  );
  await pressControl('Update');
  expect((await getOwnSnapshot(account.uid)).title).toBe('The river');
  await pressControl('Send update');
  await waitFor(async () => expect((await getOwnSnapshot(account.uid)).title).toBe('The sea'));
});

test('a voice-only entry is shared with its transcript, and then a follow-up', async () => {
  await launchInTeam({
    initialUrl: '/entries/entry1',
    async arrange(journal) {
      await addTestMedia(journal, 'entry1', {type: 'audio', durationSec: 5});
      await journal.database.write((db) => db.update(media).set({transcript: 'I saw a river'}));
      await createTestEntry(journal, {}, 'entry1');
      await addNote(journal, 'entry1', {text: 'It rained.'});
    },
  });
  await pressControl('Share with a team');
  await pressControl('Use the transcript');
  await pressControl('Share');
  await pressControl('Share a follow-up');
  await pressControl('Share this one');
  await pressControl('Tuesday Prayer');
  await screen.findByText('Updates');
  expect(screen.getByText('I saw a river')).toBeVisible();
  expect(screen.getByText('It rained.')).toBeVisible();
});

test('telling the team of a fulfillment does not select a later note', async () => {
  await launchInTeam({
    initialUrl: '/entries/entry1',
    async arrange(journal) {
      await createTestEntry(journal, {}, 'entry1');
      await changeStatus(journal, 'entry1', 'fulfilled', {text: 'The well is dug.'});
      await addNote(journal, 'entry1', {text: 'A private note.'});
    },
  });
  await pressControl('Share with a team');
  await pressControl('Share');
  await pressControl('Tell them it’s fulfilled');
  expect(await screen.findByRole('radio', {name: 'The well is dug.'})).toBeChecked();
});

test('after an offline restart the feed is readable, and a comment and a prayer wait', async () => {
  const {services, shareRef} = await launchInTeam();
  await openFeed();
  await setIsOffline(services, true);
  launchApp(services, '/teams');
  await openFeed();
  await pressControl(/^A well/);
  await pressControl('I prayed');
  await pressControl('Comment');
  await fillField('Your comment', ' Amen. ');
  await pressControl('Post comment');
  await screen.findByText('Waiting to send');

  await setIsOffline(services, false);
  await waitForRemoval(/waiting to send/i);
  expect((await shareRef.collection('comments').get()).docs[0].get('text')).toBe('Amen.');
  expect((await shareRef.collection('prayers').get()).size).toBe(1);
});

test('an unsent comment survives a restart', async () => {
  const {services, shareRef} = await launchInTeam();
  await openFeed();
  await pressControl(/^A well/);
  await pressControl('Comment');
  await fillField('Your comment', 'Praying with');
  await changeAppState('background');
  launchApp(services, `/shared/${shareRef.id}`);
  await screen.findByText('No comments yet.');
  await pressControl('Comment');
  expect(await screen.findByLabelText('Your comment')).toHaveDisplayValue('Praying with');
});

test('a link with a malformed shareId opens the not-found screen', async () => {
  await launchSignedIn({initialUrl: '/shared/a%2Fb'});
  expect(await screen.findByText('We couldn’t find that')).toBeVisible();
});

test('a share from another phone can be found and unshared', async () => {
  let ownShareRef;
  await launchInTeam({
    arrange: async (journal, teamId) =>
      (ownShareRef = await seedTestShare(teamId, journal.uid, {title: 'Old dream'})),
  });
  await pressControl('Shared by you');
  await pressControl('Sharing actions for Old dream');
  await pressControl('Unshare');
  await pressControl('Unshare');
  await screen.findByText('Nothing is shared');
  expect((await ownShareRef.get()).exists).toBe(false);
});

test("blocking hides a member's posts", async () => {
  await launchInTeam();
  await openFeed();
  await pressControl('Actions for A well');
  await pressControl('Block Daniel');
  await pressControl('Block');
  expect(await screen.findByText('Nothing shared yet')).toBeVisible();
});

test('a leader reviews a report and removes the post', async () => {
  await launchInTeam({isLeader: true});
  await openFeed();
  await pressControl('Actions for A well');
  await pressControl('Report to the leaders');
  await chooseOption('Spam or advertising');
  await pressControl('Send report');
  await pressControl('Review');
  await pressControl('Remove it');
  await pressControl('Remove');
  expect(await screen.findByText('Nothing to review')).toBeVisible();
});

test('the last leader is asked to name another before leaving', async () => {
  await launchInTeam({isLeader: true});
  await openFeed();
  await pressControl('Team actions');
  await pressControl('Leave team');
  await pressControl('See members');
  await pressControl('Actions for Daniel');
  await pressControl('Make a leader');
  await pressControl('Make leader');
  await waitFor(() => expect(screen.queryByRole('heading', {name: 'Members'})).toBeNull());
  await pressControl('Team actions');
  await pressControl('Leave team');
  await pressControl('Leave');
  expect(await screen.findByText('No teams yet')).toBeVisible();
});
