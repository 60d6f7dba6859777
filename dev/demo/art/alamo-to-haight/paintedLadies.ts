import { createLamplight, SUNSET } from '../city/lighting';
import { DARK_FOLIAGE, drawLawn, drawPicnic } from '../city/park';
import { drawDowntown } from '../city/skyline';
import { createLamp, drawProps } from '../city/street';
import { drawTerrace, PAINTS, type VictorianOptions } from '../city/victorian';
import {
  type CameraOptions,
  createStage,
  drawBirds,
  drawPerson,
  drawRect,
  drawSky,
  drawTree,
  HEIGHT,
  SHADOW_VIOLET,
  SKIES,
  type Svg,
  type Vector,
  WIDTH,
} from '../kit';

const GRADE = -0.055;
const LAMP_BASES = [8, 23.3, 38.9, 54.5].map((x): Vector => [x, x * GRADE, -6]);
const POSTCARD_ROW: VictorianOptions[] = [
  { paint: PAINTS.lilac, seed: 9, roof: 'mansard', bayShape: 'square' },
  ...[PAINTS.cream, PAINTS.sage, PAINTS.rose, PAINTS.butter, PAINTS.sky, PAINTS.coral].map(
    (paint, index) => ({ paint, seed: 3 + index * 5, depth: 11, litFraction: 0.75 }),
  ),
];

function drawPostcardRow(camera: CameraOptions): Svg {
  const pointLights = LAMP_BASES.map(([x, y, z]) => createLamplight([x, y + 3, z], 4));
  const stage = createStage(camera, { ...SUNSET, visibilityM: 900, pointLights });
  return [
    drawRect([0, 480], WIDTH, HEIGHT, SHADOW_VIOLET),
    drawTerrace(stage, POSTCARD_ROW, GRADE),
    drawProps(
      stage,
      LAMP_BASES.map((base) => createLamp(base)),
    ),
  ];
}

export function drawPaintedLadies(): Svg {
  return [
    drawSky({ palette: SKIES.ember, horizonY: 480, seed: 14, glowX: 500 }),
    drawDowntown([660, 482], 1.15, SKIES.ember),
    drawBirds([260, 140], 6, 3),
    drawPostcardRow({ position: [29, 3, -42], yawDeg: 3, focalLength: 1300, horizonY: 560 }),
    drawLawn(690, 755),
    drawPicnic([330, 800], 50, 15),
    drawPerson([760, 830], 104, 2, '#e8566c'),
    drawPerson([794, 832], 112, 1, '#2f3f86'),
  ];
}

export function drawPostcardView(): Svg {
  return [
    drawSky({ palette: SKIES.dusk, horizonY: 440, seed: 7, glowX: 700, moon: [1050, 110] }),
    drawDowntown([680, 482], 1.2, SKIES.dusk),
    drawBirds([300, 190], 5, 3),
    drawPostcardRow({ position: [50, 6, -58], yawDeg: -17, focalLength: 1460, horizonY: 480 }),
    drawTree({ base: [1225, 730], height: 340, seed: 9, foliage: DARK_FOLIAGE }),
    drawLawn(640, 722),
    drawTree({
      base: [-70, 800],
      height: 720,
      seed: 4,
      species: 'eucalyptus',
      foliage: DARK_FOLIAGE,
    }),
    drawPicnic([380, 730], 38, 2),
    drawPicnic([720, 810], 54, 15),
    drawPerson([1010, 780], 78, 2, '#e8566c'),
    drawPerson([1036, 782], 84, 1, '#2f3f86'),
  ];
}
