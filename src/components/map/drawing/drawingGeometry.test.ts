import { describe, expect, it } from 'vitest';

import { fromScreenPoint, toScreenPoint } from '@/services/mapProjection';

import { buildLinePath, interpolatePose, panPose, zoomPose } from './drawingGeometry';
import { chooseScaleLengthM } from './scaleLength';

const frame = { width: 400, height: 800, padding: { top: 0, right: 0, bottom: 200, left: 0 } };
const pose = { centre: { lat: 37.7764, lng: -122.4346 }, zoom: 16 };

describe('the route drawing', () => {
  it('moves the ground with a drag', () => {
    const panned = panPose(pose, frame, { x: 30, y: -50 });
    expect(toScreenPoint(pose.centre, panned, frame)).toEqual({
      x: expect.closeTo(230),
      y: expect.closeTo(250),
    });
  });

  it('keeps the ground under a pinch still', () => {
    const focus = { x: 80, y: 500 };
    const position = fromScreenPoint(focus, pose, frame);
    expect(toScreenPoint(position, zoomPose(pose, frame, 1.5, focus), frame)).toEqual({
      x: expect.closeTo(80),
      y: expect.closeTo(500),
    });
  });

  it('clips a line to the frame', () => {
    expect(buildLinePath([pose.centre, { ...pose.centre, lng: 12 }], pose, frame)).toBe(
      'M200 300L400 300',
    );
  });

  it('draws nothing of a line outside the frame', () => {
    expect(
      buildLinePath(
        [
          { lat: 41, lng: 12 },
          { lat: 42, lng: 13 },
        ],
        pose,
        frame,
      ),
    ).toBe('');
  });

  it('crosses the antimeridian the short way', () => {
    const from = { centre: { lat: 0, lng: 170 }, zoom: 5 };
    const to = { centre: { lat: 0, lng: -170 }, zoom: 5 };
    expect(interpolatePose(from, to, 0.25).centre.lng).toBeCloseTo(175);
  });
});

describe('the scale bar', () => {
  it.each([
    { maxLengthM: 240, units: 'metric', expectedM: 200 },
    { maxLengthM: 9999, units: 'metric', expectedM: 5000 },
    { maxLengthM: 240, units: 'imperial', expectedM: 152.4 },
    { maxLengthM: 4000, units: 'imperial', expectedM: 3218.688 },
  ] as const)(
    'is $expectedM m within $maxLengthM m in $units units',
    ({ maxLengthM, units, expectedM }) => {
      expect(chooseScaleLengthM(maxLengthM, units)).toBeCloseTo(expectedM);
    },
  );
});
