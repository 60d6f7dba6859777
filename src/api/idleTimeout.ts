import { NetworkError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Runs a network `operation`, aborting it when `callerSignal` aborts or when `REQUEST_TIMEOUT_MS`
 * pass without a call to `restartTimeout`. It rejects on abort even if `operation` never settles,
 * as a cancelled transfer on Android may not.
 */
export async function runWithIdleTimeout<Result>(
  callerSignal: AbortSignal | undefined,
  operation: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  if (callerSignal?.aborted) throw new NetworkError('The request was aborted before it started');

  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  const abortion = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new NetworkError(`The request was aborted, or idle for ${REQUEST_TIMEOUT_MS} ms`)),
    );
  });

  let timer = setTimeout(abortOperation, REQUEST_TIMEOUT_MS);
  function restartTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(abortOperation, REQUEST_TIMEOUT_MS);
  }

  callerSignal?.addEventListener('abort', abortOperation);
  try {
    return await Promise.race([abortion, operation(controller.signal, restartTimeout)]);
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortOperation);
  }
}
