import {
  type Cladding,
  createPolygonalPlan,
  drawCladding,
  drawRevolved,
  drawTiers,
  drawTower,
  LIMESTONE,
} from '../chicago';
import { drawShadowBelow } from '../city/facade';
import { drawRing, drawTicks, INK, ORIGIN } from '../gallery';
import {
  drawBox,
  drawCircle,
  drawDecal,
  drawPanel,
  drawRod,
  drawStroke,
  drawSurface,
  listVisibleWalls,
  mapRange,
  type Stage,
  type Svg,
  toVectors,
  transformStage,
  type Wall,
} from '../kit';

const TERRA_COTTA: Cladding = {
  colour: '#fff4e4',
  glass: '#484070',
  bayM: 2.7,
  storeyM: 3.7,
  glazing: [0.48, 0.58],
  litFraction: 0.2,
};

function drawOrnateWall(wall: Wall, bottom: number, top: number): Svg {
  const { colour } = TERRA_COTTA;
  const finialCount = Math.round(wall.width / 2.7) + 1;
  return [
    drawCladding(wall, bottom, top, TERRA_COTTA),
    drawShadowBelow(wall, [0, top - 3, wall.width, 2]),
    drawBox(wall, [-0.5, top - 1.1, wall.width + 1, 1.1], 0.6, colour),
    mapRange(finialCount, (index, fraction) => {
      const x = fraction * wall.width;
      return drawSurface(
        wall,
        toVectors([
          [x - 0.6, top],
          [x + 0.6, top],
          [x, top + (index % (finialCount - 1) === 0 ? 5 : 2.2)],
        ]),
        colour,
      );
    }),
  ];
}

function drawClockStorey(wall: Wall, bottom: number, top: number): Svg {
  const dial = [
    drawCircle(ORIGIN, 400, '#fffbe0'),
    drawRing(410, INK, 36),
    drawRing(250, INK, 12),
    drawTicks({ radius: 370, length: 100, count: 12 }, INK, 40),
    drawStroke('M-170 110L0 0L190 -270', INK, 44),
  ];
  return [
    drawOrnateWall(wall, bottom, top),
    drawPanel(wall, [1.4, bottom, wall.width - 2.8, top - bottom - 2], TERRA_COTTA.colour),
    drawDecal(wall, [wall.width / 2, (bottom + top) / 2, 0], dial),
  ];
}

function drawLantern(stage: Stage, radius: number, bottom: number, top: number): Svg {
  return [
    listVisibleWalls(stage, createPolygonalPlan(radius, 12)).map((wall) =>
      drawCladding(wall, bottom, top, {
        ...TERRA_COTTA,
        glass: '#c8702c',
        bayM: 4,
        storeyM: 20,
        glazing: [0.5, 0.8],
        litFraction: 0,
      }),
    ),
    drawRevolved(
      stage,
      [
        [radius, top - 1.2],
        [radius + 0.7, top - 0.6],
        [radius + 0.7, top],
      ],
      12,
      TERRA_COTTA.colour,
    ),
  ];
}

export function drawWrigleyBuilding(stage: Stage): Svg {
  const tower = transformStage(stage, [0, 0, -6]);
  const clockTop = 106;
  return [
    drawTiers(
      transformStage(stage, [58, 0, 22]),
      [
        [46, 36, 18],
        [45, 35, 58],
        [44, 34, 70],
        [18, 18, 86],
      ],
      drawOrnateWall,
    ),
    [12, 50].map((y) =>
      drawCladding({ ...transformStage(stage, [22, 0, 6]), width: 14 }, y, y + 4, TERRA_COTTA),
    ),
    drawRevolved(
      tower,
      [
        [2.8, 127],
        [1.6, 130],
        [0.4, 132],
        [0.1, 138],
      ],
      12,
      TERRA_COTTA.colour,
    ),
    drawLantern(tower, 2.8, 118, 127),
    drawLantern(tower, 5, clockTop, 119),
    drawTiers(
      tower,
      [
        [17, 17, 80],
        [16, 16, 92],
        [14, 14, clockTop],
      ],
      (wall, bottom, top) =>
        (top === clockTop ? drawClockStorey : drawOrnateWall)(wall, bottom, top),
    ),
    drawTiers(
      stage,
      [
        [50, 32, 18],
        [49, 31, 56],
        [48, 30, 67],
      ],
      drawOrnateWall,
    ),
  ];
}

/** A Gothic shaft under an octagonal crown with flying buttresses. */
export function drawTribuneTower(stage: Stage): Svg {
  const cladding: Cladding = { ...LIMESTONE, glazing: [0.45, 0.8] };
  return [
    listVisibleWalls(stage, createPolygonalPlan(9, 8)).map((wall) => [
      drawCladding(wall, 100, 138, { ...cladding, storeyM: 13 }),
      [0, wall.width / 2, wall.width].map((x) =>
        drawRod(
          wall,
          [
            [x, 130, 0],
            [x, 141, 0],
          ],
          0.9,
          cladding.colour,
        ),
      ),
    ]),
    createPolygonalPlan(15.5, 8)
      .filter(([, z]) => z < 8)
      .map(([x, z]) => [
        drawRod(
          stage,
          [
            [x, 100, z],
            [x, 122, z],
            [x * 0.6, 126, z * 0.6],
          ],
          2,
          '#f0d8b8',
        ),
        drawRod(
          stage,
          [
            [x, 122, z],
            [x, 128, z],
          ],
          0.8,
          '#f0d8b8',
        ),
      ]),
    drawTower(stage, [[31, 31, 104]], cladding),
  ];
}
