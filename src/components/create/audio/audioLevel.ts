const FLOOR_DB = -55;
const QUIET_DB = -35;
const LOUD_DB = -1;
/** About a second and a half, so that a breath between words does not read as too quiet. */
const PEAK_SAMPLE_COUNT = 15;

type PeakLevel = { fraction: number; verdict: 'quiet' | 'good' | 'loud' };

export function toFraction(levelDb = FLOOR_DB): number {
  return Math.min(1, Math.max(0, 1 - levelDb / FLOOR_DB));
}

/** `fraction` and `verdict` describe the same recent peak, so the meter and its label agree. */
export function measurePeakLevel(levelsDb: number[]): PeakLevel {
  const peakDb = Math.max(...levelsDb.slice(-PEAK_SAMPLE_COUNT));
  const fraction = toFraction(peakDb);
  if (peakDb < QUIET_DB) return { fraction, verdict: 'quiet' };
  return { fraction, verdict: peakDb > LOUD_DB ? 'loud' : 'good' };
}
