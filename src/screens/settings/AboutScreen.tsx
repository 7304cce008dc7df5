import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Wordmark } from '../../components/Brand';
import { RowGroup } from '../../components/Card';
import { Illustration } from '../../components/EmptyState';
import { ScreenHeader, SectionHeader } from '../../components/Headers';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollBody } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { useAppContext } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { spacing } from '../../theme/tokens';

export function AboutScreen() {
  const { t } = useTranslation();
  const { device } = useAppContext();
  const openLink = useAsyncAction(({ links }, url: string) => links.openUrl(url));
  const credits = [
    {
      icon: 'cubes',
      title: 'Rebrickable',
      subtitle: t('settings.about.catalogCredit'),
      url: 'https://rebrickable.com',
    },
    {
      icon: 'landmark',
      title: t('settings.about.centralBank'),
      subtitle: t('settings.about.ratesCredit'),
      url: 'https://www.ecb.europa.eu',
    },
    {
      icon: 'icons',
      title: 'Font Awesome',
      subtitle: t('settings.about.iconsCredit'),
      url: 'https://fontawesome.com',
    },
  ] as const;

  return (
    <Screen>
      <ScreenHeader title={t('settings.about.title')} />
      <ScrollBody>
        <Column align="center" gap="xs" style={{ marginBottom: spacing.sm }}>
          <Illustration name="stack" size={140} />
          <Wordmark fontSize={32} />
          <AppText variant="label" color="textMuted">
            {t('settings.about.version', { version: device.appVersion })}
          </AppText>
        </Column>
        <Banner
          icon="lock"
          color="success"
          title={t('settings.about.privacyTitle')}
          message={t('settings.about.privacyMessage')}
        />

        <SectionHeader title={t('settings.about.credits')} />
        <RowGroup>
          {credits.map(({ url, ...row }) => (
            <ListRow
              key={url}
              {...row}
              iconColor="info"
              trailing={<Icon name="external-link-alt" size={12} color="textMuted" />}
              onPress={() => openLink.run(url)}
            />
          ))}
        </RowGroup>
        <AppText variant="caption" color="textMuted">
          {t('settings.about.estimates')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('settings.about.trademark')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
