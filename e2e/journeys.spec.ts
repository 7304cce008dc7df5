import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { extractText } from 'unpdf';
import { SAMPLE_CODES } from '../test/sampleCodes';
import { AppDriver, matchPrefix } from './support/AppDriver';
import { chooseFile, downloadFile } from './support/fileTransfers';
import { openPreview } from './support/openPreview';
import { printDownloadedDocument } from './support/printDownloadedDocument';

const PHOTO_PATH = path.join(__dirname, '../assets/images/illustration-shelf.png');

/** Starts a fresh installation, imports `csvLines` from onboarding, and opens the Collection tab. */
async function startWithImport(app: AppDriver, csvLines: readonly string[]): Promise<void> {
  const buffer = Buffer.from(csvLines.join('\n'));
  await openPreview(app.page);
  await app.press('Import or restore');
  await app.press(matchPrefix('Import a list'));
  await chooseFile(app, 'Choose a file', { name: 'sets.csv', mimeType: 'text/csv', buffer });
  await app.press(/^Import \d+ items$/);
  await app.press('View collection');
}

test('a collector imports 600 sets, sorts them into bins, finds one and prints the insurance PDF', async ({
  page,
}) => {
  const app = new AppDriver(page);
  await startWithImport(app, [
    'set_number,quantity,price_paid,own_value',
    '10281,599,40,50',
    '75192,1,700,900',
  ]);

  await app.press('Locations');
  await app.press('Add a location');
  await app.enterText('Name', 'Bin');
  await app.enterText('How many', '40');
  await app.press('Create 40 locations');
  for (const { binName, query, moveLabel } of [
    { binName: 'Bin 2', query: 'falcon', moveLabel: 'Move 1 item here' },
    { binName: 'Bin 1', query: '', moveLabel: 'Move 599 items here' },
  ]) {
    await app.press(`${binName}, Nothing here yet`);
    await app.press('Move items here');
    await app.enterText('Find a set or figure', query);
    await expect(app.getControl(matchPrefix('Bonsai Tree'))).toBeVisible({ visible: query === '' });
    await app.press('Select all');
    await app.press(moveLabel);
    await app.press('Back');
  }
  await expect(app.getText('40 locations · 600 items')).toBeVisible();

  await app.enterText('Where is…?', 'falcon');
  await expect(app.getControl(matchPrefix('Millennium Falcon'))).toContainText('Bin 2');

  await app.press('Stats');
  await app.press('Insurance PDF');
  const { text } = await extractText(await printDownloadedDocument(app, 'Save or share the PDF'));
  expect(text.join('\n').split('\n')).toEqual(
    expect.arrayContaining(['Bin 1 · 599 sets', 'Bin 2 · 1 set', 'Total $24,660.00 $30,850.00']),
  );
});

test('a parent with three collections checks a box in a shop and sends a gift list', async ({ page }) => {
  const app = new AppDriver(page);
  await startWithImport(app, [
    'set_number,collection,location,wanted',
    '10281,Kid A,Window sill,',
    '75192,Kid A,,yes',
    '21318,Kid B,,yes',
  ]);

  await app.press('Check a box in the shop');
  await app.scanCode(SAMPLE_CODES.bonsaiTree);
  await expect(app.getText('Kid A · Window sill')).toBeVisible();
  await app.press('Kid B');
  await app.press('Wishlist');
  await expect(app.getText('On the wishlist')).toBeVisible();
  await app.press('Close');

  await app.press('Wishlist');
  await app.press(matchPrefix('Switch wishlist'));
  await app.press(matchPrefix('Kid B'));
  await app.press('Share gift list');
  await app.press('Preview');
  const giftList = fs.readFileSync(await downloadFile(app, 'Share text'), 'utf8');

  expect(giftList).toContain('Gift ideas for Kid B');
  expect(giftList.match(/(?<=Set )\d+/g)?.sort()).toEqual(['10281', '21318']);
  expect(giftList).not.toContain('Window sill');
});

test('a backup restores sets, locations and photos on a new phone', async ({ page, browser }) => {
  const oldApp = new AppDriver(page);
  await startWithImport(oldApp, ['set_number,location', '10281,Attic > Bin 3', '75192,Office']);
  await oldApp.press(matchPrefix('Bonsai Tree'));
  await oldApp.press('Add photo');
  await chooseFile(oldApp, 'Choose from library', PHOTO_PATH);
  await expect(oldApp.getControl('Open photo 1')).toBeVisible();
  await oldApp.press('Back');
  await oldApp.press(matchPrefix('Time for a backup'));
  const backupPath = await downloadFile(oldApp, 'Back up now');

  // The new page has its own browser context, and therefore empty storage.
  const newApp = new AppDriver(await browser.newPage());
  await openPreview(newApp.page);
  await newApp.press('Import or restore');
  await newApp.press(matchPrefix('Restore a backup'));
  await chooseFile(newApp, 'Choose a file', backupPath);
  await newApp.press('Restore this backup');
  await newApp.press('Show my collection');

  await expect(newApp.getText('2 sets')).toBeVisible();
  await newApp.press('Settings');
  await expect(newApp.getText(matchPrefix('Last backup:'))).toBeVisible();
  await newApp.press('Back');
  await newApp.enterText('Find a set, figure or location', 'bonsai');
  await newApp.press(/^Bonsai Tree, .*Attic › Bin 3/);
  await expect(newApp.getControl('Open photo 1').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await newApp.page.close();
});
