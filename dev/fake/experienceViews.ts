import {
  canViewExperience,
  getExperienceStatus,
  getThumbnailUrl,
  LIMITS,
  RefusalError,
  summariseRatings,
  type Experience,
  type RatingSummary,
} from '@cobbletale/domain';

import type { FakeMediaStore } from './fakeContext';
import { findById, type Account, type FakeState, type ReviewRecord } from './fakeState';

/** An experience without `files`, whose sizes only the media store knows. */
export type ExperienceView = Omit<Experience, 'files'>;

export function listVisibleReviews(state: FakeState, experienceId: string): ReviewRecord[] {
  return state.reviews.filter(
    (review) =>
      review.experienceId === experienceId && !review.isDeleted && review.hiddenReason === null,
  );
}

export function computeRatingSummary(state: FakeState, experienceId: string): RatingSummary {
  const reviews = listVisibleReviews(state, experienceId);
  return summariseRatings(
    Array.from(
      { length: LIMITS.stars.max },
      (_, index) => reviews.filter(({ stars }) => stars === index + 1).length,
    ),
  );
}

/** The last published version in any status, or null when there is none. */
function findExperience(state: FakeState, id: string): ExperienceView | null {
  const record = findById(state.experiences, id);
  if (!record?.published) return null;
  const { content, ...publication } = record.published;
  const { ratingAvg, ratingCount } = computeRatingSummary(state, id);
  const owner = findById(state.accounts, record.ownerId);
  const institution = findById(state.institutions, publication.institutionId);
  return {
    ...content,
    ...publication,
    id,
    ownerId: record.ownerId,
    institutionId: institution?.id ?? null,
    status: getExperienceStatus(record),
    official: institution !== undefined,
    exclusive: record.exclusive,
    ratingAvg,
    ratingCount,
    creatorName: institution?.name ?? owner?.displayName ?? '',
    creatorAvatarUrl: owner?.avatarUrl ?? null,
  };
}

export function findPublishedExperience(state: FakeState, id: string): ExperienceView | null {
  const experience = findExperience(state, id);
  return experience?.status === 'published' ? experience : null;
}

export function listPublishedExperiences(state: FakeState): ExperienceView[] {
  return state.experiences.flatMap(({ id }) => findPublishedExperience(state, id) ?? []);
}

export function getViewableExperience(
  state: FakeState,
  viewer: Account | null,
  id: string,
): ExperienceView {
  const experience = findExperience(state, id);
  if (experience && canViewExperience(viewer, experience)) return experience;
  throw new RefusalError('not_found', `No visible experience has the id ${id}`);
}

export async function addFiles(
  mediaStore: FakeMediaStore,
  experience: ExperienceView,
): Promise<Experience> {
  const stopUrls = experience.stops.flatMap((stop) => [stop.audioUrl, ...stop.photoUrls]);
  const fileGroups = await Promise.all(
    [...new Set([experience.coverUrl, ...stopUrls])].map(async (mediaUrl) => {
      const bytes = await mediaStore.getBytes(mediaUrl);
      return [...new Set([mediaUrl, getThumbnailUrl(mediaUrl)])].map((url) => ({ url, bytes }));
    }),
  );
  return { ...experience, files: fileGroups.flat() };
}
