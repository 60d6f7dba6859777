import { drawAt, drawCircle, drawPath, drawPolygon, mapRange, type Svg } from '../kit';
import { drawRing, drawRotated, drawTicks, ORIGIN } from './dials';
import { INK } from './materials';

/** From the sixteen by-points to the four cardinal points, in hundredths of the rose's radius. */
const POINT_RANKS = [
  {
    count: 16,
    fromDeg: 11.25,
    length: 76,
    shoulder: 54,
    halfWidth: 4.4,
    light: '#f3dfb0',
    dark: '#9a6a3a',
  },
  {
    count: 8,
    fromDeg: 22.5,
    length: 84,
    shoulder: 44,
    halfWidth: 7.6,
    light: '#9fd0bd',
    dark: '#1f6f70',
  },
  {
    count: 4,
    fromDeg: 45,
    length: 92,
    shoulder: 28,
    halfWidth: 11,
    light: '#f6b088',
    dark: '#bd3540',
  },
  {
    count: 4,
    fromDeg: 0,
    length: 100,
    shoulder: 14,
    halfWidth: 14,
    light: '#fbe7b2',
    dark: '#1c2660',
  },
];

export function drawCompassRose(radius: number): string {
  const outline = { stroke: INK, 'stroke-width': 0.35, 'stroke-linejoin': 'round' };
  return drawAt(ORIGIN, radius / 100, [
    drawRing(60, '#c8963e', 5),
    [57.5, 62.5].map((ringRadius) => drawRing(ringRadius, INK, 0.35)),
    POINT_RANKS.map(({ count, fromDeg, length, shoulder, halfWidth, light, dark }) =>
      mapRange(count, (index) =>
        drawRotated(fromDeg + (index * 360) / count, [
          drawPolygon([ORIGIN, [-halfWidth, -shoulder], [0, -length]], light, outline),
          drawPolygon([ORIGIN, [halfWidth, -shoulder], [0, -length]], dark, outline),
        ]),
      ),
    ),
    drawCircle(ORIGIN, 11, '#f3dfb0', outline),
    drawTicks({ radius: 10, length: 4, count: 24 }, '#bd3540', 0.9),
  ]);
}

/** About 100 pixels tall, standing on the origin. */
export function drawFleurDeLis(fill: string): Svg {
  const half =
    'M0 -100C20 -76 17 -58 5 -32C16 -68 50 -66 46 -40C44 -28 32 -26 28 -32C38 -44 20 -48 13 -30H18V-22H11C14 -14 20 -14 24 -18C24 -2 8 -4 5 -18Q7 -6 0 2Z';
  return [
    drawPath(half, fill),
    drawPath(half, fill, { transform: 'translate(0.4 0) scale(-1 1)' }),
  ];
}
