import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { CatalogMinifig } from '../../domain/catalog';
import { useCopyGroups, useMinifigSeries, useOwnedFigNums } from '../../hooks/useOwnership';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Column, Row } from '../Stack';
import { CopyGroupsBanner } from '../items/DuplicateBanner';
import { ItemImage } from '../items/ItemImage';

function SeriesProgress({ figNum }: { figNum: string }) {
  const { t } = useTranslation();
  const { data: series } = useMinifigSeries(figNum);
  if (!series) return null;
  const counts = { ownedCount: series.ownedFigNums.length, totalCount: series.minifigs.length };
  return (
    <Column gap="sm">
      <Row wraps justify="space-between">
        <AppText variant="labelStrong">{series.name}</AppText>
        <AppText variant="label" color="textMuted">
          {t('add.minifig.progress', counts)}
        </AppText>
      </Row>
      <ProgressBar fraction={counts.ownedCount / counts.totalCount} accessibilityLabel={series.name} />
    </Column>
  );
}

interface MinifigMatchCardProps {
  minifig: CatalogMinifig;
  /** True when the user chose the figure, and false when a sealed box's code named it. */
  isPicked?: boolean;
}

/** Shows whether the figure is owned, and the progress in its series. The children are the actions. */
export function MinifigMatchCard({ minifig, isPicked, children }: PropsWithChildren<MinifigMatchCardProps>) {
  const { t } = useTranslation();
  const { figNum, name, imageUrl } = minifig;
  const { data: copyGroups = [] } = useCopyGroups('minifig', figNum);
  const { data: ownedFigNums } = useOwnedFigNums([figNum]);
  return (
    <>
      <CopyGroupsBanner groups={copyGroups} />
      <Card>
        <Row gap="md">
          <ItemImage kind="minifig" seed={figNum} imageUrl={imageUrl} size={72} />
          <Column fills gap="xs" align="flex-start">
            {!isPicked && (
              <AppText variant="caption" color="textMuted">
                {t('add.minifig.inside')}
              </AppText>
            )}
            <AppText role="heading" variant="section" numberOfLines={3}>
              {name}
            </AppText>
            {ownedFigNums?.length === 1 && <Badge icon="check" color="success" label={t('common.owned')} />}
            {ownedFigNums?.length === 0 && (
              <Badge icon="star" color="info" label={t('add.minifig.notOwned')} />
            )}
          </Column>
        </Row>
        <SeriesProgress figNum={figNum} />
        {children}
      </Card>
    </>
  );
}
