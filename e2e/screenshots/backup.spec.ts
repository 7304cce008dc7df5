import dayjs from 'dayjs';
import { parsePreviewOptions } from '../../dev/preview/previewOptions';
import { matchPrefix } from '../support/AppDriver';
import { defineTour } from '../support/defineTour';
import { openPreview } from '../support/openPreview';

defineTour('backup and restore', { demo: true }, async ({ app, page, t, capture }) => {
  async function chooseFile(label: string, content: string | Buffer) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.press(label)]);
    await fileChooser.setFiles(
      typeof content === 'string'
        ? content
        : { name: 'backup.zip', mimeType: 'application/zip', buffer: content },
    );
  }

  const options = parsePreviewOptions(new URL(page.url()).search);
  await openPreview(page, { ...options, now: dayjs().add(40, 'day').toISOString() });
  await app.press(t('collection.layouts.list'));
  await capture('collection-backup-reminder');
  await app.press(matchPrefix(t('backup.reminder.title')));
  await capture('backup');
  const [download] = await Promise.all([page.waitForEvent('download'), app.press(t('backup.backUpNow'))]);
  await app.getText(t('backup.saved.title')).waitFor();
  await capture('backup-saved');
  await app.press(t('common.done'));

  await app.press(t('common.settings'));
  await app.press(t('backup.restore.title'));
  await capture('restore');
  await chooseFile(t('backup.restore.chooseFile'), Buffer.from('not a zip'));
  await app.getText(t('backup.problems.unreadable.title')).waitFor();
  await capture('restore-unreadable');
  await chooseFile(t('backup.restore.chooseAnother'), await download.path());
  await app.getControl(t('backup.restore.confirm')).waitFor();
  await capture('restore-preview');
  await app.press(t('backup.restore.confirm'));
  await app.getControl(t('backup.restore.undo')).waitFor();
  await capture('restore-done');
});
