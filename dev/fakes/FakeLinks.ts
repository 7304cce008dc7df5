import type { Links } from '../../src/platform/device';
import { createEmitter } from './createEmitter';

export interface FakeLinks extends Links {
  openedUrls: string[];
  /** The URL that launched the app. */
  initialUrl: string | null;
  emitUrl: (url: string) => void;
}

export function createFakeLinks(): FakeLinks {
  const urls = createEmitter<string>();
  const fake: FakeLinks = {
    openedUrls: [],
    initialUrl: null,
    emitUrl: urls.emit,
    subscribeToUrls: urls.subscribe,
    openUrl: async (url) => void fake.openedUrls.push(url),
    getInitialUrl: async () => fake.initialUrl,
  };
  return fake;
}
