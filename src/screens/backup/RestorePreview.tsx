import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button, TextButton } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { CountGrid } from '../../components/CountGrid';
import { BottomBar } from '../../components/Screen';
import { SummaryBody } from '../../components/SummaryBody';
import { countAllItems, countUserData, hasUserData } from '../../domain/backupFormat';
import { useUserDataCounts } from '../../hooks/useBackup';
import { useFormatters } from '../../hooks/useSettings';
import type { StagedRestore } from '../../services/backup/restoreBackup';

interface RestorePreviewProps {
  staged: StagedRestore;
  onConfirm: () => void;
  onCancel: () => void;
}

export function RestorePreview({ staged: { backup, isUndo }, onConfirm, onCancel }: RestorePreviewProps) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { data: currentCounts } = useUserDataCounts();
  const currentItemCount = currentCounts ? countAllItems(currentCounts) : 0;
  const isDestructive = !!currentCounts && hasUserData(currentCounts);
  return (
    <>
      <SummaryBody
        icon={isUndo ? 'undo' : 'file-archive'}
        iconColor="success"
        title={
          isUndo
            ? t('backup.restore.undoTitle')
            : t('backup.restore.previewTitle', { date: formatLongDate(backup.createdAt) })
        }
        message={t(isUndo ? 'backup.restore.undoMessage' : 'backup.restore.previewMessage')}
      >
        {isDestructive && (
          <Banner
            icon="exclamation-triangle"
            color="warning"
            title={t('backup.restore.warningTitle')}
            message={
              currentItemCount > 0
                ? t('backup.restore.warningMessage', { count: currentItemCount })
                : undefined
            }
          />
        )}
        <HeroCard>
          <CountGrid counts={countUserData(backup.data)} />
        </HeroCard>
      </SummaryBody>
      <BottomBar>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={t(isUndo ? 'backup.restore.undo' : 'backup.restore.confirm')}
          onPress={onConfirm}
        />
        <TextButton
          color="textMuted"
          label={t(isUndo ? 'backup.restore.keep' : 'common.cancel')}
          onPress={onCancel}
        />
      </BottomBar>
    </>
  );
}
