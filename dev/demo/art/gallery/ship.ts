import {
  AMBER,
  createLinearGradient,
  drawAt,
  drawCircle,
  drawGlow,
  drawLine,
  drawPath,
  drawStroke,
  interpolateValue,
  LAMPLIGHT,
  mapRange,
  type Point,
  SILHOUETTE,
  type Svg,
} from '../kit';

type Mast = { x: number; height: number; halfSpan: number };

const MASTS: Mast[] = [
  { x: -138, height: 330, halfSpan: 56 },
  { x: -8, height: 400, halfSpan: 74 },
  { x: 124, height: 368, halfSpan: 68 },
];
/** The heights of the sails' edges, as fractions of the mast's height. */
const YARD_LEVELS = [0.16, 0.39, 0.58, 0.73, 0.85, 0.94];

function createCanvasFill(): string {
  return createLinearGradient(
    [
      [0, '#8f5f9e'],
      [0.38, '#eeb0a0'],
      [0.75, '#ffe9c4'],
      [1, '#fff8e4'],
    ],
    [0, 0.2],
    [1, 0.6],
  );
}

function drawSquareSail({ x, height, halfSpan }: Mast, footLevel: number, headLevel: number): Svg {
  const [footY, headY] = [-height * footLevel - 3, -height * headLevel];
  const [footHalf, headHalf] = [
    halfSpan * (1.16 - footLevel * 0.86),
    halfSpan * (1.12 - headLevel * 0.86),
  ];
  const belly = (footY - headY) * 0.3;
  const middleY = (footY + headY) / 2;
  const outline = `M${x - headHalf} ${headY - 5}L${x + headHalf} ${headY + 5}Q${x + footHalf + belly * 1.3} ${middleY} ${x + footHalf} ${footY + 5}Q${x + belly} ${footY - belly} ${x - footHalf} ${footY - 5}Q${x - headHalf + belly} ${middleY} ${x - headHalf} ${headY - 5}Z`;
  return [
    drawPath(outline, createCanvasFill(), { stroke: '#6a3f70', 'stroke-width': 0.6 }),
    mapRange(7, (_, fraction) => {
      const offset = interpolateValue(-0.72, 0.78, fraction);
      const seam = `M${x + headHalf * offset} ${headY + 5 * offset}Q${x + footHalf * offset + belly} ${middleY} ${x + footHalf * offset + belly * 0.4} ${footY - belly * 0.55 + 5 * offset}`;
      return drawStroke(seam, '#8f5f7e', 0.6, { opacity: 0.4 });
    }),
    drawLine(
      [
        [x - headHalf - 7, headY - 6],
        [x + headHalf + 7, headY + 5],
      ],
      SILHOUETTE,
      2.2,
    ),
  ];
}

function drawMast(mast: Mast): Svg {
  const { x, height } = mast;
  return [
    mapRange(6, (index) =>
      drawLine(
        [
          [x - 62 + index * 8, -30],
          [x, -height * (0.96 - index * 0.11)],
        ],
        SILHOUETTE,
        0.7,
      ),
    ),
    [0.96, 0.72].map((level) =>
      drawLine(
        [
          [x, -height * level],
          [x + 132, -height * level * 0.55],
        ],
        SILHOUETTE,
        0.7,
      ),
    ),
    drawPath(`M${x - 3.5} -24L${x - 1} ${-height - 12}h2L${x + 3.5} -24Z`, SILHOUETTE),
    YARD_LEVELS.slice(1).map((headLevel, index) =>
      drawSquareSail(mast, YARD_LEVELS[index] ?? 0, headLevel),
    ),
    drawPath(`M${x} ${-height - 12}q12 -5 22 1t22 0q-10 8 -22 6t-22 3Z`, '#e8566c'),
  ];
}

function drawHull(): Svg {
  return [
    drawPath('M-206 -54h70v20h-70ZM30 -44h66v16h-66Z', '#6a3448'),
    [-196, -180, -164, -148, 44, 62, 80].map((x) =>
      drawCircle([x, x < 0 ? -47 : -38], 2.4, LAMPLIGHT),
    ),
    drawStroke('M215 -42L345 -82', SILHOUETTE, 4),
    drawPath(
      'M-246 -44Q-20 -18 252 -52Q222 -28 208 4H-214Q-222 -18 -244 -28Z',
      createLinearGradient([
        [0, '#3a2458'],
        [1, SILHOUETTE],
      ]),
    ),
    drawStroke('M-245 -44Q-20 -18 251 -52', AMBER, 2),
    drawStroke('M-234 -29Q-20 -6 228 -34', '#e9c7a8', 7, { 'stroke-linecap': 'butt' }),
    drawStroke('M-222 -28Q-20 -6 222 -33.4', SILHOUETTE, 4.4, {
      'stroke-dasharray': '6 17',
      'stroke-linecap': 'butt',
    }),
    drawGlow([-242, -56], 26, 26, AMBER, 0.9),
    drawCircle([-242, -54], 3.4, '#fff6d2'),
  ];
}

/** A three-masted clipper heading right, about 600 × 410 pixels at `scale` 1. */
export function drawShip(waterline: Point, scale: number): string {
  return drawAt(waterline, scale, [
    drawPath('M-142 -150L-222 -196Q-226 -120 -268 -68L-142 -60Z', createCanvasFill()),
    drawStroke('M-140 -149L-226 -198L-138 -320M-140 -59L-274 -68', SILHOUETTE, 1.4),
    mapRange(3, (index) => {
      const [tackX, tackY, headY] = [338 - index * 38, -82 + index * 12, -335 + index * 50];
      return [
        drawLine(
          [
            [126, headY - 20],
            [tackX, tackY],
          ],
          SILHOUETTE,
          0.8,
        ),
        drawPath(
          `M146 ${headY + 6}Q${tackX - 50} ${tackY - 100} ${tackX} ${tackY}Q${tackX - 44} ${tackY - 24} ${tackX - 92} ${tackY - 12}Q${tackX - 90} ${tackY - 100} 146 ${headY + 6}Z`,
          createCanvasFill(),
          { stroke: '#6a3f70', 'stroke-width': 0.6 },
        ),
      ];
    }),
    MASTS.map(drawMast),
    drawHull(),
  ]);
}
