import { useState } from 'react';
import { listItemIds } from '../database/itemRepository';
import type { ItemFilter } from '../domain/itemList';
import { toggleMember } from '../domain/toggleMember';
import { useAsyncAction } from './useAsyncAction';

export interface ItemSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  startSelection: () => void;
  endSelection: () => void;
  toggleItem: (id: string) => void;
  selectAll: (filter: ItemFilter) => void;
}

export function useItemSelection(): ItemSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const loadIds = useAsyncAction(({ database }, filter: ItemFilter) => listItemIds(database, filter));

  return {
    selectedIds,
    startSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
    toggleItem: (id) => setSelectedIds((ids) => toggleMember(ids, id)),
    selectAll: (filter) =>
      loadIds.run(filter, (ids) =>
        setSelectedIds((previousIds) => new Set([...(previousIds ?? []), ...ids])),
      ),
  };
}
