import { execFileSync, type StdioOptions } from 'node:child_process';
import path from 'node:path';
import { getServerEnvironment } from '../dev/serverEnvironment';

export const REPOSITORY_DIRECTORY = path.dirname(__dirname);
export const FLASK_COMMAND = ['flask', '--app', 'studshelf_server'];

/** Overrides of the server's environment variables. */
export type ServerSettings = Record<string, string>;

/** Runs a command in the server's virtual environment. Its working directory is `server/`, so pass absolute paths. */
export function runPoetryCommand(
  command: string[],
  settings: ServerSettings = {},
  stdio: StdioOptions = 'inherit',
): void {
  execFileSync('poetry', ['-C', 'server', 'run', ...command], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...getServerEnvironment(), ...settings },
    stdio,
  });
}

/** Runs a command of the server's Flask CLI. */
export function runServerCommand(
  commandArguments: string[],
  settings?: ServerSettings,
  stdio?: StdioOptions,
): void {
  runPoetryCommand([...FLASK_COMMAND, ...commandArguments], settings, stdio);
}

export function isSuccessful(operation: () => void): boolean {
  try {
    operation();
    return true;
  } catch {
    return false;
  }
}

export function assertServerInstalled(): void {
  if (isSuccessful(() => runPoetryCommand(['python', '-c', 'import flask_migrate'], {}, 'ignore'))) return;
  throw new Error('The server is not installed. Put Poetry on PATH, and run "poetry -C server install".');
}
