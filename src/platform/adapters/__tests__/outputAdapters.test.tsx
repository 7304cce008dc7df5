import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createPrintingAdapter } from '../printingAdapter';
import { createSharingAdapter } from '../sharingAdapter';
import { createViewCaptureAdapter } from '../viewCaptureAdapter';
import { createCodedError, selectByPlatform } from './nativeTestSupport';

jest.mock('expo-print');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const printing = createPrintingAdapter();

test('a PDF gets its margins in the form that the platform reads', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///a.pdf', numberOfPages: 1 });
  await printing.createPdf('<p>Text</p>', { widthPoints: 595.28, heightPoints: 841.89 }, 36);
  expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]).toMatchObject({
    html: selectByPlatform({
      ios: '<p>Text</p>',
      android: '<p>Text</p><style>@page { margin: 36pt; }</style>',
    }),
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    width: 595,
    height: 842,
  });
});

test('closing the print dialog is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));
  await expect(printing.printPdf('file:///a.pdf')).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));
  await expect(printing.printPdf('file:///a.pdf')).rejects.toThrow();
});

test('a shared file carries its MIME type', async () => {
  await createSharingAdapter().shareFile('file:///sets.csv', 'text/csv');
  expect(shareAsync).toHaveBeenCalledWith('file:///sets.csv', { mimeType: 'text/csv' });
});

test('a dismissed text share resolves', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await expect(createSharingAdapter().shareText('Gift list')).resolves.toBeUndefined();
});

test('a capture is a file URI, although iOS returns a path', async () => {
  jest
    .mocked(captureRef)
    .mockResolvedValue(selectByPlatform({ ios: '/tmp/a.png', android: 'file:///tmp/a.png' }));
  expect(await createViewCaptureAdapter().captureView({ current: null })).toBe('file:///tmp/a.png');
});
