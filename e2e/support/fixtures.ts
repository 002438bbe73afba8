import {test as base, expect, type Page} from '@playwright/test';

// What Chromium and the Firebase SDK log for a request that a test makes fail on purpose.
const NETWORK_FAILURE_PATTERN =
  /Failed to load resource|ERR_INTERNET_DISCONNECTED|@firebase\/firestore.*(transport errored|Could not reach)/s;

interface Fixtures {
  consoleProblems: string[];
  /** Opens another phone: a page in its own browser context, with its own storage. */
  openSecondPage: () => Promise<Page>;
}

function recordConsoleProblems(page: Page, problems: string[]): void {
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !NETWORK_FAILURE_PATTERN.test(message.text())) problems.push(message.text());
  });
}

/** Every test fails on a console error or warning. */
export const test = base.extend<Fixtures>({
  consoleProblems: [
    async ({page}, provide) => {
      const problems: string[] = [];
      recordConsoleProblems(page, problems);
      await provide(problems);
      expect(problems).toEqual([]);
    },
    {auto: true},
  ],
  openSecondPage: async ({browser, consoleProblems}, provide) => {
    const pages: Page[] = [];
    await provide(async () => {
      const page = await browser.newPage();
      recordConsoleProblems(page, consoleProblems);
      pages.push(page);
      return page;
    });
    for (const page of pages) await page.close();
  },
});

export {expect};
