import fs from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

export function getChromiumLaunchOptions(): LaunchOptions {
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : (process.env.PATH ?? '').split(path.delimiter).map((directory) => path.join(directory, 'chromium'));
  const executablePath = candidatePaths.find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  // Stops Chromium's own requests, which a route does not see.
  return {
    executablePath,
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
  };
}
