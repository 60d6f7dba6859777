import {
  RefusalError,
  UPLOAD_FIELD_NAME,
  type ErrorCode,
  type ErrorDetail,
} from '@cobbletale/domain';

/** Node's error codes and libvips' wording for failures of the server's own disk or installation. */
const SERVER_FAILURE =
  /\b(ENOSPC|EDQUOT|EACCES|EROFS|EMFILE|EIO)\b|No space left|write error|open for write|Cannot find (module|package)/i;

export function isServerFailure(error: unknown): boolean {
  return SERVER_FAILURE.test(String(error));
}

export function createUploadRefusal(
  code: ErrorCode,
  message: string,
  detail: Pick<ErrorDetail, 'value' | 'limit'> = {},
): RefusalError {
  return new RefusalError(code, message, [{ field: UPLOAD_FIELD_NAME, code, message, ...detail }]);
}

export function createDamagedRefusal(format?: string): RefusalError {
  return createUploadRefusal(
    'file_damaged',
    'This file is damaged or incomplete. Export it again.',
    { value: format },
  );
}

/** Awaits `decoding`, and turns a decoder's failure into a `file_damaged` refusal. */
export async function refuseIfDamaged<Result>(
  decoding: Promise<Result>,
  format?: string,
): Promise<Result> {
  try {
    return await decoding;
  } catch (error) {
    throw isServerFailure(error) ? error : createDamagedRefusal(format);
  }
}
