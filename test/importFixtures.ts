import { strToU8, zipSync } from 'fflate';
import type { ImportOptions, ImportPlan } from '../src/domain/import/importPlan';
import { readImportFile } from '../src/domain/import/readImportFile';
import type { AppContext } from '../src/services/AppContext';
import { commitImport } from '../src/services/import/commitImport';
import { previewImport, suggestImportOptions } from '../src/services/import/previewImport';

/** A date cell holds its serial number. */
type WorkbookCell = string | number | { serial: number } | null;

function buildCellXml(cell: WorkbookCell, reference: string): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
  return `<c r="${reference}" s="1"><v>${cell.serial}</v></c>`;
}

/** Builds a minimal xlsx file of up to 26 columns. Text must not contain markup characters. */
export function buildWorkbook(rowsBySheetName: Record<string, WorkbookCell[][]>): Uint8Array {
  const sheets = Object.entries(rowsBySheetName);
  const relationshipsUrl = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const entries: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns:r="${relationshipsUrl}"><sheets>${sheets
      .map(([name], index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`)
      .join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${sheets
      .map(
        (_, index) =>
          `<Relationship Id="rId${index}" Type="${relationshipsUrl}/worksheet" Target="s${index}.xml"/>`,
      )
      .join('')}</Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
  };
  sheets.forEach(([, rows], sheetIndex) => {
    const rowsXml = rows.map((cells, rowIndex) => {
      const cellsXml = cells.map((cell, index) =>
        buildCellXml(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
      );
      return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
    });
    entries[`xl/s${sheetIndex}.xml`] = `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
  });
  return zipSync(Object.fromEntries(Object.entries(entries).map(([name, xml]) => [name, strToU8(xml)])));
}

/** Previews a text file, or a workbook given as bytes, with the suggested options and `overrides`. */
export async function planImport(
  context: AppContext,
  content: string | Uint8Array,
  overrides: Partial<ImportOptions> = {},
): Promise<ImportPlan> {
  const result = await (typeof content === 'string'
    ? readImportFile('sets.csv', new TextEncoder().encode(content))
    : readImportFile('sets.xlsx', content));
  if (result.status === 'refused')
    throw new Error(`The file was refused with the reason "${result.reason}".`);
  const options = await suggestImportOptions(context, result.file);
  return previewImport(context, result.file, { ...options, ...overrides });
}

export async function importText(context: AppContext & { collectionId: string }, text: string) {
  return commitImport(context, { plan: await planImport(context, text), collectionId: context.collectionId });
}
