import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process`. Node only changes its time zone through the real one.
const { env }: NodeJS.Process = runInThisContext('process');
const initialTimeZone = env.TZ;

afterEach(() => {
  if (initialTimeZone === undefined) delete env.TZ;
  else env.TZ = initialTimeZone;
});

/** Sets the phone's time zone until the end of the test. */
export function setTimeZone(timeZone: string): void {
  env.TZ = timeZone;
}
