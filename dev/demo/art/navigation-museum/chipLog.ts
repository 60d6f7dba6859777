import {
  BRASS,
  createArcPath,
  drawCord,
  drawDisplayCase,
  drawKnob,
  drawLabel,
  drawRelief,
  drawSpindle,
  getPolarPoint,
  INHERIT,
  INK,
  MAHOGANY,
  OAK,
  ROOMS,
  type Section,
  SILVER,
} from '../gallery';
import {
  AMBER,
  createLinearGradient,
  createRandom,
  drawAt,
  drawCircle,
  drawClipped,
  drawGlow,
  drawPath,
  drawRect,
  drawStroke,
  mapRange,
  NIGHT,
  type Point,
  type Svg,
} from '../kit';

const BULBS =
  'M-56 -190C-112 -150 -96 -62 -8 -6V6C-96 62 -112 150 -56 190H56C112 150 96 62 8 6V-6C96 -62 112 -150 56 -190Z';
const PILLAR_HALF: Section[] = [
  [16, 14],
  [10, 9],
  [14, 13],
  [128, 8],
  [10, 12],
  [12, 15],
];

function drawSand(): Svg {
  const random = createRandom(4);
  const heaps =
    'M-100 -92Q-40 -92 0 -76Q40 -92 100 -92V0H2V108Q40 140 100 150V190H-100V150Q-40 140 -2 108V0H-100Z';
  const grains = mapRange(1500, (index) =>
    drawCircle(
      [random.getNumber(-100, 100), random.getNumber(-95, 190)],
      0.7,
      index % 2 === 0 ? '#fff0c899' : '#8a442499',
    ),
  );
  const fill = createLinearGradient(
    [
      [0, '#e8903c'],
      [0.35, '#ffd48a'],
      [1, '#a8502c'],
    ],
    [0, 0],
    [1, 0],
  );
  return drawClipped([drawRect([-100, -100], 200, 290, fill), grains], drawPath(heaps, AMBER));
}

function drawSandglass(): Svg {
  const glass = createLinearGradient(
    [
      [0, '#d8f4ff', 0.5],
      [0.2, '#d8f4ff', 0.1],
      [0.8, '#d8f4ff', 0.06],
      [1, '#d8f4ff', 0.4],
    ],
    [0, 0],
    [1, 0],
  );
  return [
    drawGlow([0, 20], 200, 260, AMBER, 0.3),
    drawClipped(drawSand(), drawPath(BULBS, NIGHT, { transform: 'scale(0.95 1)' })),
    drawPath(BULBS, glass, { stroke: '#d8f4ff', 'stroke-width': 1.6, 'stroke-opacity': 0.7 }),
    drawStroke('M-58 -168C-78 -146 -76 -110 -58 -78M-44 62C-66 86 -76 116 -72 140', '#ffffff', 6, {
      opacity: 0.75,
    }),
    drawStroke('M70 -150Q78 -126 68 -100M62 84Q76 110 76 134', '#ffffff', 2.5, { opacity: 0.4 }),
    drawSpindle([0, -11], 'down', BRASS, [
      [6, 19],
      [10, 15],
      [6, 19],
    ]),
    [-108, 108].map((x) =>
      drawSpindle([x, -190], 'down', BRASS, [...PILLAR_HALF, ...[...PILLAR_HALF].reverse()]),
    ),
    drawSpindle([0, -224], 'down', MAHOGANY, [
      [8, 126],
      [20, 136],
      [8, 128],
    ]),
    drawSpindle([0, 188], 'down', MAHOGANY, [
      [8, 128],
      [20, 136],
      [8, 126],
    ]),
    [-108, 108].map((x) => drawKnob([x, -231], 10, BRASS)),
  ];
}

function drawReel(): Svg {
  const roundness = createLinearGradient([
    [0, NIGHT, 0.35],
    [0.25, NIGHT, 0],
    [0.55, NIGHT, 0.15],
    [1, NIGHT, 0.8],
  ]);
  return [
    [-178, 178].map((x) =>
      drawSpindle([x, 0], 'down', BRASS, [
        [30, 10],
        [346, 5],
        [8, 14],
        [10, 36],
      ]),
    ),
    drawSpindle([246, 0], 'left', OAK, [
      [14, 21],
      [66, 16],
      [12, 23],
      [308, 10],
      [12, 23],
      [66, 16],
      [14, 21],
    ]),
    [-108, 108].map((y) => drawSpindle([130, y], 'left', OAK, [[260, 7]])),
    drawRect([-124, -84], 248, 168, OAK.shadow),
    mapRange(27, (index) => drawCord(`M${-118 + index * 9} ${-84 - (index % 3)}q9 84 0 168`, 8)),
    mapRange(4, (index) => drawCord(`M${-104 + index * 52} -88q40 80 44 174`, 8)),
    drawRect([-124, -90], 248, 182, roundness, { rx: 6 }),
    [148, -122].map((x) =>
      drawSpindle([x, 0], 'left', OAK, [
        [5, 126],
        [16, 136],
        [5, 126],
      ]),
    ),
  ];
}

function drawKnot(centre: Point): string {
  return drawAt(centre, 1, [
    drawPath('M0 0l-10 34l9 -5l7 8Z', '#e8465c'),
    mapRange(3, (index) => drawCord(`M${index * 7 - 10} -8q8 6 4 17`, 7)),
  ]);
}

function drawChip(): Svg {
  const holes: Point[] = [
    [0, 36],
    [-104, 172],
    [104, 172],
  ];
  return [
    drawRelief(drawPath(`${createArcPath(250, 140, 220)}L0 0Z`, INHERIT), OAK, 14),
    drawRelief(
      drawStroke(createArcPath(238, 140, 220), INHERIT, 26, { 'stroke-linecap': 'butt' }),
      { ...SILVER, light: SILVER.base, base: SILVER.dark },
      6,
    ),
    mapRange(9, (index) => drawKnob(getPolarPoint(238, 144 + index * 9), 4, BRASS)),
    holes.map(([x, y]) => [
      drawCircle([x, y], 8, INK),
      drawCord(`M${x} ${y}Q${x / 2 - 50} ${y + 6} -142 66`, 5),
    ]),
    drawSpindle([-112, 68], 'left', MAHOGANY, [
      [16, 6],
      [8, 13],
      [34, 10],
    ]),
  ];
}

export function drawChipLog(): Svg {
  const knots: Point[] = [
    [606, 528],
    [512, 688],
    [640, 662],
  ];
  const exhibit = [
    drawAt([730, 322], 1, drawReel()),
    drawAt([322, 506], 1.1, drawSandglass()),
    drawCord('M650 404C650 520 560 560 522 640S520 752 580 738S640 600 676 568', 7),
    knots.map(drawKnot),
    drawAt([836, 496], 1, drawChip()),
  ];
  return [drawDisplayCase({ ...ROOMS.deck, colour: '#2a55a8' }, exhibit), drawLabel(4)];
}
