import type { sharing as english } from '../en/sharing';
import type { Translation } from '../types';

export const sharing: Translation<typeof english> = {
  sharePicture: 'Bild teilen',
  sharePage: 'Bild {{pageNumber}} von {{pageCount}} teilen',
  shareText: 'Text teilen',
  copyText: 'Kopieren',
  copied: 'Kopiert',
  page: 'Bild {{pageNumber}} von {{pageCount}}',
  previousPage: 'Vorheriges Bild',
  nextPage: 'Nächstes Bild',
};
