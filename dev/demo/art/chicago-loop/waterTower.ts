import {
  AFTERGLOW,
  createPolygonalPlan,
  createRectangularPlan,
  drawHancockTower,
  drawOfficeTower,
  drawRevolved,
  drawTowerRow,
} from '../chicago';
import { createLitGlass, drawShadowBelow } from '../city/facade';
import { createLamplight } from '../city/lighting';
import { createCrowd, createLamp, createTree, drawProps } from '../city/street';
import {
  createRandom,
  createStage,
  drawBox,
  drawFace,
  drawPanel,
  drawReflection,
  drawSky,
  drawSurface,
  drawUnlitPanel,
  drawWetGround,
  listVisibleWalls,
  mapRange,
  type Point,
  SKIES,
  sortFarToNear,
  type Stage,
  type Svg,
  toVectors,
  transformStage,
  type Vector,
  type Wall,
} from '../kit';

const STONE = '#f8dca0';

type Storey = {
  plan: Point[];
  bottom: number;
  top: number;
  turretRadius: number;
  windowCount: number;
};

/** From the top down, in painting order. */
const STOREYS: Storey[] = [
  { plan: createPolygonalPlan(3, 8), bottom: 42, top: 47, turretRadius: 0.34, windowCount: 1 },
  { plan: createPolygonalPlan(2.6, 8), bottom: 33, top: 42, turretRadius: 0, windowCount: 1 },
  { plan: createPolygonalPlan(2.8, 8), bottom: 22, top: 33, turretRadius: 0, windowCount: 1 },
  { plan: createRectangularPlan(6.8, 6.8), bottom: 15, top: 23, turretRadius: 0.6, windowCount: 1 },
  {
    plan: createRectangularPlan(11.4, 11.4),
    bottom: 8,
    top: 15,
    turretRadius: 0.8,
    windowCount: 3,
  },
  { plan: createRectangularPlan(19, 19), bottom: 0, top: 8, turretRadius: 1.15, windowCount: 3 },
];

function createLancet(x: number, bottom: number, halfWidth: number, height: number): Vector[] {
  const [spring, apex] = [bottom + height - halfWidth * 1.8, bottom + height];
  const haunch = apex - halfWidth * 0.75;
  return toVectors([
    [x - halfWidth, bottom],
    [x + halfWidth, bottom],
    [x + halfWidth, spring],
    [x + halfWidth * 0.68, haunch],
    [x, apex],
    [x - halfWidth * 0.68, haunch],
    [x - halfWidth, spring],
  ]);
}

function drawCastleWall(wall: Wall, { bottom, top, windowCount }: Storey): Svg {
  const random = createRandom(top);
  const height = top - bottom;
  const pitch = wall.width / windowCount;
  return [
    drawPanel(wall, [0, bottom, wall.width, height], STONE),
    mapRange(Math.round(wall.width * height * 1.6), (index) =>
      drawUnlitPanel(
        wall,
        [
          random.getNumber(0, wall.width - 0.8),
          bottom + Math.floor(random.getNumber(0, height * 2.5)) * 0.4,
          0.8,
          0.34,
        ],
        index % 3 === 0 ? '#fff0c024' : '#50284820',
      ),
    ),
    mapRange(windowCount, (index) => {
      const x = (index + 0.5) * pitch;
      return [
        drawSurface(
          wall,
          createLancet(x, bottom + height * 0.16, pitch * 0.19, height * 0.6),
          '#b88868',
        ),
        drawFace(
          wall,
          createLancet(x, bottom + height * 0.18, pitch * 0.12, height * 0.53),
          pitch > 3 ? createLitGlass() : '#50304c',
        ),
        drawPanel(wall, [x - 0.05, bottom + height * 0.18, 0.1, height * 0.52], '#784848'),
        index > 0
          ? drawBox(wall, [index * pitch - 0.35, bottom, 0.7, height + 1.6], 0.5, STONE)
          : '',
      ];
    }),
    drawShadowBelow(wall, [0, top - 1.5, wall.width, 0.9]),
    drawBox(wall, [-0.1, top - 0.6, wall.width + 0.2, 0.6], 0.3, STONE),
    mapRange(Math.round(wall.width) + 1, (_, fraction) =>
      drawBox(wall, [fraction * (wall.width - 0.5), top, 0.5, 0.6], 0.3, STONE),
    ),
  ];
}

function drawTurret(turret: Stage, { bottom, top, turretRadius: radius }: Storey): Svg {
  const crownY = top + radius * 3.2;
  return [
    drawRevolved(
      turret,
      [
        [radius, bottom],
        [radius, top - 0.6],
        [radius * 1.25, top - 0.3],
        [radius, top],
        [radius, crownY - radius * 1.2],
        [radius * 1.45, crownY - radius * 0.7],
        [radius * 1.45, crownY],
      ],
      8,
      STONE,
    ),
    listVisibleWalls(turret, createPolygonalPlan(radius * 1.45, 8)).map((wall) =>
      drawPanel(wall, [wall.width * 0.22, crownY, wall.width * 0.56, radius * 0.55], STONE),
    ),
  ];
}

function drawCastle(stage: Stage): Svg {
  const drawTurrets = (storey: Storey, isNear: boolean): Svg => {
    if (storey.turretRadius === 0) return '';
    const corners = storey.plan
      .slice(1)
      .filter(([x, z]) => x * stage.eye[0] + z * stage.eye[2] > 0 === isNear)
      .map(([x, z]): Vector => [x, 0, z]);
    return sortFarToNear(stage, corners, (corner) => corner).map((corner) =>
      drawTurret(transformStage(stage, corner), storey),
    );
  };
  return [
    STOREYS.map((storey) => drawTurrets(storey, false)),
    drawRevolved(
      stage,
      [
        [1.7, 47],
        [1.7, 51],
        [2.1, 51.3],
        [1.7, 52.6],
        [0.9, 53.6],
        [0.2, 54.2],
        [0.05, 56.5],
      ],
      8,
      '#78d0b0',
    ),
    STOREYS.map((storey) => [
      listVisibleWalls(stage, storey.plan).map((wall) => drawCastleWall(wall, storey)),
      drawTurrets(storey, true),
    ]),
  ];
}

export function drawWaterTower(): Svg {
  const horizonY = 742;
  const pointLights = [createLamplight([-6, 4, -16], 13), createLamplight([-4, 34, -8], 11)];
  const stage = createStage(
    { position: [0, 1.7, -92], focalLength: 1060, horizonY },
    { ...AFTERGLOW, ambient: '#384484', sun: '#b08850', haze: '#68a8b0', pointLights },
  );
  const props = [
    ...[-44, -33, -23, 25, 36, 47].map((x, index) =>
      createTree([x, 0, -4], 13 + (index % 3) * 2, {
        seed: index + 1,
        foliage: { shadow: '#2c1838', light: '#e8903c' },
      }),
    ),
    ...[-22, -11, 11, 22].map((x) => createLamp([x, 0, -42], 5)),
    ...createCrowd([-18, 0, -58], [18, 0, -24], 12, 6),
  ];
  const backdrop = [
    drawTowerRow(stage, { from: [-520, 800], to: [520, 800], count: 22, heightM: 260, seed: 9 }),
    drawHancockTower(transformStage(stage, [150, 0, 620], 24)),
    drawTowerRow(stage, { from: [-280, 420], to: [-90, 460], count: 5, heightM: 230, seed: 17 }),
    drawOfficeTower(stage, [190, 300], 52, 230, 9),
  ];
  const castle = drawCastle(transformStage(stage, [0, 0, 0], 56));
  return [
    drawSky({ palette: SKIES.teal, horizonY, seed: 13, glowX: 420 }),
    backdrop,
    drawWetGround(backdrop, horizonY, '#4a3470', 3),
    drawReflection(castle, 762, 0.3),
    castle,
    drawProps(stage, props),
  ];
}
