import {
  BRASS,
  createArcPath,
  drawDisplayCase,
  drawKnob,
  drawLabel,
  drawRelief,
  drawRing,
  drawRotated,
  drawScrew,
  drawSpindle,
  drawTicks,
  drawTurnedRing,
  getPolarPoint,
  INHERIT,
  INK,
  MAHOGANY,
  type Material,
  ORIGIN,
  ROOMS,
  SILVER,
} from '../gallery';
import {
  createLinearGradient,
  drawAt,
  drawCircle,
  drawGlow,
  drawLine,
  drawPath,
  drawRect,
  drawStroke,
  drawText,
  mapRange,
  type Point,
  type Svg,
} from '../kit';

const LIMB_RADIUS = 452;
const ZERO_BEARING_DEG = 150;
const BLACK_LACQUER: Material = {
  ...SILVER,
  highlight: '#c8c0f0',
  light: '#565082',
  base: '#262244',
  dark: '#16132e',
  shadow: '#0a081c',
};
const BUTT_CAP = { 'stroke-linecap': 'butt' };

function drawFrame(): Svg {
  const circles: [Point, number][] = [
    [[0, 196], 78],
    [[-92, 336], 84],
    [[92, 336], 84],
  ];
  const casting = [
    drawStroke(createArcPath(LIMB_RADIUS, 141, 219), INHERIT, 58, BUTT_CAP),
    [147, 213].map((bearing) =>
      drawLine([ORIGIN, getPolarPoint(LIMB_RADIUS, bearing)], INHERIT, 20),
    ),
    circles.map(([centre, radius]) => drawCircle(centre, radius, 'none', { 'stroke-width': 13 })),
    drawStroke(
      'M0 40V116M-78 190H-120M78 190H120M-10 336H10M-164 292L-182 282M164 292L182 282',
      INHERIT,
      13,
    ),
    drawCircle(ORIGIN, 52, INHERIT),
  ];
  return [
    drawRelief(casting, BRASS, 14),
    [143.5, 216.5].map((bearing) => drawScrew(getPolarPoint(LIMB_RADIUS, bearing), 8)),
  ];
}

/** Each degree of arc reads as two, because the index mirror doubles the angle. */
function drawScale(): Svg {
  const ticks = { radius: LIMB_RADIUS - 17, fromDeg: ZERO_BEARING_DEG };
  return [
    drawStroke(createArcPath(LIMB_RADIUS, 146.4, 213.6), BRASS.shadow, 41, BUTT_CAP),
    drawStroke(
      createArcPath(LIMB_RADIUS, 146.5, 213.5),
      createLinearGradient(
        [
          [0, SILVER.base],
          [0.35, SILVER.light],
          [1, SILVER.base],
        ],
        [0, 0],
        [1, 0],
      ),
      38,
      BUTT_CAP,
    ),
    drawTicks({ ...ticks, length: -10, count: 121, stepDeg: 0.5 }, INK, 0.7),
    drawTicks({ ...ticks, length: -16, count: 25, stepDeg: 2.5 }, INK, 1.1),
    mapRange(13, (index) =>
      drawRotated(
        ZERO_BEARING_DEG - 180 + index * 5,
        drawText(String(index * 10), [0, LIMB_RADIUS + 14], 14, INK),
      ),
    ),
  ];
}

function drawGlassDisc(centre: Point, radius: number, colour: string, opacity: number): string {
  return drawAt(centre, 1, [
    drawCircle(ORIGIN, radius, colour, { opacity }),
    drawGlow([radius * 0.3, radius * 0.35], radius * 0.7, radius * 0.6, '#ffffff', 0.45),
    drawStroke(createArcPath(radius * 0.72, -80, -15), '#ffffff', 2.4, { opacity: 0.8 }),
    drawRing(radius + 3, BRASS.shadow, 8),
    drawTurnedRing(radius, radius + 5.5, BRASS, -40),
  ]);
}

function drawIndexArm(): Svg {
  const arm = [
    drawPath(
      'M-22 0L-14 380Q-16 404 -48 408V486H48V408Q16 404 14 380L22 0ZM-36 424H36V470H-36Z',
      INHERIT,
    ),
    drawCircle(ORIGIN, 42, INHERIT),
  ];
  return drawRotated(-9, [
    drawSpindle([104, 496], 'left', BRASS, [
      [16, 21],
      [8, 9],
      [44, 5],
      [70, 11],
    ]),
    drawRelief(arm, { ...BRASS, dark: '#b8762c', base: '#eeb650' }, 8),
    drawStroke('M0 60V300', BRASS.dark, 3),
    drawRect([-36, 422], 72, 12, SILVER.light),
    drawTicks({ radius: 434, length: 8, count: 21, fromDeg: 176, stepDeg: 0.4 }, INK, 0.6),
    [-40, 40].map((x) => drawScrew([x, 478], 4)),
    drawRelief(drawStroke('M0 326L-34 376', INHERIT, 8), BRASS, 6),
    drawScrew([0, 326], 10),
    drawGlassDisc([-50, 400], 26, '#bfe4ff', 0.3),
  ]);
}

function drawMirror(centre: Point, width: number, height: number): string {
  const glass = createLinearGradient(
    [
      [0, '#5f6fd0'],
      [0.36, '#bfe0ff'],
      [0.42, '#ffffff'],
      [0.52, '#93b4f0'],
      [1, '#3a3488'],
    ],
    [0, 0],
    [1, 1],
  );
  return drawAt(
    centre,
    1,
    drawRotated(-12, [
      drawRelief(
        drawRect([-width / 2 - 7, -height / 2 - 7], width + 14, height + 14, INHERIT, { rx: 6 }),
        BLACK_LACQUER,
        14,
      ),
      drawRect([-width / 2, -height / 2], width, height, glass, {
        rx: 2,
        stroke: BRASS.light,
        'stroke-width': 2,
      }),
      drawKnob([0, -height / 2 - 10], 6, BRASS),
    ]),
  );
}

function drawShades(hinge: Point, fromDeg: number, colours: readonly string[]): string {
  return drawAt(hinge, 1, [
    colours.map((colour, index) => {
      const bearing = fromDeg + index * 36;
      return [
        drawRelief(drawLine([ORIGIN, getPolarPoint(44, bearing)], INHERIT, 10), BRASS, 3),
        drawGlassDisc(getPolarPoint(74, bearing), 28, colour, 0.85),
      ];
    }),
    drawScrew(ORIGIN, 12),
  ]);
}

function drawTelescope(): Svg {
  return [
    drawGlow([170, 214], 190, 30, INK, 0.8),
    drawSpindle([392, 180], 'left', BLACK_LACQUER, [
      [12, 23],
      [22, 16],
    ]),
    drawSpindle([358, 180], 'left', BRASS, [
      [8, 20],
      [74, 16],
      [10, 23],
      [110, 21],
      [8, 27],
      [30, 33],
      [8, 27],
      [70, 24],
      [8, 30],
      [44, 28],
      [7, 32],
    ]),
    drawSpindle([137, 124], 'down', BRASS, [
      [12, 16],
      [12, 6],
    ]),
  ];
}

export function drawSextant(): Svg {
  const exhibit = [
    drawSpindle([580, 540], 'down', BLACK_LACQUER, [[180, 9]]),
    drawSpindle([580, 716], 'down', MAHOGANY, [
      [12, 150],
      [24, 176],
    ]),
    drawAt([580, 204], 1, [
      drawFrame(),
      drawScale(),
      drawShades([-60, 88], -92, ['#a81830', '#c86a10', '#2440b8']),
      drawShades([-186, 280], -104, ['#0c7a62', '#a81830']),
      drawIndexArm(),
      drawMirror([0, -12], 50, 84),
      drawMirror([-134, 190], 48, 62),
      drawTelescope(),
    ]),
  ];
  return [drawDisplayCase(ROOMS.stars, exhibit), drawLabel(12)];
}
