import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { countAllItems } from '../../domain/backupFormat';
import { isBackupDue } from '../../domain/backupReminder';
import { useUserDataCounts } from '../../hooks/useBackup';
import { useClockValue } from '../../hooks/useClock';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useFormatters, useSetting } from '../../hooks/useSettings';
import { joinDetails } from '../../i18n/descriptions';
import { spacing } from '../../theme/tokens';

export function BackupReminder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const lastBackupAt = useSetting('lastBackupAt');
  const { data: counts } = useUserDataCounts();
  const changedItemCount = counts?.changedItemCount ?? 0;
  const itemCount = counts ? countAllItems(counts) : 0;
  const isDue = useClockValue(({ getCurrentTime }) =>
    isBackupDue({ lastBackupAt, changedItemCount, itemCount }, getCurrentTime()),
  );
  if (!isDue) return null;

  const message = lastBackupAt
    ? joinDetails([
        t('backup.reminder.last', { date: formatDate(lastBackupAt) }),
        !isNarrow && t('backup.changes', { count: changedItemCount }),
      ])
    : t('backup.reminder.never');
  return (
    <View style={{ paddingVertical: spacing.xs }}>
      <Banner
        icon="shield-alt"
        title={t('backup.reminder.title')}
        message={message}
        actionLabel={t('backup.reminder.action')}
        onPress={() => navigation.navigate('Backup')}
      />
    </View>
  );
}
