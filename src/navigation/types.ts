import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { AddParamList } from './groups/addScreens';
import type { BackupParamList } from './groups/backupScreens';
import type { ExploreParamList } from './groups/exploreScreens';
import type { ImportExportParamList } from './groups/importExportScreens';
import type { ItemParamList } from './groups/itemScreens';
import type { LocationParamList } from './groups/locationScreens';
import type { SettingsParamList } from './groups/settingsScreens';
import type { StatsParamList } from './groups/statsScreens';

export type TabParamList = {
  Collection: undefined;
  Locations: undefined;
  Explore: undefined;
  Wishlist: undefined;
  Stats: undefined;
};

export type RootParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AddParamList &
  BackupParamList &
  ExploreParamList &
  ImportExportParamList &
  ItemParamList &
  LocationParamList &
  SettingsParamList &
  StatsParamList;

export type ScreenProps<Name extends keyof RootParamList> = StackScreenProps<RootParamList, Name>;

type AppParamList = RootParamList;

declare global {
  // React Navigation reads this global interface to type `useNavigation`.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppParamList {}
  }
}
