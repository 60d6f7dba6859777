import { wrapLongitude } from '@cobbletale/domain';
import type { Coordinate } from 'ol/coordinate';
import Feature from 'ol/Feature';
import TopoJSON from 'ol/format/TopoJSON';
import MultiPolygon from 'ol/geom/MultiPolygon';
import Polygon from 'ol/geom/Polygon';
import type BaseLayer from 'ol/layer/Base';
import Graticule from 'ol/layer/Graticule';
import VectorImageLayer from 'ol/layer/VectorImage';
import VectorSource from 'ol/source/Vector';
import Fill from 'ol/style/Fill';
import Stroke from 'ol/style/Stroke';
import Style from 'ol/style/Style';

import { mapColors } from '@/services/mapTheme';

/** Closer in, the atlas's coastline is too coarse and would put coastal streets in the sea. */
const MAX_COASTLINE_ZOOM = 9;
const GRID_INTERVALS_DEG = [0.2, 0.1, 0.05, 0.02, 0.01, 0.005, 0.002, 0.001, 0.0005, 0.0002];

/** The atlas is spherical: a ring jumps by 360° at the antimeridian, and one encloses the pole. */
function unwrapRing(ring: Coordinate[]): Coordinate[] {
  const firstLng = ring[0]?.[0] ?? 0;
  let currentLng = firstLng;
  const unwrapped = ring.map(([lng = 0, lat = 0]) => {
    currentLng += wrapLongitude(lng - currentLng);
    return [currentLng, lat];
  });
  const enclosesPole = Math.abs(currentLng - firstLng) > 180;
  return enclosesPole ? [...unwrapped, [currentLng, -90], [firstLng, -90]] : unwrapped;
}

/** A polygon that passes the antimeridian gets a copy on the other side of the world. */
function toPlanarPolygons(polygon: Polygon): Polygon[] {
  const unwrapped = new Polygon(polygon.getCoordinates().map(unwrapRing));
  const [west = 0, , east = 0] = unwrapped.getExtent();
  if (west >= -180 && east <= 180) return [unwrapped];
  const copy = unwrapped.clone();
  copy.translate(east > 180 ? -360 : 360, 0);
  return [unwrapped, copy];
}

function listPolygons(country: Feature): Polygon[] {
  const geometry = country.getGeometry();
  if (geometry instanceof MultiPolygon) return geometry.getPolygons();
  return geometry instanceof Polygon ? [geometry] : [];
}

async function loadCountries(): Promise<Feature[]> {
  const { default: topology } = await import('world-atlas/countries-50m.json');
  return new TopoJSON({ layers: ['countries'] })
    .readFeatures(topology)
    .flatMap(listPolygons)
    .flatMap(toPlanarPolygons)
    .map((polygon) => new Feature(polygon.transform('EPSG:4326', 'EPSG:3857')));
}

// Reading a topology decodes it in place, so it must be read only once.
let pendingCountries: Promise<Feature[]> | undefined;

export function createWorldLayers(): BaseLayer[] {
  const countries = new VectorImageLayer({
    maxZoom: MAX_COASTLINE_ZOOM,
    background: mapColors.water,
    imageRatio: 2,
    source: new VectorSource({ loader: () => (pendingCountries ??= loadCountries()) }),
    style: new Style({
      fill: new Fill({ color: mapColors.building }),
      stroke: new Stroke({ color: mapColors.avenue, width: 0.6 }),
    }),
  });
  const grid = new Graticule({
    minZoom: MAX_COASTLINE_ZOOM,
    intervals: GRID_INTERVALS_DEG,
    targetSize: 64,
    strokeStyle: new Stroke({ color: mapColors.building, width: 1 }),
  });
  return [countries, grid];
}
