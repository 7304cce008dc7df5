import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { ITEM_LAYOUTS, ITEM_SORTS, type ItemLayout, type ItemSort } from '../../domain/itemList';
import { createThemedStyles } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';

const LAYOUT_ICONS = { grid: 'th-large', list: 'list-ul' } as const;

interface CollectionToolbarProps {
  sort: ItemSort;
  layout: ItemLayout;
  onChangeSort: (sort: ItemSort) => void;
  onChangeLayout: (layout: ItemLayout) => void;
  /** Undefined in selection mode. */
  onStartSelection?: () => void;
}

export function CollectionToolbar({
  sort,
  layout,
  onChangeSort,
  onChangeLayout,
  onStartSelection,
}: CollectionToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const sortLabel = t(`collection.sorts.${sort}`);

  function promptSort() {
    const options = ITEM_SORTS.map((option) => ({
      title: t(`collection.sorts.${option}`),
      isSelected: option === sort,
      onPress: () => onChangeSort(option),
    }));
    openSheet(<OptionSheet title={t('collection.sortTitle')} options={options} />);
  }

  return (
    <Row gap="md" style={styles.toolbar}>
      <Touchable
        accessibilityLabel={t('collection.sortedBy', { sort: sortLabel })}
        onPress={promptSort}
        style={styles.sort}
      >
        <Icon name="sort-amount-down" size={13} color="textMuted" />
        <AppText variant="label" color="textMuted" numberOfLines={1}>
          {sortLabel}
        </AppText>
      </Touchable>
      {onStartSelection && <TextButton label={t('common.select')} onPress={onStartSelection} />}
      <Row role="radiogroup" gap="none">
        <View style={styles.track} />
        {ITEM_LAYOUTS.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === layout}
            accessibilityLabel={t(`collection.layouts.${option}`)}
            onPress={() => onChangeLayout(option)}
            style={styles.target}
          >
            <View style={[styles.segment, option === layout && styles.selectedSegment]}>
              <Icon
                name={LAYOUT_ICONS[option]}
                size={13}
                color={option === layout ? 'accentText' : 'textMuted'}
              />
            </View>
          </Touchable>
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: { marginBottom: -spacing.xs },
  sort: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: {
    position: 'absolute',
    top: 7,
    bottom: 7,
    left: 0,
    right: 0,
    borderRadius: radius.tile,
    backgroundColor: colors.track,
  },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  segment: {
    width: 38,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
  },
  selectedSegment: { backgroundColor: colors.surface },
}));
