import {createThemeTeam} from '../dev/testing/testThemeTeam';
import {
  addSampleJournal,
  createEntry,
  getButton,
  getText,
  openTab,
  pressButton,
  signInAsNewAccount,
} from './support/actions';
import {expect, test} from './support/fixtures';

test('acceptance 9: with 3 entries, Insights asks for 2 more', async ({page}) => {
  await signInAsNewAccount(page, {premiumState: 'trial'});
  for (const title of ['The river', 'The lamp', 'The field']) {
    await createEntry(page, {title});
    await pressButton(page, 'Back');
  }
  await openTab(page, 'Insights');
  await expect(getText(page, 'Add 2 more entries to see patterns.')).toBeVisible();
});

test('shows the themes of the sample journal, and lists the entries of one', async ({page}) => {
  await signInAsNewAccount(page, {premiumState: 'trial'});
  await addSampleJournal(page);
  await openTab(page, 'Insights');
  await expect(getText(page, 'not an interpretation')).toBeVisible();

  await pressButton(page, /^Doors.*, \d+ entries$/);
  await expect(getText(page, /^Entries with “doors”/)).toBeVisible();
  await expect(getText(page, 'Keys for a door not yet built')).toBeVisible();
});

test('shows a team’s themes from its fifth share until an unshare', async ({page}) => {
  const {uid} = await signInAsNewAccount(page);
  const team = await createThemeTeam(uid);
  await openTab(page, 'Teams');
  await pressButton(page, /Tuesday Prayer/);
  await openTab(page, 'Themes');
  await expect(getText(page, 'Share 1 more entry to see themes.')).toBeVisible();

  const shareRef = await team.shareNextText();
  await expect(getButton(page, 'Water, 3 entries')).toContainText('From 2 people');
  await pressButton(page, 'Water, 3 entries');
  await expect(getText(page, 'Rain on dry ground')).toBeVisible();

  await shareRef.delete();
  await expect(getText(page, 'This is no longer a theme')).toBeVisible();
});
