import fc from 'fast-check';
import jsQR from 'jsqr';
import { createLocationLink } from '../locationLink';
import { createQrCode, type QrCode } from '../qrCode';

const PIXELS_PER_MODULE = 3;

function decodeQrCode({ viewBox, pathData }: QrCode): string | undefined {
  const width = Number(viewBox.split(' ')[2]) * PIXELS_PER_MODULE;
  const pixels = new Uint8ClampedArray(width * width * 4).fill(255);
  for (const run of pathData.matchAll(/M(\d+) (\d+)H(\d+)/g)) {
    const [left = 0, top = 0, right = 0] = run.slice(1).map((value) => Number(value) * PIXELS_PER_MODULE);
    for (let y = top; y < top + PIXELS_PER_MODULE; y += 1)
      pixels.fill(0, (y * width + left) * 4, (y * width + right) * 4);
  }
  return jsQR(pixels, width, width)?.data;
}

test("the path of any location's QR code decodes to its link", () => {
  const property = fc.property(fc.uuid().map(createLocationLink), (link) => {
    expect(decodeQrCode(createQrCode(link))).toBe(link);
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});
