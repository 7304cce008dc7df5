import type { wishlist as english } from '../en/wishlist';
import type { Translation } from '../types';

export const wishlist: Translation<typeof english> = {};
