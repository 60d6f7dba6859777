import { DEMO_EXPERIENCES } from '../demo/catalogue';
import { listDemoFiles, toDraftContent } from '../demo/demoDrafts';
import type { DemoExperience } from '../demo/demoTypes';
import { TEST_LOGINS, type TestLogin } from '../demo/testLogins';
import type { FakeContext } from './fakeContext';
import type { Account } from './fakeState';
import { createAccount } from './handlers/accounts';
import { getOwnRecord, publishDraft, saveDraft } from './handlers/drafts';
import { decideInstitution, requestInstitution } from './handlers/institutions';
import { upsertReview } from './handlers/reviews';

const MS_PER_DAY = 86_400_000;

/** Access to `dev/demo/media`, which a browser and Node read differently. */
export type DemoMedia = {
  getUrl: (file: string) => string;
  /** The content of `SLUG/durations.json`: seconds by audio file. */
  readDurations: (slug: string) => Record<string, number>;
};

function seedAccount(context: FakeContext, login: TestLogin): Account {
  const account = createAccount(context, { ...login, language: 'en' });
  account.emailVerified = login !== TEST_LOGINS.unverified;
  if (login === TEST_LOGINS.moderator) account.role = 'moderator';
  return account;
}

function ensureAccount(context: FakeContext, displayName: string): Account {
  const { state, createId } = context;
  return (
    state.accounts.find((account) => account.displayName === displayName) ??
    seedAccount(context, { displayName, email: `${createId()}@example.com`, password: createId() })
  );
}

function seedExperience(context: FakeContext, demo: DemoExperience, media: DemoMedia): void {
  const { state, createId } = context;
  const { displayName, institution } = demo.creator;
  const owner = ensureAccount(context, displayName);
  if (institution) {
    const request = requestInstitution(context, owner, { ...institution, evidence: '' });
    decideInstitution(state, request.id, 'verified');
  }

  const durations = media.readDurations(demo.slug);
  for (const file of listDemoFiles(demo)) {
    const durationSec = durations[file];
    state.media.push({
      url: media.getUrl(file),
      ownerId: owner.id,
      kind: durationSec === undefined ? 'photo' : 'audio',
      audioSec: durationSec === undefined ? null : Math.round(durationSec),
    });
  }

  const content = toDraftContent(demo, media.getUrl);
  saveDraft(state, owner, demo.id, { ...content, revision: 0, writeId: createId() });
  const record = getOwnRecord(state, owner, demo.id);
  publishDraft(owner, record);
  record.exclusive = demo.exclusive;
}

function seedReviews(context: FakeContext, demo: DemoExperience): void {
  for (const { authorName, stars, text, ageDays } of demo.reviews) {
    const key = { experienceId: demo.id, userId: ensureAccount(context, authorName).id };
    const review = upsertReview(context, key, { stars, text });
    review.createdAt = new Date(Date.now() - ageDays * MS_PER_DAY).toISOString();
  }
}

/** Fills an empty `context.state` with the test logins and the demo catalogue. */
export function seedFake(context: FakeContext, media: DemoMedia): void {
  for (const login of Object.values(TEST_LOGINS)) seedAccount(context, login);
  for (const demo of DEMO_EXPERIENCES) {
    seedExperience(context, demo, media);
    seedReviews(context, demo);
  }
}
