import type { RateLimit } from './rateLimiter';

const MINUTE_SEC = 60;
const HOUR_SEC = 60 * MINUTE_SEC;

/** Limits per network are loose: a museum's visitors all share one address. */
export const RATE_LIMITS = {
  signUpsPerNetwork: { name: 'sign-up', points: 1000, durationSec: 10 * MINUTE_SEC },
  authRequestsPerNetwork: { name: 'auth', points: 2000, durationSec: 10 * MINUTE_SEC },
  /** Keyed by account and network together, so that a stranger cannot lock an account's owner out. */
  failedSignIns: { name: 'sign-in', points: 10, durationSec: 15 * MINUTE_SEC },
  passwordChecksPerUser: { name: 'password', points: 10, durationSec: 15 * MINUTE_SEC },
  verificationMailsPerUser: { name: 'verification-mail', points: 10, durationSec: HOUR_SEC },
  emailChangesPerUser: { name: 'email-change', points: 5, durationSec: HOUR_SEC },
  resetMailsPerEmail: { name: 'reset-mail', points: 5, durationSec: HOUR_SEC },
  reportsPerUser: { name: 'report', points: 60, durationSec: HOUR_SEC },
  diagnosticsPerNetwork: { name: 'diagnostics', points: 3000, durationSec: MINUTE_SEC },
} satisfies Record<string, RateLimit>;
