import { listItems } from '../../database/itemRepository';
import { formatLocationPath } from '../../domain/location';
import { createLocationLink } from '../../domain/locationLink';
import { countItems, getLocationNode, listAncestors, type LocationTree } from '../../domain/locationTree';
import { createQrCode, type QrCode } from '../../domain/qrCode';
import { formatSetNumber } from '../../domain/setNumber';
import { getTranslator } from '../../i18n';
import { describeItemCounts } from '../../i18n/descriptions';
import type { AppContext } from '../AppContext';

const MAX_CONTENT_LINE_COUNT = 6;

export interface LocationLabel {
  name: string;
  /** Empty for a top-level location. */
  parentPath: string;
  /** Empty for a location without items, whose label is usually printed before it is filled. */
  summary: string;
  contentLines: string[];
  qrCode: QrCode;
}

export async function loadLocationLabel(
  { database, settings }: AppContext,
  tree: LocationTree,
  locationId: string,
): Promise<LocationLabel> {
  const t = getTranslator(settings.getState().language);
  const node = getLocationNode(tree, locationId);
  const itemCount = countItems(node);
  const limit = itemCount > MAX_CONTENT_LINE_COUNT ? MAX_CONTENT_LINE_COUNT - 1 : itemCount;
  const items = await listItems(database, { locationId }, 'name', { offset: 0, limit });
  const contentLines = items.map(({ kind, number, name }) =>
    kind === 'set' && number ? `${formatSetNumber(number)} ${name}` : name,
  );
  if (itemCount > limit) contentLines.push(t('locations.moreCount', { count: itemCount - limit }));
  return {
    name: node.name,
    parentPath: formatLocationPath(listAncestors(tree, node).map(({ name }) => name)),
    summary: itemCount > 0 ? describeItemCounts(t, node) : '',
    contentLines,
    qrCode: createQrCode(createLocationLink(locationId)),
  };
}
