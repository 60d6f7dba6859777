import { z } from 'zod';

import type { Detection } from './stopDetector';

/** A walk that crosses midnight is still one session unless it has paused for this long. */
const MIN_SESSION_GAP_MS = 3 * 60 * 60 * 1000;

/** Which stops this session has offered. It stays on the phone and survives a restart. */
export const offerHistorySchema = z.object({
  round: z.int(),
  arrivedStopIds: z.array(z.string()),
  passedStopIds: z.array(z.string()),
  updatedAtMs: z.number(),
});
export type OfferHistory = z.infer<typeof offerHistorySchema>;

export function isAnotherDay(earlierMs: number, nowMs: number): boolean {
  const isSameDate = new Date(earlierMs).toDateString() === new Date(nowMs).toDateString();
  return !isSameDate && nowMs - earlierMs >= MIN_SESSION_GAP_MS;
}

/** Returns `history` while its session lasts, and an empty one in a new `round` or on another day. */
export function resumeOfferHistory(
  history: OfferHistory | undefined,
  round: number,
  nowMs: number,
): OfferHistory {
  if (history?.round === round && !isAnotherDay(history.updatedAtMs, nowMs)) return history;
  return { round, arrivedStopIds: [], passedStopIds: [], updatedAtMs: nowMs };
}

/** `nearby` and `passed` share a list, so a stop gets only one of the two questions. */
const LIST_NAME_BY_KIND = {
  arrived: 'arrivedStopIds',
  nearby: 'passedStopIds',
  passed: 'passedStopIds',
} as const;

export function wasOffered(history: OfferHistory, { stopId, kind }: Detection): boolean {
  return history[LIST_NAME_BY_KIND[kind]].includes(stopId);
}

export function recordOffer(history: OfferHistory, offer: Detection, nowMs: number): OfferHistory {
  if (wasOffered(history, offer)) return history;
  const listName = LIST_NAME_BY_KIND[offer.kind];
  return { ...history, [listName]: [...history[listName], offer.stopId], updatedAtMs: nowMs };
}
