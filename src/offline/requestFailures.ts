import { ApiError, NetworkError } from '@/api/apiError';

/** For a background read that runs again later. Rethrows anything but a failed request. */
export function ignoreRequestFailure(error: unknown): void {
  if (!(error instanceof NetworkError || error instanceof ApiError)) throw error;
}
