import { describe, expect, it } from 'vitest';

import type { DraftStop } from '../api/drafts';
import { toPublishedContent, type PublishableDraft } from './publishedContent';

const STOP: DraftStop = {
  id: 'south',
  number: 7,
  title: 'South gate',
  text: '',
  lat: 41.9,
  lng: 12.5,
  triggerRadiusM: 30,
  audioUrl: 'story.mp3',
  audioSec: 70,
  photoUrls: [],
  photoCaptions: [],
  directions: '',
  callouts: [],
  quiz: null,
};

const DRAFT: PublishableDraft = {
  id: 'experience',
  type: 'route',
  title: 'Two gates',
  description: '',
  language: 'en',
  coverUrl: 'cover.webp',
  city: 'Rome',
  venue: 'Gatehouse',
  startLat: 1,
  startLng: 2,
  stops: [STOP, { ...STOP, id: 'north', number: 8, lat: 41.91 }],
};

function publishStop(overrides: Partial<DraftStop>) {
  return toPublishedContent({ ...DRAFT, stops: [{ ...STOP, ...overrides }] }).stops[0];
}

describe('toPublishedContent', () => {
  it('measures a route from its first stop', () => {
    // 1,112 m is 14.8 min of walking, and the audio adds 2.3 min.
    expect(toPublishedContent(DRAFT)).toMatchObject({
      startLat: 41.9,
      startLng: 12.5,
      distanceM: 1112,
      durationMin: 18,
    });
  });

  it("drops a route's leftover venue and numbers", () => {
    expect(toPublishedContent(DRAFT)).toMatchObject({
      venue: '',
      stops: [{ number: null }, { number: null }],
    });
  });

  it('places a museum guide at its venue and ignores leftover pins', () => {
    expect(toPublishedContent({ ...DRAFT, type: 'museum_guide' })).toMatchObject({
      startLat: 1,
      startLng: 2,
      distanceM: 0,
      durationMin: 3,
    });
  });

  it.each([
    [['Front'], ['Front', '']],
    [
      ['Front', 'Back', 'Removed'],
      ['Front', 'Back'],
    ],
  ])('aligns the captions %j with two photos', (photoCaptions, expectedCaptions) => {
    expect(publishStop({ photoUrls: ['a.webp', 'b.webp'], photoCaptions })?.photoCaptions).toEqual(
      expectedCaptions,
    );
  });

  it('drops an empty call-out', () => {
    expect(publishStop({ callouts: [{ kind: 'history', text: ' ' }] })?.callouts).toEqual([]);
  });

  it('drops a blank quiz', () => {
    expect(
      publishStop({ quiz: { question: '', options: ['', ''], answerIndex: 0, explanation: '' } })
        ?.quiz,
    ).toBeNull();
  });

  it("keeps a quiz's answer when it drops blank options", () => {
    const quiz = {
      question: 'When?',
      options: ['', '1755', '', '1906'],
      answerIndex: 3,
      explanation: '',
    };
    expect(publishStop({ quiz })?.quiz).toMatchObject({
      options: ['1755', '1906'],
      answerIndex: 1,
    });
  });
});
