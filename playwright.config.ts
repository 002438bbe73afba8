import {defineConfig} from '@playwright/test';

// dev/scripts/runPlaywright.ts starts the emulators and sets both variables.
const executablePath = process.env.CHROMIUM_PATH;
const metroPort = process.env.METRO_PORT;
const baseURL = `http://localhost:${metroPort}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: {timeout: 30_000},
  workers: 1,
  reporter: 'list',
  forbidOnly: true,
  projects: [
    {name: 'e2e', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: '*.screens.ts', timeout: 600_000},
  ],
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath},
  },
  webServer: {
    command: `expo start dev --localhost --port ${metroPort}`,
    // Requesting the bundle makes Metro build it before the first test starts.
    url: `${baseURL}/dev/index.ts.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    timeout: 600_000,
    env: {CI: 'true'},
  },
});
