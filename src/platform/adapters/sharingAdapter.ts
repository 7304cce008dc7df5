import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../output';

export function createSharingAdapter(): Sharing {
  return {
    // Android reads `mimeType`, and iOS infers the type from the file's extension.
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    shareText: async (text) => void (await Share.share({ message: text })),
    copyText: async (text) => void (await setStringAsync(text)),
  };
}
