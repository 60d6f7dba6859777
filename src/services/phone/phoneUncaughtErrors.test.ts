import { afterEach, describe, expect, it, vi } from 'vitest';

import { phoneUncaughtErrors } from './phoneUncaughtErrors';

const ERROR = new Error('Uncaught');

function throwFatalError(listener: () => Promise<void>) {
  const defaultHandler = vi.fn();
  const setGlobalHandler = vi.fn();
  vi.stubGlobal('ErrorUtils', { getGlobalHandler: () => defaultHandler, setGlobalHandler });
  phoneUncaughtErrors.subscribe(listener);
  setGlobalHandler.mock.lastCall?.[0](ERROR, true);
  return defaultHandler;
}

afterEach(() => void vi.unstubAllGlobals());

describe('phoneUncaughtErrors', () => {
  it('runs the default handler only after the listener has stored the crash', async () => {
    const defaultHandler = throwFatalError(async () => undefined);
    expect(defaultHandler).not.toHaveBeenCalled();
    await expect.poll(() => defaultHandler.mock.calls).toEqual([[ERROR, true]]);
  });

  it('runs the default handler when the listener fails', async () => {
    const defaultHandler = throwFatalError(() => Promise.reject(new Error('Disk full')));
    await expect.poll(() => defaultHandler.mock.calls).toEqual([[ERROR, true]]);
  });
});
