import { useIsFocused } from '@react-navigation/native';
import { listThemeSets } from '../database/catalogListingRepository';
import { listThemeProgress } from '../database/themeProgressRepository';
import type { OwnershipFilter } from '../domain/catalogListing';
import { useUserDataQuery } from './useDatabase';
import { usePagedQuery } from './usePagedQuery';

export function useThemeProgress() {
  const subscribed = useIsFocused();
  return useUserDataQuery(['themeProgress'], ({ database }) => listThemeProgress(database), { subscribed });
}

export function useThemeSets(themeId: number, filter: OwnershipFilter) {
  return usePagedQuery(['themeSets', themeId, filter], ({ database }, range) =>
    listThemeSets(database, themeId, filter, range),
  );
}
