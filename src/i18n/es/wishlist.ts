import type { wishlist as english } from '../en/wishlist';
import type { Translation } from '../types';

export const wishlist: Translation<typeof english> = {
  added: 'Añadido a la lista de deseos',
  alreadyAdded: 'Ya está en esta lista de deseos',
  retirement: {
    retiringSoon: 'Se retira pronto · {{month}}',
    available: 'Previsto hasta {{month}}',
    retired: 'Descatalogado',
  },
};
