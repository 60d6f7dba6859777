import { afterAll, describe, expect, it } from 'vitest';

import { publishTestExperience } from '../../test/catalogue';
import { findTablesContaining } from '../../test/databaseSearch';
import { startTestServer } from '../../test/testServer';
import { TEST_PASSWORD, type TestUser } from '../../test/testUsers';
import { findDecisionSubject } from './decisions';

const server = await startTestServer();
afterAll(server.close);

const defaultModerator = await server.createUser({ role: 'moderator' });

async function requestInstitution() {
  const user = await server.createUser();
  const body = { name: 'Tile Museum', kind: 'museum', city: 'Lisbon' };
  const { id } = await server.call('requestInstitution', { body }, user);
  return { user, params: { id } };
}

async function hideNewExperience(note: string, moderator = defaultModerator) {
  const owner = await server.createUser();
  const { id } = await publishTestExperience(server, owner, { title: 'Tiles <i>now</i>' });
  const body = { targetType: 'experience', targetId: id, reason: 'copyright' };
  const params = { id: (await server.call('createReport', { body }, moderator)).id };
  await server.call('hideReported', { params, body: { note } }, moderator);
  return { owner, id, params };
}

function deleteAccount(user: TestUser) {
  const body = { password: TEST_PASSWORD, experiences: 'unpublish' };
  return server.call('deleteAccount', { body }, user);
}

describe('decision mails', () => {
  it("announce a verified institution in the requester's language", async () => {
    const { user, params } = await requestInstitution();
    await server.call('updateAccount', { body: { language: 'fr' } }, user);
    await server.call('verifyInstitution', { params }, defaultModerator);
    const { subject } = await server.mail.waitForMail(user.email);
    expect(subject).toBe('Votre institution est validée sur Cobbletale');
  });

  it('give the reason for a declined request', async () => {
    const { user, params } = await requestInstitution();
    await server.call(
      'declineInstitution',
      { params, body: { note: 'Add a website.' } },
      defaultModerator,
    );
    expect((await server.mail.waitForMail(user.email)).text).toMatch(
      /Tile Museum.*Add a website\./s,
    );
  });

  it('give the reason and the note for a hidden experience', async () => {
    const { owner } = await hideNewExperience('The photo of stop 2.');
    expect((await server.mail.waitForMail(owner.email)).text).toMatch(
      /without permission.*The photo of stop 2\./s,
    );
  });

  it('keep markup in a title or a note as text', async () => {
    const { owner } = await hideNewExperience('<img src=x>');
    const { html } = await server.mail.waitForMail(owner.email);
    expect(html).toMatch(/Tiles &lt;i&gt;now.*&lt;img src=x&gt;/s);
  });

  it('announce a restored experience', async () => {
    const { owner, params } = await hideNewExperience('');
    await server.mail.waitForMail(owner.email);
    await server.call('restoreReported', { params }, defaultModerator);
    expect((await server.mail.waitForMail(owner.email)).subject).toContain('restored');
  });

  it('are dropped when the decision was reversed before sending', async () => {
    const { id, params } = await hideNewExperience('');
    await server.call('restoreReported', { params }, defaultModerator);
    expect(await findDecisionSubject(server.db, { decision: 'hidden', subjectId: id })).toBeNull();
  });
});

describe('account deletion', () => {
  it("erases an owner's appeal and the note that they received", async () => {
    const { owner, id } = await hideNewExperience('Dear Ottoline');
    const body = { revision: 1, message: 'Corrected. Ottoline' };
    await server.call('appealExperience', { params: { id }, body }, owner);
    await deleteAccount(owner);
    expect(await findTablesContaining(server.db, ['Ottoline'])).toEqual([]);
  });

  it('erases the notes that a moderator wrote', async () => {
    const moderator = await server.createUser({ role: 'moderator' });
    const { params } = await requestInstitution();
    await server.call('declineInstitution', { params, body: { note: 'From Mortimer' } }, moderator);
    await hideNewExperience('From Mortimer', moderator);
    await deleteAccount(moderator);
    expect(await findTablesContaining(server.db, ['Mortimer'])).toEqual([]);
  });
});
