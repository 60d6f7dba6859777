import {
  extendSample,
  isSampleOnly,
  offerHistorySchema,
  sampleSchema,
  type DiagnosticEvent,
  type OfferHistory,
  type Progress,
} from '@cobbletale/domain';
import { z } from 'zod';

import { createAccountCollection } from '@/store/accountCollection';

import type { ListeningDependencies } from './listeningTypes';
import type { RecordEffect } from './tourRunner';

export type Milestone = Exclude<DiagnosticEvent, { kind: 'crash' }>;

/** What has happened once for an experience. The rounds are null until it has. */
const tourMarksSchema = z.object({
  startedRound: z.int().nullable(),
  recappedRound: z.int().nullable(),
  wasReviewRequested: z.boolean(),
  sample: sampleSchema.nullable().default(null),
});
type TourMarks = z.infer<typeof tourMarksSchema>;

const NO_MARKS: TourMarks = {
  startedRound: null,
  recappedRound: null,
  wasReviewRequested: false,
  sample: null,
};

/** Everything that a tour leaves on the phone, and the milestones that follow from it. */
export type TourRecords = {
  load: () => Promise<void>;
  getOfferHistory: (experienceId: string) => OfferHistory | undefined;
  recordStart: (progress: Progress) => void;
  /** Call before `stopId` is played by itself, with the `progress` from before it. */
  recordSample: (progress: Progress, stopId: string) => void;
  clearSample: (experienceId: string) => void;
  /** True when the stops in `progress` were only sampled, so that the walk is still to be started. */
  isSampleOnly: (progress: Progress) => boolean;
  recordEffect: (experienceId: string, effect: RecordEffect) => void;
  recordRecap: (progress: Progress) => void;
  wasReviewRequested: (experienceId: string) => boolean;
  recordReviewRequest: (experienceId: string) => void;
  onMilestone: (listener: (milestone: Milestone) => void) => void;
};

export function createTourRecords({
  storage,
  session,
  settings,
  progress,
}: Pick<ListeningDependencies, 'storage' | 'session' | 'settings' | 'progress'>): TourRecords {
  const offerHistories = createAccountCollection({
    storage,
    session,
    format: { name: 'offerHistory', version: 1, schema: offerHistorySchema },
  });
  const marks = createAccountCollection({
    storage,
    session,
    format: { name: 'tourMarks', version: 1, schema: tourMarksSchema },
  });
  const milestoneListeners: ((milestone: Milestone) => void)[] = [];

  const getMarks = (experienceId: string): TourMarks => marks.getState()[experienceId] ?? NO_MARKS;

  function updateMarks(experienceId: string, changes: Partial<TourMarks>): void {
    void marks.set(experienceId, { ...getMarks(experienceId), ...changes });
  }

  function emitMilestone(milestone: Milestone): void {
    milestoneListeners.forEach((listener) => listener(milestone));
  }

  function saveProgress(record: Progress): void {
    const { experienceId } = record;
    const wasFinished = Boolean(progress.getState()[experienceId]?.finishedAt);
    void progress.set(experienceId, record);
    if (record.finishedAt && !wasFinished) emitMilestone({ kind: 'finished', experienceId });
  }

  return {
    async load() {
      await Promise.all([offerHistories.load(), marks.load()]);
    },
    getOfferHistory: (experienceId) => offerHistories.getState()[experienceId],
    recordStart({ experienceId, round }) {
      if (getMarks(experienceId).startedRound === round) return;
      updateMarks(experienceId, { startedRound: round });
      emitMilestone({ kind: 'started', experienceId });
    },
    recordSample(record, stopId) {
      const { experienceId } = record;
      const sample = extendSample(record, getMarks(experienceId).sample, stopId);
      updateMarks(experienceId, { sample });
    },
    clearSample: (experienceId) => updateMarks(experienceId, { sample: null }),
    isSampleOnly: (record) => isSampleOnly(record, getMarks(record.experienceId).sample),
    recordEffect(experienceId, effect) {
      if (effect.kind === 'save_progress') saveProgress(effect.progress);
      else if (effect.kind === 'save_offer_history')
        void offerHistories.set(experienceId, effect.offerHistory);
      else if (effect.isFirstTime)
        emitMilestone({ kind: 'stop_heard', experienceId, stopId: effect.stopId });
    },
    recordRecap({ experienceId, round }) {
      if (getMarks(experienceId).recappedRound === round) return;
      updateMarks(experienceId, { recappedRound: round });
      void settings.update({ finishedTourCount: settings.getState().finishedTourCount + 1 });
    },
    wasReviewRequested: (experienceId) => getMarks(experienceId).wasReviewRequested,
    recordReviewRequest: (experienceId) => updateMarks(experienceId, { wasReviewRequested: true }),
    onMilestone: (listener) => void milestoneListeners.push(listener),
  };
}
