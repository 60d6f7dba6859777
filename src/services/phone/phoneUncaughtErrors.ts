import type { UncaughtErrorService } from '../uncaughtErrors';

export const phoneUncaughtErrors: UncaughtErrorService = {
  subscribe(listener) {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      const runDefaultHandler = (): void => defaultHandler(error, isFatal);
      listener(error).then(runDefaultHandler, runDefaultHandler);
    });
  },
};
