import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { PermissionAccess, PermissionService } from '../permissions';

const SYSTEM_CALLS = {
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  notifications: { get: getPermissionsAsync, request: requestPermissionsAsync },
};

function toAccess({ granted, canAskAgain }: PermissionResponse): PermissionAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const phonePermissions: PermissionService = {
  getAccess: async (name) => toAccess(await SYSTEM_CALLS[name].get()),
  requestAccess: async (name) => toAccess(await SYSTEM_CALLS[name].request()),
};
