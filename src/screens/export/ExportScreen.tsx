import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ScreenHeader, SectionHeader } from '../../components/Headers';
import { CheckIndicator } from '../../components/Indicators';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollBody } from '../../components/Screen';
import { CollectionPickerSheet } from '../../components/pickers/CollectionPickerSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { useScopeName } from '../../hooks/useCollectionName';
import { useCollections } from '../../hooks/useCollections';
import { useExportPreview } from '../../hooks/useExport';
import { EXPORT_FORMATS, type ExportFormat } from '../../services/export/exportService';
import { ExportActions } from './ExportActions';
import { ExportContent } from './ExportContent';

const FORMAT_ICONS = {
  collectionCsv: { icon: 'table', iconColor: 'success' },
  setList: { icon: 'list-ol', iconColor: 'info' },
  wantList: { icon: 'heart', iconColor: 'danger' },
} as const;

export function ExportScreen() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const [format, setFormat] = useState<ExportFormat>('collectionCsv');
  const [collectionId, setCollectionId] = useState<string | null>(null);
  const { data: collections = [] } = useCollections();
  const scopeName = useScopeName(collectionId);
  const previewQuery = useExportPreview({ format, collectionId });

  function promptCollection() {
    openSheet(
      <CollectionPickerSheet
        title={t('common.collection')}
        selectedId={collectionId}
        onSelect={({ id }) => setCollectionId(id)}
        onSelectAll={() => setCollectionId(null)}
      />,
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('importExport.export.title')} />
      <ScrollBody>
        <SectionHeader title={t('importExport.export.format')} />
        <RowGroup>
          {EXPORT_FORMATS.map((option) => (
            <ListRow
              key={option}
              {...FORMAT_ICONS[option]}
              title={t(`importExport.export.${option}.title`)}
              subtitle={t(`importExport.export.${option}.hint`)}
              isSelected={option === format}
              trailing={<CheckIndicator isChecked={option === format} />}
              onPress={() => setFormat(option)}
            />
          ))}
        </RowGroup>
        <SectionHeader title={t('importExport.export.content')} />
        {collections.length > 1 && (
          <RowGroup>
            <ListRow
              icon="layer-group"
              title={t('common.collection')}
              value={scopeName}
              onPress={promptCollection}
            />
          </RowGroup>
        )}
        <QueryView query={previewQuery}>
          {(preview) => <ExportContent format={format} preview={preview} />}
        </QueryView>
      </ScrollBody>
      <ExportActions request={{ format, collectionId }} isDisabled={!previewQuery.data?.copyCount} />
    </Screen>
  );
}
