import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ScrollBody } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { CatalogSetRow } from '../../components/items/CatalogSetRow';
import { useSetNumberKeyboard } from '../../components/scanner/useSetNumberKeyboard';
import type { NumberRejection } from '../../domain/scanResult';
import { cleanSetNumberInput } from '../../domain/setNumber';
import { useSetSearch } from '../../hooks/useCatalogSearch';
import type { NewItemDefaults } from '../../services/items/itemForm';
import { ManualEntryRows } from './ManualEntryRows';
import { useAddLookup } from './useAddLookup';

const MIN_SUGGESTION_INPUT_LENGTH = 3;
const MAX_SUGGESTION_COUNT = 4;

interface NumberTabProps {
  options: NewItemDefaults;
  input: string;
  onChangeInput: (input: string) => void;
}

function NumberSuggestions({ input, onSelect }: { input: string; onSelect: (setNum: string) => void }) {
  const prefix = cleanSetNumberInput(input).toLowerCase();
  const { data: search } = useSetSearch(prefix.length < MIN_SUGGESTION_INPUT_LENGTH ? '' : prefix);
  const suggestions = (search?.results ?? [])
    .filter(({ setNum }) => setNum.toLowerCase().startsWith(prefix))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;
  return (
    <RowGroup>
      {suggestions.map((listing) => (
        <CatalogSetRow
          key={listing.setNum}
          catalogSet={listing}
          isOwned={listing.isOwned}
          onPress={() => onSelect(listing.setNum)}
        />
      ))}
    </RowGroup>
  );
}

export function NumberTab({ options, input, onChangeInput }: NumberTabProps) {
  const { t } = useTranslation();
  const { handleNumber, notice, result, clearResult } = useAddLookup(options);
  const { inputProps, keyboardSwitch } = useSetNumberKeyboard();
  const [rejection, setRejection] = useState<NumberRejection | null>(null);
  const submitNumber = (number: string) => void handleNumber(number).then(setRejection);

  function changeInput(text: string) {
    onChangeInput(text);
    setRejection(null);
    clearResult();
  }

  return (
    <ScrollBody>
      <TextField
        {...inputProps}
        autoFocus
        label={t('add.number.label')}
        placeholder={t('add.number.placeholder')}
        trailing={keyboardSwitch}
        value={input}
        errorMessage={rejection && t(`add.number.${rejection}`)}
        onChangeText={changeInput}
        onSubmitEditing={() => submitNumber(input)}
      />
      {result ?? (
        <>
          {notice ?? <Button label={t('add.number.submit')} onPress={() => submitNumber(input)} />}
          <NumberSuggestions input={input} onSelect={submitNumber} />
          <ManualEntryRows options={options} typedText={input} />
        </>
      )}
    </ScrollBody>
  );
}
