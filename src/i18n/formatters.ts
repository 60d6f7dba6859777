import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Locale } from 'date-fns/locale';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { getFixedT } from 'i18next';
import languageCodes from 'iso-639-1';

export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_MILE = 1609.344;
const MS_PER_MINUTE = 60_000;
const DATE_LOCALES: Record<string, Locale> = { en: enGB, es, fr };

export type Units = 'metric' | 'imperial';

export type Formatters = {
  /** `140 m`, `1.1 km`, `460 ft` or `0.7 mi`. */
  formatDistance: (distanceM: number) => string;
  /** `42 min` or `1 h 5 min`. */
  formatDuration: (durationMin: number) => string;
  /** The next three are for screen readers, which misread `m`, `h` and `1:12`. */
  formatSpokenDistance: (distanceM: number) => string;
  formatSpokenDuration: (durationMin: number) => string;
  /** `1 minute 12 seconds`. */
  formatSpokenClock: (durationSec: number) => string;
  /** `32 MB`. */
  formatBytes: (bytes: number) => string;
  /** `4.8`. */
  formatRating: (rating: number) => string;
  /** `2 days ago`, from an ISO date-time. */
  formatTimeAgo: (dateTime: string) => string;
};

/** A language's own name for itself, such as `Español`, from its ISO 639-1 `code`. */
export function formatLanguageName(code: string): string {
  return languageCodes.getNativeName(code) || code.toUpperCase();
}

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** Keeps one decimal below 10 and none above. */
function roundForDisplay(value: number): number {
  return Number(value.toFixed(value < 10 ? 1 : 0));
}

type Quantity<Unit> = { unit: Unit; value: number };
type DistanceUnit = 'metres' | 'kilometres' | 'feet' | 'miles';
type TimeUnit = 'hours' | 'minutes' | 'seconds';

function convertDistance(distanceM: number, units: Units): Quantity<DistanceUnit> {
  if (units === 'metric') {
    const metres = roundToStep(distanceM, distanceM < 100 ? 1 : 10);
    return metres < 1000
      ? { unit: 'metres', value: metres }
      : { unit: 'kilometres', value: roundForDisplay(distanceM / 1000) };
  }
  const feet = roundToStep(distanceM / METRES_PER_FOOT, 10);
  return feet < 1000
    ? { unit: 'feet', value: feet }
    : { unit: 'miles', value: roundForDisplay(distanceM / METRES_PER_MILE) };
}

export function createFormatters(language: string, units: Units): Formatters {
  const t = getFixedT(language, 'common');

  function spellQuantity({ unit, value }: Quantity<DistanceUnit | TimeUnit>): string {
    return t(`spokenUnits.${unit}`, { count: value });
  }

  /** `total` counts `smallUnit`, sixty of which make a `largeUnit`. */
  function spellTime(total: number, largeUnit: TimeUnit, smallUnit: TimeUnit): string {
    const large = spellQuantity({ unit: largeUnit, value: Math.floor(total / 60) });
    const small = spellQuantity({ unit: smallUnit, value: total % 60 });
    if (total < 60) return small;
    return total % 60 === 0 ? large : `${large} ${small}`;
  }

  return {
    formatDistance(distanceM) {
      const { unit, value } = convertDistance(distanceM, units);
      return t(`units.${unit}`, { value });
    },
    formatDuration(durationMin) {
      const hours = Math.floor(durationMin / 60);
      const minutes = durationMin % 60;
      if (hours === 0) return t('units.minutes', { minutes });
      return minutes === 0
        ? t('units.hours', { hours })
        : t('units.hoursAndMinutes', { hours, minutes });
    },
    formatSpokenDistance: (distanceM) => spellQuantity(convertDistance(distanceM, units)),
    formatSpokenDuration: (durationMin) => spellTime(durationMin, 'hours', 'minutes'),
    formatSpokenClock: (durationSec) => spellTime(Math.floor(durationSec), 'minutes', 'seconds'),
    formatBytes(bytes) {
      if (bytes < 1e6) return t('units.kilobytes', { value: Math.ceil(bytes / 1e3) });
      if (bytes < 1e9) return t('units.megabytes', { value: roundForDisplay(bytes / 1e6) });
      return t('units.gigabytes', { value: roundForDisplay(bytes / 1e9) });
    },
    formatRating: (rating) => t('units.rating', { rating }),
    formatTimeAgo(dateTime) {
      const nowMs = Date.now();
      if (nowMs - Date.parse(dateTime) < MS_PER_MINUTE) return t('justNow');
      return formatDistanceStrict(dateTime, nowMs, {
        addSuffix: true,
        roundingMethod: 'floor',
        locale: DATE_LOCALES[language],
      });
    },
  };
}
