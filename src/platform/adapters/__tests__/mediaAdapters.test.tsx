import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { createCameraAdapter } from '../cameraAdapter';
import { createFileStoreAdapter } from '../fileStoreAdapter';
import { createImageProcessorAdapter } from '../imageProcessorAdapter';
import { createPhotoPickerAdapter } from '../photoPickerAdapter';

jest.mock('expo-camera', () => ({ CameraView: () => null }));
jest.mock('expo-image', () => ({ Image: { getCachePathAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

describe('camera', () => {
  function renderScanner() {
    const { CameraScanner } = createCameraAdapter();
    const handlers = { onCodeDetected: jest.fn(), onCameraError: jest.fn() };
    render(<CameraScanner isTorchEnabled {...handlers} />);
    return { camera: screen.UNSAFE_getByType(CameraView), ...handlers };
  }

  test('a code is reported whatever its type, unless it is empty', () => {
    const { camera, onCodeDetected } = renderScanner();
    fireEvent(camera, 'barcodeScanned', { type: 'ean13', data: '673419340533' });
    fireEvent(camera, 'barcodeScanned', { type: 'qr', data: '' });
    expect(onCodeDetected.mock.calls).toEqual([['673419340533']]);
  });

  test('a camera that fails to start is reported', () => {
    const { camera, onCameraError } = renderScanner();
    fireEvent(camera, 'mountError', { message: 'Camera in use' });
    expect(onCameraError).toHaveBeenCalledTimes(1);
  });
});

describe('photo picker', () => {
  const picker = createPhotoPickerAdapter();

  test('a cancelled camera returns no photos', async () => {
    jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await picker.pickPhotos('camera', 3)).toEqual([]);
  });

  test('a selection beyond maxCount is truncated', async () => {
    const assets = ['a', 'b', 'c'].map((uri) => ({ uri, width: 1, height: 1 }));
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
    expect(await picker.pickPhotos('photoLibrary', 2)).toEqual(['a', 'b']);
  });
});

describe('image processor', () => {
  const files = createFileStoreAdapter();
  const processor = createImageProcessorAdapter(files);
  const OUTPUT_URI = `${files.cacheDirectoryUri}output.jpg`;

  function mockSourceImage(width: number, height: number) {
    const release = jest.fn();
    const saveAsync = () => files.write(OUTPUT_URI, '').then(() => ({ uri: OUTPUT_URI, base64: 'QUJD' }));
    const renderAsync = jest.fn().mockResolvedValue({ width, height, release, saveAsync });
    const context = { resize: jest.fn(), release, renderAsync };
    jest.mocked(ImageManipulator).manipulate.mockReturnValue(context as unknown as ImageManipulatorContext);
    return context;
  }

  test.each([
    [4000, 3000, [[{ width: 2048 }]]],
    [3000, 4000, [[{ height: 2048 }]]],
    [800, 600, []],
  ])('a %i by %i image is limited on its long edge and never enlarged', async (width, height, expected) => {
    const { resize } = mockSourceImage(width, height);
    expect(await processor.resizeImage('file:///photo.heic', 2048)).toBe(OUTPUT_URI);
    expect(resize.mock.calls).toEqual(expected);
  });

  test('the context and both bitmaps are released', async () => {
    const { release } = mockSourceImage(4000, 3000);
    await processor.resizeImage('file:///photo.heic', 2048);
    expect(release).toHaveBeenCalledTimes(3);
  });

  test('a remote thumbnail comes from the disk cache and leaves no file', async () => {
    mockSourceImage(320, 320);
    jest.mocked(Image).getCachePathAsync.mockResolvedValue('/cache/image cache/1');
    expect(await processor.createThumbnailDataUri('https://images.invalid/1.jpg', 96)).toBe(
      'data:image/jpeg;base64,QUJD',
    );
    expect(jest.mocked(ImageManipulator).manipulate.mock.lastCall).toEqual(['file:///cache/image%20cache/1']);
    expect(await files.getInfo(OUTPUT_URI)).toBeNull();
  });

  test('an uncached remote image has no thumbnail', async () => {
    jest.mocked(Image).getCachePathAsync.mockResolvedValue(null);
    expect(await processor.createThumbnailDataUri('https://images.invalid/2.jpg', 96)).toBeNull();
  });

  test('an undecodable file has no thumbnail', async () => {
    mockSourceImage(1, 1).renderAsync.mockRejectedValue(new Error('Could not load the image'));
    expect(await processor.createThumbnailDataUri('file:///broken.jpg', 96)).toBeNull();
  });
});
