import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import shelfIllustration from '../../assets/images/illustration-shelf.png';
import stackIllustration from '../../assets/images/illustration-stack.png';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import type { ColorName } from '../theme/palettes';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { IconTile, type IconName } from './Icon';
import { Column } from './Stack';

const ILLUSTRATIONS = {
  shelf: { source: shelfIllustration, aspectRatio: 4 / 3 },
  stack: { source: stackIllustration, aspectRatio: 1 },
};

/** `size` is the height. */
export function Illustration({ name, size }: { name: keyof typeof ILLUSTRATIONS; size: number }) {
  const { source, aspectRatio } = ILLUSTRATIONS[name];
  return (
    <Image
      source={source}
      contentFit="contain"
      style={{ width: size * aspectRatio, height: size }}
      aria-hidden
    />
  );
}

interface EmptyStateProps {
  /** An illustration suits a whole empty screen, and an icon suits no results, an error or a result. */
  illustration?: keyof typeof ILLUSTRATIONS;
  icon?: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
}

/** The children are the next actions. */
export function EmptyState({
  illustration,
  icon,
  iconColor,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const isNarrow = useIsNarrowScreen();
  return (
    <Column align="center" justify="center" style={styles.container}>
      {illustration && <Illustration name={illustration} size={isNarrow ? 130 : 210} />}
      {icon && <IconTile name={icon} size={64} color={iconColor} />}
      <AppText role="heading" variant={illustration ? 'title' : 'heading'} isCentered>
        {title}
      </AppText>
      {!!message && (
        <AppText color="textMuted" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {children && <Column style={styles.actions}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  message: { lineHeight: 22 },
  actions: { alignSelf: 'stretch', marginTop: spacing.sm },
});
