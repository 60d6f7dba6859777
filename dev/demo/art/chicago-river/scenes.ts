import {
  AFTERGLOW,
  drawOfficeTower,
  drawOnWater,
  drawTowerRow,
  drawTrainCar,
  NIGHTFALL,
} from '../chicago';
import {
  AMBER,
  createStage,
  drawBirds,
  drawCircle,
  drawGlow,
  drawSky,
  drawSprite,
  LAMPLIGHT,
  type PointLight,
  SKIES,
  type Stage,
  type Svg,
  transformStage,
  type Vector,
} from '../kit';
import { type Bascule, DECK_LEVEL_M, drawBridgeHouse, drawLeaves } from './bridges';
import { drawMarinaTower } from './marinaCity';
import { drawMerchandiseMart } from './merchandiseMart';
import { drawQuay, drawTourBoat, drawYacht } from './riverside';
import { drawTribuneTower, drawWrigleyBuilding } from './wrigleyBuilding';

function createFloodlight(position: Vector, rangeM: number, colour = '#d0a050'): PointLight {
  return { position, rangeM, colour };
}

function drawRiverCanyon(stage: Stage): Svg {
  const ponyTruss: Bascule = {
    halfSpanM: 40,
    liftDeg: 36,
    getDepthM: (fraction) => 2.2 + 5 * (1 - fraction) ** 2,
  };
  const railwayTruss: Bascule = { halfSpanM: 40, liftDeg: 0, getDepthM: () => 7 };
  const railway = transformStage(stage, [0, 0, 130]);
  return [
    drawTowerRow(stage, { from: [-260, 1250], to: [260, 1250], count: 13, heightM: 130, seed: 3 }),
    drawTowerRow(stage, { from: [-88, 130], to: [-92, 900], count: 11, heightM: 190, seed: 21 }),
    drawTowerRow(stage, { from: [96, 430], to: [100, 900], count: 7, heightM: 210, seed: 8 }),
    drawMarinaTower(transformStage(stage, [68, 0, 320]), 1),
    drawMarinaTower(transformStage(stage, [104, 0, 270]), 2),
    drawOfficeTower(stage, [124, 150], 42, 130, 1),
    drawOfficeTower(stage, [108, 70], 40, 78, 2),
    drawOfficeTower(stage, [-104, 66], 44, 112, 0),
    drawQuay(transformStage(stage, [-42, 0, -56], 90), 560),
    drawQuay(transformStage(stage, [42, 0, 504], -90), 560),
    [400, 260].map((z) =>
      drawLeaves(transformStage(stage, [0, 0, z]), { ...ponyTruss, liftDeg: 0 }),
    ),
    drawLeaves(railway, railwayTruss),
    [-24, -9, 6, 21].map((x) => drawSprite(railway, [x, DECK_LEVEL_M + 7.4, 2], drawTrainCar())),
    drawLeaves(stage, ponyTruss),
    [-43, 43].map((x) => drawBridgeHouse(stage, [x, 0, -5])),
    drawSprite(stage, [-9, 0, -26], drawYacht()),
  ];
}

export function drawCover(): Svg {
  const horizonY = 560;
  const stage = createStage(
    { position: [0, 8, -110], focalLength: 940, horizonY },
    {
      ...AFTERGLOW,
      haze: '#f8907c',
      visibilityM: 1700,
      sunDirection: [-0.9, 0.1, -0.3],
      pointLights: [-36, 36].map((x) => createFloodlight([x, 8, -14], 17)),
    },
  );
  return [
    drawSky({ palette: SKIES.ember, horizonY, seed: 41 }),
    drawGlow([596, 432], 240, 240, LAMPLIGHT, 1),
    drawCircle([596, 432], 36, '#fff8dc'),
    drawBirds([570, 230], 5, 2),
    drawOnWater(stage, SKIES.ember, drawRiverCanyon),
    drawGlow([596, 600], 120, 40, LAMPLIGHT, 0.7),
    drawGlow([596, 740], 130, 110, AMBER, 0.5),
  ];
}

export function drawBridgeScene(): Svg {
  const horizonY = 660;
  const pointLights = [-34, 34].map((x) => createFloodlight([x, 8, -14], 18));
  const stage = createStage(
    { position: [-46, 2.5, -96], yawDeg: 21, focalLength: 1040, horizonY },
    { ...AFTERGLOW, sun: '#986050', visibilityM: 1700, pointLights },
  );
  return [
    drawSky({ palette: SKIES.dusk, horizonY, seed: 19, glowX: 400 }),
    drawOnWater(stage, SKIES.dusk, (view) => [
      drawTowerRow(view, { from: [-200, 1000], to: [1100, 800], count: 26, heightM: 220, seed: 5 }),
      [[70, 0, 760] as const, [112, 0, 720] as const].map((site, index) =>
        drawMarinaTower(transformStage(view, site), index + 1),
      ),
      drawTowerRow(view, { from: [-110, 280], to: [-70, 740], count: 7, heightM: 200, seed: 10 }),
      drawTowerRow(view, { from: [380, 280], to: [330, 480], count: 5, heightM: 240, seed: 16 }),
      [-120, 42].map((x) => drawQuay(transformStage(view, [x, 0, 4]), 78)),
      [-40, 40].map((x) => drawBridgeHouse(view, [x, 0, 26])),
      drawLeaves(view, { halfSpanM: 37, liftDeg: 40, getDepthM: () => 4.6 }),
      [-40, 40].map((x) => drawBridgeHouse(view, [x, 0, -5])),
      drawSprite(view, [-6, 0, -14], drawYacht()),
    ]),
  ];
}

export function drawWrigleyScene(): Svg {
  const horizonY = 716;
  const pointLights = [
    createFloodlight([-6, 30, -40], 42, '#d8a840'),
    createFloodlight([0, 106, -20], 27, '#c8a040'),
    createFloodlight([58, 44, -14], 34, '#987028'),
    createFloodlight([150, 126, 96], 26),
  ];
  const stage = createStage(
    { position: [-90, 4, -230], yawDeg: 24, focalLength: 1050, horizonY },
    {
      ...NIGHTFALL,
      sun: '#484030',
      sunDirection: [0.3, 0, -0.95],
      ambient: '#28307c',
      pointLights,
    },
  );
  return [
    drawSky({ palette: SKIES.blueHour, horizonY, seed: 7, glowX: 200, moon: [270, 200] }),
    drawOnWater(stage, SKIES.blueHour, (view) => [
      drawTowerRow(view, { from: [-180, 560], to: [900, 520], count: 22, heightM: 250, seed: 2 }),
      drawTowerRow(view, { from: [-110, 200], to: [420, 200], count: 11, heightM: 150, seed: 14 }),
      drawTribuneTower(transformStage(view, [156, 0, 110])),
      drawOfficeTower(view, [-104, 30], 44, 200, 1),
      drawGlow(view.project([0, 80, 0]), 300, 400, '#c8c8ff', 0.4),
      drawWrigleyBuilding(view),
      drawQuay(transformStage(view, [-130, 0, -40]), 320),
      drawSprite(view, [-30, 0, -130], drawTourBoat()),
    ]),
  ];
}

export function drawMarinaScene(): Svg {
  const horizonY = 752;
  const stage = createStage(
    { position: [0, 4, -290], focalLength: 960, horizonY },
    {
      ...AFTERGLOW,
      ambient: '#40508c',
      sun: '#ffb048',
      sunDirection: [-0.7, 0.1, -0.7],
      haze: '#78b0b0',
      visibilityM: 1900,
      pointLights: [createFloodlight([0, 70, -20], 80, '#805820')],
    },
  );
  return [
    drawSky({ palette: SKIES.teal, horizonY, seed: 27, glowX: 150, cloudCount: 7 }),
    drawOnWater(stage, SKIES.teal, (view) => [
      drawTowerRow(view, { from: [-600, 700], to: [600, 700], count: 24, heightM: 290, seed: 6 }),
      drawTowerRow(view, { from: [-300, 240], to: [300, 240], count: 12, heightM: 160, seed: 33 }),
      drawOfficeTower(view, [150, 30], 56, 190, 13),
      drawOfficeTower(view, [-150, 30], 50, 84, 2),
      drawMarinaTower(transformStage(view, [33, 0, 16]), 2),
      drawMarinaTower(transformStage(view, [-29, 0, 0]), 1),
      drawQuay(transformStage(view, [-170, 0, -26]), 340),
      drawSprite(view, [-26, 0, -160], drawTourBoat()),
    ]),
    drawBirds([260, 300], 6, 9),
  ];
}

export function drawMartScene(): Svg {
  const horizonY = 660;
  const pointLights = [
    ...[-80, 0, 80].map((x) => createFloodlight([x, 14, -24], 48, '#b88428')),
    createFloodlight([0, 102, -12], 26),
  ];
  const stage = createStage(
    { position: [-150, 4, -240], yawDeg: 28.5, focalLength: 1130, horizonY },
    { ...NIGHTFALL, ambient: '#383078', haze: '#7a4c98', pointLights },
  );
  return [
    drawSky({ palette: SKIES.night, horizonY, seed: 23, glowX: 100, moon: [960, 190] }),
    drawOnWater(stage, SKIES.night, (view) => [
      drawTowerRow(view, { from: [-180, 520], to: [900, 420], count: 22, heightM: 230, seed: 12 }),
      drawTowerRow(view, { from: [190, 60], to: [330, 70], count: 4, heightM: 120, seed: 4 }),
      drawMerchandiseMart(view),
      drawQuay(transformStage(view, [-170, 0, -24]), 370),
      drawSprite(view, [-84, 0, -150], drawTourBoat()),
    ]),
  ];
}
