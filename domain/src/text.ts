import { z } from 'zod';

export type TextBounds = { min?: number; max: number };

/** Counts Unicode code points after NFC normalisation, so `é` and `🙂` are each one character. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
function isStorable(text: string): boolean {
  return !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);
}

/** A trimmed, NFC-normalised string whose `countCharacters` lies within `min` and `max`. */
export function createTextSchema({ min = 0, max }: TextBounds): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine(isStorable, {
      message: 'Must not contain a NUL character or an unpaired surrogate',
      params: { code: 'invalid_character' },
    })
    .refine((text) => min === 0 || countCharacters(text) >= min, {
      message: `Must have at least ${min} characters`,
      params: { code: 'too_short', limit: min },
    })
    .refine((text) => text.length <= max || countCharacters(text) <= max, {
      message: `Must have at most ${max} characters`,
      params: { code: 'too_long', limit: max },
    })
    .meta({ minLength: min, maxLength: max });
}
