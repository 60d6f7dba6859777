import { toRadians } from '@cobbletale/domain';

import { drawRevolved, drawTiers } from '../chicago';
import { createLitGlass, drawShadowBelow } from '../city/facade';
import {
  AMBER,
  createArch,
  drawBox,
  drawCircle,
  drawFace,
  drawGlow,
  drawPanel,
  drawRod,
  drawSurface,
  LAMPLIGHT,
  listPairs,
  mapRange,
  type Stage,
  type Svg,
  toVectors,
  transformStage,
  type Vector,
} from '../kit';

const BORDEAUX = '#a84850';
const STONE = '#f0d8bc';
const PANEL_COUNT = 10;

export type Bascule = {
  halfSpanM: number;
  liftDeg: number;
  /** The depth of the truss at `fraction` of the way from the pivot to the tip. */
  getDepthM: (fraction: number) => number;
};

export const DECK_LEVEL_M = 6;
const DECK_WIDTH_M = 18;

function drawLeaf(stage: Stage, side: number, { halfSpanM, liftDeg, getDepthM }: Bascule): Svg {
  const [sine, cosine] = [Math.sin(toRadians(liftDeg)), Math.cos(toRadians(liftDeg))];
  /** `level` is 0 on the bottom chord and 1 on the top chord. */
  function getJoint(fraction: number, level: number, z: number): Vector {
    const [along, up] = [fraction * halfSpanM, level * getDepthM(fraction)];
    return [
      side * (halfSpanM - along * cosine + up * sine),
      DECK_LEVEL_M + along * sine + up * cosine,
      z,
    ];
  }
  const joints = mapRange(PANEL_COUNT + 1, (_, fraction) => fraction);
  const panels = listPairs(joints);
  const drawTruss = (z: number): Svg => [
    panels.map(([from, to]) =>
      drawRod(
        stage,
        [getJoint(from, 0, z), getJoint(to, 1, z), getJoint(to, 0, z), getJoint(from, 1, z)],
        0.34,
        BORDEAUX,
      ),
    ),
    [0, 1].map((level) =>
      panels.map(([from, to]) =>
        drawRod(stage, [getJoint(from, level, z), getJoint(to, level, z)], 0.95, BORDEAUX),
      ),
    ),
  ];
  return [
    drawTruss(DECK_WIDTH_M),
    drawSurface(
      stage,
      [
        getJoint(0, 0, 0),
        getJoint(1, 0, 0),
        getJoint(1, 0, DECK_WIDTH_M),
        getJoint(0, 0, DECK_WIDTH_M),
      ],
      '#582c48',
    ),
    panels.map(([from, to]) =>
      drawRod(
        stage,
        [getJoint(from, 0, 0), getJoint(to, 0, DECK_WIDTH_M), getJoint(to, 0, 0)],
        0.3,
        '#903848',
      ),
    ),
    drawTruss(0),
    joints.map((fraction) => {
      const joint = getJoint(fraction, 0, 0);
      const scale = stage.getScale(joint);
      return [
        drawGlow(stage.project(joint), scale * 2, scale * 2, AMBER, 0.9),
        drawCircle(stage.project(joint), scale * 0.26, LAMPLIGHT),
      ];
    }),
  ];
}

export function drawLeaves(stage: Stage, bascule: Bascule): Svg {
  return [-1, 1].map((side) => drawLeaf(stage, side, bascule));
}

/** A limestone tender's house of the DuSable Bridge. */
export function drawBridgeHouse(stage: Stage, position: Vector): Svg {
  const house = transformStage(stage, position);
  return [
    drawRevolved(
      house,
      [
        [5.6, 22.5],
        [4.4, 24.6],
        [1.6, 26],
        [0.5, 26.4],
        [0.9, 27.4],
        [0.05, 28.4],
      ],
      4,
      '#88b0a4',
    ),
    drawTiers(
      house,
      [
        [10.6, 10.6, 8],
        [9.4, 9.4, 19],
        [8.2, 8.2, 22.6],
      ],
      (wall, bottom, top) => {
        const middle = wall.width / 2;
        const isAttic = top - bottom < 4;
        return [
          drawPanel(wall, [0, bottom, wall.width, top - bottom], STONE),
          mapRange(Math.floor(top - bottom), (course) =>
            drawPanel(wall, [0, bottom + course, wall.width, 0.09], '#a88890'),
          ),
          [0, wall.width - 1.3].map((left) =>
            drawBox(wall, [left, bottom, 1.3, top - bottom], 0.25, STONE),
          ),
          isAttic
            ? [-2, -0.5, 1].map((offset) =>
                drawFace(
                  wall,
                  toVectors(createArch([middle + offset, bottom + 1, 1, 1.7])),
                  createLitGlass(),
                ),
              )
            : [
                drawSurface(
                  wall,
                  toVectors(createArch([middle - 1.9, bottom + 1.2, 3.8, top - bottom - 3])),
                  '#b89490',
                ),
                drawFace(
                  wall,
                  toVectors(createArch([middle - 1.4, bottom + 1.2, 2.8, top - bottom - 3.5])),
                  createLitGlass(),
                ),
                [-0.55, 0.4].map((offset) =>
                  drawPanel(
                    wall,
                    [middle + offset, bottom + 1.2, 0.15, top - bottom - 3.6],
                    '#583048',
                  ),
                ),
                drawPanel(wall, [middle - 1.4, top - 3.9, 2.8, 0.2], '#583048'),
              ],
          drawShadowBelow(wall, [0, top - 1.6, wall.width, 1]),
          drawBox(wall, [-0.5, top - 0.6, wall.width + 1, 0.6], 0.5, STONE),
        ];
      },
    ),
  ];
}
