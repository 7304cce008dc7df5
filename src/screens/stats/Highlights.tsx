import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { SectionHeader } from '../../components/Headers';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ItemImage } from '../../components/items/ItemImage';
import { getItemImageProps } from '../../components/items/itemPresentation';
import { useOpenItem } from '../../components/items/useOpenItem';
import { roundMoney } from '../../domain/money';
import type { Stats } from '../../domain/stats';
import { calculateGain } from '../../domain/valuation';
import { useLocationPath } from '../../hooks/useLocations';
import { useFormatters } from '../../hooks/useSettings';
import { joinDetails } from '../../i18n/descriptions';

const PICTURE_SIZE = 48;

function FullestLocationRow({ locationId, itemCount }: NonNullable<Stats['fullestLocation']>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locationPath = useLocationPath(locationId);
  return (
    <ListRow
      isTitleStrong
      leading={<IconTile name="map-marker-alt" size={PICTURE_SIZE} />}
      title={locationPath}
      subtitle={joinDetails([
        t('stats.highlights.fullestLocation'),
        t('common.itemCount', { count: itemCount }),
      ])}
      onPress={() => navigation.navigate('LocationDetail', { locationId })}
    />
  );
}

export function Highlights({ highlights, fullestLocation }: Pick<Stats, 'highlights' | 'fullestLocation'>) {
  const { t } = useTranslation();
  const openItem = useOpenItem();
  const { formatAmount } = useFormatters();
  if (highlights.length === 0 && !fullestLocation) return null;

  function describeMetric({ kind, item, year, paid, value }: Stats['highlights'][number]) {
    if (kind === 'largest') return t('common.pieceCount', { count: item.numParts ?? 0 });
    if (kind === 'oldest') return year;
    const amount = kind === 'mostValuable' ? value : calculateGain(paid, value);
    return amount && formatAmount(amount.isApproximate ? roundMoney(amount) : amount);
  }

  return (
    <>
      <SectionHeader title={t('stats.highlights.title')} />
      <RowGroup>
        {highlights.map((highlight) => (
          <ListRow
            key={highlight.kind}
            isTitleStrong
            leading={<ItemImage {...getItemImageProps(highlight.item)} size={PICTURE_SIZE} />}
            title={highlight.item.name}
            subtitle={joinDetails([t(`stats.highlights.${highlight.kind}`), describeMetric(highlight)])}
            onPress={() => openItem(highlight.item)}
          />
        ))}
        {fullestLocation && <FullestLocationRow {...fullestLocation} />}
      </RowGroup>
    </>
  );
}
