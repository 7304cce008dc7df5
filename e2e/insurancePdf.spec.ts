import { expect, test, type Page } from '@playwright/test';
import { extractText } from 'unpdf';
import { AppDriver, matchPrefix } from './support/AppDriver';
import { chooseFile } from './support/fileTransfers';
import { openPreview } from './support/openPreview';
import { printDownloadedDocument } from './support/printDownloadedDocument';

const COLUMN_HEADER = 'Number Name Condition Price paid Value Source';

/** Returns the text lines of each page of the printed PDF. */
async function readInsurancePdf(page: Page): Promise<string[][]> {
  const app = new AppDriver(page);
  await app.press('Stats');
  await app.press('Insurance PDF');
  const { text } = await extractText(await printDownloadedDocument(app, 'Save or share the PDF'));
  return text.map((pageText) => pageText.split('\n').map((line) => line.replace(/\s+/g, ' ')));
}

function sumValues(lines: readonly string[]): number {
  const cents = lines.map((line) => Number(/\$([\d,.]+)\D*$/.exec(line)?.[1]?.replace(/\D/g, '')));
  return cents.reduce((sum, amount) => sum + amount, 0);
}

test('the PDF of two sets has their rows and totals, and markup in a name stays text', async ({ page }) => {
  const app = new AppDriver(page);
  const csv =
    'set_number,name,location,condition,price_paid,own_value\n10281,,Shelf B,good,49.99,60\nMOC1,"<b>&""",Shelf B,new,100,130.50';
  await openPreview(page);
  await app.press('Import or restore');
  await app.press(matchPrefix('Import a list'));
  await chooseFile(app, 'Choose a file', {
    name: 'sets.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  await app.press(/^Import 2/);
  await app.getText(/Undo/).waitFor();
  await openPreview(page);

  const [lines] = await readInsurancePdf(page);

  expect(lines).toEqual(
    expect.arrayContaining([
      'Shelf B · 2 sets',
      '10281 Bonsai Tree Good $49.99 $60.00 Owner',
      'MOC1 <b>&" New $100.00 $130.50 Owner',
      'Total $149.99 $190.50',
    ]),
  );
});

test.describe('the PDF of 600 sets', () => {
  test.beforeEach(({ page }) => openPreview(page, { demo: 600 }));

  test('has the column header and its own page number on every page', async ({ page }) => {
    const pages = await readInsurancePdf(page);

    for (const [index, lines] of pages.entries()) {
      expect(lines).toContain(COLUMN_HEADER);
      expect(lines.at(-1)).toContain(`${index + 1} / ${pages.length}`);
    }
  });

  test('has rows and subtotals that add up to the total', async ({ page }) => {
    const lines = (await readInsurancePdf(page)).flat();

    const expectedCents = sumValues(lines.filter((line) => line.startsWith('Total ')));
    expect(expectedCents).toBeGreaterThan(0);
    expect(sumValues(lines.filter((line) => line.startsWith('Subtotal ')))).toBe(expectedCents);
    expect(sumValues(lines.filter((line) => /\d (Owner|Estimate)$/.test(line)))).toBe(expectedCents);
  });
});
