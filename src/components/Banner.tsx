import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { getTint, type ColorName } from '../theme/palettes';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  color?: ColorName;
  /** Makes the whole banner a button, which shows `actionLabel` or else a chevron. */
  onPress?: () => void;
  actionLabel?: string;
}

export function Banner({ icon, title, message, color = 'accentText', onPress, actionLabel }: BannerProps) {
  const { colors } = useTheme();
  const style = [styles.banner, { backgroundColor: getTint(colors, color) }];
  const content = (
    <>
      <Icon name={icon} color={color} />
      <Column fills gap="none">
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {!!message && (
          <AppText variant="caption" color="textMuted" style={styles.message}>
            {message}
          </AppText>
        )}
      </Column>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={[title, message, actionLabel].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={style}
    >
      {content}
      {actionLabel ? (
        <AppText variant="bodyStrong" color={color} style={styles.action}>
          {actionLabel}
        </AppText>
      ) : (
        <Icon name="chevron-right" size={12} color="textMuted" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.button,
  },
  title: { fontSize: 14 },
  message: { marginTop: 2, lineHeight: 17 },
  action: { fontSize: 14, maxWidth: '40%' },
});
