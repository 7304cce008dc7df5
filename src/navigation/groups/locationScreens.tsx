import { createStackNavigator } from '@react-navigation/stack';
import { LocationAuditScreen } from '../../screens/locations/audit/LocationAuditScreen';
import { LocationDetailScreen } from '../../screens/locations/detail/LocationDetailScreen';
import { LocationItemPickerScreen } from '../../screens/locations/detail/LocationItemPickerScreen';
import { LabelScanScreen } from '../../screens/locations/labels/LabelScanScreen';
import { LocationLabelsScreen } from '../../screens/locations/labels/LocationLabelsScreen';
import { LocationsScreen } from '../../screens/locations/list/LocationsScreen';
import { MODAL_OPTIONS, Stack, Tab, useStackOptions } from '../navigators';

export type LocationParamList = {
  /** A null ID shows the unassigned items. */
  LocationDetail: { locationId: string | null };
  LocationItemPicker: { locationId: string };
  LocationAudit: { locationId: string };
  /** The location whose label starts selected. A null ID selects every location. */
  LocationLabels: { locationId: string | null };
  LabelScan: undefined;
};

const TabStack = createStackNavigator<
  Pick<LocationParamList, 'LocationDetail'> & { LocationList: undefined }
>();

/** Gives each location its own screen. Without an ID, navigating between two would replace the params. */
function getDetailId({ params }: { params: LocationParamList['LocationDetail'] }): string {
  return params.locationId ?? 'unassigned';
}

/** A location that opens from this tab keeps the tab bar. From any other screen, it opens in the root stack. */
function LocationsTab() {
  const screenOptions = useStackOptions();
  return (
    <TabStack.Navigator screenOptions={screenOptions}>
      <TabStack.Screen name="LocationList" component={LocationsScreen} />
      <TabStack.Screen name="LocationDetail" component={LocationDetailScreen} getId={getDetailId} />
    </TabStack.Navigator>
  );
}

export const locationScreens = (
  <>
    <Stack.Screen name="LocationDetail" component={LocationDetailScreen} getId={getDetailId} />
    <Stack.Screen name="LocationItemPicker" component={LocationItemPickerScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="LocationAudit" component={LocationAuditScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="LocationLabels" component={LocationLabelsScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="LabelScan" component={LabelScanScreen} options={MODAL_OPTIONS} />
  </>
);

export const locationTabs = <Tab.Screen name="Locations" component={LocationsTab} />;
