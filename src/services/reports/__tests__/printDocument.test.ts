import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { html } from '../../../domain/html';
import { printDocument, type PdfDestination } from '../printDocument';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function printTitle(title: string, destination: PdfDestination = 'share') {
  return printDocument(context, { title, styles: html``, body: html``, marginPoints: 24 }, destination);
}

test.each([
  ['US', 612],
  ['DE', 595],
  [null, 595],
])('the region %s gets a page that is %i points wide', async (regionCode, expectedWidth) => {
  context.device.getLocale = () => ({ languageCodes: ['en'], regionCode, currencyCode: null });

  await printTitle('Labels');

  expect(context.fakes.printing.documents[0]?.pageSize.widthPoints).toBe(expectedWidth);
});

test.each([
  ['Étagère 2', 'Étagère 2.pdf'],
  ['../Bin #3: 50%?', 'Bin 3 50.pdf'],
  ['🧱'.repeat(100), `${'🧱'.repeat(60)}.pdf`],
])('the title %s gives a valid file name', async (title, expectedFileName) => {
  await printTitle(title);

  expect(context.fakes.sharing.sharedFiles).toMatchObject([
    { fileName: expectedFileName, mimeType: 'application/pdf' },
  ]);
});

test('printing opens the print dialog and shares nothing', async () => {
  await printTitle('Labels', 'print');

  expect(context.fakes.printing.printedUris).toEqual([expect.stringMatching(/\/Labels\.pdf$/)]);
  expect(context.fakes.sharing.sharedFiles).toEqual([]);
});
