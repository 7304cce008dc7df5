import type { TFunction } from 'i18next';
import { buildWorkbook } from '../../test/importFixtures';
import { matchPrefix, type AppDriver } from '../support/AppDriver';
import { defineTour } from '../support/defineTour';
import { chooseFile } from '../support/fileTransfers';

const WORKBOOK = buildWorkbook({
  Sets: [
    ['Set', 'Name', 'Theme', 'Qty', 'Shelf', 'Status', 'Paid', 'Bought'],
    [10281, 'Bonsai Tree', 'Botanicals', 1, 'Living room', 'built', 44.99, '03/07/2025'],
    [21325, 'Medieval Blacksmith', 'Ideas', 2, 'Attic › Bin 3', 'sealed', 149, '01/02/2022'],
    [75192, 'Millennium Falcon', 'Star Wars', 1, null, 'wishlist'],
    [71045, 'Goatherd', 'Minifigures', 3, 'Living room', 'built', 3.99],
    [6848, null, 'Space', 1, 'Attic › Bin 3', 'disassembled'],
    ['fig-900001', 'Red Astronaut', 'Space', 1, 'Living room'],
    [9999991, null, 'City', 1],
    [10242, 'MINI Cooper', 'Icons', 'a few'],
  ],
  Wishlist: [['Set'], [10242]],
});

const WANT_LIST = `<INVENTORY>
  <ITEM><ITEMTYPE>S</ITEMTYPE><ITEMID>10281-1</ITEMID></ITEM>
  <ITEM><ITEMTYPE>S</ITEMTYPE><ITEMID>71045-2</ITEMID></ITEM>
  <ITEM><ITEMTYPE>P</ITEMTYPE><ITEMID>3001</ITEMID></ITEM>
</INVENTORY>`;

const PROBLEM_CSV = `Set;Name;Qty;Price;Collection
75192;Millennium Falcon;1;1.234;Kid A
10281;Bonsai Tree;1000;;
21325;Medieval Blacksmith;1;-5;
21318;Tree House;0;;
;Lighthouse;1;;`;

async function openImport(app: AppDriver, t: TFunction): Promise<void> {
  await app.press(t('onboarding.importOrRestore'));
  await app.press(matchPrefix(t('onboarding.import')));
}

function createFile(name: string, content: string | Uint8Array) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

defineTour('import', {}, async ({ app, page, t, capture }) => {
  await openImport(app, t);
  await capture('import-start');
  await chooseFile(app, t('importExport.import.chooseFile'), createFile('My bricks.xlsx', WORKBOOK));
  await app.getControl(t('importExport.import.answerFirst')).waitFor();
  await capture('import-question');
  await page.getByRole('radio').first().click();

  await app.press(t('importExport.import.entries'));
  await capture('import-entries');
  await page.mouse.click(10, 10);
  await app.getControl(t('importExport.import.options.skipExisting')).scrollIntoViewIfNeeded();
  await capture('import-options');
  await app.getControl(t('importExport.import.chooseAnotherFile')).scrollIntoViewIfNeeded();
  await capture('import-columns');
  await app.press(matchPrefix('Paid'));
  await capture('import-column-field');
  await page.mouse.click(10, 10);

  await app.press(t('importExport.import.confirm', { count: 9 }));
  await app.getText(t('importExport.import.report.title')).waitFor();
  await capture('import-report');
  await app.press(t('importExport.import.report.undo'));
  await capture('import-undo');
  await app.press(t('importExport.import.report.keep'));
  await app.press(t('importExport.import.report.view'));
  await app.getText('Bonsai Tree').waitFor();
});

defineTour('import of other files', {}, async ({ app, page, t, capture }) => {
  const chooseAnotherLabel = t('importExport.import.chooseAnotherFile');
  await openImport(app, t);
  await chooseFile(
    app,
    t('importExport.import.chooseFile'),
    createFile('sets.csv', Buffer.from('Set;Ort\n10281;Küche', 'latin1')),
  );
  await capture('import-refused');
  await chooseFile(
    app,
    chooseAnotherLabel,
    createFile('lijst.csv', 'Naam,Doosnummer\nBonsai,10281\nSmid,21325'),
  );
  await capture('import-no-number-column');
  await chooseFile(app, chooseAnotherLabel, createFile('Wanted.xml', WANT_LIST));
  await capture('import-want-list');
  await chooseFile(app, chooseAnotherLabel, createFile('prices.csv', PROBLEM_CSV));
  await capture('import-amount-question');
  await app.press(t('importExport.import.showAll'));
  await capture('import-skipped-rows');
  await page.mouse.click(10, 10);
  await app.press(matchPrefix(t('importExport.import.fields.currency')));
  await capture('import-currency');
});

defineTour('export', { demo: true }, async ({ app, t, capture }) => {
  await app.press(t('common.settings'));
  await app.press(t('settings.export'));
  await capture('export');
  await app.press(matchPrefix(t('importExport.export.setList.title')));
  await capture('export-set-list');
  await app.press(matchPrefix(t('importExport.export.wantList.title')));
  await capture('export-want-list');
});

defineTour('export without items', {}, async ({ app, t, capture }) => {
  await app.press(t('onboarding.skip'));
  await app.press(t('common.settings'));
  await app.press(t('settings.export'));
  await capture('export-empty');
});
