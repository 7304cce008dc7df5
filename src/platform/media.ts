import type { ComponentType } from 'react';

export type PermissionKind = 'camera' | 'photoLibrary' | 'notifications';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus: (kind: PermissionKind) => Promise<PermissionStatus>;
  /** Shows the system prompt when the system still allows it. */
  request: (kind: PermissionKind) => Promise<PermissionStatus>;
  openSystemSettings: () => Promise<void>;
}

export interface CameraScannerProps {
  isTorchEnabled: boolean;
  /** Fires for every camera frame that contains an EAN, UPC, Data Matrix or QR code. */
  onCodeDetected: (code: string) => void;
  onCameraError: () => void;
}

export interface Scanner {
  /** Fills its parent. Mount it only with the camera permission, and only while its screen has focus. */
  CameraScanner: ComponentType<CameraScannerProps>;
}

export type PhotoSource = 'camera' | 'photoLibrary';

export interface PhotoPicker {
  /** Returns the URIs of the chosen images, or an empty array on cancellation. */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<string[]>;
}

export interface ImageProcessor {
  /** Writes a JPEG without metadata, at most `maxEdgePixels` on its long edge, to the cache directory. */
  resizeImage: (sourceUri: string, maxEdgePixels: number) => Promise<string>;
  /** Returns a JPEG `data:` URI for a local file, or for a remote image that is already cached; else null. */
  createThumbnailDataUri: (sourceUri: string, maxEdgePixels: number) => Promise<string | null>;
}
