import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { AppState } from 'react-native';

import { showToast } from '@/design-system/toasts';
import { applyLanguage } from '@/i18n/applyLanguage';
import { initialiseI18n } from '@/i18n/setup';
import type { Services } from '@/services/services';
import { createRecordStorage } from '@/store/recordStorage';

import { createCore, type Core } from './createCore';

export type Runtime = Core & {
  /** Resolves once every store has loaded. No screen renders before then. */
  ready: Promise<void>;
};

function reportStorageError(): void {
  showToast(t('errors:storageFailed'), { tone: 'danger' });
}

/** Wires the app outside React, so that a tour continues while nothing renders. */
export function createRuntime(services: Services, apiUrl: string): Runtime {
  initialiseI18n();
  const core = createCore(services, apiUrl, createRecordStorage(AsyncStorage, reportStorageError));
  const { session, settings, progress, position } = core;

  async function loadStores(): Promise<void> {
    void position.refresh();
    await Promise.all([session.load(), settings.load()]);
    applyLanguage(settings.getState().language);
    await progress.load();
  }

  settings.subscribe(({ language }) => applyLanguage(language));
  AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    if (status !== 'active') return;
    applyLanguage(settings.getState().language);
    void position.refresh();
  });

  return { ...core, ready: loadStores() };
}
