import { describe, expect, it } from 'vitest';

import {
  createAccountHarness,
  EXPERIENCE_ID,
  TOKEN,
  USER,
} from '../../test/account/accountHarness';
import { createOwnReviews } from './ownReviews';

describe('review drafts', () => {
  it("keep the account's text when a guest who chose only stars signs in", async () => {
    const { storage, session } = await createAccountHarness();
    const { load, drafts } = createOwnReviews(storage, session);
    await load();
    await drafts.set(EXPERIENCE_ID, { stars: 2, text: 'Half written' });
    await session.end();
    await drafts.set(EXPERIENCE_ID, { stars: 5 });

    await session.start({ token: TOKEN, user: USER });
    expect(drafts.getState()).toEqual({ [EXPERIENCE_ID]: { stars: 5, text: 'Half written' } });
  });
});
