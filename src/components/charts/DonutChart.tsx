import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

const SIZE = 108;
const THICKNESS = 15;
const RADIUS = (SIZE - THICKNESS) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP = 2.5;

interface DonutChartProps {
  segments: readonly { color: string; count: number }[];
}

/** The ring is decorative: a legend beside it gives the numbers. The children go in its center. */
export function DonutChart({ segments, children }: PropsWithChildren<DonutChartProps>) {
  const visibleSegments = segments.filter(({ count }) => count > 0);
  const sumCounts = (end?: number) =>
    visibleSegments.slice(0, end).reduce((sum, { count }) => sum + count, 0);
  const lengthPerCount = CIRCUMFERENCE / sumCounts();
  const gap = visibleSegments.length > 1 ? GAP : 0;
  return (
    <View style={styles.container}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <G transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}>
          {visibleSegments.map(({ color, count }, index) => (
            <Circle
              key={color}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={color}
              strokeWidth={THICKNESS}
              strokeDasharray={[Math.max(1, count * lengthPerCount - gap), CIRCUMFERENCE]}
              strokeDashoffset={-sumCounts(index) * lengthPerCount}
            />
          ))}
        </G>
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
