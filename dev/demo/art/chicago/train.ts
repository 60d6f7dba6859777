import { createLitGlass } from '../city/facade';
import {
  createLinearGradient,
  drawCircle,
  drawRect,
  drawStroke,
  mapRange,
  SILHOUETTE,
  type Svg,
} from '../kit';

/** The side of an elevated-railway car, 1,460 centimetres long, centred on its rail. */
export function drawTrainCar(): Svg {
  const steel = createLinearGradient([
    [0, '#5c5c9c'],
    [0.2, '#c8c0e0'],
    [0.7, '#9888b8'],
    [1, '#d89878'],
  ]);
  return [
    [-560, -400, 400, 560].map((x) => drawCircle([x, -36], 36, SILHOUETTE)),
    drawRect([-760, -90], 1520, 50, SILHOUETTE),
    drawRect([-730, -360], 1460, 280, steel, { rx: 40 }),
    mapRange(5, (index) => drawStroke(`M-720 ${-100 - index * 18}H720`, '#4a4078', 4)),
    [-680, -550, -230, -110, 10, 130, 450, 580].map((x) =>
      drawRect([x, -295], 100, 95, createLitGlass(), { rx: 14 }),
    ),
    [-400, -335, 285, 350].map((x) => drawRect([x, -295], 50, 150, createLitGlass(), { rx: 14 })),
  ];
}
