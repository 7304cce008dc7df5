import {
  deleteBarcodePairing,
  listBarcodePairings,
  saveBarcodePairing,
} from '../database/barcodePairingRepository';
import type { BarcodePairing } from '../domain/scanResult';
import { useUserDataMutation, useUserDataQuery } from './useDatabase';

export function useBarcodePairings() {
  return useUserDataQuery(['barcodePairings'], ({ database }) => listBarcodePairings(database));
}

export function useSaveBarcodePairing() {
  return useUserDataMutation(({ database }, pairing: BarcodePairing) =>
    saveBarcodePairing(database, pairing),
  );
}

export function useDeleteBarcodePairing() {
  return useUserDataMutation(({ database }, barcode: string) => deleteBarcodePairing(database, barcode));
}
