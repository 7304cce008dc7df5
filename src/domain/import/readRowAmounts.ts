import type { SourceRow } from './importFile';
import type { CopyDetails, ImportOptions, Issue, SkipReason, WarningReason } from './importPlan';
import { parseCents, roundToCents, splitCurrency } from './parseAmount';
import type { SheetReader } from './sheetReader';
import { isFreePrice, isPlaceholder } from './valueAliases';

interface Amount {
  cents: number;
  /** The currencies that the cell or its header can denote; empty when neither names one. */
  currencies: readonly string[];
}

type RowAmounts = Pick<CopyDetails, 'pricePaidCents' | 'ownValueCents' | 'currency'>;

function readAmount(
  reader: SheetReader,
  row: SourceRow,
  field: 'pricePaid' | 'ownValue',
  { decimalSeparator }: ImportOptions,
): Amount | Issue<SkipReason> | null {
  const value = reader.getValue(row, field);
  if (value === '') return null;
  const cell = reader.getCell(row, field);
  const { text, currencies } = splitCurrency(value.replace(/^(~|≈|ca\.?|approx\.?)/i, ''));
  if (text === '' || isPlaceholder(text)) return null;
  const cents = typeof cell === 'number' ? roundToCents(cell) : parseCents(text, decimalSeparator);
  if (cents === 'ambiguous') return { reason: 'ambiguousAmount', value };
  if (cents === null && !isFreePrice(text)) return { reason: 'invalidAmount', value };
  // A "$" in the cell is less specific than "CAD" in the header.
  const headerCurrencies = reader.getHeaderCurrencies(field);
  const isHeaderDecisive =
    currencies.length === 0 || headerCurrencies.some((currency) => currencies.includes(currency));
  return { cents: cents ?? 0, currencies: isHeaderDecisive ? headerCurrencies : currencies };
}

function selectCurrency(currencies: readonly string[], defaultCurrency: string): string {
  return currencies.includes(defaultCurrency) ? defaultCurrency : (currencies[0] ?? defaultCurrency);
}

function readRowCurrency(value: string, defaultCurrency: string): string | null {
  if (value === '') return defaultCurrency;
  if (/^[a-z]{3}$/i.test(value)) return value.toUpperCase();
  const { text, currencies } = splitCurrency(value);
  return text === '' ? selectCurrency(currencies, defaultCurrency) : null;
}

/** Reads the price paid and the own value, which an item stores in one currency. */
export function readRowAmounts(
  reader: SheetReader,
  row: SourceRow,
  options: ImportOptions,
  warnings: Issue<WarningReason>[],
): RowAmounts | Issue<SkipReason> {
  const paid = readAmount(reader, row, 'pricePaid', options);
  if (paid && 'reason' in paid) return paid;
  const valueResult = readAmount(reader, row, 'ownValue', options);
  const isValueInvalid = valueResult !== null && 'reason' in valueResult;
  if (isValueInvalid) warnings.push({ reason: 'invalidValue', value: valueResult.value });
  const ownValue = isValueInvalid ? null : valueResult;
  const currencyText = reader.getValue(row, 'currency');
  const rowCurrency = readRowCurrency(currencyText, options.currency);
  if (rowCurrency === null) return { reason: 'invalidCurrency', value: currencyText };

  const valueCurrencies = ownValue?.currencies ?? [];
  const currency = selectCurrency(paid?.currencies.length ? paid.currencies : valueCurrencies, rowCurrency);
  const isMixed = selectCurrency(valueCurrencies, currency) !== currency;
  if (isMixed) warnings.push({ reason: 'mixedCurrencies', value: reader.getValue(row, 'ownValue') });
  return {
    pricePaidCents: paid?.cents ?? null,
    ownValueCents: isMixed ? null : (ownValue?.cents ?? null),
    currency,
  };
}
