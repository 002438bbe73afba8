import {runInThisContext} from 'node:vm';

// Jest gives tests a copy of `process`, and only the real one's TZ variable reaches `Date`.
const {env} = runInThisContext('process') as NodeJS.Process;
const initialTimeZone = env.TZ;

/** Changes the local time zone until the current test ends. */
export function setTimeZone(timeZone: string): void {
  env.TZ = timeZone;
}

afterEach(() => {
  if (initialTimeZone === undefined) delete env.TZ;
  else env.TZ = initialTimeZone;
});
