import { drawHancockTower, drawTower, drawTowerRow, drawWillisTower, LIMESTONE } from '../chicago';
import { type Stage, type Svg, transformStage } from '../kit';

/** Downtown from the lake, about 2 km wide, with its nearest row along z = 0. */
export function drawLakefrontSkyline(stage: Stage): Svg {
  return [
    drawHancockTower(transformStage(stage, [640, 0, 420], 20)),
    drawWillisTower(transformStage(stage, [-330, 0, 240], -50)),
    drawTowerRow(stage, { from: [-1000, 200], to: [1000, 200], count: 34, heightM: 260, seed: 7 }),
    drawTower(transformStage(stage, [370, 0, 120], 30), [[56, 56, 346]], {
      ...LIMESTONE,
      colour: '#f0e8e8',
      bayM: 5,
      glazing: [0.4, 0.95],
      litFraction: 0.1,
    }),
    drawTowerRow(stage, { from: [-900, 0], to: [900, 0], count: 38, heightM: 140, seed: 20 }),
  ];
}
