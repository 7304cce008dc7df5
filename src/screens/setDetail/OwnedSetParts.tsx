import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { SectionHeader } from '../../components/Headers';
import { ListRow } from '../../components/ListRow';
import { ValueCard } from '../../components/detail/ValueCard';
import { BuildStateBadge } from '../../components/items/BuildStateBadge';
import { RetirementBadge } from '../../components/items/RetirementBadge';
import type { OwnedSet } from '../../domain/item';
import { useCollectionName } from '../../hooks/useCollectionName';
import { useRestoreOwnedSet } from '../../hooks/useItemDetails';
import { useMarkSetOwned } from '../../hooks/useItemEdits';
import { useFormatters } from '../../hooks/useSettings';
import type { SetDetails } from '../../services/items/itemDetails';
import { showToast } from '../../store/toastStore';
import { useCatalogPrices } from './CatalogSetParts';

export function SetBadges({ details: { ownedSet, catalogSet } }: { details: SetDetails }) {
  const { t } = useTranslation();
  const { buildState, condition, hasBox, hasInstructions } = ownedSet;
  return (
    <>
      <BuildStateBadge buildState={buildState} />
      {buildState === 'wanted' ? (
        <RetirementBadge retireDate={catalogSet?.retireDate ?? null} />
      ) : (
        <>
          <Badge label={t(`common.condition.${condition}`)} />
          <Badge icon={hasBox ? 'check' : 'times'} label={t(hasBox ? 'items.box' : 'items.detail.noBox')} />
          <Badge
            icon={hasInstructions ? 'check' : 'times'}
            label={t(hasInstructions ? 'items.instructions' : 'items.detail.noInstructions')}
          />
        </>
      )}
    </>
  );
}

export function WishCard({ wish }: { wish: OwnedSet }) {
  const { t } = useTranslation();
  const markSetOwned = useMarkSetOwned();
  const restoreOwnedSet = useRestoreOwnedSet();
  const name = useCollectionName(wish.collectionId);
  const confirmOwnership = () =>
    showToast({ message: t('items.editor.added', { name }), onUndo: () => restoreOwnedSet.run(wish) });
  return (
    <>
      <RowGroup>
        <ListRow
          isTitleStrong
          icon="heart"
          iconColor="danger"
          title={t('items.detail.onWishlist')}
          subtitle={name}
        />
      </RowGroup>
      <Button
        icon="check"
        label={t('items.gotIt')}
        onPress={() => markSetOwned.run(wish.id, confirmOwnership)}
      />
    </>
  );
}

export function SetValue({ details: { ownedSet, catalogSet, valuation } }: { details: SetDetails }) {
  const { retailPrice } = useCatalogPrices(catalogSet);
  return valuation && <ValueCard item={ownedSet} valuation={valuation} retailPrice={retailPrice} />;
}

export function SetDates({ ownedSet }: { ownedSet: OwnedSet }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { builtAt, purchaseDate, createdAt } = ownedSet;
  return (
    <>
      <SectionHeader title={t('items.detail.dates')} />
      <RowGroup>
        {!!builtAt && (
          <ListRow icon="calendar-check" title={t('items.builtOn')} value={formatDate(builtAt)} />
        )}
        {!!purchaseDate && (
          <ListRow icon="calendar-day" title={t('items.boughtOn')} value={formatDate(purchaseDate)} />
        )}
        <ListRow icon="calendar-plus" title={t('items.detail.addedOn')} value={formatDate(createdAt)} />
      </RowGroup>
    </>
  );
}
