import type { InventoryRow } from '../../../database/inventoryRepository';
import { toValuation } from '../../../database/valuationRepository';
import { html, type Html } from '../../../domain/html';
import { CONDITIONS } from '../../../domain/item';
import { countItems } from '../../../domain/locationTree';
import type { DisplayAmount } from '../../../domain/money';
import { formatSetNumber } from '../../../domain/setNumber';
import type { Valuation, ValueTotals } from '../../../domain/valuation';
import { getTranslator } from '../../../i18n';
import { describeItemCounts, describeOmissions, joinDetails } from '../../../i18n/descriptions';
import { createFormatters } from '../../../i18n/formatters';
import { getToday, type AppContext } from '../../AppContext';
import type { Inventory } from './loadInventory';
import type { InventoryLine } from './paginateInventory';

export interface InventoryContent {
  inventory: Inventory;
  pages: readonly InventoryLine[][];
  /** The name of the collection, or "All collections". */
  scopeName: string;
  thumbnailsByPath: ReadonlyMap<string, string>;
}

/** A sum over no amounts is unknown, unlike a sum of gifts, which is 0. */
function getKnownSums(totals: ValueTotals): Pick<Valuation, 'paid' | 'value'> {
  return {
    paid: totals.pricedItemCount > 0 ? totals.paid : null,
    value: totals.unvaluedItemCount < countItems(totals) ? totals.value : null,
  };
}

export function renderInventory(
  context: AppContext,
  { inventory, pages, scopeName, thumbnailsByPath }: InventoryContent,
): Html {
  const { language, currency } = context.settings.getState();
  const t = getTranslator(language);
  const { formatExactMoney, formatLongDate, formatNumber } = createFormatters(language);
  const date = formatLongDate(getToday(context));

  // A translation costs more than a row, so the rows' labels are looked up once.
  const conditionLabels = Object.fromEntries(
    CONDITIONS.map((condition) => [condition, t(`common.condition.${condition}`)]),
  );
  const labels = {
    minifig: t('common.minifig'),
    own: t('reports.insurance.own'),
    estimate: t('reports.insurance.estimate'),
    subtotal: t('reports.insurance.subtotal'),
  };

  function formatCell(amount: DisplayAmount | null): string {
    return amount ? `${amount.isApproximate ? '≈\u00a0' : ''}${formatExactMoney(amount)}` : '–';
  }

  /** An amount that has no exchange rate appears as entered, in parentheses, and is in no total. */
  function formatItemCell(
    amount: DisplayAmount | null,
    enteredCents: number | null,
    row: InventoryRow,
  ): string {
    if (amount || enteredCents === null) return formatCell(amount);
    return `(${formatExactMoney({ cents: enteredCents, currency: row.currency })})`;
  }

  function renderItem(row: InventoryRow): Html {
    const { paid, value, isOwnValue } = toValuation(row, currency);
    const number = row.kind === 'set' ? formatSetNumber(row.number ?? '') : (row.number ?? labels.minifig);
    const thumbnail = row.photoPath && thumbnailsByPath.get(row.photoPath);
    return html`<tr>
      <td class="muted">${number}</td>
      <td class="text">${thumbnail && html`<img src="${thumbnail}" alt="" />`}${row.name}</td>
      <td>${conditionLabels[row.condition]}</td>
      <td class="amount">${formatItemCell(paid, row.pricePaidCents, row)}</td>
      <td class="amount">${formatItemCell(value, row.ownValueCents, row)}</td>
      <td class="muted">${isOwnValue ? labels.own : value && labels.estimate}</td>
    </tr>`;
  }

  function renderTotals(className: string, label: string, totals: ValueTotals): Html {
    const { paid, value } = getKnownSums(totals);
    return html`<tr class="${className}">
      <td colspan="3">${label}</td>
      <td class="amount">${formatCell(paid)}</td>
      <td class="amount">${formatCell(value)}</td>
      <td></td>
    </tr>`;
  }

  function renderLine(line: InventoryLine): Html {
    if (line.type === 'item') return renderItem(line.row);
    const { path, totals } = line.group;
    if (line.type === 'subtotal') return renderTotals('subtotal', labels.subtotal, totals);
    const detail = line.isContinued ? t('reports.insurance.continued') : describeItemCounts(t, totals);
    return html`<tr class="heading">
      <th colspan="6">${path ?? t('common.unassigned')} <small>· ${detail}</small></th>
    </tr>`;
  }

  const { totals } = inventory;
  const sums = getKnownSums(totals);
  const summary = html`<header>
      <div>
        <h1>${t('reports.insurance.documentTitle')}</h1>
        <p class="muted">${joinDetails([scopeName, date])}</p>
      </div>
      <div class="brand">Stud<span>shelf</span></div>
    </header>
    <div class="summary">
      <p>
        <strong>${formatNumber(totals.setCount)}</strong>${t('stats.units.sets', { count: totals.setCount })}
      </p>
      <p>
        <strong>${formatNumber(totals.minifigCount)}</strong
        >${t('reports.insurance.looseMinifigs', { count: totals.minifigCount })}
      </p>
      <p><strong>${formatCell(sums.paid)}</strong>${t('reports.insurance.pricePaid')}</p>
      <p><strong>${formatCell(sums.value)}</strong>${t('stats.value')}</p>
    </div>
    <p class="legend muted">
      ${t('reports.insurance.legend', { currency, catalogDate: formatLongDate(inventory.catalogUpdatedAt) })}
      ${describeOmissions(t, totals)}
    </p>`;

  const tableHeader = html`<thead>
    <tr>
      <th>${t('collection.sorts.number')}</th>
      <th>${t('common.name')}</th>
      <th>${t('collection.selection.condition')}</th>
      <th class="amount">${t('reports.insurance.pricePaid')}</th>
      <th class="amount">${t('stats.value')}</th>
      <th>${t('reports.insurance.source')}</th>
    </tr>
  </thead>`;

  return html`${pages.map(
    (lines, index) =>
      html`<section>
        ${index === 0 && summary}
        <table>
          ${tableHeader}
          <tbody>
            ${lines.map(renderLine)}${index === pages.length - 1 && renderTotals('total', t('reports.insurance.total'), totals)}
          </tbody>
        </table>
        <footer>
          <span>${joinDetails(['Studshelf', date])}</span><span>${index + 1} / ${pages.length}</span>
        </footer>
      </section>`,
  )}`;
}
