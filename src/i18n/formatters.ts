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

export function createFormatters(language: string, units: Units): Formatters {
  const t = getFixedT(language, 'common');
  return {
    formatDistance(distanceM) {
      const isMetric = units === 'metric';
      const shortValue = isMetric ? distanceM : distanceM / METRES_PER_FOOT;
      const value = roundToStep(shortValue, shortValue < 100 ? 1 : 10);
      if (value < 1000) return t(isMetric ? 'units.metres' : 'units.feet', { value });
      return isMetric
        ? t('units.kilometres', { value: roundForDisplay(distanceM / 1000) })
        : t('units.miles', { value: roundForDisplay(distanceM / METRES_PER_MILE) });
    },
    formatDuration(durationMin) {
      const hours = Math.floor(durationMin / 60);
      const minutes = durationMin % 60;
      if (hours === 0) return t('units.minutes', { minutes });
      return minutes === 0
        ? t('units.hours', { hours })
        : t('units.hoursAndMinutes', { hours, minutes });
    },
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
