import { findCollectibleSet, listSeriesMinifigs } from '../../database/minifigSeriesRepository';
import { filterOwnedFigNums } from '../../database/ownershipRepository';
import type { CatalogMinifig } from '../../domain/catalog';
import type { AppContext } from '../AppContext';

export interface MinifigSeries {
  name: string;
  minifigs: CatalogMinifig[];
  ownedFigNums: string[];
}

/** Returns the collectible series that contains the figure, or null when there is none. */
export async function loadMinifigSeries(
  { database }: AppContext,
  figNum: string,
): Promise<MinifigSeries | null> {
  const collectibleSet = await findCollectibleSet(database, figNum);
  if (!collectibleSet) return null;
  const minifigs = await listSeriesMinifigs(database, collectibleSet.setNum);
  if (minifigs.length === 0) return null;
  const figNums = minifigs.map((minifig) => minifig.figNum);
  return {
    name: collectibleSet.themeName,
    minifigs,
    ownedFigNums: await filterOwnedFigNums(database, figNums),
  };
}
