import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '../services';
import { phoneAlerts } from './phoneAlerts';
import { createPhoneAudio } from './phoneAudio';
import { createPhoneDevice } from './phoneDevice';
import { phoneFiles } from './phoneFiles';
import { createPhoneLocation } from './phoneLocation';
import { PhoneMapView } from './PhoneMapView';
import { phonePermissions } from './phonePermissions';
import { phoneRecorder } from './phoneRecorder';
import { phoneSecrets } from './phoneSecrets';
import { phoneSharing } from './phoneSharing';
import { phoneTransport } from './phoneTransport';
import { phoneUncaughtErrors } from './phoneUncaughtErrors';

export function createPhoneServices(): Services {
  // Mounting a Google map without a key crashes the app.
  const hasMapKey = Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;
  return {
    transport: phoneTransport,
    secrets: phoneSecrets,
    files: phoneFiles,
    location: createPhoneLocation(),
    audio: createPhoneAudio(),
    recorder: phoneRecorder,
    alerts: phoneAlerts,
    device: createPhoneDevice(),
    permissions: phonePermissions,
    sharing: phoneSharing,
    uncaughtErrors: phoneUncaughtErrors,
    MapView: hasMapKey ? PhoneMapView : null,
  };
}
