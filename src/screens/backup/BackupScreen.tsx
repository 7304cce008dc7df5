import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button, TextButton } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { CountGrid } from '../../components/CountGrid';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/Headers';
import { ProgressState } from '../../components/ProgressState';
import { QueryView } from '../../components/QueryView';
import { BottomBar, Screen, ScrollBody } from '../../components/Screen';
import { SummaryBody } from '../../components/SummaryBody';
import { useCreateBackup, useIsBackupDue, useLastBackupText, useUserDataCounts } from '../../hooks/useBackup';
import { useSetting } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';
import type { BackupRequest, BackupResult } from '../../services/backup/createBackup';
import { BackupProblem } from './BackupProblem';

function LastBackupBanner({ changedItemCount }: { changedItemCount: number }) {
  const { t } = useTranslation();
  const isDue = useIsBackupDue();
  const lastBackupAt = useSetting('lastBackupAt');
  const lastBackupText = useLastBackupText();
  const isCurrent = lastBackupAt !== null && !isDue;
  return (
    <Banner
      icon={isCurrent ? 'history' : 'exclamation-triangle'}
      color={isCurrent ? 'success' : 'warning'}
      title={lastBackupText}
      message={lastBackupAt === null ? undefined : t('backup.changes', { count: changedItemCount })}
    />
  );
}

function BackupPreview({ onStart }: { onStart: (destination: BackupRequest['destination']) => void }) {
  const { t } = useTranslation();
  const countsQuery = useUserDataCounts();
  return (
    <QueryView query={countsQuery}>
      {(counts) => (
        <>
          <SummaryBody
            icon="shield-alt"
            iconColor="success"
            title={t('backup.introTitle')}
            message={t('backup.introMessage')}
          >
            <LastBackupBanner changedItemCount={counts.changedItemCount} />
            <HeroCard>
              <CountGrid counts={counts} />
            </HeroCard>
          </SummaryBody>
          <BottomBar>
            <Button icon="download" label={t('backup.backUpNow')} onPress={() => onStart('directory')} />
            <TextButton label={t('backup.shareFile')} onPress={() => onStart('shareSheet')} />
          </BottomBar>
        </>
      )}
    </QueryView>
  );
}

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { t } = useTranslation();
  const createBackup = useCreateBackup();
  const [outcome, setOutcome] = useState<BackupResult | { status: 'idle' | 'failed' }>({ status: 'idle' });

  function renderBody() {
    if (createBackup.isPending)
      return <ProgressState title={t('backup.writing')} fraction={createBackup.fraction} />;
    switch (outcome.status) {
      case 'idle':
      case 'cancelled':
        return <BackupPreview onStart={(destination) => createBackup.run(destination, setOutcome)} />;
      case 'saved':
      case 'shared':
        return (
          <ScrollBody>
            <EmptyState
              icon={outcome.status === 'saved' ? 'check' : 'share-alt'}
              iconColor={outcome.status === 'saved' ? 'success' : 'info'}
              title={t(`backup.${outcome.status}.title`)}
              message={t(`backup.${outcome.status}.message`, { fileName: outcome.fileName })}
            >
              <Button label={t('common.done')} onPress={navigation.goBack} />
            </EmptyState>
          </ScrollBody>
        );
      default:
        return (
          <BackupProblem
            problem={outcome.status}
            actionLabel={t('common.retry')}
            onAction={() => setOutcome({ status: 'idle' })}
          />
        );
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} />
      {renderBody()}
    </Screen>
  );
}
