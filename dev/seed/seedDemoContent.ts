import { endpoints } from '@cobbletale/domain';
import { reviews, type RunningServer } from '@cobbletale/server';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';

import { DEMO_EXPERIENCES } from '../demo/catalogue';
import type { DemoCreator, DemoExperience } from '../demo/demoTypes';
import { TEST_LOGINS } from '../demo/testLogins';
import { seedAccounts, type GetDemoClient } from './seedAccounts';
import { publishDemoExperience } from './seedExperience';

const MS_PER_DAY = 86_400_000;
const CONCURRENT_EXPERIENCE_COUNT = 3;

async function ensureInstitution(
  { displayName, institution }: DemoCreator,
  getClient: GetDemoClient,
): Promise<void> {
  const owner = await getClient(displayName);
  if (!institution || (await owner.call(endpoints.getAccount, {})).institutionId) return;
  const { id } = await owner.call(endpoints.requestInstitution, { body: institution });
  const moderator = await getClient(TEST_LOGINS.moderator.displayName);
  await moderator.call(endpoints.verifyInstitution, { params: { id } });
}

async function seedExperience(
  server: RunningServer,
  demo: DemoExperience,
  getClient: GetDemoClient,
): Promise<void> {
  const params = { id: demo.id };
  await publishDemoExperience(await getClient(demo.creator.displayName), demo);

  const moderator = await getClient(TEST_LOGINS.moderator.displayName);
  await moderator.call(endpoints.setExclusive, { params, body: { exclusive: demo.exclusive } });

  for (const { authorName, stars, text, ageDays } of demo.reviews) {
    const author = await getClient(authorName);
    const { id } = await author.call(endpoints.saveReview, { params, body: { stars, text } });
    const createdAt = new Date(Date.now() - ageDays * MS_PER_DAY);
    await server.db.update(reviews).set({ createdAt }).where(eq(reviews.id, id));
  }
}

/** Creates the test logins and publishes the demo catalogue, through the public API. Safe to repeat. */
export async function seedDemoContent(server: RunningServer): Promise<void> {
  const getClient = await seedAccounts(server);
  for (const { creator } of DEMO_EXPERIENCES) await ensureInstitution(creator, getClient);

  const limit = pLimit(CONCURRENT_EXPERIENCE_COUNT);
  await Promise.all(
    DEMO_EXPERIENCES.map((demo) => limit(() => seedExperience(server, demo, getClient))),
  );
}
