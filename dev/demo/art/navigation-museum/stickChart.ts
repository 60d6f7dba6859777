import {
  BRASS,
  drawDisplayCase,
  drawLabel,
  drawRotated,
  drawSpindle,
  OAK,
  ORIGIN,
  ROOMS,
} from '../gallery';
import {
  createRadialGradient,
  createRandom,
  drawAt,
  drawBlurred,
  drawEllipse,
  drawLine,
  drawPath,
  drawStroke,
  interpolateValue,
  mapRange,
  NIGHT,
  type Point,
  type Svg,
} from '../kit';

/** `bow` is the displacement of the stick's midpoint from the straight line between its ends. */
type Stick = { from: Point; to: Point; bow?: Point };

const FRAME: Stick[] = [
  ...[-300, 0, 300].map((x): Stick => ({ from: [x, -240], to: [x, 240] })),
  ...[-240, 0, 240].map((y): Stick => ({ from: [-300, y], to: [300, y] })),
];
const SWELLS: Stick[] = [-1, 1].flatMap((side): Stick[] => [
  { from: [side * 300, 0], to: [0, -240] },
  { from: [side * 300, 0], to: [0, 240] },
  { from: [side * 300, -240], to: [side * 300, 240], bow: [-side * 200, 0] },
  { from: [side * 100, -240], to: [side * 100, 240], bow: [side * 110, 0] },
  { from: [-300, side * 170], to: [300, side * 170], bow: [0, -side * 67] },
]);
const ISLANDS: Point[] = [
  [0, 0],
  [-150, -120],
  [150, 120],
  [210, 0],
  [-100, 0],
  [0, -103],
  [100, -240],
  [-300, 170],
  [-150, 120],
  [300, -170],
  [0, 240],
  [172, -142],
];

/** The stick runs a little past both ends, where it is lashed. */
function getStickPoints({ from, to, bow = [2, 3] }: Stick): Point[] {
  return mapRange(40, (_, fraction) => {
    const position = interpolateValue(-0.035, 1.035, fraction);
    const bend = 4 * position * (1 - position);
    return [
      interpolateValue(from[0], to[0], position) + bow[0] * bend,
      interpolateValue(from[1], to[1], position) + bow[1] * bend,
    ];
  });
}

function drawStick(stick: Stick, width: number): Svg {
  const points = getStickPoints(stick);
  return [
    drawAt([1.4, 1.6], 1, drawLine(points, OAK.shadow, width + 1.5)),
    drawLine(points, OAK.base, width),
    drawAt([-1, -1], 1, drawLine(points, '#e8b46c', width * 0.58)),
    drawAt([-2, -2], 1, drawLine(points, OAK.highlight, 1.3, { 'stroke-dasharray': '70 9 22 14' })),
    drawLine(points, OAK.dark, 0.7, { 'stroke-dasharray': '18 31 44 12', opacity: 0.7 }),
  ];
}

function drawLashing(centre: Point): string {
  const turns = mapRange(4, (index) => {
    const turn = `M${index * 3.4 - 5} -11q2 11 0 22`;
    return [drawStroke(turn, OAK.shadow, 4), drawStroke(turn, '#b9814e', 2.2)];
  });
  return drawAt(centre, 1, [drawRotated(45, turns), drawRotated(-45, turns)]);
}

function drawCowrie(): Svg {
  const shell = 'M0 -25C13 -24 19 -6 18 6C17 19 8 24 0 24S-17 19 -18 6C-19 -6 -13 -24 0 -25Z';
  return [
    drawEllipse(ORIGIN, 21, 27, NIGHT, { opacity: 0.3 }),
    drawPath(
      shell,
      createRadialGradient(
        [
          [0, '#ffffff'],
          [0.5, '#f6e4c4'],
          [1, '#b98a72'],
        ],
        [0.4, 0.36],
        0.66,
      ),
    ),
    drawEllipse(
      [0, 1],
      11.5,
      17,
      createRadialGradient(
        [
          [0, '#efe4ec'],
          [1, '#b9a0b4'],
        ],
        [0.38, 0.34],
        0.7,
      ),
      { stroke: '#eda040', 'stroke-width': 1.6 },
    ),
    drawStroke('M0 -24.5v3M0 23.5v-2', OAK.dark, 2.4),
    drawEllipse([-5, -6], 2.6, 6, '#ffffff'),
  ];
}

export function drawStickChart(): Svg {
  const random = createRandom(23);
  const sticks = [...FRAME, ...SWELLS];
  const exhibit = [
    [400, 800].map((x) =>
      drawSpindle([x, 656], 'down', BRASS, [
        [22, 9],
        [58, 4],
        [6, 16],
        [10, 44],
      ]),
    ),
    drawAt([600, 424], 1, [
      drawBlurred(
        drawAt(
          [18, 22],
          1,
          sticks.map((stick) => drawLine(getStickPoints(stick), NIGHT, 10, { opacity: 0.5 })),
        ),
        5,
      ),
      FRAME.map((stick) => drawStick(stick, 13)),
      SWELLS.map((stick) => drawStick(stick, 8.5)),
      sticks.map(({ from, to }) => [drawLashing(from), drawLashing(to)]),
      ISLANDS.map((island) =>
        drawAt(
          island,
          random.getNumber(0.85, 1.15),
          drawRotated(random.getNumber(-50, 50), drawCowrie()),
        ),
      ),
    ]),
  ];
  return [drawDisplayCase(ROOMS.pacific, exhibit), drawLabel(23)];
}
