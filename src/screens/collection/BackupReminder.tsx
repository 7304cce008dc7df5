import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { useIsBackupDue, useUserDataCounts } from '../../hooks/useBackup';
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
  const isDue = useIsBackupDue();
  if (!isDue || !counts) return null;

  const message = lastBackupAt
    ? joinDetails([
        t('backup.reminder.last', { date: formatDate(lastBackupAt) }),
        !isNarrow && t('backup.changes', { count: counts.changedItemCount }),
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
