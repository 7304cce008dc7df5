import type { sharing as english } from '../en/sharing';
import type { Translation } from '../types';

export const sharing: Translation<typeof english> = {
  sharePicture: 'Partager l’image',
  sharePage: 'Partager l’image {{pageNumber}} sur {{pageCount}}',
  shareText: 'Texte seul',
  copyText: 'Copier',
  copied: 'Copié',
  page: 'Image {{pageNumber}} sur {{pageCount}}',
  previousPage: 'Image précédente',
  nextPage: 'Image suivante',
};
