import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { LOCATION_ICONS, type LocationIcon } from '../../../domain/location';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius } from '../../../theme/tokens';

export function IconPicker({
  icon,
  onChange,
}: {
  icon: LocationIcon;
  onChange: (icon: LocationIcon) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('locations.form.icon')} gap="none" wraps style={styles.grid}>
      {LOCATION_ICONS.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === icon}
          accessibilityLabel={t(`locations.icons.${option}`)}
          onPress={() => onChange(option)}
          style={styles.target}
        >
          <View style={[styles.tile, option === icon && styles.selected]}>
            <Icon name={option} color={option === icon ? 'onAccent' : 'textMuted'} />
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const TILE_MARGIN = 3;

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { margin: -TILE_MARGIN },
  target: { width: '16.66%', height: MIN_TOUCH_SIZE + TILE_MARGIN, padding: TILE_MARGIN },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
