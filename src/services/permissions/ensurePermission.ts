import type { PermissionKind } from '../../platform/media';
import type { AppContext } from '../AppContext';

/** The only function that shows a permission prompt. Call it at the moment that the permission is needed. */
export async function ensurePermission(
  { permissions }: Pick<AppContext, 'permissions'>,
  kind: PermissionKind,
): Promise<'granted' | 'denied'> {
  if ((await permissions.getStatus(kind)) === 'granted') return 'granted';
  return (await permissions.request(kind)) === 'granted' ? 'granted' : 'denied';
}
