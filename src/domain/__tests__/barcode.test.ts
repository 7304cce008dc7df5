import fc from 'fast-check';
import { classifyCode, normalizeBarcode } from '../barcode';

const PARAMETERS = { seed: 5702, numRuns: 200 };

test.each([
  ['5702016914719', '5702016914719', 'barcode'],
  ['400000102818', '0400000102818', 'barcode'],
  [' 5702016914719\n', '5702016914719', 'barcode'],
  ['9000001 249S3 13960369 025303', '9000001', 'boxCode'],
  ['https://example.com/10281', 'https://example.com/10281', 'other'],
  ['10281', '10281', 'other'],
  ['', '', 'other'],
])('"%s" has the key "%s" and the type %s', (code, expectedKey, expectedType) => {
  expect([normalizeBarcode(code), classifyCode(code)]).toEqual([expectedKey, expectedType]);
});

test('a UPC and its 13-digit form have the same key', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{12}$/),
      (upc) => normalizeBarcode(upc) === normalizeBarcode(`0${upc}`),
    ),
    PARAMETERS,
  );
});

test('the fields after the first do not change the key of a box code', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{7}$/),
      fc.string(),
      (key, rest) => normalizeBarcode(`${key} ${rest}`) === key,
    ),
    PARAMETERS,
  );
});

test('normalization is idempotent for any text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      (code) => normalizeBarcode(normalizeBarcode(code)) === normalizeBarcode(code),
    ),
    PARAMETERS,
  );
});
