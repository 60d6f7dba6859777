import {
  AMBER,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawPath,
  drawStroke,
  LAMPLIGHT,
  mixColours,
  NIGHT,
  SILHOUETTE,
  type Svg,
} from '../kit';

/** In centimetres, riding to the right. */
export function drawCyclist(coat: string): Svg {
  return [
    drawEllipse([0, 0], 95, 7, NIGHT, { opacity: 0.45 }),
    drawGlow([190, 0], 150, 20, AMBER, 0.6),
    [-54, 54].map((x) =>
      drawCircle([x, -34], 32, '#ffffff14', { stroke: SILHOUETTE, 'stroke-width': 5 }),
    ),
    drawStroke('M-24 -98L-8 -60L-20 -22', SILHOUETTE, 12),
    drawStroke('M-54 -34L-22 -80H38L-8 -32ZM-8 -32L-25 -92M54 -34L34 -102H46', '#f3c98a', 4),
    drawStroke('M-26 -100L10 -82L2 -44H12', SILHOUETTE, 13),
    drawStroke('M-24 -106Q-16 -132 2 -141', coat, 27),
    drawStroke('M4 -140L20 -116L42 -105', mixColours(coat, SILHOUETTE, 0.3), 9),
    drawCircle([17, -163], 11, SILHOUETTE),
    drawPath('M3 -164A14 14 0 0 1 32 -166Z', '#f3e2d0'),
    drawGlow([50, -92], 45, 45, LAMPLIGHT, 0.9),
    drawCircle([50, -92], 4, '#ffffff'),
    drawGlow([-38, -82], 20, 20, '#ff4a5a', 1),
  ];
}

/** In centimetres, trotting to the right. */
export function drawDog(coat: string): Svg {
  const shade = mixColours(coat, SILHOUETTE, 0.45);
  return [
    drawEllipse([0, 0], 50, 5, NIGHT, { opacity: 0.45 }),
    drawStroke('M-22 -38L-12 -20L-17 -3M22 -36L16 -18L8 -5', shade, 7),
    drawStroke('M-27 -40L-32 -22L-46 -8M24 -38L38 -22L44 -6M-32 -50Q-50 -54 -52 -72', coat, 7.5),
    drawPath(
      'M-36 -46Q-34 -58 -14 -55L16 -57L28 -75Q38 -82 46 -73L59 -69Q60 -60 43 -59Q36 -32 18 -29Q0 -29 -14 -36Q-34 -28 -36 -46Z',
      coat,
    ),
    drawPath('M30 -77Q22 -66 27 -59Q37 -63 36 -77Z', shade),
    drawStroke('M21 -60L38 -52', '#e8566c', 3.5),
  ];
}
