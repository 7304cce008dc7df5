import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';

interface FindOverlayProps {
  query: string;
  /** The query to which `children` belong. Undefined when they show a loading or error state. */
  loadedQuery: string | undefined;
}

/** Covers the content of a FindScope with results. It stays invisible until it has those of a query that is not blank. */
export function FindOverlay({ query, loadedQuery, children }: PropsWithChildren<FindOverlayProps>) {
  const styles = useStyles();
  const isHidden = query === '' || loadedQuery === '';
  return (
    <View aria-hidden={isHidden} style={[styles.overlay, isHidden && styles.hidden]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
