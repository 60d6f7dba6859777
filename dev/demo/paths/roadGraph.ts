import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { type Coordinate, distance } from 'ol/coordinate.js';
import { boundingExtent, buffer } from 'ol/extent.js';
import Feature from 'ol/Feature.js';
import MVT from 'ol/format/MVT.js';
import { LineString, MultiLineString } from 'ol/geom.js';
import RBush from 'ol/structs/RBush.js';
import { createXYZ } from 'ol/tilegrid.js';

/** Coordinates and lengths in this module are in Web Mercator units, about 0.8 m each. */
type RoadNode = { coordinate: Coordinate };
export type RoadGraph = RBush<RoadNode>;

const FIXTURES_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@mapbox/mvt-fixtures/package.json'),
);
const EXCLUDED_CLASS_PATTERN = /rail|motorway|trunk|ferry/;
const NODE_SPACING = 4;
/** Tiles drop the shared vertex of many junctions, so nodes this close count as connected. */
const LINK_DISTANCE = 5;
const MAX_SNAP_DISTANCE = 40;

function readRoads(tilePath: string): LineString[] {
  const tileCoordinate = path.basename(tilePath, '.mvt').split('-').map(Number);
  const extent = createXYZ().getTileCoordExtent(tileCoordinate);
  return new MVT<Feature>({ layers: ['road'], featureClass: Feature })
    .readFeatures(new Uint8Array(readFileSync(tilePath)).buffer, {
      extent,
      featureProjection: 'EPSG:3857',
    })
    .filter((road) => !EXCLUDED_CLASS_PATTERN.test(road.get('class')))
    .flatMap((road) => {
      const geometry = road.getGeometry();
      if (geometry instanceof MultiLineString) return geometry.getLineStrings();
      return geometry instanceof LineString ? [geometry] : [];
    });
}

export function loadRoadGraph(city: string): RoadGraph {
  const tileDirectory = path.join(
    FIXTURES_DIRECTORY,
    'real-world',
    city.toLowerCase().replaceAll(' ', ''),
  );
  const graph: RoadGraph = new RBush();
  for (const road of readdirSync(tileDirectory).flatMap((file) =>
    readRoads(path.join(tileDirectory, file)),
  )) {
    const segmentCount = Math.max(1, Math.ceil(road.getLength() / NODE_SPACING));
    for (let index = 0; index <= segmentCount; index += 1) {
      const coordinate = road.getCoordinateAt(index / segmentCount);
      graph.insert(boundingExtent([coordinate]), { coordinate });
    }
  }
  return graph;
}

function findNodesNear(graph: RoadGraph, centre: Coordinate, radius: number): RoadNode[] {
  return graph.getInExtent(buffer(boundingExtent([centre]), radius));
}

function findNearestNode(graph: RoadGraph, target: Coordinate): RoadNode {
  const [nearest] = findNodesNear(graph, target, MAX_SNAP_DISTANCE).sort(
    (first, second) => distance(first.coordinate, target) - distance(second.coordinate, target),
  );
  if (!nearest) throw new Error(`No road within ${MAX_SNAP_DISTANCE} units of ${target}`);
  return nearest;
}

/** Dijkstra's shortest path between the road nodes nearest to `from` and `to`. */
export function findShortestPath(graph: RoadGraph, from: Coordinate, to: Coordinate): Coordinate[] {
  type Visit = { node: RoadNode; cost: number; previous?: Visit };
  const tracePath = ({ node, previous }: Visit): Coordinate[] => [
    ...(previous ? tracePath(previous) : []),
    node.coordinate,
  ];
  const goal = findNearestNode(graph, to);
  const settled = new Set<RoadNode>();
  const frontier: Visit[] = [{ node: findNearestNode(graph, from), cost: 0 }];
  for (let visit = frontier.pop(); visit; visit = frontier.pop()) {
    if (visit.node === goal) return tracePath(visit);
    if (settled.has(visit.node)) continue;
    settled.add(visit.node);
    for (const node of findNodesNear(graph, visit.node.coordinate, LINK_DISTANCE)) {
      if (settled.has(node)) continue;
      frontier.push({
        node,
        cost: visit.cost + distance(visit.node.coordinate, node.coordinate),
        previous: visit,
      });
    }
    frontier.sort((first, second) => second.cost - first.cost);
  }
  throw new Error(`No road connects ${from} to ${to}`);
}
