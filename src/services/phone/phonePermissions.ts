import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getPermissionsAsync } from 'expo-notifications';
import { t } from 'i18next';

import type { PermissionAccess, PermissionName, PermissionService } from '../permissions';
import { phoneAlerts } from './phoneAlerts';

async function getAccess(name: PermissionName): Promise<PermissionAccess> {
  const readPermission = name === 'microphone' ? getRecordingPermissionsAsync : getPermissionsAsync;
  const { granted, canAskAgain } = await readPermission();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const phonePermissions: PermissionService = {
  getAccess,
  async requestAccess(name) {
    if (name === 'microphone') {
      await requestRecordingPermissionsAsync();
    } else {
      // This also creates the notification channel, without which Android shows no prompt.
      await phoneAlerts.requestPermission(t('player:alerts.channelName'));
    }
    return getAccess(name);
  },
};
