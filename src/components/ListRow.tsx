import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { bindNumbersToUnits } from '../i18n/descriptions';
import type { ColorName } from '../theme/palettes';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, IconTile, type IconName } from './Icon';
import { SwitchIndicator } from './Indicators';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. Null shows nothing. It must not be a control: use `action` for that. */
  trailing?: ReactNode;
  /** A second control beside the row's own touch target. */
  action?: ReactNode;
  isTitleStrong?: boolean;
  isDestructive?: boolean;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress?: () => void;
}

function RowContent({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  leading,
  isTitleStrong,
  isDestructive,
}: ListRowProps) {
  const titles = (
    <View style={[styles.titles, !value && styles.filling]}>
      <AppText
        variant={isTitleStrong ? 'bodyStrong' : 'body'}
        color={isDestructive ? 'danger' : 'text'}
        numberOfLines={3}
      >
        {title}
      </AppText>
      {!!subtitle && (
        <AppText variant="caption" color="textMuted">
          {bindNumbersToUnits(subtitle)}
        </AppText>
      )}
    </View>
  );
  return (
    <>
      {leading ?? (icon && <IconTile name={icon} color={isDestructive ? 'danger' : iconColor} />)}
      {value ? (
        <View style={styles.text}>
          {titles}
          <AppText
            variant={subtitle ? 'labelStrong' : 'label'}
            color={subtitle ? 'text' : 'textMuted'}
            numberOfLines={2}
          >
            {value}
          </AppText>
        </View>
      ) : (
        titles
      )}
    </>
  );
}

function RowAccessory({ trailing, action, isSelected, onPress }: ListRowProps) {
  if (trailing !== undefined) return trailing;
  if (isSelected !== undefined) return isSelected && <Icon name="check" size={14} color="accentText" />;
  return onPress && !action && <Icon name="chevron-right" size={12} color="textMuted" />;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, action, isSelected, onPress } = props;
  const content = (
    <>
      <RowContent {...props} />
      <RowAccessory {...props} />
    </>
  );
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          accessibilityLabel={[title, value, subtitle].filter(Boolean).join(', ')}
          onPress={() => onPress()}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={props.title}
      accessibilityHint={props.subtitle}
      onPress={() => onChange(!isOn)}
      style={styles.container}
    >
      <View style={styles.row}>
        <RowContent {...props} />
        <SwitchIndicator isOn={isOn} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  filling: { flex: 1 },
  titles: { flexShrink: 1, gap: 2 },
  action: { paddingRight: spacing.md },
});
