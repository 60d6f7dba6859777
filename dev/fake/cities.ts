import type { Place } from '@cobbletale/domain';

/** The demo's cities, then some with no experiences. The server's index has about 26,000. */
export const CITIES: Place[] = [
  { kind: 'city', name: 'San Francisco', area: 'United States', lat: 37.775, lng: -122.419 },
  { kind: 'city', name: 'Chicago', area: 'United States', lat: 41.882, lng: -87.628 },
  { kind: 'city', name: 'Rome', area: 'Italy', lat: 41.893, lng: 12.483 },
  { kind: 'city', name: 'Berlin', area: 'Germany', lat: 52.52, lng: 13.405 },
  { kind: 'city', name: 'Cape Town', area: 'South Africa', lat: -33.925, lng: 18.424 },
  { kind: 'city', name: 'Lisbon', area: 'Portugal', lat: 38.722, lng: -9.139 },
  { kind: 'city', name: 'London', area: 'United Kingdom', lat: 51.507, lng: -0.128 },
  { kind: 'city', name: 'Madrid', area: 'Spain', lat: 40.417, lng: -3.704 },
  { kind: 'city', name: 'Mexico City', area: 'Mexico', lat: 19.433, lng: -99.133 },
  { kind: 'city', name: 'New York City', area: 'United States', lat: 40.713, lng: -74.006 },
  { kind: 'city', name: 'Paris', area: 'France', lat: 48.857, lng: 2.352 },
  { kind: 'city', name: 'São Paulo', area: 'Brazil', lat: -23.551, lng: -46.633 },
  { kind: 'city', name: 'Sydney', area: 'Australia', lat: -33.869, lng: 151.209 },
  { kind: 'city', name: 'Tokyo', area: 'Japan', lat: 35.69, lng: 139.692 },
];
