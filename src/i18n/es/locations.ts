import type { locations as english } from '../en/locations';
import type { Translation } from '../types';

export const locations: Translation<typeof english> = {
  unknownLabel: 'El lugar de esta etiqueta se eliminó o pertenece a otro teléfono.',
};
