import { expect } from '@playwright/test';
import { matchPrefix } from '../support/AppDriver';
import { defineTour } from '../support/defineTour';

defineTour('wishlist', { demo: true }, async ({ app, page, t, capture }) => {
  await app.press(matchPrefix(t('common.tabs.wishlist')));
  await app.getText('Tree House').waitFor();
  await capture('wishlist');
  await app.press(t('wishlist.switch', { name: t('common.allCollections') }));
  await capture('wishlist-switcher');
  await page.mouse.click(10, 10);

  await app.press(t('wishlist.notices.title'));
  await capture('wishlist-notices');
  await app.press(t('common.back'));

  await app.press(t('wishlist.moreActions', { name: 'Tree House' }));
  await app.press(t('wishlist.favorite'));
  await capture('wishlist-actions');
  await page.mouse.click(10, 10);
  await app.press(t('wishlist.moreActions', { name: 'Hogwarts Castle' }));
  await app.press(t('wishlist.reserved'));
  await capture('wishlist-reserved');
  await page.mouse.click(10, 10);
  await capture('wishlist-gift-flags');

  await app.press(t('wishlist.gift.share'));
  await capture('gift-list');
  await app.press(t('wishlist.gift.preview'));
  await capture('gift-list-preview');
  await app.press(t('common.back'));
  await app.press(t('wishlist.gift.selectNone'));
  await app.press(matchPrefix('Tree House'));
  await app.press(t('wishlist.gift.preview'));
  await capture('gift-list-preview-one-set');
});

defineTour('wishlist of one collection', { demo: true }, async ({ app, t, capture }) => {
  await app.press(matchPrefix(t('common.tabs.wishlist')));
  await app.press(t('wishlist.switch', { name: t('common.allCollections') }));
  await app.press(matchPrefix(t('onboarding.defaultCollectionName')));
  await capture('wishlist-one-collection');

  for (const name of ['Hogwarts Castle', 'Roses']) {
    await app.press(t('wishlist.moreActions', { name }));
    await app.press(t('wishlist.reserved'));
    await expect(app.getControl(t('wishlist.reserved'))).toBeChecked();
    await app.getControl(t('common.close')).click({ position: { x: 10, y: 10 } });
  }
  await app.press(t('wishlist.gift.share'));
  await capture('gift-list-all-reserved');
});

defineTour('empty wishlist', {}, async ({ app, t, capture }) => {
  await app.press(t('onboarding.skip'));
  await app.press(t('common.tabs.wishlist'));
  await capture('wishlist-empty');
  await app.press(t('wishlist.notices.title'));
  await capture('wishlist-notices-empty');
});
