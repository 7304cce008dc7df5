import type { CSSProperties, KeyboardEvent } from 'react';
import type { CameraScannerProps } from '../../../src/platform/media';

const VIEWFINDER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  placeItems: 'center',
};

const INPUT_STYLE: CSSProperties = {
  width: '50%',
  height: 44,
  border: 0,
  background: 'none',
  color: '#FFFFFF',
  font: '16px Roboto, sans-serif',
  textAlign: 'center',
};

/** Stands in for the camera: Enter reports the typed code as one frame. */
export function TypedCodeScanner({ isTorchEnabled, onCodeDetected }: CameraScannerProps) {
  function submitCode({ key, currentTarget }: KeyboardEvent<HTMLInputElement>) {
    if (key !== 'Enter' || !currentTarget.value) return;
    onCodeDetected(currentTarget.value);
    currentTarget.value = '';
  }

  const background = `radial-gradient(${isTorchEnabled ? '#8A8F9C' : '#3A4152'}, #14171F)`;
  return (
    <div style={{ ...VIEWFINDER_STYLE, background }}>
      <input aria-label="Barcode" autoFocus onKeyDown={submitCode} style={INPUT_STYLE} />
    </div>
  );
}
