import { LIMITS } from '../limits';

const MAX_DIGIT_COUNT = String(LIMITS.stopNumber.max).length;

export type KeypadMatch<S> =
  | { kind: 'empty' }
  /** `isUnambiguous` is true when no longer number begins with the entry. */
  | { kind: 'found'; stop: S; isUnambiguous: boolean }
  /** No stop has this number, but a longer number begins with it. */
  | { kind: 'incomplete' }
  | { kind: 'missing' };

/** Keeps the digits of `text` without leading zeros. A fourth digit starts a new number. */
export function normaliseKeypadEntry(text: string): string {
  const digits = text
    .normalize('NFKC')
    .replace(/\D/g, '')
    .replace(/^0+(?=\d)/, '');
  return digits.length > MAX_DIGIT_COUNT
    ? normaliseKeypadEntry(digits.slice(MAX_DIGIT_COUNT))
    : digits;
}

/** Looks up a normalised `entry` among the numbered `stops`. */
export function matchKeypadEntry<S extends { number: number | null }>(
  stops: readonly S[],
  entry: string,
): KeypadMatch<S> {
  if (Number(entry) === 0) return { kind: 'empty' };
  const candidates = stops.filter(({ number }) => String(number).startsWith(entry));
  const stop = candidates.find(({ number }) => number === Number(entry));
  if (stop) return { kind: 'found', stop, isUnambiguous: candidates.length === 1 };
  return { kind: candidates.length > 0 ? 'incomplete' : 'missing' };
}
