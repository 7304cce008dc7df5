import { addEventListener, getInitialURL, openURL } from 'expo-linking';
import type { Links } from '../device';

export function createLinksAdapter(): Links {
  return {
    openUrl: async (url) => void (await openURL(url)),
    getInitialUrl: getInitialURL,
    subscribeToUrls(listener) {
      const subscription = addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
