import { Camera } from 'expo-camera';
import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { createNoticeAdapter } from '../noticeAdapter';
import { createPermissionsAdapter } from '../permissionsAdapter';
import { selectByPlatform } from './nativeTestSupport';

jest.mock('expo-application', () => ({ applicationId: 'com.studshelf.app' }));
jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { APPLICATION_DETAILS_SETTINGS: 'android.settings.APPLICATION_DETAILS_SETTINGS' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-linking');
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTICE = { id: 'notice-1', title: 'Retiring soon', body: 'Bonsai Tree' };

function mockPermission(query: () => Promise<unknown>, status: string, canAskAgain: boolean): void {
  jest.mocked(query).mockResolvedValue({ status, canAskAgain, granted: status === 'granted' });
}

beforeEach(() => jest.resetAllMocks());

describe('permissions', () => {
  const permissions = createPermissionsAdapter();

  test.each([
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
    ['granted', true, 'granted'],
  ])('notifications that are %s with canAskAgain %s are %s', async (status, canAskAgain, expected) => {
    mockPermission(Notifications.getPermissionsAsync, status, canAskAgain);
    expect(await permissions.getStatus('notifications')).toBe(expected);
  });

  test('a refused prompt is a denial, although Android may ask again', async () => {
    mockPermission(Camera.requestCameraPermissionsAsync, 'denied', true);
    expect(await permissions.request('camera')).toBe('denied');
  });

  test('the notification prompt has a channel on Android', async () => {
    mockPermission(Notifications.requestPermissionsAsync, 'granted', true);
    await permissions.request('notifications');
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      selectByPlatform({ ios: 0, android: 1 }),
    );
  });

  test('system settings open on the page of this app', async () => {
    await permissions.openSystemSettings();
    const calls = [jest.mocked(openSettings).mock.calls, jest.mocked(startActivityAsync).mock.calls];
    const intent = ['android.settings.APPLICATION_DETAILS_SETTINGS', { data: 'package:com.studshelf.app' }];
    expect(calls).toEqual(selectByPlatform<unknown>({ ios: [[[]], []], android: [[], [intent]] }));
  });
});

describe('notices', () => {
  test('a notice is delivered immediately under its ID', async () => {
    mockPermission(Notifications.getPermissionsAsync, 'granted', true);
    await createNoticeAdapter().schedule(NOTICE);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'notice-1',
      content: { title: 'Retiring soon', body: 'Bonsai Tree' },
      trigger: selectByPlatform({ ios: null, android: { channelId: 'notices' } }),
    });
  });

  test('nothing is scheduled without the permission', async () => {
    mockPermission(Notifications.getPermissionsAsync, 'denied', false);
    await createNoticeAdapter().schedule(NOTICE);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('cancelling also dismisses a delivered notice', async () => {
    await createNoticeAdapter().cancel('notice-1');
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('notice-1');
  });

  test('the tap that launched the app is reported and consumed', () => {
    jest
      .mocked(Notifications.getLastNotificationResponse)
      .mockReturnValue({} as Notifications.NotificationResponse);
    const listener = jest.fn();
    createNoticeAdapter().subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});
