import { matchPrefix } from '../support/AppDriver';
import { breakDatabase, interceptWorkerMessages } from '../support/breakDatabase';
import { defineTour } from '../support/defineTour';

defineTour('database errors', { demo: true }, async ({ app, page, t, capture }) => {
  await app.getText('Bonsai Tree').waitFor();
  await breakDatabase(page, 'error');
  await app.press(t('common.tabs.stats'));
  await app.getText(t('common.errors.loadTitle')).waitFor();
  await capture('state-load-error');
  await app.press(t('common.tabs.collection'));
  await app.press(matchPrefix('Bonsai Tree'));
  await capture('state-detail-error');

  await page.addInitScript(interceptWorkerMessages, 'error' as const);
  await page.goto(page.url().replace(/demo=true&?/, ''));
  await app.getText(t('common.errors.startTitle')).waitFor();
  await capture('state-startup-error');
});

defineTour('a slow database', { demo: true }, async ({ app, page, t, capture }) => {
  await app.press(t('common.settings'));
  await app.press(matchPrefix(t('backup.backUpNow')));
  await app.getControl(t('backup.shareFile')).waitFor();
  await breakDatabase(page, 'stall');
  await app.press(t('backup.shareFile'));
  await app.getText(t('backup.writing')).waitFor();
  await capture('state-progress');
});

defineTour('a camera that fails', { demo: true, camera: 'broken' }, async ({ app, t, capture }) => {
  await app.press(t('collection.addSet'));
  await app.getText(t('add.scanner.errorTitle')).waitFor();
  await capture('state-camera-error');
});

defineTour('refused notifications', { demo: true, notifications: 'denied' }, async ({ app, t, capture }) => {
  await app.press(matchPrefix(t('common.tabs.wishlist')));
  await app.press(t('wishlist.notices.title'));
  await app.getText(t('wishlist.notices.deniedTitle')).waitFor();
  await capture('state-notifications-denied');
});
