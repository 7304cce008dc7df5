import type { ItemFilter } from '../domain/itemList';
import { calculateGain, type ItemValuation, type Valuation, type ValueTotals } from '../domain/valuation';
import type { SqlExecutor } from '../platform/sqlite';
import { buildItemCondition, type SqlCondition } from './itemFilterSql';
import { getRequiredRow } from './sql';

/** The columns that `buildValuedItemsQuery` always selects. */
export interface ValuationColumns {
  paidCents: number | null;
  valueCents: number | null;
  isConverted: number;
  isOwnValue: number;
}

/** SQLite evaluates a subquery that refers to no item only once. */
const TARGET_CURRENCY = '(SELECT currency FROM target)';

const ESTIMATE_USD_CENTS = `(
  SELECT iif(i.buildState = 'sealed', resaleSealedUsdCents, coalesce(resaleUsedUsdCents, resaleSealedUsdCents))
  FROM catalog.sets INDEXED BY sets_with_resale
  WHERE i.kind = 'set' AND setNum = i.number AND coalesce(resaleSealedUsdCents, resaleUsedUsdCents) NOT NULL
)`;

function selectRate(currency: string): string {
  return `(SELECT unitsPerEur FROM catalog.exchange_rates WHERE currency = ${currency})`;
}

function convertAmount(cents: string, currency: string): string {
  const factor = `${selectRate(TARGET_CURRENCY)} / ${selectRate(currency)}`;
  return `iif(${currency} = ${TARGET_CURRENCY}, ${cents}, CAST(${cents} * (${factor}) + 0.5 AS INTEGER))`;
}

const ESTIMATE_CENTS = convertAmount(ESTIMATE_USD_CENTS, "'USD'");

/**
 * The only implementation of the valuation rules. Returns a subquery of the items that match `filter`, with
 * their amounts in `currency`. The used resale estimate applies to every set that is not sealed. `columns` is
 * constant SQL on the `items` view, and should name no more than the caller reads.
 */
export function buildValuedItemsQuery(columns: string, filter: ItemFilter, currency: string): SqlCondition {
  const condition = buildItemCondition(filter);
  // LIMIT stops SQLite from flattening the subquery, which would recompute each amount at every use.
  const sql = `(
    WITH target (currency) AS (SELECT ?)
    SELECT i.currency <> ${TARGET_CURRENCY} AS isConverted, i.ownValueCents IS NOT NULL AS isOwnValue,
      ${convertAmount('i.pricePaidCents', 'i.currency')} AS paidCents,
      iif(i.ownValueCents IS NULL, ${ESTIMATE_CENTS}, ${convertAmount('i.ownValueCents', 'i.currency')}) AS valueCents,
      ${columns}
    FROM items i WHERE ${condition.sql} LIMIT -1 OFFSET 0
  )`;
  return { sql, parameters: [currency, ...condition.parameters] };
}

export function toValuation(row: ValuationColumns, currency: string): Valuation {
  const isConverted = row.isConverted === 1;
  const isOwnValue = row.isOwnValue === 1;
  const toAmount = (cents: number | null, isApproximate: boolean) =>
    cents === null ? null : { cents, currency, isApproximate };
  return {
    paid: toAmount(row.paidCents, isConverted),
    value: toAmount(row.valueCents, isConverted || !isOwnValue),
    isOwnValue,
  };
}

/** Returns null for a wishlist row or a deleted item. */
export async function getItemValuation(
  executor: SqlExecutor,
  id: string,
  currency: string,
): Promise<ItemValuation | null> {
  const { sql, parameters } = buildValuedItemsQuery(
    `${ESTIMATE_CENTS} AS estimateCents`,
    { ids: [id] },
    currency,
  );
  const row = await executor.getFirst<ValuationColumns & { estimateCents: number | null }>(
    `SELECT * FROM ${sql}`,
    parameters,
  );
  if (!row) return null;
  const estimate =
    row.estimateCents === null ? null : { cents: row.estimateCents, currency, isApproximate: true };
  return { ...toValuation(row, currency), estimate };
}

const IS_APPROXIMATE_VALUE = 'isConverted OR NOT isOwnValue';

/** The columns that `VALUE_TOTALS_COLUMNS` needs from `buildValuedItemsQuery`. */
export const VALUE_TOTALS_INPUTS = 'numParts, pricePaidCents, buildState NOT NULL AS isSet';

const TOTAL_EXPRESSIONS = {
  itemCount: 'count(*)',
  setCount: 'total(isSet)',
  pieceCount: 'total(numParts)',
  totalPaidCents: 'total(paidCents)',
  totalValueCents: 'total(valueCents)',
  valuedItemCount: 'count(valueCents)',
  pricedItemCount: 'count(paidCents)',
  enteredPriceCount: 'count(pricePaidCents)',
  approximatePaidCount: 'count(paidCents) FILTER (WHERE isConverted)',
  approximateValueCount: `count(valueCents) FILTER (WHERE ${IS_APPROXIMATE_VALUE})`,
  comparablePaidCents: 'sum(paidCents) FILTER (WHERE valueCents NOT NULL)',
  gainCents: 'total(valueCents - paidCents)',
  approximateComparableCount: `count(valueCents - paidCents) FILTER (WHERE ${IS_APPROXIMATE_VALUE})`,
};

/** `comparablePaidCents` is null when no item has both a price paid and a value. */
export type ValueTotalsRow = Record<
  Exclude<keyof typeof TOTAL_EXPRESSIONS, 'comparablePaidCents'>,
  number
> & {
  comparablePaidCents: number | null;
};

/** The aggregate columns that `toValueTotals` reads, for a query on `buildValuedItemsQuery`. */
export const VALUE_TOTALS_COLUMNS = Object.entries(TOTAL_EXPRESSIONS)
  .map(([name, expression]) => `${expression} AS ${name}`)
  .join(', ');

export function toValueTotals(row: ValueTotalsRow, currency: string): ValueTotals {
  const toAmount = (cents: number, approximateCount: number) => ({
    cents,
    currency,
    isApproximate: approximateCount > 0,
  });
  const gain =
    row.comparablePaidCents === null
      ? null
      : calculateGain(
          toAmount(row.comparablePaidCents, 0),
          toAmount(row.comparablePaidCents + row.gainCents, row.approximateComparableCount),
        );
  return {
    setCount: row.setCount,
    minifigCount: row.itemCount - row.setCount,
    pieceCount: row.pieceCount,
    paid: toAmount(row.totalPaidCents, row.approximatePaidCount),
    value: toAmount(row.totalValueCents, row.approximateValueCount),
    gain,
    pricedItemCount: row.pricedItemCount,
    unvaluedItemCount: row.itemCount - row.valuedItemCount,
    unconvertedPriceCount: row.enteredPriceCount - row.pricedItemCount,
  };
}

export async function getValueTotals(
  executor: SqlExecutor,
  filter: ItemFilter,
  currency: string,
): Promise<ValueTotals> {
  const { sql, parameters } = buildValuedItemsQuery(VALUE_TOTALS_INPUTS, filter, currency);
  const row = await getRequiredRow<ValueTotalsRow>(
    executor,
    `SELECT ${VALUE_TOTALS_COLUMNS} FROM ${sql}`,
    parameters,
  );
  return toValueTotals(row, currency);
}
