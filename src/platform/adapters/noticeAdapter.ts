import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotice, NoticeService } from '../device';

const CHANNEL_ID = 'notices';

/** Android needs a channel for a notification and for the permission prompt. Its name fits every language. */
export async function createNoticeChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Studshelf',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function schedule({ id, title, body }: LocalNotice): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await createNoticeChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    // Both triggers deliver immediately.
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}

async function cancel(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

function subscribeToTaps(listener: () => void): () => void {
  function consumeTap(): void {
    Notifications.clearLastNotificationResponse();
    listener();
  }

  // A tap that launched the app precedes every subscription.
  if (Notifications.getLastNotificationResponse()) consumeTap();
  const subscription = Notifications.addNotificationResponseReceivedListener(consumeTap);
  return () => subscription.remove();
}

export function createNoticeAdapter(): NoticeService {
  // Notices arise while the app is in the foreground, where they are dropped unless a handler shows them.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return { schedule, cancel, subscribeToTaps };
}
