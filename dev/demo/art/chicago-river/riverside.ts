import { createLitGlass } from '../city/facade';
import { createCrowd, createLamp, drawProps, type Prop } from '../city/street';
import {
  AMBER,
  createArch,
  createLinearGradient,
  createRandom,
  drawCircle,
  drawFace,
  drawFoliage,
  drawGlow,
  drawPanel,
  drawPath,
  drawPerson,
  drawRect,
  drawStroke,
  drawSurface,
  LAMPLIGHT,
  mapRange,
  SILHOUETTE,
  type Stage,
  type Svg,
  toVectors,
} from '../kit';

const STREET_LEVEL_M = 7;
const ARCADE_BAY_M = 7;

/** The embankment along x from 0 to `lengthM`: a lit arcade, with lamps and trees on the street above. */
export function drawQuay(stage: Stage, lengthM: number): Svg {
  const random = createRandom(4);
  const bayCount = Math.floor(lengthM / ARCADE_BAY_M);
  const furniture = mapRange(bayCount, (index): Prop =>
    index % 2 === 0
      ? createLamp([index * ARCADE_BAY_M, STREET_LEVEL_M, 0], 6)
      : {
          position: [index * ARCADE_BAY_M, STREET_LEVEL_M, 2],
          artwork: [
            drawStroke('M0 0V-300', SILHOUETTE, 30),
            drawFoliage(random, [0, -430], random.getNumber(260, 380), 250, {
              shadow: '#141c40',
              light: '#8a9c58',
            }),
          ],
        },
  );
  return [
    drawSurface(
      stage,
      [
        [0, STREET_LEVEL_M, 0],
        [lengthM, STREET_LEVEL_M, 0],
        [lengthM, STREET_LEVEL_M, 12],
        [0, STREET_LEVEL_M, 12],
      ],
      '#886078',
    ),
    drawPanel(stage, [0, 0, lengthM, STREET_LEVEL_M], '#988090'),
    drawPanel(stage, [0, STREET_LEVEL_M - 0.3, lengthM, 0.7], '#e8ccb8'),
    mapRange(bayCount, (index) =>
      drawFace(
        stage,
        toVectors(createArch([index * ARCADE_BAY_M + 1.8, 1.2, 3.4, 4.2])),
        createLitGlass(),
        { opacity: random.getNumber(0.5, 1) },
      ),
    ),
    drawPanel(stage, [0, 0, lengthM, 1.2], '#40344c', -2),
    drawProps(stage, [
      ...furniture,
      ...createCrowd([0, 1.2, -1.8], [lengthM, 1.2, -0.5], bayCount, 3),
    ]),
  ];
}

/** In centimetres, heading right. */
export function drawTourBoat(): Svg {
  return [
    drawPath('M-2300 14Q-1500 -30 -1100 0H1150Q1300 -40 1420 20Q0 60 -2300 14Z', '#e8dcf880'),
    mapRange(17, (index) =>
      drawPerson([index * 92 - 1020 + (index % 3) * 18, -350], 165, index + 1),
    ),
    drawRect([-1080, -350], 1880, 240, '#d8c4d0', { rx: 30 }),
    drawRect([540, -540], 250, 200, '#d8c4d0', { rx: 24 }),
    drawRect([590, -505], 180, 80, LAMPLIGHT),
    mapRange(12, (index) =>
      drawRect([index * 150 - 1030, -305], 115, 115, createLitGlass(), { rx: 18 }),
    ),
    drawStroke('M-1110 -355H850M-1100 -440H540', '#58304c', 16),
    drawPath('M-1200 -140H700Q1050 -150 1320 -220L1160 10H-1160Z', '#1c2050'),
    drawStroke('M-1200 -140H700Q1050 -150 1320 -220', '#e8a860', 18),
    drawGlow([1250, -260], 180, 180, '#5fd6a4', 1),
  ];
}

/** In centimetres, heading right. */
export function drawYacht(): Svg {
  const sail = createLinearGradient(
    [
      [0, '#fff0d0'],
      [0.6, '#f8c0a8'],
      [1, '#a878b0'],
    ],
    [0, 0],
    [1, 0],
  );
  return [
    drawPath('M20 -1620Q-330 -900 -520 -270H20Z', sail),
    drawPath('M70 -1500Q470 -800 600 -170Q330 -250 110 -220Q190 -800 70 -1500Z', sail),
    drawStroke('M40 -100V-1680M40 -250H-540', SILHOUETTE, 16),
    drawPerson([-430, -70], 170, 5, '#e8566c'),
    drawRect([-250, -170], 480, 90, '#a890b8', { rx: 40 }),
    [-150, -20, 110].map((x) => drawCircle([x, -135], 18, AMBER)),
    drawPath('M-600 -100L660 -130Q560 -30 440 5H-520Z', '#f0dce0'),
  ];
}
