import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoPicker } from '../media';

export function createPhotoPickerAdapter(): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      const { assets } = await (source === 'camera'
        ? launchCameraAsync({ mediaTypes: 'images' })
        : launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
          }));
      // The document chooser that older Android versions fall back to ignores `selectionLimit`.
      return (assets ?? []).slice(0, maxCount).map(({ uri }) => uri);
    },
  };
}
