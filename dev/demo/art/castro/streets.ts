import { createLamplight, TWILIGHT } from '../city/lighting';
import { drawPalm } from '../city/palm';
import { DARK_FOLIAGE } from '../city/park';
import { createCrowd, createLamp, drawProps, drawWetStreet, type Prop } from '../city/street';
import type { Theatre } from '../city/theatre';
import { drawTheatreStreet } from '../city/theatreStreet';
import { drawStreetcar } from '../city/vehicles';
import { createHouses, drawTerrace, PAINTS } from '../city/victorian';
import {
  AMBER,
  createArc,
  createStage,
  drawEllipse,
  drawGlow,
  drawSky,
  drawUnlitRod,
  SILHOUETTE,
  SKIES,
  type Svg,
  transformStage,
} from '../kit';

const CASTRO_THEATRE: Theatre = {
  name: 'CASTRO',
  programme: ['SING-ALONG', 'ORGAN AT 7'],
  paint: { wall: '#a89880', trim: '#ecdfc4', accent: '#70403c' },
  neon: '#ff3d5e',
  parapet: [
    [8.5, 12],
    [5, 12],
    [4.3, 13.2],
    [3.6, 13.3],
    [3, 13.7],
    [2.7, 14.4],
    ...createArc([0, 14.4], 2, 1.6).slice(0, 8),
  ],
  windows: [[-2.2, 6.3, 4.4, 5.8]],
};

export function drawCastroStreet(): Svg {
  return drawTheatreStreet(
    CASTRO_THEATRE,
    { position: [-14, 1.9, -29], yawDeg: 30, focalLength: 1060, horizonY: 625 },
    SKIES.dusk,
    9,
  );
}

export function drawCastroTheatre(): Svg {
  return drawTheatreStreet(
    CASTRO_THEATRE,
    { position: [-4, 1.9, -28], yawDeg: 9, focalLength: 1120, horizonY: 670 },
    SKIES.blueHour,
    9,
  );
}

export function drawStreetcarStop(): Svg {
  const stage = createStage(
    { position: [27, 1.7, -38], focalLength: 1050, horizonY: 555 },
    { ...TWILIGHT, pointLights: [createLamplight([27, 2, -8], 8)] },
  );
  const props: Prop[] = [
    ...[13, 40].map((x): Prop => ({
      position: [x, 0, -8],
      artwork: drawPalm([0, 0], 1300 + x, DARK_FOLIAGE),
    })),
    createLamp([18, 0, -19]),
    createLamp([36, 0, -19]),
    { position: [26.8, 0, -22], artwork: drawStreetcar('#1f9a78', 'F MARKET') },
  ];
  return [
    drawSky({ palette: SKIES.teal, horizonY: 400, seed: 8, moon: [760, 100] }),
    drawWetStreet(stage, (view) => [
      drawTerrace(view, createHouses(7, 6)),
      [-22, -25, -26.2].map((z) =>
        drawUnlitRod(
          view,
          [
            [10, 0, z],
            [44, 0, z],
          ],
          0.03,
          '#d8a08c',
        ),
      ),
      drawUnlitRod(
        view,
        [
          [10, 5.9, -22],
          [44, 5.9, -22],
        ],
        0.025,
        SILHOUETTE,
      ),
      drawProps(view, props),
    ]),
  ];
}

export function drawCameraShop(): Svg {
  const stage = createStage(
    { position: [0, 1.8, -22], yawDeg: 9, focalLength: 1060, horizonY: 630 },
    { ...TWILIGHT, pointLights: [createLamplight([3.6, 4, -3], 6)] },
  );
  const shop = {
    paint: PAINTS.sky,
    seed: 8,
    width: 8.4,
    roof: 'cornice' as const,
    bayLefts: [0.2, 4.4],
    shopName: 'CASTRO CAMERA',
    litFraction: 0.9,
  };
  const candle = [
    drawGlow([26, -112], 60, 60, AMBER, 0.9),
    drawEllipse([26, -112], 3, 6, '#ffffff'),
  ];
  const vigil = [
    ...createCrowd([-7, 0, -10], [0.4, 0, -5], 13, 2),
    ...createCrowd([6, 0, -10], [13, 0, -5], 13, 7),
  ];
  const props = vigil.map(({ position, artwork }) => ({ position, artwork: [artwork, candle] }));
  return [
    drawSky({ palette: SKIES.night, horizonY: 630, seed: 3, moon: [1010, 80] }),
    drawWetStreet(stage, (view) => [
      drawTerrace(transformStage(view, [-16.2, 0, 0]), [
        ...createHouses(2, 1),
        shop,
        ...createHouses(2, 4),
      ]),
      drawProps(view, props),
    ]),
  ];
}
