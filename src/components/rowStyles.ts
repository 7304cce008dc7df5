import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';

/** The layout of a row that starts with a picture. */
export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  /** Added to `row` when buttons follow it, which have their own padding. */
  beforeActions: { flex: 1, paddingRight: 0 },
});
