import { SIGN_FONT } from '../city/signs';
import {
  AMBER,
  createLinearGradient,
  drawCircle,
  drawGlow,
  drawPath,
  drawRect,
  drawStroke,
  drawText,
  type Svg,
} from '../kit';

const NAME = 'CHICAGO';
const BULB = '#fff6d2';

function drawBulbs(pathData: string): Svg {
  return [
    drawStroke(pathData, '#f09030', 26),
    drawStroke(pathData, BULB, 14, { 'stroke-dasharray': '0.1 24' }),
  ];
}

function drawSignBoard(outline: string): Svg {
  return [
    drawPath(
      outline,
      createLinearGradient([
        [0, '#c81c38'],
        [1, '#f0482c'],
      ]),
    ),
    drawBulbs(outline),
  ];
}

/** In centimetres, standing on the origin. */
export function drawVerticalSign(): Svg {
  return [
    drawGlow([0, -950], 750, 1500, '#ff5a3c', 0.7),
    drawSignBoard(
      'M0 40Q-70 -60 -170 -90V-1720Q-250 -1800 -150 -1850Q-70 -1860 0 -1990Q70 -1860 150 -1850Q250 -1800 170 -1720V-90Q70 -60 0 40Z',
    ),
    drawBulbs('M-110 -1740Q0 -1850 110 -1740M0 -1800V-1900'),
    [...NAME].map((letter, index) =>
      drawText(letter, [0, -1500 + index * 226], 250, BULB, SIGN_FONT),
    ),
  ];
}

export function drawLetterBoard(width: number, lines: readonly string[]): Svg {
  const half = width / 2;
  return [
    drawSignBoard(`M${-half} 0V-290H${half}V0Z`),
    drawRect([40 - half, -250], width - 80, 210, '#fff4dc'),
    lines.map((line, index) =>
      drawText(line, [0, -162 + index * 92], 76, '#30183c', { ...SIGN_FONT, 'letter-spacing': 6 }),
    ),
  ];
}

/** The front of the marquee, with the city's Y in a circle behind the name. */
export function drawMarqueeFront(width: number): Svg {
  const half = width / 2;
  return [
    drawGlow([0, -250], width, 700, AMBER, 0.55),
    drawSignBoard(
      `M${-half} -290Q${-half} -470 ${120 - half} -440Q-480 -590 -230 -580Q0 -780 230 -580Q480 -590 ${half - 120} -440Q${half} -470 ${half} -290Z`,
    ),
    drawCircle([0, -470], 160, '#8a1840', { stroke: '#e87830', 'stroke-width': 14 }),
    drawStroke('M0 -320V-470L-105 -580M0 -470L105 -580', '#e87830', 22),
    drawText(NAME, [0, -345], 190, BULB, {
      ...SIGN_FONT,
      'letter-spacing': 14,
      stroke: '#8a1840',
      'stroke-width': 6,
    }),
    drawLetterBoard(width, ['TONIGHT AT EIGHT', 'BLUES ON STATE STREET']),
  ];
}
