import type { wishlist as english } from '../en/wishlist';
import type { Translation } from '../types';

export const wishlist: Translation<typeof english> = {
  added: 'Zur Wunschliste hinzugefügt',
  alreadyAdded: 'Steht schon auf dieser Wunschliste',
  retirement: {
    retiringSoon: 'Läuft bald aus · {{month}}',
    available: 'Voraussichtlich bis {{month}}',
    retired: 'Ausgelaufen',
  },
};
