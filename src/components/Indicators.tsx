import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/ThemeContext';
import { radius } from '../theme/tokens';
import { Icon } from './Icon';

// These only show a state. The Touchable that contains one carries the role and the label.

const THUMB_TRAVEL = 18;

export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.active]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

export function CheckIndicator({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.active]}>
      {isChecked && <Icon name="check" size={11} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 46,
    height: 28,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.switchTrack,
  },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.switchThumb },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
    backgroundColor: colors.surface,
  },
  active: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
