import { createEmptyProgress, type Progress } from '@cobbletale/domain';
import { beforeEach, describe, expect, it } from 'vitest';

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
import { PROGRESS_SEND_INTERVAL_MS } from './writeQueue';

installFakeTimers();

const SAVE_ROUTE = 'PUT /progress/:id';
const experience = createExperience();
const [firstStopId, secondStopId] = experience.stops.map(({ id }) => id).sort() as [string, string];
let server: ScriptedServer;
let phone: Phone;

beforeEach(async () => {
  server = createScriptedServer();
  server.publishExperience(experience);
  phone = await launchPhone(server);
});

function createProgress(fields: Partial<Progress>): Progress {
  return { ...createEmptyProgress(experience.id), lastStopId: firstStopId, ...fields };
}

async function saveOnPhone(fields: Partial<Progress>) {
  await phone.progress.set(experience.id, createProgress(fields));
  await advanceTime();
}

function saveOnOtherDevice(fields: Partial<Progress>) {
  server.progress.set(experience.id, createProgress(fields));
}

function expectOnBothSides(expected: Partial<Progress>) {
  expect(phone.progress.getState()[experience.id]).toMatchObject(expected);
  expect(server.progress.get(experience.id)).toMatchObject(expected);
}

describe("a guest's progress", () => {
  it("merges with the account's at sign-in", async () => {
    saveOnOtherDevice({ completedStopIds: [secondStopId], stamp: 1 });
    await saveOnPhone({ completedStopIds: [firstStopId], stamp: 2 });
    await phone.signIn();
    expectOnBothSides({ completedStopIds: [firstStopId, secondStopId] });
  });
});

describe("an account's progress", () => {
  let userId: string;

  beforeEach(async () => {
    userId = await phone.signIn();
  });

  it("made offline is not erased by the server's older record", async () => {
    saveOnOtherDevice({ positionSec: 10, stamp: 1 });
    phone.disconnectNetwork();
    await saveOnPhone({ positionSec: 90, stamp: 2 });
    await phone.reconnectNetwork();
    expectOnBothSides({ positionSec: 90 });
  });

  it("takes another device's newer position, and keeps its own heard stops", async () => {
    saveOnOtherDevice({ positionSec: 40, stamp: 9 });
    await saveOnPhone({ positionSec: 90, completedStopIds: [secondStopId], stamp: 2 });
    expectOnBothSides({ positionSec: 40, completedStopIds: [secondStopId] });
  });

  it('does not undo another device\'s "Walk again"', async () => {
    saveOnOtherDevice({ round: 1, stamp: 1 });
    await saveOnPhone({ completedStopIds: [firstStopId], stamp: 9 });
    expectOnBothSides({ round: 1, completedStopIds: [] });
  });

  it('is sent at intervals while playing, ending with the last position', async () => {
    for (const positionSec of [5, 10, 15]) await saveOnPhone({ positionSec, stamp: positionSec });
    await advanceTime(PROGRESS_SEND_INTERVAL_MS);
    expectOnBothSides({ positionSec: 15 });
    expect(server.countRequests(SAVE_ROUTE)).toBe(2);
  });

  it('is sent at once when the app leaves the foreground', async () => {
    for (const positionSec of [5, 10]) await saveOnPhone({ positionSec, stamp: positionSec });
    phone.offline.handleAppStateChange(false);
    await advanceTime();
    expectOnBothSides({ positionSec: 10 });
  });

  it('is not set back by the reply to an earlier save', async () => {
    server.failRoute(SAVE_ROUTE, 'slow_reply');
    for (const positionSec of [5, 10]) await saveOnPhone({ positionSec, stamp: positionSec });
    await advanceTime(SLOW_REPLY_MS);
    expect(phone.progress.getState()[experience.id]?.positionSec).toBe(10);
  });

  it('is sent after a kill that came before its write was queued', async () => {
    phone.disconnectNetwork();
    await saveOnPhone({ positionSec: 90, stamp: 1 });
    const storage = phone.killApp();
    expect(storage.records.delete(`queuedWrite/${userId}/progress/${experience.id}`)).toBe(true);
    server.clearFaults();
    phone = await launchPhone(server, storage);
    expectOnBothSides({ positionSec: 90 });
  });

  it('is not sent back after it was pulled, nor at the next sign-in', async () => {
    saveOnOtherDevice({ positionSec: 40, stamp: 9 });
    await phone.offline.synchronise();
    await phone.session.end();
    await phone.signIn(createSession(userId));
    await advanceTime(ONE_HOUR_MS);
    expect(server.countRequests(SAVE_ROUTE)).toBe(0);
  });

  it('does not reach the guest through a reply that arrives after signing out', async () => {
    server.getFault = () => 'slow_reply';
    await saveOnPhone({ positionSec: 90, stamp: 1 });
    void phone.offline.synchronise();
    await phone.session.end();
    await advanceTime(SLOW_REPLY_MS);
    expect(phone.progress.getState()).toEqual({});
  });

  it('stays on the phone, with one notice, when the server keeps refusing it', async () => {
    server.failRoute(SAVE_ROUTE, 'not_found');
    for (const positionSec of [5, 10]) await saveOnPhone({ positionSec, stamp: positionSec });
    await advanceTime(ONE_HOUR_MS);
    expect(phone.progress.getState()[experience.id]?.positionSec).toBe(10);
    expect(phone.notices).toHaveLength(1);
  });
});
