import type { DraftContent } from '@cobbletale/domain';
import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { creationKeys } from '@/api/creationQueries';
import { experienceKeys } from '@/api/experienceQueries';
import type { FileStore } from '@/services/files';
import type { RecorderService } from '@/services/recorder';
import type { ConnectivityStore } from '@/store/connectivityStore';
import { createFileBackend } from '@/store/fileBackend';
import { createRecordStorage, type RecordStorage } from '@/store/recordStorage';
import type { SessionStore } from '@/store/sessionStore';

import { createDraftLifecycle, type DraftLifecycle } from './draftLifecycle';
import { createDraftStore, type DraftStore } from './draftStore';
import { createDraftSync, type DraftSync } from './draftSync';
import { setContent } from './localDraft';
import { removeAccountFiles, removeDraftFiles, removeUnusedMedia } from './mediaFiles';
import { createMediaImporter, type MediaImporter } from './mediaImporter';
import { createMediaUploader, type MediaUploader } from './mediaUploader';
import { createRecordingSession, type RecordingSession } from './recordingSession';
import { createSyncScheduler } from './syncScheduler';

type AuthoringDependencies = {
  services: { files: FileStore; recorder: RecorderService };
  storage: RecordStorage;
  api: ApiClient;
  queryClient: QueryClient;
  session: SessionStore;
  connectivity: ConnectivityStore;
};

export type Authoring = DraftLifecycle & {
  /** Call after the session has loaded. */
  load: () => Promise<void>;
  drafts: DraftStore;
  importer: MediaImporter;
  uploader: MediaUploader;
  sync: DraftSync;
  recording: RecordingSession;
  editContent: (draftId: string, change: (content: DraftContent) => DraftContent) => void;
  retrySync: (draftId: string) => Promise<void>;
};

export function createAuthoring({
  services: { files, recorder },
  storage,
  api,
  queryClient,
  session,
  connectivity,
}: AuthoringDependencies): Authoring {
  function invalidateCreations(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: creationKeys.list });
  }

  function invalidateListings(): Promise<void> {
    void queryClient.invalidateQueries({ queryKey: experienceKeys.all });
    return invalidateCreations();
  }

  // The editor reports a failed write from `drafts.writeStates`.
  const fileStorage = createRecordStorage(createFileBackend(files, 'drafts'), () => undefined);
  const drafts = createDraftStore({
    storage,
    fileStorage,
    session,
    onErased: (draft) => void removeDraftFiles(files, draft),
  });
  const importer = createMediaImporter({ drafts, files, session });
  const uploader = createMediaUploader({ api, drafts, files });
  const sync = createDraftSync({ api, drafts, uploader, onSaved: invalidateCreations });
  const scheduler = createSyncScheduler({ drafts, sync, session, connectivity });

  return {
    ...createDraftLifecycle({
      api,
      session,
      files,
      drafts,
      sync,
      scheduler,
      onStatusChange: invalidateListings,
    }),
    async load() {
      await drafts.load();
      await Promise.all(
        Object.values(drafts.getState()).map((draft) =>
          removeUnusedMedia({ drafts, files }, draft),
        ),
      );
      session.onAccountErased((userId) => void removeAccountFiles(files, userId));
      scheduler.start();
    },
    drafts,
    importer,
    uploader,
    sync,
    recording: createRecordingSession({ recorder, files, drafts }),
    editContent(draftId, change) {
      void drafts.update(draftId, (draft) => setContent(draft, change(draft.content)));
    },
    retrySync: scheduler.pushNow,
  };
}
