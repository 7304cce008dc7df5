import type { RefObject } from 'react';
import type { View } from 'react-native';

/** The system does not report whether the user completed or cancelled a share. */
export interface Sharing {
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
}

export interface PageSize {
  widthPoints: number;
  heightPoints: number;
}

export interface Printing {
  /** Renders `html` to a PDF in the cache directory and returns its URI. */
  createPdf: (html: string, pageSize: PageSize, marginPoints: number) => Promise<string>;
  /** Opens the system's print dialog. Cancelling it is not an error. */
  printPdf: (uri: string) => Promise<void>;
}

export interface ViewCapture {
  /** Renders a mounted view, which needs `collapsable={false}`, to a PNG and returns its URI. */
  captureView: (viewRef: RefObject<View | null>) => Promise<string>;
}
