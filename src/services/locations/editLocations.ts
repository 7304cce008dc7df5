import { loadLocationTree, saveLocations } from '../../database/locationRepository';
import { getNextSortOrder, type Location, type LocationIcon } from '../../domain/location';
import { validateLocationName, type LocationNameError } from '../../domain/locationNames';
import { getLocationNode, listChildren, listSubtreeIds, type LocationTree } from '../../domain/locationTree';
import { createNameKey } from '../../domain/text';
import type { AppContext } from '../AppContext';

type LocationError = LocationNameError | 'cyclicParent';

/** Saves the locations that `planEdit` derives from the current tree, or returns its error and saves nothing. */
function editLocationTree<Failure extends LocationError = never>(
  { database }: AppContext,
  planEdit: (tree: LocationTree) => Location[] | Failure,
): Promise<Failure | null> {
  return database.runTransaction(async (transaction) => {
    const plan = planEdit(await loadLocationTree(transaction));
    if (typeof plan === 'string') return plan;
    await saveLocations(transaction, plan);
    return null;
  });
}

function listSiblingNames(tree: LocationTree, { id, parentId }: Location): string[] {
  return listChildren(tree, parentId).flatMap((sibling) => (sibling.id === id ? [] : [sibling.name]));
}

interface NewLocations {
  parentId: string | null;
  /** Distinct from each other. */
  names: readonly string[];
  icon: LocationIcon;
}

export function createLocations(context: AppContext, { parentId, names, icon }: NewLocations) {
  return editLocationTree<LocationNameError>(context, (tree) => {
    const siblings = listChildren(tree, parentId);
    const siblingKeys = new Set(siblings.map(({ name }) => createNameKey(name)));
    const error = names.map((name) => validateLocationName(name, [])).find(Boolean);
    if (error) return error;
    if (names.some((name) => siblingKeys.has(createNameKey(name)))) return 'nameTaken';
    const sharedFields = { parentId, icon, sortOrder: getNextSortOrder(siblings), lastCheckedAt: null };
    return names.map((name) => ({ ...sharedFields, id: context.createId(), name: name.trim() }));
  });
}

export function updateLocation(
  context: AppContext,
  { id, name, icon }: Pick<Location, 'id' | 'name' | 'icon'>,
) {
  return editLocationTree<LocationNameError>(context, (tree) => {
    const location = { ...getLocationNode(tree, id), name: name.trim(), icon };
    return validateLocationName(name, listSiblingNames(tree, location)) ?? [location];
  });
}

/** The location keeps its descendants and its items. */
export function moveLocation(context: AppContext, { id, parentId }: Pick<Location, 'id' | 'parentId'>) {
  return editLocationTree<'cyclicParent' | 'nameTaken'>(context, (tree) => {
    const node = getLocationNode(tree, id);
    if (parentId === node.parentId) return [];
    if (parentId !== null && listSubtreeIds(node).includes(parentId)) return 'cyclicParent';
    const siblings = listChildren(tree, parentId);
    if (siblings.some(({ name }) => createNameKey(name) === createNameKey(node.name))) return 'nameTaken';
    return [{ ...node, parentId, sortOrder: getNextSortOrder(siblings) }];
  });
}

interface LocationOrder {
  parentId: string | null;
  /** The children of `parentId` in their new order. Null sorts them by name. */
  orderedIds: readonly string[] | null;
}

export async function reorderLocations(
  context: AppContext,
  { parentId, orderedIds }: LocationOrder,
): Promise<void> {
  const sortOrdersById = new Map(orderedIds?.map((id, index) => [id, index + 1]));
  await editLocationTree(context, (tree) =>
    listChildren(tree, parentId).map((child) => ({ ...child, sortOrder: sortOrdersById.get(child.id) ?? 0 })),
  );
}
