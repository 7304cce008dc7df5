import { execFileSync, type StdioOptions } from 'node:child_process';
import path from 'node:path';
import { getServerEnvironment } from '../dev/serverEnvironment';

export const REPOSITORY_DIRECTORY = path.dirname(__dirname);

/** Runs a command of the server's Flask CLI. Its working directory is `server/`, so pass absolute paths. */
export function runServerCommand(
  commandArguments: string[],
  settings: Record<string, string> = {},
  stdio: StdioOptions = 'inherit',
): void {
  execFileSync('poetry', ['-C', 'server', 'run', 'flask', '--app', 'studshelf_server', ...commandArguments], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...getServerEnvironment(), ...settings },
    stdio,
  });
}
