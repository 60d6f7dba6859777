import {
  endpoints,
  type AppLanguage,
  type EndpointInput,
  type Endpoints,
} from '@cobbletale/domain';
import { focusManager } from '@tanstack/react-query';
import pLimit from 'p-limit';

import type { ApiClient } from '@/api/client';
import type { ConnectivityStore } from '@/store/connectivityStore';
import type { SessionStore } from '@/store/sessionStore';
import type { SettingsStore } from '@/store/settingsStore';

export type Profile = {
  /** Keeps the stored user current from now on. Call after the session and settings have loaded. */
  startSync: () => void;
  /** Re-reads the user and sends the mail language if it differs. Never rejects. */
  refreshUser: () => Promise<void>;
  /** The language of the interface, which mails follow. */
  getLanguage: () => AppLanguage;
  update: (changes: EndpointInput<Endpoints['updateAccount']>['body']) => Promise<void>;
  /** Signs out on the phone at once, whether or not the server is reachable. */
  signOut: () => Promise<void>;
  deleteAccount: (request: EndpointInput<Endpoints['deleteAccount']>['body']) => Promise<void>;
};

export type ProfileDependencies = {
  api: ApiClient;
  session: SessionStore;
  settings: SettingsStore;
  connectivity: ConnectivityStore;
  getDeviceLanguage: () => AppLanguage;
};

export function createProfile({
  api,
  session,
  settings,
  connectivity,
  getDeviceLanguage,
}: ProfileDependencies): Profile {
  // Requests run one at a time, so that a slow read never overwrites a later change.
  const runInOrder = pLimit(1);

  const getLanguage = (): AppLanguage => settings.getState().language ?? getDeviceLanguage();

  async function syncUser(): Promise<void> {
    if (session.getState().status !== 'signed_in') return;
    session.updateUser(await api.call(endpoints.getAccount, {}));
    const { status, user } = session.getState();
    const language = getLanguage();
    if (status !== 'signed_in' || user.language === language) return;
    session.updateUser(await api.call(endpoints.updateAccount, { body: { language } }));
  }

  async function refreshUser(): Promise<void> {
    if (runInOrder.pendingCount > 0) return;
    // After a failure the stored user stays, and the next trigger tries again.
    await runInOrder(syncUser).catch(() => undefined);
  }

  return {
    startSync() {
      session.subscribe(({ token }, previous) => {
        if (token !== previous.token) void refreshUser();
      });
      settings.subscribe(({ language }, previous) => {
        if (language !== previous.language) void refreshUser();
      });
      connectivity.subscribe(({ isOnline }) => {
        if (isOnline) void refreshUser();
      });
      focusManager.subscribe((isFocused) => {
        if (isFocused) void refreshUser();
      });
      void refreshUser();
    },
    refreshUser,
    getLanguage,
    async update(changes) {
      const user = await api.call(endpoints.updateAccount, { body: changes });
      await runInOrder(() => session.updateUser(user));
    },
    signOut() {
      // If this fails, the phone has still erased the token, and the session expires unused.
      api.call(endpoints.signOut, {}).catch(() => undefined);
      return session.end();
    },
    async deleteAccount(request) {
      await api.call(endpoints.deleteAccount, { body: request });
      await session.eraseAccount();
    },
  };
}
