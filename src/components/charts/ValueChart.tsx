import { useId, useState } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { MonthlyValue } from '../../domain/stats';
import { useTheme } from '../../theme/ThemeContext';

const HEIGHT = 76;
const STROKE_WIDTH = 2.5;

function getMonthNumber(month: string): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7));
}

interface ValueChartProps {
  /** Running totals of at least two months, of which the last is not 0. */
  history: readonly MonthlyValue[];
  accessibilityLabel: string;
}

export function ValueChart({ history, accessibilityLabel }: ValueChartProps) {
  const { colors } = useTheme();
  const gradientId = useId().replace(/\W/g, '');
  const [width, setWidth] = useState(0);

  const monthNumbers = history.map(({ month }) => getMonthNumber(month));
  const firstMonth = Math.min(...monthNumbers);
  const monthCount = Math.max(...monthNumbers) - firstMonth;
  const maxCents = Math.max(...history.map(({ paidCents, valueCents }) => Math.max(paidCents, valueCents)));

  function buildPath(field: 'paidCents' | 'valueCents'): string {
    const points = history.map((point) => {
      const x = ((getMonthNumber(point.month) - firstMonth) / monthCount) * width;
      const y = HEIGHT - STROKE_WIDTH - (point[field] / maxCents) * (HEIGHT - 2 * STROKE_WIDTH);
      return `${x.toFixed(1)} ${y.toFixed(1)}`;
    });
    return `M${points.join(' L')}`;
  }

  const valuePath = buildPath('valueCents');
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.45} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${valuePath} V${HEIGHT} H0 Z`} fill={`url(#${gradientId})`} />
        <Path
          d={buildPath('paidCents')}
          fill="none"
          stroke={colors.textMuted}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
        <Path
          d={valuePath}
          fill="none"
          stroke={colors.accentText}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
