import { updateLastCheckedAt } from '../../database/locationRepository';
import { getTimestamp, type AppContext } from '../AppContext';

/** An audit covers the items of the descendants, so `subtreeIds` are all marked as checked. */
export function completeLocationAudit(context: AppContext, subtreeIds: readonly string[]): Promise<void> {
  return updateLastCheckedAt(context.database, subtreeIds, getTimestamp(context));
}
