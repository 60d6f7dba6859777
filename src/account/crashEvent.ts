import {
  codeIdentifierSchema,
  MAX_CRASH_FRAME_COUNT,
  type DiagnosticEvent,
} from '@cobbletale/domain';

/** A named frame in the stack format that Hermes and V8 share. */
const FRAME_PATTERN = /^\s+at (?:async |new )?([\w$.<>-]{1,80}) \(/gm;

export type BuildInfo = { platform: string | undefined; appVersion: string | undefined };

function toIdentifier(value: unknown): string {
  return codeIdentifierSchema.catch('unknown').parse(value);
}

function listFunctionNames({ stack = '', message }: Error): string[] {
  // The stack starts with the message, which can quote typed text that looks like a frame.
  const frames = stack.replace(message, '').matchAll(FRAME_PATTERN);
  return Array.from(frames, ([, name]) => toIdentifier(name)).slice(0, MAX_CRASH_FRAME_COUNT);
}

/** Keeps the error's name and function names. Its message, file paths and URLs are dropped. */
export function createCrashEvent(error: unknown, build: BuildInfo): DiagnosticEvent {
  const isError = error instanceof Error;
  return {
    kind: 'crash',
    errorName: toIdentifier(isError ? error.name : undefined),
    frames: isError ? listFunctionNames(error) : [],
    platform: toIdentifier(build.platform),
    appVersion: toIdentifier(build.appVersion),
  };
}
