import { createStore as createDatabase, del, get, set } from 'idb-keyval';
import { createStore } from 'zustand/vanilla';

import { createId } from '@/services/ids';
import type { Transport } from '@/services/transport';

import { createFakeTransport } from '../createFakeTransport';
import { createEmptyState, type FakeMail, type FakeState } from '../fakeState';
import { seedFake } from '../seedFake';
import { browserMediaStore, deleteUploads, startMediaWorker } from './browserMediaStore';
import { demoAssets } from './demoAssets';

/** Change the version when `FakeState` changes shape: a browser then seeds afresh. */
const STATE_KEY = 'fake-state-v2';
const database = createDatabase('cobbletale-fake', 'state');

export const fakeInbox = createStore<{ mails: FakeMail[] }>(() => ({ mails: [] }));

/** Starts the fake on the state of the previous page load, or on the demo content. */
export async function startBrowserFake(): Promise<Transport> {
  const [storedState] = await Promise.all([
    get<FakeState>(STATE_KEY, database),
    startMediaWorker(),
  ]);
  const state = storedState ?? createEmptyState();
  const context = { state, mediaStore: browserMediaStore, createId };
  if (!storedState) seedFake(context, demoAssets);

  const updateInbox = (): void => fakeInbox.setState({ mails: [...state.mails] });
  updateInbox();

  // Without this, a second tab would overwrite the first one's writes with its own copy.
  const tabChannel = new BroadcastChannel(STATE_KEY);
  tabChannel.addEventListener('message', ({ data }: MessageEvent<FakeState>) => {
    Object.assign(state, data);
    updateInbox();
  });

  return createFakeTransport(context, async () => {
    tabChannel.postMessage(state);
    await set(STATE_KEY, state, database);
    updateInbox();
  });
}

/** The next page load starts from the demo content. */
export async function eraseBrowserFake(): Promise<void> {
  await deleteUploads();
  await del(STATE_KEY, database);
}
