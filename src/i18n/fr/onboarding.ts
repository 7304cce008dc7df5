import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../types';

export const onboarding: Translation<typeof english> = {
  tagline: 'Sachez ce que vous avez, et où.',
  privacy: 'Sans compte. Tout reste sur l’appareil.',
  addFirstSet: 'Ajouter un premier set',
  importOrRestore: 'Importer ou restaurer',
  import: 'Importer une liste',
  importHint: 'Un tableur ou un export d’un autre site',
  restore: 'Restaurer une sauvegarde',
  restoreHint: 'Une sauvegarde Studshelf d’un autre téléphone',
  skip: 'Passer',
  defaultCollectionName: 'Ma collection',
};
