import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../output';
import { toFileUri } from './nativeValues';

export function createViewCaptureAdapter(): ViewCapture {
  return {
    captureView: async (viewRef) =>
      toFileUri(await captureRef(viewRef, { format: 'png', result: 'tmpfile' })),
  };
}
