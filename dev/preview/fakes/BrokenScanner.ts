import { useEffect } from 'react';
import type { CameraScannerProps } from '../../../src/platform/media';

/** Stands in for a camera that cannot start. */
export function BrokenScanner({ onCameraError }: CameraScannerProps): null {
  useEffect(() => onCameraError(), [onCameraError]);
  return null;
}
