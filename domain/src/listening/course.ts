import { computeBearingDeg, computeDistanceM } from '../geo';
import { getAccuracyM, isAccurateFix, type Fix } from './fix';

/** A shorter displacement could be GPS error. */
const MIN_DISPLACEMENT = { baseM: 12, perAccuracyM: 2 };
/** A listener who takes longer over one displacement has stopped, and may face any way. */
const MAX_DISPLACEMENT_DURATION_MS = 20_000;

/** The direction of travel over the displacement that ended at `endFix`. */
export type Course = { endFix: Fix; bearingDeg: number | null };

function isCourseCurrent({ endFix }: Course, fix: Fix): boolean {
  return fix.timestampMs - endFix.timestampMs <= MAX_DISPLACEMENT_DURATION_MS;
}

export function updateCourse(course: Course | null, fix: Fix): Course | null {
  if (!isAccurateFix(fix)) return course;
  if (!course || !isCourseCurrent(course, fix)) return { endFix: fix, bearingDeg: null };
  const { baseM, perAccuracyM } = MIN_DISPLACEMENT;
  const hasMoved =
    computeDistanceM(course.endFix, fix) >= Math.max(baseM, perAccuracyM * getAccuracyM(fix));
  return hasMoved ? { endFix: fix, bearingDeg: computeBearingDeg(course.endFix, fix) } : course;
}
