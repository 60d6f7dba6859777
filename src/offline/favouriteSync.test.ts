import { beforeEach, describe, expect, it } from 'vitest';

import { createExperience } from '../../test/offline/experiences';
import { advanceTime, installFakeTimers, launchPhone, type Phone } from '../../test/offline/phone';
import {
  createScriptedServer,
  SLOW_REPLY_MS,
  type ScriptedServer,
} from '../../test/offline/scriptedServer';

installFakeTimers();

const experience = createExperience();
let server: ScriptedServer;
let phone: Phone;

beforeEach(async () => {
  server = createScriptedServer();
  server.publishExperience(experience);
  phone = await launchPhone(server);
});

const listFavouriteIds = () => Object.keys(phone.offline.favourites.store.getState());

async function setFavourite(isFavourite: boolean) {
  phone.offline.favourites.setFavourite(experience, isFavourite);
  await advanceTime();
}

describe("a guest's favourite", () => {
  beforeEach(() => setFavourite(true));

  it('survives a restart', async () => {
    phone = await launchPhone(server, phone.killApp());
    expect(listFavouriteIds()).toEqual([experience.id]);
  });

  it("joins the account's favourites at sign-in", async () => {
    const other = server.publishExperience(createExperience());
    server.favouriteIds.add(other.id);
    await phone.signIn();
    expect(server.favouriteIds).toEqual(new Set([experience.id, other.id]));
    expect(new Set(listFavouriteIds())).toEqual(server.favouriteIds);
  });

  it('moves over once', async () => {
    await phone.signIn();
    await phone.session.end();
    phone = await launchPhone(server, phone.killApp());
    expect(listFavouriteIds()).toEqual([]);
    expect(phone.listQueuedWrites()).toEqual([]);
  });

  it("does not delete the account's when the guest removes it", async () => {
    server.favouriteIds.add(experience.id);
    await setFavourite(false);
    await phone.signIn();
    expect(listFavouriteIds()).toEqual([experience.id]);
  });
});

describe("an account's favourite", () => {
  beforeEach(async () => {
    await phone.signIn();
  });

  it('goes when another device removes it', async () => {
    await setFavourite(true);
    server.favouriteIds.clear();
    await phone.offline.synchronise();
    expect(listFavouriteIds()).toEqual([]);
  });

  it('is not erased by a pull while it is still unsent', async () => {
    server.failRoute('PUT /favourites/:id', 'internal_error');
    await setFavourite(true);
    await phone.offline.synchronise();
    expect(listFavouriteIds()).toEqual([experience.id]);
  });

  it('is not restored by a pull while its removal is still unsent', async () => {
    await setFavourite(true);
    server.failRoute('DELETE /favourites/:id', 'internal_error');
    await setFavourite(false);
    await phone.offline.synchronise();
    expect(listFavouriteIds()).toEqual([]);
  });

  it('is not erased by a slow pull that began before it', async () => {
    server.failRoute('GET /favourites', 'slow_reply');
    void phone.offline.synchronise();
    await setFavourite(true);
    await advanceTime(SLOW_REPLY_MS);
    expect(listFavouriteIds()).toEqual([experience.id]);
  });

  it('keeps its title when the experience is withdrawn', async () => {
    await setFavourite(true);
    server.experiences.clear();
    await phone.offline.synchronise();
    expect(phone.offline.favourites.store.getState()[experience.id]).toMatchObject({
      isWithdrawn: true,
      summary: { title: experience.title },
    });
  });

  it('is taken back, with a notice, when the server refuses it', async () => {
    server.failRoute('PUT /favourites/:id', 'not_found');
    await setFavourite(true);
    expect(listFavouriteIds()).toEqual([]);
    expect(phone.notices).toMatchObject([{ write: { kind: 'favourite' } }]);
  });
});
