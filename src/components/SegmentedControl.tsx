import { View } from 'react-native';
import { createThemedStyles } from '../theme/ThemeContext';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { TAB_ROLE } from './accessibility';

const PADDING = 3;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  role?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onAccent' : 'textMuted';
        return (
          <Touchable
            key={option.value}
            role={role === 'tab' ? TAB_ROLE : role}
            accessibilityLabel={option.label}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            hitSlop={{ top: PADDING, bottom: PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={13} color={color} />}
            <AppText variant="labelStrong" color={color} isCentered style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: PADDING,
    borderRadius: radius.input,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    minHeight: 38,
    minWidth: '22%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.input - PADDING,
  },
  selected: { backgroundColor: colors.accent },
  label: { fontSize: 14 },
}));
