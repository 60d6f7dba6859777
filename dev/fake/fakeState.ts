import type {
  Draft,
  Institution,
  LabelChange,
  ModerationCase,
  Progress,
  PublishedContent,
  Report,
  Review,
  UploadedMedia,
  User,
  Visibility,
} from '@cobbletale/domain';

export type Account = User & { password: string };

/** A mail whose code is not yet spent. Its link is `/PURPOSE?code=CODE`. */
export type FakeMail = {
  purpose: 'verify' | 'reset';
  email: string;
  code: string;
  expiresAtMs: number;
};

/** `audioSec` is null for a photo. */
type MediaRecord = Pick<UploadedMedia, 'url' | 'kind'> & {
  ownerId: string;
  audioSec: number | null;
};

type PublishedVersion = {
  content: PublishedContent;
  institutionId: string | null;
  version: number;
  labelChanges: LabelChange[];
  updatedAt: string;
};

export type ExperienceRecord = Visibility & {
  id: string;
  ownerId: string | null;
  draft: Draft;
  writeId: string;
  published: PublishedVersion | null;
  exclusive: boolean;
  hiddenNote: string;
  /** Keyed by `started`, `finished` or a stop id. */
  listeningCounts: Record<string, number>;
};

/** A deleted review keeps its record, so that rewriting it cannot undo a hide. */
export type ReviewRecord = Omit<Review, 'authorName' | 'authorAvatarUrl' | 'status'> & {
  isDeleted: boolean;
};

export type ReportRecord = Report &
  Pick<ModerationCase, 'experienceId' | 'snapshot'> & {
    reporterId: string;
    authorId: string | null;
  };

export type InstitutionRecord = Omit<
  Institution,
  'verified' | 'requesterName' | 'requesterEmailDomain'
>;

/** The fake's tables, each oldest first. Plain data, so that a browser can persist it. */
export type FakeState = {
  accounts: Account[];
  sessions: { token: string; userId: string }[];
  mails: FakeMail[];
  media: MediaRecord[];
  experiences: ExperienceRecord[];
  deletedExperienceIds: string[];
  reviews: ReviewRecord[];
  favourites: { userId: string; experienceId: string; createdAt: string }[];
  progress: { userId: string; progress: Progress }[];
  reports: ReportRecord[];
  moderationLog: { targetId: string; actorId: string; createdAt: string }[];
  institutions: InstitutionRecord[];
};

export function createEmptyState(): FakeState {
  return {
    accounts: [],
    sessions: [],
    mails: [],
    media: [],
    experiences: [],
    deletedExperienceIds: [],
    reviews: [],
    favourites: [],
    progress: [],
    reports: [],
    moderationLog: [],
    institutions: [],
  };
}

export function findById<Row extends { id: string }>(
  rows: readonly Row[],
  id: string | null | undefined,
): Row | undefined {
  return rows.find((row) => row.id === id);
}

export function createTimestamp(): string {
  return new Date().toISOString();
}
