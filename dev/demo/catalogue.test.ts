import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { computeDistanceM } from '@cobbletale/domain';
import { describe, expect, it } from 'vitest';

import { DEMO_EXPERIENCES } from './catalogue';
import { alamoToHaight } from './experiences/alamoToHaight';
import { WALKING_LEGS } from './walkingPaths';

const MEDIA_DIRECTORY = path.join(import.meta.dirname, 'media');
const walks = DEMO_EXPERIENCES.filter(({ type }) => type !== 'museum_guide');

function readDurations(slug: string): Record<string, number> {
  return JSON.parse(readFileSync(path.join(MEDIA_DIRECTORY, slug, 'durations.json'), 'utf8'));
}

it('gives every experience and stop a unique id', () => {
  const ids = DEMO_EXPERIENCES.flatMap(({ id, stops }) => [id, ...stops.map((stop) => stop.id)]);
  expect(new Set(ids).size).toBe(ids.length);
});

describe.each(DEMO_EXPERIENCES)('$slug', ({ slug, coverFile, stops, reviews }) => {
  it('refers only to media files that exist', () => {
    const stopFiles = stops.flatMap(({ audioFile, photos }) => [
      audioFile,
      ...photos.map(({ file }) => file),
    ]);
    const missingFiles = [coverFile, ...stopFiles].filter(
      (file) => !existsSync(path.join(MEDIA_DIRECTORY, file)),
    );
    expect(missingFiles).toEqual([]);
  });

  it('has a duration for each audio file', () => {
    expect(Object.keys(readDurations(slug))).toEqual(stops.map(({ audioFile }) => audioFile));
  });

  it('has at most one review per author', () => {
    expect(new Set(reviews.map(({ authorName }) => authorName)).size).toBe(reviews.length);
  });
});

it.each(walks)('$slug has a leg from each stop to the next', ({ id, stops }) => {
  const expectedEndpoints = stops
    .slice(1)
    .map((stop, index) => [stops[index]!.position, stop.position]);
  expect(WALKING_LEGS[id]?.map((leg) => [leg[0], leg.at(-1)])).toEqual(expectedEndpoints);
});

describe('the flagship walk', () => {
  const durationsSec = Object.values(readDurations(alamoToHaight.slug));

  it('narrates each stop for one to two minutes', () => {
    expect(durationsSec.filter((duration) => duration < 60 || duration > 120)).toEqual([]);
  });

  it('narrates stop 2 for over 100 seconds', () => {
    expect(durationsSec[1]).toBeGreaterThan(100);
  });

  it('keeps every pair of stops at least 110 m apart', () => {
    const positions = alamoToHaight.stops.map(({ position }) => position!);
    const distancesM = positions.flatMap((from, index) =>
      positions.slice(index + 1).map((to) => computeDistanceM(from, to)),
    );
    expect(Math.min(...distancesM)).toBeGreaterThanOrEqual(110);
  });
});
