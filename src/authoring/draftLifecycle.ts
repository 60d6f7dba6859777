import {
  createBlankContent,
  endpoints,
  type DraftContent,
  type ExperienceType,
} from '@cobbletale/domain';

import type { ApiClient } from '@/api/client';
import type { FileStore } from '@/services/files';
import { createId } from '@/services/ids';
import type { SessionStore } from '@/store/sessionStore';

import { copyAsNewDraft, fromServerDraft } from './draftConversion';
import type { DraftStore } from './draftStore';
import { isRefusal, type DraftSync } from './draftSync';
import { createLocalDraft, hasLocalChanges, isUntouched, type LocalDraft } from './localDraft';
import { releasePublishedFiles, removeDraftFiles } from './mediaFiles';
import type { SyncScheduler } from './syncScheduler';

/** `needs_review`: the draft changed on its way to the server, as when a file was refused. */
type SubmissionOutcome = 'submitted' | 'needs_review';

/** Makes the request that needs `syncedDraft` to be on the server. */
type Submission = (syncedDraft: LocalDraft) => Promise<unknown>;

/** The asynchronous methods reject with the API's errors. */
export type DraftLifecycle = {
  /** Returns the new draft's id. */
  createDraft: (type: ExperienceType, language: string, fields?: Partial<DraftContent>) => string;
  /** Brings the server's version to the phone, unless the phone has changes of its own. */
  refreshDraft: (draftId: string) => Promise<void>;
  publish: (draftId: string) => Promise<SubmissionOutcome>;
  /** Asks the moderators to review the current draft of a hidden experience. */
  appeal: (draftId: string, message: string) => Promise<SubmissionOutcome>;
  unpublish: (draftId: string) => Promise<void>;
  deleteCreation: (draftId: string) => Promise<void>;
  /** Moves a draft that another device deleted to a new id. Resolves to whether that was stored. */
  recreateDraft: (draftId: string) => Promise<boolean>;
};

type DraftLifecycleOptions = {
  api: ApiClient;
  session: SessionStore;
  files: FileStore;
  drafts: DraftStore;
  sync: DraftSync;
  scheduler: SyncScheduler;
  onStatusChange: () => Promise<void>;
};

export function createDraftLifecycle({
  api,
  session,
  files,
  drafts,
  sync,
  scheduler,
  onStatusChange,
}: DraftLifecycleOptions): DraftLifecycle {
  async function removeFromPhone(draftId: string): Promise<void> {
    const draft = drafts.find(draftId);
    drafts.remove(draftId);
    if (draft) await removeDraftFiles(files, draft);
  }

  async function downloadDraft(id: string): Promise<void> {
    const userId = session.getState().user?.id;
    const serverDraft = await api.call(endpoints.getDraft, { params: { id } });
    const isSameUser = session.getState().user?.id === userId;
    if (isSameUser && !drafts.find(id)) await drafts.put(fromServerDraft(serverDraft));
  }

  /** Syncs the draft, and runs `submission` unless that changed its content. */
  function submitDraft(id: string, submission: Submission): Promise<SubmissionOutcome> {
    const reviewedContent = drafts.find(id)?.content;
    return scheduler.enqueue(id, async (signal) => {
      await sync.push(id, signal);
      const draft = drafts.find(id);
      if (!draft || hasLocalChanges(draft) || draft.content !== reviewedContent)
        return 'needs_review';
      try {
        await submission(draft);
      } catch (error) {
        if (isRefusal(error, 'revision_conflict') || isRefusal(error, 'not_found'))
          await sync.pull(id);
        throw error;
      }
      await onStatusChange();
      return 'submitted';
    });
  }

  async function publishSyncedDraft(draft: LocalDraft): Promise<void> {
    const { id, revision } = draft;
    await api.call(endpoints.publishExperience, { params: { id }, body: { revision } });
    await drafts.update(id, (current) => ({ ...current, refusals: [] }));
    await releasePublishedFiles({ drafts, files }, draft);
  }

  async function deleteEverywhere(id: string): Promise<void> {
    const draft = drafts.find(id);
    const isOnlyOnPhone = draft?.revision === 0 && draft.pendingWriteId === null;
    if (isOnlyOnPhone) return removeFromPhone(id);
    await api.call(endpoints.deleteExperience, { params: { id } }).catch((error: unknown) => {
      if (!isRefusal(error, 'not_found')) throw error;
    });
    await Promise.all([removeFromPhone(id), onStatusChange()]);
  }

  return {
    createDraft(type, language, fields) {
      for (const { id } of Object.values(drafts.getState()).filter(isUntouched))
        void removeFromPhone(id);
      const draft = createLocalDraft(createId(), {
        ...createBlankContent(type, language),
        ...fields,
      });
      void drafts.put(draft);
      return draft.id;
    },
    async refreshDraft(draftId) {
      const draft = drafts.find(draftId);
      if (!draft) await downloadDraft(draftId);
      else if (draft.revision > 0) await scheduler.enqueue(draftId, () => sync.pull(draftId));
    },
    publish: (draftId) => submitDraft(draftId, publishSyncedDraft),
    appeal: (draftId, message) =>
      submitDraft(draftId, ({ id, revision }) =>
        api.call(endpoints.appealExperience, { params: { id }, body: { revision, message } }),
      ),
    async unpublish(id) {
      await api.call(endpoints.unpublishExperience, { params: { id } });
      await onStatusChange();
    },
    deleteCreation(draftId) {
      scheduler.abort(draftId);
      return scheduler.enqueue(draftId, () => deleteEverywhere(draftId));
    },
    async recreateDraft(draftId) {
      const draft = drafts.find(draftId);
      if (!draft) return false;
      const copy = copyAsNewDraft(draft, createId());
      await drafts.put(copy);
      // The two share their files, so exactly one of them may remain.
      const isCopyStored = drafts.writeStates.getState()[copy.id] !== 'failed';
      drafts.remove(isCopyStored ? draftId : copy.id);
      return isCopyStored;
    },
  };
}
