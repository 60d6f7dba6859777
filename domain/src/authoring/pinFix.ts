import { getAccuracyM, type Fix } from '../listening';

export const MAX_PIN_ACCURACY_M = 20;
const MAX_PIN_FIX_AGE_MS = 3000;

/** A phone can first report its last known position, which may be the previous stop's. */
export function classifyPinFix(
  fix: Fix,
  requestedAtMs: number,
): 'unusable' | 'imprecise' | 'precise' {
  const accuracyM = getAccuracyM(fix);
  if (fix.timestampMs < requestedAtMs - MAX_PIN_FIX_AGE_MS || accuracyM === Infinity)
    return 'unusable';
  return accuracyM <= MAX_PIN_ACCURACY_M ? 'precise' : 'imprecise';
}
