import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';

/** Keeps its screen open, so that no edit or second operation overlaps the one in progress. */
export function BackupProgress({ title, fraction }: { title: string; fraction: number }) {
  const { t } = useTranslation();
  usePreventRemove(true, () => undefined);
  return (
    <EmptyState icon="hourglass-half" title={title} message={t('backup.keepOpen')}>
      <ProgressBar fraction={fraction} accessibilityLabel={title} />
    </EmptyState>
  );
}
