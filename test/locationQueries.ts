import { loadLocationTree } from '../src/database/locationRepository';
import { findOwnedSet } from '../src/database/ownedSetRepository';
import type { TestContext } from './createTestContext';

/** Returns the path of every location, in display order. */
export async function listLocationPaths({ database }: TestContext): Promise<string[]> {
  const { nodes } = await loadLocationTree(database);
  return nodes.map(({ path }) => path);
}

export async function getSetLocationId({ database }: TestContext, { id }: { id: string }) {
  return (await findOwnedSet(database, id))?.locationId;
}
