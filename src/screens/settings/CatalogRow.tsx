import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { TextButton } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import type { CatalogUpdateResult } from '../../domain/catalogUpdate';
import { useCatalogInfo } from '../../hooks/useCatalog';
import { useCatalogUpdate } from '../../hooks/useCatalogUpdate';
import { useFormatters } from '../../hooks/useSettings';
import { spacing } from '../../theme/tokens';

const MIN_VISIBLE_FRACTION = 0.02;

function UpdateProgress({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  const label = t(fraction === 0 ? 'settings.catalog.checking' : 'settings.catalog.updating');
  return (
    <>
      <ProgressBar fraction={Math.max(fraction, MIN_VISIBLE_FRACTION)} accessibilityLabel={label} />
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </>
  );
}

function UpdateResult({ result }: { result: CatalogUpdateResult }) {
  const { t } = useTranslation();
  if (result.status !== 'failed') {
    return <Banner icon="check-circle" color="success" title={t(`settings.catalog.${result.status}`)} />;
  }
  return (
    <Banner
      icon="exclamation-triangle"
      color="warning"
      title={t('settings.catalog.failed')}
      message={t(`settings.catalog.failure.${result.reason}`)}
    />
  );
}

export function CatalogRow() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: info } = useCatalogInfo();
  const { progress, result, checkNow } = useCatalogUpdate();
  const status =
    progress === null ? result && <UpdateResult result={result} /> : <UpdateProgress fraction={progress} />;

  return (
    <View>
      <ListRow
        icon="sync-alt"
        title={t('settings.catalog.title')}
        subtitle={
          info &&
          t('settings.catalog.status', {
            sets: t('common.setCount', { count: info.setCount }),
            date: formatDate(info.updatedAt),
          })
        }
        action={
          <TextButton
            label={t('settings.catalog.checkNow')}
            isDisabled={progress !== null}
            onPress={checkNow}
          />
        }
      />
      <View aria-live="polite" style={status && styles.status}>
        {status}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
