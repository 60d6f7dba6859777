import { userSchema, type Session, type User } from '@cobbletale/domain';
import { createStore } from 'zustand/vanilla';

import type { SecretStore } from '@/services/secrets';

import type { ReadonlyStore } from './readonlyStore';
import type { RecordFormat, RecordStorage } from './recordStorage';

const TOKEN_KEY = 'sessionToken';
const USER_FORMAT: RecordFormat<User> = { name: 'user', version: 1, schema: userSchema };

/** `expired` keeps the user, so that their drafts and queue stay visible until they sign in again. */
export type SessionState =
  | { status: 'guest'; user: null; token: null }
  | { status: 'signed_in'; user: User; token: string }
  | { status: 'expired'; user: User; token: null };

export type SessionStore = ReadonlyStore<SessionState> & {
  load: () => Promise<void>;
  start: (session: Session) => Promise<void>;
  /** Ignores a `user` other than the current one, such as a reply that arrives after sign-out. */
  updateUser: (user: User) => void;
  /** Handles a 401 for `token`. Ignores a token that has already been replaced. */
  expire: (token: string) => void;
  /** Signs out. The account's records stay on the phone, hidden. */
  end: () => Promise<void>;
  /** Signs out and erases the account's records from the phone. */
  eraseAccount: () => Promise<void>;
  onAccountErased: (listener: (userId: string) => void) => void;
};

const GUEST: SessionState = { status: 'guest', user: null, token: null };

export function createSessionStore(storage: RecordStorage, secrets: SecretStore): SessionStore {
  const store = createStore<SessionState>(() => GUEST);
  const erasureListeners: ((userId: string) => void)[] = [];

  async function endSession(): Promise<void> {
    store.setState(GUEST);
    await storage.remove(USER_FORMAT.name);
    await secrets.remove(TOKEN_KEY);
  }

  return {
    ...store,
    async load() {
      // The iOS keychain outlives an uninstall, so a token counts only beside a stored user.
      const user = await storage.read(USER_FORMAT.name, USER_FORMAT);
      if (!user) return;
      // A locked keychain throws. The token stays stored, and the next launch reads it.
      const token = await secrets.read(TOKEN_KEY).catch(() => null);
      store.setState(
        token ? { status: 'signed_in', user, token } : { status: 'expired', user, token: null },
      );
    },
    async start({ token, user }) {
      // In this order, a kill can never pair one account's token with another's user.
      await secrets.remove(TOKEN_KEY);
      await storage.write(USER_FORMAT.name, USER_FORMAT, user);
      await secrets.write(TOKEN_KEY, token);
      store.setState({ status: 'signed_in', user, token });
    },
    updateUser(user) {
      const state = store.getState();
      if (state.status === 'guest' || state.user.id !== user.id) return;
      store.setState({ ...state, user });
      void storage.write(USER_FORMAT.name, USER_FORMAT, user);
    },
    expire(token) {
      const state = store.getState();
      if (state.status !== 'signed_in' || state.token !== token) return;
      store.setState({ status: 'expired', user: state.user, token: null });
    },
    end: endSession,
    async eraseAccount() {
      const { user } = store.getState();
      await endSession();
      if (user) erasureListeners.forEach((listener) => listener(user.id));
    },
    onAccountErased(listener) {
      erasureListeners.push(listener);
    },
  };
}
