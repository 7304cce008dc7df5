import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../types';

export const onboarding: Translation<typeof english> = {
  tagline: 'Qué tienes y dónde está.',
  privacy: 'Sin cuenta. Todo en tu móvil.',
  addFirstSet: 'Añade tu primer set',
  importOrRestore: 'Importar o restaurar',
  import: 'Importar una lista',
  importHint: 'Una hoja de cálculo o una exportación de otro sitio',
  restore: 'Restaurar una copia',
  restoreHint: 'Una copia de Studshelf de otro móvil',
  skip: 'Omitir',
  defaultCollectionName: 'Mi colección',
};
