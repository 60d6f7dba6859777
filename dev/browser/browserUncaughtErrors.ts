import type { UncaughtErrorService } from '@/services/uncaughtErrors';

export const browserUncaughtErrors: UncaughtErrorService = {
  subscribe(listener) {
    window.addEventListener('error', (event) => void listener(event.error));
  },
};
