import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button, TextButton } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { BottomBar, ScrollBody } from '../../components/Screen';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { countCopies, type ImportOptions, type ImportPlan } from '../../domain/import/importPlan';
import { abbreviateText } from '../../domain/text';
import { useImportPlan, type OpenedFile } from '../../hooks/useImport';
import { describeBlocker } from '../../services/import/importMessages';
import { getSheet } from '../../services/import/previewImport';
import { ColumnMappingSection } from './ColumnMappingSection';
import { EntryListSheet } from './EntryListSheet';
import { ImportSummary } from './ImportSummary';
import { IssueSections } from './IssueSections';
import { OptionsSection } from './OptionsSection';
import { QuestionSection } from './QuestionSection';

interface ImportPreviewProps {
  openedFile: OpenedFile;
  options: ImportOptions;
  onChangeOptions: (changes: Partial<ImportOptions>) => void;
  onPickFile: () => void;
  onConfirm: (plan: ImportPlan) => void;
}

function getConfirmLabel(t: TFunction, plan: ImportPlan): string {
  if (plan.blocker === 'unansweredQuestion') return t('importExport.import.answerFirst');
  const count = countCopies(plan);
  return count === 0 ? t('importExport.import.nothingToImport') : t('importExport.import.confirm', { count });
}

export function ImportPreview({
  openedFile,
  options,
  onChangeOptions,
  onPickFile,
  onConfirm,
}: ImportPreviewProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const planQuery = useImportPlan(openedFile, options);
  const { file } = openedFile;

  const mappingSection = file.format !== 'wantList' && (
    <ColumnMappingSection
      sheet={getSheet(file, options.sheetIndex)}
      mapping={options.mapping}
      onChange={(mapping) => onChangeOptions({ mapping })}
    />
  );

  const renderPlan = (plan: ImportPlan) => (
    <>
      <ScrollBody>
        <ImportSummary openedFile={openedFile} counts={plan} />
        {plan.blocker && plan.blocker !== 'unansweredQuestion' && (
          <Banner icon="exclamation-triangle" color="warning" {...describeBlocker(t, plan.blocker)} />
        )}
        {plan.questions.map((question) => (
          <QuestionSection
            key={question.option}
            question={question}
            options={options}
            onChange={onChangeOptions}
          />
        ))}
        {plan.entries.length > 0 && (
          <RowGroup>
            <ListRow
              icon="list"
              title={t('importExport.import.entries')}
              subtitle={
                plan.newCollectionNames.length > 0
                  ? t('importExport.import.newCollections', {
                      names: abbreviateText(plan.newCollectionNames.join(', ')),
                    })
                  : undefined
              }
              onPress={() => openSheet(<EntryListSheet openedFile={openedFile} options={options} />)}
            />
          </RowGroup>
        )}
        <IssueSections plan={plan} />
        {plan.blocker === 'noNumberColumn' && mappingSection}
        <OptionsSection file={file} options={options} onChange={onChangeOptions} />
        {plan.blocker !== 'noNumberColumn' && mappingSection}
        <TextButton label={t('importExport.import.chooseAnotherFile')} onPress={onPickFile} />
      </ScrollBody>
      <BottomBar>
        <Button
          label={getConfirmLabel(t, plan)}
          isBusy={planQuery.isFetching}
          isDisabled={plan.blocker !== null || plan.entries.length === 0}
          onPress={() => onConfirm(plan)}
        />
      </BottomBar>
    </>
  );

  return <QueryView query={planQuery}>{renderPlan}</QueryView>;
}
