import { t } from 'i18next';

import type { ImportSummary } from '@/authoring/mediaImporter';

const SUMMARY_FIELDS = ['newStopCount', 'autoNumberedCount', 'duplicateCount'] as const;

/** A sentence for each count above zero. */
export function describeImport(summary: ImportSummary): string {
  return SUMMARY_FIELDS.filter((field) => summary[field] > 0)
    .map((field) => t(`create:importSummary.${field}`, { count: summary[field] }))
    .join(' ');
}
