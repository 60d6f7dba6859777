import type { Lighting } from '../kit';

/** The city's lighting, with haze that suits views of a kilometre or more. */
export const AFTERGLOW: Lighting = {
  ambient: '#4c428e',
  sun: '#e09850',
  sunDirection: [-0.85, 0.1, -0.5],
  haze: '#d8749a',
  visibilityM: 2000,
  pointLights: [],
};

export const NIGHTFALL: Lighting = {
  ambient: '#343c88',
  sun: '#70586c',
  sunDirection: [-0.9, 0.1, -0.4],
  haze: '#5a68b8',
  visibilityM: 1700,
  pointLights: [],
};
