import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { createThemedStyles, useTheme } from '../theme/ThemeContext';
import type { ColorName } from '../theme/palettes';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = { primary: 'onAccent', secondary: 'text', danger: 'onDangerFill' } as const;

interface ButtonProps {
  /** The visible text and the accessibility label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares a Row equally with its sibling buttons. */
  fills?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  fills,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const color = isDisabled ? 'textMuted' : CONTENT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        fills && styles.filling,
        isNarrow && styles.contentSized,
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : icon && <Icon name={icon} color={color} />}
      <AppText variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface TextButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'> {
  color?: ColorName;
  /** Replaces `label` for a screen reader when several buttons show the same text. */
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  isDisabled,
  color = 'accentText',
  accessibilityLabel,
}: TextButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.textButton}
    >
      <AppText variant="bodyStrong" color={color} isCentered style={styles.textButtonLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'onPress' | 'isDisabled'> {
  icon: IconName;
  accessibilityLabel: string;
  color?: ColorName;
  /** Omits the circle, for use inside a field or a row. */
  isPlain?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  isDisabled,
  color,
  isPlain,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.iconButton, !isPlain && styles.secondary]}
    >
      <Icon name={icon} size={15} color={color ?? (isPlain ? 'textMuted' : 'text')} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  filling: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  // The Row then wraps before a long word overflows.
  contentSized: { flexBasis: 'auto' },
  label: { fontSize: 16 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.buttonBorder },
  danger: { backgroundColor: colors.dangerFill },
  // The label may say what enables the button, so it keeps its contrast.
  disabled: { opacity: 1, backgroundColor: colors.track, borderColor: colors.track },
  textButton: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  textButtonLabel: { fontSize: 14 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
