import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from './readonlyStore';
import type { RecordFormat, RecordStorage } from './recordStorage';
import type { SessionStore } from './sessionStore';

const GUEST_OWNER_ID = 'guest';

export type RecordsById<Value> = Readonly<Record<string, Value>>;

/** The state is the current account's records. It changes at once; the promises report storage. */
export type AccountCollection<Value> = ReadonlyStore<RecordsById<Value>> & {
  /** Call after the session has loaded. */
  load: () => Promise<void>;
  set: (id: string, value: Value) => Promise<void>;
  /** Notifies subscribers once, however many records there are. */
  setMany: (records: RecordsById<Value>) => void;
  remove: (id: string) => Promise<void>;
};

type AccountCollectionOptions<Value> = {
  storage: RecordStorage;
  session: SessionStore;
  format: RecordFormat<Value>;
  /** Combines a guest's record with the account's record of the same id. The default keeps the guest's. */
  mergeGuestRecord?: (guestValue: Value, accountValue: Value) => Value;
  /** Called for each record of an account that is erased. */
  onErased?: (value: Value) => void;
};

/**
 * Records stored one per key, as `name/ownerId/id`. Signing out hides an account's records, and a
 * guest's records move to the account that signs in next.
 */
export function createAccountCollection<Value>({
  storage,
  session,
  format,
  mergeGuestRecord,
  onErased,
}: AccountCollectionOptions<Value>): AccountCollection<Value> {
  const store = createStore<RecordsById<Value>>(() => ({}));
  const recordsByOwner = new Map<string, RecordsById<Value>>();

  const getOwnerId = (): string => session.getState().user?.id ?? GUEST_OWNER_ID;
  const getRecords = (ownerId: string): RecordsById<Value> => recordsByOwner.get(ownerId) ?? {};
  const getKey = (ownerId: string, id: string): string => `${format.name}/${ownerId}/${id}`;

  function publishRecords(): void {
    store.setState(getRecords(getOwnerId()), true);
  }

  function writeRecord(ownerId: string, id: string, value: Value): Promise<void> {
    recordsByOwner.set(ownerId, { ...getRecords(ownerId), [id]: value });
    return storage.write(getKey(ownerId, id), format, value);
  }

  function moveGuestRecords(userId: string): void {
    const guestRecords = getRecords(GUEST_OWNER_ID);
    recordsByOwner.delete(GUEST_OWNER_ID);
    for (const [id, guestValue] of Object.entries(guestRecords)) {
      const accountValue = getRecords(userId)[id];
      const value =
        mergeGuestRecord && accountValue !== undefined
          ? mergeGuestRecord(guestValue, accountValue)
          : guestValue;
      // `storage` reports a failure, and the guest's copy then moves at the next launch.
      writeRecord(userId, id, value)
        .then(() => storage.remove(getKey(GUEST_OWNER_ID, id)))
        .catch(() => undefined);
    }
  }

  function switchOwner(): void {
    const ownerId = getOwnerId();
    if (ownerId !== GUEST_OWNER_ID) moveGuestRecords(ownerId);
    publishRecords();
  }

  function eraseRecords(userId: string): void {
    for (const [id, value] of Object.entries(getRecords(userId))) {
      void storage.remove(getKey(userId, id));
      onErased?.(value);
    }
    recordsByOwner.delete(userId);
  }

  async function loadRecord(key: string): Promise<void> {
    const [, ownerId = GUEST_OWNER_ID, ...idParts] = key.split('/');
    const value = await storage.read(key, format);
    if (value === undefined) return;
    recordsByOwner.set(ownerId, { ...getRecords(ownerId), [idParts.join('/')]: value });
  }

  return {
    ...store,
    async load() {
      await Promise.all((await storage.listKeys(`${format.name}/`)).map(loadRecord));
      switchOwner();
      session.subscribe((state, previous) => {
        if (state.user?.id !== previous.user?.id) switchOwner();
      });
      session.onAccountErased(eraseRecords);
    },
    set(id, value) {
      const write = writeRecord(getOwnerId(), id, value);
      publishRecords();
      return write;
    },
    setMany(records) {
      for (const [id, value] of Object.entries(records)) void writeRecord(getOwnerId(), id, value);
      publishRecords();
    },
    remove(id) {
      const ownerId = getOwnerId();
      const { [id]: _removed, ...remaining } = getRecords(ownerId);
      recordsByOwner.set(ownerId, remaining);
      const removal = storage.remove(getKey(ownerId, id));
      publishRecords();
      return removal;
    },
  };
}
