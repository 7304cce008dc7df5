import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { getTint, type ColorName } from '../theme/palettes';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label?: string;
  icon?: IconName;
  color?: ColorName;
}

export function Badge({ label, icon, color = 'textMuted' }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors, color) }]}>
      {icon && <Icon name={icon} size={10} color={color} />}
      {!!label && (
        <AppText variant="captionStrong" color={color} style={styles.label}>
          {label}
        </AppText>
      )}
    </View>
  );
}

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
