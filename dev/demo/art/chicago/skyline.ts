import {
  createRandom,
  drawCircle,
  drawGlow,
  drawPanel,
  drawRod,
  drawUnlitRod,
  interpolateValue,
  listVisibleWalls,
  mapRange,
  type Point,
  sortFarToNear,
  type Stage,
  type Svg,
  transformStage,
  type Vector,
} from '../kit';
import {
  BLACK_STEEL,
  BLUE_GLASS,
  type Cladding,
  createRectangularPlan,
  drawCladding,
  drawRevolved,
  drawTiers,
  drawTower,
  LIMESTONE,
  type Tier,
} from './blocks';

const CLADDINGS: Cladding[] = [
  LIMESTONE,
  BLUE_GLASS,
  { ...LIMESTONE, colour: '#a8706c' },
  { ...BLACK_STEEL, colour: '#484060' },
  { ...LIMESTONE, colour: '#b0a8c0', glazing: [0.55, 0.85] },
];
const TUBE_WIDTH_M = 22.9;
/** Rows run from south to north, and columns from west to east. */
const TUBE_FLOOR_COUNTS = [
  [66, 90, 50],
  [108, 108, 90],
  [50, 90, 66],
];
const LOUVRED_FLOORS = [29, 63, 87, 104];

function drawAntenna(stage: Stage, [x, y, z]: Vector, heightM: number): Svg {
  const tip: Vector = [x, y + heightM, z];
  return [
    drawUnlitRod(
      stage,
      [
        [x, y, z],
        [x, y + heightM * 0.45, z],
      ],
      heightM * 0.03,
      '#f4e4f0',
    ),
    drawUnlitRod(stage, [[x, y, z], tip], heightM * 0.013, '#f4e4f0'),
    drawGlow(stage.project(tip), 9, 9, '#ff4a5a', 1),
    drawCircle(stage.project(tip), 1.3, '#ffd0d0'),
  ];
}

/** An anonymous tower; `seed` selects its cladding and its crown. */
export function drawOfficeTower(
  stage: Stage,
  [x, z]: Point,
  width: number,
  height: number,
  seed: number,
): Svg {
  const site = transformStage(stage, [x, 0, z]);
  const cladding = CLADDINGS[seed % CLADDINGS.length] ?? LIMESTONE;
  const isMasonry = cladding.glazing[0] < 0.6;
  const setbacks: Point[] = isMasonry
    ? [
        [1, 0.7],
        [0.76, 0.88],
        [0.5, 1],
      ]
    : [
        [1, 0.95],
        [0.6, 1],
      ];
  const tiers = setbacks.map(([scale, level]): Tier => [
    width * scale,
    width * scale,
    height * level,
  ]);
  return [
    isMasonry && seed % 2 === 0
      ? drawRevolved(
          site,
          [
            [width * 0.35, height],
            [0.1, height + width * 0.5],
          ],
          4,
          '#68b8a0',
        )
      : '',
    !isMasonry && seed % 3 === 0 ? drawAntenna(site, [0, height, 0], height * 0.16) : '',
    drawTower(site, tiers, cladding),
  ];
}

type TowerRow = { from: Point; to: Point; count: number; heightM: number; seed: number };

/** Towers of up to `heightM`, scattered along the line between two [x, z] positions. */
export function drawTowerRow(stage: Stage, { from, to, count, heightM, seed }: TowerRow): Svg {
  const random = createRandom(seed);
  const sites = mapRange(count, (_, fraction): Vector => [
    interpolateValue(from[0], to[0], fraction) + random.getNumber(-6, 6),
    0,
    interpolateValue(from[1], to[1], fraction) + random.getNumber(-12, 12),
  ]);
  return sortFarToNear(stage, sites, (site) => site).map(([x, , z], index) =>
    drawOfficeTower(
      stage,
      [x, z],
      random.getNumber(30, 48),
      heightM * random.getNumber(0.45, 1),
      seed + index,
    ),
  );
}

export function drawWillisTower(stage: Stage): Svg {
  const tubes = TUBE_FLOOR_COUNTS.flatMap((floorCounts, row) =>
    floorCounts.map((floorCount, column) => ({
      floorCount,
      centre: [(column - 1) * TUBE_WIDTH_M, 0, (row - 1) * TUBE_WIDTH_M] as const,
    })),
  );
  const { storeyM } = BLACK_STEEL;
  return [
    [-25, 2].map((x) => drawAntenna(stage, [x, 440, 0], 86)),
    sortFarToNear(stage, tubes, ({ centre }) => centre).map(({ floorCount, centre }) =>
      drawTiers(
        transformStage(stage, centre),
        [[TUBE_WIDTH_M, TUBE_WIDTH_M, floorCount * storeyM + centre[0] / 100]],
        (wall, bottom, top) => [
          drawCladding(wall, bottom, top, BLACK_STEEL),
          LOUVRED_FLOORS.filter((floor) => floor < floorCount).map((floor) =>
            drawPanel(wall, [0, floor * storeyM, wall.width, 3 * storeyM], '#181424'),
          ),
          drawPanel(wall, [0, 0, 0.6, top], '#8a7080'),
        ],
      ),
    ),
  ];
}

/** The former John Hancock Center: a box whose projection is tapered, with its five X-braces. */
export function drawHancockTower(stage: Stage): Svg {
  const height = 344;
  const tapered: Stage = {
    ...stage,
    project: ([x, y, z]) => {
      const scale = interpolateValue(1, 0.6, y / height);
      return stage.project([x * scale, y, z * scale]);
    },
  };
  return [
    [-14, 14].map((x) => drawAntenna(stage, [x, height, 0], 105)),
    listVisibleWalls(tapered, createRectangularPlan(80, 50)).map((wall) => [
      drawCladding(wall, 0, height, BLACK_STEEL),
      mapRange(5, (index) => {
        const [bottom, top] = [8 + index * 62, 70 + index * 62];
        return drawRod(
          wall,
          [
            [0, bottom, 0],
            [wall.width, top, 0],
            [0, top, 0],
            [wall.width, bottom, 0],
          ],
          2.4,
          '#100c1c',
        );
      }),
      drawUnlitRod(
        wall,
        [
          [2, height - 4, 0],
          [wall.width - 2, height - 4, 0],
        ],
        3.4,
        '#fff0d8',
      ),
    ]),
  ];
}
