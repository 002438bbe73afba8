import {chromium} from '@playwright/test';
import {headerGradient, lightColors} from '../src/styles/colors';
import {LOGO_PATH} from '../src/styles/logoPaths';
import {requireProgram, runScript} from './processes';

// `logoPercent` keeps the adaptive icon inside Android's circular safe zone.
const ICONS = [
  {name: 'icon', size: 1024, logoPercent: 68, fill: lightColors.accent, hasBackground: true},
  {name: 'adaptive-icon', size: 1024, logoPercent: 52, fill: lightColors.accent},
  {name: 'splash', size: 512, logoPercent: 80, fill: lightColors.accent},
  {name: 'notification-icon', size: 96, logoPercent: 100, fill: 'white'},
];

// Renders the mark into assets/. Run it with `npx tsx scripts/generateIcons.ts`.
runScript(async () => {
  const browser = await chromium.launch({executablePath: requireProgram('Chromium', ['chromium'])});
  for (const {name, size, logoPercent, fill, hasBackground} of ICONS) {
    const page = await browser.newPage({viewport: {width: size, height: size}});
    const background = hasBackground ? `linear-gradient(160deg, ${headerGradient.join()})` : 'none';
    await page.setContent(
      `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <svg viewBox="0 0 100 100" width="${logoPercent}%"><path d="${LOGO_PATH}" fill="${fill}"/></svg>
      </body>`,
    );
    await page.screenshot({path: `assets/${name}.png`, omitBackground: !hasBackground});
  }
  await browser.close();
  return 0;
});
