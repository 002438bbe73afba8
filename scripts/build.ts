import {buildFunctions} from './buildFunctions';
import {EXPO_BATCH_ENVIRONMENT, exitWithMessage, runProcess, runScript} from './processes';

runScript(async () => {
  const {hasSpeechEngine} = await buildFunctions('functions/src/index.ts', 'functions/dist');
  if (!hasSpeechEngine) exitWithMessage('Missing prerequisite: PocketSphinx (see README.md).');

  // The Hermes compiler ships no Linux Arm binary.
  const isLinuxArm = process.platform === 'linux' && process.arch === 'arm64';
  return runProcess(
    'expo',
    [
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--source-maps',
      ...(isLinuxArm ? ['--no-bytecode'] : []),
    ],
    {env: {...process.env, ...EXPO_BATCH_ENVIRONMENT}},
  );
});
