import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { MinifigMatchCard } from '../../components/scanner/MinifigMatchCard';
import { useCodeLookup } from '../../components/scanner/useCodeLookup';
import { listItemIds } from '../../database/itemRepository';
import { findCollectibleSet } from '../../database/minifigSeriesRepository';
import type { ScannedProduct } from '../../domain/batchScan';
import type { CatalogMinifig } from '../../domain/catalog';
import type { SetMatch } from '../../domain/scanResult';
import { useAppContext } from '../../hooks/useAppContext';
import { useOpenLocationLink } from '../../hooks/useLocationLinks';
import type { NewItemDefaults } from '../../services/items/itemForm';
import { showToast } from '../../store/toastStore';
import { DuplicateResult } from './DuplicateResult';
import { useEditorNavigation } from './useEditorNavigation';

/** Opens the editor for a match. A duplicate or a sealed box's figure gives a `result` to render. */
export function useAddLookup(options: NewItemDefaults) {
  const { t } = useTranslation();
  const { database } = useAppContext();
  const editors = useEditorNavigation(options);
  const openLocationLink = useOpenLocationLink();
  const [product, setProduct] = useState<ScannedProduct | null>(null);

  async function handleSet(match: SetMatch) {
    const ownedIds = await listItemIds(database, { kind: 'set', number: match.setNum });
    Keyboard.dismiss();
    setProduct(ownedIds.length > 0 ? { kind: 'set', match } : null);
    if (ownedIds.length === 0) editors.openSetMatch(match);
  }

  function handleMinifig(minifig: CatalogMinifig, isPicked: boolean) {
    if (isPicked) editors.openMinifig({ figNum: minifig.figNum });
    else setProduct({ kind: 'minifig', minifig });
  }

  /** A wishlist holds only sets, so the figure's collectible set represents it. */
  async function openMinifigSet({ figNum }: CatalogMinifig) {
    const collectibleSet = await findCollectibleSet(database, figNum);
    if (collectibleSet) editors.openCatalogSet(collectibleSet.setNum);
    else showToast({ message: t('add.minifig.notWishable'), tone: 'error' });
  }

  const { handleCode, handleNumber, notice, clearNotice } = useCodeLookup({
    onSet: handleSet,
    onMinifig: options.isWish ? openMinifigSet : handleMinifig,
    onLocationLabel: openLocationLink,
    onAddCustomSet: (setNum) => editors.openCustomSet({ setNum }),
    onUnresolved: () => setProduct(null),
  });

  function renderProduct() {
    if (!product) return null;
    if (product.kind === 'set') {
      return (
        <DuplicateResult
          match={product.match}
          isWish={options.isWish}
          onAdd={() => editors.openSetMatch(product.match)}
        />
      );
    }
    return (
      <MinifigMatchCard minifig={product.minifig}>
        <Button
          label={t('add.minifig.add')}
          onPress={() => editors.openMinifig({ figNum: product.minifig.figNum })}
        />
      </MinifigMatchCard>
    );
  }

  function clearResult() {
    setProduct(null);
    clearNotice();
  }

  return { handleCode, handleNumber, notice, result: renderProduct(), clearResult };
}
