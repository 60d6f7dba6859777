import {
  applyStatusMove,
  assertEmailVerified,
  assertPublishable,
  canMarkOfficial,
  getExperienceStatus,
  getRoleAfterPublishing,
  isOwner,
  listLabelChanges,
  RefusalError,
  toPublishedContent,
  type Creation,
  type Draft,
  type DraftContent,
  type draftEndpoints,
  type LabelChange,
  type StatusMove,
} from '@cobbletale/domain';

import { addFiles, computeRatingSummary, getViewableExperience } from '../experienceViews';
import type { FakeHandlers } from '../fakeContext';
import {
  createTimestamp,
  findById,
  type Account,
  type ExperienceRecord,
  type FakeState,
} from '../fakeState';
import { toList } from '../lists';
import { eraseExperience } from './erasure';
import { assertOwnMedia, type MediaField } from './media';
import { fileReport, listOpenAppeals } from './reports';

type DraftWrite = DraftContent & { revision: number; writeId: string };

export function getOwnRecord(state: FakeState, caller: Account, id: string): ExperienceRecord {
  const record = findById(state.experiences, id);
  if (record && isOwner(caller, record)) return record;
  throw new RefusalError('not_found', `The caller owns no experience with the id ${id}`);
}

function assertRevision({ draft }: ExperienceRecord, revision: number): void {
  if (draft.revision !== revision) {
    throw new RefusalError('revision_conflict', `revision must be ${draft.revision}`);
  }
}

function hasUnpublishedChanges({ draft, published }: ExperienceRecord): boolean {
  return (
    published === null ||
    draft.official !== (published.institutionId !== null) ||
    JSON.stringify(toPublishedContent(draft)) !== JSON.stringify(published.content)
  );
}

function listMediaFields({ coverUrl, stops }: DraftContent): MediaField[] {
  const stopFields = stops.flatMap((stop, stopIndex): MediaField[] => [
    { field: `stops.${stopIndex}.audioUrl`, url: stop.audioUrl, kind: 'audio' },
    ...stop.photoUrls.map((url, photoIndex): MediaField => ({
      field: `stops.${stopIndex}.photoUrls.${photoIndex}`,
      url,
      kind: 'photo',
    })),
  ]);
  return [{ field: 'coverUrl', url: coverUrl, kind: 'photo' }, ...stopFields];
}

export function saveDraft(
  state: FakeState,
  owner: Account,
  id: string,
  { revision, writeId, ...content }: DraftWrite,
): Draft {
  if (state.deletedExperienceIds.includes(id)) {
    throw new RefusalError('experience_deleted', `The experience ${id} was deleted`);
  }
  const previous = findById(state.experiences, id) && getOwnRecord(state, owner, id);
  if (previous?.writeId === writeId) return previous.draft;
  if (previous) assertRevision(previous, revision);
  assertOwnMedia(state, owner, listMediaFields(content));

  const draft: Draft = {
    ...content,
    id,
    stops: content.stops.map((stop) => ({
      ...stop,
      audioSec: state.media.find(({ url }) => url === stop.audioUrl)?.audioSec ?? null,
    })),
    revision: (previous?.draft.revision ?? 0) + 1,
    updatedAt: createTimestamp(),
  };
  if (previous) {
    Object.assign(previous, { draft, writeId });
    return draft;
  }
  state.experiences.push({
    id,
    ownerId: owner.id,
    draft,
    writeId,
    ownerStatus: 'draft',
    hiddenReason: null,
    hiddenNote: '',
    published: null,
    exclusive: false,
    listeningCounts: {},
  });
  return draft;
}

function getLabelChanges({ draft, published }: ExperienceRecord): LabelChange[] {
  if (!published) return [];
  const changes = listLabelChanges(published.content, draft);
  return changes.length > 0 ? changes : published.labelChanges;
}

function submitDraft(owner: Account, record: ExperienceRecord, move: StatusMove): void {
  const { draft, published } = record;
  assertPublishable(draft);
  if (draft.official && !canMarkOfficial(owner)) {
    throw new RefusalError('institution_unverified', 'The caller has no verified institution');
  }
  Object.assign(record, applyStatusMove(record, move));
  if (!hasUnpublishedChanges(record)) return;
  record.published = {
    content: toPublishedContent(draft),
    institutionId: draft.official ? owner.institutionId : null,
    version: (published?.version ?? 0) + 1,
    labelChanges: getLabelChanges(record),
    updatedAt: createTimestamp(),
  };
}

export function publishDraft(owner: Account, record: ExperienceRecord): void {
  submitDraft(owner, record, { kind: 'publish' });
  owner.role = getRoleAfterPublishing(owner.role);
}

function toCreation(state: FakeState, record: ExperienceRecord): Creation {
  const { draft, published } = record;
  return {
    ...draft,
    ...computeRatingSummary(state, record.id),
    stopCount: draft.stops.length,
    status: getExperienceStatus(record),
    hiddenReason: record.hiddenReason,
    hiddenNote: record.hiddenNote,
    hasOpenAppeal: listOpenAppeals(state, record.id).length > 0,
    labelChanges: published?.labelChanges ?? [],
    official: Boolean(published?.institutionId),
    version: published?.version ?? 0,
    hasUnpublishedChanges: hasUnpublishedChanges(record),
  };
}

export const draftHandlers: FakeHandlers<typeof draftEndpoints> = {
  listCreations: ({ state, caller }) =>
    toList(
      state.experiences
        .filter((record) => isOwner(caller, record))
        .map((record) => toCreation(state, record))
        .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt)),
    ),

  getDraft: ({ state, caller, params }) => getOwnRecord(state, caller, params.id).draft,

  saveDraft: ({ state, caller, params, body }) => saveDraft(state, caller, params.id, body),

  publishExperience({ state, mediaStore, caller, params, body }) {
    const record = getOwnRecord(state, caller, params.id);
    assertEmailVerified(caller);
    assertRevision(record, body.revision);
    publishDraft(caller, record);
    return addFiles(mediaStore, getViewableExperience(state, caller, record.id));
  },

  appealExperience({ caller, params, body, ...context }) {
    const record = getOwnRecord(context.state, caller, params.id);
    assertEmailVerified(caller);
    assertRevision(record, body.revision);
    submitDraft(caller, record, { kind: 'appeal' });
    fileReport(context, caller, {
      targetType: 'experience',
      targetId: record.id,
      reason: record.hiddenReason ?? 'other',
      note: body.message,
      isAppeal: true,
    });
  },

  unpublishExperience({ state, caller, params }) {
    const record = getOwnRecord(state, caller, params.id);
    Object.assign(record, applyStatusMove(record, { kind: 'unpublish' }));
  },

  deleteExperience({ state, caller, params }) {
    if (state.deletedExperienceIds.includes(params.id)) return;
    eraseExperience(state, getOwnRecord(state, caller, params.id).id);
  },
};
