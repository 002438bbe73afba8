import {rmSync} from 'node:fs';
import {runProcess, runScript} from '../../scripts/processes';
import {TEMPORARY_DIRECTORY} from '../testing/temporaryFiles';
import {runWithEmulators} from './emulators';

rmSync(TEMPORARY_DIRECTORY, {recursive: true, force: true});

runScript(() =>
  runWithEmulators({name: 'jest'}, () =>
    runProcess('jest', process.argv.slice(2), {
      // Firebase Auth fails with network-request-failed on expo/fetch under Jest.
      env: {...process.env, EXPO_PUBLIC_USE_RN_FETCH: '1'},
    }),
  ),
);
