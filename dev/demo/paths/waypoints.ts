import type { LatLng } from '@cobbletale/domain';

/**
 * Corners that keep a leg on the streets that its spoken directions name, by slug and leg index.
 * A leg with no entry takes the shortest path.
 */
export const WAYPOINTS: Record<string, Record<number, LatLng[]>> = {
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
      { lat: 41.87835, lng: -87.6168 }, // Jackson and the Lakefront Trail
      { lat: 41.86625, lng: -87.6125 }, // Solidarity Drive
    ],
  },
};
