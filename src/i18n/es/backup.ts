import type { backup as english } from '../en/backup';
import type { Translation } from '../types';

export const backup: Translation<typeof english> = {};
