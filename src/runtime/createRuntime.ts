import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import i18next, { t } from 'i18next';
import { AppState } from 'react-native';

import { createAccountFeatures, type AccountFeatures } from '@/account/createAccountFeatures';
import { createAuthoring, type Authoring } from '@/authoring/createAuthoring';
import { showToast } from '@/design-system/toasts';
import { applyLanguage } from '@/i18n/applyLanguage';
import { getDeviceUnits } from '@/i18n/deviceLocale';
import { createFormatters } from '@/i18n/formatters';
import { initialiseI18n } from '@/i18n/setup';
import { createListening, type Listening } from '@/listening/createListening';
import { createOffline, type Offline } from '@/offline/createOffline';
import { connectOfflineToDevice } from '@/offline/deviceEvents';
import type { Services } from '@/services/services';
import { createRecordStorage } from '@/store/recordStorage';

import { createCore, type Core } from './createCore';

type Modules = Core & {
  offline: Offline;
  authoring: Authoring;
  listening: Listening;
  account: AccountFeatures;
};

export type Runtime = Modules & {
  /** Resolves once every store has loaded. No screen renders before then. */
  ready: Promise<void>;
};

function reportStorageError(): void {
  showToast(t('errors:storageFailed'), { tone: 'danger' });
}

function createModules(core: Core): Modules {
  const offline = createOffline(core);
  const authoring = createAuthoring(core);
  const listening = createListening({
    ...core,
    offline,
    getFormatters: () =>
      createFormatters(i18next.language, core.settings.getState().units ?? getDeviceUnits()),
    isRecording: () => authoring.recording.getState().phase !== 'idle',
    onError: (error) => account.diagnostics.recordCrash(error),
  });
  const account: AccountFeatures = createAccountFeatures({ ...core, offline, listening });

  authoring.recording.subscribe(({ phase }, previous) => {
    if (previous.phase === 'idle' && phase !== 'idle') listening.pause();
  });
  return { ...core, offline, authoring, listening, account };
}

function followAppState({ settings, position, authoring }: Modules): void {
  AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    if (status === 'background') void authoring.recording.finish();
    if (status !== 'active') return;
    applyLanguage(settings.getState().language);
    void position.refresh();
  });
}

/** A link can start a tour on a fresh install, and onboarding must not interrupt that visit. */
function skipOnboardingOnTourStart({ listening, settings }: Modules): void {
  listening.store.subscribe(({ tour }) => {
    if (tour && !settings.getState().hasSeenOnboarding) {
      void settings.update({ hasSeenOnboarding: true });
    }
  });
}

async function loadModules(modules: Modules): Promise<void> {
  const { session, settings, progress, position, offline, authoring, listening, account } = modules;
  void position.refresh();
  await Promise.all([session.load(), settings.load(), modules.lastCity.load()]);
  applyLanguage(settings.getState().language);
  settings.subscribe(({ language }) => applyLanguage(language));

  await Promise.all([progress.load(), listening.load(), authoring.load()]);
  await offline.load();
  await account.load();
  connectOfflineToDevice(offline, modules.services.device);
  followAppState(modules);
  skipOnboardingOnTourStart(modules);
}

/** Wires the app outside React, so that a tour continues while nothing renders. */
export function createRuntime(services: Services, apiUrl: string): Runtime {
  initialiseI18n();
  const storage = createRecordStorage(AsyncStorage, reportStorageError);
  const modules = createModules(createCore(services, apiUrl.trim().replace(/\/+$/, ''), storage));
  return { ...modules, ready: loadModules(modules) };
}
