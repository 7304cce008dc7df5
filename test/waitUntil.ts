import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** For state in another process or behind a socket. A whole-app test uses `waitFor`. */
export async function waitUntil(
  isSatisfied: () => boolean | Promise<boolean>,
  timeoutMs = 60_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) throw new Error(`The condition was still false after ${timeoutMs} ms.`);
    await sleep(POLL_INTERVAL_MS);
  }
}
