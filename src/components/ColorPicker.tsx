import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ACCENT_HEXES, type AccentHex } from '../domain/settings';
import { ThemeContext } from '../theme/ThemeContext';
import { ACCENTS, getTheme } from '../theme/palettes';
import { MIN_TOUCH_SIZE, radius } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

const COLOR_NAMES = {
  '#F59E0B': 'amber',
  '#EF4444': 'red',
  '#EC4899': 'pink',
  '#8B5CF6': 'violet',
  '#3B82F6': 'blue',
  '#14B8A6': 'teal',
  '#22C55E': 'green',
} as const satisfies Record<AccentHex, string>;

export function ColorPicker({
  colorHex,
  onChange,
}: {
  colorHex: string;
  onChange: (colorHex: AccentHex) => void;
}) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('common.color')} gap="none">
      {ACCENT_HEXES.map((accentHex) => (
        <Touchable
          key={accentHex}
          role="radio"
          aria-checked={accentHex === colorHex}
          accessibilityLabel={t(`common.colors.${COLOR_NAMES[accentHex]}`)}
          onPress={() => onChange(accentHex)}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: ACCENTS[accentHex].accent }]}>
            <ThemeContext value={getTheme(true, accentHex)}>
              {accentHex === colorHex && <Icon name="check" size={13} color="onAccent" />}
            </ThemeContext>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 34,
    height: 34,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
