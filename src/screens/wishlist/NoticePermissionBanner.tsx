import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { CONTENT_STYLE } from '../../components/Screen';
import { useOpenSystemSettings, usePermission } from '../../hooks/usePermission';
import { spacing } from '../../theme/tokens';

export function NoticePermissionBanner() {
  const { t } = useTranslation();
  const status = usePermission('notifications', { promptsOnMount: false });
  const openSettings = useOpenSystemSettings();
  if (status !== 'denied') return null;
  return (
    <View style={[CONTENT_STYLE, { paddingBottom: spacing.md }]}>
      <Banner
        icon="bell-slash"
        title={t('wishlist.notices.deniedTitle')}
        message={t('wishlist.notices.deniedMessage')}
        actionLabel={t('common.settings')}
        onPress={() => openSettings.run()}
      />
    </View>
  );
}
