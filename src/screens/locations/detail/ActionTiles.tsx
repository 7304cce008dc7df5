import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useCardStyles } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';

interface TileAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function ActionTiles({ actions }: { actions: readonly TileAction[] }) {
  const cardStyles = useCardStyles();
  const isNarrow = useIsNarrowScreen();
  return (
    <Row wraps align="stretch">
      {actions.map(({ icon, label, onPress }) => (
        <Touchable
          key={icon}
          accessibilityLabel={label}
          onPress={() => onPress()}
          style={[cardStyles.card, styles.tile, isNarrow && styles.narrowTile]}
        >
          <Icon name={icon} size={17} color="accentText" />
          <AppText variant="labelStrong" isCentered>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  narrowTile: { flexBasis: '40%', minHeight: MIN_TOUCH_SIZE, flexDirection: 'row' },
});
