import { randomUUID } from 'node:crypto';

import { createEmptyProgress, type Draft, type EndpointName } from '@cobbletale/domain';

import { issueCode } from '../src/accounts/mailedCodes';
import { hideExperience } from '../src/experiences/lifecycle';
import type { RawInput } from './apiClient';
import { createDraftEdit, createUploadBody, publishTestDraft, saveTestDraft } from './catalogue';
import { createMp3 } from './mediaFixtures';
import type { TestServer } from './testServer';
import { generateEmail, TEST_PASSWORD, type TestUser } from './testUsers';

/** A valid input for each route. A function is called once per request. */
type Examples = Record<EndpointName, RawInput | (() => Promise<RawInput>)>;

type Scenario = {
  /** Owns the experience, and wrote the review, that the examples refer to. */
  owner: TestUser;
  createInput: (name: EndpointName) => Promise<RawInput>;
};

const INSTITUTION = {
  name: 'Tile Museum',
  kind: 'museum',
  city: 'Lisbon',
  evidence: 'tiles.example',
};
const FILTERS = {
  query: 'test wal',
  type: 'route',
  duration: 90,
  rating: 0,
  official: false,
  language: 'en',
};
const CRASH = {
  kind: 'crash',
  errorName: 'TypeError',
  frames: ['render'],
  platform: 'ios',
  appVersion: '1.0.0',
};

function addRichContent(draft: Draft): Draft {
  const content = {
    photoUrls: [draft.coverUrl ?? ''],
    photoCaptions: ['The square'],
    callouts: [{ kind: 'history' as const, text: 'Rebuilt in 1755.' }],
    quiz: { question: 'When?', options: ['1755', '1855'], answerIndex: 0, explanation: '' },
  };
  return { ...draft, stops: draft.stops.map((stop) => ({ ...stop, ...content })) };
}

/** Creates a published experience, a reported review on `reviewedId` and an institution request. */
export async function createScenario(server: TestServer, reviewedId: string): Promise<Scenario> {
  const [owner, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  const draft = await saveTestDraft(server, owner);
  const { id, stops } = await publishTestDraft(server, owner, draft);
  const stopId = stops[0]?.id ?? randomUUID();
  const review = await server.call(
    'saveReview',
    { params: { id: reviewedId }, body: { stars: 3 } },
    owner,
  );
  const reportBody = {
    targetType: 'review',
    targetId: review.id,
    reason: 'other',
    note: 'Spam',
  } as const;
  const report = await server.call('createReport', { body: reportBody }, otherUser);
  const institution = await server.call('requestInstitution', { body: INSTITUTION }, otherUser);

  const params = { id };
  const experienceId = id;
  const password = TEST_PASSWORD;
  const getRevision = async (): Promise<number> =>
    (await server.call('getDraft', { params }, owner)).revision;

  const examples: Examples = {
    signUp: async () => ({
      body: { email: generateEmail(), password, displayName: 'Ana', language: 'es' },
    }),
    signIn: { body: { email: otherUser.email, password } },
    signOut: {},
    verifyEmail: async () => ({
      body: { code: await issueCode(server.db, 'verify', otherUser.id) },
    }),
    resendVerification: {},
    requestPasswordReset: async () => ({ body: { email: generateEmail() } }),
    resetPassword: async () => ({
      body: { code: await issueCode(server.db, 'reset', otherUser.id), password },
    }),
    getAccount: {},
    updateAccount: { body: { displayName: 'Ana', avatarUrl: null, language: 'fr' } },
    changeEmail: async () => ({ body: { email: generateEmail(), password } }),
    deleteAccount: { body: { password, experiences: 'delete' } },
    searchExperiences: { query: { ...FILTERS, near: '38.71391,-9.13942', cursor: undefined } },
    listPins: { query: { ...FILTERS, bbox: '-9.23942,38.61391,-9.03942,38.81391', zoom: 12 } },
    searchPlaces: { query: { q: 'Lisb' } },
    listExperienceVersions: { query: { ids: id } },
    getExperience: { params },
    listStops: { params },
    listCreations: {},
    getDraft: { params },
    saveDraft: async () =>
      createDraftEdit(addRichContent(draft), { revision: await getRevision() }),
    publishExperience: async () => ({ params, body: { revision: await getRevision() } }),
    async appealExperience() {
      await server.db.transaction((tx) => hideExperience(tx, id, 'wrong'));
      return { params, body: { revision: await getRevision(), message: 'Corrected' } };
    },
    unpublishExperience: { params },
    deleteExperience: { params },
    uploadMedia: { body: createUploadBody(createMp3(6)) },
    listReviews: { params, query: { cursor: undefined } },
    saveReview: { params, body: { stars: 4, text: 'Lovely' } },
    deleteReview: { params: { id: review.id } },
    listFavourites: {},
    addFavourite: { params: { experienceId } },
    removeFavourite: { params: { experienceId } },
    listProgress: {},
    saveProgress: {
      params: { experienceId },
      body: { ...createEmptyProgress(id), positions: { [stopId]: 3 }, completedStopIds: [stopId] },
    },
    createReport: { body: reportBody },
    listModerationCases: { query: { state: 'open', cursor: undefined } },
    hideReported: { params: { id: report.id }, body: { note: 'An advert' } },
    dismissReports: { params: { id: report.id } },
    restoreReported: { params: { id: report.id } },
    setExclusive: { params, body: { exclusive: true } },
    listInstitutions: { query: { scope: 'own' } },
    requestInstitution: { body: INSTITUTION },
    verifyInstitution: { params: { id: institution.id } },
    declineInstitution: { params: { id: institution.id }, body: { note: 'No such museum' } },
    sendDiagnostics: { body: { events: [{ kind: 'stop_heard', experienceId, stopId }, CRASH] } },
    getListeningCounts: { params },
    getHealth: {},
  };

  return {
    owner,
    async createInput(name) {
      const example = examples[name];
      if (!example) throw new Error(`routeExamples.ts has no example for the route ${name}`);
      return typeof example === 'function' ? example() : example;
    },
  };
}
