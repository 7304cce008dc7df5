import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ScreenHeader, SectionHeader } from '../../components/Headers';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { Screen, ScrollBody } from '../../components/Screen';
import { useAppContext } from '../../hooks/useAppContext';
import { useLastBackupText } from '../../hooks/useBackup';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';
import { AppearanceSection } from './AppearanceSection';
import { CatalogRow } from './CatalogRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { device } = useAppContext();
  const updateSettings = useUpdateSettings();
  const lastBackupText = useLastBackupText();
  const isAnalyticsEnabled = useSetting('isAnalyticsEnabled');

  return (
    <Screen>
      <ScreenHeader title={t('common.settings')} />
      <ScrollBody>
        <AppearanceSection />

        <SectionHeader title={t('settings.yourData')} />
        <RowGroup>
          <ListRow
            icon="shield-alt"
            iconColor="success"
            title={t('backup.backUpNow')}
            subtitle={lastBackupText}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            icon="history"
            iconColor="success"
            title={t('backup.restore.title')}
            onPress={() => navigation.navigate('Restore')}
          />
          <ListRow
            icon="file-import"
            iconColor="success"
            title={t('settings.import')}
            onPress={() => navigation.navigate('Import')}
          />
          <ListRow
            icon="file-export"
            iconColor="success"
            title={t('settings.export')}
            onPress={() => navigation.navigate('Export')}
          />
          <ListRow
            icon="barcode"
            iconColor="success"
            title={t('add.pairing.listTitle')}
            onPress={() => navigation.navigate('BarcodePairings')}
          />
        </RowGroup>

        <SectionHeader title={t('settings.catalogAndPrivacy')} />
        <RowGroup>
          <CatalogRow />
          <SwitchRow
            icon="chart-line"
            title={t('settings.analytics')}
            subtitle={t('settings.analyticsHint')}
            isOn={isAnalyticsEnabled}
            onChange={(isOn) => updateSettings({ isAnalyticsEnabled: isOn })}
          />
        </RowGroup>

        <RowGroup>
          <ListRow
            icon="info-circle"
            iconColor="textMuted"
            title={t('settings.about.title')}
            value={device.appVersion}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
