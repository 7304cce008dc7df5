import { getExchangeRates } from '../../database/catalog/catalogReferenceRepository';
import { listCollections, saveCollections } from '../../database/collectionRepository';
import { selectCollectionColor } from '../../domain/collection';
import { FALLBACK_CURRENCY } from '../../domain/settings';
import { getTranslator } from '../../i18n';
import type { AppContext } from '../AppContext';
import { buildCollection } from './collectionService';

/** Creates the first collection, named in the chosen language, unless one exists, and settles the currency. */
export async function completeOnboarding(context: AppContext): Promise<void> {
  const [existingCollection] = await listCollections(context.database);
  const name = getTranslator(context.settings.getState().language)('onboarding.defaultCollectionName');
  const collection = existingCollection ?? buildCollection(context, name, selectCollectionColor([]));
  await saveCollections(context.database, [collection]);
  // Catalog prices and totals cannot be shown in a region's currency that has no exchange rate.
  const { currency } = context.settings.getState();
  const hasExchangeRate = currency in (await getExchangeRates(context.database));
  await context.settings.updateSettings({
    isOnboardingComplete: true,
    openCollectionId: collection.id,
    currency: hasExchangeRate ? currency : FALLBACK_CURRENCY,
  });
}
