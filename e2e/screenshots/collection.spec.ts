import { matchPrefix } from '../support/AppDriver';
import { defineTour } from '../support/defineTour';

defineTour('first run', {}, async ({ app, t, capture }) => {
  await capture('onboarding');
  await app.press(t('onboarding.importOrRestore'));
  await capture('onboarding-import-or-restore');
  await app.getControl(t('common.close')).click({ position: { x: 10, y: 10 } });
  await app.press(t('onboarding.skip'));
  await capture('collection-empty');
});

defineTour('collection views', { demo: true }, async ({ app, t, capture }) => {
  await app.getText('Bonsai Tree').waitFor();
  await capture('collection-grid');
  await app.press(t('collection.layouts.list'));
  await capture('collection-list');

  await app.press(t('collection.sortedBy', { sort: t('collection.sorts.dateAdded') }));
  await capture('collection-sort');
  await app.press(t('collection.sorts.dateAdded'));

  await app.press(t('common.select'));
  await app.press(matchPrefix('Bonsai Tree'));
  await app.press(matchPrefix('Millennium Falcon'));
  await capture('collection-selection');
  await app.press(t('common.location'));
  await capture('location-picker');
  await app.enterText(t('common.locationPicker.search'), 'Attic > Bin 4');
  await capture('location-picker-create');
  await app.press(t('common.locationPicker.create', { path: 'Attic › Bin 4' }));
  await app.getControl(t('common.undo')).waitFor();
  await capture('collection-undo');

  await app.press(t('common.theme'));
  await capture('collection-theme-filter');
  await app.press(matchPrefix('Botanicals'));
  await app.press(t('collection.filters.missingMinifigs'));
  await capture('collection-no-match');
  await app.press(t('collection.filters.minifigs'));
  await app.press(t('collection.layouts.grid'));
  await capture('collection-minifigs');
});

defineTour('find', { demo: true }, async ({ app, t, capture }) => {
  await app.enterText(t('collection.find.placeholder'), 'bin 3');
  await app.getText('Attic › Bin 3').waitFor();
  await capture('find');
  await app.enterText(t('collection.find.placeholder'), 'zeppelin');
  await capture('find-no-result');
});

defineTour('collection switcher', { demo: true }, async ({ app, t, capture }) => {
  await app.press(t('collection.switch', { name: t('onboarding.defaultCollectionName') }));
  await capture('collection-switcher');
  await app.press(t('collection.editNamed', { name: 'Kid A' }));
  await capture('collection-form');
  await app.press(t('collection.deletion.action'));
  await capture('collection-deletion');
  await app.press(t('collection.deletion.removeItems'));
  await capture('collection-deletion-confirm');
});
