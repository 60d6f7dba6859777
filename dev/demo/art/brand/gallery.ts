import { SIGN_FONT } from '../city/signs';
import {
  AMBER,
  createLinearGradient,
  createRandom,
  drawAt,
  drawBlurred,
  drawClipped,
  drawGlow,
  drawHaze,
  drawLine,
  drawPath,
  drawPerson,
  drawPolygon,
  drawRect,
  drawReflection,
  drawSky,
  drawStroke,
  drawText,
  HEIGHT,
  LAMPLIGHT,
  mapRange,
  NIGHT,
  type Point,
  SILHOUETTE,
  SKIES,
  type SkyPalette,
  type Svg,
  WIDTH,
  drawCircle,
} from '../kit';
import { drawListeningAura } from './streetScenes';

const FLOOR_Y = 540;

/** A square-rigged ship at sunset, on a full canvas. */
function drawSeascape(palette: SkyPalette, seed: number): Svg {
  const random = createRandom(seed);
  const canvasCloth = createLinearGradient(
    [
      [0, '#fff0d0'],
      [1, '#d98a80'],
    ],
    [0, 0],
    [1, 1],
  );
  const drawMast = (x: number, scale: number): string =>
    drawAt([x, 640], scale, [
      drawStroke('M0 0V-490M0 -470L-130 0M0 -470L130 0', SILHOUETTE, 4),
      mapRange(4, (level) => {
        const half = 88 - level * 15;
        return drawPath(
          `M${-half} ${-50 - level * 104}q-14 -50 12 -94H${half - 12}q-8 44 12 94q${-half} -26 ${-2 * half} 0Z`,
          canvasCloth,
        );
      }),
    ]);
  return [
    drawSky({ palette, horizonY: 620, seed, glowX: 300 }),
    drawCircle([230, 590], 70, '#fff3d1'),
    drawRect(
      [0, 620],
      WIDTH,
      280,
      createLinearGradient([
        [0, palette.lower],
        [1, palette.zenith],
      ]),
    ),
    mapRange(160, () =>
      drawRect(
        [random.getNumber(0, 900) * random.getNumber(0.3, 1), random.getNumber(624, 890)],
        random.getNumber(30, 110),
        4,
        palette.horizon,
        { opacity: 0.4 },
      ),
    ),
    drawMast(860, 0.8),
    drawMast(690, 1),
    drawMast(520, 0.88),
    drawPath('M300 596L500 260Q420 460 430 600Z', canvasCloth),
    drawPath('M280 596L410 630Q700 655 990 620L950 705H450L390 645Z', SILHOUETTE),
  ];
}

function drawFramedPainting([x, y]: Point, width: number, painting: Svg): Svg {
  const height = (width * HEIGHT) / WIDTH;
  const gilt = createLinearGradient([
    [0, '#ffe0a0'],
    [0.5, '#c98838'],
    [1, '#7a4426'],
  ]);
  const drawMoulding = (margin: number, fill: string): string =>
    drawRect([x - margin, y - margin], width + 2 * margin, height + 2 * margin, fill);
  const centreX = x + width / 2;
  return [
    drawGlow([centreX, y + height * 0.35], width, height * 1.25, '#ff9a58', 0.8),
    drawBlurred(drawAt([0, 12], 1, drawMoulding(20, `${NIGHT}b0`)), 7),
    drawMoulding(20, gilt),
    drawMoulding(15, '#7a4426'),
    drawRect([x - 11, y - 11], width + 22, height + 22, 'none', {
      stroke: '#f3c070',
      'stroke-width': 5,
      'stroke-dasharray': '0.1 7',
      'stroke-linecap': 'round',
    }),
    drawMoulding(6, gilt),
    drawClipped(drawAt([x, y], width / WIDTH, painting), drawMoulding(0, NIGHT)),
    drawBlurred(
      drawPolygon(
        [
          [centreX, 84],
          [x - 30, y + height],
          [x + width + 30, y + height],
        ],
        createLinearGradient([
          [0, LAMPLIGHT, 0.45],
          [0.7, LAMPLIGHT, 0],
        ]),
      ),
      5,
    ),
    drawRect([centreX - 9, 66], 18, 22, SILHOUETTE, { rx: 4 }),
    drawGlow([centreX, 90], 26, 14, '#ffffff', 1),
  ];
}

function drawLabel(): Svg {
  return [
    drawGlow([0, 26], 90, 90, AMBER, 0.5),
    drawRect([-32, -8], 64, 96, '#fff0d6', { rx: 4 }),
    drawCircle([0, 23], 24, AMBER),
    drawText('12', [0, 32], 25, NIGHT, SIGN_FONT),
    drawStroke('M-21 58H21M-21 67H21M-21 76H6', '#8a7088', 2.5),
  ];
}

export function drawGallery(): Svg {
  const wall = [
    drawRect(
      [0, 0],
      WIDTH,
      FLOOR_Y,
      createLinearGradient([
        [0, '#120f3a'],
        [0.4, '#3c2468'],
        [1, '#45265e'],
      ]),
    ),
    drawRect([0, 40], WIDTH, 28, '#2a2058'),
    mapRange(80, (index) => drawRect([index * 15, 52], 8, 10, '#4c3a7c')),
    drawFramedPainting([150, 230], 190, drawSeascape(SKIES.teal, 4)),
    drawFramedPainting([915, 230], 190, drawSeascape(SKIES.blueHour, 6)),
    drawFramedPainting([420, 165], 340, drawSeascape(SKIES.ember, 7)),
    drawAt([836, 320], 1, drawLabel()),
    drawRect([0, 474], WIDTH, FLOOR_Y - 474, '#261c50'),
    drawRect([0, 472], WIDTH, 4, '#a8708a'),
    mapRange(14, (index) =>
      drawRect([index * 90 + 22, 488], 76, 36, '#1d1644', { stroke: '#4c3a7c' }),
    ),
  ];
  return [
    wall,
    drawRect([0, FLOOR_Y], WIDTH, HEIGHT, '#3a2248'),
    drawReflection(wall, FLOOR_Y, 0.4),
    mapRange(41, (index) =>
      drawLine(
        [
          [index * 30, FLOOR_Y],
          [600 + (index - 20) * 95, HEIGHT],
        ],
        NIGHT,
        1,
        { opacity: 0.4 },
      ),
    ),
    drawGlow([600, 610], 330, 70, AMBER, 0.5),
    drawHaze(FLOOR_Y + 60, HEIGHT, NIGHT, 0.9),
    drawAt([470, 640], 1.1, [drawPerson([0, 0], 176, 2, '#2b9f9a'), drawListeningAura()]),
    drawPerson([520, 642], 122, 7, '#e39a3c'),
  ];
}
