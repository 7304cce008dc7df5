export type SqlValue = string | number | null | Uint8Array;

/** Positional values for `?`, or named values for `$name` with the keys written without the `$`. */
export type SqlParameters = readonly SqlValue[] | Readonly<Record<string, SqlValue>>;

export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  execute: (sql: string) => Promise<void>;
  run: (sql: string, parameters?: SqlParameters) => Promise<{ changeCount: number }>;
  getAll: <Row>(sql: string, parameters?: SqlParameters) => Promise<Row[]>;
  getFirst: <Row>(sql: string, parameters?: SqlParameters) => Promise<Row | null>;
}

export interface SqlConnection extends SqlExecutor {
  close: () => Promise<void>;
}

export interface SqliteDriver {
  /** Opens a new connection, creating the file if it is missing. Foreign keys start disabled. */
  openConnection: (fileName: string) => Promise<SqlConnection>;
  /** Deletes a closed, detached database with its journal files. A missing file is not an error. */
  deleteDatabase: (fileName: string) => Promise<void>;
  /** Returns the path that `ATTACH DATABASE` takes. */
  getDatabasePath: (fileName: string) => string;
}

/** The prebuilt catalog database that ships inside the app. */
export interface BundledCatalog {
  /** Changes whenever the file's content changes. Safe to use in a file name. */
  contentHash: string;
  /** Copies the file into the database directory, replacing any file of that name. */
  copyToDatabase: (fileName: string) => Promise<void>;
}
