import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { HeroCard } from '../../components/Card';
import { CountGrid } from '../../components/CountGrid';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import type { IgnoredItemCounts } from '../../domain/import/importFile';
import type { ImportCounts } from '../../domain/import/importPlan';
import type { OpenedFile } from '../../hooks/useImport';
import { joinDetails } from '../../i18n/descriptions';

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

interface ImportSummaryProps {
  openedFile: OpenedFile;
  counts: ImportCounts;
}

export function ImportSummary({ openedFile: { file, fileName }, counts }: ImportSummaryProps) {
  const { ownedSetCount, minifigCount, wishlistSetCount } = counts;
  return (
    <>
      <HeroCard>
        <Column gap="lg">
          <Row gap="md">
            <IconTile name={FORMAT_ICONS[file.format]} />
            <Column fills>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {fileName}
              </AppText>
            </Column>
          </Row>
          <CountGrid counts={{ setCount: ownedSetCount, minifigCount, wishlistSetCount }} />
        </Column>
      </HeroCard>
      {file.format === 'wantList' && <IgnoredItemsBanner {...file.ignoredItemCounts} />}
    </>
  );
}
