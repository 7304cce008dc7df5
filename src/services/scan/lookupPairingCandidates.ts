import { listSeriesMinifigs } from '../../database/minifigSeriesRepository';
import type { NumberResult } from '../../domain/scanResult';
import type { AppContext } from '../AppContext';
import { lookupSetNumber } from './lookupSetNumber';

/** Like `lookupSetNumber`, but a minifigure series gives one variant, since all of them share a barcode. */
export async function lookupPairingCandidates(context: AppContext, input: string): Promise<NumberResult> {
  const result = await lookupSetNumber(context, input);
  const firstSet = result.kind === 'sets' && result.sets[0];
  if (!firstSet) return result;
  const seriesMinifigs = await listSeriesMinifigs(context.database, firstSet.setNum);
  return seriesMinifigs.length > 0 ? { kind: 'sets', sets: [firstSet] } : result;
}
