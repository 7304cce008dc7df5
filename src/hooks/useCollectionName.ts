import { useTranslation } from 'react-i18next';
import { useCollections } from './useCollections';

/** Returns an empty string while the collections load. */
export function useCollectionName(collectionId: string): string {
  return useCollections().data?.find(({ id }) => id === collectionId)?.name ?? '';
}

/** Returns the collection's name, or "All collections" without an ID. */
export function useScopeName(collectionId: string | null | undefined): string {
  const { t } = useTranslation();
  return useCollections().data?.find(({ id }) => id === collectionId)?.name ?? t('common.allCollections');
}
