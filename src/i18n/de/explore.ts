import type { explore as english } from '../en/explore';
import type { Translation } from '../types';

export const explore: Translation<typeof english> = {
  sharing: {
    sharePicture: 'Bild teilen',
    sharePage: 'Bild {{pageNumber}} von {{pageCount}} teilen',
    shareText: 'Text teilen',
    copyText: 'Text kopieren',
    copied: 'Kopiert',
    page: 'Bild {{pageNumber}} von {{pageCount}}',
    previousPage: 'Vorheriges Bild',
    nextPage: 'Nächstes Bild',
  },
};
