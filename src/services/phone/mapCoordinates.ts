import type { LatLng } from '@cobbletale/domain';
import type { Camera, LatLng as Coordinate } from 'react-native-maps';

import type { MapPose } from '../map';

export function toNativeCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function fromNativeCoordinate({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}

export function toNativeCamera({ centre, zoom }: MapPose): Camera {
  return { center: toNativeCoordinate(centre), zoom, heading: 0, pitch: 0 };
}
