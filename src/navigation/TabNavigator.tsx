import { useUnseenNotices } from '../hooks/useRetireNotices';
import { CollectionScreen } from '../screens/collection/CollectionScreen';
import { TabBar } from './TabBar';
import { exploreTabs } from './groups/exploreScreens';
import { locationTabs } from './groups/locationScreens';
import { statsTabs } from './groups/statsScreens';
import { Tab } from './navigators';

export function TabNavigator() {
  const unseenNoticeCount = useUnseenNotices().length;
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarBadge: route.name === 'Wishlist' ? unseenNoticeCount : undefined,
      })}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Collection" component={CollectionScreen} />
      {locationTabs}
      {exploreTabs}
      {statsTabs}
    </Tab.Navigator>
  );
}
