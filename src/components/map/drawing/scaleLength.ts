import { METRES_PER_FOOT, METRES_PER_MILE, type Units } from '@/i18n/formatters';

const ROUND_MULTIPLIERS = [5, 2];

/** The longest round distance, such as 200 m or 5 mi, that does not exceed `maxLengthM`. */
export function chooseScaleLengthM(maxLengthM: number, units: Units): number {
  // From 1,000 ft the formatter shows miles, so the distance must be round in miles.
  const imperialUnitM = maxLengthM < 1000 * METRES_PER_FOOT ? METRES_PER_FOOT : METRES_PER_MILE;
  const unitM = units === 'metric' ? 1 : imperialUnitM;
  const powerOfTenM = 10 ** Math.floor(Math.log10(maxLengthM / unitM)) * unitM;
  const multiplier = ROUND_MULTIPLIERS.find((value) => value * powerOfTenM <= maxLengthM) ?? 1;
  return multiplier * powerOfTenM;
}
