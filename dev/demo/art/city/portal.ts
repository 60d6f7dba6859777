import {
  createArc,
  createRandom,
  drawBox,
  drawClipped,
  drawExtrusion,
  drawFace,
  drawFoliage,
  drawPanel,
  drawSprite,
  interpolateValue,
  mapRange,
  mixColours,
  NIGHT,
  type Point,
  type Stage,
  type Svg,
  toVectors,
} from '../kit';
import { drawDentils, drawShadowBelow } from './facade';

/** In metres. The opening is a half ellipse that starts at `springing`. */
export type Portal = {
  halfWidth: number;
  height: number;
  halfSpan: number;
  springing: number;
  rise: number;
};

const COURSE_M = 0.6;
const BLOCK_M = 1.3;
const VOUSSOIR_COUNT = 23;

/** An overgrown masonry wall with an arch, through which `interior` shows. */
export function drawPortal(
  stage: Stage,
  { halfWidth, height, halfSpan, springing, rise }: Portal,
  interior: Svg,
): Svg {
  const random = createRandom(89);
  const width = halfWidth * 2;
  const opening: Point[] = [
    [-halfSpan, 0],
    [halfSpan, 0],
    ...createArc([0, springing], halfSpan, rise, 40),
  ];
  const getArchPoint = (index: number, offset: number): Point => {
    const angle = (index / VOUSSOIR_COUNT) * Math.PI;
    return [(halfSpan + offset) * Math.cos(angle), springing + (rise + offset) * Math.sin(angle)];
  };
  const drawShrub = (x: number, y: number, radiusCm: number): string => {
    const light = stage.shadeColour('#88d08a', [x, y, -1], [0, 1, 0]);
    return drawSprite(
      stage,
      [x, y, -0.8],
      drawFoliage(random, [0, 0], radiusCm, radiusCm * 0.75, { shadow: '#0d1634', light }),
    );
  };
  return [
    drawPanel(stage, [-halfWidth, 0, width, height], '#5a4c60'),
    mapRange(Math.round(height / COURSE_M), (row) =>
      mapRange(Math.floor(width / BLOCK_M), (column) =>
        drawBox(
          stage,
          [
            (column + (row % 2) / 2) * BLOCK_M - halfWidth,
            row * COURSE_M,
            BLOCK_M - 0.04,
            COURSE_M - 0.04,
          ],
          0.04,
          mixColours('#a8989c', '#d0c0b0', random.getNumber(0, 1)),
        ),
      ),
    ),
    drawClipped(interior, drawFace(stage, toVectors(opening), NIGHT)),
    mapRange(VOUSSOIR_COUNT, (index) => {
      const depth = index % 2 === 0 ? 0.8 : 1.05;
      return drawExtrusion(
        stage,
        [
          getArchPoint(index, 0),
          getArchPoint(index, depth),
          getArchPoint(index + 0.93, depth),
          getArchPoint(index + 0.93, 0),
        ],
        0.2,
        '#f5e6d0',
      );
    }),
    drawShadowBelow(stage, [-halfWidth, height - 0.7, width, 0.7]),
    drawDentils(stage, [-halfWidth, height, width, 1], 0.32, 0.12, '#e0d0c4'),
    [0, 1].map((offset) =>
      mapRange(width, (index) =>
        drawBox(stage, [index - halfWidth, height + offset, 0.99, 0.26], 0.3, '#f0e0d0'),
      ),
    ),
    mapRange(64, (index, fraction) => {
      const inner = interpolateValue(halfWidth - 1, halfSpan + 4, fraction);
      return drawShrub(
        (index % 2 === 0 ? 1 : -1) * random.getNumber(inner, halfWidth + 3),
        interpolateValue(height + 0.5, 0.7, fraction),
        random.getNumber(110, 170),
      );
    }),
  ];
}
