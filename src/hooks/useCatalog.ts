import { getCatalogInfo, getExchangeRates, listThemes } from '../database/catalog/catalogReferenceRepository';
import { useCatalogQuery } from './useDatabase';

export function useCatalogInfo() {
  return useCatalogQuery(['info'], ({ database }) => getCatalogInfo(database));
}

export function useThemes() {
  return useCatalogQuery(['themes'], ({ database }) => listThemes(database));
}

export function useExchangeRates() {
  return useCatalogQuery(['exchangeRates'], ({ database }) => getExchangeRates(database));
}
