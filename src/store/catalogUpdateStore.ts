import { create } from 'zustand';

/** `progress` is the running update's completed fraction, or null while none runs. */
export const useCatalogUpdateStore = create<{ progress: number | null }>(() => ({ progress: null }));
