import { findBarcodePairing } from '../../database/barcodePairingRepository';
import { findMinifigsByBarcode } from '../../database/catalog/catalogMinifigRepository';
import { findSetsByBarcode } from '../../database/catalog/catalogSetRepository';
import { listSeriesMinifigs } from '../../database/minifigSeriesRepository';
import { classifyCode, normalizeBarcode } from '../../domain/barcode';
import { parseLocationLink } from '../../domain/locationLink';
import { toSetMatch, type ScanResult } from '../../domain/scanResult';
import type { AppContext } from '../AppContext';
import { lookupSetNumber } from './lookupSetNumber';

async function resolvePairing(context: AppContext, code: string): Promise<ScanResult | null> {
  const pairing = await findBarcodePairing(context.database, normalizeBarcode(code));
  if (!pairing) return null;
  // One barcode covers a whole minifigure series.
  const minifigs = await listSeriesMinifigs(context.database, pairing.setNum);
  if (minifigs.length > 0) return { kind: 'minifigs', minifigs };
  const result = await lookupSetNumber(context, pairing.setNum);
  return result.kind === 'sets' ? result : null;
}

/** `code` is the text that the scanner reports. The catalog takes precedence over the user's pairings. */
export async function resolveScannedCode(context: AppContext, code: string): Promise<ScanResult> {
  const locationId = parseLocationLink(code);
  if (locationId !== null) return { kind: 'locationLabel', locationId };

  const catalogSets = await findSetsByBarcode(context.database, code);
  if (catalogSets.length > 0) return { kind: 'sets', sets: catalogSets.map(toSetMatch) };

  const minifigs = await findMinifigsByBarcode(context.database, code);
  if (minifigs.length > 0) return { kind: 'minifigs', minifigs };

  return (await resolvePairing(context, code)) ?? { kind: 'unknown', codeType: classifyCode(code) };
}
