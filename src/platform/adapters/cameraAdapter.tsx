import { CameraView, type BarcodeSettings } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { CameraScannerProps, Scanner } from '../media';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'upc_a', 'datamatrix', 'qr'] };

function CameraScanner({ isTorchEnabled, onCodeDetected, onCameraError }: CameraScannerProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchEnabled}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // The reported type is ignored, because iOS reports UPC-A as ean13.
      onBarcodeScanned={({ data }) => data && onCodeDetected(data)}
      onMountError={() => onCameraError()}
    />
  );
}

export function createCameraAdapter(): Scanner {
  return { CameraScanner };
}
