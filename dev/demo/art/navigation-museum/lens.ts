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
  drawTurnedRing,
  INHERIT,
  type Material,
  ORIGIN,
  ROOMS,
} from '../gallery';
import {
  AMBER,
  createLinearGradient,
  createRadialGradient,
  drawAt,
  drawBlurred,
  drawCircle,
  drawClipped,
  drawGlow,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawStroke,
  interpolateValue,
  LAMPLIGHT,
  mapRange,
  mixColours,
  NIGHT,
  type Point,
  type Svg,
} from '../kit';

const RADIUS = 232;
const BELT_HALF_HEIGHT = 122;
const [TOP_Y, BOTTOM_Y] = [-296, 236];
const PANEL_EDGE = 0.54;
const LIT_GLASS: Material = {
  highlight: '#fffdf0',
  light: '#ffe2a0',
  base: '#e8963e',
  dark: '#2b7480',
  shadow: '#123048',
  texture: 'metal',
};

function getHalfWidth(y: number): number {
  const overhang = Math.max(0, Math.abs(y) - BELT_HALF_HEIGHT + 30);
  return RADIUS * (1 - (overhang / (y < 0 ? 242 : 280)) ** 2);
}

function drawPrismRing(y: number, height: number): Svg {
  const [top, bottom] = [getHalfWidth(y) + 3, getHalfWidth(y + height) + 5];
  const sag = y * 0.06;
  const core = mixColours('#fff6d8', AMBER, (Math.abs(y) - 110) / 220);
  const glass = createLinearGradient(
    [
      [0, '#a8f0e4'],
      [0.07, '#246a80'],
      [0.2, '#5fb4a8'],
      [0.34, '#f0ac50'],
      [0.5, core],
      [0.66, '#f0ac50'],
      [0.8, '#3f949a'],
      [0.93, '#27407e'],
      [1, '#a8d8f0'],
    ],
    [0, 0],
    [1, 0],
  );
  const outline = `M${-top} ${y}Q0 ${y + sag} ${top} ${y}L${bottom} ${y + height}Q0 ${y + height + sag} ${-bottom} ${y + height}Z`;
  return [
    drawPath(outline, glass),
    drawStroke(
      `M${-bottom} ${y + height - 2}Q0 ${y + height + sag - 2} ${bottom} ${y + height - 2}`,
      '#3a2440',
      4,
      { opacity: 0.45 },
    ),
    drawStroke(`M${-top} ${y + 1}Q0 ${y + sag + 1} ${top} ${y + 1}`, '#ffffff', 1.3, {
      opacity: 0.8,
    }),
    drawGlow([-top * 0.74, y + height / 2 + sag * 0.2], 16, 6, '#ffffff', 0.9),
  ];
}

function drawBullseye(): string {
  const halfWidth = RADIUS * PANEL_EDGE;
  const rings = mapRange(10, (index) => {
    const radius = 38 + index * 14.5;
    return [
      drawTurnedRing(
        radius,
        radius + 10,
        { ...LIT_GLASS, dark: mixColours('#d88434', LIT_GLASS.dark, index / 6) },
        -40 + index * 4,
      ),
      drawTurnedRing(
        radius + 10,
        radius + 15,
        { ...LIT_GLASS, base: '#8a5030', dark: LIT_GLASS.shadow },
        50,
      ),
      drawRing(radius, '#fffdf0', 0.9),
      drawStroke(
        createArcPath(radius + 5, 40 + index * 5, 52 + index * 5),
        index % 2 === 0 ? '#ff9ad0' : '#8ff4ff',
        2.5,
        { opacity: 0.6 },
      ),
    ];
  });
  const centre = drawCircle(
    ORIGIN,
    38,
    createRadialGradient([
      [0.4, '#ffffff'],
      [0.8, LAMPLIGHT],
      [1, AMBER],
    ]),
  );
  return drawClipped(
    [rings, centre],
    drawRect([-halfWidth, -BELT_HALF_HEIGHT], halfWidth * 2, BELT_HALF_HEIGHT * 2, NIGHT),
  );
}

function drawFramework(): Svg {
  const ribs = [-1, -PANEL_EDGE, PANEL_EDGE, 1];
  const bars = [
    ribs.map((offset) =>
      drawLine(
        mapRange(40, (_, fraction): Point => {
          const y = interpolateValue(TOP_Y, BOTTOM_Y, fraction);
          return [offset * getHalfWidth(y), y];
        }),
        INHERIT,
        Math.abs(offset) === 1 ? 5 : 9,
      ),
    ),
    [-1, 1].map((side) =>
      drawStroke(`M${-RADIUS} ${side * BELT_HALF_HEIGHT}H${RADIUS}`, INHERIT, 13),
    ),
  ];
  return [
    drawRelief(bars, { ...BRASS, highlight: BRASS.light, light: BRASS.base, base: BRASS.dark }, 3),
    ribs.map((offset) =>
      [-1, 1].map((side) => drawScrew([offset * (RADIUS - 3), side * BELT_HALF_HEIGHT], 6)),
    ),
  ];
}

function drawBeams(): string {
  const beam = drawPath(
    'M0 -26L720 -84V84L0 26Z',
    createLinearGradient(
      [
        [0.2, LAMPLIGHT, 0.7],
        [1, LAMPLIGHT, 0],
      ],
      [0, 0],
      [1, 0],
    ),
  );
  return drawBlurred(
    [-22, 0, 180, 202].map((angle) => drawRotated(angle, beam)),
    5,
  );
}

export function drawLens(): Svg {
  const exhibit = drawAt([600, 444], 1, [
    drawBeams(),
    drawGlow(ORIGIN, 480, 440, AMBER, 0.7),
    mapRange(9, (index) => drawPrismRing(TOP_Y + 3 + index * 19, 17)),
    mapRange(6, (index) => drawPrismRing(BELT_HALF_HEIGHT + index * 19, 17)),
    [-1, 1].map((side) =>
      drawGroup(drawBullseye(), {
        transform: `translate(${side * 178} 0) scale(0.43 1)`,
        opacity: 0.85,
      }),
    ),
    drawBullseye(),
    drawFramework(),
    drawKnob([0, TOP_Y - 38], 13, BRASS),
    drawSpindle([0, TOP_Y - 28], 'down', BRASS, [
      [8, 26],
      [10, 56],
      [14, 78],
    ]),
    drawSpindle([0, BOTTOM_Y - 2], 'down', BRASS, [
      [18, 184],
      [10, 160],
      [22, 132],
      [10, 170],
      [14, 196],
    ]),
    drawGlow(ORIGIN, 120, 120, '#fff6d8', 0.8),
    drawGlow(ORIGIN, 520, 7, '#ffffff', 0.9),
  ]);
  return [drawDisplayCase({ ...ROOMS.pacific, colour: '#283c96' }, exhibit), drawLabel(305)];
}
