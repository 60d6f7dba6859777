import type { AlertService } from './alerts';
import type { AudioService } from './audio';
import type { DeviceService } from './device';
import type { FileStore } from './files';
import type { LocationService } from './location';
import type { MapRenderer } from './map';
import type { PermissionService } from './permissions';
import type { PushService } from './push';
import type { RecorderService } from './recorder';
import type { SecretStore } from './secrets';
import type { SharingService } from './sharing';
import type { Transport } from './transport';
import type { UncaughtErrorService } from './uncaughtErrors';

/** Everything in which a phone, a browser and a test differ. An entry point supplies it. */
export type Services = {
  transport: Transport;
  secrets: SecretStore;
  files: FileStore;
  location: LocationService;
  audio: AudioService;
  recorder: RecorderService;
  alerts: AlertService;
  device: DeviceService;
  permissions: PermissionService;
  sharing: SharingService;
  uncaughtErrors: UncaughtErrorService;
  /** Null without a map key. The app then draws routes itself. */
  MapView: MapRenderer | null;
  push?: PushService;
};
