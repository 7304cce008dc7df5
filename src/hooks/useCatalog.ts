import { getCatalogInfo, getExchangeRates, listThemes } from '../database/catalog/catalogReferenceRepository';
import { findCatalogSet } from '../database/catalog/catalogSetRepository';
import { useCatalogQuery } from './useDatabase';

export function useCatalogSet(setNum: string) {
  return useCatalogQuery(['set', setNum], ({ database }) => findCatalogSet(database, setNum));
}

export function useCatalogInfo() {
  return useCatalogQuery(['info'], ({ database }) => getCatalogInfo(database));
}

export function useThemes() {
  return useCatalogQuery(['themes'], ({ database }) => listThemes(database));
}

export function useExchangeRates() {
  return useCatalogQuery(['exchangeRates'], ({ database }) => getExchangeRates(database));
}
