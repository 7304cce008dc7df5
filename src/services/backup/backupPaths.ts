import type { AppContext } from '../AppContext';

type WorkDirectory = 'contents' | 'output' | 'restore';

/** Holds every temporary file of backup and restore. */
export function getWorkRootUri({ files }: AppContext): string {
  return `${files.cacheDirectoryUri}backup/`;
}

export function getWorkDirectoryUri(context: AppContext, directory: WorkDirectory): string {
  return `${getWorkRootUri(context)}${directory}/`;
}

/** Holds the backup that "Undo restore" restores. */
export function getUndoDirectoryUri({ files }: AppContext): string {
  return `${files.documentDirectoryUri}undo-restore/`;
}
