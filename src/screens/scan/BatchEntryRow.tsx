import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ItemImage } from '../../components/items/ItemImage';
import { getProductSummary, type BatchDestination, type BatchEntry } from '../../domain/batchScan';
import { formatSetNumber } from '../../domain/setNumber';
import { useLocationPath } from '../../hooks/useLocations';
import { useWishes } from '../../hooks/useOwnership';
import { joinDetails } from '../../i18n/descriptions';

const STATUS_BADGES = {
  new: { icon: 'plus', color: 'success' },
  fromWishlist: { icon: 'heart', color: 'success' },
  movesFrom: { icon: 'arrow-right', color: 'info' },
  alreadyHere: { icon: 'check', color: 'textMuted' },
} as const;

interface BatchEntryRowProps {
  entry: BatchEntry;
  destination: BatchDestination;
  onRemove: () => void;
}

export function BatchEntryRow({ entry: { product, ownedCopy }, destination, onRemove }: BatchEntryRowProps) {
  const { t } = useTranslation();
  const { kind, number, name, imageUrl } = getProductSummary(product);
  const path = useLocationPath(ownedCopy?.locationId ?? null);
  const { data: wishes = [] } = useWishes(number);

  function getStatus(): keyof typeof STATUS_BADGES {
    if (ownedCopy) return ownedCopy.locationId === destination.locationId ? 'alreadyHere' : 'movesFrom';
    return wishes.some(({ collectionId }) => collectionId === destination.collectionId)
      ? 'fromWishlist'
      : 'new';
  }

  const status = getStatus();
  return (
    <ListRow
      isTitleStrong
      title={name}
      subtitle={joinDetails([
        kind === 'set' ? formatSetNumber(number) : t('common.minifig'),
        t(`add.batch.${status}`, { path }),
      ])}
      leading={<ItemImage kind={kind} seed={number} imageUrl={imageUrl} size={44} />}
      trailing={<Badge {...STATUS_BADGES[status]} />}
      action={
        <IconButton
          isPlain
          icon="times"
          accessibilityLabel={t('add.batch.remove', { name })}
          onPress={onRemove}
        />
      }
    />
  );
}
