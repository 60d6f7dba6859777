import {
  AMBER,
  createLinearGradient,
  createRandom,
  drawBlurred,
  drawFace,
  drawFoliage,
  drawGroup,
  drawHaze,
  drawLamp,
  drawPerson,
  drawRect,
  drawSprite,
  drawTree,
  HEIGHT,
  mapRange,
  mirrorStage,
  NIGHT,
  sortFarToNear,
  type Stage,
  type Svg,
  type TreeOptions,
  type Vector,
  WIDTH,
} from '../kit';
import { DARK_FOLIAGE } from './park';

/** Flat artwork in centimetres, standing at `position`. */
export type Prop = { position: Vector; artwork: Svg };

const MAX_PAVING_SCALE = 420;

export function createLamp(position: Vector, heightM = 5): Prop {
  return { position, artwork: drawLamp([0, 0], heightM * 100) };
}

export function createPerson(position: Vector, seed: number, coatColour?: string): Prop {
  return { position, artwork: drawPerson([0, 0], 164 + (seed % 4) * 6, seed, coatColour) };
}

export function createTree(
  position: Vector,
  heightM: number,
  options: Omit<TreeOptions, 'base' | 'height'>,
): Prop {
  return { position, artwork: drawTree({ base: [0, 0], height: heightM * 100, ...options }) };
}

/** A row of shrubs along +x, which hides the empty ground behind a subject. */
export function createHedge([x, y, z]: Vector, lengthM: number): Prop[] {
  const random = createRandom(lengthM);
  return mapRange(Math.round(lengthM / 1.6), (_, fraction) => ({
    position: [x + fraction * lengthM, y, z + random.getNumber(0, 1)],
    artwork: drawFoliage(random, [0, -110], 150, random.getNumber(125, 170), DARK_FOLIAGE),
  }));
}

/** People scattered over the level rectangle with opposite corners `from` and `to`. */
export function createCrowd(from: Vector, to: Vector, count: number, seed: number): Prop[] {
  const random = createRandom(seed);
  return mapRange(count, (index) =>
    createPerson(
      [random.getNumber(from[0], to[0]), from[1], random.getNumber(from[2], to[2])],
      seed + index * index,
    ),
  );
}

export function drawProps(stage: Stage, props: readonly Prop[]): Svg {
  return sortFarToNear(stage, props, ({ position }) => position).map(({ position, artwork }) =>
    drawSprite(stage, position, artwork),
  );
}

/** A level rectangle on the ground, from corner (x, z). */
export function drawGroundPatch(
  stage: Stage,
  [x, z, width, depth]: readonly [number, number, number, number],
  fill: string,
  opacity: number,
): string {
  return drawFace(
    stage,
    [
      [x, 0, z],
      [x + width, 0, z],
      [x + width, 0, z + depth],
      [x, 0, z + depth],
    ],
    fill,
    { opacity },
  );
}

function isInView(stage: Stage, point: Vector): boolean {
  const [x] = stage.project(point);
  return stage.getScale(point) < MAX_PAVING_SCALE && x > -200 && x < WIDTH + 200;
}

function drawSetts(stage: Stage, kerbZ: number): Svg {
  const random = createRandom(5);
  return mapRange(130, (row) =>
    mapRange(170, (column) => {
      const x = stage.eye[0] + (column - 85 + (row % 2) / 2) * 0.5;
      const z = kerbZ - 0.5 - row * 0.32;
      if (!isInView(stage, [x, 0, z])) return '';
      const isHighlight = random.getBoolean(0.14);
      return drawGroundPatch(
        stage,
        [x, z, 0.44, 0.25],
        isHighlight ? '#ffd0b0' : NIGHT,
        random.getNumber(0.02, isHighlight ? 0.13 : 0.3),
      );
    }),
  );
}

function drawPavement(stage: Stage, kerbZ: number): Svg {
  return mapRange(160, (index) => {
    const x = (index - 80) * 1.5;
    if (!isInView(stage, [x, 0, kerbZ])) return '';
    return [
      drawGroundPatch(stage, [x, kerbZ, 1.46, -kerbZ], '#a9789a', 0.35),
      drawGroundPatch(stage, [x, kerbZ - 0.2, 1.48, 0.25], AMBER, 0.4),
      drawGroundPatch(stage, [x, kerbZ - 0.9, 1.5, 0.7], NIGHT, 0.55),
    ];
  });
}

/** Stands `drawSubject` on a wet street that reflects it. The kerb runs along z = `kerbZ`. */
export function drawWetStreet(stage: Stage, drawSubject: (stage: Stage) => Svg, kerbZ = -6): Svg {
  const [, horizonY] = stage.project([0, stage.eye[1], 0]);
  const asphalt = createLinearGradient([
    [0, '#6a4a88'],
    [0.25, '#33265c'],
    [1, '#141238'],
  ]);
  return [
    drawRect([0, horizonY], WIDTH, HEIGHT - horizonY, asphalt),
    drawBlurred(drawGroup(drawSubject(mirrorStage(stage)), { opacity: 0.55 }), 1.8, 7),
    drawSetts(stage, kerbZ),
    drawPavement(stage, kerbZ),
    drawHaze(horizonY + 50, HEIGHT, NIGHT, 0.6),
    drawSubject(stage),
  ];
}
