import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import type { FileStore } from '@/services/files';
import type { ConnectivityStore } from '@/store/connectivityStore';
import type { ProgressStore } from '@/store/progressStore';
import type { RecordStorage } from '@/store/recordStorage';
import type { SessionStore } from '@/store/sessionStore';

export type OfflineDependencies = {
  services: { files: FileStore };
  storage: RecordStorage;
  api: ApiClient;
  queryClient: QueryClient;
  session: SessionStore;
  progress: ProgressStore;
  connectivity: ConnectivityStore;
};
