import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showToast, undoToast, useToastStore, type Toast } from '../store/toastStore';
import { createThemedStyles, DarkThemeScope } from '../theme/ThemeContext';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { useAnnouncement } from './accessibility';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 7_000;

/** Clears a BottomBar, or a tab bar with its floating button. */
const BOTTOM_OFFSET = 136;

function ToastView({ toast }: { toast: Toast }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const isError = toast.tone === 'error';
  useAnnouncement(toast.message);

  useEffect(() => {
    const durationMs = toast.onUndo || isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(() => showToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast, isError]);

  return (
    <KeyboardStickyView pointerEvents="box-none" style={[styles.container, { bottom }]}>
      <View style={[styles.toast, !toast.onUndo && styles.passive]}>
        <Icon name={isError ? 'exclamation-circle' : 'check-circle'} color={isError ? 'danger' : 'success'} />
        <AppText variant="labelStrong" numberOfLines={4} style={styles.message}>
          {toast.message}
        </AppText>
        {toast.onUndo && <TextButton label={t('common.undo')} onPress={undoToast} />}
      </View>
    </KeyboardStickyView>
  );
}

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  useEffect(() => () => useToastStore.setState({ toast: null }), []);
  return <DarkThemeScope>{toast && <ToastView toast={toast} />}</DarkThemeScope>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center' },
  toast: {
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.switchTrack,
    backgroundColor: colors.border,
    boxShadow: `0 6px 20px ${colors.backdrop}`,
  },
  passive: { pointerEvents: 'none' },
  message: { marginVertical: 14 },
}));
