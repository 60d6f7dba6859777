import { createPolygonalPlan, drawOnWater, drawRevolved, NIGHTFALL } from '../chicago';
import { createLitGlass, drawShadowBelow } from '../city/facade';
import { createLamplight } from '../city/lighting';
import { createCrowd, createLamp, drawProps } from '../city/street';
import { drawConstellations } from '../gallery';
import {
  AMBER,
  createRandom,
  createStage,
  drawAt,
  drawBox,
  drawDecal,
  drawGlow,
  drawPanel,
  drawRod,
  drawSky,
  drawUnlitPanel,
  listVisibleWalls,
  mapRange,
  mixColours,
  type Point,
  rotateAboutY,
  SKIES,
  type Stage,
  type Svg,
  transformStage,
  type Wall,
} from '../kit';
import { drawLakefrontSkyline } from './lakefront';

const TERRACE_Y = 2.4;
/** [radius, bottom, top] of the three twelve-sided tiers, from the top down. */
const TIERS = [
  [14, 13, 17.5],
  [19, 10, 14.4],
  [24.5, TERRACE_Y, 10.6],
] as const;

function drawGraniteWall(wall: Wall, bottom: number, top: number): Svg {
  const random = createRandom(Math.round(top));
  const [blockWidth, courseCount] = [wall.width / 6, Math.round((top - bottom) / 1.2)];
  const courseHeight = (top - bottom) / courseCount;
  return [
    drawPanel(wall, [0, bottom, wall.width, top - bottom], '#986068'),
    mapRange(courseCount, (course) =>
      mapRange(6, (block) =>
        drawPanel(
          wall,
          [
            block * blockWidth,
            bottom + course * courseHeight,
            blockWidth - 0.04,
            courseHeight - 0.04,
          ],
          mixColours('#e0a898', '#c08884', random.getNumber(0, 1)),
        ),
      ),
    ),
    drawShadowBelow(wall, [0, top - 1.2, wall.width, 0.7]),
    drawBox(wall, [0, top - 0.5, wall.width, 0.5], 0.15, '#f0c8b0'),
    [0, wall.width - 0.7].map((left) => [
      drawBox(wall, [left, bottom, 0.7, top - bottom], 0.2, '#e8b8a4'),
      bottom === TERRACE_Y
        ? drawUnlitPanel(wall, [left, top - 2.8, 0.7, 1.6], '#ffd070', -0.25)
        : '',
    ]),
    drawDecal(
      wall,
      [wall.width / 2, bottom + 1.4, 0],
      drawGlow([0, 0], wall.width * 50, 320, AMBER, 0.55),
    ),
  ];
}

function drawCopperDome(stage: Stage): Svg {
  const profile = mapRange(15, (_, fraction): Point => [
    0.05 + 12.4 * Math.cos((fraction * Math.PI) / 2),
    17.5 + 12 * Math.sin((fraction * Math.PI) / 2),
  ]);
  return [
    drawRevolved(stage, profile, 48, '#88c8bc'),
    mapRange(15, (index) =>
      drawRod(
        stage,
        profile
          .slice(0, -2)
          .map(([radius, y]) => rotateAboutY([0, y, -radius], (index - 7) * 11.5)),
        0.1,
        '#386070',
      ),
    ),
  ];
}

function drawBuilding(stage: Stage): Svg {
  const entrance = transformStage(stage, [0, 0, -24]);
  return [
    drawCopperDome(stage),
    TIERS.map(([radius, bottom, top]) =>
      listVisibleWalls(stage, createPolygonalPlan(radius, 12)).map((wall) =>
        drawGraniteWall(wall, bottom, top),
      ),
    ),
    drawBox(entrance, [-4.8, TERRACE_Y, 9.6, 6.4], 0.3, '#683c48'),
    mapRange(6, (index) =>
      drawUnlitPanel(entrance, [index * 1.5 - 4.35, TERRACE_Y, 1.2, 5.9], createLitGlass(), -0.3),
    ),
    mapRange(5, (step) => {
      const [radius, top] = [36 + step * 1.6, TERRACE_Y - step * 0.48];
      return [
        drawRevolved(
          stage,
          [
            [radius, top - 0.6],
            [radius, top],
          ],
          60,
          '#686080',
        ),
        drawRevolved(
          stage,
          [
            [radius, top - 0.1],
            [radius, top],
            [radius - 12 / (1 + step * 7), top + 0.01],
          ],
          60,
          '#c8b0b0',
        ),
      ];
    }),
    drawProps(stage, [
      ...[-30, -14, 14, 30].map((x) => createLamp([x, TERRACE_Y, -Math.sqrt(35 ** 2 - x ** 2)], 5)),
      ...createCrowd([-18, TERRACE_Y, -31], [18, TERRACE_Y, -27], 11, 4),
    ]),
  ];
}

export function drawPlanetarium(): Svg {
  const horizonY = 630;
  const pointLights = [
    createLamplight([-12, 4, -30], 14),
    createLamplight([12, 4, -30], 12),
    createLamplight([-10, 22, -14], 10),
  ];
  const stage = createStage(
    { position: [0, 3.4, -112], focalLength: 1420, horizonY },
    { ...NIGHTFALL, visibilityM: 5200, pointLights },
  );
  return [
    drawSky({ palette: SKIES.blueHour, horizonY, seed: 43, glowX: 200, cloudCount: 2 }),
    drawAt([170, 20], 0.7, drawConstellations()),
    drawOnWater(stage, SKIES.blueHour, (view) => [
      drawLakefrontSkyline(transformStage(view, [-280, 0, 1900])),
      drawBuilding(transformStage(view, [7, 0, 0])),
    ]),
  ];
}
