import { toRadians } from '@cobbletale/domain';

import {
  computeCentre,
  createRadialGradient,
  drawFace,
  HEIGHT,
  interpolateValue,
  listPairs,
  mapRange,
  mixColours,
  rotateAboutY,
  SHADOW_VIOLET,
  type Stage,
  type Svg,
  type Vector,
  WIDTH,
} from '../kit';

/** Also the height at which the dome springs, since the room holds a whole sphere. */
export const RADIUS_M = 21.7;

const CONCRETE = '#f0dcc6';
const COFFER_COUNT = 28;
const RING_LATITUDES_DEG = [2, 14.6, 26.4, 37.2, 46.8, 55];
const OCULUS_LATITUDE_DEG = 78.2;
const VIEW_MARGIN = 420;
/** How far the lower, right, upper and left sides of a step are from full light. */
const RISER_SHADES = [0, 0.42, 0.78, 0.58];

/** `bearingDeg` runs clockwise from the altar, seen from above. */
export function getWallPoint(bearingDeg: number, y: number, radius = RADIUS_M): Vector {
  return rotateAboutY([0, y, radius], -bearingDeg);
}

function getDomePoint(bearingDeg: number, latitudeDeg: number, radius = RADIUS_M): Vector {
  const latitude = toRadians(latitudeDeg);
  return getWallPoint(
    bearingDeg,
    RADIUS_M + radius * Math.sin(latitude),
    radius * Math.cos(latitude),
  );
}

export const OCULUS_RIM = mapRange(72, (index) => getDomePoint(index * 5, OCULUS_LATITUDE_DEG));

export function isNearView(stage: Stage, point: Vector): boolean {
  const [x, y] = stage.project(point);
  return (
    Math.abs(x - WIDTH / 2) < WIDTH / 2 + VIEW_MARGIN &&
    Math.abs(y - HEIGHT / 2) < HEIGHT / 2 + VIEW_MARGIN
  );
}

/** A diffusely lit polygon, stroked in its own colour so that neighbours show no seam. */
export function drawFacet(
  stage: Stage,
  corners: readonly Vector[],
  colour: string,
  shade = 0,
): string {
  const centre = computeCentre(corners);
  if (!isNearView(stage, centre)) return '';
  const fill = mixColours(stage.shadeColour(colour, centre, [0, 0, 0]), SHADOW_VIOLET, shade);
  return drawFace(stage, corners, fill, {
    stroke: fill,
    'stroke-width': 0.6,
    'stroke-linejoin': 'round',
  });
}

function drawCoffer(
  stage: Stage,
  bearingDeg: number,
  [lowerDeg, upperDeg]: readonly [number, number],
): Svg {
  function getOutline(inset: number, depthM: number): Vector[] {
    const halfSpan = (360 / COFFER_COUNT) * (0.5 - inset);
    const [lower, upper] = [
      interpolateValue(lowerDeg, upperDeg, inset * 1.12),
      interpolateValue(upperDeg, lowerDeg, inset * 0.88),
    ];
    const getCorner = (side: number, latitude: number): Vector =>
      getDomePoint(bearingDeg + side * halfSpan, latitude, RADIUS_M + depthM);
    return [
      getCorner(-1, lower),
      getCorner(1, lower),
      getCorner(1, upper),
      getCorner(-1, upper),
      getCorner(-1, lower),
    ];
  }
  return mapRange(4, (step) => {
    const outer = getOutline(0.1 + step * 0.062, step * 0.1);
    const inner = getOutline(0.13 + step * 0.062, (step + 1) * 0.1);
    return [
      RISER_SHADES.map((shade, side) =>
        drawFacet(
          stage,
          [...outer.slice(side, side + 2), ...inner.slice(side, side + 2).reverse()],
          side === 0 ? '#fff4e0' : CONCRETE,
          shade,
        ),
      ),
      drawFacet(stage, inner, CONCRETE, 0.2 + step * 0.08),
    ];
  });
}

function drawShell(stage: Stage): Svg {
  const latitudes = mapRange(41, (_, fraction) => fraction * OCULUS_LATITUDE_DEG);
  return listPairs(latitudes).map(([lower, upper]) =>
    mapRange(112, (index) => {
      const [from, to] = [(index * 360) / 112, ((index + 1) * 360) / 112];
      const shade = 0.08 + Math.max(0, lower - 54) * 0.012;
      return drawFacet(
        stage,
        [
          getDomePoint(from, lower),
          getDomePoint(to, lower),
          getDomePoint(to, upper),
          getDomePoint(from, upper),
        ],
        CONCRETE,
        shade,
      );
    }),
  );
}

export function drawDome(stage: Stage): Svg {
  const sky = createRadialGradient(
    [
      [0, '#ffffff'],
      [0.45, '#cfeaff'],
      [1, '#4f9cf0'],
    ],
    [0.25, 0.25],
    0.85,
  );
  return [
    drawShell(stage),
    listPairs(RING_LATITUDES_DEG).map((ring) =>
      mapRange(COFFER_COUNT, (index) => drawCoffer(stage, (index * 360) / COFFER_COUNT, ring)),
    ),
    drawFace(
      stage,
      mapRange(72, (index) => getDomePoint(index * 5, OCULUS_LATITUDE_DEG - 1.6)),
      '#5a3850',
    ),
    drawFace(stage, OCULUS_RIM, '#ffdca0'),
    drawFace(
      stage,
      OCULUS_RIM.map(([x, y, z]) => [x * 0.92, y, z * 0.92 - 0.2]),
      sky,
    ),
  ];
}
