import { countCopiesByItem } from '../../database/itemRepository';
import type { ItemFilter } from '../../domain/itemList';
import { formatSetNumber } from '../../domain/setNumber';
import { getTranslator } from '../../i18n';
import { joinDetails } from '../../i18n/descriptions';
import type { AppContext } from '../AppContext';

// Shared text never contains a price paid, a note or a location.

export function createShareText(context: AppContext, lines: readonly string[]): string {
  return [...lines, '', getTranslator(context.settings.getState().language)('reports.share.signature')].join(
    '\n',
  );
}

export async function createCollectionText(
  context: AppContext,
  filter: ItemFilter,
  headingLines: readonly string[],
): Promise<string> {
  const minifigLabel = getTranslator(context.settings.getState().language)('common.minifig');
  const items = await countCopiesByItem(context.database, filter);
  const itemLines = items.map(
    ({ kind, name, number, copyCount }) =>
      `• ${copyCount > 1 ? `${copyCount} × ` : ''}${joinDetails([name, kind === 'set' && number ? formatSetNumber(number) : minifigLabel])}`,
  );
  return createShareText(context, [...headingLines, '', ...itemLines]);
}
