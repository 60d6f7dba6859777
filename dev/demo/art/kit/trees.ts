import { mixColours } from './colour';
import { createRandom, type Random } from './random';
import {
  drawAt,
  drawEllipse,
  drawPath,
  drawStroke,
  interpolateValue,
  mapRange,
  type Point,
  type Svg,
} from './svg';

export type Foliage = { shadow: string; light: string };

export type TreeOptions = {
  base: Point;
  /** In canvas pixels. */
  height: number;
  seed: number;
  species?: keyof typeof CROWNS;
  foliage?: Foliage;
};

const DUSK_FOLIAGE: Foliage = { shadow: '#101a38', light: '#5f8a62' };

/** In hundredths of the tree's height. */
const CROWNS = {
  broadleaf: { bottom: 42, spread: 27, clumpCount: 20, clumpWidth: 13, clumpHeight: 9.5, trunk: 2 },
  cypress: { bottom: 46, spread: 40, clumpCount: 20, clumpWidth: 18, clumpHeight: 4.6, trunk: 3 },
  eucalyptus: { bottom: 46, spread: 21, clumpCount: 24, clumpWidth: 8, clumpHeight: 6, trunk: 1.7 },
} as const;

/** A mass of small leaves, lit from the upper left. */
export function drawFoliage(
  random: Random,
  [x, y]: Point,
  radiusX: number,
  radiusY: number,
  { shadow, light }: Foliage,
): Svg {
  const leafSize = Math.sqrt(radiusX * radiusY) * 0.095;
  return [
    drawEllipse([x, y], radiusX * 0.86, radiusY * 0.86, mixColours(shadow, light, 0.12)),
    mapRange(240, () => {
      const angle = random.getNumber(0, 2 * Math.PI);
      const distance = Math.sqrt(random.getNumber(0.02, 1.1));
      const offsetX = Math.cos(angle) * distance;
      const offsetY = Math.sin(angle) * distance;
      const brightness = 0.28 - offsetY * 0.45 - offsetX * 0.2 + random.getNumber(-0.12, 0.12);
      const size = leafSize * random.getNumber(0.6, 1.4);
      return drawEllipse(
        [x + offsetX * radiusX, y + offsetY * radiusY],
        size * 1.3,
        size * 0.75,
        mixColours(shadow, light, brightness),
      );
    }),
  ];
}

export function drawTree({
  base,
  height,
  seed,
  species = 'broadleaf',
  foliage = DUSK_FOLIAGE,
}: TreeOptions): string {
  const random = createRandom(seed);
  const { bottom, spread, clumpCount, clumpWidth, clumpHeight, trunk } = CROWNS[species];
  const centres = mapRange(clumpCount, (index, fraction): Point => {
    const reach =
      spread * Math.sin(interpolateValue(0.35, 2.4, fraction)) * random.getNumber(0.1, 1);
    return [
      index % 2 === 0 ? reach : -reach,
      -interpolateValue(100 - clumpHeight, bottom, fraction),
    ];
  });
  return drawAt(base, height / 100, [
    centres.map(([x, y]) =>
      drawStroke(`M0 ${y * 0.45}Q${x * 0.2} ${y * 0.75} ${x} ${y}`, foliage.shadow, trunk * 0.35),
    ),
    drawPath(
      `M${-trunk * 1.7} 0Q${-trunk * 0.6} -4 -0.6 -62H0.6Q${trunk * 0.6} -4 ${trunk * 1.7} 0Z`,
      foliage.shadow,
    ),
    drawPath(
      `M${-trunk * 1.7} 0Q${-trunk * 0.6} -4 -0.6 -62Q${-trunk * 0.1} -8 ${-trunk * 0.8} 0Z`,
      foliage.light,
      { opacity: 0.35 },
    ),
    centres.map((centre) => {
      const size = random.getNumber(0.7, 1.15);
      return drawFoliage(random, centre, clumpWidth * size, clumpHeight * size, foliage);
    }),
  ]);
}
