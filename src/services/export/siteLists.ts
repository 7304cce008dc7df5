import { XMLBuilder } from 'fast-xml-parser';
import Papa from 'papaparse';
import type { SetCopyCount } from '../../database/exportRepository';

/** The set list that Rebrickable imports. */
export function buildSetListCsv(sets: readonly SetCopyCount[]): string {
  const data = sets.map(({ setNum, copyCount }) => [setNum, copyCount]);
  return `${Papa.unparse({ fields: ['set_num', 'quantity'], data }, { escapeFormulae: true })}\r\n`;
}

/** BrickLink's upload refuses an XML declaration and empty tags. */
export function buildWantListXml(sets: readonly SetCopyCount[]): string {
  const items = sets.map(({ setNum, copyCount }) => ({ ITEMTYPE: 'S', ITEMID: setNum, MINQTY: copyCount }));
  return new XMLBuilder().build({ INVENTORY: { ITEM: items } });
}
