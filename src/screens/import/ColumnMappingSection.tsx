import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { SectionHeader } from '../../components/Headers';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import {
  assignColumn,
  hasNumberColumn,
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportField,
} from '../../domain/import/importFields';
import type { ImportSheet } from '../../domain/import/importFile';
import { sampleColumn } from '../../domain/import/suggestMapping';
import { abbreviateText } from '../../domain/text';

const FIELD_ICONS: Record<ImportField, IconName> = {
  setNum: 'hashtag',
  variant: 'code-branch',
  name: 'font',
  quantity: 'clone',
  owned: 'check',
  wanted: 'heart',
  collection: 'layer-group',
  location: 'map-marker-alt',
  buildState: 'cubes',
  condition: 'star',
  pricePaid: 'tag',
  ownValue: 'chart-line',
  currency: 'coins',
  purchaseDate: 'calendar-day',
  builtAt: 'calendar-check',
  dateAdded: 'calendar-plus',
  hasInstructions: 'book-open',
  hasBox: 'box-open',
  notes: 'sticky-note',
  figNum: 'user',
  kind: 'shapes',
  isCustom: 'pen',
  year: 'calendar',
  numParts: 'puzzle-piece',
};

interface ColumnMappingSectionProps {
  sheet: ImportSheet;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export function ColumnMappingSection({ sheet, mapping, onChange }: ColumnMappingSectionProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const [isExpanded, setIsExpanded] = useState(false);

  const columns = useMemo(
    () =>
      sheet.headers
        .map((header, index) => ({
          index,
          header: header || t('importExport.import.columns.unnamed', { columnNumber: index + 1 }),
          examples: [...new Set(sampleColumn(sheet.rows, index))].slice(0, 2).map(abbreviateText).join(' · '),
        }))
        .filter(({ examples }) => examples !== ''),
    [sheet, t],
  );
  const visibleColumns = columns.filter(
    ({ index }) => isExpanded || mapping[index] || !hasNumberColumn(mapping),
  );
  const hiddenCount = columns.length - visibleColumns.length;

  const getFieldProps = (field: ImportField | null) =>
    field
      ? { title: t(`importExport.import.fields.${field}`), icon: FIELD_ICONS[field] }
      : ({ title: t('importExport.import.columns.ignored'), icon: 'ban', iconColor: 'textMuted' } as const);

  function promptField({ index, header, examples }: (typeof columns)[number]) {
    const choices = [null, ...IMPORT_FIELDS].map((field) => ({
      ...getFieldProps(field),
      isSelected: field === mapping[index],
      onPress: () => {
        setIsExpanded(isExpanded || field === null || !hasNumberColumn(mapping));
        onChange(assignColumn(mapping, index, field));
      },
    }));
    openSheet(
      <OptionSheet
        title={t('importExport.import.columns.prompt', { header })}
        subtitle={examples}
        options={choices}
      />,
    );
  }

  return (
    <>
      <SectionHeader title={t('importExport.import.columns.title')} />
      <RowGroup>
        {visibleColumns.map((column) => {
          const { title: fieldLabel, ...iconProps } = getFieldProps(mapping[column.index] ?? null);
          return (
            <ListRow
              key={column.index}
              {...iconProps}
              title={`${column.header} → ${fieldLabel}`}
              subtitle={column.examples}
              onPress={() => promptField(column)}
            />
          );
        })}
        {hiddenCount > 0 && (
          <ListRow
            {...getFieldProps(null)}
            title={t('importExport.import.columns.showIgnored', { count: hiddenCount })}
            trailing={<Icon name="chevron-down" size={12} color="textMuted" />}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}
