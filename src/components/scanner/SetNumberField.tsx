import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NumberRejection } from '../../domain/scanResult';
import { IconButton } from '../Button';
import { Column, Row } from '../Stack';
import { FieldError, SearchField } from '../TextField';
import { useSetNumberKeyboard } from './useSetNumberKeyboard';

interface SetNumberFieldProps {
  /** Resolves to the reason for a rejection, or to null when the input was handled. */
  onSubmit: (input: string) => Promise<NumberRejection | null>;
}

/** The typed alternative to a scanner. It clears itself for the next number. */
export function SetNumberField({ onSubmit }: SetNumberFieldProps) {
  const { t } = useTranslation();
  const { inputProps, keyboardSwitch } = useSetNumberKeyboard();
  const [input, setInput] = useState('');
  const [rejection, setRejection] = useState<NumberRejection | null>(null);

  function changeInput(text: string) {
    setInput(text);
    setRejection(null);
  }

  async function submitInput() {
    setInput('');
    const reason = await onSubmit(input);
    setRejection(reason);
    if (reason) setInput(input);
  }

  return (
    <Column gap="xs">
      <Row>
        <Column fills>
          <SearchField
            {...inputProps}
            label={t('add.number.label')}
            placeholder={t('add.number.compactPlaceholder')}
            value={input}
            onChangeText={changeInput}
            onSubmitEditing={() => void submitInput()}
          />
        </Column>
        {keyboardSwitch}
        <IconButton
          icon="arrow-right"
          color="accentText"
          accessibilityLabel={t('add.number.submit')}
          onPress={() => void submitInput()}
        />
      </Row>
      {rejection && <FieldError message={t(`add.number.${rejection}`)} />}
    </Column>
  );
}
