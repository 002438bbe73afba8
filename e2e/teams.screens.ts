import {Timestamp} from 'firebase-admin/firestore';
import {adminFirestore} from '../dev/admin';
import {MEMBER_NAMES, seedTeamPosts} from '../dev/seed/seedTeam';
import {TEST_PASSWORD} from '../dev/emulatorSettings';
import {seedTestShare, seedTestTeam} from '../dev/testing/testTeams';
import {
  createEntry,
  chooseOption,
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  signInAsNewAccount,
} from './support/actions';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test('joining and creating a team', async ({page}) => {
  await signInAsNewAccount(page, {premiumState: 'trial'});
  await openTab(page, 'Teams');
  await expect(getText(page, 'No teams yet')).toBeVisible();
  await captureScreen(page, 'teams-empty');
  await pressButton(page, 'Join with code');
  await fillField(page, 'Invite code', '0000 0000');
  await pressButton(page, 'Join team');
  await expect(getText(page, 'Code not found')).toBeVisible();
  await captureScreen(page, 'teams-join-error');
  await pressButton(page, 'Back');

  await pressButton(page, 'Create a team');
  await fillField(page, 'Team name', 'St Bartholomew’s Wednesday Evening Intercessors');
  await captureScreen(page, 'teams-create');
  await pressButton(page, 'Create');
  await expect(getText(page, 'Nothing shared yet')).toBeVisible();
  await captureScreen(page, 'teams-feed-empty');
  await pressButton(page, 'Invite people');
  await expect(getButton(page, 'Copy code')).toBeVisible();
  await captureScreen(page, 'teams-invite');
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Team actions');
  await pressButton(page, 'Leave team');
  await captureScreen(page, 'teams-close');
  await pressButton(page, 'Close team');
  await expect(getText(page, 'No teams yet')).toBeVisible();
});

test('a team, as its leader', async ({page}) => {
  const {uid} = await signInAsNewAccount(page, {displayName: 'Hannah'});
  const {teamId} = await seedTestTeam({[uid]: 'Hannah', ...MEMBER_NAMES});
  await seedTeamPosts(teamId);
  await openTab(page, 'Teams');
  await expect(getButton(page, /new posts$/)).toBeVisible();
  await captureScreen(page, 'teams-list');
  await pressButton(page, /^Tuesday Prayer/);
  await expect(getButton(page, /^A well/)).toBeVisible();
  await captureScreen(page, 'teams-feed');

  await pressButton(page, /^A table with room/);
  await expect(getText(page, 'Updates')).toBeVisible();
  await captureScreen(page, 'teams-post');
  await pressButton(page, 'I prayed');
  await pressButton(page, 'Comment');
  await fillField(page, 'Your comment', 'What a joy. Count me in for Friday.');
  await captureScreen(page, 'teams-comment');
  await pressButton(page, 'Post comment');
  await getButton(page, 'Actions for Hannah’s comment').scrollIntoViewIfNeeded();
  await captureScreen(page, 'teams-post-comments');
  await pressButton(page, 'Actions for Ruth’s comment');
  await pressButton(page, 'Report to the leaders');
  await chooseOption(page, 'Something else');
  await captureScreen(page, 'teams-report');
  await pressButton(page, 'Send report');
  await pressButton(page, 'Back');
  await pressButton(page, 'Review');
  await expect(getText(page, 'Sixty!')).toBeVisible();
  await captureScreen(page, 'teams-reports');
  await pressButton(page, 'Keep it');
  await expect(getText(page, 'Nothing to review')).toBeVisible();
  await captureScreen(page, 'teams-reports-empty');
  await pressButton(page, 'Back to the team');
  await openTab(page, 'Members');
  await captureScreen(page, 'teams-members');
  await pressButton(page, 'Actions for Abigail');
  await captureScreen(page, 'teams-member-menu');
});

test('sharing an entry', async ({page, context}) => {
  const {uid} = await signInAsNewAccount(page);
  const {teamId} = await seedTestTeam({daniel: 'Daniel', [uid]: 'Ruth'});
  await createEntry(page, {
    title: 'The river under the door',
    body: 'Everything it touched turned green.',
  });
  await pressButton(page, 'Share with a team');
  await captureScreen(page, 'teams-share');
  await pressButton(page, 'Share');
  await expect(getText(page, 'Whole team ·')).toBeVisible();
  await pressButton(page, 'Edit entry');
  await fillField(page, 'Entry text', 'A river ran under the front door.');
  await pressButton(page, 'Save');
  await expect(getText(page, 'out of date')).toBeVisible();
  await captureScreen(page, 'teams-share-outdated');
  await pressButton(page, 'Update');
  await captureScreen(page, 'teams-share-update');
  await pressButton(page, 'Send update');
  for (const text of [
    'The landlord called about the leak.',
    'It rained all week, and the garden came back greener than it has been in years.',
  ]) {
    await pressButton(page, 'Add follow-up');
    await fillField(page, 'Follow-up', text);
    await pressButton(page, 'Save follow-up');
  }
  await pressButton(page, 'Share a follow-up');
  await captureScreen(page, 'teams-share-follow-up');
  await pressButton(page, 'Share this one');

  await pressButton(page, 'Back');
  await openTab(page, 'Teams');
  await pressButton(page, /^Tuesday Prayer/);
  await pressButton(page, /^The river/);
  await context.setOffline(true);
  await pressButton(page, 'Comment');
  await fillField(page, 'Your comment', 'Thank you all.');
  await pressButton(page, 'Post comment');
  await captureScreen(page, 'teams-post-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'teams-feed-offline');
  await pressButton(page, 'Back');
  await pressButton(page, 'Shared by you');
  await pressButton(page, /^Sharing actions/);
  await pressButton(page, 'Unshare');
  await pressButton(page, 'Unshare');
  await captureScreen(page, 'teams-own-shares');

  await adminFirestore.doc(`teams/${teamId}`).update({memberIds: ['daniel']});
  await context.setOffline(false);
  await expect(getText(page, 'Nothing is shared')).toBeVisible();
  await captureScreen(page, 'teams-own-shares-empty');
  await pressButton(page, 'Back to Teams');
  await expect(getButton(page, 'Discard')).toBeVisible();
  await captureScreen(page, 'teams-failed');
});

test('long names and titles', async ({page}) => {
  const longName = 'Mary-Elizabeth Featherstonehaugh-Okonkwo of Llanfairfechan';
  const {uid} = await signInAsNewAccount(page);
  await seedTestTeam({mary: longName, [uid]: 'Ruth'});
  const {teamId} = await seedTestTeam({[uid]: 'Ruth', mary: longName});
  const teamRef = adminFirestore.doc(`teams/${teamId}`);
  await teamRef.update({name: 'St Bartholomew’s Wednesday Evening Intercessors and Friends'});
  await teamRef.collection('removedMembers').doc('saul').set({userId: 'saul', displayName: 'Saul'});
  const {id: shareId} = await seedTestShare(teamId, 'mary', {
    audience: 'leaders',
    kind: 'scripture',
    title:
      'The long road home through the orchard where my grandmother used to pray for each of us by name every single evening',
  });
  await teamRef.collection('reports').add({
    shareId,
    commentId: null,
    authorId: 'mary',
    reporterId: uid,
    reason: 'private_information',
    note: '',
    createdAt: Timestamp.now(),
  });

  await createEntry(page, {title: 'The river', body: 'It ran under the door.'});
  await pressButton(page, 'Share with a team');
  await openTab(page, 'Leaders only');
  await captureScreen(page, 'teams-share-leaders');
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Back');
  await openTab(page, 'Teams');
  await expect(getButton(page, 'Review')).toBeVisible();
  await captureScreen(page, 'teams-list-long');
  await pressButton(page, /^St Bartholomew/);
  await expect(getButton(page, /^The long road/)).toBeVisible();
  await captureScreen(page, 'teams-feed-long');
  await pressButton(page, /^The long road/);
  await captureScreen(page, 'teams-post-long');
  await pressButton(page, 'Back');
  await openTab(page, 'Members');
  await captureScreen(page, 'teams-members-long');

  await teamRef.update({memberIds: ['mary'], leaderIds: ['mary']});
  await expect(getText(page, 'You’re no longer in this team')).toBeVisible();
  await captureScreen(page, 'teams-removed');
});

test('an interrupted account deletion', async ({page}) => {
  await signInAsNewAccount(page);
  await page.route('**/deleteAccount', (route) => route.abort());
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await page.getByLabel('Password', {exact: true}).fill(TEST_PASSWORD);
  await captureScreen(page, 'delete-account-password');
  await pressButton(page, 'Delete forever');
  await getText(page, 'Deletion was interrupted').scrollIntoViewIfNeeded();
  await captureScreen(page, 'delete-account-interrupted');
});
