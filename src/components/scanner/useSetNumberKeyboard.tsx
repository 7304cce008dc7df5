import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput } from 'react-native';
import { TextButton } from '../Button';

/**
 * Returns the props of a set number input, which opens on digits and a hyphen. The iOS keyboard has its own key
 * for letters. Android's keypad has none, so render `keyboardSwitch` beside the input.
 */
export function useSetNumberKeyboard() {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [hasLetters, setHasLetters] = useState(false);
  const isAndroid = Platform.OS === 'android';
  // `numeric` has a minus key, and React Native removes Android's filter that accepts it only as a sign.
  const androidKeyboardType = hasLetters ? 'default' : 'numeric';

  function switchKeyboard() {
    setHasLetters(!hasLetters);
    inputRef.current?.focus();
  }

  return {
    inputProps: {
      ref: inputRef,
      keyboardType: isAndroid ? androidKeyboardType : 'numbers-and-punctuation',
      autoCapitalize: 'none',
      autoCorrect: false,
      returnKeyType: 'go',
      submitBehavior: 'submit',
    } as const,
    keyboardSwitch: isAndroid && (
      <TextButton
        label={hasLetters ? '123' : 'ABC'}
        accessibilityLabel={t(hasLetters ? 'add.number.showDigits' : 'add.number.showLetters')}
        onPress={switchKeyboard}
      />
    ),
  };
}
