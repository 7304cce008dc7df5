import { TabBar } from './TabBar';
import { exploreTabs } from './groups/exploreScreens';
import { locationTabs } from './groups/locationScreens';
import { statsTabs } from './groups/statsScreens';
import { Tab } from './navigators';
import { CollectionScreen } from '../screens/collection/CollectionScreen';

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Collection" component={CollectionScreen} />
      {locationTabs}
      {exploreTabs}
      {statsTabs}
    </Tab.Navigator>
  );
}
