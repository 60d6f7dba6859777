import { NIGHT } from './colour';
import { createLinearGradient, drawBlurred, drawClipped } from './paint';
import { createRandom } from './random';
import { drawHaze } from './sky';
import { drawGroup, drawRect, HEIGHT, interpolateValue, mapRange, type Svg, WIDTH } from './svg';

/** `subject` mirrored about the line y = `groundY` and smeared vertically. */
export function drawReflection(subject: Svg, groundY: number, opacity: number): string {
  const mirrored = drawGroup(subject, {
    transform: `translate(0 ${2 * groundY}) scale(1 -1)`,
    opacity,
  });
  return drawClipped(drawBlurred(mirrored, 2.5, 9), drawRect([0, groundY], WIDTH, HEIGHT, NIGHT));
}

/** Wet paving from `groundY` to the bottom of the canvas, reflecting `subject`. */
export function drawWetGround(subject: Svg, groundY: number, colour: string, seed: number): Svg {
  const random = createRandom(seed);
  return [
    drawRect(
      [0, groundY],
      WIDTH,
      HEIGHT - groundY,
      createLinearGradient([
        [0, colour],
        [1, NIGHT],
      ]),
    ),
    drawReflection(subject, groundY, 0.5),
    mapRange(700, () => {
      const nearness = random.getNumber(0, 1) ** 2;
      const width = interpolateValue(7, 46, nearness);
      const fill = random.getBoolean(0.4) ? '#ffd9b0' : NIGHT;
      return drawRect(
        [random.getNumber(-20, WIDTH), interpolateValue(groundY, HEIGHT, nearness)],
        width,
        width * 0.16,
        fill,
        { rx: width * 0.08, opacity: random.getNumber(0.04, 0.2) },
      );
    }),
    drawHaze(groundY, HEIGHT, NIGHT, 0.8),
  ];
}
