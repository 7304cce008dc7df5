import { getNextSortOrder, type Location } from './location';
import { createUniqueName } from './locationNames';
import { createNameKey } from './text';

/**
 * Returns the `children` of a deleted location as they are under its parent. A child whose name is taken among
 * `siblings` is renamed and not merged, because it is a different physical location with its own label.
 */
export function promoteChildren(
  children: readonly Location[],
  parentId: string | null,
  siblings: readonly Location[],
): Location[] {
  const siblingKeys = new Set(siblings.map(({ name }) => createNameKey(name)));
  const reservedKeys = new Set([...siblingKeys, ...children.map(({ name }) => createNameKey(name))]);
  const sortOrder = getNextSortOrder(siblings);
  return children.map((child) => {
    const isNameTaken = siblingKeys.has(createNameKey(child.name));
    const name = isNameTaken ? createUniqueName(child.name, reservedKeys) : child.name;
    reservedKeys.add(createNameKey(name));
    return { ...child, name, parentId, sortOrder };
  });
}
