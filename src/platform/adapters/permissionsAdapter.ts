import { PermissionStatus as NativeStatus, type PermissionResponse } from 'expo';
import { applicationId } from 'expo-application';
import { Camera } from 'expo-camera';
import { getMediaLibraryPermissionsAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import type { PermissionKind, Permissions, PermissionStatus } from '../media';
import { createNoticeChannel } from './noticeAdapter';

type PermissionQuery = () => Promise<PermissionResponse>;

const QUERIES: Record<PermissionKind, { get: PermissionQuery; request: PermissionQuery }> = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  photoLibrary: { get: getMediaLibraryPermissionsAsync, request: requestMediaLibraryPermissionsAsync },
  notifications: {
    get: getPermissionsAsync,
    request: () => createNoticeChannel().then(() => requestPermissionsAsync()),
  },
};

async function getStatus(kind: PermissionKind): Promise<PermissionStatus> {
  const { status, canAskAgain } = await QUERIES[kind].get();
  // Android 13 and later report notifications as denied before the first prompt.
  return kind === 'notifications' && status !== NativeStatus.GRANTED && canAskAgain ? 'undetermined' : status;
}

async function openSystemSettings(): Promise<void> {
  if (Platform.OS === 'ios') return openSettings();
  await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, { data: `package:${applicationId}` });
}

export function createPermissionsAdapter(): Permissions {
  return {
    getStatus,
    request: async (kind) => (await QUERIES[kind].request()).status,
    openSystemSettings,
  };
}
