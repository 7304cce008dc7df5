import { useTranslation } from 'react-i18next';
import { OWNED_BUILD_STATES, type OwnedBuildState } from '../../domain/item';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { BUILD_STATE_APPEARANCE } from '../items/BuildStateBadge';

interface BuildStatePickerProps {
  value: OwnedBuildState;
  onChange: (buildState: OwnedBuildState) => void;
}

export function BuildStatePicker({ value, onChange }: BuildStatePickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasTwoRows = useIsNarrowScreen();
  return (
    <Row role="radiogroup" align="stretch" wraps={hasTwoRows}>
      {OWNED_BUILD_STATES.map((buildState) => {
        const isSelected = buildState === value;
        const label = t(`common.buildState.${buildState}`);
        return (
          <Touchable
            key={buildState}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => !isSelected && onChange(buildState)}
            style={[styles.tile, hasTwoRows && styles.halfWidth, isSelected && styles.selected]}
          >
            <Icon
              name={BUILD_STATE_APPEARANCE[buildState].icon}
              size={17}
              color={isSelected ? 'accentText' : 'textMuted'}
            />
            <AppText variant="captionStrong" color={isSelected ? 'accentText' : 'text'} isCentered>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '21%',
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
    borderRadius: radius.input,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  halfWidth: { flexBasis: '40%' },
  selected: { borderColor: colors.accent },
}));
