import {
  type Camera,
  type CameraOptions,
  createCamera,
  rotateAboutY,
  transformCamera,
  type Vector,
} from './camera';
import { createColour, mixColours, readChannel } from './colour';
import { interpolateValue } from './svg';

export type PointLight = { position: Vector; colour: string; rangeM: number };

export type Lighting = {
  ambient: string;
  sun: string;
  /** A unit vector towards the sun. */
  sunDirection: Vector;
  haze: string;
  /** The distance at which haze hides a surface completely. */
  visibilityM: number;
  pointLights: readonly PointLight[];
};

/** A camera with lighting, in one model's coordinates. A facade lies in z = 0 and faces -z. */
export type Stage = Camera & {
  eye: Vector;
  shadeColour: (colour: string, point: Vector, normal: Vector) => string;
};

/** The low sun reaches full strength only at this height above the street. */
const FULL_SUN_HEIGHT_M = 11;
const HAZE_START_M = 30;

export function addVectors(first: Vector, second: Vector): Vector {
  return [first[0] + second[0], first[1] + second[1], first[2] + second[2]];
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

export function computeDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

function measureDistance(first: Vector, second: Vector): number {
  return Math.hypot(...subtractVectors(first, second));
}

export function createStage(options: CameraOptions, lighting: Lighting): Stage {
  function shadeColour(colour: string, point: Vector, normal: Vector): string {
    const exposure = interpolateValue(
      0.3,
      1,
      Math.min(1, Math.max(0, point[1] / FULL_SUN_HEIGHT_M)),
    );
    const sources = [
      { colour: lighting.ambient, strength: 1 + normal[1] * 0.25 },
      {
        colour: lighting.sun,
        strength: Math.max(0, computeDotProduct(normal, lighting.sunDirection)) * exposure,
      },
      ...lighting.pointLights.map((light) => ({
        colour: light.colour,
        strength: 1 / (1 + (measureDistance(point, light.position) / light.rangeM) ** 3),
      })),
    ];
    const litColour = createColour((index) => {
      const light = sources.reduce(
        (sum, source) => sum + readChannel(source.colour, index) * source.strength,
        0,
      );
      return (readChannel(colour, index) * light) / 255;
    });
    const hazeDepthM = measureDistance(point, options.position) - HAZE_START_M;
    return mixColours(litColour, lighting.haze, hazeDepthM / lighting.visibilityM);
  }
  return { ...createCamera(options), eye: options.position, shadeColour };
}

/** `transformCamera` for a stage. */
export function transformStage(stage: Stage, origin: Vector, yawDeg = 0): Stage {
  return {
    ...transformCamera(stage, origin, yawDeg),
    eye: rotateAboutY(subtractVectors(stage.eye, origin), -yawDeg),
    shadeColour: (colour, point, normal) =>
      stage.shadeColour(
        colour,
        addVectors(rotateAboutY(point, yawDeg), origin),
        rotateAboutY(normal, yawDeg),
      ),
  };
}

/** Models drawn on the result appear as their reflection in the plane y = 0. */
export function mirrorStage(stage: Stage): Stage {
  const mirrorPoint = ([x, y, z]: Vector): Vector => [x, -y, z];
  return {
    ...stage,
    eye: mirrorPoint(stage.eye),
    project: (point) => stage.project(mirrorPoint(point)),
  };
}

export function sortFarToNear<Item>(
  stage: Stage,
  items: readonly Item[],
  getCentre: (item: Item) => Vector,
): Item[] {
  const getDistance = (item: Item): number => measureDistance(stage.eye, getCentre(item));
  return [...items].sort((first, second) => getDistance(second) - getDistance(first));
}
