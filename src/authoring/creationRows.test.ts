import { createBlankContent, type Creation } from '@cobbletale/domain';
import { describe, expect, it } from 'vitest';

import { mergeCreations } from './creationRows';
import { createLocalDraft } from './localDraft';

const draft = createLocalDraft('id', { ...createBlankContent('route', 'en'), title: 'Phone' });
const creation: Creation = {
  id: 'id',
  type: 'route',
  title: 'Server',
  coverUrl: null,
  stopCount: 2,
  status: 'published',
  hiddenReason: null,
  hiddenNote: '',
  hasOpenAppeal: false,
  labelChanges: [],
  official: false,
  ratingAvg: 4,
  ratingCount: 1,
  version: 1,
  revision: 2,
  hasUnpublishedChanges: false,
  updatedAt: draft.updatedAt,
};

describe('mergeCreations', () => {
  it('omits a draft that was never edited', () => {
    expect(mergeCreations([], [draft])).toEqual([]);
  });

  it('lists a draft that only the phone has', () => {
    expect(mergeCreations([], [{ ...draft, isDirty: true }])).toMatchObject([
      { title: 'Phone', status: 'draft' },
    ]);
  });

  it('shows unsent edits with the server’s status', () => {
    expect(mergeCreations([creation], [{ ...draft, revision: 2, isDirty: true }])).toMatchObject([
      { title: 'Phone', status: 'published', hasUnpublishedChanges: true },
    ]);
  });

  it('prefers the server’s row to an outdated copy', () => {
    expect(mergeCreations([creation], [{ ...draft, revision: 1 }])).toMatchObject([
      { title: 'Server', hasUnpublishedChanges: false },
    ]);
  });
});
