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

/** Draws one row of a virtualized list so that the rows together look like a RowGroup. */
export function GroupedRow({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  const styles = useCardStyles();
  const topRadius = isFirst ? radius.card : 0;
  const bottomRadius = isLast ? radius.card : 0;
  const edges = {
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
    borderBottomWidth: isLast ? 1 : 0,
  };
  return <View style={[styles.card, edges]}>{children}</View>;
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
