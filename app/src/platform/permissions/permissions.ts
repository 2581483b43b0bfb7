import { Linking } from 'react-native';
import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import * as Library from 'expo-media-library';
import * as Notifications from 'expo-notifications';
import { prepareChannels } from '../notifications/notifications';
import type { Permission, Permissions, PermissionState } from './permission';

type Answer = Pick<PermissionResponse, 'granted' | 'canAskAgain'> & { accessPrivileges?: string };

const ACCESS: Record<Permission, Record<'get' | 'request', () => Promise<Answer>>> = {
  camera: {
    get: () => Camera.getCameraPermissionsAsync(),
    request: () => Camera.requestCameraPermissionsAsync(),
  },
  microphone: {
    get: () => Camera.getMicrophonePermissionsAsync(),
    request: () => Camera.requestMicrophonePermissionsAsync(),
  },
  photos: {
    get: () => Library.getPermissionsAsync(false, ['photo', 'video']),
    request: () => Library.requestPermissionsAsync(false, ['photo', 'video']),
  },
  notifications: {
    get: () => Notifications.getPermissionsAsync(),
    request: () => prepareChannels().then(() => Notifications.requestPermissionsAsync()),
  },
};

function stateOf({ granted, canAskAgain, accessPrivileges }: Answer): PermissionState {
  if (accessPrivileges === 'limited') return 'limited';
  if (granted) return 'granted';
  return canAskAgain ? 'ask' : 'denied';
}

export const permissions: Permissions = {
  used: ['microphone', 'camera', 'photos', 'notifications'],
  state: async (permission) => stateOf(await ACCESS[permission].get()),
  async request(permission) {
    // Android pauses the app for a request even when it has nothing to ask.
    const before = await permissions.state(permission);
    if (before !== 'ask') return before;
    const after = stateOf(await ACCESS[permission].request());
    return after === 'ask' ? 'denied' : after;
  },
  openSettings: () => Linking.openSettings(),
};
