import { drawDog } from '../city/figures';
import { createLamplight, TWILIGHT } from '../city/lighting';
import {
  CLOTHES,
  DARK_FOLIAGE,
  drawLawn,
  drawPicnic,
  drawSittingPerson,
  drawWoods,
  fadeFoliage,
  GOLDEN_FOLIAGE,
} from '../city/park';
import { drawPortal, type Portal } from '../city/portal';
import { drawHill, drawSutroTower } from '../city/skyline';
import { createLamp, createPerson, drawProps, drawWetStreet } from '../city/street';
import {
  AMBER,
  createArc,
  createRandom,
  createStage,
  drawAt,
  drawBirds,
  drawEllipse,
  drawFace,
  drawGlow,
  drawPath,
  drawPerson,
  drawSky,
  drawSprite,
  drawStroke,
  drawTree,
  mapRange,
  mixColours,
  type Point,
  SKIES,
  type Stage,
  type Svg,
  toVectors,
} from '../kit';

const ALVORD_BRIDGE: Portal = {
  halfWidth: 11,
  height: 5.4,
  halfSpan: 4.4,
  springing: 0.3,
  rise: 3.6,
};

function drawDrum(base: Point, scale: number): string {
  return drawAt(base, scale, [
    drawPath('M-17 -52Q-18 -30 -6 -22L-12 0H12L6 -22Q18 -30 17 -52Z', '#9a4a2c'),
    drawStroke('M-15 -50L-8 -28L-4 -50L0 -26L5 -50L8 -28L15 -50', '#ffd9a0', 1),
    drawEllipse([0, -52], 17, 5, '#ffe8c0'),
  ]);
}

function drawDrumCircle([x, y]: Point): Svg {
  const random = createRandom(67);
  const seats = mapRange(13, (index): Point => [
    x + 235 * Math.cos(index * 0.483 + 0.36),
    y + 52 * Math.sin(index * 0.483 + 0.36),
  ]);
  const drummers = seats
    .sort((first, second) => first[1] - second[1])
    .map(([seatX, seatY]) => {
      const scale = 0.66 + (seatY - y) / 380;
      return [
        drawDrum([seatX + 38 * scale, seatY], scale),
        drawSittingPerson(
          [seatX, seatY],
          100 * scale,
          random.pickItem(CLOTHES),
          random.getBoolean(0.3),
        ),
      ];
    });
  return [
    drawGlow([x, y], 400, 120, AMBER, 0.85),
    drummers.slice(0, 6),
    drawPerson([x - 30, y + 4], 122, 2, '#e8566c'),
    drawPerson([x + 34, y], 128, 7, '#e6d8e8'),
    drummers.slice(6),
  ];
}

function drawKite(): Svg {
  return [
    drawStroke('M0 0Q-60 230 -190 335', '#ffe8c8', 0.8, { opacity: 0.7 }),
    drawStroke('M-10 50q30 30 10 56t30 50', '#ffd166', 2.5),
    drawPath('M8 -36L34 4L0 0Z', '#ffd166'),
    drawPath('M8 -36L-30 -8L0 0Z', '#ff5a6e'),
    drawPath('M-10 50L34 4L0 0Z', '#2fb7b0'),
    drawPath('M-10 50L-30 -8L0 0Z', '#fff0d6'),
  ];
}

export function drawHippieHill(): Svg {
  return [
    drawSky({ palette: SKIES.ember, horizonY: 470, seed: 23, glowX: 900 }),
    drawSutroTower([720, 345], 180, '#5a2a70'),
    drawHill([720, 340], 560, SKIES.ember, 5),
    drawWoods(545, 170, fadeFoliage(GOLDEN_FOLIAGE, '#c8608a', 0.45), 14),
    drawLawn(540, 565, { shadow: '#0d1432', light: '#8a9450' }),
    drawBirds([900, 230], 6, 4),
    drawAt([470, 215], 1, drawKite()),
    drawPerson([274, 584], 58, 5),
    drawPicnic([470, 566], 24, 3),
    drawPicnic([830, 580], 26, 8),
    drawPicnic([980, 800], 58, 5),
    drawDrumCircle([590, 680]),
    drawAt([230, 770], 0.7, drawDog('#e0a860')),
    drawTree({
      base: [40, 680],
      height: 640,
      seed: 12,
      species: 'eucalyptus',
      foliage: GOLDEN_FOLIAGE,
    }),
    drawTree({
      base: [1170, 660],
      height: 440,
      seed: 7,
      species: 'cypress',
      foliage: GOLDEN_FOLIAGE,
    }),
  ];
}

/** Rings of stalactites that recede towards the light at the far end. */
function drawGrotto(stage: Stage): Svg {
  const random = createRandom(1889);
  const { halfSpan, springing, rise } = ALVORD_BRIDGE;
  const arc = createArc([0, springing], halfSpan, rise, 34);
  const rings = mapRange(9, (index, depth) => ({
    z: index * 2,
    colour: mixColours(mixColours('#3a1f48', '#d9703c', depth * 1.7), '#ffe9b0', (depth - 0.5) * 2),
  }));
  return [
    rings.map(({ z, colour }) =>
      drawFace(stage, toVectors([[-halfSpan, 0], [halfSpan, 0], ...arc], z), colour),
    ),
    drawSprite(
      stage,
      [1.6, 0, 18],
      drawTree({
        base: [0, 0],
        height: 340,
        seed: 3,
        foliage: { shadow: '#d8a060', light: '#f0d080' },
      }),
    ),
    drawFace(
      stage,
      [
        [-halfSpan, 0, 0],
        [halfSpan, 0, 0],
        [halfSpan, 0, 16],
        [-halfSpan, 0, 16],
      ],
      '#d89468',
    ),
    rings
      .slice(0, 7)
      .reverse()
      .map(({ z, colour }) =>
        arc.slice(5, -5).map(([x, y]) =>
          drawFace(
            stage,
            toVectors(
              [
                [x - 0.24, y + 0.2],
                [x - 0.07, y - 0.25],
                [x, y - random.getNumber(0.3, 1.15)],
                [x + 0.08, y - 0.2],
                [x + 0.24, y + 0.2],
              ],
              z,
            ),
            colour,
          ),
        ),
      ),
  ];
}

export function drawAlvordBridge(): Svg {
  const pointLights = [-6, 6].map((x) => createLamplight([x, 3.4, -1.5], 3.4));
  const stage = createStage(
    { position: [-1, 1.7, -19], yawDeg: 3, focalLength: 1060, horizonY: 560 },
    { ...TWILIGHT, pointLights },
  );
  const props = [
    createLamp([-6.2, 0, -2], 4.2),
    createLamp([6.2, 0, -2], 4.2),
    createPerson([-0.9, 0, 1], 2, '#e8566c'),
    createPerson([-0.25, 0, 1], 3, '#2f3f86'),
  ];
  return [
    drawSky({ palette: SKIES.blueHour, horizonY: 400, seed: 6, moon: [640, 70], cloudCount: 2 }),
    drawWoods(400, 310, fadeFoliage(DARK_FOLIAGE, SKIES.blueHour.upper, 0.2), 21),
    drawLawn(390, 390, DARK_FOLIAGE),
    drawWetStreet(
      stage,
      (view) => [drawPortal(view, ALVORD_BRIDGE, drawGrotto(view)), drawProps(view, props)],
      -0.2,
    ),
  ];
}
