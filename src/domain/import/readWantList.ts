import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import type { ImportSheet, ReadResult, SourceRow } from './importFile';
import { MAX_IMPORT_ROW_COUNT } from './importLimits';

const textSchema = z.string().catch('');
const itemSchema = z.object({
  ITEMTYPE: z.string(),
  ITEMID: textSchema,
  MINQTY: textSchema,
  REMARKS: textSchema,
});
const wantListSchema = z.object({
  INVENTORY: z.union([
    z.object({ ITEM: z.array(itemSchema) }),
    z.literal('').transform(() => ({ ITEM: [] })),
  ]),
});

function parseItems(xml: string): z.infer<typeof itemSchema>[] | null {
  // The parser's validation rejects the unescaped "&" of real downloads; without it, a truncated file passes.
  if (!/<\/INVENTORY\s*>|<INVENTORY\s*\/>/i.test(xml)) return null;
  const parser = new XMLParser({
    parseTagValue: false,
    htmlEntities: true,
    removeNSPrefix: true,
    transformTagName: (tagName) => tagName.toUpperCase(),
    isArray: (tagName) => tagName === 'ITEM',
  });
  try {
    return wantListSchema.parse(parser.parse(xml)).INVENTORY.ITEM;
  } catch {
    return null;
  }
}

/** Reads a BrickLink want list as a sheet of its sets, and counts its other items. */
export function readWantList(xml: string): ReadResult {
  const itemCount = xml.match(/<ITEM[\s>]/gi)?.length ?? 0;
  if (itemCount > MAX_IMPORT_ROW_COUNT) return { status: 'refused', reason: 'tooManyRows' };
  const items = parseItems(xml);
  if (!items) return { status: 'refused', reason: 'invalidXml' };

  const ignoredItemCounts = { minifigCount: 0, partCount: 0, otherCount: 0 };
  const rows: SourceRow[] = [];
  items.forEach(({ ITEMTYPE, ITEMID, MINQTY, REMARKS }, index) => {
    const itemType = ITEMTYPE.toUpperCase();
    // BrickLink writes -1 or 0 for an item without a quantity.
    const quantity = Number(MINQTY) <= 0 ? '' : MINQTY;
    if (itemType === 'S') rows.push({ rowNumber: index + 1, cells: [ITEMID, quantity, REMARKS] });
    else if (itemType === 'M') ignoredItemCounts.minifigCount += 1;
    else if (itemType === 'P') ignoredItemCounts.partCount += 1;
    else ignoredItemCounts.otherCount += 1;
  });
  const sheet: ImportSheet = {
    name: '',
    headers: ['ITEMID', 'MINQTY', 'REMARKS'],
    rows,
    suggestedMapping: ['setNum', 'quantity', 'notes'],
    suggestedBuildState: 'wanted',
    isPartsList: ignoredItemCounts.partCount > 0 && ignoredItemCounts.partCount === items.length,
  };
  return { status: 'read', file: { format: 'wantList', sheets: [sheet], ignoredItemCounts } };
}
