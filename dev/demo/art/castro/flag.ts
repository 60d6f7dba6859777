import { SUNSET } from '../city/lighting';
import { drawPalm } from '../city/palm';
import { DARK_FOLIAGE } from '../city/park';
import { drawHill, drawSutroTower } from '../city/skyline';
import { createCrowd, createLamp, drawProps, drawWetStreet } from '../city/street';
import { createHouses, drawTerrace } from '../city/victorian';
import {
  AMBER,
  createLinearGradient,
  createStage,
  drawBirds,
  drawCircle,
  drawPolygon,
  drawRect,
  drawSky,
  type GradientStop,
  mapRange,
  mixColours,
  type Point,
  SHADOW_VIOLET,
  SKIES,
  type Svg,
} from '../kit';

const STRIPES = ['#f0383c', '#ff8c2a', '#ffdc3a', '#22a85a', '#2f62e0', '#8a34b8'];
const POLE_X = 400;

function getRipplePhase(along: number): number {
  return along * 11 + along ** 2 * 4;
}

function getClothPoint(along: number, down: number): Point {
  const ripple = Math.sin(getRipplePhase(along) - down * 1.1) * 20 * Math.sqrt(along);
  return [
    POLE_X + along * (410 - down * 18 + 8 * Math.sin(down * 6)),
    170 + down * 250 + along * 34 + ripple,
  ];
}

function drawCloth(): Svg {
  return STRIPES.map((colour, index) => {
    const listEdgePoints = (edge: number): Point[] =>
      mapRange(80, (_, along) => getClothPoint(along, edge / STRIPES.length));
    const folds = mapRange(48, (_, along): GradientStop => {
      const slope = Math.cos(getRipplePhase(along) - index * 0.18);
      return [
        along,
        slope > 0
          ? mixColours(colour, SHADOW_VIOLET, slope * 0.42)
          : mixColours(colour, '#fff0d0', -slope * 0.2),
      ];
    });
    return drawPolygon(
      [...listEdgePoints(index), ...listEdgePoints(index + 1.02).reverse()],
      createLinearGradient(folds, [0, 0], [1, 0]),
    );
  });
}

export function drawRainbowFlag(): Svg {
  const stage = createStage(
    { position: [43, 2.6, -72], focalLength: 1000, horizonY: 680 },
    { ...SUNSET, sun: '#805838' },
  );
  const props = [
    ...createCrowd([28, 0, -48], [60, 0, -20], 22, 3),
    ...[27, 50, 60].map((x) => createLamp([x, 0, -36])),
  ];
  const shops = createHouses(11, 2, [
    'BAR',
    'BOOKS',
    'CAFE',
    'DELI',
    'HARDWARE',
    'DINER',
    'FLOWERS',
    'TAVERN',
    'BAKERY',
    'WINE',
    'CAFE',
  ]);
  return [
    drawSky({ palette: SKIES.dusk, horizonY: 540, seed: 11, glowX: 700 }),
    drawSutroTower([935, 445], 200, '#4a2a78'),
    drawHill([935, 440], 684, SKIES.dusk, 6),
    drawBirds([230, 260], 5, 2),
    drawWetStreet(stage, (view) => [drawTerrace(view, shops), drawProps(view, props)]),
    drawPalm([110, 790], 430, DARK_FOLIAGE),
    drawPalm([255, 750], 300, DARK_FOLIAGE),
    drawPalm([1120, 790], 400, DARK_FOLIAGE),
    drawCloth(),
    drawRect(
      [POLE_X - 7, 158],
      8,
      625,
      createLinearGradient(
        [
          [0, '#ffe6c8'],
          [1, '#6a5490'],
        ],
        [0, 0],
        [1, 0],
      ),
    ),
    drawRect([POLE_X - 21, 770], 36, 18, '#4a3a70', { rx: 3 }),
    drawCircle([POLE_X - 3, 152], 8, AMBER),
  ];
}
