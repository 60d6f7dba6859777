import {
  endpoints,
  type Experience,
  type ReportTarget,
  type ReviewContent,
} from '@cobbletale/domain';
import type { Page } from '@playwright/test';

import { castro } from '../../dev/demo/experiences/castro';
import { TEST_LOGINS, type TestLogin } from '../../dev/demo/testLogins';
import { getButton, getField } from '../support/app';
import {
  createAccount,
  getApiUrl,
  publishCopy,
  signInAccount,
  type Account,
} from '../support/backend';

export const MARKUP = '<img src=x onerror=alert(1)> & <b>bold</b> {{name}} $t(common:back)';

/** A review, a moderation case or an institution request that contains `text`. */
export function getEntry(page: Page, text: string) {
  return page.getByRole('article').filter({ hasText: text });
}

export function getAverage(page: Page) {
  return page.getByRole('img', { name: /^Rated .* out of 5, / });
}

export async function selectStars(page: Page, stars: number) {
  const picker = page.getByRole('slider');
  const { width, height } = (await picker.boundingBox())!;
  await picker.click({ position: { x: ((stars - 0.5) * width) / 5, y: height / 2 } });
}

export async function submitSignIn(
  page: Page,
  { email, password }: Omit<TestLogin, 'displayName'>,
) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Reviewing and reporting need no verified address, which saves waiting for a mail. */
export function createListener(displayName?: string) {
  return createAccount({ displayName, isVerified: false });
}

let defaultOwner: Promise<Account> | undefined;

/** One owner per worker, because verifying an account waits for its mail. */
function getDefaultOwner() {
  defaultOwner ??= createAccount({ displayName: 'Odile Ferrant' });
  return defaultOwner;
}

export async function publishWalk(pendingOwner = getDefaultOwner()) {
  const owner = await pendingOwner;
  return { owner, walk: await publishCopy(owner, castro) };
}

export function postReview(author: Account, { id }: Experience, body: ReviewContent) {
  return author.api.call(endpoints.saveReview, { params: { id }, body });
}

export function signInModerator() {
  return signInAccount(TEST_LOGINS.moderator);
}

export async function hideTarget(target: ReportTarget) {
  const { api } = await signInModerator();
  const { id } = await api.call(endpoints.createReport, {
    body: { ...target, reason: 'offensive' },
  });
  await api.call(endpoints.hideReported, { params: { id } });
}

/** Ends the session on the server, so that the app's next request gets a 401. */
export function revokeSession(account: Account) {
  return account.api.call(endpoints.signOut, {});
}

/** Revokes the session just before the app's next write reaches the server, so only that gets the 401. */
export async function revokeSessionOnNextWrite(page: Page, account: Account) {
  let revocation: Promise<unknown> | undefined;
  await page.route(`${getApiUrl()}/**`, async (route) => {
    if (route.request().method() !== 'GET') await (revocation ??= revokeSession(account));
    await route.fallback();
  });
}

/** Makes the rating histogram throw while it renders. */
export function injectRenderFault(page: Page, message: string) {
  return page.addInitScript(
    `Number.prototype.toLocaleString = () => { throw new RangeError(${JSON.stringify(message)}); };`,
  );
}
