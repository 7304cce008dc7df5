import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { SectionHeader } from '../../components/Headers';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { BUILD_STATE_APPEARANCE } from '../../components/items/BuildStateBadge';
import { CollectionPickerSheet } from '../../components/pickers/CollectionPickerSheet';
import { CurrencyPickerSheet } from '../../components/pickers/CurrencyPickerSheet';
import { OptionSheet, type SheetOption } from '../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import type { ImportField } from '../../domain/import/importFields';
import type { ImportFile } from '../../domain/import/importFile';
import type { ImportOptions } from '../../domain/import/importPlan';
import { BUILD_STATES } from '../../domain/item';
import { useCollections } from '../../hooks/useCollections';
import { getSheet, suggestSheetOptions } from '../../services/import/previewImport';

interface OptionsSectionProps {
  file: ImportFile;
  options: ImportOptions;
  onChange: (changes: Partial<ImportOptions>) => void;
}

export function OptionsSection({ file, options, onChange }: OptionsSectionProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { data: collections = [] } = useCollections();
  const { sheetIndex, collectionId, defaultBuildState, currency, mapping } = options;

  const getDefaultHint = (...fields: ImportField[]) =>
    fields.some((field) => mapping.includes(field))
      ? t('importExport.import.options.defaultHint')
      : undefined;
  const getChoiceProps = (title: string, choices: SheetOption[]) => ({
    title,
    onPress: () => openSheet(<OptionSheet title={title} options={choices} />),
  });

  const sheetChoices = file.sheets.map(({ name }, index) => ({
    title: name,
    isSelected: index === sheetIndex,
    onPress: () => onChange(suggestSheetOptions(file, index)),
  }));
  const buildStateChoices = BUILD_STATES.map((buildState) => ({
    title: t(`common.buildState.${buildState}`),
    icon: BUILD_STATE_APPEARANCE[buildState].icon,
    iconColor: BUILD_STATE_APPEARANCE[buildState].color,
    isSelected: buildState === defaultBuildState,
    onPress: () => onChange({ defaultBuildState: buildState }),
  }));

  function promptCurrency() {
    openSheet(
      <CurrencyPickerSheet
        selectedCurrency={currency}
        onSelect={(newCurrency) => onChange({ currency: newCurrency })}
      />,
    );
  }

  function promptCollection() {
    openSheet(
      <CollectionPickerSheet
        title={t('importExport.import.options.collection')}
        selectedId={collectionId}
        onSelect={({ id }) => onChange({ collectionId: id })}
      />,
    );
  }

  return (
    <>
      <SectionHeader title={t('importExport.import.options.title')} />
      <RowGroup>
        {file.sheets.length > 1 && (
          <ListRow
            icon="table"
            subtitle={t('importExport.import.options.sheetHint', {
              index: sheetIndex + 1,
              total: file.sheets.length,
            })}
            value={getSheet(file, sheetIndex).name}
            {...getChoiceProps(t('importExport.import.options.sheet'), sheetChoices)}
          />
        )}
        <ListRow
          icon="layer-group"
          title={t('importExport.import.options.collection')}
          subtitle={getDefaultHint('collection')}
          value={collections.find(({ id }) => id === collectionId)?.name}
          onPress={promptCollection}
        />
        <ListRow
          icon="cubes"
          subtitle={getDefaultHint('buildState', 'condition')}
          value={t(`common.buildState.${defaultBuildState}`)}
          {...getChoiceProps(t('importExport.import.fields.buildState'), buildStateChoices)}
        />
        <ListRow
          icon="coins"
          title={t('importExport.import.fields.currency')}
          subtitle={getDefaultHint('currency', 'pricePaid', 'ownValue')}
          value={currency}
          onPress={promptCurrency}
        />
        <SwitchRow
          icon="clone"
          title={t('importExport.import.options.skipExisting')}
          isOn={options.shouldSkipExistingCopies}
          onChange={(shouldSkipExistingCopies) => onChange({ shouldSkipExistingCopies })}
        />
      </RowGroup>
    </>
  );
}
