import { randomUUID } from 'node:crypto';

import { endpoints } from '@cobbletale/domain';
import { expect } from '@playwright/test';

import type { DemoExperience } from '../../dev/demo/demoTypes';
import type { TestLogin } from '../../dev/demo/testLogins';
import { publishDemoExperience } from '../../dev/seed/seedExperience';
import { createHttpClient } from '../../dev/stack/httpClient';

export const getAppUrl = () => process.env.E2E_APP_URL!;
export const getApiUrl = () => process.env.E2E_API_URL!;

type CaughtMail = { to: { address: string }[]; text: string };

/** Signs in through the API. `api` is a client with the account's token. */
export async function signInAccount(login: TestLogin) {
  const session = await createHttpClient(getApiUrl()).call(endpoints.signIn, { body: login });
  return { ...login, ...session, api: createHttpClient(getApiUrl(), session.token) };
}

export type Account = Awaited<ReturnType<typeof signInAccount>>;

export function createLogin(displayName = 'Robin Marsh'): TestLogin {
  return {
    email: `${randomUUID().slice(0, 8)}@example.com`,
    password: 'correct horse battery',
    displayName,
  };
}

/** Waits for the newest mail to `email` with a link to `/verify` or `/reset`, and returns the link. */
export async function waitForMailLink(email: string, path: '/verify' | '/reset') {
  let link: string | undefined;
  await expect(async () => {
    const response = await fetch(
      `${process.env.E2E_INBOX_URL}/email?headers.to=${encodeURIComponent(email)}`,
    );
    const mails = (await response.json()) as CaughtMail[];
    link = mails
      .flatMap(({ text }) => text.match(new RegExp(`http\\S+${path}\\?\\S+`)) ?? [])
      .at(-1);
    expect(link).toBeDefined();
  }).toPass({ timeout: 30_000, intervals: [100, 250] });
  return new URL(link!);
}

/** A new account, so that tests running in parallel share no state. */
export async function createAccount({
  displayName,
  isVerified = true,
}: { displayName?: string; isVerified?: boolean } = {}) {
  const login = createLogin(displayName);
  const guest = createHttpClient(getApiUrl());
  await guest.call(endpoints.signUp, { body: login });
  if (isVerified) {
    const link = await waitForMailLink(login.email, '/verify');
    await guest.call(endpoints.verifyEmail, { body: { code: link.searchParams.get('code')! } });
  }
  return signInAccount(login);
}

export function fetchExperience(id: string) {
  return createHttpClient(getApiUrl()).call(endpoints.getExperience, { params: { id } });
}

/**
 * Publishes a copy of the first two stops of `demo` under a new id. The copy lies in the southern
 * hemisphere, so that it never changes what other tests see near the demo cities.
 */
export async function publishCopy(
  owner: Account,
  demo: DemoExperience,
  overrides: Partial<DemoExperience> = {},
) {
  const mirrorPosition = ({ lat, lng }: { lat: number; lng: number }) => ({ lat: -lat, lng });
  const id = randomUUID();
  const copy = {
    ...demo,
    id,
    title: `Copy ${id.slice(0, 8)}`,
    description: 'A copy for one test.',
    city: 'Pointe Nemo',
    coverFile: demo.stops[0]!.photos[0]!.file,
    creator: { displayName: owner.displayName },
    venue: demo.venue && { name: 'Nemo Gallery', position: mirrorPosition(demo.venue.position) },
    stops: demo.stops.slice(0, 2).map((stop) => ({
      ...stop,
      photos: stop.photos.slice(0, 1),
      position: stop.position && mirrorPosition(stop.position),
    })),
    ...overrides,
  };
  await publishDemoExperience(owner.api, copy);
  return fetchExperience(copy.id);
}
