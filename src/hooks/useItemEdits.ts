import { useTranslation } from 'react-i18next';
import type { Condition, OwnedBuildState } from '../domain/item';
import type { AppContext } from '../services/AppContext';
import { deleteItems, finalizeItemDeletion, undoItemDeletion } from '../services/items/deleteItems';
import {
  moveItemsToCollection,
  moveItemsToLocation,
  setItemsBuildState,
  setItemsCondition,
  undoItemMove,
  type ItemMove,
} from '../services/items/editItems';
import { markSetOwned } from '../services/items/ownedSetService';
import { showToast } from '../store/toastStore';
import { useAppContext } from './useAppContext';
import { useUserDataMutation } from './useDatabase';

type Ids = readonly string[];

/** A location, "Unassigned" or a collection, with the name that the toast shows. */
interface Destination<Id> {
  id: Id;
  name: string;
}

/** Returns functions that move sets and minifigures, and then offer an undo in a toast. */
export function useMoveItems() {
  const { t } = useTranslation();
  const move = useUserDataMutation((context, write: (context: AppContext) => Promise<ItemMove>) =>
    write(context),
  );
  const undo = useUserDataMutation(undoItemMove);

  function describeMove(count: number, { id, name }: Destination<string | null>, { wishMerge }: ItemMove) {
    if (wishMerge?.wishes.length) return t('items.detail.wishMerged', { name });
    if (id === null) return t('collection.selection.unassigned', { count });
    return t('collection.selection.moved', { count, name });
  }

  function offerUndo(ids: Ids, destination: Destination<string | null>, onDone?: () => void) {
    return (itemMove: ItemMove) => {
      showToast({
        message: describeMove(ids.length, destination, itemMove),
        onUndo: () => undo.run(itemMove),
      });
      onDone?.();
    };
  }

  return {
    moveToLocation: (ids: Ids, location: Destination<string | null>, onDone?: () => void) =>
      move.run((context) => moveItemsToLocation(context, ids, location.id), offerUndo(ids, location, onDone)),
    moveToCollection: (ids: Ids, collection: Destination<string>, onDone?: () => void) =>
      move.run(
        (context) => moveItemsToCollection(context, ids, collection.id),
        offerUndo(ids, collection, onDone),
      ),
  };
}

/** Returns a function that deletes sets, wishes and minifigures, and then offers an undo in a toast. */
export function useDeleteItems() {
  const { t } = useTranslation();
  const context = useAppContext();
  const remove = useUserDataMutation(deleteItems);
  const undo = useUserDataMutation(undoItemDeletion);

  return (ids: Ids, onDone?: () => void) =>
    remove.run(ids, (deletion) => {
      showToast({
        message: t('collection.selection.deleted', { count: ids.length }),
        onUndo: () => undo.run(deletion),
        onExpire: () => void finalizeItemDeletion(context, deletion),
      });
      onDone?.();
    });
}

export function useSetBuildState() {
  return useUserDataMutation((context, { ids, buildState }: { ids: Ids; buildState: OwnedBuildState }) =>
    setItemsBuildState(context, ids, buildState),
  );
}

export function useSetCondition() {
  return useUserDataMutation((context, { ids, condition }: { ids: Ids; condition: Condition }) =>
    setItemsCondition(context, ids, condition),
  );
}

export function useMarkSetOwned() {
  return useUserDataMutation(markSetOwned);
}
