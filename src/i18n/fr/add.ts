import type { add as english } from '../en/add';
import type { Translation } from '../types';

export const add: Translation<typeof english> = {};
