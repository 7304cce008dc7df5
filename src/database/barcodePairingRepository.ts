import type { BarcodePairing } from '../domain/scanResult';
import type { SqlExecutor } from '../platform/sqlite';
import { insertRows } from './sql';

export interface NamedBarcodePairing extends BarcodePairing {
  /** Null when neither the catalog nor the user's data contains the set. */
  name: string | null;
  imageUrl: string | null;
}

export function findBarcodePairing(executor: SqlExecutor, barcode: string): Promise<BarcodePairing | null> {
  return executor.getFirst('SELECT barcode, setNum, createdAt FROM barcode_pairings WHERE barcode = ?', [
    barcode,
  ]);
}

/** Returns the newest first. */
export function listBarcodePairings(executor: SqlExecutor): Promise<NamedBarcodePairing[]> {
  return executor.getAll(
    `SELECT p.barcode, p.setNum, p.createdAt, s.imageUrl,
       coalesce(s.name, (SELECT name FROM owned_sets WHERE setNum = p.setNum)) AS name
     FROM barcode_pairings p LEFT JOIN catalog.sets s ON s.setNum = p.setNum
     ORDER BY p.createdAt DESC, p.barcode`,
  );
}

/** Replaces an earlier pairing of the same barcode. */
export function saveBarcodePairing(executor: SqlExecutor, pairing: BarcodePairing): Promise<void> {
  return insertRows(executor, 'barcode_pairings', ['barcode', 'setNum', 'createdAt'], [pairing], 'barcode');
}

export async function deleteBarcodePairing(executor: SqlExecutor, barcode: string): Promise<void> {
  await executor.run('DELETE FROM barcode_pairings WHERE barcode = ?', [barcode]);
}
