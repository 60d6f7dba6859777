import type { PermissionAccess, PermissionName, PermissionService } from '@/services/permissions';

async function getAccess(name: PermissionName): Promise<PermissionAccess> {
  const { state } = await navigator.permissions.query({ name });
  return state === 'prompt' ? 'undetermined' : state;
}

/** A browser prompts for the microphone only by opening it. */
async function requestMicrophone(): Promise<PermissionAccess> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach((track) => track.stop());
    return 'granted';
  } catch {
    return 'denied';
  }
}

export const browserPermissions: PermissionService = {
  getAccess,
  async requestAccess(name) {
    if (name === 'microphone') return requestMicrophone();
    await Notification.requestPermission();
    return getAccess(name);
  },
};
