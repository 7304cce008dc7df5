import type { items as english } from '../en/items';
import type { Translation } from '../types';

export const items: Translation<typeof english> = {};
