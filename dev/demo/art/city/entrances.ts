import {
  AMBER,
  createArch,
  drawBox,
  drawCircle,
  drawDecal,
  drawExtrusion,
  drawFace,
  drawGlow,
  drawPanel,
  drawRod,
  drawSurface,
  drawText,
  drawUnlitPanel,
  LAMPLIGHT,
  mapRange,
  mixColours,
  type Stage,
  type Svg,
  toVectors,
  transformStage,
  type Vector,
  type Wall,
} from '../kit';
import { createLitGlass, type FacadeStyle, type PaintScheme } from './facade';
import { drawSunburst } from './roofs';

const RISER_M = 0.2;
const TREAD_M = 0.27;
const GOODS_COLOURS = ['#c23b5a', '#27808a', '#6b3fa0', '#d9692b', '#50284f'];

/** A flight that descends towards -z from a landing `height` metres up, with both handrails. */
function drawStairs(stage: Stage, width: number, height: number, railColour: string): Svg {
  const stepCount = Math.round(height / RISER_M);
  const getNosing = (x: number, index: number, lift = 0): Vector => [
    x,
    height - index * RISER_M + lift,
    -(index + 1) * TREAD_M,
  ];
  const drawRailing = (x: number): Svg => [
    mapRange(stepCount, (index) =>
      drawRod(stage, [getNosing(x, index), getNosing(x, index, 0.9)], 0.06, railColour),
    ),
    drawRod(stage, [getNosing(x, 0, 0.9), getNosing(x, stepCount, 0.9)], 0.11, railColour),
    drawRod(stage, [getNosing(x, stepCount), getNosing(x, stepCount, 1.15)], 0.19, railColour),
  ];
  return [
    mapRange(stepCount, (index) => {
      const step = transformStage(stage, [0, 0, -index * TREAD_M]);
      const top = height - index * RISER_M;
      return [
        drawBox(step, [0, 0, width, top], TREAD_M, '#9a8794'),
        drawUnlitPanel(
          step,
          [0, top - 0.05, width, 0.05],
          mixColours('#ffc880', '#8a6a98', index / stepCount),
          -TREAD_M,
        ),
      ];
    }),
    [0, width].map(drawRailing),
  ];
}

/** A columned porch, 2 m wide, whose floor is `floor` metres above the pavement. */
export function drawPorch(stage: Stage, floor: number, paint: PaintScheme, houseNumber = ''): Svg {
  const front = transformStage(stage, [0, 0, -0.9]);
  return [
    drawFace(stage, toVectors(createArch([0.25, floor, 1.5, 2.9])), createLitGlass()),
    drawUnlitPanel(stage, [0.5, floor, 1, 2.05], '#7a3430'),
    drawUnlitPanel(stage, [0.68, floor + 0.95, 0.64, 0.9], LAMPLIGHT),
    drawUnlitPanel(stage, [0.68, floor + 0.2, 0.64, 0.55], '#5c2429'),
    drawDecal(
      stage,
      [1, floor + 2.2, 0],
      drawText(houseNumber, [0, 0], 36, '#5c2429', { 'font-weight': 'bold' }),
    ),
    drawBox(stage, [0, 0, 2, floor], 0.9, paint.wall),
    [0.1, 1.9].map((x) =>
      drawRod(
        front,
        [
          [x, floor, 0],
          [x, floor + 2.9, 0],
        ],
        0.19,
        paint.trim,
      ),
    ),
    drawExtrusion(
      stage,
      [
        [-0.2, floor + 2.9],
        [2.2, floor + 2.9],
        [2.25, floor + 3.2],
        [1, floor + 4],
        [-0.25, floor + 3.2],
      ],
      0.9,
      paint.trim,
    ),
    drawSunburst(front, [1, floor + 3.15], 0.58, paint.accent),
    drawDecal(front, [1, floor + 1.7, 0], drawGlow([0, 0], 230, 270, AMBER, 0.4)),
    drawStairs(front, 2, floor, paint.trim),
  ];
}

export function drawGarageDoor(wall: Wall, paint: PaintScheme): Svg {
  const pitch = (wall.width - 0.4) / 3;
  return [
    drawPanel(wall, [0.12, 0, wall.width - 0.24, 2], mixColours(paint.trim, paint.wall, 0.4)),
    mapRange(3, (column) =>
      mapRange(3, (row) =>
        drawPanel(
          wall,
          [0.26 + column * pitch, 0.15 + row * 0.6, pitch - 0.12, 0.48],
          row === 2 ? '#39336b' : paint.wall,
        ),
      ),
    ),
  ];
}

function drawAwning(wall: Wall, paint: PaintScheme): Svg {
  const stripeCount = Math.round(wall.width / 0.35);
  const stripeWidth = wall.width / stripeCount;
  return mapRange(stripeCount, (index) => {
    const [left, right] = [index * stripeWidth, (index + 1) * stripeWidth];
    const colour = index % 2 === 0 ? paint.accent : paint.trim;
    return [
      drawSurface(
        wall,
        [
          [left, 2.65, -1.1],
          [right, 2.65, -1.1],
          [right, 3.15, 0],
          [left, 3.15, 0],
        ],
        colour,
      ),
      drawUnlitPanel(wall, [left, 2.47, stripeWidth, 0.19], mixColours(colour, AMBER, 0.3), -1.1),
    ];
  });
}

/** A lit shop window under an awning and a signboard, 4 m tall in all. */
export function drawShopfront(wall: Wall, name: string, { paint, random }: FacadeStyle): Svg {
  const { width } = wall;
  const paneCount = Math.round(width / 1.8);
  const paneWidth = (width - 0.5) / paneCount;
  const lettering = drawText(name, [0, 0], 50, '#fff0c8', {
    'font-weight': 'bold',
    'letter-spacing': 7,
  });
  return [
    drawPanel(wall, [0, 0, width, 4], paint.accent),
    mapRange(paneCount, (index) => {
      const left = 0.32 + index * paneWidth;
      const isDoor = index === 1;
      return [
        drawUnlitPanel(
          wall,
          isDoor ? [left + 0.25, 0.15, paneWidth - 0.64, 2.6] : [left, 0.6, paneWidth - 0.14, 2.3],
          createLitGlass(),
        ),
        mapRange(isDoor ? 0 : 2, (shelf) => [
          drawUnlitPanel(wall, [left, 0.66 + shelf * 0.7, paneWidth - 0.14, 0.04], '#8a4a35'),
          mapRange(5, (item) =>
            drawUnlitPanel(
              wall,
              [
                left + 0.08 + (item * (paneWidth - 0.24)) / 5,
                0.7 + shelf * 0.7,
                random.getNumber(0.13, 0.26),
                random.getNumber(0.2, 0.48),
              ],
              `${random.pickItem(GOODS_COLOURS)}c0`,
            ),
          ),
        ]),
        drawDecal(wall, [left + paneWidth / 2, 2.2, 0], drawCircle([0, 0], 10, '#fffbe8')),
      ];
    }),
    drawDecal(wall, [width / 2, 1.3, 0], drawGlow([0, 0], width * 75, 260, AMBER, 0.35)),
    drawAwning(wall, paint),
    drawBox(wall, [0.1, 3.15, width - 0.2, 0.85], 0.95, mixColours(paint.accent, '#1a1240', 0.55)),
    drawDecal(wall, [width / 2, 3.39, -0.95], lettering),
  ];
}
