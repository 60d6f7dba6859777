import {
  AMBER,
  createElement,
  createRadialGradient,
  drawAt,
  drawCircle,
  drawGlow,
  drawPath,
  drawRect,
  drawStroke,
  getDefinitions,
  mapRange,
  NIGHT,
  type Svg,
} from '../kit';

export type BrandIcon = { file: string; size: number; isOpaque?: boolean; draw: () => Svg };

const STONE_OUTLINE = 'M-22 -88Q0 -94 22 -88L14 -66Q0 -69.5 -14 -66Z';
const STONE_COUNT = 6;
const STONE_ANGLE_DEG = 47;
const FIRST_STONE_DEG = -90 - ((STONE_COUNT - 1) * STONE_ANGLE_DEG) / 2;
const CREAM = '#fff1d6';

/** A letter C laid in cobblestones around a waveform; its radius is 100 × `scale`. */
function drawMark(scale: number, stoneColour = AMBER, waveColour = CREAM): Svg {
  const rounding = { stroke: stoneColour, 'stroke-width': 17, 'stroke-linejoin': 'round' };
  return drawAt([0, 0], scale, [
    mapRange(STONE_COUNT, (index) =>
      drawPath(STONE_OUTLINE, stoneColour, {
        ...rounding,
        transform: `rotate(${FIRST_STONE_DEG + index * STONE_ANGLE_DEG})`,
      }),
    ),
    drawStroke('M-25 -10V10M0 -30V30M25 -17V17M50 -7V7M75 -0.5V0.5', waveColour, 15),
  ]);
}

function createNightFill(): string {
  return createRadialGradient(
    [
      [0, '#262a66'],
      [1, NIGHT],
    ],
    [0.5, 0.4],
    0.8,
  );
}

export function createIconDocument({ size, draw }: BrandIcon): string {
  const body = draw();
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    width: size,
    height: size,
    viewBox: '-100 -100 200 200',
  };
  return createElement('svg', attributes, [createElement('defs', {}, getDefinitions()), body]);
}

function drawRoundMark(): Svg {
  return [drawCircle([0, 0], 100, createNightFill()), drawMark(0.82)];
}

export const brandIcons: BrandIcon[] = [
  {
    file: 'icon.png',
    size: 1024,
    isOpaque: true,
    draw: () => [
      drawRect([-100, -100], 200, 200, createNightFill()),
      drawGlow([0, 0], 100, 100, AMBER, 0.16),
      drawMark(0.66),
    ],
  },
  // Android's launcher masks can hide everything outside the central 61%.
  { file: 'adaptive-icon.png', size: 1024, draw: () => drawMark(0.46) },
  { file: 'splash-icon.png', size: 512, draw: () => drawMark(0.9) },
  { file: 'notification-icon.png', size: 96, draw: () => drawMark(0.9, '#ffffff', '#ffffff') },
  { file: 'favicon.png', size: 48, draw: drawRoundMark },
  { file: 'logo.png', size: 144, draw: drawRoundMark },
];
