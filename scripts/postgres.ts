import { execFileSync } from 'node:child_process';

const DATABASE_URL_PATTERN = /^(postgresql[^:]*:\/\/[^/]*\/)([^?]+)(.*)$/;

function matchDatabaseUrl(databaseUrl: string): RegExpExecArray {
  const match = DATABASE_URL_PATTERN.exec(databaseUrl);
  if (!match) throw new Error('DATABASE_URL must have the form postgresql+psycopg://[user@host]/database.');
  return match;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const [, prefix, , query] = matchDatabaseUrl(databaseUrl);
  return `${prefix}${databaseName}${query}`;
}

/** Runs `script` on the server's maintenance database, with the psql variable `name` set to the URL's database. */
function runMaintenanceScript(databaseUrl: string, script: string): void {
  const libpqUrl = replaceDatabaseName(databaseUrl, 'postgres').replace(/^[^:]+/, 'postgresql');
  const variables = ['ON_ERROR_STOP=1', `name=${matchDatabaseUrl(databaseUrl)[2]}`];
  try {
    execFileSync(
      'psql',
      ['--no-psqlrc', '--no-password', ...variables.map((text) => `--set=${text}`), libpqUrl],
      {
        input: script,
        stdio: 'pipe',
      },
    );
  } catch (error) {
    const cause = String((error as { stderr?: Buffer }).stderr ?? 'psql is not on PATH').trim();
    throw new Error(
      `PostgreSQL is unavailable. Start it, or set DATABASE_URL to a role that may create databases.\n${cause}`,
    );
  }
}

export function createDatabaseIfMissing(databaseUrl: string): void {
  runMaintenanceScript(
    databaseUrl,
    `SELECT format('CREATE DATABASE %I', :'name')
     WHERE NOT EXISTS (SELECT FROM pg_database WHERE datname = :'name') \\gexec`,
  );
}

export function dropDatabase(databaseUrl: string): void {
  runMaintenanceScript(databaseUrl, 'DROP DATABASE :"name" WITH (FORCE)');
}
