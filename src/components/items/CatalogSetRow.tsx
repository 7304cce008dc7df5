import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CatalogSet } from '../../domain/catalog';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { bindNumbersToUnits, describeSet } from '../../i18n/descriptions';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';
import { rowStyles } from '../rowStyles';
import { ItemImage } from './ItemImage';

interface CatalogSetRowProps {
  catalogSet: CatalogSet;
  isOwned?: boolean;
  /** Omits the theme from the details, for a list of one theme. */
  hidesTheme?: boolean;
  /** Controls beside the row's own touch target. */
  actions?: ReactNode;
  onPress: () => void;
}

/** A row for a RowGroup or a GroupedRow. */
export function CatalogSetRow({ catalogSet, isOwned, hidesTheme, actions, onPress }: CatalogSetRowProps) {
  const { t } = useTranslation();
  const ActionStack = useIsNarrowScreen() ? Column : Row;
  const { setNum, name, year, numParts, imageUrl } = catalogSet;
  const themeName = hidesTheme ? null : catalogSet.themeName;
  const details = describeSet(t, { setNum, year, numParts });
  return (
    <Row gap="none">
      <Touchable
        accessibilityLabel={[name, details, themeName, isOwned && t('common.owned')]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onPress()}
        style={[rowStyles.row, actions ? rowStyles.beforeActions : styles.withoutActions]}
      >
        <ItemImage seed={setNum} imageUrl={imageUrl} size={56} />
        <Column fills gap="xs" align="flex-start">
          <AppText variant="bodyStrong" numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {bindNumbersToUnits(details)}
          </AppText>
          {(isOwned || !!themeName) && (
            <Row wraps style={styles.lastLine}>
              {isOwned && <Badge icon="check" color="success" label={t('common.owned')} />}
              {!!themeName && (
                <AppText variant="caption" color="textMuted">
                  {themeName}
                </AppText>
              )}
            </Row>
          )}
        </Column>
      </Touchable>
      {!!actions && (
        <ActionStack gap="none" style={styles.actions}>
          {actions}
        </ActionStack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  lastLine: { alignSelf: 'stretch', rowGap: spacing.xs },
  withoutActions: { flex: 1 },
  actions: { paddingRight: spacing.xs },
});
