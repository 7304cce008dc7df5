import { encode } from 'uqr';

/** The blank margin, in modules, that the QR standard requires. */
const QUIET_ZONE_SIZE = 4;

/** Every mask is valid, and scoring all eight makes encoding seven times slower. */
const MASK_PATTERN = 2;

export interface QrCode {
  viewBox: string;
  /** SVG path data that fills the dark modules. */
  pathData: string;
}

/** Each horizontal run of dark modules is one rectangle, which halves the size of a sheet's markup. */
export function createQrCode(text: string): QrCode {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_SIZE, maskPattern: MASK_PATTERN });
  let pathData = '';
  data.forEach((row, y) => {
    // The quiet zone ends every row, so each run has an end.
    for (let start = row.indexOf(true); start !== -1;) {
      const end = row.indexOf(false, start);
      pathData += `M${start} ${y}H${end}v1H${start}z`;
      start = row.indexOf(true, end);
    }
  });
  return { viewBox: `0 0 ${size} ${size}`, pathData };
}
