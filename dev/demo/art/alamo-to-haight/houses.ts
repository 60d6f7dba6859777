import { createLamplight, SUNSET, TWILIGHT } from '../city/lighting';
import { DARK_FOLIAGE, drawWoods, fadeFoliage, GOLDEN_FOLIAGE } from '../city/park';
import { drawHill } from '../city/skyline';
import {
  createHedge,
  createLamp,
  createPerson,
  createTree,
  drawProps,
  drawWetStreet,
} from '../city/street';
import { createHouses, drawTerrace, type VictorianOptions } from '../city/victorian';
import { createStage, drawBirds, drawSky, SKIES, type Svg, transformStage } from '../kit';

const WESTERFELD_HOUSE: VictorianOptions = {
  paint: { wall: '#3f6f6c', trim: '#b8b08c', accent: '#7d2f3f' },
  seed: 4,
  width: 10.6,
  depth: 14,
  storeyCount: 3,
  roof: 'cornice',
  bayShape: 'square',
  bayLefts: [0.2, 6.6],
  porchLeft: 4.3,
  tower: 'square',
};

const DEAD_HOUSE: VictorianOptions = {
  paint: { wall: '#9a78c8', trim: '#fff0d6', accent: '#4a2a78' },
  seed: 6,
  bayShape: 'square',
  litFraction: 1,
  houseNumber: '710',
};

export function drawWesterfeldHouse(): Svg {
  const lighting = {
    ...SUNSET,
    sunDirection: [0.3, 0.15, -0.94] as const,
    pointLights: [createLamplight([6, 4, -4], 6)],
  };
  const stage = createStage(
    { position: [-12, 2.2, -36], yawDeg: 25, focalLength: 1130, horizonY: 690 },
    lighting,
  );
  const props = [
    createTree([-10, 0, 6], 15, { seed: 3, species: 'cypress', foliage: DARK_FOLIAGE }),
    createTree([21, 0, -5], 8, { seed: 5, foliage: GOLDEN_FOLIAGE }),
    createLamp([-3, 0, -5.5]),
    createLamp([13, 0, -5.5]),
    createLamp([-10.8, 0, -19]),
    createPerson([-3.6, 0, -19], 2, '#e8566c'),
    createPerson([-3, 0, -19.2], 3, '#2f3f86'),
    createPerson([1, 0, -5], 5),
  ];
  return [
    drawSky({ palette: SKIES.dusk, horizonY: 665, seed: 21, glowX: 250, moon: [880, 150] }),
    drawHill([60, 560], 695, SKIES.dusk, 2),
    drawWoods(705, 110, fadeFoliage(DARK_FOLIAGE, SKIES.dusk.upper, 0.5), 4),
    drawBirds([380, 220], 6, 5),
    drawWetStreet(stage, (view) => [
      drawProps(view, createHedge([-18, 0, 9], 20)),
      drawTerrace(view, [WESTERFELD_HOUSE, ...createHouses(4, 2)]),
      drawProps(view, props),
    ]),
  ];
}

export function drawDeadHouse(): Svg {
  const lighting = { ...TWILIGHT, pointLights: [createLamplight([4, 6, -4], 7)] };
  const stage = createStage(
    { position: [8, 1.9, -27], yawDeg: -9, focalLength: 1080, horizonY: 660 },
    lighting,
  );
  const houses = [...createHouses(3, 8), DEAD_HOUSE, ...createHouses(3, 3)].map((house) =>
    house === DEAD_HOUSE ? house : { ...house, roof: 'cornice' as const, litFraction: 0.2 },
  );
  const props = [
    createTree([-7.5, 0, -5.5], 8.5, { seed: 9, foliage: DARK_FOLIAGE }),
    createTree([15, 0, -5.5], 9, { seed: 2, foliage: DARK_FOLIAGE }),
    createLamp([-0.6, 0, -5.6]),
    createLamp([9.6, 0, -5.6]),
    createPerson([2.4, 0, -9], 2, '#e39a3c'),
    createPerson([3.1, 0, -9], 7, '#2b7f86'),
  ];
  return [
    drawSky({ palette: SKIES.blueHour, horizonY: 520, seed: 5, moon: [270, 110] }),
    drawHill([600, 480], 665, SKIES.blueHour, 2),
    drawWetStreet(stage, (view) => [
      drawTerrace(transformStage(view, [-23.4, 0, 0]), houses),
      drawProps(view, props),
    ]),
  ];
}
