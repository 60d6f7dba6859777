import type { ErrorDetail } from '@cobbletale/domain';
import { t } from 'i18next';

import { ApiError, NetworkError } from '@/api/apiError';

import { errors } from './locales/en/errors';

function isKeyOf<Table extends object>(table: Table, key: PropertyKey): key is keyof Table {
  return Object.hasOwn(table, key);
}

/** The user's wording of a refusal `code`. `format` is the detected file format, if any. */
export function describeErrorCode(code: string, format = ''): string {
  return isKeyOf(errors.codes, code)
    ? t(`errors:codes.${code}`, { format })
    : t('errors:unexpected');
}

/** The user's wording of anything that an API call can throw. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) return t('errors:network');
  if (error instanceof ApiError) return describeErrorCode(error.code, error.details[0]?.value);
  return t('errors:unexpected');
}

/** The user's wording of one invalid field, from `toErrorDetails` or a refusal's `details`. */
export function describeFieldError({ code, limit = 0 }: ErrorDetail): string {
  if (code === 'too_short' && limit === 1) return t('errors:fields.required');
  return isKeyOf(errors.fields, code)
    ? t(`errors:fields.${code}`, { limit })
    : t('errors:fields.invalid');
}
