import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../types';

export const onboarding: Translation<typeof english> = {
  tagline: 'Sieh, was du hast und wo es steht.',
  privacy: 'Kein Konto. Alles bleibt auf dem Handy.',
  addFirstSet: 'Erstes Set hinzufügen',
  importOrRestore: 'Import oder Backup',
  import: 'Liste importieren',
  importHint: 'Eine Tabelle oder ein Export einer anderen Seite',
  restore: 'Backup wiederherstellen',
  restoreHint: 'Ein Studshelf-Backup von einem anderen Handy',
  skip: 'Überspringen',
  defaultCollectionName: 'Meine Sammlung',
};
