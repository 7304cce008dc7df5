import { useAppContext } from '../hooks/useAppContext';
import { useLaunchCatalogCheck } from '../hooks/useCatalogUpdate';
import { useLocationDeepLinks } from '../hooks/useLocationLinks';
import { useNoticeTaps } from '../hooks/useRetireNotices';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { TabNavigator } from './TabNavigator';
import { addScreens } from './groups/addScreens';
import { backupScreens } from './groups/backupScreens';
import { exploreScreens } from './groups/exploreScreens';
import { importExportScreens } from './groups/importExportScreens';
import { itemScreens } from './groups/itemScreens';
import { locationScreens } from './groups/locationScreens';
import { settingsScreens } from './groups/settingsScreens';
import { statsScreens } from './groups/statsScreens';
import { Stack, useStackOptions } from './navigators';

export function RootNavigator() {
  const { settings } = useAppContext();
  const screenOptions = useStackOptions();
  useLaunchCatalogCheck();
  useLocationDeepLinks();
  useNoticeTaps();
  return (
    <Stack.Navigator
      initialRouteName={settings.getState().isOnboardingComplete ? 'Tabs' : 'Onboarding'}
      screenOptions={screenOptions}
    >
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {addScreens}
      {itemScreens}
      {locationScreens}
      {exploreScreens}
      {statsScreens}
      {settingsScreens}
      {backupScreens}
      {importExportScreens}
    </Stack.Navigator>
  );
}
