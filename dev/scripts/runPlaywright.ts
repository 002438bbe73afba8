import {
  EXPO_BATCH_ENVIRONMENT,
  requireProgram,
  runProcess,
  runScript,
} from '../../scripts/processes';
import {findFreePort, runWithEmulators} from './emulators';

const [projectName = 'e2e', ...playwrightArguments] = process.argv.slice(2);

runScript(() => {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    requireProgram('Chromium', ['chromium', 'chromium-browser', 'google-chrome']);

  return runWithEmulators({name: projectName}, async (signal) => {
    // The Admin SDK reads the emulator variables when it loads.
    const {seedEmulators} = await import('../seed/seedEmulators');
    await seedEmulators();
    return runProcess('playwright', ['test', ...playwrightArguments, `--project=${projectName}`], {
      signal,
      killSignal: 'SIGINT',
      env: {
        ...process.env,
        ...EXPO_BATCH_ENVIRONMENT,
        CHROMIUM_PATH: chromiumPath,
        METRO_PORT: String(await findFreePort()),
      },
    });
  });
});
