import { beforeEach, describe, expect, it, vi } from 'vitest';

import { REQUEST_TIMEOUT_MS } from '@/api/idleTimeout';

import { createExperience } from '../../test/offline/experiences';
import {
  advanceTime,
  createSession,
  installFakeTimers,
  launchPhone,
  ONE_HOUR_MS,
  type Phone,
} from '../../test/offline/phone';
import {
  createScriptedServer,
  SLOW_REPLY_MS,
  type ScriptedServer,
} from '../../test/offline/scriptedServer';

installFakeTimers();

const SAVE_ROUTE = 'POST /experiences/:id/reviews';
const experience = createExperience();
let server: ScriptedServer;
let phone: Phone;
let userId: string;

beforeEach(async () => {
  server = createScriptedServer();
  server.publishExperience(experience);
  phone = await launchPhone(server);
  userId = await phone.signIn();
});

async function saveReview(text = 'Lovely') {
  await phone.offline.reviews.save(experience.id, { stars: 5, text });
  await advanceTime();
}

function expectDelivered(text = 'Lovely') {
  expect([...server.reviews.values()]).toMatchObject([{ text }]);
  expect(phone.listQueuedWrites()).toEqual([]);
}

describe('a write made offline', () => {
  beforeEach(async () => {
    phone.disconnectNetwork();
    await saveReview();
  });

  it('waits', async () => {
    await advanceTime(ONE_HOUR_MS);
    expect(phone.listQueuedWrites()).toMatchObject([{ refusalCode: null }]);
  });

  it('is sent on reconnecting', async () => {
    await phone.reconnectNetwork();
    expectDelivered();
  });

  it('is sent after a kill', async () => {
    server.clearFaults();
    phone = await launchPhone(server, phone.killApp());
    expectDelivered();
  });

  it('is replaced by a newer write to the same thing', async () => {
    await saveReview('Even better');
    await phone.reconnectNetwork();
    expectDelivered('Even better');
    expect(server.countRequests(SAVE_ROUTE)).toBe(1);
  });

  it('is neither shown to nor sent as another account', async () => {
    await phone.session.end();
    await phone.signIn();
    await phone.reconnectNetwork();
    expect(phone.listQueuedWrites()).toEqual([]);
    expect(server.countRequests(SAVE_ROUTE)).toBe(0);
  });

  it('is sent when its own account signs in again', async () => {
    await phone.session.end();
    await phone.reconnectNetwork();
    await phone.signIn(createSession(userId));
    expectDelivered();
  });
});

describe('a passing failure', () => {
  it.each(['lost_reply', 'hang', 'login_page', 'rate_limited', 'internal_error'] as const)(
    'is retried until the server accepts the write: %s',
    async (fault) => {
      server.failRoute(SAVE_ROUTE, fault);
      await saveReview();
      await advanceTime(REQUEST_TIMEOUT_MS);
      expect(phone.listQueuedWrites()).toMatchObject([{ refusalCode: null }]);
      server.clearFaults();
      await advanceTime(ONE_HOUR_MS);
      expectDelivered();
    },
  );

  it('backs off', async () => {
    server.failRoute(SAVE_ROUTE, 'rate_limited');
    await saveReview();
    await advanceTime(ONE_HOUR_MS);
    expect(server.countRequests(SAVE_ROUTE)).toBeLessThan(35);
  });

  it('does not block the write behind it', async () => {
    server.failRoute(SAVE_ROUTE, 'internal_error');
    await saveReview();
    phone.offline.favourites.setFavourite(experience, true);
    await advanceTime();
    expect([...server.favouriteIds]).toEqual([experience.id]);
  });
});

describe('a 401', () => {
  beforeEach(async () => {
    server.failRoute(SAVE_ROUTE, 'unauthenticated');
    await saveReview();
    server.clearFaults();
  });

  it('pauses the queue', async () => {
    await advanceTime(ONE_HOUR_MS);
    expect(server.countRequests(SAVE_ROUTE)).toBe(1);
    expect(phone.listQueuedWrites()).toMatchObject([{ refusalCode: null }]);
  });

  it('ends with the next sign-in', async () => {
    await phone.signIn(createSession(userId));
    expectDelivered();
  });
});

describe('a lasting refusal', () => {
  beforeEach(async () => {
    server.failRoute(SAVE_ROUTE, 'not_found');
    await saveReview();
  });

  it('tells the user once, and is not retried', async () => {
    await phone.offline.synchronise();
    await advanceTime(ONE_HOUR_MS);
    expect(phone.notices).toMatchObject([{ kind: 'write_refused', code: 'not_found' }]);
    expect(server.countRequests(SAVE_ROUTE)).toBe(1);
  });

  it("keeps the user's text through a restart", async () => {
    phone = await launchPhone(server, phone.killApp());
    expect(phone.listQueuedWrites()).toMatchObject([
      { refusalCode: 'not_found', write: { content: { text: 'Lovely' } } },
    ]);
  });

  it('does not block the write behind it', async () => {
    phone.offline.favourites.setFavourite(experience, true);
    await advanceTime();
    expect([...server.favouriteIds]).toEqual([experience.id]);
  });

  it('gives way to a corrected write', async () => {
    server.clearFaults();
    await saveReview('Corrected');
    expectDelivered('Corrected');
  });

  it('can be discarded', async () => {
    await phone.offline.reviews.discard(experience.id);
    expect(phone.listQueuedWrites()).toEqual([]);
  });
});

describe('an acknowledgement', () => {
  beforeEach(async () => {
    server.failRoute(SAVE_ROUTE, 'slow_reply');
    await saveReview();
    server.clearFaults();
  });

  it('does not remove the write that replaced the one sent', async () => {
    await saveReview('Second thoughts');
    await advanceTime(SLOW_REPLY_MS);
    expectDelivered('Second thoughts');
  });

  it("hands the server's review to listeners while the write is still queued", async () => {
    const calls: unknown[] = [];
    phone.offline.reviews.onAccepted((id, review) =>
      calls.push([id, review?.text, phone.listQueuedWrites().length]),
    );
    await advanceTime(SLOW_REPLY_MS);
    expect(calls).toEqual([[experience.id, 'Lovely', 1]]);
  });

  it('is not applied to an account that signed in meanwhile', async () => {
    const listener = vi.fn();
    phone.offline.reviews.onAccepted(listener);
    await phone.signIn();
    await advanceTime(SLOW_REPLY_MS);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('deleting a review', () => {
  it('finds one whose save was never acknowledged', async () => {
    server.failRoute(SAVE_ROUTE, 'lost_reply');
    await saveReview();
    await phone.offline.reviews.remove(experience.id, null);
    await phone.reconnectNetwork();
    expect(server.reviews.size).toBe(0);
  });

  it('is safe to repeat after a lost reply', async () => {
    await saveReview();
    server.failRoute('DELETE /reviews/:id', 'lost_reply');
    await phone.offline.reviews.remove(experience.id, server.reviews.get(experience.id)!.id);
    await advanceTime();
    await phone.reconnectNetwork();
    expect(phone.listQueuedWrites()).toEqual([]);
    expect(phone.notices).toEqual([]);
  });
});
