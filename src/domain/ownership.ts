/** The copies of one set or figure that share a collection and a location. */
export interface CopyGroup {
  collectionName: string;
  locationId: string | null;
  copyCount: number;
}

export interface Wish {
  collectionId: string;
  collectionName: string;
  isReserved: boolean;
}

const MAX_LISTED_GROUP_COUNT = 4;

export function countCopies(groups: readonly CopyGroup[]): number {
  return groups.reduce((total, { copyCount }) => total + copyCount, 0);
}

/** Returns the first group of every collection, and further groups up to MAX_LISTED_GROUP_COUNT in total. */
export function selectListedGroups(groups: readonly CopyGroup[]): CopyGroup[] {
  let remainingCount =
    MAX_LISTED_GROUP_COUNT - new Set(groups.map(({ collectionName }) => collectionName)).size;
  return groups.filter(
    ({ collectionName }, index) =>
      collectionName !== groups[index - 1]?.collectionName || remainingCount-- > 0,
  );
}
