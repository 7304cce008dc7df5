import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../theme/ThemeContext';
import { getTint, type ColorName } from '../theme/palettes';
import { mapTokens, radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label?: string;
  icon?: IconName;
  color?: ColorName;
}

export function Badge({ label, icon, color = 'textMuted' }: BadgeProps) {
  const tintStyles = useTintStyles();
  return (
    <View style={[styles.badge, tintStyles[color]]}>
      {icon && <Icon name={icon} size={10} color={color} />}
      {!!label && (
        <AppText variant="captionStrong" color={color} style={styles.label}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const useTintStyles = createThemedStyles(({ colors }) =>
  mapTokens(colors, (_value, name) => ({ backgroundColor: getTint(colors, name) })),
);

const styles = StyleSheet.create({
  badge: {
    minHeight: 21,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  label: { fontSize: 11.5 },
});
