import type { importExport as english } from '../en/importExport';
import type { Translation } from '../types';

export const importExport: Translation<typeof english> = {};
