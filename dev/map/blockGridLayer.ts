import { toRadians } from '@cobbletale/domain';
import Feature from 'ol/Feature';
import LineString from 'ol/geom/LineString';
import { fromExtent } from 'ol/geom/Polygon';
import VectorLayer from 'ol/layer/Vector';
import VectorSource from 'ol/source/Vector';

import { getBlockGridStyle } from './streetStyle';
import { toMercator } from './viewPose';

/** Fillmore Street at Fulton, in San Francisco. */
const ORIGIN = { lat: 37.777702, lng: -122.43158 };
const ROTATION_DEG = 9.1;
/** In Mercator metres. */
const BLOCK_SIZE = { width: 185.8, height: 132.9 };
const HALF_SIZE = 7000;
const MIN_GRID_ZOOM = 13;

function listOffsets(spacing: number): number[] {
  const halfCount = Math.floor(HALF_SIZE / spacing);
  return Array.from({ length: 2 * halfCount + 1 }, (_, index) => (index - halfCount) * spacing);
}

/**
 * The flagship walk starts one block from the edge of the street tiles. This unlabelled, schematic
 * grid lines up with the streets there, so that the city does not end in the middle of the screen.
 */
export function createBlockGridLayer(): VectorLayer {
  const [originX = 0, originY = 0] = toMercator(ORIGIN);
  const lines = [
    ...listOffsets(BLOCK_SIZE.width).map((x) => [x, -HALF_SIZE, x, HALF_SIZE]),
    ...listOffsets(BLOCK_SIZE.height).map((y) => [-HALF_SIZE, y, HALF_SIZE, y]),
  ].map((coordinates) => new LineString(coordinates, 'XY'));
  const background = fromExtent([-HALF_SIZE, -HALF_SIZE, HALF_SIZE, HALF_SIZE]);
  const features = [background, ...lines].map((geometry) => {
    geometry.rotate(toRadians(ROTATION_DEG), [0, 0]);
    geometry.translate(originX, originY);
    return new Feature(geometry);
  });
  return new VectorLayer({
    minZoom: MIN_GRID_ZOOM,
    source: new VectorSource({ features }),
    style: getBlockGridStyle,
    updateWhileAnimating: true,
    updateWhileInteracting: true,
  });
}
