import { drawTower, drawTowerRow, drawTrainCar, LIMESTONE, NIGHTFALL } from '../chicago';
import { createLitGlass, drawCornice, drawWindow, type FacadeStyle } from '../city/facade';
import { createLamplight } from '../city/lighting';
import { createCrowd, createLamp, drawProps, drawWetStreet } from '../city/street';
import {
  createArc,
  createArch,
  createLinearGradient,
  createRandom,
  createStage,
  drawBox,
  drawCircle,
  drawDecal,
  drawExtrusion,
  drawFace,
  drawPanel,
  drawRod,
  drawSky,
  drawUnlitPanel,
  mapRange,
  SKIES,
  type Stage,
  type Svg,
  toVectors,
  transformStage,
} from '../kit';
import { drawLetterBoard, drawMarqueeFront, drawVerticalSign } from './theatreSigns';

const PAINT = { wall: '#f0dcc4', trim: '#fff0dc', accent: '#b08878' };
const HALF_WIDTH_M = 10;
const [MARQUEE_HALF_WIDTH_M, MARQUEE_DEPTH_M, MARQUEE_Y] = [7.5, 5, 3.8];

function drawTriumphalArch(stage: Stage): Svg {
  const glass = createLinearGradient([
    [0, '#482868'],
    [0.5, '#d8703c'],
    [1, '#ffd27d'],
  ]);
  const roundel = [
    drawCircle([0, 0], 190, '#f8d8a8'),
    drawCircle([0, 0], 155, '#2a8890', {
      stroke: '#ffb454',
      'stroke-width': 34,
      'stroke-dasharray': '26 14',
    }),
    drawCircle([0, 0], 70, '#ffdf9a'),
  ];
  return [
    drawExtrusion(stage, createArch([-5.8, 7, 11.6, 14.4]), 0.4, PAINT.trim),
    drawFace(stage, toVectors(createArch([-4.7, 7, 9.4, 13.3]), -0.4), glass),
    createArc([0, 15.6], 5.25, 5.25, 21).map(([x, y]) =>
      drawDecal(stage, [x, y, -0.4], drawCircle([0, 0], 24, '#8a5468')),
    ),
    [-3.1, -1.1, 1.1, 3.1].map((x) => drawPanel(stage, [x - 0.1, 7, 0.2, 8.4], '#583048', -0.4)),
    [11, 13.2, 15.2].map((y) => drawPanel(stage, [-4.7, y, 9.4, 0.22], '#583048', -0.4)),
    drawDecal(stage, [0, 17.6, -0.4], roundel),
  ];
}

function drawFacade(stage: Stage): Svg {
  const wall = { ...transformStage(stage, [-HALF_WIDTH_M, 0, 0]), width: HALF_WIDTH_M * 2 };
  const style: FacadeStyle = {
    paint: PAINT,
    random: createRandom(4),
    litFraction: 0.6,
    arched: true,
  };
  return [
    drawPanel(wall, [0, 0, wall.width, 28], PAINT.wall),
    mapRange(28, (course) => drawPanel(wall, [0, course * 0.8, wall.width, 0.07], PAINT.accent)),
    [0, 3.2, 16, 19.2].map((left) => drawBox(wall, [left, 0, 0.8, 22], 0.35, PAINT.trim)),
    [1.4, 17.4].map((left) =>
      [9, 13.4, 17.8].map((bottom) => drawWindow(wall, [left, bottom, 1.2, 2.6], style)),
    ),
    drawTriumphalArch(stage),
    mapRange(7, (index) => drawWindow(wall, [1.5 + index * 2.6, 24, 1.4, 2.5], style)),
    [22, 27.4].map((bottom) => drawCornice(wall, bottom, PAINT)),
    mapRange(10, (index) =>
      drawUnlitPanel(stage, [index * 1.45 - 7.1, 0.1, 1.15, 3], createLitGlass()),
    ),
  ];
}

function drawShops(stage: Stage, left: number, bayCount: number, colour: string): Svg {
  const wall = { ...transformStage(stage, [left, 0, 0.3]), width: bayCount * 3 };
  const paint = { ...PAINT, wall: colour };
  const style: FacadeStyle = { paint, random: createRandom(bayCount), litFraction: 0.35 };
  return [
    drawPanel(wall, [0, 0, wall.width, 20], colour),
    mapRange(bayCount, (bay) => [
      drawBox(wall, [bay * 3, 0, 0.4, 20], 0.25, colour),
      drawUnlitPanel(wall, [bay * 3 + 0.6, 0.5, 2.2, 2.6], createLitGlass()),
      drawBox(wall, [bay * 3 + 0.5, 3, 2.4, 0.5], 1, '#2b7f86'),
      mapRange(4, (storey) =>
        drawWindow(wall, [bay * 3 + 0.95, 5.4 + storey * 3.6, 1.5, 2.2], style),
      ),
    ]),
    drawBox(wall, [0, 4.2, wall.width, 0.35], 0.4, PAINT.trim),
    drawCornice(wall, 19.4, paint),
  ];
}

function drawSigns(stage: Stage): Svg {
  const [x, y, z] = [MARQUEE_HALF_WIDTH_M, MARQUEE_Y, -MARQUEE_DEPTH_M];
  return [
    drawDecal(transformStage(stage, [-7.6, 0, -2.8], 70), [0, 10.4, 0], drawVerticalSign()),
    drawFace(
      stage,
      [
        [-x, y, 0],
        [x, y, 0],
        [x, y, z],
        [-x, y, z],
      ],
      '#ffd890',
    ),
    drawDecal(
      transformStage(stage, [x, 0, z / 2], 90),
      [0, y, 0],
      drawLetterBoard(MARQUEE_DEPTH_M * 100, ['SINCE', '1921']),
    ),
    drawDecal(stage, [0.8, y, z], drawMarqueeFront(x * 200)),
  ];
}

/** The track runs along x, over Lake Street. */
function drawElevatedRailway(stage: Stage): Svg {
  const steel = '#985858';
  return [
    [-38, -23, -8].map((x) => drawDecal(stage, [x, 8, 0], drawTrainCar())),
    [6.2, 7.7].map((y) => drawPanel(stage, [-40, y, 40, 0.35], steel)),
    drawRod(
      stage,
      mapRange(41, (index) => [index - 40, 6.4 + (index % 2) * 1.4, 0]),
      0.18,
      steel,
    ),
    [-30, -20, -10, -1].map((x) => drawPanel(stage, [x, 0, 0.5, 6.2], steel)),
  ];
}

export function drawTheatre(): Svg {
  const horizonY = 726;
  const pointLights = [
    createLamplight([2, 8, -5], 12),
    { position: [-6, 21, -3] as const, colour: '#d05028', rangeM: 8 },
  ];
  const stage = createStage(
    { position: [27, 1.7, -42], yawDeg: -36, focalLength: 1010, horizonY },
    { ...NIGHTFALL, visibilityM: 800, haze: '#6a4898', pointLights },
  );
  const props = [
    createLamp([-15, 0, -7], 6),
    createLamp([16, 0, -7], 6),
    ...createCrowd([-14, 0, -7], [16, 0, -1], 24, 7),
    ...createCrowd([8, 0, -22], [16, 0, -18], 2, 5),
  ];
  return [
    drawSky({ palette: SKIES.night, horizonY, seed: 29, glowX: 100 }),
    drawWetStreet(
      stage,
      (view) => [
        drawTowerRow(view, { from: [-330, 90], to: [-220, 220], count: 5, heightM: 190, seed: 11 }),
        drawTower(
          transformStage(view, [-62, 0, 16]),
          [
            [28, 28, 30],
            [20, 20, 38],
          ],
          LIMESTONE,
        ),
        drawElevatedRailway(transformStage(view, [-30, 0, 4], 90)),
        drawShops(view, -22, 4, '#a87068'),
        drawFacade(view),
        drawShops(view, HALF_WIDTH_M, 6, '#9c5860'),
        drawSigns(view),
        drawProps(view, props),
      ],
      -8,
    ),
  ];
}
