import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { createThemedStyles } from '../../theme/ThemeContext';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { useSheetControls } from './SheetHost';

const TIMING = { duration: 220 };
const DOUBLE_TAP_INTERVAL_MS = 300;
const DISMISS_DISTANCE = 80;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Gives the children a fixed, tall area and no ScrollView, for a SheetList. */
  hasOwnList?: boolean;
  /** Runs when the user closes the sheet by its backdrop, a drag or the back button. */
  onDismiss?: () => void;
}

/** Pads the end of a sheet's content, so that a long list scrolls under the home indicator and ends above it. */
export function useSheetBottomPadding() {
  return { paddingBottom: useSafeAreaInsets().bottom + spacing.lg };
}

export function Sheet({
  title,
  subtitle,
  footer,
  hasOwnList,
  onDismiss,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = useSheetBottomPadding();
  const { height } = useWindowDimensions();
  const { isClosing, isTopmost, closeSheet, removeSheet } = useSheetControls();
  const offset = useSharedValue(height);

  const [isOpening, setIsOpening] = useState(true);

  function dismissSheet() {
    closeSheet();
    onDismiss?.();
  }

  useBackButton(isTopmost ? dismissSheet : null);

  // The backdrop is disabled at first, or the second tap of a double tap would close the sheet again.
  useEffect(() => {
    const timeout = setTimeout(() => setIsOpening(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);

  // A sheet that another one covers slides away, and returns when that one closes.
  useEffect(() => offset.set(withTiming(isTopmost ? 0 : height, TIMING)), [isTopmost, height, offset]);

  useEffect(() => {
    if (!isClosing) return;
    const timeout = setTimeout(removeSheet, TIMING.duration);
    return () => clearTimeout(timeout);
  }, [isClosing, removeSheet]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DISTANCE ? dismissSheet() : offset.set(withTiming(0, TIMING)),
    );
  const panelPosition = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropOpacity = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropOpacity]}>
        <Pressable
          role="button"
          accessibilityLabel={t('common.close')}
          disabled={isOpening}
          onPress={dismissSheet}
          style={styles.backdrop}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={dismissSheet}
        style={[styles.panel, hasOwnList && styles.tallPanel, !!footer && bottomPadding, panelPosition]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <AppText role="heading" variant="heading" numberOfLines={3}>
              {title}
            </AppText>
            {!!subtitle && <AppText color="textMuted">{subtitle}</AppText>}
          </View>
        </GestureDetector>
        {hasOwnList ? (
          <View style={[styles.content, styles.list]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={[styles.content, !footer && bottomPadding]}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={[styles.content, children ? styles.footer : null]}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tallPanel: { height: 640 },
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  handle: {
    width: 38,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.switchTrack,
  },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  list: { flex: 1 },
  footer: { paddingTop: spacing.lg },
}));
