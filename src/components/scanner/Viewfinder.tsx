import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createFrameFilter } from '../../domain/frameFilter';
import { useAppContext } from '../../hooks/useAppContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useIsSheetOpen } from '../sheets/SheetHost';

export interface ViewfinderProps {
  /** Runs once per code. No other code is reported while a returned promise is pending. */
  onCode: (code: string) => void | Promise<void>;
  hint: string;
  /** Keeps the minimum height. Otherwise the viewfinder takes the free space of its parent. */
  isCompact?: boolean;
  hasPermission: boolean;
  onCameraError: () => void;
}

export function Viewfinder({ onCode, hint, isCompact, hasPermission, onCameraError }: ViewfinderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scanner, getCurrentTime } = useAppContext();
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  const [isTorchEnabled, setIsTorchEnabled] = useState(false);
  const [frameFilter] = useState(createFrameFilter);
  const isHandlingCodeRef = useRef(false);

  useEffect(() => {
    if (isFocused) frameFilter.restartDelays(getCurrentTime().getTime());
  }, [isFocused, frameFilter, getCurrentTime]);

  function handleFrame(code: string) {
    const isPaused = isSheetOpen || isHandlingCodeRef.current;
    if (!frameFilter.acceptFrame(code, getCurrentTime().getTime(), isPaused)) return;
    const pendingResult = onCode(code);
    if (!pendingResult) return;
    isHandlingCodeRef.current = true;
    void pendingResult.finally(() => (isHandlingCodeRef.current = false));
  }

  return (
    <View style={[styles.panel, !isCompact && styles.growingPanel]}>
      {hasPermission && isFocused && (
        <View style={StyleSheet.absoluteFill}>
          <scanner.CameraScanner
            isTorchEnabled={isTorchEnabled}
            onCodeDetected={handleFrame}
            onCameraError={onCameraError}
          />
        </View>
      )}
      <View style={styles.overlay}>
        <View style={styles.frameArea}>
          <View style={styles.frame} />
        </View>
        <View style={styles.hint}>
          <AppText variant="label" isCentered>
            {hint}
          </AppText>
        </View>
      </View>
      <Touchable
        role="switch"
        aria-checked={isTorchEnabled}
        accessibilityLabel={t('add.scanner.torch')}
        onPress={() => setIsTorchEnabled(!isTorchEnabled)}
        style={[styles.torch, isTorchEnabled && styles.enabledTorch]}
      >
        <Icon name="bolt" color={isTorchEnabled ? 'onAccent' : 'text'} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { borderRadius: radius.hero, overflow: 'hidden', backgroundColor: colors.surface },
  growingPanel: { flexGrow: 1 },
  overlay: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, padding: spacing.md, pointerEvents: 'none' },
  // The padding keeps the frame clear of the torch button.
  frameArea: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    justifyContent: 'center',
    paddingHorizontal: MIN_TOUCH_SIZE + spacing.sm,
  },
  frame: {
    flexGrow: 1,
    minHeight: 104,
    maxHeight: 144,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.button,
    backgroundColor: colors.backdrop,
  },
  torch: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.backdrop,
  },
  enabledTorch: { backgroundColor: colors.accent },
}));
