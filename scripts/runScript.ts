/** Runs a script's main function. A failure prints its message, without a stack trace, and exits with 1. */
export function runScript(main: () => unknown): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    });
}
