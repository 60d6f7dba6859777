import { toRadians } from '@cobbletale/domain';

import {
  type Attributes,
  createLinearGradient,
  drawAt,
  drawCircle,
  drawGroup,
  drawPath,
  drawPolygon,
  drawStroke,
  drawText,
  formatPoints,
  mapRange,
  mixColours,
  type Point,
  type Svg,
} from '../kit';
import type { Material } from './materials';

export const ORIGIN: Point = [0, 0];

/** Angles in this module are bearings: degrees clockwise from straight up, about the origin. */
export function getPolarPoint(radius: number, bearingDeg: number): Point {
  return [radius * Math.sin(toRadians(bearingDeg)), -radius * Math.cos(toRadians(bearingDeg))];
}

export function drawRotated(angleDeg: number, children: Svg): string {
  return drawGroup(children, { transform: `rotate(${angleDeg})` });
}

/** A clockwise arc of at most 180 degrees. */
export function createArcPath(radius: number, fromDeg: number, toDeg: number): string {
  return `M${getPolarPoint(radius, fromDeg).join(' ')}A${radius} ${radius} 0 0 1 ${getPolarPoint(radius, toDeg).join(' ')}`;
}

export function drawRing(
  radius: number,
  stroke: string,
  width: number,
  attributes: Attributes = {},
): string {
  return drawCircle(ORIGIN, radius, 'none', { stroke, 'stroke-width': width, ...attributes });
}

type TickOptions = {
  radius: number;
  length: number;
  count: number;
  fromDeg?: number;
  stepDeg?: number;
};

/** Graduations that run inwards from `radius`; by default they divide a full circle. */
export function drawTicks(
  { radius, length, count, fromDeg = 0, stepDeg = 360 / count }: TickOptions,
  colour: string,
  width: number,
): string {
  const segments = mapRange(count, (index) => {
    const bearing = fromDeg + index * stepDeg;
    return `M${formatPoints([getPolarPoint(radius, bearing), getPolarPoint(radius - length, bearing)])}`;
  });
  return drawStroke(segments.join(''), colour, width, { 'stroke-linecap': 'butt' });
}

type NumeralOptions = { radius: number; size: number; fromDeg?: number; stepDeg?: number };

export function drawNumerals(
  labels: readonly (string | number)[],
  { radius, size, fromDeg = 0, stepDeg = 360 / labels.length }: NumeralOptions,
  colour: string,
): Svg {
  return labels.map((label, index) =>
    drawRotated(fromDeg + index * stepDeg, drawText(String(label), [0, -radius], size, colour)),
  );
}

/** An annulus with the conical sheen of turned metal, brightest at `lightDeg` and opposite it. */
export function drawTurnedRing(
  innerRadius: number,
  outerRadius: number,
  material: Material,
  lightDeg: number,
): Svg {
  return mapRange(180, (index) => {
    const [from, to] = [index * 2, index * 2 + 2.8];
    const sheen = Math.cos(toRadians(from - lightDeg)) ** 2;
    const body = mixColours(
      mixColours(material.dark, material.base, sheen * 2.5),
      material.light,
      sheen * 2 - 0.8,
    );
    const corners = [
      getPolarPoint(innerRadius, from),
      getPolarPoint(outerRadius, from),
      getPolarPoint(outerRadius, to),
      getPolarPoint(innerRadius, to),
    ];
    return drawPolygon(corners, mixColours(body, material.highlight, sheen ** 18));
  });
}

/** A knurled rim and a glass cover for a dial of `radius`. */
export function drawBezel(radius: number, material: Material): Svg {
  const glare = createLinearGradient(
    [
      [0, '#ffffff', 0.34],
      [0.6, '#ffffff', 0],
    ],
    [0, 0],
    [1, 1],
  );
  return [
    mapRange(7, (index) =>
      drawRing(radius - index * 1.6, material.shadow, 2 + index * 3.2, { opacity: 0.055 }),
    ),
    drawAt(
      ORIGIN,
      radius,
      drawPath('M-0.94 0.2A0.96 0.96 0 0 1 0.3 -0.91Q-0.5 -0.6 -0.94 0.2Z', glare),
    ),
    drawTurnedRing(radius, radius + 9, material, 50),
    drawTurnedRing(radius + 8, radius + 28, material, -40),
    drawRing(radius + 8.5, material.highlight, 1, { opacity: 0.7 }),
    drawRing(radius + 21, material.shadow, 1, { opacity: 0.7 }),
    drawTicks({ radius: radius + 28, length: 6, count: 280 }, material.dark, 1.6),
  ];
}
