import { createCrowd, createPerson, drawProps } from '../city/street';
import {
  addVectors,
  AMBER,
  computeCentre,
  computeDotProduct,
  createRandom,
  drawBlurred,
  drawClipped,
  drawEllipse,
  drawFace,
  drawGlow,
  drawGroup,
  drawHaze,
  drawRect,
  HEIGHT,
  type Lighting,
  listPairs,
  mapRange,
  mirrorStage,
  NIGHT,
  SHADOW_VIOLET,
  type Stage,
  subtractVectors,
  type Svg,
  type Vector,
  WIDTH,
} from '../kit';
import { createTiltedStage, type TiltedCameraOptions } from '../perspective/tiltedStage';
import { drawDome, OCULUS_RIM, RADIUS_M } from './dome';
import { drawDrum } from './drum';
import { drawFloor } from './floor';

/** Maps a point of the oculus to the point where its sunlight lands. */
type RayTracer = (origin: Vector) => Vector;

const DIFFUSE: Lighting = {
  ambient: '#34327a',
  sun: '#000000',
  sunDirection: [0, 1, 0],
  haze: '#a06890',
  visibilityM: 300,
  pointLights: [],
};
const FULL_SUN: Lighting = {
  ...DIFFUSE,
  ambient: '#ffffff',
  pointLights: [{ position: [0, 20, 0], colour: '#90602a', rangeM: 100 }],
};

function advanceRay(origin: Vector, [x, y, z]: Vector, distance: number): Vector {
  return addVectors(origin, [x * distance, y * distance, z * distance]);
}

function createDomeTracer(direction: Vector): RayTracer {
  return (origin) => {
    const radial = subtractVectors(origin, [0, RADIUS_M, 0]);
    return advanceRay(
      origin,
      direction,
      (-2 * computeDotProduct(radial, direction)) / computeDotProduct(direction, direction),
    );
  };
}

/** The room is lit by the bounce from the patch of sun. */
function createRoomStage(camera: TiltedCameraOptions, traceRay: RayTracer): Stage {
  const pointLights = [
    { position: computeCentre(OCULUS_RIM.map(traceRay)), colour: '#c8942c', rangeM: 17 },
    { position: [0, 8, 12] as const, colour: '#7c5c20', rangeM: 21 },
    { position: [0, 2 * RADIUS_M, 0] as const, colour: '#483428', rangeM: 16 },
  ];
  return createTiltedStage(camera, { ...DIFFUSE, pointLights });
}

function drawSunPatch(
  camera: TiltedCameraOptions,
  traceRay: RayTracer,
  drawSurface: (stage: Stage) => Svg,
): Svg {
  const stage = createTiltedStage(camera, FULL_SUN);
  const outline = OCULUS_RIM.map(traceRay);
  return [
    drawGlow(stage.project(computeCentre(outline)), 260, 200, AMBER, 0.45),
    drawClipped(drawSurface(stage), drawFace(stage, outline, NIGHT)),
    drawFace(stage, outline, '#ffe4b0', { style: 'mix-blend-mode:multiply' }),
    drawBlurred(drawFace(stage, outline, '#ffd98a38'), 4),
    drawFace(stage, outline, '#e08838', { style: 'mix-blend-mode:screen' }),
  ];
}

function drawSunbeam(stage: Stage, traceRay: RayTracer): string {
  const random = createRandom(2);
  const rays = listPairs([...OCULUS_RIM, ...OCULUS_RIM.slice(0, 1)]).map(([from, to]) =>
    drawFace(stage, [from, to, traceRay(to), traceRay(from)], '#ffe6b0', {
      'fill-opacity': random.getNumber(0.14, 0.26),
    }),
  );
  return drawBlurred(rays, 2.5);
}

export function drawRotunda(): Svg {
  const camera: TiltedCameraOptions = {
    position: [0, 3.4, -20],
    yawDeg: 0,
    pitchDeg: 34,
    focalLength: 500,
    fisheye: 1,
  };
  const traceRay = createDomeTracer([0.5, -0.5, 0.7]);
  const stage = createRoomStage(camera, traceRay);
  return [
    drawRect([0, 0], WIDTH, HEIGHT, SHADOW_VIOLET),
    drawFloor(stage),
    drawHaze(810, HEIGHT, NIGHT, 0.6),
    drawDome(stage),
    drawDrum(stage),
    drawSunPatch(camera, traceRay, drawDome),
    drawSunbeam(stage, traceRay),
    drawProps(stage, [
      ...createCrowd([-13, 0, -2], [13, 0, 14], 16, 4),
      createPerson([1.6, 0, -2], 5, '#e8566c'),
      createPerson([0.8, 0, -2], 2),
    ]),
  ];
}

function drawRosePetals(): Svg {
  const random = createRandom(50);
  return mapRange(260, (_, fraction) => {
    const nearness = fraction ** 2.5;
    const [angle, distance] = [
      random.getNumber(0, 2 * Math.PI),
      (90 + nearness * 420) * Math.sqrt(random.getNumber(0, 1)),
    ];
    const [x, y] = [
      590 + Math.cos(angle) * distance,
      390 + nearness * 130 + Math.sin(angle) * distance * 0.8,
    ];
    const size = 1.4 + nearness * 6;
    return drawEllipse(
      [x, y],
      size,
      size * random.getNumber(0.35, 0.8),
      random.pickItem(['#e82850', '#ff5a6a', '#b81848']),
      { transform: `rotate(${random.getNumber(0, 180)} ${x} ${y})` },
    );
  });
}

export function drawOculus(): Svg {
  const camera: TiltedCameraOptions = {
    position: [0, 1.7, -4],
    yawDeg: 0,
    pitchDeg: 79.5,
    focalLength: 760,
    fisheye: 1,
  };
  const traceRay = createDomeTracer([0.8, -0.4, 0.46]);
  const stage = createRoomStage(camera, traceRay);
  return [
    drawDome(stage),
    drawDrum(stage),
    drawSunPatch(camera, traceRay, drawDome),
    drawSunbeam(stage, traceRay),
    drawRosePetals(),
  ];
}

export function drawMarbleFloor(): Svg {
  const camera: TiltedCameraOptions = {
    position: [-7, 9, -18],
    yawDeg: 21,
    pitchDeg: -16,
    focalLength: 800,
    fisheye: 0,
  };
  const traceRay: RayTracer = (origin) => advanceRay(origin, [0.035, -1, 0.07], origin[1]);
  const stage = createRoomStage(camera, traceRay);
  return [
    drawRect([0, 0], WIDTH, HEIGHT, SHADOW_VIOLET),
    drawFloor(stage),
    drawBlurred(drawGroup(drawDrum(mirrorStage(stage)), { opacity: 0.22 }), 2, 7),
    drawRect([0, 0], WIDTH, HEIGHT, `${SHADOW_VIOLET}38`),
    drawDrum(stage),
    drawSunPatch(camera, traceRay, drawFloor),
    drawGroup(drawSunbeam(stage, traceRay), { opacity: 0.55 }),
    drawProps(stage, [
      ...createCrowd([-10, 0, 9], [13, 0, 15], 11, 6),
      createPerson([1.8, 0, 2], 5, '#e8566c'),
      createPerson([9, 0, -1], 3),
      createPerson([9.6, 0, -1.4], 8),
    ]),
    drawHaze(640, HEIGHT, NIGHT, 0.6),
  ];
}
