import getPort, {portNumbers} from 'get-port';
import {spawn} from 'node:child_process';
import {randomInt} from 'node:crypto';
import {once} from 'node:events';
import {copyFile, mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {buildFunctions} from '../../scripts/buildFunctions';
import {CACHE_DIRECTORY} from '../../scripts/paths';
import {InterruptedError, requireProgram} from '../../scripts/processes';
import {DEV_PROJECT_ID, type EmulatorPorts} from '../emulatorSettings';
import {startFakeStoreServer} from '../store/fakeStoreServer';

export interface EmulatorOptions {
  /** Names the working directory under .cache/emulators, which holds the logs. */
  name: string;
  /** Defaults to free ports. */
  ports?: EmulatorPorts;
  host?: string;
  /** Whether data is exported on exit and imported at the next start. */
  isPersistent?: boolean;
}

const LOOPBACK_HOST = '127.0.0.1';

// Ports are bound up to a minute after they are chosen. The system could meanwhile give one from its
// ephemeral range to another socket, so they come from below it. The random start separates runs.
const MIN_EPHEMERAL_PORT = 32_768;
let nextPort = randomInt(11_000, 32_000);

export async function findFreePort(): Promise<number> {
  const candidates = portNumbers(nextPort, MIN_EPHEMERAL_PORT - 1);
  const port = await getPort({host: LOOPBACK_HOST, port: candidates});
  nextPort = port + 1;
  return port;
}

async function findFreePorts(): Promise<EmulatorPorts> {
  return {
    auth: await findFreePort(),
    firestore: await findFreePort(),
    functions: await findFreePort(),
    fakeStore: await findFreePort(),
  };
}

async function createProjectDirectory(
  name: string,
  host: string,
  ports: EmulatorPorts,
): Promise<string> {
  const directory = path.join(CACHE_DIRECTORY, 'emulators', name);
  await mkdir(path.join(directory, 'data'), {recursive: true});
  await buildFunctions('dev/functions/index.ts', path.join(directory, 'functions/dist'));
  await copyFile('functions/package.json', path.join(directory, 'functions/package.json'));
  await copyFile('firestore.rules', path.join(directory, 'firestore.rules'));

  const emulators = {
    auth: {host, port: ports.auth},
    firestore: {host, port: ports.firestore, websocketPort: await findFreePort()},
    functions: {host, port: ports.functions},
    hub: {host: LOOPBACK_HOST, port: await findFreePort()},
    logging: {host: LOOPBACK_HOST, port: await findFreePort()},
    eventarc: {host: LOOPBACK_HOST, port: await findFreePort()},
    tasks: {host: LOOPBACK_HOST, port: await findFreePort()},
    ui: {enabled: false},
    singleProjectMode: false,
  };
  const config = {
    firestore: {rules: 'firestore.rules'},
    functions: {source: 'functions'},
    emulators,
  };
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(config));
  return directory;
}

/** The settings that the Admin SDK and child processes, such as Metro, read. */
function exportDevEnvironment(ports: EmulatorPorts): void {
  Object.assign(process.env, {
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    EXPO_PUBLIC_EMULATOR_PORTS: JSON.stringify(ports),
  });
}

/** Resolves, once the emulators are ready, to the function that stops them. */
async function startFirebaseCli(
  directory: string,
  isPersistent: boolean,
): Promise<() => Promise<void>> {
  const persistenceArguments = isPersistent ? ['--import', 'data', '--export-on-exit'] : [];
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      DEV_PROJECT_ID,
      ...persistenceArguments,
    ],
    {
      cwd: directory,
      // Its own process group: a second SIGINT, from the terminal, would abort the export.
      detached: true,
      stdio: ['ignore', 'pipe', 'inherit'],
      // TMPDIR holds the CLI's hub locator file, which concurrent runs must not share.
      env: {
        ...process.env,
        TMPDIR: directory,
        npm_config_offline: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  const exit = once(cli, 'exit');

  const outputLines: string[] = [];
  await new Promise<void>((resolve, reject) => {
    createInterface(cli.stdout).on('line', (line) => {
      outputLines.push(line);
      if (line.includes('Failed to load function definition')) cli.kill('SIGINT');
      if (line.includes('All emulators ready') && !cli.killed) resolve();
    });
    void exit.then(() =>
      reject(new Error(`Emulators failed to start:\n${outputLines.join('\n')}`)),
    );
  });

  return async () => {
    cli.kill('SIGINT');
    await exit;
  };
}

/** Runs `task` while the Auth, Firestore and Functions emulators and the fake store are up. */
export async function runWithEmulators<Result>(
  options: EmulatorOptions,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  requireProgram('Java', ['java']);
  requireProgram('Firebase CLI', ['firebase']);

  const {name, host = LOOPBACK_HOST, isPersistent = false} = options;
  const ports = options.ports ?? (await findFreePorts());
  exportDevEnvironment(ports);
  const directory = await createProjectDirectory(name, host, ports);

  const interruption = new Promise<never>((_resolve, reject) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => reject(new InterruptedError(`Stopped by ${signal}.`)));
    }
  });
  // A signal during start-up takes effect once the emulators can be stopped cleanly.
  interruption.catch(() => undefined);

  const stopFakeStore = await startFakeStoreServer(
    host,
    ports.fakeStore,
    isPersistent ? directory : null,
  );
  const stopFirebaseCli = await startFirebaseCli(directory, isPersistent);
  const taskController = new AbortController();
  try {
    return await Promise.race([interruption, task(taskController.signal)]);
  } finally {
    taskController.abort();
    await stopFirebaseCli();
    await stopFakeStore();
  }
}
