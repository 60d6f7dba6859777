import {
  BRASS,
  drawBezel,
  drawDisplayCase,
  drawKnob,
  drawLabel,
  drawNumerals,
  drawRelief,
  drawRing,
  drawRotated,
  drawScrew,
  drawSpindle,
  drawTicks,
  drawTurnedRing,
  INHERIT,
  INK,
  MAHOGANY,
  ORIGIN,
  ROOMS,
  SILVER,
} from '../gallery';
import {
  createRadialGradient,
  drawAt,
  drawGlow,
  drawPath,
  drawRect,
  drawStroke,
  drawText,
  mapRange,
  NIGHT,
  type Svg,
} from '../kit';
import { drawBoxFront } from './instrumentBox';

const DIAL_RADIUS = 200;
const HOURS = ['XII', 'I', 'II', 'III', 'IIII', 'V', '', 'VII', 'VIII', 'IX', 'X', 'XI'];
const DIAL_SILVER = { ...SILVER, highlight: '#ece6de', light: '#ddd6d0', dark: '#aaa4ba' };
const BLUED_STEEL = '#1f2f86';

function drawSubdialHand(bearingDeg: number, length: number): Svg {
  return [
    drawRotated(bearingDeg, drawPath(`M-2.4 14L0 ${-length}L2.4 14Z`, BLUED_STEEL)),
    drawKnob(ORIGIN, 4, SILVER),
  ];
}

function drawSecondsDial(): Svg {
  return [
    drawTurnedRing(0, 62, DIAL_SILVER, 50),
    [62, 55].map((radius) => drawRing(radius, INK, 0.8)),
    drawTicks({ radius: 62, length: 7, count: 60 }, INK, 0.8),
    drawNumerals([60, 10, 20, 30, 40, 50], { radius: 42, size: 12 }, INK),
    drawSubdialHand(222, 58),
  ];
}

function drawWindingDial(): Svg {
  return [
    [42, 37].map((radius) => drawRing(radius, INK, 0.7)),
    drawTicks({ radius: 42, length: 5, count: 8, fromDeg: 30, stepDeg: 300 / 7 }, INK, 1.2),
    drawNumerals(
      mapRange(8, (index) => index * 8),
      { radius: 26, size: 9.5, fromDeg: 30, stepDeg: 300 / 7 },
      INK,
    ),
    drawText('UP', [42, -35], 8, INK),
    drawText('DOWN', [-46, -35], 8, INK),
    drawSubdialHand(112, 36),
  ];
}

function drawDial(): Svg {
  const hourHand = drawPath(
    'M-4 22L-3 -78C-20 -88 -5 -102 0 -128C5 -102 20 -88 3 -78L4 22Z',
    INHERIT,
  );
  const minuteHand = drawPath('M-4 30L-3 -90L-5 -120L0 -186L5 -120L3 -90L4 30Z', INHERIT);
  const gilt = { ...BRASS, highlight: BRASS.base, light: BRASS.base, base: '#b0701f' };
  return [
    drawTurnedRing(0, DIAL_RADIUS, DIAL_SILVER, -40),
    [186, 176].map((radius) => drawRing(radius, INK, 1)),
    drawTicks({ radius: 186, length: 10, count: 60 }, INK, 1),
    drawTicks({ radius: 186, length: 10, count: 12 }, INK, 4),
    drawNumerals(HOURS, { radius: 146, size: 32 }, INK),
    drawAt([0, -82], 1, drawWindingDial()),
    drawAt([0, 104], 0.9, drawSecondsDial()),
    drawText('TWO DAY', [-76, 4], 13, INK, { 'letter-spacing': 1.5 }),
    drawText('No. 1849', [76, 4], 13, INK, { 'letter-spacing': 1.5 }),
    drawRelief([drawRotated(244, hourHand), drawRotated(52, minuteHand)], gilt, 2),
    drawKnob(ORIGIN, 11, BRASS),
  ];
}

function drawLid(): Svg {
  const velvet = createRadialGradient(
    [
      [0, '#1f7a6c'],
      [1, '#0a2236'],
    ],
    [0.2, 0.1],
    0.9,
  );
  return [
    drawRect([-290, -260], 580, 500, velvet),
    drawRelief(drawPath('M-312 -280H312V240H-312ZM-278 -248H278V150H-278Z', INHERIT), MAHOGANY, 10),
    drawRect([-296, -264], 592, 440, 'none', { stroke: BRASS.base, 'stroke-width': 2.4 }),
    [-296, 296].map((x) => drawScrew([x, -264], 7)),
    drawPath('M-300 160H300L330 226H-330Z', MAHOGANY.shadow),
    drawRelief(
      drawPath('M-312 150H312L346 226H322L294 164H-294L-322 226H-346Z', INHERIT),
      MAHOGANY,
      3,
    ),
  ];
}

export function drawChronometer(): Svg {
  const exhibit = [
    drawAt([600, 420], 1, drawLid()),
    drawAt([600, 404], 1, [
      drawGlow([30, 40], 340, 330, NIGHT, 1),
      drawRelief(drawStroke('M-258 0A258 258 0 0 0 258 0', INHERIT, 15), BRASS, 9),
      [90, 270].map((bearing) =>
        drawRotated(
          bearing,
          drawSpindle([0, -290], 'down', BRASS, [
            [14, 20],
            [8, 9],
            [22, 16],
            [24, 7],
          ]),
        ),
      ),
      drawAt(
        [7, 9],
        1,
        drawTurnedRing(190, 229, { ...BRASS, dark: BRASS.shadow, base: BRASS.dark }, 10),
      ),
      drawDial(),
      drawBezel(DIAL_RADIUS, BRASS),
    ]),
    drawBoxFront(692, 106),
  ];
  return [drawDisplayCase({ ...ROOMS.stars, colour: '#2f4cb4' }, exhibit), drawLabel(15)];
}
