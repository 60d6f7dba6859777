import { toDegrees } from '@cobbletale/domain';

import { drawCyclist } from '../city/figures';
import { createLamplight, SUNSET, TWILIGHT } from '../city/lighting';
import { CLOTHES, DARK_FOLIAGE, drawWoods, fadeFoliage, GOLDEN_FOLIAGE } from '../city/park';
import { drawStreetSign } from '../city/signs';
import { drawHill, drawSutroTower } from '../city/skyline';
import {
  createHedge,
  createLamp,
  createPerson,
  createTree,
  drawGroundPatch,
  drawProps,
  drawWetStreet,
  type Prop,
} from '../city/street';
import {
  createHouses,
  drawTerrace,
  drawVictorian,
  PAINTS,
  type VictorianOptions,
} from '../city/victorian';
import {
  AMBER,
  createLinearGradient,
  createStage,
  drawAt,
  drawBirds,
  drawGroup,
  drawRect,
  drawSky,
  drawStroke,
  drawUnlitRod,
  NIGHT,
  SKIES,
  type Stage,
  type Svg,
  transformStage,
} from '../kit';

const MANSION: VictorianOptions = {
  paint: { wall: '#b8a888', trim: '#fffaf0', accent: '#5a4c68' },
  seed: 12,
  width: 18,
  depth: 16,
  roof: 'mansard',
  bayLefts: [1.2, 13],
  porchLeft: 8,
  arched: true,
  litFraction: 0.75,
};
const HILL_GRADE = -0.15;

export function drawMansion(): Svg {
  const stage = createStage(
    { position: [27, 2, -36], yawDeg: -24, focalLength: 1330, horizonY: 620 },
    { ...TWILIGHT, pointLights: [createLamplight([9, 4, -5], 7)] },
  );
  const props = [
    createTree([-6, 0, -3], 13, { seed: 4, species: 'cypress', foliage: DARK_FOLIAGE }),
    createTree([26, 0, 2], 10, { seed: 6, foliage: DARK_FOLIAGE }),
    createLamp([5, 0, -5.6]),
    createLamp([20, 0, -5.6]),
    createPerson([15, 0, -12], 2, '#e8566c'),
    createPerson([15.7, 0, -12], 5),
  ];
  return [
    drawSky({ palette: SKIES.teal, horizonY: 600, seed: 15, glowX: 1000, moon: [980, 130] }),
    drawWoods(630, 150, fadeFoliage(DARK_FOLIAGE, SKIES.teal.upper, 0.5), 2),
    drawWetStreet(stage, (view) => [
      drawProps(view, createHedge([-27, 0, 9], 60)),
      drawVictorian(view, MANSION),
      drawProps(view, props),
    ]),
  ];
}

/** The green patch and double chevron that mark a shared cycle lane. */
function drawLaneMarking(stage: Stage): Svg {
  return [
    drawGroundPatch(stage, [0, -0.6, 2, 1.2], '#2fb877', 0.75),
    [0.4, 1].map((x) =>
      drawUnlitRod(
        stage,
        [
          [x, 0, -0.42],
          [x + 0.6, 0, 0],
          [x, 0, 0.42],
        ],
        0.04,
        '#fff0d6',
      ),
    ),
  ];
}

export function drawWiggleCorner(): Svg {
  const stage = createStage(
    { position: [2, 2.4, -29], yawDeg: -5, focalLength: 880, horizonY: 560 },
    { ...SUNSET, pointLights: [createLamplight([0, 3, -5], 6)] },
  );
  const houses = [
    ...createHouses(4, 5),
    { paint: PAINTS.sage, seed: 2, width: 9.6, tower: 'round' as const },
  ];
  const props: Prop[] = [
    ...CLOTHES.slice(0, 5).map((coat, index): Prop => ({
      position: [index * 2.1 - 4.6, 0, -17.6 + (index % 2) * 3.2],
      artwork: drawCyclist(coat),
    })),
    { position: [5.4, 0, -17], artwork: drawStreetSign(['HAIGHT', 'PIERCE']) },
    createLamp([-8.2, 0, -5.6]),
    createLamp([0, 0, -5.6]),
    createTree([14.5, 0, 2], 8, { seed: 3, foliage: GOLDEN_FOLIAGE }),
  ];
  return [
    drawSky({ palette: SKIES.blueHour, horizonY: 480, seed: 10 }),
    drawHill([1150, 420], 565, SKIES.blueHour, 3),
    drawWetStreet(stage, (view) => [
      drawProps(view, createHedge([9, 0, 5], 18)),
      drawTerrace(transformStage(view, [-31.2, 0, 0]), houses),
      [-4, -0.6, 2.8].map((x) => drawLaneMarking(transformStage(view, [x, 0, -19.6]))),
      drawProps(view, props),
    ]),
  ];
}

export function drawEveningRide(): Svg {
  const stage = createStage({ position: [27, -1, -48], focalLength: 1120, horizonY: 510 }, SUNSET);
  const road = [
    drawRect(
      [-800, 0],
      1600,
      480,
      createLinearGradient([
        [0, '#7a4a80'],
        [0.35, '#33265c'],
        [1, NIGHT],
      ]),
    ),
    drawRect([-800, 0], 1600, 14, '#c88a90'),
    drawStroke('M-800 170H800', AMBER, 4, { 'stroke-dasharray': '60 50', opacity: 0.5 }),
    CLOTHES.slice(0, 4).map((coat, index) =>
      drawAt(
        [index * 205 - 290, 125 - (index % 2) * 50],
        0.98 - (index % 2) * 0.2,
        drawCyclist(coat),
      ),
    ),
  ];
  return [
    drawSky({ palette: SKIES.ember, horizonY: 420, seed: 5, glowX: 950 }),
    drawSutroTower([980, 285], 170, '#5a2a70'),
    drawHill([980, 280], 560, SKIES.ember, 7),
    drawBirds([700, 140], 6, 9),
    drawTerrace(
      stage,
      createHouses(7, 7).map((house) => ({ ...house, litFraction: 0.65 })),
      HILL_GRADE,
    ),
    drawGroup(road, {
      transform: `translate(600 572) rotate(${-toDegrees(Math.atan(HILL_GRADE))})`,
    }),
    drawProps(
      stage,
      [8, 23.2, 38.6].map((x) => createLamp([x, x * HILL_GRADE + 0.3, -5])),
    ),
  ];
}
