import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/palettes';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton, TextButton } from '../Button';
import { Icon, type IconName } from '../Icon';
import { BottomBar } from '../Screen';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { useItemActions } from './useItemActions';

interface SelectionBarProps {
  ids: readonly string[];
  onSelectAll: () => void;
  onEnd: () => void;
}

export function SelectionBar({ ids, onSelectAll, onEnd }: SelectionBarProps) {
  const { t } = useTranslation();
  const itemActions = useItemActions(ids, onEnd);
  const actions: { icon: IconName; label: string; color?: ColorName; run: () => void }[] = [
    { icon: 'map-marker-alt', label: t('common.location'), run: itemActions.promptLocation },
    { icon: 'layer-group', label: t('common.collection'), run: itemActions.promptCollection },
    { icon: 'cubes', label: t('collection.selection.state'), run: itemActions.promptBuildState },
    { icon: 'star', label: t('collection.selection.condition'), run: itemActions.promptCondition },
    { icon: 'trash', label: t('common.delete'), color: 'danger', run: itemActions.promptDeletion },
  ];

  return (
    <BottomBar>
      <Row gap="xs" style={styles.summary}>
        <IconButton isPlain icon="times" accessibilityLabel={t('collection.selection.end')} onPress={onEnd} />
        <AppText accessibilityLiveRegion="polite" variant="bodyStrong" style={styles.count}>
          {t('collection.selection.count', { count: ids.length })}
        </AppText>
        <TextButton label={t('collection.selection.selectAll')} onPress={onSelectAll} />
      </Row>
      <Row gap="none" wraps style={styles.actions}>
        {actions.map(({ icon, label, color, run }) => (
          <Touchable
            key={icon}
            accessibilityLabel={label}
            disabled={ids.length === 0}
            onPress={() => run()}
            style={styles.action}
          >
            <Icon name={icon} color={color ?? 'accentText'} />
            <AppText variant="captionStrong" color={color} style={styles.actionLabel}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: -spacing.sm, marginLeft: -spacing.md },
  count: { flex: 1 },
  // The actions line up with the tab bar's five columns, unless a large font makes them wrap.
  actions: { marginHorizontal: -spacing.lg },
  action: {
    flexGrow: 1,
    minWidth: '19.5%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  actionLabel: { fontSize: 11 },
});
