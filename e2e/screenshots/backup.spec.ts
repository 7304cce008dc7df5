import dayjs from 'dayjs';
import { parsePreviewOptions } from '../../dev/preview/previewOptions';
import { matchPrefix } from '../support/AppDriver';
import { defineTour } from '../support/defineTour';
import { chooseFile, downloadFile } from '../support/fileTransfers';
import { openPreview } from '../support/openPreview';

defineTour('backup and restore', { demo: true }, async ({ app, page, t, capture }) => {
  const options = parsePreviewOptions(new URL(page.url()).search);
  await openPreview(page, { ...options, now: dayjs().add(40, 'day').toISOString() });
  await app.press(t('collection.layouts.list'));
  await capture('collection-backup-reminder');
  await app.press(matchPrefix(t('backup.reminder.title')));
  await capture('backup');
  const backupPath = await downloadFile(app, t('backup.backUpNow'));
  await app.getText(t('backup.saved.title')).waitFor();
  await capture('backup-saved');
  await app.press(t('common.done'));

  await app.press(t('common.settings'));
  await app.press(t('backup.restore.title'));
  await capture('restore');
  await chooseFile(app, t('backup.restore.chooseFile'), {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from('not a zip'),
  });
  await app.getText(t('backup.problems.unreadable.title')).waitFor();
  await capture('restore-unreadable');
  await chooseFile(app, t('backup.restore.chooseAnother'), backupPath);
  await app.getControl(t('backup.restore.confirm')).waitFor();
  await capture('restore-preview');
  await app.press(t('backup.restore.confirm'));
  await app.getControl(t('backup.restore.undo')).waitFor();
  await capture('restore-done');
  await app.press(t('backup.restore.undo'));
  await app.getText(t('backup.restore.undoTitle')).waitFor();
  await capture('restore-undo');
});

defineTour('first backup', {}, async ({ app, t, capture }) => {
  await app.press(t('onboarding.skip'));
  await app.press(t('common.settings'));
  await app.press(matchPrefix(t('backup.backUpNow')));
  await capture('backup-first');
  await downloadFile(app, t('backup.shareFile'));
  await app.getText(t('backup.shared.title')).waitFor();
  await capture('backup-shared');
});
