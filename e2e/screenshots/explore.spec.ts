import { matchPrefix } from '../support/AppDriver';
import { defineTour } from '../support/defineTour';

defineTour('themes', { demo: true }, async ({ app, t, capture }) => {
  await app.press(t('common.tabs.explore'));
  await app.getControl(t('explore.queue.selectRandom')).waitFor();
  await capture('explore');
  await app.page.mouse.move(160, 400);
  await app.page.mouse.wheel(0, 5_000);
  await capture('explore-more-themes');
  await app.page.mouse.wheel(0, -5_000);

  await app.enterText(t('explore.search.placeholder'), 'zeppelin');
  await capture('explore-search-no-result');
  await app.enterText(t('explore.search.placeholder'), 'ideas');
  await app.getText(t('explore.search.sets')).waitFor();
  await capture('explore-search');
  await app.enterText(t('explore.search.placeholder'), 'tree house');
  await app.getText('Friendship Tree House').waitFor();
  await app.press(t('explore.actions.changeWishlist', { name: 'Tree House' }));
  await capture('explore-choose-wishlist');
  await app.page.mouse.click(10, 10);
  await app.press(t('common.clear'));

  await app.press(t('explore.themes.all'));
  await capture('all-themes');
  await app.enterText(t('explore.themes.find'), 'zeppelin');
  await capture('all-themes-no-result');
  await app.enterText(t('explore.themes.find'), 'star wars');
  await app.press(matchPrefix('Star Wars'));
  await capture('theme');
  await app.press(t('explore.filters.notOwned'));
  await capture('theme-not-owned');
});

defineTour('build queue', { demo: true }, async ({ app, t, capture }) => {
  await app.press(t('common.tabs.explore'));
  await app.getControl(matchPrefix(t('explore.queue.title'))).click({ position: { x: 30, y: 30 } });
  await capture('build-queue');
  await app.press(t('explore.queue.selectRandom'));
  await app.getControl(matchPrefix(`${t('explore.queue.randomSetTitle')}:`)).waitFor();
  await capture('build-queue-pick');
});

defineTour('explore without sets', {}, async ({ app, t, capture }) => {
  await app.press(t('onboarding.skip'));
  await app.press(t('common.tabs.explore'));
  await capture('explore-new-user');
  await app.press(matchPrefix(t('explore.queue.title')));
  await capture('build-queue-empty');
  await app.press(t('common.back'));
  await app.press(matchPrefix('Star Wars'));
  await app.press(t('explore.filters.owned'));
  await capture('theme-none-owned');
});
