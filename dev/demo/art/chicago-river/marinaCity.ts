import { createPolygonalPlan, drawRevolved } from '../chicago';
import {
  createRandom,
  drawPanel,
  drawSurface,
  drawUnlitPanel,
  listPairs,
  listVisibleWalls,
  mapRange,
  type Point,
  type Random,
  rotateAboutY,
  type Stage,
  type Svg,
  type Vector,
} from '../kit';

const CONCRETE = '#f8e8d8';
const PETAL_COUNT = 16;
const STOREY_M = 2.8;
const PARKING_FLOOR_COUNT = 19;
const APARTMENT_FLOOR_COUNT = 40;
const APARTMENTS_BOTTOM_M = 61;
const CAR_COLOURS = ['#ff5060', '#ffffff', '#48a8e8', '#ffd060', '#303050'];

const SCALLOPED_PLAN = mapRange(PETAL_COUNT * 6 + 1, (index, fraction): Point => {
  const bulge = Math.sin(((index % 6) / 6) * Math.PI) ** 0.6;
  const [x, , z] = rotateAboutY([0, 0, -(17.4 + 3.8 * bulge)], fraction * 360 + 180 / PETAL_COUNT);
  return [x, z];
});

/** A floor slab seen from below: its soffit, then the near half of its edge. */
function drawSlab(stage: Stage, plan: readonly Point[], y: number, thickness: number): Svg {
  const nearEdges = listPairs(plan).filter(([[x, z]]) => x * stage.eye[0] + z * stage.eye[2] > 0);
  return [
    drawSurface(
      stage,
      plan.map(([x, z]): Vector => [x, y, z]),
      '#b890a0',
    ),
    nearEdges.map(([[fromX, fromZ], [toX, toZ]]) =>
      drawSurface(
        stage,
        [
          [fromX, y, fromZ],
          [toX, y, toZ],
          [toX, y + thickness, toZ],
          [fromX, y + thickness, fromZ],
        ],
        CONCRETE,
      ),
    ),
  ];
}

function drawApartmentFloor(stage: Stage, y: number, random: Random): Svg {
  return [
    listVisibleWalls(stage, createPolygonalPlan(17.2, PETAL_COUNT)).map((wall) => [
      drawUnlitPanel(
        wall,
        [0, y, wall.width, STOREY_M],
        random.getBoolean(0.34) ? random.pickItem(['#ffd27d', '#ffb454']) : '#241c4c',
      ),
      drawPanel(wall, [-0.4, y, 0.8, STOREY_M], CONCRETE),
    ]),
    drawSlab(stage, SCALLOPED_PLAN, y, 0.85),
  ];
}

function drawParkingFloor(stage: Stage, y: number, random: Random): Svg {
  return [
    listVisibleWalls(stage, createPolygonalPlan(18.6, PETAL_COUNT)).map((wall) => [
      drawUnlitPanel(wall, [0, y, wall.width, STOREY_M], '#54304c'),
      [1.1, 4.2].map((x) => {
        const colour = random.pickItem(CAR_COLOURS);
        return [
          drawPanel(wall, [x, y + 0.7, 2, 0.8], colour),
          drawPanel(wall, [x + 0.3, y + 1.5, 1.4, 0.5], colour),
        ];
      }),
      drawPanel(wall, [-0.4, y, 0.8, STOREY_M], CONCRETE),
    ]),
    drawSlab(stage, createPolygonalPlan(19.4, 48), y, 0.6),
  ];
}

export function drawMarinaTower(stage: Stage, seed: number): Svg {
  const random = createRandom(seed);
  const roofY = APARTMENTS_BOTTOM_M + APARTMENT_FLOOR_COUNT * STOREY_M;
  const rampTopY = PARKING_FLOOR_COUNT * STOREY_M;
  return [
    drawRevolved(
      stage,
      [
        [5.4, roofY],
        [5.4, roofY + 20],
      ],
      24,
      CONCRETE,
    ),
    drawSlab(stage, SCALLOPED_PLAN, roofY, 1.2),
    mapRange(APARTMENT_FLOOR_COUNT, (index) =>
      drawApartmentFloor(stage, roofY - (index + 1) * STOREY_M, random),
    ),
    drawRevolved(
      stage,
      [
        [9, rampTopY],
        [9, APARTMENTS_BOTTOM_M],
      ],
      24,
      '#886078',
    ),
    listVisibleWalls(stage, createPolygonalPlan(17.6, PETAL_COUNT)).map((wall) =>
      drawPanel(wall, [-0.5, rampTopY, 1, APARTMENTS_BOTTOM_M - rampTopY], CONCRETE),
    ),
    drawSlab(stage, createPolygonalPlan(19.4, 48), rampTopY, 0.9),
    mapRange(PARKING_FLOOR_COUNT, (index) =>
      drawParkingFloor(stage, rampTopY - (index + 1) * STOREY_M, random),
    ),
  ];
}
