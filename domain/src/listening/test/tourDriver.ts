import { computeDestination } from '../../geo';
import { createEmptyProgress } from '../../progress';
import type { OfferHistory } from '../offerHistory';
import type { TourEffect } from '../tourEffects';
import { reduceTour, type TourEvent } from '../tourReducer';
import { createTourState, type TourStop } from '../tourState';

const ORIGIN = { lat: 37.77, lng: -122.44 };
const QUIZ = { question: 'Which?', options: ['This', 'That'], answerIndex: 0, explanation: '' };

export const HOUR_MS = 3_600_000;

export function createPoint(eastM: number, northM = 0) {
  return computeDestination(computeDestination(ORIGIN, 90, eastM), 0, northM);
}

type DriverOptions = {
  eastMByStopId?: Record<string, number>;
  autoPlay?: boolean;
  familyMode?: boolean;
  startHour?: number;
};

/** Runs the state machine with a clock, and keeps what it saves so that a restart can be simulated. */
export function createTourDriver({
  eastMByStopId = { a: 0, b: 200, c: 400 },
  autoPlay = false,
  familyMode = false,
  startHour = 10,
}: DriverOptions = {}) {
  const stops = Object.entries(eastMByStopId).map(([id, eastM]): TourStop => ({
    id,
    ...createPoint(eastM),
    triggerRadiusM: 30,
    audioSec: 120,
    quiz: QUIZ,
  }));
  const saved = {
    progress: createEmptyProgress('walk'),
    offerHistory: undefined as OfferHistory | undefined,
  };
  const nowMs = new Date(2030, 5, 1, startHour).getTime();

  return {
    nowMs,
    saved,
    state: createTourState({ stops, ...saved, nowMs }),
    effects: [] as TourEffect[],

    send(event: TourEvent) {
      const { state, effects } = reduceTour(this.state, event, {
        nowMs: this.nowMs,
        autoPlay,
        familyMode,
      });
      this.state = state;
      this.effects.push(...effects);
      for (const effect of effects) {
        if (effect.kind === 'save_progress') saved.progress = effect.progress;
        if (effect.kind === 'save_offer_history') saved.offerHistory = effect.offerHistory;
      }
      return effects;
    },
    sendFix(eastM: number, accuracyM = 5) {
      this.nowMs += 1000;
      return this.send({
        type: 'fixes',
        fixes: [{ ...createPoint(eastM), accuracyM, timestampMs: this.nowMs }],
      });
    },
    standAt(eastM: number) {
      this.sendFix(eastM);
      return this.sendFix(eastM);
    },
    dwellOnWeakGps(eastM: number, durationSec = 16) {
      for (let second = 0; second < durationSec; second++) this.sendFix(eastM, 70);
    },
    playToEnd(stopId: string) {
      this.send({ type: 'play', stopId });
      return this.send({ type: 'audio_finished', stopId });
    },
    restartApp() {
      this.state = createTourState({ stops, ...saved, nowMs: this.nowMs });
    },
    listAlerts() {
      return this.effects.flatMap((effect) =>
        effect.kind === 'alert' ? [`${effect.detection.kind} ${effect.detection.stopId}`] : [],
      );
    },
  };
}
