import { createLitGlass, drawDentils, drawShadowBelow } from '../city/facade';
import { TWILIGHT } from '../city/lighting';
import { createPerson, drawGroundPatch, drawProps } from '../city/street';
import { BRASS, drawKnob } from '../gallery';
import {
  AMBER,
  createArc,
  createLinearGradient,
  createRandom,
  createStage,
  drawBlurred,
  drawBox,
  drawClipped,
  drawFace,
  drawGlow,
  drawHaze,
  drawPanel,
  drawRect,
  drawReflection,
  drawUnlitPanel,
  drawUnlitRod,
  HEIGHT,
  interpolateValue,
  LAMPLIGHT,
  mapRange,
  mixColours,
  NIGHT,
  type Point,
  SHADOW_VIOLET,
  type Stage,
  type Svg,
  toVectors,
  transformStage,
  WIDTH,
} from '../kit';
import { drawColumn, MARBLE } from './column';

const BRONZE = '#808c7c';
const WORN_BRONZE = '#c8a45c';
const [LEAF_WIDTH_M, LEAF_HEIGHT_M] = [2.25, 7.5];

function drawStud(stage: Stage, [x, y]: Point, radiusM: number): Svg {
  return drawKnob(stage.project([x, y, -0.05]), radiusM * stage.getScale([x, y, 0]), BRASS);
}

function drawLeaf(leaf: Stage): Svg {
  const random = createRandom(2);
  const panels: Point[] = [
    [0.6, 2],
    [3.3, 3.6],
  ];
  return [
    drawBox(leaf, [0, 0, LEAF_WIDTH_M, LEAF_HEIGHT_M], 0.04, BRONZE),
    panels.map(([bottom, height]) => [
      [WORN_BRONZE, '#24484c', BRONZE, '#4c6c6c'].map((colour, step) =>
        drawPanel(
          leaf,
          [0.4 + step * 0.06, bottom + step * 0.06, 1.45 - step * 0.12, height - step * 0.12],
          colour,
          -0.04,
        ),
      ),
      drawShadowBelow(leaf, [0.58, bottom + height - 0.7, 1.09, 0.52]),
    ]),
    mapRange(160, (index) =>
      drawUnlitPanel(
        leaf,
        [random.getNumber(0, 2.2), random.getNumber(0, 6.6), 0.03, random.getNumber(0.2, 0.9)],
        index % 2 === 0 ? '#9ff0d014' : '#10203020',
      ),
    ),
    [0.3, 2.8, 3.1, 7.2].map((y) =>
      mapRange(7, (_, fraction) =>
        drawStud(leaf, [interpolateValue(0.2, 2.05, fraction), y], 0.085),
      ),
    ),
    [0.2, 2.05].map((x) =>
      mapRange(17, (index) => drawStud(leaf, [x, 0.66 + index * 0.385], 0.05)),
    ),
  ];
}

function drawLattice(stage: Stage): Svg {
  const opening = drawUnlitPanel(stage, [-3, 8.3, 6, 2.5], createLitGlass());
  const scales = mapRange(11, (row) =>
    mapRange(14, (column) =>
      drawUnlitRod(
        stage,
        toVectors(
          createArc([(column + (row % 2) / 2) * 0.5 - 3.25, 8.3 + row * 0.25], 0.25, 0.25, 9),
        ),
        0.075,
        '#24343c',
      ),
    ),
  );
  return [
    opening,
    drawClipped(scales, opening),
    mapRange(7, (index) => drawBox(stage, [index - 3.07, 8.3, 0.14, 2.5], 0.05, BRONZE)),
  ];
}

function drawBronzeFrame(stage: Stage): Svg {
  return [
    [-3, LEAF_WIDTH_M].map((left) => [
      drawBox(stage, [left, 0, 0.75, LEAF_HEIGHT_M], 0.15, BRONZE),
      mapRange(5, (index) =>
        drawPanel(stage, [left + 0.09 + index * 0.125, 0.5, 0.06, 6.4], '#24484c', -0.15),
      ),
      [0, 0.24, 7, 7.28].map((y) =>
        drawBox(stage, [left - 0.04, y, 0.83, 0.18], 0.22, WORN_BRONZE),
      ),
    ]),
    drawBox(stage, [-3, LEAF_HEIGHT_M, 6, 0.65], 0.2, BRONZE),
    mapRange(13, (index) => drawStud(stage, [index * 0.45 - 2.7, 7.88], 0.09)),
    drawBox(stage, [-3, 8.15, 6, 0.15], 0.32, WORN_BRONZE),
  ];
}

function drawMarbleWall(stage: Stage): Svg {
  const random = createRandom(5);
  return [
    drawRect([0, 0], WIDTH, HEIGHT, SHADOW_VIOLET),
    mapRange(17, (row) =>
      mapRange(16, (column) =>
        drawPanel(
          stage,
          [(column + (row % 2) / 2) * 1.8 - 15, row * 0.9, 1.785, 0.885],
          mixColours('#d8b4a0', '#b88c88', random.getNumber(0, 1)),
        ),
      ),
    ),
    [-6.3, 5.1].map((left) => [
      drawBox(stage, [left, 0, 1.2, 15], 0.3, MARBLE),
      mapRange(7, (index) =>
        drawUnlitPanel(
          stage,
          [left + 0.08 + index * 0.158, 0.8, 0.09, 14],
          `${SHADOW_VIOLET}60`,
          -0.3,
        ),
      ),
      drawBox(stage, [left - 0.12, 0, 1.44, 0.55], 0.42, MARBLE),
    ]),
    [1, 0.72, 0.46, 0.22].map((margin) => [
      drawUnlitPanel(
        stage,
        [-3.05 - margin, 0, 6.1 + margin * 2, 10.85 + margin],
        `${SHADOW_VIOLET}80`,
      ),
      drawPanel(stage, [-3 - margin, 0, 6 + margin * 2, 10.8 + margin], MARBLE),
    ]),
    drawShadowBelow(stage, [-4.1, 11.85, 8.2, 0.6]),
    drawDentils(stage, [-4.1, 12.1, 8.2, 0.26], 0.26, 0.25, MARBLE),
    drawBox(stage, [-4.5, 12.36, 9, 0.3], 0.6, MARBLE),
  ];
}

export function drawDoors(): Svg {
  const pointLights = [{ position: [0, 4, -2] as const, colour: '#f0b030', rangeM: 6.8 }];
  const stage = createStage(
    { position: [0, 2.2, -18], focalLength: 930, horizonY: 640 },
    { ...TWILIGHT, ambient: '#343474', sun: '#201020', pointLights },
  );
  const [, groundY] = stage.project([0, 0, 0]);
  const openLeaf = transformStage(transformStage(stage, [LEAF_WIDTH_M, 0, 0], -52), [
    -LEAF_WIDTH_M,
    0,
    0,
  ]);
  const doorway = [
    drawMarbleWall(stage),
    drawUnlitPanel(
      stage,
      [-3, 0, 6, 8],
      createLinearGradient([
        [0, '#ffc060'],
        [0.6, '#fff0c8'],
        [1, '#ffffff'],
      ]),
    ),
    drawLeaf(transformStage(stage, [-LEAF_WIDTH_M, 0, 0])),
    drawLeaf(openLeaf),
    drawLattice(stage),
    drawBronzeFrame(stage),
  ];
  return [
    doorway,
    drawRect([0, groundY], WIDTH, HEIGHT, '#3a2858'),
    drawReflection(doorway, groundY, 0.5),
    mapRange(7, (row) =>
      mapRange(18, (column) =>
        drawGroundPatch(
          stage,
          [column * 1.6 - 14.4, -1.6 - row * 1.6, 1.56, 1.56],
          NIGHT,
          (row + column) % 2 === 0 ? 0.35 : 0.1,
        ),
      ),
    ),
    drawHaze(groundY, HEIGHT, NIGHT, 0.7),
    drawBlurred(
      drawFace(
        stage,
        [
          [0, 0, 0],
          [0.8, 0, 0],
          [1.5, 0, -10.5],
          [-1.2, 0, -10.5],
        ],
        createLinearGradient([
          [0, LAMPLIGHT],
          [1, AMBER, 0.1],
        ]),
      ),
      2,
    ),
    drawGlow(stage.project([0.4, 3, 0]), 110, 330, AMBER, 0.45),
    [-1, 1].map((side) => [
      drawColumn(stage, [side * 6.3, 0, -4], 14.2, '#d09890'),
      drawColumn(stage, [side * 6.3, 0, -8], 14.2, '#b88088'),
    ]),
    drawProps(stage, [
      createPerson([0.42, 0, -1.2], 5, '#e8566c'),
      createPerson([-3.2, 0, -3], 2),
      createPerson([-2.6, 0, -3.2], 7),
    ]),
  ];
}
