import type { QueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';

import type { ApiClient } from '@/api/client';
import { invalidatePublicContent } from '@/api/reviewQueries';
import { getDeviceLanguage } from '@/i18n/deviceLocale';
import type { Listening } from '@/listening/createListening';
import type { Offline } from '@/offline/createOffline';
import type { PushService } from '@/services/push';
import type { UncaughtErrorService } from '@/services/uncaughtErrors';
import type { ConnectivityStore } from '@/store/connectivityStore';
import type { ProgressStore } from '@/store/progressStore';
import type { RecordStorage } from '@/store/recordStorage';
import type { SessionStore } from '@/store/sessionStore';
import type { SettingsStore } from '@/store/settingsStore';

import { createDiagnostics, type Diagnostics } from './diagnostics';
import { createOwnReviews, type OwnReviews } from './ownReviews';
import { createProfile, type Profile } from './profile';
import { startReminders } from './reminders';

export type AccountFeatures = {
  /** Call after the session, settings, progress and `offline` have loaded. */
  load: () => Promise<void>;
  profile: Profile;
  ownReviews: OwnReviews;
  diagnostics: Diagnostics;
};

type AccountDependencies = {
  services: { uncaughtErrors: UncaughtErrorService; push?: PushService };
  api: ApiClient;
  queryClient: QueryClient;
  storage: RecordStorage;
  session: SessionStore;
  settings: SettingsStore;
  progress: ProgressStore;
  connectivity: ConnectivityStore;
  offline: Pick<Offline, 'downloads' | 'reviews'>;
  listening: Pick<Listening, 'store' | 'onMilestone'>;
};

export function createAccountFeatures(dependencies: AccountDependencies): AccountFeatures {
  const { services, queryClient, storage, session, offline, listening } = dependencies;
  const profile = createProfile({ ...dependencies, getDeviceLanguage });
  const ownReviews = createOwnReviews(storage, session);
  const diagnostics = createDiagnostics({
    ...dependencies,
    build: { platform: process.env.EXPO_OS, appVersion: Constants.expoConfig?.version },
  });

  services.uncaughtErrors.subscribe(diagnostics.recordCrash);
  listening.onMilestone(diagnostics.recordEvent);
  offline.reviews.onAccepted((experienceId, review) => {
    ownReviews.setAccepted(experienceId, review);
    void invalidatePublicContent(queryClient);
  });

  return {
    async load() {
      await Promise.all([ownReviews.load(), diagnostics.load()]);
      profile.startSync();
      if (!services.push) return;
      startReminders({
        ...dependencies,
        push: services.push,
        downloads: offline.downloads.store,
        getTourExperience: () => listening.store.getState().tour?.experience,
        onError: diagnostics.recordCrash,
      });
    },
    profile,
    ownReviews,
    diagnostics,
  };
}
