import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { AmountCard } from '../../components/detail/AmountCard';
import { getRetailPrice, type CatalogSet } from '../../domain/catalog';
import { convertMoney } from '../../domain/money';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useExchangeRates } from '../../hooks/useCatalog';
import { useSetting } from '../../hooks/useSettings';
import { openInstructions, type CatalogSetDetails } from '../../services/items/itemDetails';
import { showToast } from '../../store/toastStore';
import { MinifigSection, MinifigTileContent, useMinifigTileStyles } from './MinifigTile';

/** Returns the catalog's amounts in the display currency. */
export function useCatalogPrices(catalogSet: CatalogSet | null) {
  const currency = useSetting('currency');
  const { data: rates = {} } = useExchangeRates();

  function convertEstimate(cents: number | null = null) {
    const amount = cents === null ? null : convertMoney({ cents, currency: 'USD' }, currency, rates);
    return amount && { ...amount, isApproximate: true };
  }

  return {
    retailPrice: catalogSet && getRetailPrice(catalogSet.retailPriceCents, currency, rates),
    sealedEstimate: convertEstimate(catalogSet?.resaleSealedUsdCents),
    usedEstimate: convertEstimate(catalogSet?.resaleUsedUsdCents),
  };
}

export function CatalogPrices({ catalogSet }: { catalogSet: CatalogSet }) {
  const { t } = useTranslation();
  const { retailPrice, sealedEstimate, usedEstimate } = useCatalogPrices(catalogSet);
  const columns = [
    { label: t('items.value.retail'), amount: retailPrice },
    { label: t('items.value.resaleSealed'), amount: sealedEstimate },
    { label: t('items.value.resaleUsed'), amount: usedEstimate },
  ].filter(({ amount }) => amount !== null);
  return columns.length > 0 && <AmountCard columns={columns} />;
}

export function CatalogMinifigs({ minifigs }: { minifigs: CatalogSetDetails['catalogMinifigs'] }) {
  const styles = useMinifigTileStyles();
  const tiles = minifigs.map((minifig) => (
    <View key={minifig.figNum} accessible style={styles.tile}>
      <MinifigTileContent minifig={minifig} />
      {minifig.quantity > 1 && (
        <AppText variant="captionStrong" color="textMuted">
          × {minifig.quantity}
        </AppText>
      )}
    </View>
  ));
  return <MinifigSection tiles={tiles} />;
}

export function InstructionsButton({
  setNum,
  variant,
}: {
  setNum: string;
  variant: 'primary' | 'secondary';
}) {
  const { t } = useTranslation();
  const openPage = useAsyncAction(openInstructions);

  function handlePress() {
    openPage.run(setNum, (result) => {
      if (result === 'offline') showToast({ message: t('items.detail.needsConnection'), tone: 'error' });
    });
  }

  return (
    <Button fills variant={variant} icon="book-open" label={t('items.instructions')} onPress={handlePress} />
  );
}
