import { randomUUID } from 'node:crypto';
import { setImmediate as flushWrites } from 'node:timers/promises';

import type { User } from '@cobbletale/domain';
import { expect, it } from 'vitest';
import { z } from 'zod';

import { createMemoryBackend, createMemorySecrets } from '../../test/memoryStorage';
import { createAccountCollection } from './accountCollection';
import { createRecordStorage } from './recordStorage';
import { createSessionStore } from './sessionStore';

function createSession(displayName: string) {
  const user: User = {
    id: randomUUID(),
    email: 'a@example.com',
    displayName,
    avatarUrl: null,
    emailVerified: true,
    role: 'listener',
    institutionId: null,
    language: 'en',
    createdAt: new Date().toISOString(),
  };
  return { token: `token-${displayName}`, user };
}

const ANA = createSession('Ana');
const BEN = createSession('Ben');

async function launchApp(entries = new Map<string, string>()) {
  const storage = createRecordStorage(createMemoryBackend(entries), () => {});
  const session = createSessionStore(storage, createMemorySecrets());
  const counts = createAccountCollection({
    storage,
    session,
    format: { name: 'count', version: 1, schema: z.number() },
    mergeGuestRecord: Math.max,
  });
  await session.load();
  await counts.load();
  return { entries, session, counts };
}

async function launchAsAna() {
  const app = await launchApp();
  await app.session.start(ANA);
  await app.counts.set('x', 5);
  return app;
}

it("opens an account's records after a restart", async () => {
  const { counts } = await launchApp((await launchAsAna()).entries);
  expect(counts.getState()).toEqual({ x: 5 });
});

it("hides an account's records on signing out", async () => {
  const { session, counts } = await launchAsAna();
  await session.end();
  expect(counts.getState()).toEqual({});
});

it('keeps records visible when the session expires', async () => {
  const { session, counts } = await launchAsAna();
  session.expire(ANA.token);
  expect([session.getState().status, counts.getState()]).toEqual(['expired', { x: 5 }]);
});

it("merges a guest's records into the account", async () => {
  const { session, counts } = await launchAsAna();
  await session.end();
  await Promise.all([counts.set('x', 1), counts.set('y', 2)]);
  await session.start(ANA);
  expect(counts.getState()).toEqual({ x: 5, y: 2 });
});

it("moves a guest's records to one account only", async () => {
  const first = await launchApp();
  await first.counts.set('x', 1);
  await first.session.start(ANA);
  await flushWrites();
  const { session, counts } = await launchApp(first.entries);
  await session.start(BEN);
  expect(counts.getState()).toEqual({});
});

it("erases a deleted account's records", async () => {
  const { session, entries } = await launchAsAna();
  await session.eraseAccount();
  expect(entries.size).toBe(0);
});

it.each(['{"version":1,"val', '{"version":1,"value":"text"}', '{"version":2,"value":1}'])(
  'sets %s aside and keeps the rest',
  async (text) => {
    const { entries } = await launchAsAna();
    const { counts } = await launchApp(entries.set(`count/${ANA.user.id}/y`, text));
    expect(counts.getState()).toEqual({ x: 5 });
    expect([...entries]).toContainEqual([expect.stringMatching(/^unreadable\/count\//), text]);
  },
);
