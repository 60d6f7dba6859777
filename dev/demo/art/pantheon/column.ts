import {
  addVectors,
  createLinearGradient,
  createRandom,
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawStroke,
  interpolateValue,
  LAMPLIGHT,
  mapRange,
  mixColours,
  SHADOW_VIOLET,
  type Stage,
  type Svg,
  type Vector,
} from '../kit';

export const MARBLE = '#f6e2cc';

/** The column is drawn this many units tall, then scaled. */
const ARTWORK_HEIGHT = 1000;

function createRoundFill(colour: string): string {
  const getShade = (fraction: number): string => mixColours(colour, SHADOW_VIOLET, fraction);
  return createLinearGradient(
    [
      [0, getShade(0.15)],
      [0.2, mixColours(colour, LAMPLIGHT, 0.35)],
      [0.45, colour],
      [0.85, getShade(0.68)],
      [1, getShade(0.45)],
    ],
    [0, 0],
    [1, 0],
  );
}

function drawCapital(colour: string): Svg {
  const shade = mixColours(colour, SHADOW_VIOLET, 0.62);
  const drawLeaves = (count: number, halfSpan: number, height: number): Svg =>
    mapRange(count, (_, fraction) => {
      const x = interpolateValue(-halfSpan, halfSpan, fraction);
      const tipX = x * 1.25;
      const leaf = `M${x - 11} -884Q${x - 14} ${-884 - height * 0.7} ${tipX - 10} ${-880 - height}q10 -12 20 0Q${x + 14} ${-884 - height * 0.7} ${x + 11} -884Z`;
      return [
        drawPath(leaf, mixColours(colour, shade, fraction * 0.7), {
          stroke: shade,
          'stroke-width': 2.4,
        }),
        drawStroke(
          `M${tipX - 7} ${-877 - height}q7 6 14 0M${x} -886L${tipX} ${-872 - height}`,
          shade,
          2,
        ),
      ];
    });
  return [
    drawPath('M-44 -882Q-44 -950 -64 -986H64Q44 -950 44 -882Z', shade),
    [-1, 1].map((side) =>
      drawStroke(
        `M${side * 16} -936Q${side * 30} -982 ${side * 58} -980q${side * 13} 8 0 18q${-side * 9} -2 ${-side * 4} -9M${side * 20} -940q0 -36 ${-side * 14} -30`,
        colour,
        6,
      ),
    ),
    drawLeaves(5, 38, 62),
    drawLeaves(4, 34, 32),
    drawRect([-68, -1000], 136, 14, createRoundFill(colour)),
    drawCircle([0, -990], 9, colour, { stroke: shade, 'stroke-width': 2 }),
    drawRect([-49, -886], 98, 9, createRoundFill(colour), { rx: 4 }),
  ];
}

/** A Corinthian column, mapped onto the line from `base` to its top so that it suits a tilted camera. */
export function drawColumn(
  stage: Stage,
  base: Vector,
  heightM: number,
  shaftColour: string,
): string {
  const random = createRandom(7);
  const top = addVectors(base, [0, heightM, 0]);
  const middle = addVectors(base, [0, heightM / 2, 0]);
  const [[baseX, baseY], [topX, topY]] = [stage.project(base), stage.project(top)];
  const getLitColour = (colour: string, point: Vector): string =>
    stage.shadeColour(colour, point, [0, 0, -1]);
  const baseFill = createRoundFill(getLitColour(MARBLE, base));
  const artwork = [
    drawPath(
      'M-52 -46Q-53 -500 -44 -880H44Q53 -500 52 -46Z',
      createRoundFill(getLitColour(shaftColour, middle)),
    ),
    mapRange(260, (index) =>
      drawCircle(
        [random.getNumber(-43, 43), random.getNumber(-870, -56)],
        random.getNumber(0.6, 1.8),
        index % 3 === 0 ? '#ffffff26' : '#1c103a30',
      ),
    ),
    drawRect([-59, -50], 118, 13, baseFill, { rx: 6 }),
    drawRect([-55, -38], 110, 8, baseFill),
    drawRect([-68, -31], 136, 16, baseFill, { rx: 8 }),
    drawRect([-71, -16], 142, 18, baseFill),
    drawCapital(getLitColour(MARBLE, top)),
  ];
  const axes = [stage.getScale(middle) * heightM, 0, baseX - topX, baseY - topY].map(
    (length) => length / ARTWORK_HEIGHT,
  );
  return drawGroup(artwork, { transform: `matrix(${axes.join(' ')} ${baseX} ${baseY})` });
}
