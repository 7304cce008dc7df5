import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import type { OwnedBuildState } from '../../domain/item';
import type { ItemFilter } from '../../domain/itemList';
import { useThemes } from '../../hooks/useCatalog';
import { useRootThemeCounts } from '../../hooks/useItems';

const BUILD_STATE_CHIPS: readonly OwnedBuildState[] = ['built', 'sealed', 'disassembled', 'storage'];

interface FilterChipsProps {
  collectionId: string | undefined;
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}

function ThemeFilterSheet({ collectionId, filter, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const { data: themeCounts = [] } = useRootThemeCounts({ collectionId });
  const toOption = (title: string, themeId?: number, value?: string) => ({
    title,
    value,
    isSelected: filter.themeId === themeId,
    onPress: () => onChange({ ...filter, kind: undefined, themeId }),
  });
  return (
    <OptionSheet
      title={t('common.theme')}
      options={[
        toOption(t('collection.filters.allThemes')),
        ...themeCounts.map(({ name, themeId, setCount }) =>
          toOption(name, themeId, t('common.setCount', { count: setCount })),
        ),
      ]}
    />
  );
}

/** The set filters combine. "Minifigures" excludes them, since a loose figure has no state, theme or checklist. */
export function FilterChips(props: FilterChipsProps) {
  const { filter, onChange } = props;
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { data: themes } = useThemes();
  const changeSetFilter = (changes: ItemFilter) => onChange({ ...filter, kind: undefined, ...changes });

  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        isSelected={!Object.values(filter).some(Boolean)}
        onPress={() => onChange({})}
      />
      {BUILD_STATE_CHIPS.map((buildState) => {
        const isSelected = !!filter.buildStates?.includes(buildState);
        return (
          <Chip
            key={buildState}
            label={t(`common.buildState.${buildState}`)}
            isSelected={isSelected}
            onPress={() => changeSetFilter({ buildStates: isSelected ? undefined : [buildState] })}
          />
        );
      })}
      <Chip
        label={themes?.find(({ id }) => id === filter.themeId)?.name ?? t('common.theme')}
        trailingIcon="chevron-down"
        isSelected={filter.themeId !== undefined}
        onPress={() => openSheet(<ThemeFilterSheet {...props} />)}
      />
      <Chip
        label={t('collection.filters.minifigs')}
        isSelected={filter.kind === 'minifig'}
        onPress={() => onChange(filter.kind ? {} : { kind: 'minifig' })}
      />
      <Chip
        label={t('collection.filters.missingMinifigs')}
        isSelected={!!filter.hasMissingMinifigs}
        onPress={() => changeSetFilter({ hasMissingMinifigs: !filter.hasMissingMinifigs })}
      />
    </ChipRow>
  );
}
