import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import type glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome5Free.json';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { getTint, type ColorName } from '../theme/palettes';
import { radius } from '../theme/tokens';

/** The library types its `name` prop as `any`. */
export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Icons are decorative: the control that contains one carries the label. */
export function Icon({ name, size = 16, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <FontAwesome5 name={name} size={size} color={colors[color]} solid aria-hidden />;
}

export function IconTile({ name, size = 34, color = 'accentText' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: Math.max(radius.tile, size * 0.28),
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: getTint(colors, color),
      }}
    >
      <Icon name={name} size={Math.round(size * 0.42)} color={color} />
    </View>
  );
}
