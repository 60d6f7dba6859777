import { wrapLongitude, type ExperienceSummary, type LatLng, type Pin } from '@cobbletale/domain';
import Supercluster from 'supercluster';

import type { PinArea } from '@/api/searchParams';
import { MAX_ZOOM } from '@/services/mapCamera';
import { TILE_SIZE } from '@/services/mapProjection';

const CLUSTER_RADIUS = 60;
/** Starts that still overlap at this zoom are within about 30 m, and count as one spot. */
const SAME_SPOT_ZOOM = 18;
/** The server does not say where a merged pin's starts lie. Two levels make its cell fill a screen. */
const MERGED_PIN_ZOOM_STEP = 2;

export type PinGroup = { id: string; position: LatLng; count: number } & (
  | { kind: 'single'; experience: ExperienceSummary }
  | { kind: 'sameSpot'; members: ExperienceSummary[] }
  | { kind: 'cluster'; expansionZoom: number }
);

function computeCentreLng({ bounds: { west, east } }: PinArea): number {
  return wrapLongitude((west + east) / 2 + (west > east ? 180 : 0));
}

function createGroup(pins: Pin[], position: LatLng, zoom: number, splitZoom: number): PinGroup {
  const count = pins.reduce((total, pin) => total + pin.count, 0);
  const members = pins.flatMap(({ experience }) => experience ?? []);
  const [experience] = members;
  if (experience && count === 1)
    return { kind: 'single', id: experience.id, position, count, experience };

  // The id depends only on the members, so a native marker survives a pan.
  const id = `${count}/${position.lat.toFixed(5)}/${position.lng.toFixed(5)}`;
  const hasMergedPins = members.length < count;
  if (!hasMergedPins && splitZoom > SAME_SPOT_ZOOM)
    return { kind: 'sameSpot', id, position, count, members };
  const expansionZoom = hasMergedPins ? zoom + MERGED_PIN_ZOOM_STEP : splitZoom;
  return { kind: 'cluster', id, position, count, expansionZoom };
}

/** Groups the pins that would overlap at the area's zoom, and keeps the groups within its bounds. */
export function groupPins(pins: Pin[], area: PinArea): PinGroup[] {
  // Supercluster never merges across ±180°, so longitudes are measured from the area's centre.
  const centreLng = computeCentreLng(area);
  const halfWidthDeg = Math.abs(wrapLongitude(area.bounds.west - centreLng));
  // It also knows only whole zoom levels, so the rest of the zoom shrinks the radius instead.
  const wholeZoom = Math.floor(area.zoom);
  const zoomFraction = area.zoom - wholeZoom;
  const index = new Supercluster<Pin, object>({
    radius: CLUSTER_RADIUS / 2 ** zoomFraction,
    extent: TILE_SIZE,
    minZoom: wholeZoom,
    maxZoom: MAX_ZOOM,
  });
  index.load(
    pins.map((pin) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [wrapLongitude(pin.lng - centreLng), pin.lat] },
      properties: pin,
    })),
  );

  return index
    .getClusters([-halfWidthDeg, area.bounds.south, halfWidthDeg, area.bounds.north], wholeZoom)
    .map(({ geometry, properties }) => {
      if (!('cluster_id' in properties)) {
        return createGroup(
          [properties],
          { lat: properties.lat, lng: properties.lng },
          area.zoom,
          Infinity,
        );
      }
      const [relativeLng = 0, lat = 0] = geometry.coordinates;
      return createGroup(
        index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties),
        { lat, lng: wrapLongitude(relativeLng + centreLng) },
        area.zoom,
        index.getClusterExpansionZoom(properties.cluster_id) + zoomFraction,
      );
    });
}
