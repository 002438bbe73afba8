import type {Locator, Page} from '@playwright/test';
import {
  chooseOption,
  createEntry,
  fillField,
  getButton,
  getText,
  pressButton,
  signInAsNewAccount,
} from './support/actions';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

const LONG_TAGS = 'restoration of my whole family, water, the house i grew up in, 河流, healing';

async function captureAround(page: Page, element: Locator, name: string): Promise<void> {
  await page.setViewportSize({width: 320, height: 640});
  await element.evaluate((node) => node.scrollIntoView({block: 'center'}));
  await captureScreen(page, name);
}

test('invalid fields', async ({page}) => {
  await signInAsNewAccount(page);
  await pressButton(page, 'New entry');
  await fillField(page, 'Title', 'The river under the door. '.repeat(5));
  await pressButton(page, 'Save');
  await expect(getText(page, 'Not saved yet.')).toBeVisible();
  await expect(getText(page, 'Not saved yet.')).toBeHidden();
  await captureScreen(page, 'editor-invalid');
  await pressButton(page, 'Tag');
  await fillField(page, 'Add a tag', 'a tag that is longer than thirty characters');
  await pressButton(page, 'Add tag');
  await captureScreen(page, 'editor-tag-invalid');
});

test('full entry', async ({page}) => {
  await signInAsNewAccount(page);
  await pressButton(page, 'New entry');
  await chooseOption(page, 'Word');
  await pressButton(page, 'Tag');
  await fillField(page, 'Add a tag', LONG_TAGS);
  await pressButton(page, 'Done');
  await pressButton(page, 'Given by');
  await fillField(page, 'Name', 'Pastor Mary-Elizabeth Featherstonehaugh-Okonkwo');
  await captureScreen(page, 'editor-given-by');
  await pressButton(page, 'Done');
  await pressButton(page, 'Collection: none');
  await captureScreen(page, 'editor-collection');
  await pressButton(page, 'Close sheet');

  const fileChooserEvent = page.waitForEvent('filechooser');
  await pressButton(page, 'Photo');
  const fileChooser = await fileChooserEvent;
  await captureAround(page, getText(page, 'Adding photos…'), 'editor-adding-photos');
  await fileChooser.setFiles(Array(6).fill('assets/icon.png'));
  await expect(getButton(page, 'View photo 6')).toBeVisible();
  await captureAround(page, getButton(page, 'Remove tag water'), 'editor-full');
});

test('drafts', async ({page}) => {
  await signInAsNewAccount(page);
  await createEntry(page, {title: 'Lamps along the harbor wall'});
  await pressButton(page, 'Edit entry');
  await fillField(page, 'Entry text', 'One by one they were lit.');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep draft');
  await pressButton(page, 'Edit entry');
  await expect(getText(page, 'Restore your unsaved changes?')).toBeVisible();
  await captureScreen(page, 'editor-restore');

  await page.goto('/entries/new');
  await fillField(
    page,
    'Entry text',
    'I was in the house I grew up in, and a river ran under the front door.',
  );
  await expect(getText(page, 'Draft saved')).toBeVisible();
  await page.goto('/');
  await expect(getText(page, 'Unsaved draft')).toBeVisible();
  await captureScreen(page, 'editor-drafts-on-home');
  await pressButton(page, 'New entry');
  await captureScreen(page, 'editor-earlier-draft');
});
