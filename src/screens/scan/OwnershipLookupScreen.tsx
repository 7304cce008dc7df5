import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/Headers';
import { Screen, ScrollBody } from '../../components/Screen';
import { MinifigMatchCard } from '../../components/scanner/MinifigMatchCard';
import { ScannerPanel } from '../../components/scanner/ScannerPanel';
import { SetNumberField } from '../../components/scanner/SetNumberField';
import { useCodeLookup } from '../../components/scanner/useCodeLookup';
import type { ScannedProduct } from '../../domain/batchScan';
import { useAppContext } from '../../hooks/useAppContext';
import { useOpenLocationLink } from '../../hooks/useLocationLinks';
import { useEditorNavigation } from '../add/useEditorNavigation';
import { QuickAddActions } from './QuickAddActions';
import { SetOwnershipResult } from './SetOwnershipResult';

interface Lookup {
  product: ScannedProduct;
  isPicked: boolean;
  /** Created with the lookup, so that adding it twice writes one row. */
  newItemId: string;
}

function LookupResult({ product, isPicked, newItemId }: Lookup) {
  const actions = <QuickAddActions key={newItemId} product={product} newItemId={newItemId} />;
  if (product.kind === 'set') return <SetOwnershipResult match={product.match}>{actions}</SetOwnershipResult>;
  return (
    <MinifigMatchCard minifig={product.minifig} isPicked={isPicked}>
      {actions}
    </MinifigMatchCard>
  );
}

export function OwnershipLookupScreen() {
  const { t } = useTranslation();
  const { createId } = useAppContext();
  const editors = useEditorNavigation();
  const openLocationLink = useOpenLocationLink();
  const [lookup, setLookup] = useState<Lookup | null>(null);

  function showProduct(product: ScannedProduct, isPicked = false) {
    Keyboard.dismiss();
    setLookup({ product, isPicked, newItemId: createId() });
  }

  const { handleCode, handleNumber, notice } = useCodeLookup({
    onSet: (match) => showProduct({ kind: 'set', match }),
    onMinifig: (minifig, isPicked) => showProduct({ kind: 'minifig', minifig }, isPicked),
    onLocationLabel: openLocationLink,
    onAddCustomSet: (setNum) => editors.openCustomSet({ setNum }),
    onUnresolved: () => setLookup(null),
  });

  return (
    <Screen>
      <ScreenHeader isModal title={t('add.shop.title')} />
      <ScrollBody>
        <ScannerPanel isCompact={lookup !== null} hint={t('add.scanner.hint')} onCode={handleCode} />
        <SetNumberField onSubmit={handleNumber} />
        {notice}
        {lookup ? (
          <LookupResult {...lookup} />
        ) : (
          <EmptyState
            icon="shopping-basket"
            title={t('add.shop.introTitle')}
            message={t('add.shop.introMessage')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
