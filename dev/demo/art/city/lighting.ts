import type { Lighting, PointLight, Vector } from '../kit';

export const SUNSET: Lighting = {
  ambient: '#6258a6',
  sun: '#c8904a',
  sunDirection: [-0.6, 0.15, -0.78],
  haze: '#d9799a',
  visibilityM: 420,
  pointLights: [],
};

export const TWILIGHT: Lighting = {
  ambient: '#484c98',
  sun: '#8a5c48',
  sunDirection: [-0.7, 0.15, -0.7],
  haze: '#7a70b8',
  visibilityM: 200,
  pointLights: [],
};

export function createLamplight(position: Vector, rangeM = 5): PointLight {
  return { position, rangeM, colour: '#d08a30' };
}
