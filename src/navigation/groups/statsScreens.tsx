import { ShareCollectionScreen } from '../../screens/share/ShareCollectionScreen';
import { ShareSetScreen } from '../../screens/share/ShareSetScreen';
import { InsuranceReportScreen } from '../../screens/stats/InsuranceReportScreen';
import { StatsScreen } from '../../screens/stats/StatsScreen';
import { YearSummaryScreen } from '../../screens/stats/YearSummaryScreen';
import { Stack, Tab } from '../navigators';

export type StatsParamList = {
  /** An absent ID covers every collection. */
  YearSummary: { collectionId?: string };
  InsuranceReport: { collectionId?: string };
  /** A null ID shares all collections. */
  ShareCollection: { collectionId: string | null };
  ShareSet: { id: string };
};

export const statsScreens = (
  <>
    <Stack.Screen name="YearSummary" component={YearSummaryScreen} />
    <Stack.Screen name="InsuranceReport" component={InsuranceReportScreen} />
    <Stack.Screen name="ShareCollection" component={ShareCollectionScreen} />
    <Stack.Screen name="ShareSet" component={ShareSetScreen} />
  </>
);

export const statsTabs = <Tab.Screen name="Stats" component={StatsScreen} />;
