import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { HeroCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import type { IgnoredItemCounts } from '../../domain/import/importFile';
import type { ImportCounts } from '../../domain/import/importPlan';
import type { OpenedFile } from '../../hooks/useImport';
import { useFormatters } from '../../hooks/useSettings';
import { joinDetails } from '../../i18n/descriptions';

const COUNT_KEYS = ['ownedSetCount', 'wishlistSetCount', 'minifigCount'] as const;

const FORMAT_ICONS = { csv: 'file-csv', xlsx: 'file-excel', wantList: 'file-code' } as const;

function IgnoredItemsBanner({ minifigCount, partCount, otherCount }: IgnoredItemCounts) {
  const { t } = useTranslation();
  const counts = joinDetails([
    minifigCount > 0 && t('common.minifigCount', { count: minifigCount }),
    partCount > 0 && t('importExport.import.partCount', { count: partCount }),
    otherCount > 0 && t('importExport.import.otherCount', { count: otherCount }),
  ]);
  if (counts === '') return null;
  return (
    <Banner
      icon="info-circle"
      color="info"
      title={t('importExport.import.ignoredItems')}
      message={t('importExport.import.ignoredItemCounts', { counts })}
    />
  );
}

export function ImportSummary({
  openedFile: { file, fileName },
  counts,
}: {
  openedFile: OpenedFile;
  counts: ImportCounts;
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <>
      <HeroCard>
        <Column gap="lg">
          <Row gap="md">
            <IconTile name={FORMAT_ICONS[file.format]} />
            <AppText variant="bodyStrong" numberOfLines={2}>
              {fileName}
            </AppText>
          </Row>
          <Row gap="md" wraps>
            {COUNT_KEYS.map((key) => {
              const label = t(`importExport.import.counts.${key}`);
              const count = formatNumber(counts[key]);
              return (
                <View key={key} accessible accessibilityLabel={`${label}: ${count}`} style={styles.count}>
                  <AppText variant="title" color={counts[key] > 0 ? 'text' : 'textMuted'}>
                    {count}
                  </AppText>
                  <AppText variant="label" color="textMuted">
                    {label}
                  </AppText>
                </View>
              );
            })}
          </Row>
        </Column>
      </HeroCard>
      {file.format === 'wantList' && <IgnoredItemsBanner {...file.ignoredItemCounts} />}
    </>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1, minWidth: '27%' } });
