import { mixColours, SILHOUETTE } from './colour';
import { drawGlow } from './lights';
import { createLinearGradient } from './paint';
import { createRandom, type Random } from './random';
import {
  drawAt,
  drawCircle,
  drawPath,
  drawRect,
  HEIGHT,
  interpolateValue,
  mapRange,
  type Point,
  type Svg,
  WIDTH,
} from './svg';

export type SkyPalette = { zenith: string; upper: string; lower: string; horizon: string };

export const SKIES = {
  dusk: { zenith: '#10144a', upper: '#4a3190', lower: '#d0659a', horizon: '#ffc07a' },
  ember: { zenith: '#2a1a5e', upper: '#93408c', lower: '#f57a6a', horizon: '#ffd98a' },
  blueHour: { zenith: '#081038', upper: '#1b3585', lower: '#5670c0', horizon: '#f0a9a8' },
  teal: { zenith: '#0a1742', upper: '#17558a', lower: '#5aa7ad', horizon: '#ffdc9c' },
  night: { zenith: '#060926', upper: '#171a58', lower: '#3d2c80', horizon: '#9a4f96' },
} as const satisfies Record<string, SkyPalette>;

type SkyOptions = {
  palette: SkyPalette;
  horizonY: number;
  seed: number;
  /** Where the afterglow is brightest. */
  glowX?: number;
  cloudCount?: number;
  moon?: Point;
};

function drawCloud(random: Random, [x, y]: Point, top: string, underside: string): Svg {
  const fill = createLinearGradient([
    [0, top, 0.25],
    [0.65, mixColours(top, underside, 0.6), 0.6],
    [1, underside, 0.9],
  ]);
  return mapRange(4, (index) => {
    const half = random.getNumber(70, 210);
    const rise = random.getNumber(8, 26);
    const left = x - half + random.getNumber(-110, 110);
    const crest = `c${half * 0.5} -2 ${half * 0.55} ${-rise} ${half * 0.85} ${-rise}s${half * 0.2} ${rise * 0.4} ${half * 0.42} ${rise * 0.42}s${half * 0.3} ${rise * 0.5} ${half * 0.73} ${rise * 0.58}`;
    return drawPath(`M${left} ${y + index * 8}${crest}q${-half} 5 ${-2 * half} 0Z`, fill, {
      opacity: 0.7,
    });
  });
}

function drawMoon(centre: Point): Svg {
  return [
    drawGlow(centre, 120, 120, '#cdbfff', 0.3),
    drawAt(centre, 1, drawPath('M4 -26A26 26 0 1 0 24 12A22 22 0 0 1 4 -26Z', '#fff3d1')),
  ];
}

/** Fills the canvas with a gradient, stars, an afterglow and clouds lit from below. */
export function drawSky({
  palette,
  horizonY,
  seed,
  glowX = WIDTH / 2,
  cloudCount = 5,
  moon,
}: SkyOptions): Svg {
  const random = createRandom(seed);
  const { zenith, upper, lower, horizon } = palette;
  return [
    drawRect([0, 0], WIDTH, HEIGHT, horizon),
    drawRect(
      [0, 0],
      WIDTH,
      horizonY,
      createLinearGradient([
        [0, zenith],
        [0.42, upper],
        [0.76, lower],
        [1, horizon],
      ]),
    ),
    mapRange(170, () => {
      const fraction = random.getNumber(0, 1);
      const centre: Point = [random.getNumber(0, WIDTH), fraction * horizonY * 0.55];
      return drawCircle(centre, random.getNumber(0.4, 1.3), '#ffffff', {
        opacity: (1 - fraction) * random.getNumber(0.2, 0.9),
      });
    }),
    drawGlow([glowX, horizonY], 620, horizonY * 0.55, horizon, 0.9),
    moon ? drawMoon(moon) : '',
    mapRange(cloudCount, (_, fraction) => {
      const centre: Point = [
        random.getNumber(0, WIDTH),
        horizonY * interpolateValue(0.32, 0.76, fraction),
      ];
      return drawCloud(
        random,
        centre,
        mixColours(upper, lower, fraction * 0.6),
        mixColours(lower, horizon, 0.15 + fraction),
      );
    }),
  ];
}

/** A veil that is clear at `topY` and reaches `opacity` at `bottomY`. */
export function drawHaze(topY: number, bottomY: number, colour: string, opacity: number): string {
  return drawRect(
    [0, topY],
    WIDTH,
    bottomY - topY,
    createLinearGradient([
      [0, colour, 0],
      [1, colour, opacity],
    ]),
  );
}

export function drawBirds([x, y]: Point, count: number, seed: number): Svg {
  const random = createRandom(seed);
  const bird = drawPath('M-10 -3Q-4 -6 0 0Q4 -7 10 -5Q4 -3 0 3Q-4 -3 -10 -3Z', SILHOUETTE, {
    opacity: 0.75,
  });
  return mapRange(count, () =>
    drawAt(
      [x + random.getNumber(-80, 80), y + random.getNumber(-35, 35)],
      random.getNumber(0.5, 1.1),
      bird,
    ),
  );
}
