import { BUNDLED_CATALOG_PATH } from '../bundledCatalogPath';
import { runScript } from '../runScript';
import { listReleaseBlockers } from './listReleaseBlockers';

runScript(async () => {
  const blockers = await listReleaseBlockers(BUNDLED_CATALOG_PATH, process.env.EXPO_PUBLIC_API_URL);
  if (blockers.length > 0) throw new Error(`The release is blocked.\n- ${blockers.join('\n- ')}`);
  console.log('The catalog and the API address are ready for a release.');
});
