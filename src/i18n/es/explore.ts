import type { explore as english } from '../en/explore';
import type { Translation } from '../types';

export const explore: Translation<typeof english> = {
  sharing: {
    sharePicture: 'Compartir imagen',
    sharePage: 'Compartir imagen {{pageNumber}} de {{pageCount}}',
    shareText: 'Enviar texto',
    copyText: 'Copiar texto',
    copied: 'Copiado',
    page: 'Imagen {{pageNumber}} de {{pageCount}}',
    previousPage: 'Imagen anterior',
    nextPage: 'Imagen siguiente',
  },
};
