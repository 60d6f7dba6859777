import { createLitGlass, drawCornice, drawShadowBelow, drawWindow } from '../city/facade';
import { createLamplight, SUNSET } from '../city/lighting';
import { createCrowd, createLamp, createPerson, drawProps, drawWetStreet } from '../city/street';
import {
  createLinearGradient,
  createRandom,
  createStage,
  drawBirds,
  drawBox,
  drawDecal,
  drawExtrusion,
  drawPanel,
  drawSky,
  drawSurface,
  drawText,
  drawUnlitPanel,
  interpolateValue,
  listRevolvedFaces,
  mapRange,
  mixColours,
  type Point,
  SHADOW_VIOLET,
  SKIES,
  type Stage,
  type Svg,
  toVectors,
  transformStage,
} from '../kit';
import { drawColumn, MARBLE } from './column';

const INSCRIPTION = 'M·AGRIPPA·L·F·COS·TERTIVM·FECIT';
const HALF_WIDTH_M = 16.6;
const COLUMN_HEIGHT_M = 14.2;
const [CORNICE_Y, APEX_Y] = [17.6, 24.4];

function drawRotundaWall(stage: Stage): Svg {
  const random = createRandom(3);
  const rotunda = transformStage(stage, [0, 0, 46]);
  const drawProfile = (profile: Point[], getColour: () => string): Svg =>
    listRevolvedFaces(rotunda, profile, 90).map((face) => drawSurface(rotunda, face, getColour()));
  return [
    drawProfile(
      [
        [29, 0],
        [29, 31],
      ],
      () => '#a86458',
    ),
    drawProfile(
      mapRange(63, (index) => [29, index / 2]),
      () => mixColours('#c8806a', '#a86458', random.getNumber(0, 1)),
    ),
    [12.5, 22, 30.5].map((y) =>
      drawProfile(
        [
          [29, y],
          [29.8, y + 0.4],
          [29.8, y + 1],
        ],
        () => MARBLE,
      ),
    ),
    drawPanel(stage, [-17, 0, 34, 30], '#c07c68', 15),
    mapRange(500, () =>
      drawUnlitPanel(
        stage,
        [random.getNumber(-17, 16), random.getNumber(20, 29.5), 0.9, 0.12],
        '#4a204020',
        15,
      ),
    ),
    drawBox(transformStage(stage, [0, 0, 15]), [-17.6, 29.6, 35.2, 0.8], 0.6, MARBLE),
  ];
}

function drawColonnade(stage: Stage): Svg {
  const getX = (index: number): number => (index - 3.5) * 4.5;
  return [
    drawUnlitPanel(
      stage,
      [-HALF_WIDTH_M, 0, HALF_WIDTH_M * 2, 20],
      createLinearGradient([
        [0.2, '#20143c'],
        [0.65, '#7a3840'],
        [1, '#e8903c'],
      ]),
      13,
    ),
    drawUnlitPanel(stage, [-3.8, 0, 7.6, 12.4], '#c8743c', 13),
    drawUnlitPanel(stage, [-3, 0, 6, 11.6], createLitGlass(), 13),
    [9.5, 5].map((z) =>
      [0, 2, 5, 7].map((index) =>
        drawColumn(stage, [getX(index), 0.3, z], COLUMN_HEIGHT_M, '#7a4450'),
      ),
    ),
    drawSurface(
      stage,
      [
        [-HALF_WIDTH_M, 14.4, 0],
        [HALF_WIDTH_M, 14.4, 0],
        [HALF_WIDTH_M, 14.4, 13],
        [-HALF_WIDTH_M, 14.4, 13],
      ],
      '#5a4060',
    ),
    drawBox(stage, [-17.6, 0, 35.2, 0.3], 1, MARBLE),
    mapRange(8, (index) =>
      drawColumn(
        stage,
        [getX(index), 0.3, 0.5],
        COLUMN_HEIGHT_M,
        index === 0 ? '#e0b0a4' : '#cfc4c8',
      ),
    ),
  ];
}

function drawEntablature(stage: Stage): Svg {
  const width = HALF_WIDTH_M * 2;
  return [
    drawPanel(stage, [-HALF_WIDTH_M, 14.4, width, 3], MARBLE),
    [14.7, 15, 15.3].map((y) =>
      drawUnlitPanel(stage, [-HALF_WIDTH_M, y, width, 0.06], `${SHADOW_VIOLET}60`),
    ),
    drawDecal(
      stage,
      [0, 15.6, 0],
      drawText(INSCRIPTION, [0, 0], 128, '#4a2434', {
        'font-weight': 'bold',
        'letter-spacing': 12,
      }),
    ),
    drawUnlitPanel(stage, [-HALF_WIDTH_M, 16.85, width, 0.5], `${SHADOW_VIOLET}90`),
    mapRange(47, (_, fraction) =>
      drawBox(stage, [interpolateValue(-16.6, 16.3, fraction), 16.9, 0.3, 0.3], 0.5, MARBLE),
    ),
    drawBox(stage, [-17.4, 17.2, 34.8, 0.4], 0.7, MARBLE),
  ];
}

function drawPediment(stage: Stage): Svg {
  const random = createRandom(11);
  const getRakeY = (x: number): number => interpolateValue(APEX_Y, CORNICE_Y, Math.abs(x) / 17.4);
  const drawRake = (
    from: number,
    to: number,
    offset: number,
    height: number,
    relief: number,
    colour: string,
  ): Svg =>
    drawExtrusion(
      stage,
      [
        [from, getRakeY(from) + offset],
        [to, getRakeY(to) + offset],
        [to, getRakeY(to) + offset + height],
        [from, getRakeY(from) + offset + height],
      ],
      relief,
      colour,
    );
  return [
    drawSurface(
      stage,
      toVectors([
        [-17, CORNICE_Y],
        [17, CORNICE_Y],
        [0, APEX_Y],
      ]),
      '#dcbcb0',
    ),
    mapRange(6, (index) =>
      drawShadowBelow(stage, [index * 2.4 - 14.6, 18.6 + index * 0.94, 29.2 - index * 4.8, 0.05]),
    ),
    mapRange(110, () => {
      const x = random.getNumber(-11, 11) * random.getNumber(0.3, 1);
      return drawUnlitPanel(
        stage,
        [x, random.getNumber(18.3, getRakeY(x) - 1), 0.13, 0.15],
        '#4a2440b0',
      );
    }),
    [-17.4, 0].map((x) => drawRake(x, x + 17.4, -0.45, 0.6, 0.02, '#7a5c88')),
    mapRange(44, (index) =>
      drawRake(index * 0.74 - 16.06, index * 0.74 - 15.76, -0.35, 0.35, 0.5, MARBLE),
    ),
    [-17.4, 0].map((x) => drawRake(x, x + 17.4, 0, 0.65, 0.7, MARBLE)),
  ];
}

function drawPalazzo(stage: Stage, storeyCount: number, colour: string): Svg {
  const wall = { ...stage, width: 21 };
  const paint = { wall: colour, trim: MARBLE, accent: '#3f6a60' };
  const style = { paint, random: createRandom(storeyCount), litFraction: 0.4 };
  return [
    drawPanel(wall, [0, 0, wall.width, storeyCount * 4], colour),
    mapRange(storeyCount, (storey) =>
      mapRange(7, (bay) => [
        drawPanel(wall, [bay * 3 + 0.4, storey * 4 + 1, 2.2, 2.1], paint.accent),
        drawWindow(wall, [bay * 3 + 1, storey * 4 + 1, 1, 2.1], { ...style, arched: true }),
      ]),
    ),
    drawCornice(wall, storeyCount * 4, paint),
  ];
}

function drawPiazza(stage: Stage): Svg {
  return [
    drawPalazzo(transformStage(stage, [30, 0, 80]), 4, '#d88878'),
    drawPalazzo(transformStage(stage, [-50, 0, 52]), 6, '#d88878'),
    drawPalazzo(transformStage(stage, [39, 0, 56]), 5, '#e8a888'),
    drawPalazzo(transformStage(stage, [-51, 0, 24]), 5, '#e8a850'),
    drawPalazzo(transformStage(stage, [36, 0, 24]), 6, '#d87850'),
  ];
}

export function drawPortico(): Svg {
  const stage = createStage(
    { position: [-4, 1.7, -42], yawDeg: 5.4, focalLength: 1010, horizonY: 706 },
    { ...SUNSET, ambient: '#585a98', sun: '#dcb050', pointLights: [createLamplight([0, 2, 6], 8)] },
  );
  const props = [
    createLamp([-13.6, 0, -20], 6),
    createLamp([10.6, 0, -20], 6),
    ...createCrowd([-15, 0, -12], [15, 0, -2], 9, 8),
    createPerson([-0.6, 0, -22], 5, '#e8566c'),
  ];
  return [
    drawSky({ palette: SKIES.teal, horizonY: 640, seed: 17, glowX: 100, cloudCount: 6 }),
    drawBirds([220, 190], 7, 4),
    drawWetStreet(
      stage,
      (view) => [
        drawPiazza(view),
        drawRotundaWall(view),
        drawColonnade(view),
        drawPediment(view),
        drawEntablature(view),
        drawProps(view, props),
      ],
      -2,
    ),
  ];
}
