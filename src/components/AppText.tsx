import { StyleSheet, Text, type TextProps } from 'react-native';
import { createThemedStyles } from '../theme/ThemeContext';
import type { ColorName } from '../theme/palettes';
import { mapTokens, typography, type TextVariant } from '../theme/tokens';

export const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', color = 'text', isCentered, style, ...props }: AppTextProps) {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyles[variant], colorStyles[color], isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
const variantStyles = StyleSheet.create(mapTokens(typography, (font) => ({ ...font, flexShrink: 1 })));
const useColorStyles = createThemedStyles(({ colors }) => mapTokens(colors, (color) => ({ color })));
