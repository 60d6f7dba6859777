import {
  AMBER,
  createLinearGradient,
  drawCircle,
  drawClipped,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRect,
  drawStroke,
  drawText,
  LAMPLIGHT,
  mapRange,
  NIGHT,
  SHADOW_VIOLET,
  SILHOUETTE,
  type Svg,
} from '../kit';
import { createLitGlass } from './facade';
import { SIGN_FONT } from './signs';

const CREAM = '#f6dcb4';
const STREETCAR_BODY =
  'M-660 -32Q-705 -34 -702 -130L-686 -250Q-672 -312 -560 -316H540Q655 -312 672 -255L702 -140Q708 -34 660 -32Z';
const CAMPER_BODY =
  'M-205 -30Q-218 -110 -196 -165Q-186 -194 -140 -194H130Q176 -192 188 -165L208 -112Q218 -70 208 -30Z';

function drawWheel(x: number, radius: number): Svg {
  return [
    drawCircle([x, -radius], radius, SILHOUETTE),
    drawCircle([x, -radius], radius * 0.55, '#b9a6b8'),
    drawCircle([x, -radius], radius * 0.3, '#5a4c7c'),
  ];
}

function drawBodyShading(outline: string): string {
  return drawPath(
    outline,
    createLinearGradient([
      [0, SHADOW_VIOLET, 0.6],
      [0.14, SHADOW_VIOLET, 0.05],
      [0.6, SHADOW_VIOLET, 0.05],
      [1, SHADOW_VIOLET, 0.65],
    ]),
  );
}

/** The side of a streamlined PCC streetcar, in centimetres, heading right. */
export function drawStreetcar(livery: string, lineName: string): Svg {
  return [
    drawEllipse([0, 0], 740, 22, NIGHT, { opacity: 0.7 }),
    drawStroke('M-60 -330L-560 -590', SILHOUETTE, 6),
    drawRect([-230, -342], 380, 50, '#6a5c88', { rx: 24 }),
    [-440, -290, 290, 440].map((x) => drawWheel(x, 34)),
    drawPath(STREETCAR_BODY, CREAM),
    drawClipped(
      [
        drawRect([-720, -150], 1440, 130, livery),
        drawRect([-720, -290], 1440, 9, livery),
        [-128, -112].map((y) => drawRect([330, y], 400, 7, CREAM, { rx: 3 })),
        drawRect([-720, -58], 1440, 6, CREAM),
        drawBodyShading(STREETCAR_BODY),
        mapRange(15, (index) => {
          const left = index * 92 - 680;
          const passenger = [
            drawCircle([left + 36, -194], 12, '#6a3040'),
            drawRect([left + 16, -181], 40, 21, '#6a3040', { rx: 10 }),
          ];
          return [
            drawRect([left, -238], 76, 78, createLitGlass(), {
              rx: 12,
              stroke: '#6a4048',
              'stroke-width': 3,
            }),
            drawRect([left + 14, -270], 48, 17, LAMPLIGHT, {
              rx: 8,
              stroke: '#6a4048',
              'stroke-width': 2,
            }),
            index % 3 === 1 || index === 8 ? passenger : '',
          ];
        }),
      ],
      drawPath(STREETCAR_BODY, NIGHT),
    ),
    drawText(lineName, [0, -88], 38, CREAM, { ...SIGN_FONT, 'letter-spacing': 10 }),
    drawStroke('M640 -42H716M-640 -42H-714', '#c9bdd6', 13),
    drawGlow([706, -105], 150, 120, LAMPLIGHT, 0.9),
    drawEllipse([705, -105], 8, 15, '#ffffff'),
    drawGlow([980, 0], 380, 45, AMBER, 0.6),
  ];
}

/** The side of a 1960s camper van painted with daisies, in centimetres. */
export function drawCamperVan(): Svg {
  const drawDaisy = (x: number, y: number, colour: string): Svg => [
    mapRange(6, (petal) =>
      drawCircle([x + 12 * Math.cos(petal * 1.05), y + 12 * Math.sin(petal * 1.05)], 7, colour),
    ),
    drawCircle([x, y], 6, '#7a3430'),
  ];
  return [
    drawEllipse([0, 0], 240, 12, NIGHT, { opacity: 0.7 }),
    drawPath(CAMPER_BODY, CREAM),
    drawClipped(
      drawPath('M-230 -112H170Q205 -100 214 -40V0H-230Z', '#2fa3a0'),
      drawPath(CAMPER_BODY, NIGHT),
    ),
    drawDaisy(-50, -78, '#ffd166'),
    drawDaisy(5, -62, '#ff8fa8'),
    drawDaisy(55, -84, '#fff3e0'),
    drawDaisy(-180, -84, '#ff8fa8'),
    drawBodyShading(CAMPER_BODY),
    mapRange(5, (index) => drawRect([index * 58 - 180, -166], 49, 42, '#3a2f6e', { rx: 8 })),
    drawPath('M114 -166H172L190 -124H114Z', '#55448c'),
    drawStroke('M180 -34H222M-180 -34H-218', CREAM, 9),
    [-122, 126].map((x) => drawWheel(x, 35)),
  ];
}
