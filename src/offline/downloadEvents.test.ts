import { beforeEach, expect, it } from 'vitest';

import { createExperience, createNextVersion } from '../../test/offline/experiences';
import {
  advanceTime,
  installFakeTimers,
  launchPhone,
  ONE_HOUR_MS,
  type Phone,
} from '../../test/offline/phone';
import { createScriptedServer, type ScriptedServer } from '../../test/offline/scriptedServer';
import { subscribeToDownloadEvents, type DownloadEvent } from './downloadEvents';

installFakeTimers();

const experience = createExperience();
let server: ScriptedServer;
let phone: Phone;
let events: DownloadEvent[];

beforeEach(async () => {
  server = createScriptedServer();
  server.publishExperience(experience);
  phone = await launchPhone(server);
  events = [];
  subscribeToDownloadEvents(phone.offline.downloads.store, (event) => events.push(event));
});

it('reports the start and the end of a download', async () => {
  await phone.startDownload(experience);
  expect(events).toEqual(['started', 'finished']);
});

it('reports an interruption once, however often it is retried', async () => {
  server.media.getFault = () => 'refused';
  await phone.startDownload(experience);
  await advanceTime(ONE_HOUR_MS);
  expect(events).toEqual(['started', 'interrupted']);
});

it('does not report a cancelled update as finished', async () => {
  await phone.startDownload(experience);
  server.publishExperience(createNextVersion(experience));
  await phone.offline.synchronise();
  events = [];
  phone.offline.downloads.enqueue(experience.id);
  phone.offline.downloads.cancel(experience.id);
  await advanceTime();
  expect(events).toEqual(['started']);
});
