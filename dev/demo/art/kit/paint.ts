import { type Attributes, createElement, drawGroup, type Point, type Svg, toMarkup } from './svg';

export type GradientStop = readonly [offset: number, colour: string, opacity?: number];

const definitions = new Map<string, { id: string; markup: string }>();

/** Registers a `<defs>` entry, once for equal content, and returns its `url(#id)` reference. */
export function addDefinition(tag: string, attributes: Attributes, children: Svg): string {
  const key = createElement(tag, attributes, children);
  const id = definitions.get(key)?.id ?? `definition${definitions.size}`;
  definitions.set(key, { id, markup: createElement(tag, { id, ...attributes }, children) });
  return `url(#${id})`;
}

export function getDefinitions(): string {
  return toMarkup([...definitions.values()].map(({ markup }) => markup));
}

function createStops(stops: readonly GradientStop[]): Svg {
  return stops.map(([offset, colour, opacity = 1]) =>
    createElement('stop', { offset, 'stop-color': colour, 'stop-opacity': opacity }),
  );
}

/** `from` and `to` are fractions of the filled shape's bounding box; the default runs downwards. */
export function createLinearGradient(
  stops: readonly GradientStop[],
  [x1, y1]: Point = [0, 0],
  [x2, y2]: Point = [0, 1],
): string {
  return addDefinition('linearGradient', { x1, y1, x2, y2 }, createStops(stops));
}

export function createRadialGradient(
  stops: readonly GradientStop[],
  [cx, cy]: Point = [0.5, 0.5],
  radius = 0.5,
): string {
  return addDefinition('radialGradient', { cx, cy, r: radius }, createStops(stops));
}

export function drawClipped(children: Svg, clipShape: Svg): string {
  return drawGroup(children, { 'clip-path': addDefinition('clipPath', {}, clipShape) });
}

export function drawBlurred(children: Svg, sigmaX: number, sigmaY: number = sigmaX): string {
  const region = { x: '-30%', y: '-60%', width: '160%', height: '220%' };
  const blur = createElement('feGaussianBlur', { stdDeviation: `${sigmaX} ${sigmaY}` });
  const filter = addDefinition(
    'filter',
    { ...region, 'color-interpolation-filters': 'sRGB' },
    blur,
  );
  return drawGroup(children, { filter });
}
