import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/ThemeContext';
import { applyOpacity } from '../theme/palettes';
import { radius, spacing, typography } from '../theme/tokens';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column } from './Stack';
import { useAnnouncement } from './accessibility';

interface InputBoxProps extends TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

function InputBox({ leading, trailing, isInvalid, onFocus, onBlur, style, ...props }: InputBoxProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        // Android paints the selection with this color as it is, and iOS makes it translucent.
        selectionColor={Platform.OS === 'android' ? applyOpacity(colors.accent, 0.35) : colors.accent}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

export interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid'> {
  label: string;
  errorMessage?: string | null;
}

export function TextField({ label, errorMessage, ...props }: TextFieldProps) {
  return (
    <Column gap="xs">
      <FieldLabel label={label} />
      <InputBox accessibilityLabel={label} isInvalid={!!errorMessage} {...props} />
      {!!errorMessage && <FieldError message={errorMessage} />}
    </Column>
  );
}

/** A screen reader skips it, because the control carries the same label. */
export function FieldLabel({ label }: { label: string }) {
  return (
    <AppText variant="labelStrong" color="textMuted" aria-hidden>
      {label}
    </AppText>
  );
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="label" color="danger">
      {message}
    </AppText>
  );
}

interface SearchFieldProps extends Omit<InputBoxProps, 'isInvalid' | 'leading'> {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A Clear button replaces `trailing` while the field has text. */
export function SearchField({ label, trailing, value, onChangeText, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const clearButton = (
    <IconButton
      isPlain
      icon="times-circle"
      accessibilityLabel={t('common.clear')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <InputBox
      accessibilityLabel={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={15} color="textMuted" />}
      trailing={<View style={styles.searchButton}>{value === '' ? trailing : clearButton}</View>}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The button's touch target already has space around its icon.
  searchButton: { marginLeft: -10 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // The box draws the focus ring, so the input draws none.
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
