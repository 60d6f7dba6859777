import { describe, expect, it } from 'vitest';

import type { DraftStop } from '../api/drafts';
import { computeDestination } from '../geo';
import { findAdvice, findSwappedPosition } from './advice';
import { createBlankContent, createBlankStop } from './draftEdits';

type StopPlan = Partial<DraftStop> & { northM: number };

function createRoute(plans: StopPlan[]) {
  const stops = plans.map(({ northM, ...fields }, index) => ({
    ...createBlankStop(`stop${index}`),
    ...computeDestination({ lat: 41.9, lng: 12.5 }, 0, northM),
    text: 'A transcript',
    audioSec: 20,
    ...fields,
  }));
  return { ...createBlankContent('route', 'en'), id: 'route', stops };
}

describe('findAdvice', () => {
  it('has none for a well-spaced route', () => {
    expect(findAdvice(createRoute([{ northM: 0 }, { northM: 200 }, { northM: 700 }]))).toEqual([]);
  });

  it('reports circles that overlap', () => {
    expect(findAdvice(createRoute([{ northM: 0 }, { northM: 59 }]))).toEqual([
      { code: 'circles_overlap', stopId: 'stop1', otherStopId: 'stop0' },
    ]);
  });

  it('lets a loop end where it began', () => {
    expect(findAdvice(createRoute([{ northM: 0 }, { northM: 300 }, { northM: 5 }]))).toEqual([]);
  });

  it('reports how much of a story remains on arriving at the next stop', () => {
    // The circle begins 151 m on, which takes 121 s at 75 m a minute; the second fix is at 122 s.
    expect(findAdvice(createRoute([{ northM: 0, audioSec: 180 }, { northM: 181 }]))).toEqual([
      { code: 'story_outlasts_walk', stopId: 'stop0', otherStopId: 'stop1', waitSec: 58 },
    ]);
  });

  it('ignores a story that outlasts the walk by a few seconds', () => {
    expect(findAdvice(createRoute([{ northM: 0, audioSec: 125 }, { northM: 181 }]))).toEqual([]);
  });

  it('reports a radius under 30 m', () => {
    expect(findAdvice(createRoute([{ northM: 0, triggerRadiusM: 29 }, { northM: 200 }]))).toEqual([
      { code: 'radius_small', stopId: 'stop0', radiusM: 29 },
    ]);
  });

  it('reports only the pin that is far from the rest', () => {
    expect(findAdvice(createRoute([{ northM: 0 }, { northM: 3200 }, { northM: 200 }]))).toEqual([
      { code: 'pin_remote', stopId: 'stop1', distanceM: expect.closeTo(3000) },
    ]);
  });

  it('checks only transcripts in a museum guide', () => {
    const route = createRoute([{ northM: 0, text: ' ' }, { northM: 1 }]);
    expect(findAdvice({ ...route, type: 'museum_guide' })).toEqual([
      { code: 'transcript_missing', stopId: 'stop0' },
    ]);
  });
});

describe('findSwappedPosition', () => {
  const chicago = { lat: 41.88, lng: -87.63 };

  it('corrects a longitude that was pasted first', () => {
    expect(findSwappedPosition({ lat: -87.62, lng: 41.89 }, chicago)).toEqual({
      lat: 41.89,
      lng: -87.62,
    });
  });

  it('returns null when the swap is remote too', () => {
    expect(findSwappedPosition({ lat: 41.9, lng: 12.5 }, chicago)).toBeNull();
  });
});
