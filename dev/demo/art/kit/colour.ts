import { interpolateValue, mapRange } from './svg';

export const NIGHT = '#070b1f';
export const AMBER = '#ffb454';
export const LAMPLIGHT = '#ffdf9a';
export const SHADOW_VIOLET = '#2c1d58';
export const SILHOUETTE = '#120d2b';

/** `index` is 0 for red, 1 for green and 2 for blue; the result is in [0, 255]. */
export function readChannel(colour: string, index: number): number {
  return parseInt(colour.slice(1 + index * 2, 3 + index * 2), 16);
}

export function createColour(getChannel: (index: number) => number): string {
  const channels = mapRange(3, (index) => Math.min(255, Math.round(getChannel(index))));
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

/** Colours are `#rrggbb`; `fraction` is clamped to [0, 1]. */
export function mixColours(from: string, to: string, fraction: number): string {
  const clamped = Math.min(1, Math.max(0, fraction));
  return createColour((index) =>
    interpolateValue(readChannel(from, index), readChannel(to, index), clamped),
  );
}
