import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/tokens';

const MIN_TILE_WIDTH = 80;

/** Lays out its children in equal columns. By default, `columnCount` follows the screen width and the font size. */
export function TileGrid({ columnCount, children }: PropsWithChildren<{ columnCount?: number }>) {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * spacing.lg + spacing.sm;
  const defaultColumnCount = Math.max(2, Math.floor(gridWidth / (MIN_TILE_WIDTH * fontScale + spacing.sm)));
  // Rounded down, so that the sum of a row's widths never exceeds 100% and wraps.
  const cellWidth = `${Math.floor(10_000 / (columnCount ?? defaultColumnCount)) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (tile) => tile && <View style={[styles.cell, { width: cellWidth }]}>{tile}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
