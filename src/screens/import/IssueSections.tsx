import { useTranslation } from 'react-i18next';
import type { ListRowProps } from '../../components/ListRow';
import type { ImportPlan, RowIssue } from '../../domain/import/importPlan';
import { abbreviateText } from '../../domain/text';
import { joinDetails } from '../../i18n/descriptions';
import { describeIssue } from '../../services/import/importMessages';
import { RowListSection } from './RowList';

/** These rows are skipped by design, so they follow the rows that have an error. */
function isExpectedSkip({ reason }: RowIssue): boolean {
  return reason === 'alreadyInCollection' || reason === 'notOwned';
}

export function IssueSections({ plan: { skippedRows, warnings } }: { plan: ImportPlan }) {
  const { t } = useTranslation();

  const getTexts = (issue: RowIssue) => ({
    title: joinDetails([
      t('importExport.import.row', { rowNumber: issue.rowNumber }),
      abbreviateText(issue.label),
    ]),
    subtitle: describeIssue(t, issue),
  });
  const getSkippedRowProps = (issue: RowIssue): ListRowProps =>
    isExpectedSkip(issue)
      ? { ...getTexts(issue), icon: 'minus', iconColor: 'textMuted' }
      : { ...getTexts(issue), icon: 'times', iconColor: 'danger' };

  return (
    <>
      <RowListSection
        title={t('importExport.import.skippedRows', { count: skippedRows.length })}
        items={[...skippedRows.filter((row) => !isExpectedSkip(row)), ...skippedRows.filter(isExpectedSkip)]}
        getRowProps={getSkippedRowProps}
      />
      <RowListSection
        title={t('importExport.import.warnings', { count: warnings.length })}
        items={warnings}
        getRowProps={(issue) => ({ ...getTexts(issue), icon: 'exclamation', iconColor: 'warning' })}
      />
    </>
  );
}
