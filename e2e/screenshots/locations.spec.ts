import { expect } from '@playwright/test';
import { SAMPLE_CODES } from '../../test/sampleCodes';
import { matchPrefix } from '../support/AppDriver';
import { defineTour } from '../support/defineTour';

const LONG_NAME =
  'The tall glass cabinet with the lights, behind the door of the guest room on the second floor, left of the old piano';

defineTour('first locations', {}, async ({ app, t, capture }) => {
  await app.press(t('onboarding.skip'));
  await app.press(t('common.tabs.locations'));
  await capture('locations-empty');
  await app.press(t('locations.addFirst'));
  await app.press(t('locations.form.create', { count: 1 }));
  await capture('location-form-error');
  await app.enterText(t('common.name'), LONG_NAME);
  await app.press(t('locations.form.create', { count: 1 }));
  await app.press(matchPrefix(LONG_NAME));
  await capture('location-empty');

  await app.press(t('locations.detail.addChild'));
  await app.enterText(t('common.name'), 'Bin');
  await app.enterText(t('locations.form.count'), '40');
  await capture('location-form-series');
  await app.press(t('locations.form.create', { count: 40 }));
  await app.press(t('locations.detail.allChildren', { count: 40 }));
  await capture('location-all-children');
  await app.press(matchPrefix('Bin 5,'));
  await capture('location-long-breadcrumb');
  await app.press(t('common.back'));
  await app.press(t('common.more'));
  await app.press(t('locations.reorder.title'));
  await capture('locations-reorder-series');
  await app.press(t('common.save'));
  await app.press(t('common.tabs.locations'));
  await capture('locations-series');
});

defineTour('locations', { demo: true }, async ({ app, t, capture }) => {
  await app.press(t('common.tabs.locations'));
  await app.getControl(matchPrefix('Attic,')).waitFor();
  await expect(app.page.getByTestId('picture-skeleton')).toHaveCount(0);
  await capture('locations');
  await app.press(t('locations.reorder.title'));
  await capture('locations-reorder');
  await app.press(t('common.save'));
  await app.press(matchPrefix(t('common.unassigned')));
  await capture('location-unassigned');
  await app.press(t('common.back'));
  await app.press(matchPrefix('Bin 3,'));
  await capture('location-detail');
  await app.press(t('locations.detail.move'));
  await capture('location-move-menu');
  await app.press(matchPrefix(t('locations.move.itemsIn')));
  await app.press(t('collection.selection.selectAll'));
  await capture('location-item-picker');
  await app.press(t('common.close'));

  await app.press('Attic');
  await capture('location-parent');
  await app.press(matchPrefix('Bin 1,'));
  await app.press(t('common.more'));
  await capture('location-menu');
  await app.press(t('locations.detail.edit'));
  await capture('location-form');
  await app.press(t('common.save'));
  await app.press(t('common.more'));
  await app.press(t('locations.deletion.action'));
  await capture('location-deletion');
});

defineTour('location labels', { demo: true }, async ({ app, t, capture }) => {
  await app.press(t('common.tabs.locations'));
  await app.press(t('locations.labels.title'));
  await capture('labels-menu');
  await app.press(t('locations.labels.printMany'));
  await app.getText(t('locations.labels.hint')).waitFor();
  await capture('labels');
  await app.press(t('common.close'));
  await app.press(matchPrefix('Bin 3,'));
  await app.press(t('locations.detail.label'));
  await capture('label');
  await app.press(t('common.close'));
  await app.press(t('common.back'));
  await app.press(t('locations.labels.title'));
  await app.press(t('locations.labels.scan'));
  await app.scanCode('studshelf://location/unknown');
  await capture('label-unknown');
});

defineTour('location audit', { demo: true }, async ({ app, t, capture }) => {
  await app.press(t('common.tabs.locations'));
  await app.press(matchPrefix('Bin 3,'));
  await app.press(t('locations.detail.audit'));
  await capture('audit');
  await app.press(t('locations.audit.markAllSeen'));
  for (const index of [0, 1]) await app.page.getByRole('checkbox').nth(index).click();
  await app.scanCode(SAMPLE_CODES.bonsaiTree);
  await capture('audit-misplaced');
  await app.press(t('locations.audit.finish'));
  await app.getControl(t('locations.audit.resume')).waitFor();
  await capture('audit-results');
  await app.press(matchPrefix('Colosseum,'));
  await capture('audit-missing-menu');
  await app.page.mouse.click(10, 10);
  await app.press(matchPrefix(t('locations.audit.moveHere')));
  await app.getControl(t('common.undo')).waitFor();
  await app.press(t('locations.audit.unassignAll'));
  await app.getText(t('locations.audit.noDifferences')).waitFor();
  await capture('audit-resolved');
  await app.press(t('common.done'));
  await capture('location-checked');
});

defineTour('location without items', {}, async ({ app, page, t, capture }) => {
  await app.press(t('onboarding.skip'));
  await app.press(t('common.tabs.locations'));
  await app.press(t('locations.addFirst'));
  await app.enterText(t('common.name'), 'Cellar');
  await app.press(t('locations.form.create', { count: 1 }));
  await app.press(matchPrefix('Cellar,'));
  await app.press(t('locations.move.itemsIn'));
  await capture('location-item-picker-empty');
  await app.press(t('common.close'));

  await app.press(t('locations.detail.audit'));
  await capture('audit-empty');
  await app.scanCode(SAMPLE_CODES.bonsaiTree);
  await app.getText(t('locations.audit.scan.unowned')).waitFor();
  await app.press(t('locations.audit.finish'));
  await capture('audit-unowned');
  await app.press(t('common.done'));

  await app.press(t('common.more'));
  await app.press(t('locations.move.location'));
  await capture('location-parent-picker');
  await page.mouse.click(10, 10);
  await app.press(t('common.more'));
  await app.press(t('locations.deletion.action'));
  await capture('location-deletion-empty');
});
