import {createTestAccount} from '../dev/testing/testAccounts';
import {seedTestShare, seedTestTeam} from '../dev/testing/testTeams';
import {
  createEntry,
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  signIn,
  signInAsNewAccount,
} from './support/actions';
import {expect, test} from './support/fixtures';

test('acceptance 10: a member joins by code, shares, gets a comment and unshares offline', async ({
  page: leader,
  openSecondPage,
}) => {
  const member = await openSecondPage();
  await Promise.all([
    signInAsNewAccount(leader, {displayName: 'Daniel', premiumState: 'trial'}),
    signInAsNewAccount(member, {displayName: 'Naomi'}),
  ]);

  await test.step('the leader creates a team and the member joins', async () => {
    await openTab(leader, 'Teams');
    await pressButton(leader, 'Create a team');
    await fillField(leader, 'Team name', 'Tuesday Prayer');
    await pressButton(leader, 'Create');
    await pressButton(leader, 'Invite people');
    const inviteCode = await getText(leader, /^\w{4}-\w{4}$/).innerText();
    await pressButton(leader, 'Close sheet');

    await openTab(member, 'Teams');
    await pressButton(member, 'Join with code');
    await fillField(member, 'Invite code', inviteCode.toLowerCase());
    await pressButton(member, 'Join team');
    await pressButton(member, 'Open my journal');
    await expect(getText(leader, '2 members')).toBeVisible();
  });

  await test.step('the member shares, and the leader prays and comments', async () => {
    await createEntry(member, {title: 'The river', body: 'It ran under the door.'});
    await pressButton(member, 'Share with a team');
    await pressButton(member, 'Share');
    await pressButton(leader, /^The river, Dream from Naomi/);
    await pressButton(leader, 'I prayed');
    await pressButton(leader, 'Comment');
    await fillField(leader, 'Your comment', 'Praying with you.');
    await pressButton(leader, 'Post comment');
    await pressButton(leader, 'Back');

    await pressButton(member, 'Tuesday Prayer');
    await expect(getText(member, 'Praying with you.')).toBeVisible();
    await expect(getText(member, '1 prayed')).toBeVisible();
    await pressButton(member, 'Back');
    await expect(getText(member, '1 prayed · 1 comment')).toBeVisible();
    await expect(getButton(leader, '1 prayed, 1 comment')).toBeVisible();
  });

  await test.step('the member unshares offline, and the entry disappears on reconnecting', async () => {
    await member.context().setOffline(true);
    await pressButton(member, 'Sharing actions for Tuesday Prayer');
    await pressButton(member, 'Unshare');
    await pressButton(member, 'Unshare');
    await expect(getText(member, 'The team can still see this entry.')).toBeVisible();
    await expect(getButton(leader, /^The river/)).toBeVisible();

    await member.context().setOffline(false);
    await expect(getText(leader, 'Nothing shared yet')).toBeVisible();
    await expect(getText(member, 'Shared with')).toBeHidden();
  });
});

test('a member joins by link after signing in, and a removal clears their open feed', async ({
  page: leader,
  openSecondPage,
}) => {
  const member = await openSecondPage();
  const daniel = await createTestAccount({displayName: 'Daniel'});
  const naomi = await createTestAccount({displayName: 'Naomi'});
  const {teamId, inviteCode} = await seedTestTeam({[daniel.uid]: 'Daniel'});
  await seedTestShare(teamId, daniel.uid);
  await Promise.all([
    signIn(leader, daniel.email, `/teams/${teamId}`),
    signIn(member, naomi.email, `/join?code=${inviteCode}`),
  ]);
  await pressButton(member, 'Join team');
  await expect(getButton(member, /^A well/)).toBeVisible();

  await openTab(leader, 'Members');
  await pressButton(leader, 'Actions for Naomi');
  await pressButton(leader, 'Remove from team');
  await pressButton(leader, 'Remove');

  await expect(getText(member, 'You’re no longer in this team')).toBeVisible();
  await expect(getText(member, 'A well')).toBeHidden();
  await pressButton(member, 'Go to Teams');
  await pressButton(member, 'Join with code');
  await fillField(member, 'Invite code', inviteCode);
  await pressButton(member, 'Join team');
  await expect(getText(member, 'A leader can allow you to rejoin.')).toBeVisible();
});
