import { useId } from 'react';
import { findWish } from '../database/wishLookupRepository';
import { loadMinifigDraft, saveMinifigForm, type MinifigFormRequest } from '../services/items/minifigForm';
import { loadSetDraft, saveSetForm, type SetFormRequest } from '../services/items/setForm';
import { useUserDataMutation, useUserDataQuery } from './useDatabase';

// A draft's key is unique to its editor, so that no editor opens with the cached draft of another.

export function useSetDraft(request: SetFormRequest) {
  return useUserDataQuery(['setDraft', useId()], (context) => loadSetDraft(context, request));
}

export function useMinifigDraft(request: MinifigFormRequest) {
  return useUserDataQuery(['minifigDraft', useId()], (context) => loadMinifigDraft(context, request));
}

export function useSaveSetForm() {
  return useUserDataMutation(saveSetForm);
}

export function useSaveMinifigForm() {
  return useUserDataMutation(saveMinifigForm);
}

export function useWish(setNum: string, collectionId: string) {
  return useUserDataQuery(['wish', setNum, collectionId], ({ database }) =>
    findWish(database, setNum, collectionId),
  );
}
