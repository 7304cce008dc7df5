import { saveLocations } from '../../src/database/locationRepository';
import type { LocationIcon } from '../../src/domain/location';
import type { SqlExecutor } from '../../src/platform/sqlite';
import type { AppContext } from '../../src/services/AppContext';
import { resolveLocationPaths } from '../../src/services/locations/resolveLocationPaths';
import type { RandomSource } from './randomSource';

const SETS_PER_LOCATION = 20;

/** The featured sets go to these locations, in this order. */
const HOME_PATHS = [
  ['Living room', 'Window sill'],
  ['Living room', 'Display cabinet'],
  ['Living room', 'Shelf B'],
  ['Attic', 'Bin 3'],
  ['Living room', 'Shelf A'],
  ['Attic', 'Bin 1'],
  ['Attic', 'Bin 2'],
  ['Playroom'],
];

const ROOM_NAMES = ['Attic', 'Garage', 'Cellar', 'Büro', 'Grenier', 'Storage unit', 'Guest room', 'Hallway'];
const CONTAINER_NAMES = ['Rack', 'Shelf', 'Bin', 'Drawer', 'Étagère', 'Crate'];

const ICONS_BY_FIRST_WORD: Record<string, LocationIcon> = {
  Living: 'couch',
  Attic: 'archive',
  Playroom: 'child',
  Bin: 'box',
  Shelf: 'layer-group',
  Display: 'star',
  Window: 'border-all',
};

function createRandomPath(random: RandomSource): string[] {
  const containerNames = Array.from(
    { length: 1 + random.getInteger(3) },
    (_, depth) => `${random.selectValue(CONTAINER_NAMES)} ${1 + random.getInteger(depth === 0 ? 3 : 30)}`,
  );
  return [random.selectValue(ROOM_NAMES), ...containerNames];
}

/** Returns the IDs of the locations that hold items. A large collection gets a deeper, random tree. */
export async function createDemoLocations(
  context: AppContext,
  transaction: SqlExecutor,
  setCount: number,
  random: RandomSource,
) {
  const extraPathCount = Math.max(0, Math.floor(setCount / SETS_PER_LOCATION) - HOME_PATHS.length);
  const paths = [...HOME_PATHS, ...Array.from({ length: extraPathCount }, () => createRandomPath(random))];
  const { locationIds, createdLocations } = await resolveLocationPaths(context, transaction, paths);
  await saveLocations(
    transaction,
    createdLocations.map((location) => ({
      ...location,
      icon: ICONS_BY_FIRST_WORD[location.name.split(' ')[0] ?? ''] ?? location.icon,
    })),
  );
  return locationIds;
}
