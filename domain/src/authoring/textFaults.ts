import { draftEndpoints, type DraftContent } from '../api/drafts';
import type { ErrorDetail } from '../api/errors';
import { toErrorDetails } from '../api/validation';

const TEXT_FIELDS = [
  'title',
  'description',
  'city',
  'venue',
  'text',
  'directions',
  'photoCaptions',
  'callouts',
  'quiz',
] as const;

/** `stopIndex` is null for a field of the experience itself. */
export type TextFault = {
  field: (typeof TEXT_FIELDS)[number];
  stopIndex: number | null;
  detail: ErrorDetail;
};

const contentSchema = draftEndpoints.saveDraft.body.omit({ revision: true, writeId: true });

/** The texts that the editor keeps but the server would refuse, such as those past their limit. */
export function findTextFaults(content: DraftContent): TextFault[] {
  const { error } = contentSchema.safeParse(content);
  if (!error) return [];
  return toErrorDetails(error).flatMap((detail) => {
    const [rootField, stopIndex, stopField] = detail.field.split('.');
    const field = TEXT_FIELDS.find((name) => name === (stopField ?? rootField));
    return field ? [{ field, stopIndex: stopField ? Number(stopIndex) : null, detail }] : [];
  });
}

/** Compares two drafts as the server would store them. Content that it would refuse equals nothing. */
export function isSameContent(first: DraftContent, second: DraftContent): boolean {
  const [firstJson, secondJson] = [first, second].map((content) =>
    JSON.stringify(contentSchema.safeParse(content).data),
  );
  return firstJson !== undefined && firstJson === secondJson;
}
