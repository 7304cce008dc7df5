import { listSetMinifigs } from '../../database/catalog/catalogMinifigRepository';
import { findCatalogSet } from '../../database/catalog/catalogSetRepository';
import { listChecklistEntries, listSetIdsByMinifig } from '../../database/minifigCheckRepository';
import { findOwnedMinifig } from '../../database/ownedMinifigRepository';
import { findOwnedSet } from '../../database/ownedSetRepository';
import { listPhotosByOwners } from '../../database/photoRepository';
import { getItemValuation } from '../../database/valuationRepository';
import { getInstructionsUrl } from '../../domain/instructions';
import type { AppContext } from '../AppContext';

// Each loader returns null when its item does not exist.

export async function loadSetDetails({ database }: AppContext, id: string, currency: string) {
  const ownedSet = await findOwnedSet(database, id);
  return (
    ownedSet && {
      ownedSet,
      catalogSet: await findCatalogSet(database, ownedSet.setNum),
      valuation: await getItemValuation(database, id, currency),
      checklist: await listChecklistEntries(database, id),
      catalogMinifigs: await listSetMinifigs(database, ownedSet.setNum),
      photos: await listPhotosByOwners(database, [id]),
    }
  );
}

export type SetDetails = NonNullable<Awaited<ReturnType<typeof loadSetDetails>>>;

export async function loadCatalogSetDetails({ database }: AppContext, setNum: string) {
  const catalogSet = await findCatalogSet(database, setNum);
  return catalogSet && { catalogSet, catalogMinifigs: await listSetMinifigs(database, setNum) };
}

export type CatalogSetDetails = NonNullable<Awaited<ReturnType<typeof loadCatalogSetDetails>>>;

export async function loadMinifigDetails({ database }: AppContext, id: string, currency: string) {
  const minifig = await findOwnedMinifig(database, id);
  return (
    minifig && {
      minifig,
      valuation: await getItemValuation(database, id, currency),
      containingSetIds: minifig.figNum === null ? [] : await listSetIdsByMinifig(database, minifig.figNum),
      photos: await listPhotosByOwners(database, [id]),
    }
  );
}

export type MinifigDetails = NonNullable<Awaited<ReturnType<typeof loadMinifigDetails>>>;

export async function openInstructions(context: AppContext, setNum: string): Promise<'opened' | 'offline'> {
  if (!(await context.device.isOnline())) return 'offline';
  await context.links.openUrl(getInstructionsUrl(setNum, context.settings.getState().language));
  return 'opened';
}
