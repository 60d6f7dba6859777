import type { DeviceService } from './device';
import type { LocationService } from './location';
import type { SecretStore } from './secrets';
import type { Transport } from './transport';

/** Everything in which a phone, a browser and a test differ. An entry point supplies it. */
export type Services = {
  transport: Transport;
  secrets: SecretStore;
  location: LocationService;
  device: DeviceService;
};
