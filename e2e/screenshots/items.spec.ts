import type { Page } from '@playwright/test';
import { matchPrefix } from '../support/AppDriver';
import { defineTour } from '../support/defineTour';
import { chooseFile } from '../support/fileTransfers';

const PHOTO_PATHS = ['illustration-shelf', 'illustration-stack'].map((name) => `assets/images/${name}.png`);

async function scrollBy(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

defineTour('set detail', { demo: true, offline: true }, async ({ app, page, t, capture }) => {
  await app.press(matchPrefix('Medieval Blacksmith'));
  await app.getText(/Shelf B$/).waitFor();
  await capture('set-detail');
  await app.press(t('items.instructions'));
  await capture('set-detail-offline');
  await app.press(t('common.edit'));
  await app.press(t('common.buildState.wanted'));
  await capture('item-editor-wish-confirmation');
  await app.press(t('common.cancel'));
  await app.press(t('common.close'));

  await app.press(t('items.photos.add'));
  await capture('photo-source');
  await chooseFile(app, t('items.photos.sources.photoLibrary'), PHOTO_PATHS);
  await app.getControl(t('items.photos.open', { number: 2 })).waitFor();
  await app.press(t('common.buildState.storage'));
  await app.getControl(t('common.undo')).waitFor();
  await scrollBy(page, 2_000);
  await capture('set-detail-end');

  await app.press(t('items.photos.open', { number: 2 }));
  await capture('photo-gallery');
  await page.mouse.dblclick(160, 320);
  await capture('photo-gallery-zoomed');
  await app.press(t('items.photos.delete'));
  await capture('photo-deletion');
  await app.press(t('common.delete'));
  await app.getText(t('items.photos.position', { number: 1, total: 1 })).waitFor();
  await app.press(t('common.close'));

  await app.press(t('common.more'));
  await capture('set-detail-menu');
  await app.press(t('items.detail.addCopy'));
  await capture('item-editor-duplicate');
  await app.press(t('common.close'));
  await app.press(t('common.more'));
  await app.press(t('common.delete'));
  await capture('set-deletion');
});

defineTour('checklist counter', { demo: true }, async ({ app, capture }) => {
  await app.press(matchPrefix('Millennium Falcon'));
  await app.getControl(matchPrefix('Porg')).scrollIntoViewIfNeeded();
  await capture('set-checklist');
  await app.press(matchPrefix('Porg'));
  await capture('set-checklist-counter');
});

defineTour('item editor', { camera: 'denied' }, async ({ app, page, t, capture }) => {
  await app.press(t('onboarding.addFirstSet'));
  await app.press(t('add.tabs.number'));
  await app.enterText(t('add.number.label'), '21325');
  await app.press(t('add.number.submit'));
  await app.press(t('common.buildState.built'));
  await app.press(t('common.condition.good'));
  await scrollBy(page, -2_000);
  await capture('item-editor');

  await app.press(matchPrefix(t('items.boughtOn')));
  await app.enterText('Date', '2022-05-03');
  await capture('item-editor-date');
  await app.press(t('common.done'));
  await app.enterText(t('items.editor.pricePaid'), '99,999');
  await app.enterText(t('items.value.ownValue'), '130');
  await app.press(t('common.save'));
  await scrollBy(page, 2_000);
  await capture('item-editor-error');

  await app.press(matchPrefix(t('items.editor.currency')));
  await capture('item-editor-currency');
  await app.press(/^euros?$/i);

  await app.press(t('items.photos.add'));
  await app.press(t('items.photos.sources.camera'));
  await capture('photo-permission-denied');
  await chooseFile(app, t('items.photos.sources.photoLibrary'), PHOTO_PATHS);
  await app.getControl(t('items.photos.remove', { number: 2 })).scrollIntoViewIfNeeded();
  await capture('item-editor-photos');

  await app.press(t('common.close'));
  await capture('item-editor-discard');
  await app.press(t('common.discard.cancel'));
  await app.enterText(t('items.editor.pricePaid'), '100');
  await app.press(t('common.save'));
  await app.getControl(t('items.detail.addNext')).waitFor();
  await capture('set-detail-added');
});

defineTour('custom set', {}, async ({ app, t, capture }) => {
  await app.press(t('onboarding.addFirstSet'));
  await app.press(t('add.tabs.number'));
  await app.press(matchPrefix(t('add.byHand')));
  await app.press(t('common.save'));
  await capture('item-editor-custom');
  await app.press(matchPrefix(t('common.theme')));
  await capture('item-editor-theme');
  await app.enterText(t('items.editor.searchThemes'), 'castle');
  await app.press(matchPrefix('Castle'));
  await app.enterText(t('items.editor.setNumber'), 'MOC42');
  await app.enterText(
    t('common.name'),
    'Lighthouse on the cliff with a boathouse, a rope bridge and a working lamp',
  );
  await app.press(t('common.save'));
  await app.getControl(t('items.detail.addNext')).waitFor();
  await capture('set-detail-custom');
});

defineTour('catalog set and wish', {}, async ({ app, t, capture }) => {
  await app.press(t('onboarding.skip'));
  await app.press(t('common.tabs.explore'));
  await app.enterText(t('explore.search.placeholder'), '71043');
  await app.press(matchPrefix('Hogwarts Castle'));
  await capture('catalog-set-detail');
  await app.press(t('items.detail.addWish'));
  await app.press(matchPrefix(t('items.detail.onWishlist')));
  await capture('set-detail-wish');
  await app.press(t('common.edit'));
  await capture('item-editor-wish');
  await app.press(t('common.close'));
  await app.press(t('common.back'));
  await app.press(t('common.add'));
  await capture('item-editor-got-it');
  await app.press(t('common.buildState.wanted'));
  await capture('item-editor-already-wished');
});

defineTour('minifigure', { demo: true }, async ({ app, t, capture }) => {
  await app.press(t('collection.addSet'));
  await app.press(t('add.tabs.number'));
  await app.press(matchPrefix(t('add.addMinifig')));
  await capture('minifig-editor');
  await app.press(matchPrefix(t('items.minifig.findInCatalog')));
  await capture('minifig-search-empty');
  await app.enterText(t('items.minifig.searchLabel'), 'knight');
  await capture('minifig-search');
  await app.press(matchPrefix('Black Falcon Knight,'));
  await app.enterText(t('items.editor.pricePaid'), '6');
  await app.enterText(t('items.value.ownValue'), '4.50');
  await capture('minifig-editor-catalog');
  await app.press(t('common.save'));
  await app.getControl(t('items.detail.addNext')).waitFor();
  await capture('minifig-detail');
});
