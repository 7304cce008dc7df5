import { AddScreen } from '../../screens/add/AddScreen';
import { BarcodePairingsScreen } from '../../screens/scan/BarcodePairingsScreen';
import { BatchScanScreen } from '../../screens/scan/BatchScanScreen';
import { OwnershipLookupScreen } from '../../screens/scan/OwnershipLookupScreen';
import type { NewItemDefaults } from '../../services/items/itemForm';
import { MODAL_OPTIONS, Stack } from '../navigators';

export type AddParamList = {
  Add: ({ tab?: 'scan' | 'number' | 'search'; query?: string } & NewItemDefaults) | undefined;
  BatchScan: Pick<NewItemDefaults, 'collectionId' | 'locationId'> | undefined;
  OwnershipLookup: undefined;
  BarcodePairings: undefined;
};

export const addScreens = (
  <>
    <Stack.Screen name="Add" component={AddScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="BatchScan" component={BatchScanScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="OwnershipLookup" component={OwnershipLookupScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="BarcodePairings" component={BarcodePairingsScreen} />
  </>
);
