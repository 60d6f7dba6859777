import {
  AMBER,
  createLinearGradient,
  createRandom,
  drawAt,
  drawCircle,
  drawEllipse,
  drawFoliage,
  drawGlow,
  drawPath,
  drawPolygon,
  drawStroke,
  drawTree,
  type Foliage,
  HEIGHT,
  interpolateValue,
  mapRange,
  mixColours,
  NIGHT,
  type Point,
  SILHOUETTE,
  type Svg,
  WIDTH,
} from '../kit';

export const DARK_FOLIAGE: Foliage = { shadow: '#0b1030', light: '#35566a' };
export const GOLDEN_FOLIAGE: Foliage = { shadow: '#161a3e', light: '#a09a52' };
export const CLOTHES = ['#e8566c', '#4558b0', '#e39a3c', '#2f97a0', '#8a5fd0', '#e6d8e8'];

/** Grass from a gently domed edge, between `leftY` and `rightY`, to the bottom of the canvas. */
export function drawLawn(
  leftY: number,
  rightY: number,
  { shadow, light }: Foliage = { shadow: '#0a1430', light: '#4f7a52' },
): Svg {
  const random = createRandom(8);
  const getEdgeY = (fraction: number): number =>
    interpolateValue(leftY, rightY, fraction) - 16 * Math.sin(fraction * Math.PI);
  const edge = mapRange(40, (_, fraction): Point => [fraction * WIDTH, getEdgeY(fraction)]);
  return [
    drawPolygon(
      [...edge, [WIDTH, HEIGHT], [0, HEIGHT]],
      createLinearGradient([
        [0, light],
        [0.45, mixColours(light, shadow, 0.55)],
        [1, shadow],
      ]),
    ),
    mapRange(3600, (_, order) => {
      const [fraction, nearness] = [random.getNumber(0, 1), order ** 1.6];
      const length = interpolateValue(2.5, 15, nearness) * random.getNumber(0.6, 1.3);
      const colour = mixColours(
        mixColours(light, AMBER, 0.2),
        shadow,
        nearness * 0.8 + random.getNumber(0, 0.45),
      );
      const root = `M${fraction * WIDTH} ${interpolateValue(getEdgeY(fraction) + 1, HEIGHT + 8, nearness)}`;
      return drawStroke(
        `${root}q0 ${-length / 2} ${length * random.getNumber(-0.4, 0.5)} ${-length}`,
        colour,
        0.7 + nearness,
      );
    }),
  ];
}

/** An unbroken line of trees and undergrowth across the canvas. */
export function drawWoods(baseY: number, height: number, foliage: Foliage, seed: number): Svg {
  const random = createRandom(seed);
  return [
    mapRange(11, (index, fraction) =>
      drawTree({
        base: [fraction * WIDTH + random.getNumber(-40, 40), baseY],
        height: height * random.getNumber(0.65, 1.1),
        seed: seed + index,
        species: random.pickItem(['cypress', 'eucalyptus', 'broadleaf'] as const),
        foliage,
      }),
    ),
    mapRange(26, (_, fraction) =>
      drawFoliage(random, [fraction * WIDTH, baseY - 14], 48, random.getNumber(26, 56), foliage),
    ),
  ];
}

export function drawFlowerBed(
  [x, y]: Point,
  radiusX: number,
  radiusY: number,
  colours: readonly string[],
): Svg {
  const random = createRandom(Math.round(Math.abs(x) + y));
  return [
    drawEllipse([x, y + 2], radiusX * 1.03, radiusY * 1.15, '#10233a'),
    mapRange(Math.round(radiusX * 4), () => {
      const [angle, distance] = [
        random.getNumber(0, 2 * Math.PI),
        Math.sqrt(random.getNumber(0, 1)),
      ];
      const ringColour = colours[Math.floor(distance * colours.length)] ?? AMBER;
      const centre: Point = [
        x + Math.cos(angle) * distance * radiusX,
        y + Math.sin(angle) * distance * radiusY - random.getNumber(0, 5),
      ];
      return drawCircle(
        centre,
        random.getNumber(0.8, 1.6) + radiusY / 22,
        mixColours(ringColour, '#2c1d58', random.getNumber(0, 0.55)),
      );
    }),
  ];
}

/** Someone sitting on the ground, seen from behind. */
export function drawSittingPerson(
  base: Point,
  height: number,
  colour: string,
  hasHat = false,
): string {
  const fill = createLinearGradient(
    [
      [0, mixColours(colour, AMBER, 0.3)],
      [0.3, colour],
      [1, mixColours(colour, SILHOUETTE, 0.75)],
    ],
    [0, 0],
    [0.8, 1],
  );
  return drawAt(base, height / 100, [
    drawEllipse([4, 0], 48, 7, NIGHT, { opacity: 0.5 }),
    drawStroke('M5 -10L33 -36L46 -5', SILHOUETTE, 14),
    drawStroke('M1 -82V-68', SILHOUETTE, 10),
    drawPath('M-22 0Q-25 -34 -19 -64Q0 -78 19 -64Q22 -30 21 0Q0 5 -22 0Z', fill),
    drawStroke('M-17 -60L-30 -32L-35 -4M17 -60L32 -42', mixColours(colour, SILHOUETTE, 0.4), 9),
    drawEllipse([1, -87], 11, 13, SILHOUETTE),
    hasHat
      ? drawPath('M-21 -90Q-12 -95 -10 -96Q-10 -108 1 -108T12 -96Q14 -95 23 -90Z', SILHOUETTE)
      : '',
  ]);
}

/** Two people on a blanket, with a lantern. */
export function drawPicnic(base: Point, height: number, seed: number): string {
  const random = createRandom(seed);
  return drawAt(base, height / 100, [
    drawGlow([60, 0], 260, 60, AMBER, 0.5),
    drawPath(
      'M-125 18L-85 -16H115L150 18Z',
      mixColours(random.pickItem(CLOTHES), SILHOUETTE, 0.35),
    ),
    drawStroke('M-108 6H134M-95 -6H122', '#ffe8c8', 2, { opacity: 0.4 }),
    drawSittingPerson([-45, 4], 100, random.pickItem(CLOTHES)),
    drawSittingPerson([22, 6], 92, random.pickItem(CLOTHES)),
    drawGlow([102, -10], 70, 70, AMBER, 0.8),
    drawEllipse([102, -8], 7, 11, '#fff3d1'),
  ]);
}

/** A footpath that winds from `farEnd` to the bottom of the canvas, where it is `width` wide. */
export function drawFootpath([x, y]: Point, width: number, bend: number): string {
  const listEdgePoints = (side: number): Point[] =>
    mapRange(40, (_, nearness) => [
      x +
        bend * Math.sin(nearness * 4.2) * (0.3 + nearness) +
        (side * interpolateValue(width * 0.06, width, nearness)) / 2,
      interpolateValue(y, HEIGHT + 5, nearness),
    ]);
  const gravel = createLinearGradient([
    [0, '#f0b088'],
    [0.35, '#96648a'],
    [1, '#2a2250'],
  ]);
  return drawPolygon([...listEdgePoints(-1), ...listEdgePoints(1).reverse()], gravel, {
    stroke: '#e0a58a40',
    'stroke-width': 2,
  });
}

/** `foliage` as seen through haze of colour `haze`. */
export function fadeFoliage({ shadow, light }: Foliage, haze: string, fraction: number): Foliage {
  return { shadow: mixColours(shadow, haze, fraction), light: mixColours(light, haze, fraction) };
}
