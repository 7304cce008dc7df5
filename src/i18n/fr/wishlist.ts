import type { wishlist as english } from '../en/wishlist';
import type { Translation } from '../types';

export const wishlist: Translation<typeof english> = {
  added: 'Ajouté à la liste d’envies',
  alreadyAdded: 'Déjà dans cette liste d’envies',
  retirement: {
    retiringSoon: 'Bientôt retiré · {{month}}',
    available: 'Prévu jusqu’en {{month}}',
    retired: 'Retiré',
  },
};
