import {
  AMBER,
  createArc,
  createArch,
  drawBox,
  drawCircle,
  drawDecal,
  drawExtrusion,
  drawFace,
  drawGlow,
  drawRod,
  drawSurface,
  drawText,
  drawUnlitPanel,
  drawUnlitRod,
  getCorners,
  LAMPLIGHT,
  listVisibleWalls,
  mapRange,
  mixColours,
  type Point,
  type Rectangle,
  type Stage,
  type Svg,
  toVectors,
  transformStage,
  type Wall,
  drawClipped,
  drawPanel,
} from '../kit';
import { createLitGlass, drawDentils, drawShadowBelow, type PaintScheme } from './facade';
import { drawSunburst } from './roofs';
import { SIGN_FONT } from './signs';

export type Theatre = {
  name: string;
  /** Two lines on the marquee. */
  programme: readonly [string, string];
  paint: PaintScheme;
  neon: string;
  /** The right half of the roofline, from the outer edge to the middle. */
  parapet: readonly Point[];
  windows: readonly Rectangle[];
};

export const THEATRE_HALF_WIDTH_M = 8.5;
const NEON_CORE = '#fff3e6';

function drawMullionedWindow(stage: Stage, rectangle: Rectangle, paint: PaintScheme): Svg {
  const [left, bottom, width, height] = rectangle;
  const glass = drawFace(stage, toVectors(createArch(rectangle), -0.2), createLitGlass());
  const springing: Point = [left + width / 2, bottom + height - width / 2];
  return [
    drawExtrusion(
      stage,
      createArch([left - 0.35, bottom - 0.3, width + 0.7, height + 0.65]),
      0.2,
      paint.trim,
    ),
    createArc(springing, width / 2 + 0.55, width / 2 + 0.55, 15).map(([x, y]) =>
      drawBox(stage, [x - 0.1, y - 0.1, 0.2, 0.2], 0.15, paint.accent),
    ),
    glass,
    drawClipped(
      [
        drawDentils(transformStage(stage, [0, 0, -0.2]), rectangle, 0.6, 0.01, paint.accent),
        mapRange(Math.ceil(height / 0.7), (row) =>
          drawPanel(stage, [left, bottom + row * 0.7, width, 0.08], paint.accent, -0.2),
        ),
      ],
      glass,
    ),
  ];
}

function drawPilaster(stage: Stage, x: number, paint: PaintScheme): Svg {
  return [
    drawBox(stage, [x - 0.4, 0, 0.8, 12], 0.35, paint.trim),
    mapRange(14, (index) =>
      drawPanel(stage, [x - 0.2, 4.6 + index * 0.5, 0.4, 0.32], paint.wall, -0.35),
    ),
    drawBox(stage, [x - 0.6, 11.8, 1.2, 0.35], 0.55, paint.trim),
    drawExtrusion(
      stage,
      [
        [x - 0.2, 12.15],
        [x + 0.2, 12.15],
        [x + 0.38, 12.8],
        [x, 14.1],
        [x - 0.38, 12.8],
      ],
      0.3,
      paint.trim,
    ),
  ];
}

function drawLobby(stage: Stage, { paint, neon }: Theatre): Svg {
  return [
    drawUnlitPanel(stage, [-4.2, 0, 8.4, 3.6], createLitGlass()),
    mapRange(8, (index) => [
      drawUnlitPanel(stage, [index - 3.95, 0, 0.9, 2.4], '#8a3a30'),
      drawUnlitPanel(stage, [index - 3.8, 0.7, 0.6, 1.5], LAMPLIGHT),
    ]),
    [-7, 5.6].map((left) => [
      drawBox(stage, [left - 0.12, 0.9, 1.64, 2.24], 0.1, paint.accent),
      drawUnlitPanel(stage, [left, 1, 1.4, 2], LAMPLIGHT, -0.1),
      drawUnlitPanel(stage, [left + 0.1, 1.45, 1.2, 1.45], '#35246b', -0.1),
      drawDecal(stage, [left + 0.7, 2.2, -0.1], drawCircle([0, 0], 40, neon)),
    ]),
  ];
}

function drawMarqueeSide(wall: Wall, { programme, neon }: Theatre): Svg {
  const { width } = wall;
  return [
    drawDecal(wall, [width / 2, 4, 0], drawGlow([0, 0], width * 90, 330, AMBER, 0.55)),
    drawUnlitPanel(wall, [0, 3.4, width, 2.2], mixColours(neon, '#2a0f35', 0.6)),
    drawUnlitPanel(wall, [0.25, 3.85, width - 0.5, 1.3], '#fff0cc'),
    programme.map((line, index) =>
      drawDecal(
        wall,
        [width / 2, 4.6 - index * 0.56, 0],
        drawText(line, [0, 0], 44, '#3a1838', SIGN_FONT),
      ),
    ),
    [5.35, 5.55].map((y) =>
      drawUnlitRod(
        wall,
        [
          [0, y, 0],
          [width, y, 0],
        ],
        0.08,
        neon,
      ),
    ),
    mapRange(Math.round(width / 0.3), (_, fraction) =>
      drawDecal(wall, [fraction * width, 3.6, 0], drawCircle([0, 0], 7, NEON_CORE)),
    ),
  ];
}

/** The vertical neon sign, which stands out from the facade at an angle. */
function drawBladeSign(stage: Stage, { name, neon }: Theatre): Svg {
  const height = name.length * 1.45 + 0.9;
  const outline = createArch([0.15, 6.35, 1.7, height + 0.3]);
  return [
    drawDecal(stage, [1, 6.2 + height / 2, 0], drawGlow([0, 0], 520, height * 90, neon, 0.65)),
    drawFace(
      stage,
      toVectors(createArch([0, 6.2, 2, height + 0.6])),
      mixColours(neon, '#2a0f35', 0.5),
    ),
    drawUnlitRod(stage, toVectors([...outline, ...outline.slice(0, 1)]), 0.08, LAMPLIGHT),
    [...name].map((letter, index) =>
      drawDecal(
        stage,
        [1, 4.5 + height - index * 1.45, 0],
        [
          drawText(letter, [0, 0], 145, neon, {
            ...SIGN_FONT,
            stroke: neon,
            'stroke-width': 16,
            'stroke-linejoin': 'round',
          }),
          drawText(letter, [0, 0], 145, NEON_CORE, SIGN_FONT),
        ],
      ),
    ),
  ];
}

/** A 1920s cinema centred on the stage's origin, for a camera to its left. */
export function drawTheatre(stage: Stage, theatre: Theatre): Svg {
  const { paint, parapet } = theatre;
  const half = THEATRE_HALF_WIDTH_M;
  const roofline = [...parapet, ...parapet.map(([x, y]): Point => [-x, y]).reverse()];
  const marqueePlan: Point[] = [
    [-5.2, 0],
    [-0.3, -3],
    [4.6, -1.6],
  ];
  return [
    drawPanel(transformStage(stage, [-half, 0, 20], -90), [0, 0, 20, 12], paint.wall),
    drawSurface(stage, toVectors([[-half, 0], [half, 0], ...roofline]), paint.wall),
    drawRod(stage, toVectors(roofline.map(([x, y]) => [x * 0.97, y - 0.5])), 0.16, paint.accent),
    drawRod(stage, toVectors(roofline), 0.42, paint.trim),
    drawSunburst(stage, [0, 13], 1.1, paint.accent),
    [-half, 4.6].map((left) => [
      drawShadowBelow(stage, [left, 10.2, 3.9, 1]),
      drawDentils(stage, [left, 10.85, 3.9, 0.35], 0.35, 0.2, paint.trim),
      drawExtrusion(stage, getCorners([left, 11.2, 3.9, 0.2]), 0.3, paint.trim),
      drawMullionedWindow(stage, [left + 1.35, 6.4, 1.2, 2.8], paint),
    ]),
    theatre.windows.map((rectangle) => drawMullionedWindow(stage, rectangle, paint)),
    drawLobby(stage, theatre),
    [8.1, 4.6, -4.6, -8.1].map((x) => drawPilaster(stage, x, paint)),
    drawFace(
      stage,
      [
        [-5.2, 3.4, 0],
        [-0.3, 3.4, -3],
        [4.6, 3.4, -1.6],
        [4.6, 3.4, 0],
      ],
      AMBER,
    ),
    listVisibleWalls(stage, marqueePlan).map((wall) => drawMarqueeSide(wall, theatre)),
    drawBladeSign(transformStage(stage, [5, 0, -0.5], -48), theatre),
  ];
}
