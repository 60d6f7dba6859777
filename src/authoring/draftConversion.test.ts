import { createBlankContent, createBlankStop, getLabelNumber, type User } from '@cobbletale/domain';
import { describe, expect, it } from 'vitest';

import { toRehearsalExperience } from './draftConversion';
import { createDraftMedia, createLocalDraft, putMedia } from './localDraft';

/** A rehearsal of three pinned stops, of which the second has no audio. */
function createRehearsal() {
  const stops = ['first', 'second', 'third'].map((id, index) => ({
    ...createBlankStop(id),
    lat: 41 + index / 1000,
    lng: 12,
    audioUrl: id === 'second' ? null : 'take',
  }));
  const draft = putMedia(createLocalDraft('id', { ...createBlankContent('route', 'en'), stops }), [
    createDraftMedia({ id: 'take', kind: 'audio', audioSec: 60 }),
  ]);
  return toRehearsalExperience(draft, {} as User, (media) => media?.id ?? null, 'Untitled');
}

describe('toRehearsalExperience', () => {
  it('omits a stop without audio', () => {
    expect(createRehearsal().stops.map(({ id }) => id)).toEqual(['first', 'third']);
  });

  it('keeps the numbers that the editor shows', () => {
    expect(createRehearsal().stops.map(getLabelNumber)).toEqual([1, 3]);
  });
});
