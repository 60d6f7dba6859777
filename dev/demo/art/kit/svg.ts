/** Canvas pixels: x to the right, y down. */
export type Point = readonly [x: number, y: number];
export type Attributes = Record<string, string | number>;
/** Markup, or nested lists of it in painting order. */
export type Svg = string | readonly Svg[];

export const WIDTH = 1200;
export const HEIGHT = 900;

export function toMarkup(svg: Svg): string {
  return typeof svg === 'string' ? svg : svg.map(toMarkup).join('');
}

export function createElement(tag: string, attributes: Attributes, children: Svg = ''): string {
  const pairs = Object.entries(attributes).map(
    ([name, value]) => `${name}="${typeof value === 'number' ? Number(value.toFixed(3)) : value}"`,
  );
  return `<${tag} ${pairs.join(' ')}>${toMarkup(children)}</${tag}>`;
}

/** librsvg allocates a surface for each element with `opacity`; paint opacities need none. */
function createShape(tag: string, { opacity, ...attributes }: Attributes): string {
  if (opacity === undefined) return createElement(tag, attributes);
  return createElement(tag, { 'fill-opacity': opacity, 'stroke-opacity': opacity, ...attributes });
}

export function formatPoints(points: readonly Point[]): string {
  return points.map(([x, y]) => `${x.toFixed(2)},${y.toFixed(2)}`).join(' ');
}

/** `fraction` runs from 0 to 1 inclusive. */
export function mapRange<Item>(
  count: number,
  createItem: (index: number, fraction: number) => Item,
): Item[] {
  return Array.from({ length: count }, (_, index) =>
    createItem(index, index / Math.max(1, count - 1)),
  );
}

export function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function drawGroup(children: Svg, attributes: Attributes): string {
  return createElement('g', attributes, children);
}

/** Moves the origin of `children` to `origin` and scales them about it. */
export function drawAt([x, y]: Point, scale: number, children: Svg): string {
  return drawGroup(children, { transform: `translate(${x} ${y}) scale(${scale})` });
}

export function drawRect(
  [x, y]: Point,
  width: number,
  height: number,
  fill: string,
  attributes: Attributes = {},
): string {
  return createShape('rect', { x, y, width, height, fill, ...attributes });
}

export function drawEllipse(
  [cx, cy]: Point,
  rx: number,
  ry: number,
  fill: string,
  attributes: Attributes = {},
): string {
  return createShape('ellipse', { cx, cy, rx, ry, fill, ...attributes });
}

export function drawCircle(
  centre: Point,
  radius: number,
  fill: string,
  attributes: Attributes = {},
): string {
  return drawEllipse(centre, radius, radius, fill, attributes);
}

export function drawPath(pathData: string, fill: string, attributes: Attributes = {}): string {
  return createShape('path', { d: pathData, fill, ...attributes });
}

export function drawStroke(
  pathData: string,
  stroke: string,
  width: number,
  attributes: Attributes = {},
): string {
  return drawPath(pathData, 'none', {
    stroke,
    'stroke-width': width,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
    ...attributes,
  });
}

export function drawPolygon(
  points: readonly Point[],
  fill: string,
  attributes: Attributes = {},
): string {
  return drawPath(`M${formatPoints(points)}Z`, fill, attributes);
}

export function drawLine(
  points: readonly Point[],
  stroke: string,
  width: number,
  attributes: Attributes = {},
): string {
  return drawStroke(`M${formatPoints(points)}`, stroke, width, attributes);
}

/** Centred on x, with its baseline at y. `text` is markup. */
export function drawText(
  text: string,
  [x, y]: Point,
  size: number,
  fill: string,
  attributes: Attributes = {},
): string {
  const font = { 'font-family': 'DejaVu Serif', 'font-size': size, 'text-anchor': 'middle' };
  return createElement('text', { x, y, fill, ...font, ...attributes }, text);
}
