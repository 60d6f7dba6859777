import {
  isModerator,
  RefusalError,
  type ModerationCase,
  type Report,
  type reportEndpoints,
  type ReportTarget,
} from '@cobbletale/domain';

import { getViewableExperience } from '../experienceViews';
import type { FakeContext, FakeHandlers } from '../fakeContext';
import {
  createTimestamp,
  findById,
  type Account,
  type FakeState,
  type ReportRecord,
} from '../fakeState';
import { toPage } from '../lists';

type ReportedContent = Pick<ReportRecord, 'experienceId' | 'authorId' | 'snapshot'>;

function snapshotTarget(
  state: FakeState,
  caller: Account,
  { targetType, targetId }: ReportTarget,
): ReportedContent {
  if (targetType === 'experience') {
    const { ownerId, title, description, coverUrl } = getViewableExperience(
      state,
      caller,
      targetId,
    );
    const snapshot = { title, text: description, stars: null, coverUrl };
    return { experienceId: targetId, authorId: ownerId, snapshot };
  }
  const review = findById(state.reviews, targetId);
  if (!review || review.isDeleted || (review.hiddenReason !== null && !isModerator(caller))) {
    throw new RefusalError('not_found', `No visible review has the id ${targetId}`);
  }
  const { experienceId, userId, text, stars } = review;
  const { title } = getViewableExperience(state, caller, experienceId);
  return { experienceId, authorId: userId, snapshot: { title, text, stars, coverUrl: null } };
}

function getReport(state: FakeState, id: string): ReportRecord {
  const report = findById(state.reports, id);
  if (!report) throw new RefusalError('not_found', `The report ${id} does not exist`);
  return report;
}

/** The reports on `target` that are in `reportState`, newest first. */
function listGroup(
  state: FakeState,
  target: ReportTarget,
  reportState: Report['state'],
): ReportRecord[] {
  return state.reports
    .filter((report) => report.targetId === target.targetId && report.state === reportState)
    .reverse();
}

function toModerationCase(state: FakeState, newest: ReportRecord): ModerationCase {
  const reports = listGroup(state, newest, newest.state);
  const lastAction = state.moderationLog.findLast(({ targetId }) => targetId === newest.targetId);
  return {
    ...newest,
    authorName: findById(state.accounts, newest.authorId)?.displayName ?? '',
    reportCount: reports.length,
    reports,
    hiddenNote: findById(state.experiences, newest.targetId)?.hiddenNote ?? '',
    actorName: findById(state.accounts, lastAction?.actorId)?.displayName ?? null,
    actedAt: lastAction?.createdAt ?? null,
  };
}

function moveReports(
  state: FakeState,
  actor: Account,
  reports: ReportRecord[],
  reportState: Report['state'],
): void {
  for (const report of reports) {
    report.state = reportState;
    const { targetId } = report;
    state.moderationLog.push({ targetId, actorId: actor.id, createdAt: createTimestamp() });
  }
}

function hideTarget(state: FakeState, { targetId, reason }: ReportRecord, note: string): void {
  const review = findById(state.reviews, targetId);
  const experience = findById(state.experiences, targetId);
  if (review) review.hiddenReason = reason;
  if (experience)
    Object.assign(experience, { hiddenReason: reason, hiddenNote: note || experience.hiddenNote });
}

function restoreTarget(state: FakeState, { targetId }: ReportRecord): void {
  const review = findById(state.reviews, targetId);
  const experience = findById(state.experiences, targetId);
  if (review) review.hiddenReason = null;
  if (experience) Object.assign(experience, { hiddenReason: null, hiddenNote: '' });
}

export function listOpenAppeals(state: FakeState, targetId: string): ReportRecord[] {
  const openReports = listGroup(state, { targetType: 'experience', targetId }, 'open');
  return openReports.filter(({ isAppeal }) => isAppeal);
}

export function fileReport(
  { state, createId }: FakeContext,
  caller: Account,
  request: Omit<Report, 'id' | 'state' | 'createdAt'>,
): ReportRecord {
  const fields = { ...request, ...snapshotTarget(state, caller, request) };
  const openReport = listGroup(state, request, 'open').find(
    ({ reporterId }) => reporterId === caller.id,
  );
  if (openReport) return Object.assign(openReport, fields);

  const report: ReportRecord = {
    ...fields,
    id: createId(),
    reporterId: caller.id,
    state: 'open',
    createdAt: createTimestamp(),
  };
  state.reports.push(report);
  return report;
}

export const reportHandlers: FakeHandlers<typeof reportEndpoints> = {
  createReport: ({ caller, body, ...context }) =>
    fileReport(context, caller, { ...body, isAppeal: false }),

  listModerationCases({ state, query }) {
    const cases = state.reports
      .filter((report) => listGroup(state, report, query.state)[0] === report)
      .reverse()
      .map((newest) => toModerationCase(state, newest));
    return toPage(cases, query);
  },

  hideReported({ state, caller, params, body }) {
    const report = getReport(state, params.id);
    const appeals = report.state === 'open' ? listOpenAppeals(state, report.targetId) : [];
    moveReports(state, caller, appeals, 'dismissed');
    const reports = listGroup(state, report, 'open').filter(({ isAppeal }) => !isAppeal);
    if (report.state === 'dismissed' && !report.isAppeal) reports.push(report);
    moveReports(state, caller, reports, 'actioned');
    if (reports.length + appeals.length > 0) hideTarget(state, report, body.note);
  },

  dismissReports({ state, caller, params }) {
    const report = getReport(state, params.id);
    const reports = listGroup(state, report, 'open').filter(
      ({ isAppeal }) => !isAppeal || report.state === 'open',
    );
    moveReports(state, caller, reports, 'dismissed');
  },

  restoreReported({ state, caller, params }) {
    const report = getReport(state, params.id);
    moveReports(state, caller, listGroup(state, report, 'actioned'), 'dismissed');
    moveReports(state, caller, listOpenAppeals(state, report.targetId), 'dismissed');
    restoreTarget(state, report);
  },

  setExclusive({ state, params, body }) {
    const record = findById(state.experiences, params.id);
    if (!record?.published) {
      throw new RefusalError('not_found', `The experience ${params.id} has no published version`);
    }
    record.exclusive = body.exclusive;
  },
};
