import { AMBER, LAMPLIGHT, SILHOUETTE } from './colour';
import { createRadialGradient } from './paint';
import { drawAt, drawCircle, drawEllipse, drawPath, drawStroke, type Point } from './svg';

export function drawGlow(
  centre: Point,
  radiusX: number,
  radiusY: number,
  colour: string,
  opacity: number,
): string {
  const falloff = createRadialGradient([
    [0, colour],
    [0.25, colour, 0.55],
    [0.6, colour, 0.15],
    [1, colour, 0],
  ]);
  return drawEllipse(centre, radiusX, radiusY, falloff, { opacity });
}

/** A cast-iron street lamp, `height` pixels tall, with its halo and pool of light. */
export function drawLamp(base: Point, height: number): string {
  return drawAt(base, height / 100, [
    drawGlow([0, 1], 44, 8, AMBER, 0.55),
    drawGlow([0, -85], 36, 36, AMBER, 0.6),
    drawPath(
      'M-3.6 0V-2.5L-2.6 -4V-13L-1.8 -15V-19L-1.2 -21L-0.8 -74L-2.6 -77V-78.4H2.6V-77L0.8 -74L1.2 -21L1.8 -19V-15L2.6 -13V-4L3.6 -2.5V0Z',
      SILHOUETTE,
    ),
    drawPath('M-2.8 -78L-5.2 -90H5.2L2.8 -78Z', LAMPLIGHT),
    drawEllipse([0, -85], 2, 3, '#ffffff'),
    drawStroke(
      'M-2.8 -78L-5.2 -90M2.8 -78L5.2 -90M-1.2 -78L-2.4 -90M1.2 -78L2.4 -90',
      SILHOUETTE,
      0.45,
    ),
    drawStroke('M-4.5 -71H4.5M-1.4 -46H1.4M-2.2 -19H2.2', SILHOUETTE, 0.9),
    drawPath('M-6.4 -89.6Q-2 -93 -1 -97H1Q2 -93 6.4 -89.6Z', SILHOUETTE),
    drawCircle([0, -98], 1.1, SILHOUETTE),
  ]);
}
