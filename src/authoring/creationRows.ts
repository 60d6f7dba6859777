import type { Creation } from '@cobbletale/domain';

import {
  createDraftMedia,
  findMedia,
  hasLocalChanges,
  isUntouched,
  type DraftMedia,
  type LocalDraft,
} from './localDraft';

export type CreationRow = Omit<Creation, 'coverUrl' | 'revision' | 'labelChanges'> & {
  cover: DraftMedia | null;
  hasLocalChanges: boolean;
};

const NEVER_PUBLISHED = {
  status: 'draft',
  hiddenReason: null,
  hiddenNote: '',
  hasOpenAppeal: false,
  official: false,
  ratingAvg: 0,
  ratingCount: 0,
  version: 0,
} as const;

function toServerRow(creation: Creation): CreationRow {
  const url = creation.coverUrl;
  return {
    ...creation,
    cover: url ? createDraftMedia({ id: url, url, kind: 'photo' }) : null,
    hasLocalChanges: false,
  };
}

function toLocalRow(draft: LocalDraft, creation: Creation | undefined): CreationRow {
  const { type, title, coverUrl, stops } = draft.content;
  const isChanged = hasLocalChanges(draft);
  const isAsListed = !isChanged && draft.revision === creation?.revision;
  return {
    ...(creation ?? NEVER_PUBLISHED),
    id: draft.id,
    type,
    title: title.trim(),
    cover: findMedia(draft, coverUrl),
    stopCount: stops.length,
    updatedAt: draft.updatedAt,
    hasUnpublishedChanges: isAsListed ? creation.hasUnpublishedChanges : true,
    hasLocalChanges: isChanged,
  };
}

/** The server's list combined with the phone's drafts, last edited first. The newer side describes a row. */
export function mergeCreations(
  creations: readonly Creation[],
  drafts: readonly LocalDraft[],
): CreationRow[] {
  const rowsById = new Map(creations.map((creation) => [creation.id, toServerRow(creation)]));
  for (const draft of drafts) {
    const creation = creations.find(({ id }) => id === draft.id);
    const isOutdated =
      creation !== undefined && creation.revision > draft.revision && !hasLocalChanges(draft);
    if (!isOutdated && !isUntouched(draft)) rowsById.set(draft.id, toLocalRow(draft, creation));
  }
  return [...rowsById.values()].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}
