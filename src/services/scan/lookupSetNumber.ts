import { findSetsByNumber } from '../../database/catalog/catalogSetRepository';
import { listOwnedSetsByNumber } from '../../database/ownedSetRepository';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { getSetIdentity } from '../../domain/ownedItemFactory';
import { toSetMatch, type NumberResult } from '../../domain/scanResult';
import { cleanSetNumberInput, normalizeSetNumber } from '../../domain/setNumber';
import type { AppContext } from '../AppContext';

/** Finds the catalog's variants of a typed number, or else the user's own set with that number. */
export async function lookupSetNumber({ database }: AppContext, input: string): Promise<NumberResult> {
  const number = cleanSetNumberInput(input);
  if (number === '') return { kind: 'rejected', reason: 'required' };
  if (number.length > MAX_NAME_LENGTH) return { kind: 'rejected', reason: 'invalid' };

  // The lookups precede the validation, because some catalog numbers fail the pattern.
  const catalogSets = await findSetsByNumber(database, number);
  if (catalogSets.length > 0) return { kind: 'sets', sets: catalogSets.map(toSetMatch) };

  const normalizedNumber = normalizeSetNumber(number);
  const [ownedSet] = await listOwnedSetsByNumber(database, normalizedNumber ?? number);
  if (ownedSet) return { kind: 'sets', sets: [{ ...getSetIdentity(ownedSet), catalogSet: null }] };
  return normalizedNumber === null
    ? { kind: 'rejected', reason: 'invalid' }
    : { kind: 'unlisted', setNum: normalizedNumber };
}
