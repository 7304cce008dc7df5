import type { locations as english } from '../en/locations';
import type { Translation } from '../types';

export const locations: Translation<typeof english> = {
  unknownLabel: 'Der Ort dieses Etiketts wurde gelöscht oder gehört zu einem anderen Handy.',
};
