import { endpoints, getPrintPath, PRINT_ITEMS, type EndpointName } from '@cobbletale/domain';
import { afterAll, describe, expect, it } from 'vitest';

import { publishTestExperience } from './catalogue';
import { createScenario } from './routeExamples';
import { startTestServer } from './testServer';
import type { TestUser } from './testUsers';

// The owner is last, because their request can delete what the others ask for.
// prettier-ignore
const EXPECTED_STATUSES: Record<EndpointName, number[]> = {
  //                       guest unverified stranger institution moderator owner
  signUp:                 [201,  201,       201,     201,        201,      201],
  signIn:                 [200,  200,       200,     200,        200,      200],
  signOut:                [401,  204,       204,     204,        204,      204],
  verifyEmail:            [204,  204,       204,     204,        204,      204],
  resendVerification:     [401,  204,       204,     204,        204,      204],
  requestPasswordReset:   [204,  204,       204,     204,        204,      204],
  resetPassword:          [200,  200,       200,     200,        200,      200],
  getAccount:             [401,  200,       200,     200,        200,      200],
  updateAccount:          [401,  200,       200,     200,        200,      200],
  changeEmail:            [401,  200,       403,     403,        403,      403],
  deleteAccount:          [401,  204,       204,     204,        204,      204],
  searchExperiences:      [200,  200,       200,     200,        200,      200],
  listPins:               [200,  200,       200,     200,        200,      200],
  searchPlaces:           [200,  200,       200,     200,        200,      200],
  listExperienceVersions: [200,  200,       200,     200,        200,      200],
  getExperience:          [200,  200,       200,     200,        200,      200],
  listStops:              [200,  200,       200,     200,        200,      200],
  listCreations:          [401,  200,       200,     200,        200,      200],
  getDraft:               [401,  404,       404,     404,        404,      200],
  saveDraft:              [401,  404,       404,     404,        404,      200],
  publishExperience:      [401,  404,       404,     404,        404,      200],
  appealExperience:       [401,  404,       404,     404,        404,      204],
  unpublishExperience:    [401,  404,       404,     404,        404,      204],
  deleteExperience:       [401,  404,       404,     404,        404,      204],
  uploadMedia:            [401,  201,       201,     201,        201,      201],
  listReviews:            [200,  200,       200,     200,        200,      200],
  saveReview:             [401,  200,       200,     200,        200,      403],
  deleteReview:           [401,  403,       403,     403,        403,      204],
  listFavourites:         [401,  200,       200,     200,        200,      200],
  addFavourite:           [401,  204,       204,     204,        204,      204],
  removeFavourite:        [401,  204,       204,     204,        204,      204],
  listProgress:           [401,  200,       200,     200,        200,      200],
  saveProgress:           [401,  200,       200,     200,        200,      200],
  createReport:           [401,  201,       201,     201,        201,      201],
  listModerationCases:    [401,  403,       403,     403,        200,      403],
  hideReported:           [401,  403,       403,     403,        204,      403],
  dismissReports:         [401,  403,       403,     403,        204,      403],
  restoreReported:        [401,  403,       403,     403,        204,      403],
  setExclusive:           [401,  403,       403,     403,        204,      403],
  listInstitutions:       [401,  200,       200,     200,        200,      200],
  requestInstitution:     [401,  403,       201,     409,        201,      201],
  verifyInstitution:      [401,  403,       403,     403,        200,      403],
  declineInstitution:     [401,  403,       403,     403,        200,      403],
  sendDiagnostics:        [204,  204,       204,     204,        204,      204],
  getListeningCounts:     [401,  404,       404,     404,        404,      200],
  getHealth:              [200,  200,       200,     200,        200,      200],
};

const server = await startTestServer();
afterAll(server.close);

const reviewedExperience = await publishTestExperience(server, await server.createUser());

function createCallers(owner: TestUser) {
  return Promise.all([
    null,
    server.createUser({ emailVerified: false }),
    server.createUser(),
    server.createUser({ institutionName: 'Coach Museum' }),
    server.createUser({ role: 'moderator' }),
    owner,
  ]);
}

/** For the routes outside `endpoints`. `getPath` receives a published experience's id. */
async function listPathStatuses(getPath: (id: string) => string) {
  const owner = await server.createUser();
  const { id } = await publishTestExperience(server, owner);
  const statuses = [];
  for (const caller of await createCallers(owner)) {
    const headers = new Headers(caller ? { Authorization: `Bearer ${caller.token}` } : {});
    const response = await fetch(server.url + getPath(id), { headers });
    await response.arrayBuffer();
    statuses.push(response.status);
  }
  return statuses;
}

describe('access as guest, unverified user, stranger, institution, moderator and owner', () => {
  it.each(Object.keys(endpoints) as EndpointName[])('%s', async (name) => {
    const { owner, createInput } = await createScenario(server, reviewedExperience.id);
    const statuses = [];
    for (const caller of await createCallers(owner)) {
      statuses.push((await server.send(name, await createInput(name), caller)).status);
    }

    expect(statuses).toEqual(EXPECTED_STATUSES[name]);
  });

  it.each(['/e/:id', '/e/:id/1'])('%s', async (path) => {
    expect(await listPathStatuses((id) => path.replace(':id', id))).toEqual([
      200, 200, 200, 200, 200, 200,
    ]);
  });

  it.each(PRINT_ITEMS)('the %s PDF', async (item) => {
    const statuses = await listPathStatuses((id) => getPrintPath({ id, item, paper: 'a4' }));
    expect(statuses).toEqual([401, 404, 404, 404, 404, 200]);
  });
});
