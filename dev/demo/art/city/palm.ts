import {
  createRandom,
  drawAt,
  drawPath,
  drawStroke,
  type Foliage,
  interpolateValue,
  mapRange,
  mixColours,
  type Point,
} from '../kit';

const CROWN_Y = -74;

function drawFrond(angle: number, length: number, colour: string): string {
  const leaflets = mapRange(26, (_, fraction) => {
    const x = Math.sin(angle) * length * fraction;
    const y = CROWN_Y - Math.cos(angle) * length * fraction + 10 * fraction ** 2;
    const size = 0.6 + 2.4 * Math.sin(fraction * 2.8);
    return [-0.7, 0, 0.7].map(
      (spread) =>
        `M${x} ${y}l${Math.sin(angle + spread) * size} ${(fraction * 0.6 - Math.cos(angle + spread)) * size}`,
    );
  });
  return drawStroke(leaflets.flat().join(''), colour, 0.34);
}

/** A Canary Island date palm. */
export function drawPalm(base: Point, height: number, { shadow, light }: Foliage): string {
  const random = createRandom(Math.round(height));
  return drawAt(base, height / 100, [
    drawPath('M-3.4 0Q-2 -8 -2.2 -64Q-5 -70 -2 -75H2Q5 -70 2.2 -64Q2 -8 3.4 0Z', shadow),
    mapRange(34, (index) =>
      drawStroke(`M-2 ${-3 - index * 2}l2.2 0.7`, light, 0.5, { opacity: 0.45 }),
    ),
    mapRange(32, (index, fraction) => {
      const angle =
        (index % 2 === 0 ? 1 : -1) * interpolateValue(2.1, 0, fraction) +
        random.getNumber(-0.1, 0.1);
      return drawFrond(
        angle,
        random.getNumber(24, 33),
        mixColours(shadow, light, fraction * random.getNumber(0.3, 1.2)),
      );
    }),
  ]);
}
