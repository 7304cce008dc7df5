import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const directories: string[] = [];

/** Returns an empty directory that is removed after the current test file. */
export function createTemporaryDirectory(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'studshelf-test-'));
  directories.push(directory);
  return directory;
}

afterAll(() => directories.forEach((directory) => fs.rmSync(directory, { recursive: true, force: true })));
