import { randomUUID } from 'node:crypto';

import { STATUS_BY_ERROR_CODE, type EndpointName, type ErrorCode } from '@cobbletale/domain';
import { it as baseIt, expect, type TestAPI } from 'vitest';

import type { Backend } from './backends';
import { createContractClient } from './contractClient';

export const PASSWORD = 'correct horse battery';

export async function createContractContext(backend: Backend) {
  const exercisedEndpoints = new Set<EndpointName>();
  const createClient = (token: string | null) =>
    createContractClient(backend.transport, exercisedEndpoints, token);
  const guest = createClient(null);

  async function createUnverifiedUser(displayName = 'Ana') {
    const { token, user } = await guest.call('signUp', {
      body: { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName },
    });
    return { ...createClient(token), id: user.id, email: user.email };
  }

  async function createVerifiedUser(displayName?: string) {
    const user = await createUnverifiedUser(displayName);
    const code = await backend.readMailedCode(user.email, 'verify');
    await guest.call('verifyEmail', { body: { code } });
    return user;
  }

  const [owner, moderator, listener] = await Promise.all([
    createVerifiedUser('Olga'),
    createVerifiedUser('Max'),
    createUnverifiedUser('Leo'),
  ]);
  await backend.grantModerator(moderator.email);

  return {
    exercisedEndpoints,
    readMailedCode: backend.readMailedCode,
    createClient,
    createUnverifiedUser,
    createVerifiedUser,
    guest,
    owner,
    moderator,
    listener,
  };
}

export type ContractContext = Awaited<ReturnType<typeof createContractContext>>;

/** `contract.test.ts` adds the current backend's `ContractContext` to each test's context. */
export const it = baseIt as TestAPI<ContractContext>;

export async function expectRefusal(
  request: Promise<unknown>,
  code: ErrorCode,
  details?: object[],
) {
  await expect(request).rejects.toMatchObject({
    code,
    status: STATUS_BY_ERROR_CODE[code],
    ...(details && { details }),
  });
}
