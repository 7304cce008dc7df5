import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NumberResult } from '../../domain/scanResult';
import { formatSetNumber } from '../../domain/setNumber';
import { useAppContext } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSaveBarcodePairing } from '../../hooks/useBarcodePairings';
import { getTimestamp } from '../../services/AppContext';
import { lookupPairingCandidates } from '../../services/scan/lookupPairingCandidates';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { Sheet } from '../sheets/Sheet';
import { useOpenSheet, useSheetControls } from '../sheets/SheetHost';
import { SetPickerSheet } from './SetPickerSheet';
import { useSetNumberKeyboard } from './useSetNumberKeyboard';

interface BarcodePairingSheetProps {
  barcode: string;
  onPaired: () => void;
  /** Receives a number that the catalog lacks, after the barcode was paired with it. */
  onAddCustomSet?: (setNum: string) => void;
}

/** Asks for the set number of a barcode that the catalog lacks, and stores the pairing. */
export function BarcodePairingSheet({ barcode, onPaired, onAddCustomSet }: BarcodePairingSheetProps) {
  const { t } = useTranslation();
  const context = useAppContext();
  const openSheet = useOpenSheet();
  const { closeSheet } = useSheetControls();
  const lookup = useAsyncAction(lookupPairingCandidates);
  const savePairing = useSaveBarcodePairing();
  const { inputProps, keyboardSwitch } = useSetNumberKeyboard();
  const [input, setInput] = useState('');
  const [failure, setFailure] = useState<Exclude<NumberResult, { kind: 'sets' }> | null>(null);

  function pairBarcode(setNum: string, onDone: (setNum: string) => void = onPaired) {
    savePairing.run({ barcode, setNum, createdAt: getTimestamp(context) }, () => {
      closeSheet();
      onDone(setNum);
    });
  }

  function handleResult(result: NumberResult) {
    if (result.kind !== 'sets') return setFailure(result);
    const [firstSet, secondSet] = result.sets;
    if (firstSet && !secondSet) return pairBarcode(firstSet.setNum);
    openSheet(
      <SetPickerSheet sets={result.sets} reason="variants" onSelect={({ setNum }) => pairBarcode(setNum)} />,
    );
  }

  function changeInput(text: string) {
    setInput(text);
    setFailure(null);
  }

  const submitInput = () => lookup.run(input, handleResult);
  const errorMessage =
    failure?.kind === 'unlisted'
      ? t('add.notice.unlistedTitle', { number: formatSetNumber(failure.setNum) })
      : failure && t(`add.number.${failure.reason}`);

  return (
    <Sheet title={t('add.pairing.title')} subtitle={t('add.pairing.message', { barcode })}>
      <TextField
        {...inputProps}
        autoFocus
        label={t('add.pairing.numberLabel')}
        placeholder={t('add.number.placeholder')}
        trailing={keyboardSwitch}
        value={input}
        errorMessage={errorMessage}
        onChangeText={changeInput}
        onSubmitEditing={submitInput}
      />
      {failure?.kind === 'unlisted' && onAddCustomSet ? (
        <Button
          icon="pen"
          label={t('add.byHand')}
          onPress={() => pairBarcode(failure.setNum, onAddCustomSet)}
        />
      ) : (
        <Button label={t('add.pairing.confirm')} isBusy={savePairing.isPending} onPress={submitInput} />
      )}
      <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
    </Sheet>
  );
}
