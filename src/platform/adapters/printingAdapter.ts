import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import type { PageSize, Printing } from '../output';
import { hasErrorCode } from './nativeValues';

async function createPdf(html: string, pageSize: PageSize, marginPoints: number): Promise<string> {
  const { uri } = await printToFileAsync({
    // Only iOS reads `margins`, and Android takes them from CSS.
    html: Platform.OS === 'android' ? `${html}<style>@page { margin: ${marginPoints}pt; }</style>` : html,
    margins: { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints },
    // Android takes integers.
    width: Math.round(pageSize.widthPoints),
    height: Math.round(pageSize.heightPoints),
    // Keeps Android's font size setting from changing the layout.
    textZoom: 100,
  });
  return uri;
}

async function printPdf(uri: string): Promise<void> {
  await printAsync({ uri }).catch((error: unknown) => {
    // iOS rejects when the user closes the dialog.
    if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
  });
}

export function createPrintingAdapter(): Printing {
  return { createPdf, printPdf };
}
