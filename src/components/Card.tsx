import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { createThemedStyles, DarkThemeScope } from '../theme/ThemeContext';
import { GRADIENTS, radius, spacing } from '../theme/tokens';

/** `card` is the bare surface, for a Touchable that looks like a card. */
export const useCardStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: 14, gap: spacing.md },
  joinedAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  divider: { height: 1, backgroundColor: colors.border },
  hero: { borderRadius: radius.hero, padding: spacing.lg, overflow: 'hidden' },
}));

export function Card({ style, ...props }: ViewProps) {
  const styles = useCardStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useCardStyles();
  return (
    <View style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Draws one row of a virtualized list so that the rows together look like a RowGroup. */
export function GroupedRow({ isFirst, isLast, style, children }: PropsWithChildren<GroupedRowProps>) {
  const styles = useCardStyles();
  return (
    <View style={[styles.card, !isFirst && styles.joinedAbove, !isLast && styles.joinedBelow, style]}>
      {children}
    </View>
  );
}

interface HeroCardProps {
  gradient?: keyof typeof GRADIENTS;
  style?: StyleProp<ViewStyle>;
}

export function HeroCard({ gradient = 'navy', style, children }: PropsWithChildren<HeroCardProps>) {
  const styles = useCardStyles();
  return (
    <LinearGradient colors={GRADIENTS[gradient]} start={[0, 0]} end={[1, 1]} style={[styles.hero, style]}>
      <DarkThemeScope>{children}</DarkThemeScope>
    </LinearGradient>
  );
}
