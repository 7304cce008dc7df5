import { countSetsByRootTheme, listItems } from '../../database/itemRepository';
import { countItemsByLocation } from '../../database/locationRepository';
import { countContainedMinifigs, countSetsByBuildState, getValueStats } from '../../database/statsRepository';
import { toValuation } from '../../database/valuationRepository';
import type { ItemFilter } from '../../domain/itemList';
import { accumulateValues, selectFullestLocation, type Stats } from '../../domain/stats';
import { getToday, type AppContext } from '../AppContext';

const TOP_THEME_COUNT = 5;

export function loadStats(
  context: AppContext,
  filter: Pick<ItemFilter, 'collectionId'>,
  currency: string,
): Promise<Stats> {
  const utcOffsetMinutes = -context.getCurrentTime().getTimezoneOffset();
  return context.database.runExclusive(async (executor) => {
    const { totals, monthlyValues, highlightRows } = await getValueStats(
      executor,
      filter,
      currency,
      utcOffsetMinutes,
    );

    const items = await listItems(executor, { ids: highlightRows.map(({ id }) => id) }, 'name');
    const highlights = highlightRows.flatMap((row) => {
      const item = items.find(({ id }) => id === row.id);
      return item ? { kind: row.kind, item, year: row.year, ...toValuation(row, currency) } : [];
    });

    return {
      totals,
      highlights,
      valueHistory: accumulateValues(monthlyValues, getToday(context).slice(0, 7)),
      containedMinifigCount: await countContainedMinifigs(executor, filter.collectionId),
      setCountByBuildState: await countSetsByBuildState(executor, filter),
      topThemes: (await countSetsByRootTheme(executor, filter)).slice(0, TOP_THEME_COUNT),
      fullestLocation: selectFullestLocation(await countItemsByLocation(executor, filter.collectionId)),
    };
  });
}
