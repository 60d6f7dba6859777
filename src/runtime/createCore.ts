import type { QueryClient } from '@tanstack/react-query';

import { createApiClient, type ApiClient } from '@/api/client';
import { createQueryClient } from '@/api/queryCache';
import type { Services } from '@/services/services';
import { createConnectivityStore, type ConnectivityStore } from '@/store/connectivityStore';
import { createLastCityStore, type LastCityStore } from '@/store/lastCityStore';
import { createPositionStore, type PositionStore } from '@/store/positionStore';
import { createProgressStore, type ProgressStore } from '@/store/progressStore';
import type { RecordStorage } from '@/store/recordStorage';
import { createSessionStore, type SessionStore } from '@/store/sessionStore';
import { createSettingsStore, type SettingsStore } from '@/store/settingsStore';

/** The services, client and stores on which every feature's runtime module is built. */
export type Core = {
  services: Services;
  apiUrl: string;
  storage: RecordStorage;
  api: ApiClient;
  queryClient: QueryClient;
  session: SessionStore;
  settings: SettingsStore;
  progress: ProgressStore;
  position: PositionStore;
  lastCity: LastCityStore;
  connectivity: ConnectivityStore;
};

export function createCore(services: Services, apiUrl: string, storage: RecordStorage): Core {
  const session = createSessionStore(storage, services.secrets);
  const connectivity = createConnectivityStore();
  return {
    services,
    apiUrl,
    storage,
    api: createApiClient({
      baseUrl: apiUrl,
      transport: services.transport,
      getToken: () => session.getState().token,
      onUnauthenticated: session.expire,
      onReachability: connectivity.setOnline,
    }),
    queryClient: createQueryClient(),
    session,
    settings: createSettingsStore(storage),
    progress: createProgressStore(storage, session),
    position: createPositionStore(services.location),
    lastCity: createLastCityStore(storage),
    connectivity,
  };
}
