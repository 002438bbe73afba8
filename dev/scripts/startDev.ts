import {EXPO_OFFLINE_ENVIRONMENT, runProcess, runScript} from '../../scripts/processes';
import {DEV_PORTS} from '../emulatorSettings';
import {runWithEmulators} from './emulators';

const METRO_PORT = '8081';
const isLan = process.argv.includes('--lan');

runScript(() => {
  console.log('Starting the Firebase emulators…');
  return runWithEmulators(
    {name: 'dev', ports: DEV_PORTS, host: isLan ? '0.0.0.0' : undefined, isPersistent: true},
    async (signal) => {
      // The Admin SDK reads the emulator variables when it loads.
      const {seedEmulators} = await import('../seed/seedEmulators');
      await seedEmulators();
      console.log(`Open http://localhost:${METRO_PORT}. Test logins are under "Dev tools".`);
      return runProcess(
        'expo',
        ['start', 'dev', '--port', METRO_PORT, isLan ? '--lan' : '--localhost'],
        {signal, env: {...process.env, ...EXPO_OFFLINE_ENVIRONMENT}},
      );
    },
  );
});
