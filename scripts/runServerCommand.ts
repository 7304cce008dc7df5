import { execFileSync } from 'node:child_process';

/** Runs a command of the server's Flask CLI. Its working directory is `server/`, so pass absolute paths. */
export function runServerCommand(commandArguments: string[]): void {
  execFileSync('poetry', ['-C', 'server', 'run', 'flask', '--app', 'studshelf_server', ...commandArguments], {
    stdio: 'inherit',
  });
}
