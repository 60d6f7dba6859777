import {
  AMBER,
  createLinearGradient,
  createRandom,
  drawAt,
  drawBlurred,
  drawCircle,
  drawGlow,
  drawGroup,
  drawHaze,
  drawLine,
  drawPath,
  drawRect,
  drawReflection,
  drawStroke,
  drawText,
  HEIGHT,
  LAMPLIGHT,
  mapRange,
  mixColours,
  NIGHT,
  type Point,
  type Svg,
  WIDTH,
} from '../kit';
import { drawRing, drawTicks } from './dials';
import { INK } from './materials';

/** Exhibits stand on this line. */
export const SHELF_Y = 752;
const SHELF_BACK_Y = 690;

function drawRhumbLines(): Svg {
  const nodes: Point[] = [
    [130, 210],
    [1070, 170],
    [1010, 590],
    [210, 620],
  ];
  return nodes.map((node) =>
    drawAt(node, 1, [
      drawTicks({ radius: 1300, length: 1290, count: 32 }, LAMPLIGHT, 0.5),
      [46, 54].map((radius) => drawRing(radius, LAMPLIGHT, 1.4)),
      drawTicks({ radius: 54, length: 8, count: 64 }, LAMPLIGHT, 1.6),
    ]),
  );
}

const PLOUGH: Point[] = [
  [60, 150],
  [118, 166],
  [146, 208],
  [184, 256],
  [172, 306],
  [246, 352],
  [280, 296],
  [184, 256],
];
const CASSIOPEIA: Point[] = [
  [1000, 330],
  [1058, 356],
  [1046, 412],
  [1098, 446],
  [1062, 508],
];

export function drawConstellations(): Svg {
  return [PLOUGH, CASSIOPEIA].map((stars) => [
    drawLine(stars, LAMPLIGHT, 1, { opacity: 0.6 }),
    stars.map((star) => [drawGlow(star, 16, 16, LAMPLIGHT, 0.8), drawCircle(star, 3, '#ffffff')]),
  ]);
}

function drawStarChart(): Svg {
  const random = createRandom(8);
  return [
    drawAt([600, 400], 1, [
      [370, 470, 570, 584, 690].map((radius) => drawRing(radius, LAMPLIGHT, 1)),
      drawTicks({ radius: 800, length: 430, count: 24 }, LAMPLIGHT, 0.7),
      drawTicks({ radius: 584, length: 14, count: 360 }, LAMPLIGHT, 1.2),
    ]),
    mapRange(220, () =>
      drawCircle(
        [random.getNumber(0, WIDTH), random.getNumber(0, SHELF_BACK_Y)],
        random.getNumber(0.6, 2.4),
        '#ffffff',
      ),
    ),
    drawConstellations(),
  ];
}

function drawSwells(): Svg {
  const islands: Point[] = [
    [-60, 120],
    [1290, 640],
  ];
  return islands.map((island) =>
    drawAt(
      island,
      1,
      mapRange(20, (index) => drawRing(90 + index * 42, '#c8fff4', 0.9)),
    ),
  );
}

type Room = { colour: string; drawMural: () => Svg };

export const ROOMS = {
  deck: { colour: '#1f6f92', drawMural: drawRhumbLines },
  stars: { colour: '#5a3cb0', drawMural: drawStarChart },
  pacific: { colour: '#0f9496', drawMural: drawSwells },
} as const satisfies Record<string, Room>;

function drawSpotlight(): Svg {
  const random = createRandom(12);
  const beam = createLinearGradient([
    [0, LAMPLIGHT, 0.34],
    [1, LAMPLIGHT, 0],
  ]);
  return [
    drawBlurred(drawPath('M250 -40H380L1010 740H270Z', beam), 22),
    mapRange(60, () => {
      const y = random.getNumber(0, 560);
      return drawCircle(
        [random.getNumber(270, 400 + y * 0.8), y],
        random.getNumber(0.5, 1.6),
        LAMPLIGHT,
        { opacity: random.getNumber(0.15, 0.6) },
      );
    }),
  ];
}

/** The card with the stop's number. It lies outside the app's wide and square crops. */
export function drawLabel(stopNumber: number): string {
  return drawAt([1104, 818], 1, [
    drawGlow([6, 4], 80, 12, NIGHT, 0.9),
    drawPath(
      'M-44 -52H40L48 0H-40Z',
      createLinearGradient([
        [0, '#dcc9a8'],
        [1, '#9d8a8c'],
      ]),
    ),
    drawText(String(stopNumber), [0, -22], 25, INK, { 'font-weight': 'bold' }),
    drawStroke('M-24 -14H30M-16 -8H24', INK, 1.2, { opacity: 0.4 }),
  ]);
}

export function drawDisplayCase({ colour, drawMural }: Room, exhibit: Svg): Svg {
  const shelf = createLinearGradient([
    [0, mixColours(colour, NIGHT, 0.55)],
    [1, NIGHT],
  ]);
  return [
    drawRect([0, 0], WIDTH, HEIGHT, mixColours(colour, NIGHT, 0.8)),
    drawGlow([580, 420], 900, 680, colour, 1),
    drawGroup(drawMural(), { opacity: 0.26 }),
    drawHaze(520, SHELF_BACK_Y, NIGHT, 0.55),
    drawSpotlight(),
    drawRect([0, SHELF_BACK_Y], WIDTH, HEIGHT - SHELF_BACK_Y, shelf),
    drawGlow([600, SHELF_BACK_Y], 700, 2.5, LAMPLIGHT, 0.6),
    drawGlow([600, SHELF_Y], 620, 66, AMBER, 0.6),
    drawReflection(exhibit, SHELF_Y, 0.42),
    drawHaze(SHELF_Y, HEIGHT, NIGHT, 0.9),
    drawGlow([620, SHELF_Y], 380, 20, NIGHT, 0.8),
    exhibit,
    drawPath(
      'M930 0H1060L760 900H630ZM1085 0H1105L805 900H785Z',
      createLinearGradient([
        [0, '#cfe0ff', 0.06],
        [0.7, '#cfe0ff', 0],
      ]),
    ),
  ];
}
