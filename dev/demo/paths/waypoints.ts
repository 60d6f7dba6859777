import type { LatLng } from '@cobbletale/domain';

export type Waypoint = LatLng & {
  /** On a footpath that the tiles omit, so it joins its neighbours by straight lines. */
  isUnmapped?: boolean;
};

/**
 * Corners that keep a leg on the streets that its spoken directions name, by slug and leg index.
 * A leg with no entry takes the shortest path.
 */
export const WAYPOINTS: Record<string, Record<number, Waypoint[]>> = {
  'alamo-to-haight': {
    2: [{ lat: 37.77687, lng: -122.43815 }], // Fulton and Divisadero
    3: [
      { lat: 37.77406, lng: -122.43767 }, // Divisadero and Fell
      { lat: 37.77364, lng: -122.44094 }, // Fell and Baker
    ],
    5: [{ lat: 37.77064, lng: -122.44202 }], // Lyon and Haight
  },
  'wiggle-to-duboce': {
    0: [{ lat: 37.77543, lng: -122.43451 }], // Hayes and Pierce
  },
  'chicago-loop': {
    0: [
      { lat: 41.88574, lng: -87.6245 }, // Michigan and Lake
      { lat: 41.88574, lng: -87.62793 }, // Lake and State
    ],
    1: [{ lat: 41.8782, lng: -87.62768 }], // State and Jackson
    2: [
      { lat: 41.87835, lng: -87.6176 }, // Jackson at Lake Shore Drive
      { lat: 41.87835, lng: -87.6166, isUnmapped: true },
      { lat: 41.8689, lng: -87.6165, isUnmapped: true },
      { lat: 41.868, lng: -87.6154, isUnmapped: true },
      { lat: 41.867, lng: -87.6148, isUnmapped: true },
      { lat: 41.8662, lng: -87.6135 }, // Solidarity Drive
    ],
  },
  'chicago-river': {
    0: [
      { lat: 41.88858, lng: -87.6246, isUnmapped: true },
      { lat: 41.88845, lng: -87.6252, isUnmapped: true },
    ],
    1: [{ lat: 41.88722, lng: -87.6275, isUnmapped: true }],
    2: [{ lat: 41.8871, lng: -87.6317, isUnmapped: true }],
  },
};
