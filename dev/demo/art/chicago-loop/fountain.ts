import { AFTERGLOW, drawOnWater, drawRevolved } from '../chicago';
import { createLamplight } from '../city/lighting';
import { createCrowd, createLamp, drawProps } from '../city/street';
import {
  AMBER,
  createRandom,
  createStage,
  drawCircle,
  drawFoliage,
  drawGlow,
  drawLine,
  drawPanel,
  drawSky,
  drawSprite,
  interpolateValue,
  LAMPLIGHT,
  mapRange,
  type Point,
  type Random,
  rotateAboutY,
  SKIES,
  type Stage,
  type Svg,
  transformStage,
} from '../kit';
import { drawLakefrontSkyline } from './lakefront';

const PINK_MARBLE = '#e8b0a0';
/** [radius, bottom, rim] of Buckingham Fountain's three basins, from the top down. */
const BASINS = [
  [3.7, 5, 8],
  [9.1, 2.4, 5.2],
  [15.7, 0, 2.6],
] as const;

/** A parabola in a vertical plane through the fountain's axis, between two [radius, y] points. */
type Jet = { bearingDeg: number; from: Point; to: Point; riseM: number };

function drawJet(stage: Stage, random: Random, { bearingDeg, from, to, riseM }: Jet): Svg {
  return mapRange(5, () => {
    const [reach, rise] = [
      to[0] + random.getNumber(-0.5, 0.5),
      riseM * random.getNumber(0.88, 1.04),
    ];
    const points = mapRange(18, (_, fraction) =>
      stage.project(
        rotateAboutY(
          [
            0,
            interpolateValue(from[1], to[1], fraction) + 4 * rise * fraction * (1 - fraction),
            -interpolateValue(from[0], reach, fraction),
          ],
          bearingDeg,
        ),
      ),
    );
    return [
      drawLine(points.slice(0, 12), '#fff4dc58', 1.5),
      drawLine(points.slice(11), '#ffe4d040', 1.3, {
        'stroke-dasharray': `${random.getNumber(3, 12)} 5`,
      }),
      points
        .slice(7)
        .map(([x, y]) =>
          drawCircle(
            [x + random.getNumber(-5, 5), y + random.getNumber(-9, 9)],
            random.getNumber(0.4, 1.1),
            '#fff8e890',
          ),
        ),
    ];
  });
}

function drawBasin(
  stage: Stage,
  random: Random,
  [radius, bottom, rim]: (typeof BASINS)[number],
): Svg {
  return [
    drawRevolved(
      stage,
      [
        [radius * 0.8, bottom],
        [radius * 0.74, rim - 1.5],
        [radius * 0.96, rim - 0.7],
      ],
      32,
      '#706080',
    ),
    drawRevolved(
      stage,
      [
        [radius * 0.96, rim - 0.7],
        [radius, rim - 0.5],
        [radius, rim],
      ],
      32,
      PINK_MARBLE,
    ),
    mapRange(Math.round(radius * 22), (index, fraction) => {
      if (index % 22 < 6) return '';
      const getPoint = (offset: number, y: number): Point =>
        stage.project(rotateAboutY([0, y, -radius - offset], interpolateValue(-92, 92, fraction)));
      return drawLine(
        [getPoint(0, rim), getPoint(0.3, rim - 0.6), getPoint(0.5, bottom)],
        LAMPLIGHT,
        1.4,
        { opacity: random.getNumber(0.2, 0.85) },
      );
    }),
  ];
}

function drawFountain(stage: Stage): Svg {
  const random = createRandom(27);
  const drawJetRing = (count: number, jet: Omit<Jet, 'bearingDeg'>): Svg =>
    mapRange(count, (index) =>
      drawJet(stage, random, { ...jet, bearingDeg: ((index + 0.5) * 360) / count }),
    );
  return [
    drawGlow(stage.project([0, 18, 0]), 150, 340, '#ffd0b8', 0.75),
    drawGlow(stage.project([0, 5, 0]), 460, 180, AMBER, 0.8),
    mapRange(22, (index, fraction) =>
      drawJet(stage, random, {
        bearingDeg: index * 137,
        from: [0.2, 8],
        to: [interpolateValue(4.5, 1.2, fraction), 8],
        riseM: interpolateValue(12, 27, fraction),
      }),
    ),
    drawJetRing(12, { from: [8.4, 5], to: [2.6, 8], riseM: 5 }),
    drawJetRing(18, { from: [15, 2.6], to: [8, 5], riseM: 3.4 }),
    BASINS.map((basin) => drawBasin(stage, random, basin)),
    [-100, -84, -62, 62, 84, 100].map((bearingDeg) =>
      drawJet(stage, random, { bearingDeg, from: [30, 0], to: [13, 2.6], riseM: 6.5 }),
    ),
    drawGlow(stage.project([0, 0.3, -16]), 320, 16, '#fff4dc', 0.9),
  ];
}

function drawPark(stage: Stage): Svg {
  const random = createRandom(2);
  return [
    mapRange(26, (_, fraction) =>
      drawSprite(
        stage,
        [interpolateValue(-95, 95, fraction), 0, 80],
        drawFoliage(random, [0, -380], 560, random.getNumber(380, 560), {
          shadow: '#18163c',
          light: '#5c6860',
        }),
      ),
    ),
    drawPanel(stage, [-90, 0, 180, 1.1], '#a87880', 44),
    drawProps(stage, [
      ...mapRange(10, (index) => createLamp([index * 14 - 63, 1, 46], 5.5)),
      ...createCrowd([-66, 1, 44], [66, 1, 45], 40, 3),
    ]),
  ];
}

export function drawFountainScene(): Svg {
  const horizonY = 626;
  const stage = createStage(
    { position: [0, 2.4, -76], focalLength: 1150, horizonY },
    {
      ...AFTERGLOW,
      ambient: '#38347c',
      sun: '#985c50',
      haze: '#a85898',
      visibilityM: 4200,
      pointLights: [createLamplight([0, 4, -12], 16)],
    },
  );
  return [
    drawSky({ palette: SKIES.dusk, horizonY, seed: 47, glowX: 380, moon: [800, 180] }),
    drawOnWater(stage, SKIES.dusk, (view) => [
      drawLakefrontSkyline(transformStage(view, [0, 0, 1000])),
      drawPark(view),
      drawFountain(view),
    ]),
  ];
}
