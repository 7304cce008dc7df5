import type { stats as english } from '../en/stats';
import type { Translation } from '../types';

export const stats: Translation<typeof english> = {};
