import { matchPrefix } from '../support/AppDriver';
import { defineTour } from '../support/defineTour';

defineTour('stats', { demo: true }, async ({ app, t, capture }) => {
  await app.press(t('common.tabs.stats'));
  await app.getText(t('stats.topThemes')).waitFor();
  await capture('stats');
  for (const [name, title] of [
    ['stats-top-themes', t('stats.topThemes')],
    ['stats-milestones', t('stats.milestones.title')],
  ] as const) {
    await app.getText(title).evaluate((heading) => heading.scrollIntoView());
    await capture(name);
  }

  await app.press(matchPrefix(t('stats.year.title')));
  await app.press(/^\d{4}$/);
  await capture('year-picker');
  await app.press(String(new Date().getFullYear() - 1));
  await capture('year-summary');
  await app.press(t('common.back'));

  await app.press(t('reports.insurance.title'));
  await capture('insurance');
});

defineTour('stats of a small collection', {}, async ({ app, t, capture }) => {
  await app.press(t('onboarding.skip'));
  await app.press(t('common.tabs.stats'));
  await capture('stats-empty');
  await app.press(t('collection.addSet'));
  await app.scanCode('5702016914719');
  await app.press(t('common.save'));
  await app.press(t('common.done'));
  await capture('stats-one-set');
  await app.press(matchPrefix(t('stats.year.title')));
  await capture('year-summary-one-set');
});

defineTour('sharing', { demo: true }, async ({ app, t, capture }) => {
  await app.press(t('common.share'));
  await capture('share-collection');
  await app.press(t('common.back'));
  await app.press(matchPrefix('Medieval Blacksmith'));
  await app.getText(t('common.edit')).waitFor();
  await app.press(t('common.share'));
  await capture('share-set');
});
