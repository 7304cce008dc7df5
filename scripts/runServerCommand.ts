import { execFileSync, type StdioOptions } from 'node:child_process';
import path from 'node:path';
import { getServerEnvironment } from '../dev/serverEnvironment';

export const REPOSITORY_DIRECTORY = path.dirname(__dirname);
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');
export const FLASK_ARGUMENTS = ['-m', 'flask', '--app', 'studshelf_server'];

/** Overrides of the server's environment variables. */
export type ServerSettings = Record<string, string>;

let pythonPath: string | undefined;

/** Returns the interpreter of the server's virtual environment. It is cached, because Poetry is slow to start. */
export function getPythonPath(): string {
  try {
    return (pythonPath ??= execFileSync(
      'poetry',
      ['run', 'python', '-c', 'import sys, flask; print(sys.executable)'],
      { cwd: SERVER_DIRECTORY, env: getServerEnvironment(), encoding: 'utf8', stdio: 'pipe' },
    ).trim());
  } catch (error) {
    throw new Error('The server is not installed. Put Poetry on PATH, and run "poetry -C server install".', {
      cause: error,
    });
  }
}

/** The working directory is `server/`, so paths in `pythonArguments` must be absolute. */
export function runPython(
  pythonArguments: string[],
  settings: ServerSettings = {},
  stdio: StdioOptions = 'inherit',
): void {
  execFileSync(getPythonPath(), pythonArguments, {
    cwd: SERVER_DIRECTORY,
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
  runPython([...FLASK_ARGUMENTS, ...commandArguments], settings, stdio);
}
