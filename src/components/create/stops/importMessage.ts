import type { ExperienceType } from '@cobbletale/domain';
import { t } from 'i18next';

import type { ImportSummary } from '@/authoring/mediaImporter';

const SUMMARY_FIELDS = [
  'newStopCount',
  'autoNumberedCount',
  'replacedCount',
  'duplicateCount',
  'refusedCount',
] as const;

/** A sentence for each count above zero. */
export function describeImport(summary: ImportSummary & { replacedCount: number }): string {
  return SUMMARY_FIELDS.filter((field) => summary[field] > 0)
    .map((field) => t(`create:importSummary.${field}`, { count: summary[field] }))
    .join(' ');
}

export function describeFileNaming(type: ExperienceType): string {
  return t(
    type === 'museum_guide' ? 'create:stops.importMuseumHint' : 'create:stops.importRouteHint',
  );
}
