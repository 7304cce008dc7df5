import type { explore as english } from '../en/explore';
import type { Translation } from '../types';

export const explore: Translation<typeof english> = {
  sharing: {
    sharePicture: 'Partager l’image',
    sharePage: 'Partager l’image {{pageNumber}} sur {{pageCount}}',
    shareText: 'Envoyer le texte',
    copyText: 'Copier le texte',
    copied: 'Copié',
    page: 'Image {{pageNumber}} sur {{pageCount}}',
    previousPage: 'Image précédente',
    nextPage: 'Image suivante',
  },
};
