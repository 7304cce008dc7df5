import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { PermissionKind, PermissionStatus } from '../platform/media';
import { ensurePermission } from '../services/permissions/ensurePermission';
import { useAppContext } from './useAppContext';
import { useAsyncAction } from './useAsyncAction';

/** Asks for the permission on mount, and reads it again when the user returns from the system's settings. */
export function usePermission(kind: PermissionKind, { promptsOnMount = true } = {}): PermissionStatus {
  const context = useAppContext();
  const { data: status = 'undetermined', refetch } = useQuery({
    queryKey: ['permission', kind],
    queryFn: async ({ client, queryKey }) =>
      promptsOnMount && client.getQueryData(queryKey) === undefined
        ? ensurePermission(context, kind)
        : context.permissions.getStatus(kind),
    gcTime: 0,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch({ cancelRefetch: false });
    });
    return () => subscription.remove();
  }, [refetch]);

  return status;
}

export function useOpenSystemSettings() {
  return useAsyncAction(({ permissions }) => permissions.openSystemSettings());
}
