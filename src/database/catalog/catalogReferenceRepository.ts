import type { CatalogInfo, CatalogTheme } from '../../domain/catalog';
import type { ExchangeRates } from '../../domain/money';
import type { SqlExecutor } from '../../platform/sqlite';
import { getRequiredRow } from '../sql';

export function getCatalogInfo(executor: SqlExecutor): Promise<CatalogInfo> {
  return getRequiredRow(executor, 'SELECT version, updatedAt, setCount FROM catalog_info');
}

export function listThemes(executor: SqlExecutor): Promise<CatalogTheme[]> {
  return executor.getAll('SELECT id, name, parentId FROM catalog.themes ORDER BY name COLLATE NOCASE');
}

export async function getExchangeRates(executor: SqlExecutor): Promise<ExchangeRates> {
  const rows = await executor.getAll<{ currency: string; unitsPerEur: number }>(
    'SELECT currency, unitsPerEur FROM catalog.exchange_rates ORDER BY currency',
  );
  return Object.fromEntries(rows.map(({ currency, unitsPerEur }) => [currency, unitsPerEur]));
}
