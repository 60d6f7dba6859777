import { createLamplight, SUNSET } from '../city/lighting';
import { DARK_FOLIAGE } from '../city/park';
import { drawStreetSign } from '../city/signs';
import { drawHill } from '../city/skyline';
import {
  createCrowd,
  createHedge,
  createLamp,
  createTree,
  drawProps,
  drawWetStreet,
  type Prop,
} from '../city/street';
import type { Theatre } from '../city/theatre';
import { drawTheatreStreet } from '../city/theatreStreet';
import { drawCamperVan } from '../city/vehicles';
import { createHouses, drawTerrace, PAINTS, type VictorianOptions } from '../city/victorian';
import { createStage, drawBirds, drawSky, SKIES, type Svg, transformStage } from '../kit';

const HARDING: Theatre = {
  name: 'HARDING',
  programme: ['JAZZ TONIGHT', 'TWO SETS'],
  paint: { wall: '#b87c78', trim: '#f0d8c0', accent: '#5c3058' },
  neon: '#2fc4d8',
  parapet: [
    [8.5, 12],
    [4.6, 12],
    [4.6, 13.4],
    [2.4, 13.4],
    [2.4, 14.3],
    [0.01, 15.2],
  ],
  windows: [
    [-3.3, 6.6, 1.5, 4.6],
    [-0.75, 6.6, 1.5, 5.2],
    [1.8, 6.6, 1.5, 4.6],
  ],
};

const CORNER_BUILDING: VictorianOptions = {
  paint: PAINTS.butter,
  seed: 7,
  width: 9.6,
  depth: 18,
  roof: 'cornice',
  bayLefts: [0.5, 5.3],
  shopName: 'VINTAGE',
  litFraction: 0.7,
};

export function drawDivisadero(): Svg {
  return drawTheatreStreet(
    HARDING,
    { position: [-9, 1.9, -31], yawDeg: 17, focalLength: 1050, horizonY: 640 },
    SKIES.night,
    6,
  );
}

export function drawHaightAshbury(): Svg {
  const pointLights = [-20, -12, -4, 5].map((x) => createLamplight([x, 2, -2], 3.5));
  const lighting = { ...SUNSET, visibilityM: 130, pointLights };
  const stage = createStage(
    { position: [19, 1.8, -24], yawDeg: -37, focalLength: 1080, horizonY: 640 },
    lighting,
  );
  const shops = createHouses(8, 5, [
    'CAFE',
    'HATS',
    'MUSIC',
    'TEA',
    'BEADS',
    'BOOKS',
    'POSTERS',
    'RECORDS',
  ]);
  const props: Prop[] = [
    ...[-36, -20, -5].map((x) => createLamp([x, 0, -5.6])),
    ...createHedge([11, 0, 14], 14),
    createTree([14, 0, 3], 7, { seed: 6, foliage: DARK_FOLIAGE }),
    createLamp([12, 0, 1]),
    ...createCrowd([-22, 0, -5], [11, 0, -2], 16, 4),
    { position: [0.5, 0, -9.5], artwork: drawCamperVan() },
    { position: [16.35, 0, -17.9], artwork: drawStreetSign(['HAIGHT', 'ASHBURY']) },
  ];
  return [
    drawSky({ palette: SKIES.ember, horizonY: 620, seed: 17, glowX: 60 }),
    drawHill([1150, 540], 645, SKIES.ember, 4),
    drawBirds([250, 230], 6, 8),
    drawWetStreet(stage, (view) => [
      drawTerrace(transformStage(view, [-62.4, 0, 0]), [...shops, CORNER_BUILDING]),
      drawProps(view, props),
    ]),
  ];
}
