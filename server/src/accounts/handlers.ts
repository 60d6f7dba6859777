import { randomUUID } from 'node:crypto';

import type { accountEndpoints, Session } from '@cobbletale/domain';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { getBearerToken } from '../http/bearerToken';
import type { Handlers } from '../http/handlers';
import { MAIL_JOB_NAMES } from '../mail/mailJobs';
import { getClientNetwork } from '../rateLimits/clientNetwork';
import { RATE_LIMITS } from '../rateLimits/limits';
import { changeEmail } from './changeEmail';
import { redeemResetCode, redeemVerificationCode } from './codeRedemption';
import { deleteAccount } from './deleteAccount';
import { toUser, updateProfile } from './profile';
import { endSession, startSession, type Caller } from './sessions';
import { signIn } from './signIn';
import { signUp } from './signUp';
import { users } from './tables';

export function createAccountHandlers(context: ServerContext): Handlers<typeof accountEndpoints> {
  const { db, jobs, publicUrl, rateLimiter } = context;

  function toSession({ token, user }: { token: string; user: Caller }): Session {
    return { token, user: toUser(publicUrl, user) };
  }

  return {
    async signUp({ body, request }) {
      return toSession(await signUp(context, { ...body, network: getClientNetwork(request) }));
    },

    async signIn({ body, request }) {
      return toSession(await signIn(context, { ...body, network: getClientNetwork(request) }));
    },

    signOut: ({ request }) => endSession(db, getBearerToken(request)),

    verifyEmail: ({ body, request }) =>
      redeemVerificationCode(context, { ...body, network: getClientNetwork(request) }),

    async resendVerification({ caller }) {
      if (caller.emailVerified) return;
      await rateLimiter.consume(RATE_LIMITS.verificationMailsPerUser, caller.id);
      await jobs.enqueue(db, MAIL_JOB_NAMES.verify, caller.id);
    },

    async requestPasswordReset({ body, request }) {
      await rateLimiter.consume(RATE_LIMITS.authRequestsPerNetwork, getClientNetwork(request));
      await rateLimiter.consume(RATE_LIMITS.resetMailsPerEmail, body.email);
      const [user] = await db
        .select({ id: users.id })
        .from(users)
        .where(eq(users.email, body.email));
      // An unknown address queues a job that finds no user, so that both cases take equally long.
      await jobs.enqueue(db, MAIL_JOB_NAMES.reset, user?.id ?? randomUUID());
    },

    async resetPassword({ body, request }) {
      const user = await redeemResetCode(context, { ...body, network: getClientNetwork(request) });
      return toSession({ token: await startSession(db, user.id), user });
    },

    getAccount: async ({ caller }) => toUser(publicUrl, caller),

    async updateAccount({ body, caller }) {
      return toUser(publicUrl, await updateProfile(db, caller.id, body));
    },

    async changeEmail({ body, caller }) {
      return toUser(publicUrl, await changeEmail(context, caller.id, body));
    },

    deleteAccount: ({ body, caller }) => deleteAccount(context, caller.id, body),
  };
}
