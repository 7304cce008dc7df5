import type { AppContext } from '../AppContext';
import { ensurePermission } from '../permissions/ensurePermission';

/** Prompts only while the permission is undetermined. It never rejects: the notice list works without it. */
export async function requestNoticePermission(context: AppContext): Promise<void> {
  try {
    if ((await context.permissions.getStatus('notifications')) !== 'undetermined') return;
    await ensurePermission(context, 'notifications');
  } catch (error) {
    context.telemetry.captureError(error);
  }
}
