import {
  createArc,
  drawClipped,
  drawDecal,
  drawExtrusion,
  drawFace,
  drawRod,
  drawStroke,
  drawSurface,
  interpolateValue,
  listRevolvedFaces,
  mapRange,
  mixColours,
  type Point,
  SHADOW_VIOLET,
  SILHOUETTE,
  type Stage,
  type Svg,
  toVectors,
  transformStage,
  type Wall,
  drawBox,
} from '../kit';
import { drawDentils, drawWindow, type FacadeStyle } from './facade';

const RIDGE_RISE_PER_WIDTH = 0.6;
const SLATE = '#5a5478';
const SLATE_JOINT = '#3c3760';
const GOLD_LEAF = '#ffcf6b';

export function drawSunburst(stage: Stage, [x, y]: Point, radius: number, background: string): Svg {
  return [
    drawSurface(stage, toVectors(createArc([x, y], radius, radius)), background),
    createArc([x, y], radius * 0.88, radius * 0.88, 9).map((tip) =>
      drawRod(stage, toVectors([[x, y], tip]), radius * 0.08, GOLD_LEAF),
    ),
  ];
}

function drawShingles(wall: Wall, bottom: number, height: number): Svg {
  const scallop = drawStroke('M0 0q15 26 30 0', SHADOW_VIOLET, 3, { opacity: 0.35 });
  return mapRange(Math.ceil(height / 0.24), (row) =>
    mapRange(Math.ceil(wall.width / 0.3), (column) =>
      drawDecal(wall, [column * 0.3 - (row % 2) * 0.15, bottom + row * 0.24, 0], scallop),
    ),
  );
}

export function drawPitchedRoof(wall: Wall, eaves: number, depth: number): Svg {
  const { width } = wall;
  const middle = width / 2;
  const ridge = eaves + width * RIDGE_RISE_PER_WIDTH;
  const edges = wall.eye[0] > middle ? [-0.3, width + 0.3] : [width + 0.3, -0.3];
  return [
    drawBox(transformStage(wall, [0, 0, 5.5]), [middle - 0.3, ridge - 1, 0.6, 2.1], 0.9, '#a5594f'),
    edges.map((edge) => [
      drawSurface(
        wall,
        [
          [edge, eaves, 0],
          [edge, eaves, depth],
          [middle, ridge, depth],
          [middle, ridge, 0],
        ],
        SLATE,
      ),
      mapRange(16, (_, fraction) => {
        const [x, y] = [
          interpolateValue(edge, middle, fraction),
          interpolateValue(eaves, ridge, fraction),
        ];
        return drawRod(
          wall,
          [
            [x, y, 0],
            [x, y, depth],
          ],
          0.04,
          SLATE_JOINT,
        );
      }),
    ]),
  ];
}

export function drawGable(wall: Wall, eaves: number, style: FacadeStyle): Svg {
  const { width } = wall;
  const { paint, random } = style;
  const middle = width / 2;
  const ridge = eaves + width * RIDGE_RISE_PER_WIDTH;
  const triangle = toVectors([
    [-0.2, eaves],
    [width + 0.2, eaves],
    [middle, ridge],
  ]);
  const createChevron = (inset: number, thickness: number): Point[] => [
    [width + 0.45 - inset, eaves],
    [middle, ridge + 0.35 - inset * 1.15],
    [inset - 0.45, eaves],
    [inset + thickness - 0.45, eaves],
    [middle, ridge + 0.35 - (inset + thickness) * 1.15],
    [width + 0.45 - inset - thickness, eaves],
  ];
  const windowLefts = random.pickItem([[-0.35], [-0.85, 0.15], [-0.85, 0.15]]);
  return [
    drawSurface(wall, triangle, mixColours(paint.wall, paint.accent, 0.15)),
    drawClipped(drawShingles(wall, eaves, ridge - eaves), drawFace(wall, triangle, SILHOUETTE)),
    drawFace(wall, toVectors(createChevron(0.3, 0.55)), SHADOW_VIOLET, { opacity: 0.35 }),
    windowLefts.map((left) =>
      drawWindow(wall, [middle + left, eaves + 0.65, 0.7, 1.2], {
        ...style,
        arched: windowLefts.length === 1,
      }),
    ),
    drawSunburst(wall, [middle, ridge - 1.8], 0.85, paint.accent),
    drawBox(wall, [middle - 1.6, ridge - 1.95, 3.2, 0.14], 0.2, paint.trim),
    drawExtrusion(wall, createChevron(0, 0.48), 0.4, paint.trim),
    drawSurface(wall, toVectors(createChevron(0.18, 0.12), -0.4), paint.accent),
    drawDentils(wall, [0, eaves - 0.25, width, 0.25], 0.45, 0.25, paint.trim),
    drawBox(wall, [-0.45, eaves - 0.05, width + 0.9, 0.22], 0.45, paint.trim),
    drawRod(
      wall,
      [
        [middle, ridge + 0.2, -0.3],
        [middle, ridge + 1, -0.3],
      ],
      0.08,
      paint.trim,
    ),
  ];
}

/** One slope of a mansard roof, with dormers and iron cresting. */
export function drawMansard(wall: Wall, eaves: number, style: FacadeStyle): Svg {
  const top = eaves + 3.2;
  const dormerCount = Math.round(wall.width / 3.6);
  return [
    drawSurface(
      wall,
      [
        [0, eaves, 0],
        [wall.width, eaves, 0],
        [wall.width - 1, top, 1],
        [1, top, 1],
      ],
      SLATE,
    ),
    mapRange(13, (_, inset) => {
      const y = interpolateValue(eaves, top, inset);
      return drawRod(
        wall,
        [
          [inset, y, inset],
          [wall.width - inset, y, inset],
        ],
        0.04,
        SLATE_JOINT,
      );
    }),
    drawDentils(
      transformStage(wall, [0, 0, 1]),
      [1, top, wall.width - 2, 0.6],
      0.36,
      0.01,
      SILHOUETTE,
    ),
    drawRod(
      wall,
      [
        [0.9, top, 0.9],
        [wall.width - 0.9, top, 0.9],
      ],
      0.24,
      style.paint.trim,
    ),
    mapRange(dormerCount, (index) => {
      const x = ((index + 0.5) * wall.width) / dormerCount;
      return [
        drawExtrusion(
          transformStage(wall, [0, 0, 0.7]),
          [[x - 0.8, eaves], [x + 0.8, eaves], ...createArc([x, eaves + 2.2], 0.85, 0.6)],
          0.7,
          style.paint.trim,
        ),
        drawWindow(wall, [x - 0.45, eaves + 0.6, 0.9, 1.5], { ...style, arched: true }),
      ];
    }),
  ];
}

/** A pointed roof with a finial, centred on the stage's origin. */
export function drawSpire(stage: Stage, radius: number, height: number, sideCount: number): Svg {
  const profile = mapRange(10, (_, fraction): Point => [
    0.03 + radius * (1 - fraction) ** 1.25,
    height * fraction,
  ]);
  return [
    drawRod(
      stage,
      [
        [0, height - 0.2, 0],
        [0, height + 1.3, 0],
      ],
      0.08,
      GOLD_LEAF,
    ),
    listRevolvedFaces(stage, profile, sideCount).map((face) => [
      drawSurface(stage, face, '#7d7098'),
      drawRod(stage, face, 0.03, SLATE_JOINT),
    ]),
  ];
}
