import {spawn, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import which from 'which';

/** Keeps the Expo CLI from using the network or asking for an Expo account. */
export const EXPO_OFFLINE_ENVIRONMENT = {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'};

/** Also keeps it from waiting for input. */
export const EXPO_BATCH_ENVIRONMENT = {...EXPO_OFFLINE_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1'};

export class InterruptedError extends Error {}

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the path of the first of `commands` on PATH, or exits naming `prerequisiteName`. */
export function requireProgram(prerequisiteName: string, commands: string[]): string {
  const programPath = commands.map((command) => which.sync(command, {nothrow: true})).find(Boolean);
  return (
    programPath ??
    exitWithMessage(`Missing prerequisite: ${prerequisiteName} (${commands[0]} is not on PATH).`)
  );
}

/** Runs `command` without a shell, attached to this terminal, and resolves to its exit code. */
export async function runProcess(
  command: string,
  commandArguments: string[],
  options: SpawnOptions = {},
): Promise<number> {
  const child = spawn(command, commandArguments, {stdio: 'inherit', ...options});
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

/** Runs a script's main function and exits with the code that it resolves to. */
export function runScript(main: () => Promise<number>): void {
  main().then(process.exit, (error: unknown) => {
    console.error(error instanceof InterruptedError ? error.message : error);
    process.exit(1);
  });
}
