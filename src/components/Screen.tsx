import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/ThemeContext';
import { MAX_CONTENT_WIDTH, spacing } from '../theme/tokens';
import { StudPattern } from './Brand';

/** Keeps a focused field clear of a BottomBar that sits on the keyboard. */
const FOCUSED_FIELD_OFFSET = 110;

/** Centers content at its maximum width. */
export const COLUMN_STYLE = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;

/** Centers content at its maximum width, with the screen's padding. */
export const CONTENT_STYLE = { ...COLUMN_STYLE, paddingHorizontal: spacing.lg } as const;

/** Returns the height of the home indicator, or 0 above a tab bar, which already clears it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}

interface ScreenProps {
  hasPattern?: boolean;
  /** Lets a hero picture extend under the status bar. */
  isEdgeToEdge?: boolean;
}

export function Screen({ hasPattern, isEdgeToEdge, children }: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, { paddingTop: isEdgeToEdge ? 0 : top, paddingLeft: left, paddingRight: right }]}
    >
      {hasPattern && <StudPattern />}
      {children}
    </View>
  );
}

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollBody({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { paddingBottom }, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Holds a screen's main action below its body, and rises with the keyboard. */
export function BottomBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return (
    <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottomInset }}>
      <View style={[styles.bar, { paddingBottom: bottomInset + spacing.md }]}>
        <View style={styles.barContent}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { ...CONTENT_STYLE, flexGrow: 1, gap: spacing.md },
  bar: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  barContent: { ...CONTENT_STYLE, gap: spacing.sm },
}));
