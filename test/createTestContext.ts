import { createNodeServices, type FakeServices } from '../dev/node/createNodeServices';
import { listCollections } from '../src/database/collectionRepository';
import type { AppContext } from '../src/services/AppContext';
import { completeOnboarding } from '../src/services/collections/completeOnboarding';
import { startApp } from '../src/services/startApp';
import { createTemporaryDirectory } from './setup/createTemporaryDirectory';
import { SAMPLE_CATALOG_PATH } from './setup/sampleCatalogPath';

/** Noon, local time, on 10 January 2027. */
export const TEST_TIME = new Date(2027, 0, 10, 12);

export interface TestContext extends AppContext {
  /** The same services, typed so that a test can control and inspect them. */
  fakes: FakeServices;
  directory: string;
  /** The ID of the first collection, "My Collection". */
  collectionId: string;
}

const openContexts: AppContext[] = [];

afterEach(async () => {
  for (const { database } of openContexts.splice(0)) await database.close();
});

export function createTestServices(directory = createTemporaryDirectory()): FakeServices {
  return createNodeServices({ directory, catalogPath: SAMPLE_CATALOG_PATH, now: TEST_TIME });
}

/** Starts the app without a UI, past onboarding. A directory that was used before makes it a relaunch. */
export async function createTestContext(
  directory = createTemporaryDirectory(),
  fakes = createTestServices(directory),
): Promise<TestContext> {
  const context = await startApp(fakes);
  openContexts.push(context);
  if (!context.settings.getState().isOnboardingComplete) await completeOnboarding(context);
  const [collection] = await listCollections(context.database);
  if (!collection) throw new Error(`The database in ${directory} has no collection.`);
  return { ...context, fakes, directory, collectionId: collection.id };
}
