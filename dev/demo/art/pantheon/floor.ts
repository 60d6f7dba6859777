import {
  createRandom,
  drawLine,
  mapRange,
  mixColours,
  type Random,
  rotateAboutY,
  type Stage,
  type Svg,
  transformStage,
  type Vector,
} from '../kit';
import { MARBLE } from './column';
import { drawFacet, isNearView, RADIUS_M } from './dome';
import { PORPHYRY, YELLOW_MARBLE } from './drum';

const PITCH_M = 3.9;
const GRANITE = '#5c6a84';

function createSquare(side: number): Vector[] {
  return mapRange(4, (index) => rotateAboutY([side / 2, 0, side / 2], index * 90));
}

function drawVeins(slab: Stage, random: Random): Svg {
  return mapRange(26, (index) => {
    const [x, z] = [random.getNumber(-1.9, 1.2), random.getNumber(-1.9, 1.3)];
    const points = mapRange(6, (step) =>
      slab.project([
        x + step * 0.14 + random.getNumber(-0.06, 0.06),
        0,
        z + step * 0.11 + random.getNumber(-0.08, 0.08),
      ]),
    );
    return drawLine(
      points,
      index % 2 === 0 ? '#4a205026' : '#ffffff24',
      random.getNumber(0.006, 0.03) * slab.getScale([0, 0, 0]),
    );
  });
}

/** Squares and circles of coloured stone, alternating on a white grid. */
export function drawFloor(stage: Stage): Svg {
  const random = createRandom(9);
  return mapRange(13, (row) =>
    mapRange(13, (column) => {
      const centre: Vector = [(column - 6) * PITCH_M, 0, (row - 6) * PITCH_M];
      if (Math.hypot(...centre) > RADIUS_M + 3 || !isNearView(stage, centre)) return '';
      const slab = transformStage(stage, centre);
      const yellow = mixColours(YELLOW_MARBLE, '#e89868', random.getNumber(0, 0.7));
      const disc = mapRange(48, (index) => rotateAboutY([1.22, 0, 0], index * 7.5));
      const inlay =
        (row + column) % 2 === 0
          ? [
              drawFacet(slab, createSquare(3), yellow),
              drawFacet(slab, disc, row % 2 === 0 ? PORPHYRY : GRANITE),
            ]
          : [
              drawFacet(slab, createSquare(3), PORPHYRY),
              drawFacet(slab, createSquare(2.2), '#dcc4cc'),
            ];
      return [
        drawFacet(slab, createSquare(PITCH_M), MARBLE, random.getNumber(0.04, 0.1)),
        inlay,
        drawVeins(slab, random),
      ];
    }),
  );
}
