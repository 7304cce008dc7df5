import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AppContext } from '../services/AppContext';
import { useAppContext } from './useAppContext';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

export const USER_DATA_KEY = 'userData';
const CATALOG_KEY = 'catalog';

type Loader<Data> = (context: AppContext) => Promise<Data>;

interface QueryOptions {
  enabled?: boolean;
  /** False stops refetching after writes. Pass `useIsFocused()` for an expensive query on a tab. */
  subscribed?: boolean;
  /** Shows the previous key's data while a new key loads, so that typing or filtering does not flicker. */
  keepsPreviousData?: boolean;
}

function useDatabaseQuery<Data>(queryKey: QueryKey, load: Loader<Data>, options: QueryOptions = {}) {
  const context = useAppContext();
  const { keepsPreviousData, ...queryOptions } = options;
  return useQuery({
    queryKey,
    queryFn: () => load(context),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    ...queryOptions,
  });
}

/** For a query that reads any user data. `key` must contain every value that `load` depends on. */
export function useUserDataQuery<Data>(
  key: QueryKey,
  load: Loader<Data>,
  options?: QueryOptions,
): UseQueryResult<Data> {
  return useDatabaseQuery([USER_DATA_KEY, ...key], load, options);
}

/** For a query that reads only the catalog. It refetches only after a catalog update. */
export function useCatalogQuery<Data>(
  key: QueryKey,
  load: Loader<Data>,
  options?: QueryOptions,
): UseQueryResult<Data> {
  return useDatabaseQuery([CATALOG_KEY, ...key], load, options);
}

/** Most writes affect lists, counts and totals alike, so all user data is invalidated together. */
function invalidateUserData(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [USER_DATA_KEY] });
}

/** Runs a write. `onSuccess` is called once the mounted queries show its result. */
export function useUserDataMutation<Input = void, Output = void>(
  write: (context: AppContext, input: Input) => Promise<Output>,
): AsyncAction<Input, Output> {
  const queryClient = useQueryClient();
  return useAsyncAction(
    (context, input: Input) => write(context, input).finally(() => invalidateUserData(queryClient)),
    'common.errors.saveFailed',
  );
}
