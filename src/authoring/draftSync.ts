import { endpoints, isSameContent, type Draft } from '@cobbletale/domain';
import { createStore } from 'zustand/vanilla';

import { ApiError } from '@/api/apiError';
import type { ApiClient } from '@/api/client';
import { createId } from '@/services/ids';
import type { ReadonlyStore } from '@/store/readonlyStore';

import { copyAsNewDraft, fromServerDraft, toServerContent } from './draftConversion';
import type { DraftStore } from './draftStore';
import { hasLocalChanges } from './localDraft';
import { markMissing } from './mediaEdits';
import type { MediaUploader } from './mediaUploader';

export type SyncProblem =
  | { kind: 'conflict'; serverDraft: Draft }
  | { kind: 'deleted' }
  | { kind: 'refused'; error: ApiError };

export type ConflictChoice = 'local' | 'server' | 'both';

/** The state is each draft's problem, by id. Calls for one draft must not overlap. */
export type DraftSync = ReadonlyStore<Partial<Record<string, SyncProblem>>> & {
  /** Uploads the draft's files, then saves its content. */
  push: (draftId: string, signal: AbortSignal) => Promise<void>;
  /** Takes the server's version, unless the phone has changes of its own. */
  pull: (draftId: string) => Promise<void>;
  resolveConflict: (draftId: string, choice: ConflictChoice) => Promise<void>;
};

type DraftSyncOptions = {
  api: ApiClient;
  drafts: DraftStore;
  uploader: MediaUploader;
  onSaved: () => void;
};

export function isRefusal(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function createDraftSync({ api, drafts, uploader, onSaved }: DraftSyncOptions): DraftSync {
  const store = createStore<Partial<Record<string, SyncProblem>>>(() => ({}));

  function setProblem(draftId: string, problem: SyncProblem | undefined): void {
    store.setState({ [draftId]: problem });
  }

  async function sendContent(id: string): Promise<void> {
    const unansweredWriteId = drafts.find(id)?.pendingWriteId;
    const writeId = unansweredWriteId ?? createId();
    await drafts.update(id, (draft) => ({ ...draft, pendingWriteId: writeId }));
    const sent = drafts.find(id);
    if (!sent) return;

    const body = { ...toServerContent(sent), revision: sent.revision, writeId };
    const saved = await api.call(endpoints.saveDraft, { params: { id }, body });
    // A repeated `writeId` returns the result of its first use, which may lack later edits.
    const isEarlierResult = writeId === unansweredWriteId && !isSameContent(saved, body);
    await drafts.update(id, (draft) => ({
      ...draft,
      revision: saved.revision,
      pendingWriteId: null,
      isDirty: isEarlierResult || draft.content !== sent.content,
    }));
    onSaved();
    if (isEarlierResult) await sendContent(id);
  }

  async function diagnoseRefusal(id: string, error: ApiError): Promise<SyncProblem> {
    if (error.code === 'experience_deleted') return { kind: 'deleted' };
    if (error.code !== 'revision_conflict') return { kind: 'refused', error };
    return {
      kind: 'conflict',
      serverDraft: await api.call(endpoints.getDraft, { params: { id } }),
    };
  }

  async function saveContent(draftId: string): Promise<void> {
    if (!drafts.find(draftId)?.isDirty) return;
    try {
      await sendContent(draftId);
      setProblem(draftId, undefined);
    } catch (error) {
      if (error instanceof ApiError && error.code !== 'media_missing')
        setProblem(draftId, await diagnoseRefusal(draftId, error));
      throw error;
    }
  }

  async function uploadAndSave(draftId: string, signal: AbortSignal): Promise<void> {
    try {
      await uploader.uploadPending(draftId, signal);
    } finally {
      // The text reaches the server even when a file does not.
      if (!signal.aborted) await saveContent(draftId);
    }
  }

  return {
    ...store,
    async push(draftId, signal) {
      try {
        await uploadAndSave(draftId, signal);
      } catch (error) {
        if (!isRefusal(error, 'media_missing')) throw error;
        const missingUrls = error.details.flatMap((detail) => detail.value ?? []);
        await drafts.update(draftId, (draft) => markMissing(draft, missingUrls));
        await uploadAndSave(draftId, signal);
      }
    },
    async pull(id) {
      try {
        const serverDraft = await api.call(endpoints.getDraft, { params: { id } });
        const draft = drafts.find(id);
        if (draft && !hasLocalChanges(draft) && serverDraft.revision > draft.revision) {
          await drafts.put(fromServerDraft(serverDraft, draft));
        } else if (draft && serverDraft.revision < draft.revision) {
          // The server was restored from a backup. The next push raises a conflict for the creator.
          await drafts.put({ ...draft, isDirty: true });
        }
      } catch (error) {
        if (!isRefusal(error, 'not_found')) throw error;
        // The next push either restores the draft or learns that it was deleted.
        await drafts.update(id, (draft) => ({ ...draft, isDirty: true }));
      }
    },
    async resolveConflict(draftId, choice) {
      const problem = store.getState()[draftId];
      if (problem?.kind !== 'conflict') return;
      const { serverDraft } = problem;
      setProblem(draftId, undefined);
      if (choice === 'both')
        await drafts.put(copyAsNewDraft(fromServerDraft(serverDraft), createId()));
      await drafts.update(draftId, (draft) =>
        choice === 'server'
          ? fromServerDraft(serverDraft, draft)
          : { ...draft, revision: serverDraft.revision, pendingWriteId: null },
      );
    },
  };
}
