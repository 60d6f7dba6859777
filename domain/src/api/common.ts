import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextSchema } from '../text';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const dateTimeSchema = z.iso.datetime();
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const countSchema = z.int().nonnegative();

/** The absolute URL of a stored file, as `POST /media` returned it. */
export const mediaUrlSchema = z.string().regex(/^[!-~]{1,500}$/, 'Must be a media URL');

/** An ISO 639-1 code. */
export const languageCodeSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z]{2}$/, 'Must be a two-letter ISO 639-1 code');

/** A moderator's explanation of a decision, for the user whom it affects. */
export const moderatorNoteSchema = z.object({
  note: createTextSchema(LIMITS.moderatorNote).default(''),
});

export const cursorSchema = z.string().regex(/^[\w-]{1,400}$/, 'Must be a nextCursor value');
export const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });

type ListSchema<Item extends z.ZodType> = z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}>;

export function createListSchema<Item extends z.ZodType>(itemSchema: Item): ListSchema<Item> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
