import { NetworkError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Runs a network `operation`, aborting it when `callerSignal` aborts or when `REQUEST_TIMEOUT_MS`
 * pass without a call to `restartTimeout`. It rejects on abort even if `operation` never settles,
 * as a cancelled transfer on Android may not.
 */
export async function runWithIdleTimeout<Result>(
  callerSignal: AbortSignal | undefined,
  operation: (signal: AbortSignal, restartTimeout: (timeoutMs?: number) => void) => Promise<Result>,
): Promise<Result> {
  if (callerSignal?.aborted) throw new NetworkError('The request was aborted before it started');

  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  const abortion = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new NetworkError('The request was aborted or timed out')),
    );
  });

  let timer = setTimeout(abortOperation, REQUEST_TIMEOUT_MS);
  function restartTimeout(timeoutMs = REQUEST_TIMEOUT_MS): void {
    clearTimeout(timer);
    timer = setTimeout(abortOperation, timeoutMs);
  }

  callerSignal?.addEventListener('abort', abortOperation);
  try {
    return await Promise.race([abortion, operation(controller.signal, restartTimeout)]);
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortOperation);
  }
}
