import { computeDestination, type Stop } from '@cobbletale/domain';
import { expect, it, vi } from 'vitest';

import type { RoutePoint } from '@/components/experience/routeOverlays';

import { createWalkLines } from './walkLines';

vi.mock('@/design-system', () => ({ palette: {} }));

const createPoint = (eastM: number) => computeDestination({ lat: 10, lng: 10 }, 90, eastM);

const POINTS: RoutePoint[] = [
  { stop: { id: 'a' } as Stop, position: createPoint(0), state: 'heard' },
  { stop: { id: 'b' } as Stop, position: createPoint(300), state: 'next' },
];

const listWalkedLines = (eastM: number) =>
  createWalkLines(POINTS, createPoint(eastM)).filter(({ style }) => style === 'solid');

it('draws the walked line up to a listener on the leg', () => {
  expect(listWalkedLines(100)).toMatchObject([{ points: [createPoint(0), createPoint(100)] }]);
});

it('draws no walked line to a listener far from the leg', () => {
  expect(listWalkedLines(-900)).toEqual([]);
});

it('draws the legs that are still ahead as one line', () => {
  const points = [0, 300, 600, 900].map((eastM): RoutePoint => ({
    stop: { id: String(eastM) } as Stop,
    position: createPoint(eastM),
    state: 'later',
  }));
  expect(createWalkLines(points, null)).toMatchObject([
    { points: points.map(({ position }) => position) },
  ]);
});
