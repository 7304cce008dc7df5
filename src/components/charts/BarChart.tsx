import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { applyOpacity } from '../../theme/palettes';
import { AppText } from '../AppText';
import { Column, Row } from '../Stack';

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 3;

/** Each bar shows the initial of its label. At least one count must be above 0. */
export function BarChart({ bars }: { bars: readonly { label: string; count: number }[] }) {
  const { colors } = useTheme();
  const maxCount = Math.max(...bars.map(({ count }) => count));
  return (
    <Row
      accessible
      role="img"
      accessibilityLabel={bars.map(({ label, count }) => `${label}: ${count}`).join(', ')}
      align="flex-end"
    >
      {bars.map(({ label, count }) => (
        <Column key={label} fills gap="xs">
          <View
            style={{
              height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT),
              borderRadius: 4,
              backgroundColor: applyOpacity(colors.accent, count === maxCount ? 1 : 0.6),
            }}
          />
          <AppText variant="caption" color="textMuted" isCentered allowFontScaling={false}>
            {label.charAt(0).toUpperCase()}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
