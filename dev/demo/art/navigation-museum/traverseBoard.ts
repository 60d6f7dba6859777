import {
  BRASS,
  drawCompassRose,
  drawCord,
  drawDisplayCase,
  drawFleurDeLis,
  drawKnob,
  drawLabel,
  drawRelief,
  drawRing,
  drawTicks,
  getPolarPoint,
  INHERIT,
  INK,
  MAHOGANY,
  OAK,
  ORIGIN,
  ROOMS,
  SILVER,
  createTexture,
} from '../gallery';
import {
  drawAt,
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  drawText,
  mapRange,
  NIGHT,
  type Point,
  type Svg,
} from '../kit';

const POINT_DEG = 360 / 32;
/** The compass point steered, and the speed in knots, for each half hour so far. */
const COURSES = [4, 4, 5, 7, 8, 8];
const SPEEDS = [4, 5, 5, 7, 6, 4];

function getCourseHole(ringIndex: number, pointIndex: number): Point {
  return getPolarPoint(66 + ringIndex * 17, pointIndex * POINT_DEG);
}

/** The first four half hours fill the left block of holes, and the last four the right. */
function getSpeedHole(halfHourIndex: number, knots: number): Point {
  return [(halfHourIndex < 4 ? -212 : 4) + knots * 21, 272 + (halfHourIndex % 4) * 22];
}

function drawHole([x, y]: Point): Svg {
  return [
    drawCircle([x + 0.7, y + 0.8], 3.3, OAK.highlight, { opacity: 0.7 }),
    drawCircle([x, y], 3, INK),
  ];
}

function drawPeg([x, y]: Point, [anchorX, anchorY]: Point): Svg {
  const head: Point = [x - 5, y - 9];
  return [
    drawLine(
      [
        [x, y],
        [x + 15, y + 12],
      ],
      NIGHT,
      7,
      { opacity: 0.35 },
    ),
    drawCord(
      `M${anchorX} ${anchorY}Q${(x + anchorX) / 2} ${Math.max(y, anchorY) + 44} ${x - 2} ${y - 3}`,
      2,
    ),
    drawLine([[x, y], head], '#e9d8b8', 6),
    drawCircle(head, 9.5, INK),
    drawKnob(head, 8, { ...SILVER, light: '#ffffff', base: '#f4e4c4' }),
  ];
}

function drawCourseDial(): Svg {
  return [
    drawCircle(ORIGIN, 212, '#e2c690'),
    drawRing(205, '#a82f3a', 15),
    drawTicks({ radius: 212, length: 14, count: 32 }, '#f3dfb0', 3),
    drawCompassRose(196),
    drawCircle(ORIGIN, 212, createTexture(OAK)),
    mapRange(8, (ringIndex) =>
      mapRange(32, (pointIndex) => drawHole(getCourseHole(ringIndex, pointIndex))),
    ),
    COURSES.map((pointIndex, ringIndex) => drawPeg(getCourseHole(ringIndex, pointIndex), ORIGIN)),
    drawKnob(ORIGIN, 12, BRASS),
  ];
}

function drawSpeedTable(): Svg {
  return [
    ['#1d5560', createTexture(OAK)].map((fill) =>
      drawRect([-212, 238], 424, 116, fill, { rx: 6, stroke: BRASS.base, 'stroke-width': 2 }),
    ),
    mapRange(9, (column) => [
      [0, 4].map((halfHourIndex) =>
        drawText(
          String(column + 1),
          [getSpeedHole(halfHourIndex, column + 1)[0], 259],
          15,
          '#f3dfb0',
        ),
      ),
      mapRange(8, (halfHourIndex) => drawHole(getSpeedHole(halfHourIndex, column + 1))),
    ]),
    SPEEDS.map((knots, halfHourIndex) => drawPeg(getSpeedHole(halfHourIndex, knots), [0, 320])),
    drawKnob([0, 320], 7, BRASS),
  ];
}

export function drawTraverseBoard(): Svg {
  const board = [
    drawCircle(ORIGIN, 232, INHERIT),
    drawPath('M-110 -200Q-52 -222 -46 -256A47 47 0 0 1 46 -256Q52 -222 110 -200Z', INHERIT),
    drawPath(
      'M-170 140Q-160 216 -234 224V358Q-234 370 -222 370H222Q234 370 234 358V224Q160 216 170 140Z',
      INHERIT,
    ),
  ];
  const exhibit = drawAt([596, 386], 0.94, [
    drawRelief(board, OAK, 18),
    drawRing(222, OAK.shadow, 2, { opacity: 0.6 }),
    drawAt([0, -226], 0.58, drawFleurDeLis('#8f2230')),
    drawCourseDial(),
    drawSpeedTable(),
    drawRelief(drawRect([-280, 366], 570, 22, INHERIT, { rx: 5 }), MAHOGANY, 3),
  ]);
  return [drawDisplayCase({ ...ROOMS.deck, colour: '#23786e' }, exhibit), drawLabel(7)];
}
