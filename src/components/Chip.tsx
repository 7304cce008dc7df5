import { createContext, useContext, useRef, type PropsWithChildren } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { createThemedStyles } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const RevealChipContext = createContext<((event: LayoutChangeEvent) => void) | null>(null);

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  trailingIcon?: IconName;
}

export function Chip({ label, isSelected, onPress, trailingIcon }: ChipProps) {
  const styles = useStyles();
  const revealChip = useContext(RevealChipContext);
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      onLayout={(event) => isSelected && revealChip?.(event)}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="labelStrong" color={color} numberOfLines={1}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={10} color={color} />}
      </View>
    </Touchable>
  );
}

/** Scrolls horizontally from edge to edge, inside a parent that has the screen's padding. It starts with the selected chip in view. */
export function ChipRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);

  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const overflowWidth = layout.x + layout.width + spacing.lg - windowWidth;
    if (overflowWidth > 0) scrollViewRef.current?.scrollTo({ x: overflowWidth, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      <RevealChipContext value={revealChip}>{children}</RevealChipContext>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
