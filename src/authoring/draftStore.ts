import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createId } from '@/services/ids';
import { createAccountCollection, type RecordsById } from '@/store/accountCollection';
import type { ReadonlyStore } from '@/store/readonlyStore';
import type { RecordStorage } from '@/store/recordStorage';
import type { SessionStore } from '@/store/sessionStore';

import { applyPatch, createPatch, draftPatchSchema } from './draftPatch';
import { localDraftSchema, type LocalDraft } from './localDraft';

const SNAPSHOT_FORMAT = {
  name: 'drafts',
  version: 1,
  schema: z.object({ snapshotId: z.string(), draft: localDraftSchema }),
};
const PATCH_FORMAT = { name: 'draftPatches', version: 1, schema: draftPatchSchema };

export type WriteState = 'writing' | 'written' | 'failed';

/** The current account's drafts. The state changes at once; the promises never reject. */
export type DraftStore = ReadonlyStore<RecordsById<LocalDraft>> & {
  /** By draft id, the state of its latest write to the phone's storage. */
  writeStates: ReadonlyStore<RecordsById<WriteState>>;
  load: () => Promise<void>;
  find: (draftId: string) => LocalDraft | undefined;
  put: (draft: LocalDraft) => Promise<void>;
  /** Does nothing when the draft is gone, as after a deletion or a sign-out. */
  update: (draftId: string, change: (draft: LocalDraft) => LocalDraft) => Promise<void>;
  remove: (draftId: string) => void;
};

type DraftStoreOptions = {
  storage: RecordStorage;
  fileStorage: RecordStorage;
  session: SessionStore;
  /** Called for each draft of an account that is erased. */
  onErased: (draft: LocalDraft) => void;
};

/**
 * Stores a draft as a whole snapshot in a file plus a small patch in key-value storage, so that a
 * keystroke costs the same in a draft of any size. A patch is keyed by its snapshot's id and is
 * removed only once the next snapshot is written, so a kill always leaves a matching pair.
 */
export function createDraftStore({
  storage,
  fileStorage,
  session,
  onErased,
}: DraftStoreOptions): DraftStore {
  const store = createStore<RecordsById<LocalDraft>>(() => ({}));
  const writeStates = createStore<RecordsById<WriteState>>(() => ({}));
  const snapshots = createAccountCollection({
    storage: fileStorage,
    session,
    format: SNAPSHOT_FORMAT,
    onErased: ({ draft }) => onErased(draft),
  });
  const patches = createAccountCollection({ storage, session, format: PATCH_FORMAT });
  const snapshotWrites = new Map<string, Promise<void>>();
  const latestWrites = new Map<string, Promise<unknown>>();

  function publishStoredDrafts(): void {
    const drafts = Object.values(snapshots.getState()).map(({ snapshotId, draft }) => {
      const patch = patches.getState()[snapshotId];
      return patch ? applyPatch(draft, patch) : draft;
    });
    store.setState(Object.fromEntries(drafts.map((draft) => [draft.id, draft])), true);
  }

  /** A kill or a failed write can leave a patch whose snapshot was never stored. */
  function removeOrphanedPatches(): void {
    const snapshotIds = new Set(
      Object.values(snapshots.getState()).map(({ snapshotId }) => snapshotId),
    );
    for (const id of Object.keys(patches.getState()))
      if (!snapshotIds.has(id)) void patches.remove(id);
  }

  async function writeSnapshot(draft: LocalDraft): Promise<void> {
    const previous = snapshots.getState()[draft.id];
    await snapshots.set(draft.id, { snapshotId: createId(), draft });
    if (previous) void patches.remove(previous.snapshotId);
  }

  function writeDraft(draft: LocalDraft): Promise<unknown> {
    const snapshot = snapshots.getState()[draft.id];
    const hasFailed = writeStates.getState()[draft.id] === 'failed';
    const patch = snapshot && !hasFailed ? createPatch(snapshot.draft, draft) : null;
    if (snapshot && patch) {
      return Promise.all([snapshotWrites.get(draft.id), patches.set(snapshot.snapshotId, patch)]);
    }
    const write = writeSnapshot(draft);
    snapshotWrites.set(draft.id, write);
    return write;
  }

  async function putDraft(draft: LocalDraft): Promise<void> {
    // A guest's records would move to whichever account signs in next.
    if (!session.getState().user) return;
    const write = writeDraft(draft);
    latestWrites.set(draft.id, write);
    writeStates.setState({ [draft.id]: 'writing' });
    store.setState({ [draft.id]: draft });
    const result = await write.then(
      () => 'written' as const,
      () => 'failed' as const,
    );
    if (latestWrites.get(draft.id) === write) writeStates.setState({ [draft.id]: result });
  }

  return {
    ...store,
    writeStates,
    async load() {
      await Promise.all([snapshots.load(), patches.load()]);
      removeOrphanedPatches();
      publishStoredDrafts();
      session.subscribe((state, previous) => {
        if (state.user?.id !== previous.user?.id) publishStoredDrafts();
      });
    },
    find: (draftId) => store.getState()[draftId],
    put: putDraft,
    async update(draftId, change) {
      const draft = store.getState()[draftId];
      if (draft) await putDraft(change(draft));
    },
    remove(draftId) {
      const snapshot = snapshots.getState()[draftId];
      if (!snapshot) return;
      void snapshots.remove(draftId);
      void patches.remove(snapshot.snapshotId);
      const { [draftId]: _removed, ...remaining } = store.getState();
      store.setState(remaining, true);
    },
  };
}
