import { createThemedStyles } from '../theme/ThemeContext';
import { applyOpacity } from '../theme/palettes';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useBottomInset } from './Screen';
import { Touchable } from './Touchable';

const SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + 2 * spacing.lg;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  showsLabel?: boolean;
  onPress: () => void;
}

export function FloatingButton({ icon, label, showsLabel, onPress }: FloatingButtonProps) {
  const styles = useStyles();
  const bottom = useBottomInset() + spacing.lg;
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.button, showsLabel && styles.extended, { bottom }]}
    >
      <Icon name={icon} size={showsLabel ? 16 : 20} color="onAccent" />
      {showsLabel && (
        <AppText variant="bodyStrong" color="onAccent">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    minWidth: SIZE,
    height: SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 18px ${applyOpacity(colors.accent, 0.4)}`,
  },
  extended: { paddingHorizontal: spacing.xl },
}));
