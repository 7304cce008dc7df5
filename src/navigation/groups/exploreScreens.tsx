import type { GiftList } from '../../domain/giftList';
import type { WishlistSort } from '../../domain/wishlist';
import { AllThemesScreen } from '../../screens/explore/AllThemesScreen';
import { BuildQueueScreen } from '../../screens/explore/BuildQueueScreen';
import { ExploreScreen } from '../../screens/explore/ExploreScreen';
import { ThemeDetailScreen } from '../../screens/explore/ThemeDetailScreen';
import { GiftListEditorScreen } from '../../screens/wishlist/GiftListEditorScreen';
import { GiftListPreviewScreen } from '../../screens/wishlist/GiftListPreviewScreen';
import { RetireNoticesScreen } from '../../screens/wishlist/RetireNoticesScreen';
import { WishlistScreen } from '../../screens/wishlist/WishlistScreen';
import { Stack, Tab } from '../navigators';

export type ExploreParamList = {
  AllThemes: undefined;
  ThemeDetail: { themeId: number };
  BuildQueue: undefined;
  RetireNotices: undefined;
  /** A null ID covers every collection. */
  GiftListEditor: { collectionId: string | null; sort: WishlistSort };
  GiftListPreview: GiftList;
};

export const exploreScreens = (
  <>
    <Stack.Screen name="AllThemes" component={AllThemesScreen} />
    <Stack.Screen name="ThemeDetail" component={ThemeDetailScreen} />
    <Stack.Screen name="BuildQueue" component={BuildQueueScreen} />
    <Stack.Screen name="RetireNotices" component={RetireNoticesScreen} />
    <Stack.Screen name="GiftListEditor" component={GiftListEditorScreen} />
    <Stack.Screen name="GiftListPreview" component={GiftListPreviewScreen} />
  </>
);

export const exploreTabs = (
  <>
    <Tab.Screen name="Explore" component={ExploreScreen} />
    <Tab.Screen name="Wishlist" component={WishlistScreen} />
  </>
);
