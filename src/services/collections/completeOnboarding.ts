import { listCollections, saveCollections } from '../../database/collectionRepository';
import { selectCollectionColor } from '../../domain/collection';
import { getTranslator } from '../../i18n';
import type { AppContext } from '../AppContext';
import { buildCollection } from './collectionService';

/** Creates the first collection, named in the chosen language, unless one exists. */
export async function completeOnboarding(context: AppContext): Promise<void> {
  const [existingCollection] = await listCollections(context.database);
  const name = getTranslator(context.settings.getState().language)('onboarding.defaultCollectionName');
  const collection = existingCollection ?? buildCollection(context, name, selectCollectionColor([]));
  await saveCollections(context.database, [collection]);
  await context.settings.updateSettings({ isOnboardingComplete: true, openCollectionId: collection.id });
}
