import type { LatLng } from '@cobbletale/domain';
import type { Camera, LatLng as Coordinate } from 'react-native-maps';

import type { MapPose } from '../map';

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function fromCoordinate({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}

export function toNativeCamera({ centre, zoom }: MapPose): Camera {
  return { center: toCoordinate(centre), zoom, heading: 0, pitch: 0 };
}
