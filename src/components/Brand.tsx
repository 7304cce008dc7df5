import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';

const STUD_PITCH = 40;

export function Wordmark({ fontSize }: { fontSize: number }) {
  const style = { fontSize, letterSpacing: -fontSize * 0.03 };
  return (
    <AppText variant="display" style={style} allowFontScaling={false}>
      Stud
      <AppText variant="display" color="accentText" style={style} allowFontScaling={false}>
        shelf
      </AppText>
    </AppText>
  );
}

/** A faint baseplate behind its siblings. */
export function StudPattern() {
  const { colors } = useTheme();
  const patternId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={STUD_PITCH} height={STUD_PITCH} patternUnits="userSpaceOnUse">
            <Circle cx={STUD_PITCH / 2} cy={STUD_PITCH / 2} r={10} fill={colors.text} fillOpacity={0.035} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
