import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemFilter, ItemSummary } from '../../domain/itemList';
import { useRelatedItems } from '../../hooks/useItemDetails';
import { useLocationPath } from '../../hooks/useLocations';
import { joinDetails } from '../../i18n/descriptions';
import { TextButton } from '../Button';
import { RowGroup } from '../Card';
import { SectionHeader } from '../Headers';
import { ItemRow } from '../items/ItemRow';
import { useOpenItem } from '../items/useOpenItem';

const PAGE_SIZE = 10;

function RelatedItemRow({ item }: { item: ItemSummary }) {
  const openItem = useOpenItem();
  const caption = joinDetails([useLocationPath(item.locationId), item.collectionName]);
  return <ItemRow item={item} caption={caption} captionIcon="map-marker-alt" onPress={openItem} />;
}

interface RelatedItemsProps {
  title: string;
  filter: ItemFilter;
  excludedId?: string;
}

/** A section of the items that match `filter`. It renders nothing when there is none. */
export function RelatedItems({ title, filter, excludedId }: RelatedItemsProps) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // One extra row may be the excluded item, and another shows that more exist.
  const { data: matches = [] } = useRelatedItems(filter, visibleCount + 2);
  const items = matches.filter(({ id }) => id !== excludedId);
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {items.slice(0, visibleCount).map((item) => (
          <RelatedItemRow key={item.id} item={item} />
        ))}
        {items.length > visibleCount && (
          <TextButton
            label={t('items.detail.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </>
  );
}
