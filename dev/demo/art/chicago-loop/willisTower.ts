import { AFTERGLOW, drawOfficeTower, drawTowerRow, drawWillisTower } from '../chicago';
import {
  drawBirds,
  drawHaze,
  drawSky,
  HEIGHT,
  NIGHT,
  SKIES,
  type Svg,
  transformStage,
} from '../kit';
import { createTiltedStage } from '../perspective/tiltedStage';

/** [x, z, width, height, seed] of the towers that frame the view, far to near. */
const NEIGHBOURS = [
  [-135, 30, 50, 250, 4],
  [140, 40, 52, 230, 1],
  [-215, -40, 54, 220, 6],
  [225, -40, 56, 260, 10],
  [-88, -130, 44, 110, 2],
  [96, -140, 46, 100, 5],
  [-175, -190, 50, 190, 11],
  [185, -200, 50, 170, 7],
] as const;

export function drawWillisScene(): Svg {
  const lighting = { ...AFTERGLOW, sun: '#ffb060', haze: '#e8808c', visibilityM: 3600 };
  const stage = createTiltedStage(
    { position: [0, 2, -440], yawDeg: 0, pitchDeg: 30, focalLength: 930, fisheye: 0 },
    lighting,
  );
  return [
    drawSky({ palette: SKIES.ember, horizonY: HEIGHT, seed: 37, glowX: 420, cloudCount: 9 }),
    drawTowerRow(stage, { from: [-760, 700], to: [760, 700], count: 26, heightM: 330, seed: 3 }),
    drawHaze(560, HEIGHT, SKIES.ember.lower, 0.8),
    drawWillisTower(transformStage(stage, [0, 0, 0], -36)),
    NEIGHBOURS.map(([x, z, width, height, seed]) =>
      drawOfficeTower(transformStage(stage, [x, 0, z], -36), [0, 0], width, height, seed),
    ),
    drawBirds([790, 300], 6, 5),
    drawHaze(700, HEIGHT, NIGHT, 0.65),
  ];
}
