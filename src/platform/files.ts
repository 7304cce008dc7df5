export interface FileInfo {
  sizeBytes: number;
  isDirectory: boolean;
}

/** Every method takes absolute URIs, creates missing parent directories and overwrites its destination. */
export interface FileStore {
  /** Persistent storage. Ends with a slash. It changes across iOS updates, so store only relative paths. */
  documentDirectoryUri: string;
  /** Storage that the system may clear. Ends with a slash. */
  cacheDirectoryUri: string;
  getInfo: (uri: string) => Promise<FileInfo | null>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  readText: (uri: string) => Promise<string>;
  write: (uri: string, content: string | Uint8Array) => Promise<void>;
  copy: (sourceUri: string, destinationUri: string) => Promise<void>;
  move: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove: (uri: string) => Promise<void>;
  /** Returns the names of the direct children, or an empty array for a missing directory. */
  listDirectory: (uri: string) => Promise<string[]>;
  getFreeBytes: () => Promise<number>;
  /** Excludes the app's databases and documents from the system's cloud backup. */
  excludeFromCloudBackup: () => Promise<void>;
}

export interface ArchiveSummary {
  entryCount: number;
  uncompressedBytes: number;
}

/** Zip operations that run natively, so that file contents never enter the JS heap. */
export interface Archive {
  /** Entry names are relative to `sourceDirectoryUri`. */
  zipDirectory: (sourceDirectoryUri: string, zipUri: string) => Promise<void>;
  /** Reads the central directory without extracting. Rejects a file that is not a complete zip. */
  readSummary: (zipUri: string) => Promise<ArchiveSummary>;
  /** Rejects a corrupt zip, and an entry that resolves outside `destinationDirectoryUri`. */
  unzip: (zipUri: string, destinationDirectoryUri: string) => Promise<void>;
}

export interface PickedDocument {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Returns a readable copy of the chosen file, or null on cancellation. */
  pickDocument: () => Promise<PickedDocument | null>;
  /** Copies the file to a directory that the user chooses, without overwriting an existing file. */
  saveDocument: (sourceUri: string, fileName: string, mimeType: string) => Promise<'saved' | 'cancelled'>;
}
