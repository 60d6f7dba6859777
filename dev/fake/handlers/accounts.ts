import { RefusalError, type accountEndpoints, type Session } from '@cobbletale/domain';

import type { FakeContext, FakeHandlers } from '../fakeContext';
import { createTimestamp, type Account, type FakeMail, type FakeState } from '../fakeState';
import { eraseAccount } from './erasure';
import { assertOwnMedia } from './media';

const CODE_LIFETIME_MS = 60 * 60 * 1000;

type Registration = Pick<Account, 'email' | 'password' | 'displayName' | 'language'>;

export function createAccount(
  { state, createId }: FakeContext,
  registration: Registration,
): Account {
  const account: Account = {
    ...registration,
    id: createId(),
    avatarUrl: null,
    emailVerified: false,
    role: 'listener',
    institutionId: null,
    createdAt: createTimestamp(),
  };
  state.accounts.push(account);
  return account;
}

function findByEmail(state: FakeState, email: string | undefined): Account | undefined {
  return state.accounts.find((account) => account.email === email);
}

function startSession({ state, createId }: FakeContext, user: Account): Session {
  const token = createId();
  state.sessions.push({ token, userId: user.id });
  return { token, user };
}

function sendMail(
  { state, createId }: FakeContext,
  purpose: FakeMail['purpose'],
  email: string,
): void {
  state.mails.push({
    purpose,
    email,
    code: createId(),
    expiresAtMs: Date.now() + CODE_LIFETIME_MS,
  });
}

/** Spends `code` and its owner's other codes of the same purpose. Returns the owner. */
function spendCode(state: FakeState, purpose: FakeMail['purpose'], code: string): Account {
  const matchingMail = state.mails.find(
    (mail) => mail.code === code && mail.purpose === purpose && mail.expiresAtMs > Date.now(),
  );
  const owner = findByEmail(state, matchingMail?.email);
  if (!owner) throw new RefusalError('invalid_code', `No unspent ${purpose} mail has this code`);
  state.mails = state.mails.filter(
    (mail) => mail.email !== owner.email || mail.purpose !== purpose,
  );
  return owner;
}

function assertPassword(caller: Account, password: string): void {
  if (password !== caller.password) {
    throw new RefusalError('wrong_password', "password is not the caller's password");
  }
}

export const accountHandlers: FakeHandlers<typeof accountEndpoints> = {
  signUp({ body, ...context }) {
    if (findByEmail(context.state, body.email)) {
      throw new RefusalError('email_taken', `${body.email} already has an account`);
    }
    sendMail(context, 'verify', body.email);
    return startSession(context, createAccount(context, body));
  },

  signIn({ body, ...context }) {
    const account = findByEmail(context.state, body.email);
    if (account?.password !== body.password) {
      throw new RefusalError('invalid_credentials', 'No account has this email and password');
    }
    return startSession(context, account);
  },

  signOut({ state, token }) {
    state.sessions = state.sessions.filter((session) => session.token !== token);
  },

  verifyEmail({ state, body }) {
    spendCode(state, 'verify', body.code).emailVerified = true;
  },

  resendVerification({ caller, ...context }) {
    if (!caller.emailVerified) sendMail(context, 'verify', caller.email);
  },

  requestPasswordReset({ body, ...context }) {
    if (findByEmail(context.state, body.email)) sendMail(context, 'reset', body.email);
  },

  resetPassword({ body, ...context }) {
    const { state } = context;
    const account = spendCode(state, 'reset', body.code);
    account.password = body.password;
    account.emailVerified = true;
    state.sessions = state.sessions.filter(({ userId }) => userId !== account.id);
    return startSession(context, account);
  },

  getAccount: ({ caller }) => caller,

  updateAccount({ state, caller, body }) {
    if (body.avatarUrl) {
      assertOwnMedia(state, caller, [{ field: 'avatarUrl', url: body.avatarUrl, kind: 'photo' }]);
    }
    return Object.assign(caller, body);
  },

  changeEmail({ caller, body, ...context }) {
    const { state } = context;
    assertPassword(caller, body.password);
    if (caller.emailVerified) throw new RefusalError('forbidden', `${caller.email} is verified`);
    if (body.email !== caller.email && findByEmail(state, body.email)) {
      throw new RefusalError('email_taken', `${body.email} already has an account`);
    }
    state.mails = state.mails.filter(({ email }) => email !== caller.email);
    caller.email = body.email;
    sendMail(context, 'verify', caller.email);
    return caller;
  },

  deleteAccount({ state, caller, body }) {
    assertPassword(caller, body.password);
    eraseAccount(state, caller, body.experiences);
  },
};
