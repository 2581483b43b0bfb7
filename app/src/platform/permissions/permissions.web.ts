import { logFailure } from '../log';
import type { Permission, Permissions, PermissionState } from './permission';

const STATES = { granted: 'granted', prompt: 'ask', default: 'ask', denied: 'denied' } as const;

async function state(name: Permission): Promise<PermissionState> {
  // The file chooser needs no permission.
  if (name === 'photos') return 'granted';
  try {
    return STATES[(await navigator.permissions.query({ name })).state];
  } catch (error) {
    // Not every browser tells before it is asked.
    logFailure('read a permission', error);
    return 'ask';
  }
}

async function request(permission: Permission): Promise<PermissionState> {
  const before = await state(permission);
  if (before !== 'ask') return before;
  if (permission === 'notifications') {
    const answer = await globalThis.Notification?.requestPermission();
    return answer === 'granted' ? 'granted' : 'denied';
  }
  try {
    const kind = permission === 'camera' ? 'video' : 'audio';
    const stream = await navigator.mediaDevices.getUserMedia({ [kind]: true });
    for (const track of stream.getTracks()) track.stop();
    return 'granted';
  } catch (error) {
    if ((error as Error).name === 'NotAllowedError') return 'denied';
    throw error;
  }
}

export const permissions: Permissions = {
  used: ['microphone', 'camera', 'notifications'],
  state,
  request,
  openSettings: null,
};
