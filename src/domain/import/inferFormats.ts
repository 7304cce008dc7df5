import type { SourceRow } from './importFile';
import type { ImportOptions, ImportQuestion } from './importPlan';
import { inferDecimalSeparator, parseDecimal, splitCurrency, type DecimalSeparator } from './parseAmount';
import { inferDateOrder, isAmbiguousDate, type DateOrder } from './parseDate';
import type { SheetReader } from './sheetReader';

const DATE_FIELDS = ['purchaseDate', 'builtAt', 'dateAdded'] as const;
const AMOUNT_FIELDS = ['pricePaid', 'ownValue'] as const;

interface InferredFormats extends Pick<ImportOptions, 'dateOrder' | 'decimalSeparator'> {
  questions: ImportQuestion[];
}

function getOnlyValue<Value>(values: ReadonlySet<Value | null>): Value | null {
  const [value = null, ...otherValues] = [...values].filter((candidate) => candidate !== null);
  return otherValues.length === 0 ? value : null;
}

/**
 * Reads ambiguous dates and amounts like the sheet's unambiguous ones. When those are absent or disagree, it
 * returns a question, whose answer it takes from `options`.
 */
export function inferFormats(
  reader: SheetReader,
  rows: readonly SourceRow[],
  options: ImportOptions,
): InferredFormats {
  const dateOrders = new Set<DateOrder | null>();
  const separators = new Set<DecimalSeparator | null>();
  let dateQuestion: ImportQuestion | undefined;
  let amountQuestion: ImportQuestion | undefined;

  for (const row of rows) {
    const { rowNumber } = row;
    for (const field of DATE_FIELDS) {
      const value = reader.getValue(row, field);
      const readings = reader.readDate(value);
      dateOrders.add(inferDateOrder(readings));
      if (isAmbiguousDate(readings)) dateQuestion ??= { option: 'dateOrder', rowNumber, value, readings };
    }
    for (const field of AMOUNT_FIELDS) {
      const cell = reader.getCell(row, field);
      if (typeof cell === 'number' || cell === '') continue;
      const { text: value } = splitCurrency(cell);
      const separator = inferDecimalSeparator(value);
      separators.add(separator);
      if (separator === null && parseDecimal(value, null) === 'ambiguous') {
        amountQuestion ??= { option: 'decimalSeparator', rowNumber, value };
      }
    }
  }

  const dateOrder = getOnlyValue(dateOrders);
  const decimalSeparator = getOnlyValue(separators);
  return {
    dateOrder: dateOrder ?? options.dateOrder,
    decimalSeparator: decimalSeparator ?? options.decimalSeparator,
    questions: [
      ...(dateQuestion && dateOrder === null ? [dateQuestion] : []),
      ...(amountQuestion && decimalSeparator === null ? [amountQuestion] : []),
    ],
  };
}
