import { useState } from 'react';

import type { AudioReplacement, ImportSummary } from '@/authoring/mediaImporter';
import { showToast } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { pickStopFiles } from '../editor/pickers';
import { describeImport } from './importMessage';

type BulkImport = {
  copyingCount: number;
  /** The replacements that wait for `resolveReplacements`. */
  replacements: AudioReplacement[];
  importFiles: () => Promise<void>;
  resolveReplacements: (choice: 'replace' | 'keep') => void;
};

/** The replacements that were not applied count as files that were not added. */
function reportImport(summary: ImportSummary, replacedCount: number): void {
  const refusedCount = summary.refusedCount + summary.replacements.length - replacedCount;
  const message = describeImport({ ...summary, replacedCount, refusedCount });
  if (message) showToast(message, { tone: summary.refusedCount > 0 ? 'danger' : 'info' });
}

export function useBulkImport(draftId: string): BulkImport {
  const { importer } = useRuntime().authoring;
  const [copyingCount, setCopyingCount] = useState(0);
  const [pendingSummary, setPendingSummary] = useState<ImportSummary | null>(null);

  return {
    copyingCount,
    replacements: pendingSummary?.replacements ?? [],
    async importFiles() {
      const pickedFiles = await pickStopFiles();
      if (pickedFiles.length === 0) return;
      setCopyingCount(pickedFiles.length);
      const summary = await importer.importAsStops(draftId, pickedFiles);
      setCopyingCount(0);
      if (summary.replacements.length > 0) setPendingSummary(summary);
      else reportImport(summary, 0);
    },
    resolveReplacements(choice) {
      if (!pendingSummary) return;
      const accepted = choice === 'replace' ? pendingSummary.replacements : [];
      setPendingSummary(null);
      void importer.replaceAudio(draftId, accepted);
      reportImport(pendingSummary, accepted.length);
    },
  };
}
