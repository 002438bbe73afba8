import {setTimeout} from 'node:timers/promises';

/** Polls `isSatisfied` until it is true, for effects of triggers and listeners. */
export async function waitUntil(
  isSatisfied: () => boolean | Promise<boolean>,
  timeoutMs = 40_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) throw new Error(`condition not met within timeoutMs ${timeoutMs}`);
    await setTimeout(50);
  }
}
