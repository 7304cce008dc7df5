import { StyleSheet, View, type ViewProps } from 'react-native';
import { mapTokens, spacing } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof gapStyles;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the remaining space along the parent's main axis. */
  fills?: boolean;
}

export function Column({ gap = 'md', align, justify, fills, style, ...props }: StackProps) {
  return (
    <View
      style={[
        gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        fills && styles.filling,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wraps,
  style,
  ...props
}: StackProps & { wraps?: boolean }) {
  return <Column gap={gap} align={align} style={[styles.row, wraps && styles.wrapping, style]} {...props} />;
}

const gapStyles = StyleSheet.create(mapTokens({ ...spacing, none: 0 }, (gap) => ({ gap })));

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-around': { justifyContent: 'space-around' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  filling: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
