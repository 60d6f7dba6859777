import { z } from 'zod';

/** Every refusal code with its HTTP status. The app translates the code. */
export const STATUS_BY_ERROR_CODE = {
  malformed_request: 400,
  upload_interrupted: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  forbidden: 403,
  email_unverified: 403,
  wrong_password: 403,
  own_experience: 403,
  experience_hidden: 403,
  institution_unverified: 403,
  not_found: 404,
  email_taken: 409,
  revision_conflict: 409,
  experience_deleted: 409,
  invalid_status_change: 409,
  institution_already_requested: 409,
  payload_too_large: 413,
  audio_too_large: 413,
  photo_too_large: 413,
  quota_exceeded: 413,
  invalid_input: 422,
  invalid_code: 422,
  publish_checks_failed: 422,
  media_missing: 422,
  file_empty: 422,
  file_unrecognised: 422,
  file_damaged: 422,
  file_is_video: 422,
  audio_format_unsupported: 422,
  audio_too_short: 422,
  audio_too_long: 422,
  photo_format_unsupported: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorDetailSchema = z.object({
  /** Dotted path of the field at fault, such as `stops.3.title`. */
  field: z.string(),
  /** The cause, such as `too_long` or a publish check's code. */
  code: z.string(),
  message: z.string(),
  /** The bound that was exceeded. */
  limit: z.number().optional(),
  /** The offending value: a detected format such as `WAV`, or a missing media URL. */
  value: z.string().optional(),
  stopId: z.string().optional(),
  stopTitle: z.string().optional(),
});
export type ErrorDetail = z.infer<typeof errorDetailSchema>;

/** `code` is any string here, so that an installed app can read a newer server's refusals. */
export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    details: z.array(errorDetailSchema).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** Thrown by a rule or a handler to refuse a request. */
export class RefusalError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: ErrorDetail[] | undefined;

  constructor(code: ErrorCode, message: string, details?: ErrorDetail[]) {
    super(message);
    this.name = 'RefusalError';
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.details = details;
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message, details: this.details } };
  }
}
