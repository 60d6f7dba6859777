import {
  type Cladding,
  createPolygonalPlan,
  drawCladding,
  drawRevolved,
  drawTiers,
} from '../chicago';
import { createLitGlass, drawShadowBelow } from '../city/facade';
import {
  drawPanel,
  drawUnlitPanel,
  listVisibleWalls,
  mapRange,
  type Stage,
  type Svg,
  transformStage,
  type Wall,
} from '../kit';

const STONE: Cladding = {
  colour: '#f4d8b0',
  glass: '#483850',
  bayM: 3.3,
  storeyM: 4,
  glazing: [0.52, 0.7],
  litFraction: 0.3,
};
const COPPER = '#58d0b0';

function drawPieredWall(wall: Wall, bottom: number, top: number): Svg {
  const pierCount = Math.round(wall.width / 10) + 1;
  return [
    drawCladding(wall, bottom, top, STONE),
    drawPanel(wall, [0, top - 2, wall.width, 2], STONE.colour),
    mapRange(pierCount, (_, fraction) =>
      drawPanel(
        wall,
        [fraction * (wall.width - 1.8), bottom, 1.8, top - bottom + 1.2],
        '#fff0d0',
        -0.5,
      ),
    ),
  ];
}

function drawCornerTurret(turret: Stage): Svg {
  return [
    drawRevolved(
      turret,
      [
        [9.5, 82],
        [6, 88],
        [0.1, 92],
      ],
      8,
      COPPER,
    ),
    listVisibleWalls(turret, createPolygonalPlan(11, 8)).map((wall) => drawPieredWall(wall, 0, 81)),
  ];
}

/** The river front lies along z = 0, centred on the origin. */
export function drawMerchandiseMart(stage: Stage): Svg {
  const tower = transformStage(stage, [0, 0, 12]);
  return [
    drawCornerTurret(transformStage(stage, [-98, 0, 82])),
    drawCornerTurret(transformStage(stage, [102, 0, 8])),
    drawTiers(
      transformStage(stage, [0, 0, 45]),
      [
        [198, 90, 62],
        [196, 84, 74],
      ],
      drawPieredWall,
    ),
    drawRevolved(
      tower,
      [
        [20, 106],
        [5, 121],
        [0.1, 122],
      ],
      4,
      COPPER,
    ),
    drawTiers(
      tower,
      [
        [43, 36, 86],
        [36.5, 33, 98],
        [30, 29, 106],
      ],
      drawPieredWall,
    ),
    [-10, -3, 4].map((left) => [
      drawUnlitPanel(stage, [left, 7, 6, 16], createLitGlass(), -6.6),
      drawShadowBelow(transformStage(stage, [0, 0, -6.6]), [left, 20, 6, 3]),
    ]),
    drawCornerTurret(transformStage(stage, [-98, 0, 7])),
  ];
}
