import type { CatalogInfo, CatalogTheme } from '../../domain/catalog';
import type { ExchangeRates } from '../../domain/money';
import type { SqlExecutor } from '../../platform/sqlite';

export async function getCatalogInfo(executor: SqlExecutor): Promise<CatalogInfo> {
  const info = await executor.getFirst<CatalogInfo>('SELECT version, updatedAt, setCount FROM catalog_info');
  if (!info) throw new Error('The catalog database has no catalog_info row.');
  return info;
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
