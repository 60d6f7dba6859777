import {
  BRASS,
  createTexture,
  drawBezel,
  drawCompassRose,
  drawDisplayCase,
  drawFleurDeLis,
  drawKnob,
  drawLabel,
  drawNumerals,
  drawRelief,
  drawRing,
  drawRotated,
  drawSpindle,
  drawTicks,
  drawTurnedRing,
  INHERIT,
  INK,
  MAHOGANY,
  ORIGIN,
  ROOMS,
} from '../gallery';
import {
  createLinearGradient,
  createRadialGradient,
  drawAt,
  drawCircle,
  drawGlow,
  drawGroup,
  drawPath,
  drawStroke,
  mapRange,
  NIGHT,
  type Svg,
} from '../kit';
import { drawBoxFront } from './instrumentBox';

const CARD_RADIUS = 236;

/** The horizontal plane through canvas row `y`, foreshortened as if seen from above. */
function drawOnPlane(y: number, children: Svg): string {
  return drawGroup(children, { transform: `translate(600 ${y}) scale(1 0.74)` });
}

function drawCard(): Svg {
  return [
    drawCircle(
      ORIGIN,
      CARD_RADIUS,
      createRadialGradient(
        [
          [0, '#f6e6c0'],
          [0.7, '#e6cc9c'],
          [1, '#b8946e'],
        ],
        [0.45, 0.42],
        0.6,
      ),
    ),
    [222, 210, 192].map((radius) => drawRing(radius, INK, 1)),
    drawTicks({ radius: 222, length: 7, count: 360 }, INK, 0.7),
    drawTicks({ radius: 222, length: 12, count: 72 }, INK, 1.2),
    drawNumerals(
      mapRange(36, (index) => index * 10),
      { radius: 197, size: 10.5 },
      INK,
    ),
    drawCompassRose(152),
    drawNumerals(['E', 'S', 'W'], { radius: 158, size: 36, fromDeg: 90, stepDeg: 90 }, INK),
    drawNumerals(['NE', 'SE', 'SW', 'NW'], { radius: 156, size: 21, fromDeg: 45 }, '#a02a38'),
    mapRange(8, (index) =>
      drawRotated(22.5 + index * 45, drawPath('M0 -186L5 -168L0 -150L-5 -168Z', '#1f6f70')),
    ),
    drawAt([0, -142], 0.54, drawFleurDeLis('#a02a38')),
    drawKnob(ORIGIN, 10, BRASS),
  ];
}

function drawBoxInterior(): Svg {
  const opening = 'M304 166H896L944 650H256Z';
  return [
    drawPath(
      opening,
      createLinearGradient([
        [0, MAHOGANY.base],
        [0.3, MAHOGANY.dark],
        [1, MAHOGANY.shadow],
      ]),
    ),
    drawPath(opening, createTexture(MAHOGANY)),
    drawPath('M304 166L326 270H874L896 166L874 270L910 650H256Z', NIGHT, { opacity: 0.45 }),
    drawGlow([610, 450], 400, 300, NIGHT, 1),
    drawAt(
      [600, 400],
      1,
      drawRelief(
        drawPath('M-314 -252H314L370 270H-370ZM-294 -234H294L342 248H-342Z', INHERIT),
        MAHOGANY,
        4,
      ),
    ),
  ];
}

export function drawCompass(): Svg {
  const pivot = drawSpindle([0, -338], 'down', BRASS, [
    [12, 24],
    [8, 13],
    [14, 8],
    [8, 15],
    [18, 11],
  ]);
  const bowlPivot = drawSpindle([0, -306], 'down', BRASS, [
    [8, 12],
    [18, 15],
    [20, 7],
  ]);
  const exhibit = [
    drawBoxInterior(),
    mapRange(6, (index) =>
      drawOnPlane(
        424 - index * 3.5,
        drawTurnedRing(286, 298, { ...BRASS, dark: BRASS.shadow, base: BRASS.dark }, 24),
      ),
    ),
    drawOnPlane(402, [drawTurnedRing(284, 299, BRASS, -40), drawRing(299, BRASS.highlight, 1)]),
    drawOnPlane(406, [
      [90, 270].map((bearing) => drawRotated(bearing, pivot)),
      [0, 180].map((bearing) => drawRotated(bearing, bowlPivot)),
    ]),
    mapRange(4, (index) =>
      drawOnPlane(
        414 - index * 6,
        drawTurnedRing(220, 256 + index * 2.6, { ...BRASS, dark: BRASS.shadow }, 28),
      ),
    ),
    drawOnPlane(390, [
      drawRotated(-16, drawCard()),
      drawStroke('M0 -236V-216', INK, 5),
      drawBezel(CARD_RADIUS, BRASS),
    ]),
    drawBoxFront(740, 82),
  ];
  return [drawDisplayCase(ROOMS.deck, exhibit), drawLabel(1)];
}
