import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '../hooks/useAppContext';
import { EmptyState } from './EmptyState';
import { ProgressBar } from './ProgressBar';

/** Prevents leaving its screen, so that no edit overlaps the operation and its result is not lost. */
export function ProgressState({ title, fraction }: { title: string; fraction: number }) {
  const { t } = useTranslation();
  const { haptics } = useAppContext();
  usePreventRemove(true, () => haptics.playFeedback('warning'));
  return (
    <EmptyState icon="hourglass-half" title={title} message={t('backup.keepOpen')}>
      <ProgressBar fraction={fraction} accessibilityLabel={title} />
    </EmptyState>
  );
}
