import { pino, type DestinationStream, type Logger } from 'pino';

import type { Settings } from './settings';

type ErrorDescription = {
  type: string;
  code?: string;
  frames?: string[];
  cause?: ErrorDescription;
};

/** Omits the message: Drizzle's quotes query parameters, and an SMTP server's quotes addresses. */
function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { type: typeof error };
  const messageLineCount = error.message.split('\n').length;
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    frames: error.stack
      ?.split('\n')
      .slice(messageLineCount)
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Log errors under the key `error`, always with a message: `logger.error({ error }, 'Job failed')`. */
export function createLogger(
  settings: Pick<Settings, 'logLevel'>,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level: settings.logLevel ?? 'info',
      base: { pid: process.pid },
      serializers: { error: describeError, err: describeError },
    },
    destination,
  );
}
