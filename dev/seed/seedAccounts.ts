import { endpoints } from '@cobbletale/domain';
import { grantModerator, markEmailVerified, type RunningServer } from '@cobbletale/server';

import { ApiError } from '@/api/apiError';
import type { ApiClient } from '@/api/client';

import { TEST_LOGINS, type TestLogin } from '../demo/testLogins';
import { createHttpClient } from '../stack/httpClient';

/** Returns a signed-in client for the demo account named `displayName`, creating it on first use. */
export type GetDemoClient = (displayName: string) => Promise<ApiClient>;

function getLogin(displayName: string): TestLogin {
  const testLogin = Object.values(TEST_LOGINS).find((login) => login.displayName === displayName);
  const localPart = Buffer.from(displayName).toString('hex');
  return (
    testLogin ?? {
      email: `${localPart}@example.com`,
      password: TEST_LOGINS.listener.password,
      displayName,
    }
  );
}

async function ensureAccount(server: RunningServer, login: TestLogin): Promise<ApiClient> {
  const guest = createHttpClient(server.url);
  const { token, user } = await guest
    .call(endpoints.signUp, { body: login })
    .catch((error: unknown) => {
      if (!(error instanceof ApiError && error.code === 'email_taken')) throw error;
      return guest.call(endpoints.signIn, { body: login });
    });
  if (login !== TEST_LOGINS.unverified) await markEmailVerified(server.db, user.id);
  if (login === TEST_LOGINS.moderator) await grantModerator(server.db, login.email);
  return createHttpClient(server.url, token);
}

export async function seedAccounts(server: RunningServer): Promise<GetDemoClient> {
  const clientsByName = new Map<string, Promise<ApiClient>>();

  function getDemoClient(displayName: string): Promise<ApiClient> {
    const client = clientsByName.get(displayName) ?? ensureAccount(server, getLogin(displayName));
    clientsByName.set(displayName, client);
    return client;
  }

  await Promise.all(
    Object.values(TEST_LOGINS).map(({ displayName }) => getDemoClient(displayName)),
  );
  return getDemoClient;
}
