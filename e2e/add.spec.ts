import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { SAMPLE_CODES } from '../test/sampleCodes';
import { AppDriver, matchPrefix } from './support/AppDriver';
import { chooseFile } from './support/fileTransfers';
import { openPreview } from './support/openPreview';

const SET_DETAILS_PATH = path.join(__dirname, '../dev/catalog-sample/set_details.csv');

/** The file's first two columns are the set number and the EAN. */
function listSampleSets(count: number): { setNum: string; barcode: string }[] {
  const lines = fs
    .readFileSync(SET_DETAILS_PATH, 'utf8')
    .split('\n')
    .slice(1, count + 1);
  return lines.map((line) => line.split(',')).map(([setNum = '', barcode = '']) => ({ setNum, barcode }));
}

async function createLocation(app: AppDriver, locationPath: string): Promise<void> {
  await app.enterText('Find or create a location', locationPath);
  await app.press(`Create “${locationPath}”`);
}

async function expectBonsaiTreeOnShelf(app: AppDriver): Promise<void> {
  await expect(app.getText('1 set')).toBeVisible();
  await expect(app.getControl(/^Bonsai Tree, .*Shelf B/)).toContainText('878 pcs');
  await app.press('Locations');
  await app.press('Shelf B, 1 set');
  await expect(app.getText('In this location')).toBeVisible();
  await expect(app.getControl(matchPrefix('Bonsai Tree'))).toBeVisible();
}

test('a first set is found under its new location, also after a restart', async ({ page }) => {
  const app = new AppDriver(page);
  await openPreview(page);

  await app.press('Add your first set');
  await app.press('Number');
  await app.enterText('Set number', '10281');
  await app.press('Find set');
  await app.press('Location, Unassigned');
  await createLocation(app, 'Living room › Shelf B');
  await expect(app.getControl('Location, Living room › Shelf B')).toBeVisible();
  await app.press('Save');
  await app.press('Done');

  await expectBonsaiTreeOnShelf(app);
  await openPreview(page);
  await expectBonsaiTreeOnShelf(app);
});

test('15 unassigned sets reach a bin with one confirmation and no duplicate', async ({ page }) => {
  const app = new AppDriver(page);
  const sampleSets = listSampleSets(15);
  await openPreview(page);
  await app.press('Import or restore');
  await app.press(matchPrefix('Import a list'));
  const buffer = Buffer.from(['set_number', ...sampleSets.map(({ setNum }) => setNum)].join('\n'));
  await chooseFile(app, 'Choose a file', { name: 'sets.csv', mimeType: 'text/csv', buffer });
  await app.press('Import 15 items');
  await app.press('View collection');

  await app.press('Add a set');
  await app.press('Scan several in a row');
  await app.press(matchPrefix('Choose a location'));
  await createLocation(app, 'Attic › Bin 3');
  for (const [index, { barcode }] of sampleSets.entries()) {
    await app.scanCode(barcode);
    await expect(app.getControl(matchPrefix(`Save ${index + 1} item`))).toBeVisible();
  }
  await app.press('Save 15 items');

  await expect(app.getText('15 items saved to Attic › Bin 3')).toBeVisible();
  await expect(app.getText('15 sets')).toBeVisible();
  await app.press('Locations');
  await expect(app.getControl('Bin 3, 15 sets')).toBeVisible();
});

test('a shop check takes one tap and a scan from the Collection tab', async ({ page }) => {
  const app = new AppDriver(page);
  await openPreview(page, { demo: true });

  await app.press('Check a box in the shop');
  await app.scanCode(SAMPLE_CODES.bonsaiTree);

  await expect(app.getText('You already have this one')).toBeVisible();
  await expect(app.getText('My Collection · Living room › Window sill')).toBeVisible();
  await expect(app.getText('$49.99')).toBeVisible();
});
