import type { locations as english } from '../en/locations';
import type { Translation } from '../types';

export const locations: Translation<typeof english> = {
  unknownLabel: 'Le lieu de cette étiquette a été supprimé ou appartient à un autre téléphone.',
};
