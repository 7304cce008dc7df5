import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollBody } from '../../components/Screen';
import type { BackupRefusal } from '../../services/backup/extractBackup';

interface BackupProblemProps {
  problem: BackupRefusal | 'failed';
  actionLabel: string;
  onAction: () => void;
}

export function BackupProblem({ problem, actionLabel, onAction }: BackupProblemProps) {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState
        icon="exclamation-triangle"
        iconColor="danger"
        title={t(`backup.problems.${problem}.title`)}
        message={`${t(`backup.problems.${problem}.message`)} ${t('common.errors.dataIsSafe')}`}
      >
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </ScrollBody>
  );
}
