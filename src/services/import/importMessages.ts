import type { TFunction } from 'i18next';
import type { ImportRefusal } from '../../domain/import/importFile';
import {
  MAX_IMPORT_COPY_COUNT,
  MAX_IMPORT_FILE_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
  MAX_ROW_COPY_COUNT,
  MAX_WORKBOOK_MEGABYTES,
} from '../../domain/import/importLimits';
import type { ImportQuestion, RowIssue } from '../../domain/import/importPlan';
import { MAX_AMOUNT_CENTS, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../domain/limits';
import { abbreviateText } from '../../domain/text';

const LIMITS = {
  maxFileMegabytes: MAX_IMPORT_FILE_MEGABYTES,
  maxWorkbookMegabytes: MAX_WORKBOOK_MEGABYTES,
  maxRowCount: MAX_IMPORT_ROW_COUNT,
  maxCopyCount: MAX_IMPORT_COPY_COUNT,
  maxRowCopyCount: MAX_ROW_COPY_COUNT,
  maxAmount: MAX_AMOUNT_CENTS / 100,
  maxNameLength: MAX_NAME_LENGTH,
  maxNotesLength: MAX_NOTES_LENGTH,
};

export function describeRefusal(t: TFunction, refusal: ImportRefusal): string {
  return t(`importExport.import.refusals.${refusal.reason}`, { ...LIMITS, ...refusal });
}

export function describeBlocker(t: TFunction, blocker: 'noNumberColumn' | 'tooManyCopies') {
  return {
    title: t(`importExport.import.blockers.${blocker}.title`),
    message: t(`importExport.import.blockers.${blocker}.message`, LIMITS),
  };
}

export function describeQuestion(t: TFunction, { option, value, rowNumber }: ImportQuestion) {
  return {
    title: t(`importExport.import.questions.${option}`, { value: abbreviateText(value) }),
    message: t('importExport.import.questions.hint', { rowNumber }),
  };
}

export function describeIssue(t: TFunction, { reason, value }: RowIssue): string {
  return t(`importExport.import.issues.${reason}`, { ...LIMITS, value: abbreviateText(value) });
}
