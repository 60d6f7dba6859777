import assert from 'node:assert';

import {
  assertEmailVerified,
  assertPublishable,
  canMarkOfficial,
  getRoleAfterPublishing,
  joinSearchableText,
  listLabelChanges,
  RefusalError,
  toPublishedContent,
  type LabelChange,
  type StatusMove,
} from '@cobbletale/domain';
import { eq } from 'drizzle-orm';

import { users } from '../accounts/tables';
import { lockUser } from '../accounts/userLocks';
import type { Transaction } from '../database/connection';
import { lockExperience, moveExperience } from '../experiences/lifecycle';
import { listPublishedStops } from '../experiences/publishedVersions';
import { publishedVersions, type ExperienceRow } from '../experiences/tables';
import type { Caller } from '../http/handlers';
import { createReport } from '../reports/createReport';
import { toTsvector } from '../search/lexemes';
import { attachPublishedMedia } from './draftMedia';
import { assertOwner, assertRevision, getOwnDraft } from './ownDrafts';
import type { StoredDraft } from './tables';

const MIN_COORDINATE_DEG = 1e-9;

type DraftRevision = { id: string; revision: number };

/** Reads the role under a lock, so that a concurrent promotion to moderator is not overwritten. */
async function grantCreatorRole(tx: Transaction, userId: string): Promise<void> {
  const isUser = eq(users.id, userId);
  const [user] = await tx
    .select({ role: users.role })
    .from(users)
    .where(isUser)
    .for('no key update');
  if (user)
    await tx
      .update(users)
      .set({ role: getRoleAfterPublishing(user.role) })
      .where(isUser);
}

function getPublishingInstitutionId(caller: Caller, { official }: StoredDraft): string | null {
  if (!official) return null;
  if (canMarkOfficial(caller)) return caller.institutionId;
  throw new RefusalError('institution_unverified', 'official requires a verified institution');
}

/** PostgreSQL raises an error where arithmetic on a tiny value underflows. */
function flushToZero(degrees: number | null): number | null {
  return degrees !== null && Math.abs(degrees) < MIN_COORDINATE_DEG ? 0 : degrees;
}

/** Stores the stops and files of `draft`, and returns the matching columns of its experience. */
async function writePublishedVersion(
  tx: Transaction,
  id: string,
  draft: StoredDraft,
): Promise<Partial<ExperienceRow>> {
  const content = toPublishedContent({ ...draft, id });
  const { stops, coverUrl: coverKey, ...columns } = content;
  const files = await attachPublishedMedia(tx, id, draft);
  const stopIds = stops.map((stop) => stop.id);
  await tx.delete(publishedVersions).where(eq(publishedVersions.experienceId, id));
  await tx.insert(publishedVersions).values({ experienceId: id, stops, stopIds, files });
  return {
    ...columns,
    coverKey,
    startLat: flushToZero(content.startLat),
    startLng: flushToZero(content.startLng),
    words: toTsvector(joinSearchableText(content)),
    venueWords: toTsvector(content.venue),
  };
}

/** A version that changes no label keeps the previous changes, which may not be printed yet. */
async function getLabelChanges(
  tx: Transaction,
  { id, version, labelChanges }: ExperienceRow,
  draft: StoredDraft,
): Promise<LabelChange[]> {
  if (version === 0) return [];
  const changes = listLabelChanges({ stops: await listPublishedStops(tx, id) }, draft);
  return changes.length > 0 ? changes : labelChanges;
}

/**
 * Applies `move` and makes the draft at `revision` the experience's version, whose number rises
 * only if the content differs. Returns the experience as it was before.
 */
async function submitDraft(
  tx: Transaction,
  caller: Caller,
  { id, revision }: DraftRevision,
  move: StatusMove,
): Promise<ExperienceRow> {
  const experience = await lockExperience(tx, id);
  assertOwner(caller, experience);
  assertEmailVerified(caller);

  const draftRow = await getOwnDraft(tx, caller, id);
  assertRevision(draftRow, revision);
  const { fields, stops, contentHash } = draftRow;
  if (contentHash === experience.contentHash) {
    await moveExperience(tx, experience, move);
    return experience;
  }

  const draft = { ...fields, stops };
  assertPublishable(draft);
  const labelChanges = await getLabelChanges(tx, experience, draft);
  await moveExperience(tx, experience, move, {
    institutionId: getPublishingInstitutionId(caller, draft),
    ...(await writePublishedVersion(tx, id, draft)),
    contentHash,
    labelChanges,
    version: experience.version + 1,
    updatedAt: new Date(),
  });
  return experience;
}

export async function publishDraft(
  tx: Transaction,
  caller: Caller,
  draft: DraftRevision,
): Promise<void> {
  // First, because account deletion also locks the user before the experiences. A refusal rolls it back.
  await grantCreatorRole(tx, caller.id);
  await submitDraft(tx, caller, draft, { kind: 'publish' });
}

/** The draft becomes the hidden version, so a restore publishes what the owner submitted and no later edit. */
export async function appealDraft(
  tx: Transaction,
  caller: Caller,
  { message, ...draft }: DraftRevision & { message: string },
): Promise<void> {
  await lockUser(tx, caller.id, 'key share');
  const { id, hiddenReason } = await submitDraft(tx, caller, draft, { kind: 'appeal' });
  assert(hiddenReason, 'The appeal move must refuse an experience that is not hidden');
  await createReport(tx, caller, {
    targetType: 'experience',
    targetId: id,
    reason: hiddenReason,
    note: message,
    isAppeal: true,
  });
}
