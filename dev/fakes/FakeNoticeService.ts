import type { LocalNotice, NoticeService } from '../../src/platform/device';
import type { Permissions } from '../../src/platform/media';
import { createEmitter } from './createEmitter';

export interface FakeNoticeService extends NoticeService {
  scheduledNotices: LocalNotice[];
  cancelledIds: string[];
  emitTap: () => void;
}

export function createFakeNoticeService(permissions: Permissions): FakeNoticeService {
  const taps = createEmitter();
  const fake: FakeNoticeService = {
    scheduledNotices: [],
    cancelledIds: [],
    emitTap: taps.emit,
    subscribeToTaps: taps.subscribe,
    async schedule(notice) {
      if ((await permissions.getStatus('notifications')) === 'granted') fake.scheduledNotices.push(notice);
    },
    cancel: async (id) => void fake.cancelledIds.push(id),
  };
  return fake;
}
