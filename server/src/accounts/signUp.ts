import { RefusalError, type Endpoints, type ParsedEndpointInput } from '@cobbletale/domain';

import type { ServerContext } from '../context';
import { MAIL_JOB_NAMES } from '../mail/mailJobs';
import { RATE_LIMITS } from '../rateLimits/limits';
import { hashPassword } from './passwords';
import { callerColumns, startSession, type Caller } from './sessions';
import { users } from './tables';

type Registration = ParsedEndpointInput<Endpoints['signUp']>['body'] & { network: string };

export async function signUp(
  { db, jobs, rateLimiter }: ServerContext,
  { password, network, ...profile }: Registration,
): Promise<{ token: string; user: Caller }> {
  await rateLimiter.consume(RATE_LIMITS.signUpsPerNetwork, network);
  const passwordHash = await hashPassword(password);
  return db.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ ...profile, passwordHash })
      .onConflictDoNothing({ target: users.email })
      .returning(callerColumns);
    if (!user) throw new RefusalError('email_taken', 'An account with this e-mail address exists');
    await jobs.enqueue(tx, MAIL_JOB_NAMES.verify, user.id);
    return { token: await startSession(tx, user.id), user };
  });
}
