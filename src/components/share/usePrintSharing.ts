import { createPrintFileName, type Experience, type PrintChoice } from '@cobbletale/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { ApiError } from '@/api/apiError';
import { downloadPrintItem } from '@/api/printDownload';
import { useRuntime } from '@/hooks/useRuntime';

/** Downloads one PDF and opens the share sheet. Leaving the screen cancels it. */
export function usePrintSharing({
  id,
  title,
}: Experience): UseMutationResult<void, Error, PrintChoice> {
  const { apiUrl, services, session } = useRuntime();
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  return useMutation({
    async mutationFn(choice: PrintChoice) {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      const token = session.getState().token ?? '';
      try {
        const bytes = await downloadPrintItem({
          baseUrl: apiUrl,
          token,
          request: { id, ...choice },
          signal,
        });
        await services.sharing.sharePdf({ fileName: createPrintFileName(title, choice), bytes });
      } catch (error) {
        if (error instanceof ApiError && error.status === 401) session.expire(token);
        throw error;
      }
    },
  });
}
