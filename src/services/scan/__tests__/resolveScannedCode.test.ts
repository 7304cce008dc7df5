import { createTestContext } from '../../../../test/createTestContext';
import { DETECTIVE_FIG_NUM, SAMPLE_CODES } from '../../../../test/sampleCodes';
import { saveBarcodePairing } from '../../../database/barcodePairingRepository';
import { createLocationLink } from '../../../domain/locationLink';
import { getTimestamp } from '../../AppContext';
import { resolveScannedCode } from '../resolveScannedCode';

async function resolveWithPairing(barcode: string, setNum: string, code = barcode) {
  const context = await createTestContext();
  await saveBarcodePairing(context.database, { barcode, setNum, createdAt: getTimestamp(context) });
  return resolveScannedCode(context, code);
}

test.each([
  [SAMPLE_CODES.bonsaiTree, { kind: 'sets', sets: [{ setNum: '10281-1' }] }],
  [SAMPLE_CODES.bonsaiTreeUpc, { kind: 'sets', sets: [{ setNum: '10281-1' }] }],
  [SAMPLE_CODES.rosesAndTulips, { kind: 'sets', sets: [{ name: 'Roses' }, { name: 'Tulips' }] }],
  [SAMPLE_CODES.detectiveBox, { kind: 'minifigs', minifigs: [{ figNum: DETECTIVE_FIG_NUM }] }],
  [createLocationLink('bin-3'), { kind: 'locationLabel', locationId: 'bin-3' }],
  [SAMPLE_CODES.unknownBarcode, { kind: 'unknown', codeType: 'barcode' }],
  [SAMPLE_CODES.unknownBox, { kind: 'unknown', codeType: 'boxCode' }],
  ["'; DROP TABLE owned_sets; --", { kind: 'unknown', codeType: 'other' }],
])('resolves %s', async (code, expected) => {
  expect(await resolveScannedCode(await createTestContext(), code)).toMatchObject(expected);
});

test('a pairing also matches the 12-digit form of its barcode', async () => {
  expect(await resolveWithPairing('0673400000001', '75192-1', '673400000001')).toMatchObject({
    sets: [{ setNum: '75192-1' }],
  });
});

test('the catalog takes precedence over a pairing', async () => {
  expect(await resolveWithPairing(SAMPLE_CODES.bonsaiTree, '75192-1')).toMatchObject({
    sets: [{ setNum: '10281-1' }],
  });
});

test('a barcode paired with one variant of a series gives all of its figures', async () => {
  expect(await resolveWithPairing(SAMPLE_CODES.unknownBarcode, '71045-3')).toHaveProperty(
    'minifigs.length',
    12,
  );
});

test('a barcode paired with a set that no longer exists is unknown again', async () => {
  expect(await resolveWithPairing(SAMPLE_CODES.unknownBarcode, '99999-1')).toEqual({
    kind: 'unknown',
    codeType: 'barcode',
  });
});
