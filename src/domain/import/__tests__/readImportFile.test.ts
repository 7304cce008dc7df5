import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { buildWorkbook } from '../../../../test/importFixtures';
import type { ImportSheet } from '../importFile';
import { MAX_IMPORT_ROW_COUNT } from '../importLimits';
import { readImportFile } from '../readImportFile';

async function readSheet(content: string | Uint8Array, fileName = 'sets.csv'): Promise<ImportSheet> {
  const result = await readImportFile(fileName, typeof content === 'string' ? strToU8(content) : content);
  const sheet = result.status === 'read' && result.file.sheets[0];
  if (!sheet) throw new Error(`Expected a sheet, but the result is ${JSON.stringify(result)}.`);
  return sheet;
}

describe('text', () => {
  const csv = 'Setnummer;Ort\r\n10281;Küche\r\n';

  it.each([
    ['UTF-8', Buffer.from(csv)],
    ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${csv}`)],
    ['UTF-16LE', Buffer.from(`\uFEFF${csv}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${csv}`, 'utf16le').swap16()],
  ])('reads %s', async (_, bytes) => {
    expect((await readSheet(bytes)).rows).toEqual([{ rowNumber: 2, cells: ['10281', 'Küche'] }]);
  });

  it.each([',', ';', '\t', '|'])('finds the delimiter %j below title rows', async (delimiter) => {
    const text = `My sets, 2024\n\nSet Number${delimiter}Paid\n10281${delimiter}"49,99"\n`;
    expect((await readSheet(text)).rows).toEqual([{ rowNumber: 4, cells: ['10281', '49,99'] }]);
  });

  it('keeps the rows above a header word in a file without a header', async () => {
    expect((await readSheet('10281\n21325\nNotes')).rows).toHaveLength(3);
  });

  it.each([
    ['MySets-wanted.csv', 'wanted'],
    ['Unwanted sets.csv', 'built'],
  ])('suggests the state for the file name %s', async (fileName, expectedState) => {
    expect((await readSheet('Number\n10281', fileName)).suggestedBuildState).toBe(expectedState);
  });

  it('takes a first row without digits as a header in another language', async () => {
    expect(await readSheet('Naam,Doosnummer\nBonsai,10281')).toMatchObject({
      headers: ['Naam', 'Doosnummer'],
      rows: [{ rowNumber: 2 }],
    });
  });

  it('drops a repeated header', async () => {
    expect((await readSheet('Set,Qty\n10281,1\nSet,Qty\n21325,1')).rows).toHaveLength(2);
  });

  it('returns a result for any bytes', async () => {
    const fileNames = fc.constantFrom('a.csv', 'a.xlsx');
    const contents = fc.oneof(fc.uint8Array(), fc.stringMatching(/^[set0-9",;<>\n]*$/).map(strToU8));
    await fc.assert(
      fc.asyncProperty(fileNames, contents, async (fileName, bytes) => {
        expect((await readImportFile(fileName, bytes)).status).toMatch(/^(read|refused)$/);
      }),
      { seed: 1 },
    );
  });
});

describe('column mapping', () => {
  it.each([
    ['SET_NUMBER,Quantity,price paid\n10281,1,5', ['setNum', 'quantity', 'pricePaid']],
    [
      'Set-Nr.;Anzahl;Kaufpreis (€);Kaufdatum\n10281;1;5;1.2.2020',
      ['setNum', 'quantity', 'pricePaid', 'purchaseDate'],
    ],
    ['Nº de set,Nombre,Ubicación\n10281,Bonsái,Salón', ['setNum', 'name', 'location']],
    ['Référence,Nom,Nombre,État\n10281,Bonsaï,2,Neuf', ['setNum', 'name', 'quantity', 'condition']],
    ['Set,Item,Pieces\nBonsai Tree,10281,878', ['name', 'setNum', 'numParts']],
    ['Number,Set,Count\n101,10281,878\n102,21325,2164\n103,75192,7541', [null, 'setNum', null]],
    ['Item Type,Item No,Color,Qty\nSet,10281-1,-,1\nPart,3001,Red,4', ['kind', 'setNum', null, 'quantity']],
    ['No.,Set\n1,10281\n2,21325', [null, 'setNum']],
    ['SetID,Number,Variant,OwnedBy\n31025,10281,1,900', [null, 'setNum', 'variant', null]],
    ['Number,RRP (USD),Value new (USD)\n10281-1,49.99,40', ['setNum', null, null]],
    ['Set #,Built,Box\n10281,2021-03-04,7', ['setNum', 'builtAt', 'location']],
    ['Set number (LEGO),Price (retail),Status\n10281,50,Retired', ['setNum', null, null]],
    ['10281,2\n21325,1', ['setNum', null]],
  ])('maps %j', async (text, expectedMapping) => {
    expect((await readSheet(text)).suggestedMapping).toEqual(expectedMapping);
  });
});

describe('workbook', () => {
  it('keeps numbers and converts date cells', async () => {
    const workbook = buildWorkbook({
      Sets: [['ID', 'Cost', 'Date'], [], [10281, 1.234, { serial: 45082.9 }]],
    });
    expect((await readSheet(workbook, 'sets.xlsx')).rows).toEqual([
      { rowNumber: 3, cells: [10281, 1.234, '2023-06-05'] },
    ]);
  });

  it('suggests the wishlist for a sheet of that name', async () => {
    const workbook = buildWorkbook({ Wunschliste: [['Set'], [10281]] });
    expect((await readSheet(workbook, 'sets.xlsx')).suggestedBuildState).toBe('wanted');
  });
});

describe('refusals', () => {
  function buildOversizedWorkbook(): Uint8Array {
    const bytes = Buffer.from(zipSync({ 'sheet.xml': strToU8('<worksheet/>') }, { level: 0 }));
    const uncompressedSizeOffset = bytes.indexOf('PK\x01\x02', 0, 'latin1') + 24;
    bytes.writeUInt32LE(201 * 1024 * 1024, uncompressedSizeOffset);
    return bytes;
  }

  it.each([
    ['unsupportedEncoding', 'a.csv', Buffer.from('Set;Ort\n10281;Küche', 'latin1')],
    ['noRows', 'a.csv', strToU8('')],
    ['noRows', 'a.csv', strToU8('set_number,quantity\n')],
    ['partsList', 'a.csv', strToU8('Part,Color,Quantity\n3001,4,2')],
    ['partsList', 'a.xml', strToU8('<INVENTORY><ITEM><ITEMTYPE>P</ITEMTYPE></ITEM></INVENTORY>')],
    ['tooManyRows', 'a.csv', strToU8(`set_number${'\n10281'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`)],
    ['invalidXml', 'a.xml', strToU8('<INVENTORY><ITEM><ITEMTYPE>S</ITEMTYPE><ITEMID>102')],
    ['invalidXml', 'a.xml', strToU8('<html><body/></html>')],
    ['invalidWorkbook', 'a.xlsx', buildWorkbook({ Sets: [['Set']] }).slice(0, 100)],
    ['workbookTooLarge', 'a.xlsx', buildOversizedWorkbook()],
    ['workbookTooLarge', 'a.xlsx', zipSync({ 's.xml': strToU8('<dimension ref="A1:XFD1048576"/>') })],
  ])('refuses with %s (%#)', async (reason, fileName, bytes) => {
    expect(await readImportFile(fileName, bytes)).toEqual({ status: 'refused', reason });
  });

  it('names the row of an unclosed quotation mark', async () => {
    const result = await readImportFile(
      'a.csv',
      strToU8('Set,Name\n10281,Bonsai\n21325,"Smith\n75192,Falcon'),
    );
    expect(result).toEqual({ status: 'refused', reason: 'invalidQuotes', rowNumber: 3 });
  });
});
