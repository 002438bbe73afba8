import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const VARIANTS = [
  {colorScheme: 'light', width: 320, height: 640},
  {colorScheme: 'light', width: 430, height: 932},
  {colorScheme: 'dark', width: 320, height: 640},
  {colorScheme: 'dark', width: 430, height: 932},
] as const;

const ACCESSIBILITY_RULES = [
  'color-contrast',
  'button-name',
  'link-name',
  'label',
  'image-alt',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
];
const LAYOUT_SETTLE_MS = 400;

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .withRules(ACCESSIBILITY_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(-120)}`),
  );
}

/** Saves the current screen in light and dark at both widths, and checks its labels and contrast. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const {colorScheme, width, height} of VARIANTS) {
    await page.emulateMedia({colorScheme});
    // Lets the page receive the color scheme's change event before the resize re-renders it.
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
    await page.setViewportSize({width, height});
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await page.screenshot({path: `screenshots/${name}.${colorScheme}.${width}.png`});
    if (width === 430)
      expect.soft(await findAccessibilityViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}
