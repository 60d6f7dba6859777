import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { LatLng } from '@cobbletale/domain';
import type { Coordinate } from 'ol/coordinate.js';
import { LineString } from 'ol/geom.js';
import { fromLonLat, toLonLat } from 'ol/proj.js';
import { format } from 'prettier';

import { DEMO_EXPERIENCES } from '../catalogue';
import type { DemoExperience } from '../demoTypes';
import { findShortestPath, loadRoadGraph, type RoadGraph } from '../paths/roadGraph';
import { type Waypoint, WAYPOINTS } from '../paths/waypoints';

const OUTPUT_PATH = path.resolve(import.meta.dirname, '../paths/legs.json');
const SIMPLIFY_TOLERANCE = 2;

function toPosition(coordinate: Coordinate): LatLng {
  const [lng = 0, lat = 0] = toLonLat(coordinate).map((degrees) => Number(degrees.toFixed(6)));
  return { lat, lng };
}

function toMapCoordinate({ lat, lng }: LatLng): Coordinate {
  return fromLonLat([lng, lat]);
}

/** A polyline along roads that starts and ends exactly at the first and last of `waypoints`. */
function routeLeg(graph: RoadGraph, waypoints: Waypoint[]): LatLng[] {
  const coordinates = waypoints.flatMap((from, index) => {
    const to = waypoints[index + 1];
    if (!to || from.isUnmapped || to.isUnmapped) return [toMapCoordinate(from)];
    return findShortestPath(graph, toMapCoordinate(from), toMapCoordinate(to));
  });
  const line = new LineString([...waypoints.slice(0, 1).map(toMapCoordinate), ...coordinates]);
  return (line.simplify(SIMPLIFY_TOLERANCE) as LineString).getCoordinates().map(toPosition);
}

function routeWalk({ slug, city, stops }: DemoExperience): LatLng[][] {
  const graph = loadRoadGraph(city);
  const positions = stops.flatMap(({ position }) => position ?? []);
  return positions.flatMap((from, index) => {
    const to = positions[index + 1];
    return to ? [routeLeg(graph, [from, ...(WAYPOINTS[slug]?.[index] ?? []), to])] : [];
  });
}

const walks = DEMO_EXPERIENCES.filter(({ type }) => type !== 'museum_guide');
const legsById = Object.fromEntries(walks.map((walk) => [walk.id, routeWalk(walk)]));
writeFileSync(OUTPUT_PATH, await format(JSON.stringify(legsById), { parser: 'json' }));
