import { runInThisContext } from 'node:vm';

// A test file gets a copy of `process.env`, and only an assignment to the real one changes the time zone.
const realProcess = runInThisContext('process') as NodeJS.Process;

/** Sets the local time zone, such as `Pacific/Auckland`, until the end of the current test. */
export function setTimeZone(timeZone: string): void {
  realProcess.env.TZ = timeZone;
}

setTimeZone('UTC');
afterEach(() => setTimeZone('UTC'));
