import { applyStatusMove, isOwner } from '@cobbletale/domain';

import type { Account, FakeState } from '../fakeState';

export function eraseExperience(state: FakeState, id: string): void {
  state.deletedExperienceIds.push(id);
  state.experiences = state.experiences.filter((record) => record.id !== id);
  state.reviews = state.reviews.filter(({ experienceId }) => experienceId !== id);
  state.reports = state.reports.filter(({ experienceId }) => experienceId !== id);
}

export function eraseAccount(
  state: FakeState,
  account: Account,
  experienceMode: 'delete' | 'unpublish',
): void {
  for (const record of state.experiences.filter((record) => isOwner(account, record))) {
    if (experienceMode === 'unpublish' && record.published) {
      Object.assign(record, applyStatusMove(record, { kind: 'unpublish' }), { ownerId: null });
    } else {
      eraseExperience(state, record.id);
    }
  }
  for (const report of state.reports) {
    if (report.reporterId === account.id) report.note = '';
  }

  const isOfOtherUser = ({ userId }: { userId: string }): boolean => userId !== account.id;
  state.sessions = state.sessions.filter(isOfOtherUser);
  state.reviews = state.reviews.filter(isOfOtherUser);
  state.favourites = state.favourites.filter(isOfOtherUser);
  state.progress = state.progress.filter(isOfOtherUser);
  state.reports = state.reports.filter(
    ({ targetType, authorId }) => targetType !== 'review' || authorId !== account.id,
  );
  state.mails = state.mails.filter(({ email }) => email !== account.email);
  state.institutions = state.institutions.filter(({ requestedBy }) => requestedBy !== account.id);
  state.accounts = state.accounts.filter(({ id }) => id !== account.id);
}
