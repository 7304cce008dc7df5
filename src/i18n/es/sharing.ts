import type { sharing as english } from '../en/sharing';
import type { Translation } from '../types';

export const sharing: Translation<typeof english> = {
  sharePicture: 'Compartir imagen',
  sharePage: 'Compartir imagen {{pageNumber}} de {{pageCount}}',
  shareText: 'Enviar texto',
  copyText: 'Copiar',
  copied: 'Copiado',
  page: 'Imagen {{pageNumber}} de {{pageCount}}',
  previousPage: 'Imagen anterior',
  nextPage: 'Imagen siguiente',
};
