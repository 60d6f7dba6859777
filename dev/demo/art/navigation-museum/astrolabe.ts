import {
  BRASS,
  drawCord,
  drawDisplayCase,
  drawLabel,
  drawNumerals,
  drawRelief,
  drawRing,
  drawRotated,
  drawScrew,
  drawSpindle,
  drawTicks,
  drawTurnedRing,
  getPolarPoint,
  INHERIT,
  ORIGIN,
  ROOMS,
} from '../gallery';
import {
  drawAt,
  drawBlurred,
  drawCircle,
  drawGlow,
  drawLine,
  drawPath,
  drawRect,
  drawStroke,
  drawText,
  LAMPLIGHT,
  mapRange,
  type Svg,
} from '../kit';

const SUN_BEARING_DEG = -52;
const VANE_RADIUS = 104;

function drawWheel(): Svg {
  const casting = [
    drawRing(226, INHERIT, 60),
    drawStroke('M-210 0H210M0 -210V210', INHERIT, 40),
    drawPath('M-20 70C-26 128 -80 130 -128 160L-90 205H90L128 160C80 130 26 128 20 70Z', INHERIT),
    [-90, 0, 90].map((bearing) =>
      drawRotated(
        bearing,
        drawPath('M-20 -150Q-22 -186 -54 -192L0 -215L54 -192Q22 -186 20 -150Z', INHERIT),
      ),
    ),
    drawPath('M-62 -246Q-28 -254 -20 -280H20Q28 -254 62 -246Z', INHERIT),
    drawCircle(ORIGIN, 52, INHERIT),
  ];
  return [
    drawRelief(casting, BRASS, 20),
    [250, 238, 228, 203].map((radius) => [
      drawAt([0.8, 0.8], 1, drawRing(radius, BRASS.highlight, 0.8)),
      drawRing(radius, BRASS.shadow, 1.2),
    ]),
    drawTicks({ radius: 250, length: 12, count: 181, fromDeg: -90, stepDeg: 1 }, BRASS.shadow, 1),
    drawTicks({ radius: 250, length: 22, count: 37, fromDeg: -90, stepDeg: 5 }, BRASS.shadow, 1.5),
    drawNumerals(
      mapRange(19, (index) => 90 - Math.abs(index - 9) * 10),
      { radius: 209, size: 17, fromDeg: -90, stepDeg: 10 },
      BRASS.shadow,
    ),
    drawStroke('M-203 0H203M0 -203V130', BRASS.shadow, 1),
    drawText('1602', [0, 180], 32, BRASS.shadow, { 'letter-spacing': 4 }),
    [-72, 72].map((x) =>
      drawAt([x, 168], 1, drawTicks({ radius: 9, length: 7, count: 8 }, BRASS.shadow, 1.6)),
    ),
  ];
}

function drawAlidade(): Svg {
  const drawBothEnds = (shape: Svg): Svg =>
    [0, 180].map((turn) => drawRotated(SUN_BEARING_DEG + turn, shape));
  const polished = { ...BRASS, dark: '#b8762c', base: '#eeb650' };
  return [
    drawRelief(
      [
        drawBothEnds(
          drawPath('M-17 0V-150Q-30 -164 -16 -178L0 -246L16 -178Q30 -164 17 -150V0Z', INHERIT),
        ),
        drawCircle(ORIGIN, 38, INHERIT),
      ],
      polished,
      8,
    ),
    drawBothEnds(drawStroke('M0 -40V-240', BRASS.shadow, 1)),
    drawRelief(
      drawBothEnds(drawRect([-44, -VANE_RADIUS - 7], 88, 14, INHERIT, { rx: 4 })),
      polished,
      22,
    ),
    drawTurnedRing(0, 29, BRASS, 30),
    drawRing(29, BRASS.shadow, 1.2),
    drawScrew(ORIGIN, 15),
  ];
}

function drawSunbeam(): Svg {
  const ends = [getPolarPoint(900, SUN_BEARING_DEG), getPolarPoint(-VANE_RADIUS, SUN_BEARING_DEG)];
  return [
    drawBlurred(drawLine(ends, LAMPLIGHT, 12, { opacity: 0.6 }), 7),
    drawLine(ends, '#fffbe8', 2.2),
    [VANE_RADIUS + 6, 6 - VANE_RADIUS].map((radius) =>
      drawGlow(getPolarPoint(radius, SUN_BEARING_DEG), 30, 30, '#ffffff', 1),
    ),
  ];
}

export function drawAstrolabe(): Svg {
  const exhibit = drawAt([596, 462], 1, [
    drawCord('M0 -480V-352', 6),
    drawAt([0, -320], 1, drawRelief(drawRing(36, INHERIT, 11), BRASS, 6)),
    drawWheel(),
    drawSpindle([30, -281], 'left', BRASS, [
      [8, 8],
      [44, 13],
      [8, 8],
    ]),
    drawAlidade(),
    drawSunbeam(),
  ]);
  return [drawDisplayCase({ ...ROOMS.stars, colour: '#8a3580' }, exhibit), drawLabel(10)];
}
