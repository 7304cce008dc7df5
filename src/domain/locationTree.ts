import { formatLocationPath, type Location } from './location';
import { matchesSearchTerms, parseSearchTerms } from './searchTerm';
import { normalizeSearchText } from './text';

export interface ItemCounts {
  setCount: number;
  minifigCount: number;
}

export interface LocationItemCounts extends ItemCounts {
  locationId: string | null;
}

/** The counts include descendants. */
export interface LocationNode extends Location, ItemCounts {
  /** The names from the root to this location, formatted for display. */
  path: string;
  depth: number;
  directItemCount: number;
  children: LocationNode[];
}

export interface LocationTree {
  roots: LocationNode[];
  /** In depth-first display order. */
  nodes: LocationNode[];
  nodesById: ReadonlyMap<string, LocationNode>;
  unassignedCounts: ItemCounts;
}

const NO_ITEMS: ItemCounts = { setCount: 0, minifigCount: 0 };

export function countItems({ setCount, minifigCount }: ItemCounts): number {
  return setCount + minifigCount;
}

/** Lists `roots` and their descendants depth first. It is iterative because nesting has no limit. */
export function flattenNodes(roots: readonly LocationNode[]): LocationNode[] {
  const nodes: LocationNode[] = [];
  const stack = [...roots].reverse();
  for (let node = stack.pop(); node; node = stack.pop()) {
    nodes.push(node);
    for (const child of [...node.children].reverse()) stack.push(child);
  }
  return nodes;
}

/** The fields are listed, because spreading `location` is several times slower on an interpreter. */
function createNode(location: Location, { setCount, minifigCount }: ItemCounts = NO_ITEMS): LocationNode {
  return {
    id: location.id,
    name: location.name,
    parentId: location.parentId,
    icon: location.icon,
    sortOrder: location.sortOrder,
    lastCheckedAt: location.lastCheckedAt,
    setCount,
    minifigCount,
    directItemCount: setCount + minifigCount,
    path: location.name,
    depth: 0,
    children: [],
  };
}

function findParent(nodesById: LocationTree['nodesById'], { parentId }: Location): LocationNode | undefined {
  return parentId === null ? undefined : nodesById.get(parentId);
}

/** `locations` must be in sibling display order. */
export function buildLocationTree(
  locations: readonly Location[],
  itemCounts: readonly LocationItemCounts[],
): LocationTree {
  const countsById = new Map(itemCounts.map((counts) => [counts.locationId, counts]));
  const nodesById = new Map<string, LocationNode>();
  for (const location of locations)
    nodesById.set(location.id, createNode(location, countsById.get(location.id)));

  const roots: LocationNode[] = [];
  for (const node of nodesById.values()) (findParent(nodesById, node)?.children ?? roots).push(node);

  const nodes = flattenNodes(roots);
  for (const node of nodes) {
    const parent = findParent(nodesById, node);
    if (!parent) continue;
    node.path = formatLocationPath([parent.path, node.name]);
    node.depth = parent.depth + 1;
  }
  for (const node of [...nodes].reverse()) {
    const parent = findParent(nodesById, node);
    if (!parent) continue;
    parent.setCount += node.setCount;
    parent.minifigCount += node.minifigCount;
  }
  return { roots, nodes, nodesById, unassignedCounts: countsById.get(null) ?? NO_ITEMS };
}

/** Returns the IDs of `node` and of its descendants. */
export function listSubtreeIds(node: LocationNode): string[] {
  return flattenNodes([node]).map(({ id }) => id);
}

/** A null `parentId` gives the top level. */
export function listChildren(tree: LocationTree, parentId: string | null): LocationNode[] {
  return parentId === null ? tree.roots : (tree.nodesById.get(parentId)?.children ?? []);
}

/** Returns the ancestors of `location`, starting at its root. */
export function listAncestors({ nodesById }: LocationTree, location: Location): LocationNode[] {
  const ancestors: LocationNode[] = [];
  for (let parent = findParent(nodesById, location); parent; parent = findParent(nodesById, parent))
    ancestors.push(parent);
  return ancestors.reverse();
}

/** Normalizing every path on each keystroke would cost more than the rest of a search. */
const searchTextCache = new WeakMap<LocationNode, string>();

function getSearchText(node: LocationNode): string {
  const searchText = searchTextCache.get(node) ?? normalizeSearchText(node.path);
  searchTextCache.set(node, searchText);
  return searchText;
}

/** Returns the locations whose path contains every word of `query`. */
export function searchLocations(
  nodes: readonly LocationNode[],
  query: string,
  limit = Infinity,
): LocationNode[] {
  const terms = parseSearchTerms(query);
  return nodes.filter((node) => matchesSearchTerms(getSearchText(node), terms)).slice(0, limit);
}

export function sumItemCounts(allCounts: readonly ItemCounts[]): ItemCounts {
  return allCounts.reduce(
    (total, counts) => ({
      setCount: total.setCount + counts.setCount,
      minifigCount: total.minifigCount + counts.minifigCount,
    }),
    NO_ITEMS,
  );
}

export function getLocationNode(tree: LocationTree, id: string): LocationNode {
  const node = tree.nodesById.get(id);
  if (!node) throw new Error(`Location ${id} does not exist.`);
  return node;
}
