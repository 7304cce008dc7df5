import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button, TextButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Stack';
import { getProductSummary, type ScannedProduct } from '../../domain/batchScan';
import { useAppContext } from '../../hooks/useAppContext';
import { useSaveBatch, useUndoBatchAdditions } from '../../hooks/useBatchScan';
import { useCollections, useDefaultCollection } from '../../hooks/useCollections';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useWishes } from '../../hooks/useOwnership';
import { useAddToWishlist } from '../../hooks/useWishlist';
import type { BatchAdditions } from '../../services/scan/saveBatch';
import { spacing } from '../../theme/tokens';

/** Adds or wishlists `product` with one tap. The collection that wishes for it is preselected. */
export function QuickAddActions({ product, newItemId }: { product: ScannedProduct; newItemId: string }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { haptics } = useAppContext();
  const { data: collections = [] } = useCollections();
  const defaultCollection = useDefaultCollection();
  const { data: wishes } = useWishes(getProductSummary(product).number);
  const saveBatch = useSaveBatch();
  const undoAdditions = useUndoBatchAdditions();
  const addToWishlist = useAddToWishlist();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [additions, setAdditions] = useState<BatchAdditions | null>(null);

  const collectionId = chosenId ?? wishes?.[0]?.collectionId ?? defaultCollection?.id;
  const collection = collections.find(({ id }) => id === collectionId);
  if (!collection || !wishes) return null;
  if (additions) {
    return (
      <Column gap="none">
        <Banner icon="check" color="success" title={t('items.editor.added', { name: collection.name })} />
        <TextButton
          label={t('common.undo')}
          onPress={() => undoAdditions.run(additions, () => setAdditions(null))}
        />
      </Column>
    );
  }

  const catalogSet = product.kind === 'set' ? product.match.catalogSet : null;
  const isWished = wishes.some((wish) => wish.collectionId === collection.id);

  const addProduct = () => {
    // Fulfilling the wish removes it, which would change the preselection.
    setChosenId(collection.id);
    const entries = [{ id: newItemId, product, ownedCopy: null }];
    saveBatch.run({ collectionId: collection.id, locationId: null, entries }, (result) => {
      haptics.playFeedback('success');
      setAdditions(result);
    });
  };

  return (
    <Column gap="sm">
      {collections.length > 1 && (
        <Row wraps gap="none" style={{ columnGap: spacing.sm }}>
          {collections.map(({ id, name }) => (
            <Chip key={id} label={name} isSelected={id === collection.id} onPress={() => setChosenId(id)} />
          ))}
        </Row>
      )}
      <Row wraps>
        {catalogSet && (
          <Button
            fills
            variant="secondary"
            icon={isNarrow ? undefined : 'heart'}
            label={t('add.shop.wish')}
            isDisabled={isWished}
            onPress={() => addToWishlist.run({ catalogSet, collectionId: collection.id })}
          />
        )}
        <Button
          fills
          icon={isNarrow ? undefined : 'plus'}
          label={t('common.add')}
          isBusy={saveBatch.isPending}
          onPress={addProduct}
        />
      </Row>
    </Column>
  );
}
