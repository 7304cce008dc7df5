import { Text, type TextProps } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import type { ColorName } from '../theme/palettes';
import { typography, type TextVariant } from '../theme/tokens';

export const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', color = 'text', isCentered, style, ...props }: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
