import type { Database } from '../connection';
import { INITIAL_SCHEMA } from './001-initialSchema';
import { ADD_PAIRINGS_AUDITS_AND_GIFTS } from './002-addPairingsAuditsAndGifts';
import { ADD_COVERING_INDEXES } from './003-addCoveringIndexes';

/** Append only: the index of a migration plus one is the `user_version` that it produces. */
export const MIGRATIONS: readonly string[] = [
  INITIAL_SCHEMA,
  ADD_PAIRINGS_AUDITS_AND_GIFTS,
  ADD_COVERING_INDEXES,
];

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';

  constructor(version: number) {
    super(`Database user_version ${version} exceeds the supported version ${MIGRATIONS.length}.`);
  }
}

export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const row = await database.getFirst<{ user_version: number }>('PRAGMA user_version');
  const currentVersion = row?.user_version ?? 0;
  if (currentVersion > migrations.length) throw new NewerDatabaseError(currentVersion);

  for (const [index, sql] of migrations.entries()) {
    if (index < currentVersion) continue;
    await database.runTransaction((transaction) =>
      transaction.execute(`${sql}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
