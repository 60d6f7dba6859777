import {
  AMBER,
  createArc,
  createArch,
  createLinearGradient,
  drawFace,
  drawGlow,
  getCorners,
  interpolateValue,
  listPairs,
  mapRange,
  type Point,
  type Rectangle,
  type Stage,
  type Svg,
  toVectors,
  transformStage,
} from '../kit';
import { drawColumn, MARBLE } from './column';
import { drawFacet, getWallPoint, isNearView } from './dome';

export const PORPHYRY = '#8a3050';
export const YELLOW_MARBLE = '#f0b458';
const GREEN_MARBLE = '#47736c';
/** Nearer bays are beside or behind the camera, and their columns would cover the view. */
const MIN_BAY_DISTANCE_M = 18;

/** [bottom, top, colour, shade] of the courses that run round the room. */
const COURSES: [number, number, string, number][] = [
  [0, 1.4, '#b88a78', 0.15],
  [1.4, 7.4, '#e0ac80', 0.08],
  [7.4, 7.8, GREEN_MARBLE, 0],
  [7.8, 10.6, '#e6c0a0', 0.1],
  [10.6, 11.4, MARBLE, 0],
  [11.4, 12.1, PORPHYRY, 0],
  [12.1, 12.7, MARBLE, 0.5],
  [12.7, 13.2, MARBLE, 0],
  [13.2, 14.6, '#c8a08c', 0.25],
  [14.6, 20.2, '#e6c4a4', 0.1],
  [20.2, 20.7, MARBLE, 0],
  [20.7, 21.3, MARBLE, 0.55],
  [21.3, 21.9, MARBLE, 0],
];

function drawWallBand(
  stage: Stage,
  [fromDeg, toDeg]: Point,
  [bottom, top]: Point,
  colour: string,
  shade = 0,
): Svg {
  const bearings = mapRange(Math.ceil((toDeg - fromDeg) / 3) + 1, (_, fraction) =>
    interpolateValue(fromDeg, toDeg, fraction),
  );
  return listPairs(bearings).map(([from, to]) =>
    drawFacet(
      stage,
      [
        getWallPoint(from, bottom),
        getWallPoint(to, bottom),
        getWallPoint(to, top),
        getWallPoint(from, top),
      ],
      colour,
      shade,
    ),
  );
}

function drawInlay(bay: Stage, rectangle: Rectangle, colour: string, shade = 0): Svg {
  const [left, bottom, width, height] = rectangle;
  return [
    drawFacet(
      bay,
      toVectors(getCorners([left - 0.2, bottom - 0.2, width + 0.4, height + 0.4])),
      MARBLE,
    ),
    drawFacet(bay, toVectors(getCorners(rectangle)), colour, shade),
  ];
}

function drawPediment(bay: Stage, bottom: number, halfWidth: number): Svg {
  return [1, 0.62].map((scale) => {
    const y = bottom + (1 - scale) * 0.55;
    return drawFacet(
      bay,
      toVectors(
        [
          [-halfWidth * scale, y],
          [halfWidth * scale, y],
          [0, y + halfWidth * scale * 0.5],
        ],
        -0.4,
      ),
      MARBLE,
      1 - scale,
    );
  });
}

function drawCandlelight(bay: Stage, y: number, radiusM: number): string {
  const radius = radiusM * bay.getScale([0, y, 0]);
  return drawGlow(bay.project([0, y, 0]), radius, radius, AMBER, 0.85);
}

function drawShrine(bay: Stage): Svg {
  return [
    [-3.1, -0.9, 1.3].map((x, index) =>
      drawInlay(bay, [x, 8.4, 1.8, 1.5], index === 1 ? PORPHYRY : GREEN_MARBLE),
    ),
    drawInlay(bay, [-1.8, 1.8, 3.6, 4.3], GREEN_MARBLE, 0.4),
    drawFace(
      bay,
      toVectors(createArch([-0.8, 2, 1.6, 3.6])),
      createLinearGradient([
        [0, '#6a3040'],
        [1, '#ffc878'],
      ]),
    ),
    drawInlay(bay, [-1.9, 0.2, 3.8, 1.3], PORPHYRY),
    [-1.6, 1.6].map((x) => drawColumn(bay, [x, 1.7, -0.4], 4.6, PORPHYRY)),
    drawPediment(bay, 6.3, 2.4),
    drawCandlelight(bay, 2.4, 2),
  ];
}

function drawChapel(bay: Stage): Svg {
  return [
    drawCandlelight(bay, 2.6, 5),
    [-4.4, -1.6, 1.6, 4.4].map((x) =>
      drawColumn(bay, [x, 0, -0.1 - x ** 2 / 43], 10.6, YELLOW_MARBLE),
    ),
  ];
}

function drawApse(bay: Stage): Svg {
  const gold = createLinearGradient([
    [0, '#5a2c44'],
    [0.28, '#e8a040'],
    [0.3, '#4a2448'],
    [1, '#d8783c'],
  ]);
  return [
    drawFacet(bay, toVectors(createArch([-5, 0, 10, 18.2]), -0.5), MARBLE),
    drawFace(bay, toVectors(createArch([-4.3, 0, 8.6, 17.5]), -0.5), gold),
    [1.5, 2.5, 3.5].map((radius) =>
      createArc([0, 13], radius, radius, radius * 4 + 1).map(([x, y]) =>
        drawFace(bay, toVectors(getCorners([x - 0.2, y, 0.4, 0.4]), -0.5), '#2c3a86'),
      ),
    ),
    drawCandlelight(bay, 3.5, 6),
    mapRange(7, (index) =>
      drawFace(
        bay,
        toVectors(
          getCorners([index * 0.6 - 1.87, 1.8, 0.14, 3.4 - Math.abs(index - 3) * 0.4]),
          -0.6,
        ),
        '#fff0bd',
      ),
    ),
    drawInlay(bay, [-2.2, 0.2, 4.4, 1.5], YELLOW_MARBLE),
    [-4.9, 4.9].map((x) => drawColumn(bay, [x, 0, -1.2], 10.6, '#e8b8a8')),
  ];
}

/** The cylindrical wall: sixteen bays of chapels and shrines under an attic of blind windows. */
export function drawDrum(stage: Stage): Svg {
  const bays = mapRange(16, (index) => ({ index, bearingDeg: index * 22.5 }))
    .filter(({ bearingDeg }) => isNearView(stage, getWallPoint(bearingDeg, 12)))
    .map((bay) => ({
      ...bay,
      view: transformStage(stage, getWallPoint(bay.bearingDeg, 0), -bay.bearingDeg),
    }))
    .filter(({ view }) => Math.hypot(...view.eye) > MIN_BAY_DISTANCE_M);
  return [
    COURSES.map(([bottom, top, colour, shade]) =>
      drawWallBand(stage, [0, 360], [bottom, top], colour, shade),
    ),
    [12.25, 20.85].map((bottom) =>
      mapRange(180, (index) =>
        drawWallBand(stage, [index * 2, index * 2 + 0.8], [bottom, bottom + 0.45], MARBLE, 0.1),
      ),
    ),
    bays.map(({ bearingDeg, view }) => [
      drawWallBand(stage, [bearingDeg + 6.2, bearingDeg + 16.3], [15.2, 19.4], MARBLE),
      drawWallBand(stage, [bearingDeg + 6.8, bearingDeg + 15.7], [15.45, 19.15], '#b0706c', 0.1),
      drawWallBand(stage, [bearingDeg + 8, bearingDeg + 14.5], [15.9, 18.7], '#e0b48c', 0.1),
      drawInlay(view, [-1, 15.2, 2, 3.1], PORPHYRY, 0.85),
      drawPediment(view, 18.6, 1.7),
    ]),
    bays.reverse().map(({ index, bearingDeg, view }) => {
      if (index === 0) return drawApse(view);
      if (index % 2 === 1) return drawShrine(view);
      return [
        drawWallBand(stage, [bearingDeg - 12, bearingDeg + 12], [0, 10.6], '#30182c', 0.5),
        drawChapel(view),
      ];
    }),
  ];
}
