import { interpolate, mapRange } from './svg';

export const NIGHT = '#070b1f';
export const AMBER = '#ffb454';
export const LAMPLIGHT = '#ffdf9a';
export const SHADOW_VIOLET = '#2c1d58';
export const SILHOUETTE = '#120d2b';

function combineChannels(
  first: string,
  second: string,
  combine: (first: number, second: number) => number,
): string {
  const readChannel = (colour: string, index: number): number =>
    parseInt(colour.slice(1 + index * 2, 3 + index * 2), 16);
  const channels = mapRange(3, (index) =>
    combine(readChannel(first, index), readChannel(second, index)),
  );
  return `#${channels.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

/** Colours are `#rrggbb`; `fraction` is clamped to [0, 1]. */
export function mixColours(from: string, to: string, fraction: number): string {
  const clamped = Math.min(1, Math.max(0, fraction));
  return combineChannels(from, to, (first, second) => interpolate(first, second, clamped));
}

/** The colour of `surface` under a light of colour `light`. */
export function multiplyColours(surface: string, light: string): string {
  return combineChannels(surface, light, (first, second) => (first * second) / 255);
}
