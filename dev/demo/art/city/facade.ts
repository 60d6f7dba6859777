import {
  AMBER,
  createArch,
  createLinearGradient,
  drawBox,
  drawDecal,
  drawExtrusion,
  drawFace,
  drawGlow,
  drawGroup,
  drawPanel,
  drawPath,
  drawUnlitPanel,
  getCorners,
  interpolateValue,
  mapRange,
  mixColours,
  type Random,
  type Rectangle,
  SHADOW_VIOLET,
  type Stage,
  type Svg,
  toVectors,
  type Wall,
} from '../kit';

export type PaintScheme = { wall: string; trim: string; accent: string };

export type FacadeStyle = {
  paint: PaintScheme;
  random: Random;
  /** The probability that a window is lit. */
  litFraction: number;
  arched?: boolean;
};

export const STOREY_HEIGHT_M = 3.6;

const STAINED_GLASS = ['#e8566c', '#5fd6a4', '#ffd166', '#8f7bff'];
const CURTAINS = 'M0 0H.42Q.36 .45 .1 .64L.16 1H0ZM1 0H.58Q.64 .45 .9 .64L.84 1H1Z';

export function createLitGlass(): string {
  return createLinearGradient([
    [0, '#ff9f45'],
    [0.55, '#ffd27d'],
    [1, '#fff0bd'],
  ]);
}

export function drawShadowBelow(stage: Stage, rectangle: Rectangle): string {
  return drawUnlitPanel(
    stage,
    rectangle,
    createLinearGradient([
      [0, SHADOW_VIOLET, 0.6],
      [1, SHADOW_VIOLET, 0],
    ]),
  );
}

export function drawSiding(
  stage: Stage,
  [left, bottom, width, height]: Rectangle,
  colour: string,
  boardHeight = 0.24,
): Svg {
  return [
    drawPanel(stage, [left, bottom, width, height], colour),
    mapRange(Math.floor(height / boardHeight), (index) =>
      drawUnlitPanel(
        stage,
        [left, bottom + index * boardHeight, width, 0.035],
        `${SHADOW_VIOLET}30`,
      ),
    ),
  ];
}

function drawInterior(
  stage: Stage,
  [left, bottom, width, height]: Rectangle,
  { random, arched }: FacadeStyle,
): Svg {
  const curtainHeight = arched ? height - width / 2 : height;
  const curtains = drawPath(CURTAINS, random.pickItem(['#c2452d', '#d9772f', '#a8384f']), {
    opacity: 0.45,
  });
  const paneCount = !arched && random.getBoolean(0.35) ? 5 : 0;
  return [
    drawDecal(
      stage,
      [left, bottom + curtainHeight, -0.05],
      drawGroup(curtains, { transform: `scale(${width * 100} ${curtainHeight * 100})` }),
    ),
    mapRange(paneCount, (index) =>
      drawUnlitPanel(
        stage,
        [left + (index * width) / 5, bottom + height - 0.24, width / 6, 0.2],
        random.pickItem(STAINED_GLASS),
        -0.05,
      ),
    ),
    drawDecal(
      stage,
      [left + width / 2, bottom + height / 2, 0],
      drawGlow([0, 0], width * 150, height * 105, AMBER, 0.4),
    ),
  ];
}

export function drawWindow(stage: Stage, glass: Rectangle, style: FacadeStyle): Svg {
  const [left, bottom, width, height] = glass;
  const { paint, random, arched } = style;
  const createOutline = arched ? createArch : getCorners;
  const isLit = random.getBoolean(style.litFraction);
  const darkGlass = createLinearGradient(
    [
      [0, '#8a68b8'],
      [0.4, '#37327a'],
      [1, '#1a1846'],
    ],
    [0, 0],
    [0.5, 1],
  );
  return [
    drawExtrusion(
      stage,
      createOutline([left - 0.12, bottom - 0.1, width + 0.24, height + 0.24]),
      0.05,
      paint.trim,
    ),
    drawFace(stage, toVectors(createOutline(glass), -0.05), isLit ? createLitGlass() : darkGlass, {
      stroke: mixColours(paint.accent, SHADOW_VIOLET, 0.5),
      'stroke-width': 0.05 * stage.getScale([left, bottom, 0]),
    }),
    isLit ? drawInterior(stage, glass, style) : '',
    drawPanel(stage, [left, bottom + height * 0.52, width, 0.06], paint.accent, -0.05),
    drawBox(stage, [left - 0.17, bottom - 0.17, width + 0.34, 0.09], 0.14, paint.trim),
    drawBox(stage, [left - 0.19, bottom + height + 0.15, width + 0.38, 0.09], 0.18, paint.trim),
  ];
}

/** Small blocks repeated along a strip. */
export function drawDentils(
  stage: Stage,
  [left, bottom, width, height]: Rectangle,
  spacing: number,
  relief: number,
  colour: string,
): Svg {
  return mapRange(Math.round(width / spacing) + 1, (_, fraction) =>
    drawBox(
      stage,
      [interpolateValue(left, left + width - 0.11, fraction), bottom, 0.11, height],
      relief,
      colour,
    ),
  );
}

export function drawCornice(wall: Wall, bottom: number, paint: PaintScheme): Svg {
  return [
    drawPanel(wall, [0, bottom, wall.width, 1], paint.accent),
    drawShadowBelow(wall, [0, bottom, wall.width, 0.8]),
    drawDentils(wall, [0, bottom + 0.15, wall.width, 0.35], 0.6, 0.14, paint.trim),
    drawDentils(wall, [0, bottom + 0.48, wall.width, 0.3], 0.6, 0.34, paint.trim),
    drawBox(wall, [-0.25, bottom + 0.78, wall.width + 0.5, 0.16], 0.45, paint.trim),
    drawBox(wall, [-0.33, bottom + 0.94, wall.width + 0.66, 0.14], 0.58, paint.trim),
  ];
}

/** One storey of a timber wall: siding, evenly spaced windows, corner boards and a frieze. */
export function drawStorey(
  wall: Wall,
  bottom: number,
  windowCount: number,
  style: FacadeStyle,
): Svg {
  const { paint } = style;
  const top = bottom + STOREY_HEIGHT_M;
  const pitch = wall.width / windowCount;
  const glassWidth = Math.min(1.05, pitch - 0.48);
  return [
    drawSiding(wall, [0, bottom, wall.width, STOREY_HEIGHT_M], paint.wall),
    drawDentils(wall, [0, bottom, wall.width, STOREY_HEIGHT_M], wall.width, 0.04, paint.trim),
    mapRange(windowCount, (index) => {
      const left = (index + 0.5) * pitch - glassWidth / 2;
      return [
        drawPanel(wall, [left - 0.05, bottom + 0.14, glassWidth + 0.1, 0.38], paint.trim),
        drawPanel(wall, [left + 0.02, bottom + 0.2, glassWidth - 0.04, 0.26], paint.accent),
        drawWindow(wall, [left, bottom + 0.8, glassWidth, 1.95], style),
      ];
    }),
    drawPanel(wall, [0, top - 0.42, wall.width, 0.3], paint.accent, -0.04),
    drawDentils(wall, [0, top - 0.28, wall.width, 0.16], 0.25, 0.08, paint.trim),
    drawBox(wall, [-0.08, top - 0.13, wall.width + 0.16, 0.14], 0.18, paint.trim),
  ];
}
