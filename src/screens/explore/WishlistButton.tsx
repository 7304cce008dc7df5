import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

/** The app's icon font is solid only, and the outline distinguishes the two states without color. */
const HEART_PATH = 'M12 20.5 4.2 12.7A5.1 5.1 0 0 1 11.4 5.5L12 6.1 12.6 5.5A5.1 5.1 0 0 1 19.8 12.7Z';

interface WishlistButtonProps {
  name: string;
  isWishlisted: boolean;
  onPress: () => void;
}

export function WishlistButton({ name, isWishlisted, onPress }: WishlistButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={t(`explore.actions.${isWishlisted ? 'changeWishlist' : 'addToWishlist'}`, { name })}
      aria-selected={isWishlisted}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Svg width={20} height={20} viewBox="0 0 24 24">
        <Path
          d={HEART_PATH}
          fill={isWishlisted ? colors.danger : 'none'}
          stroke={isWishlisted ? colors.danger : colors.textMuted}
          strokeWidth={2.2}
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
