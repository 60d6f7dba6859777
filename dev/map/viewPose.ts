import { wrapLongitude, type LatLng } from '@cobbletale/domain';
import type { Coordinate } from 'ol/coordinate';
import { easeOut } from 'ol/easing';
import { fromLonLat, toLonLat } from 'ol/proj';
import type View from 'ol/View';

import type { MapPose } from '@/services/map';
import { computeMoveDurationMs, MIN_ZOOM } from '@/services/mapCamera';

export function toMercator({ lat, lng }: LatLng): Coordinate {
  return fromLonLat([lng, lat]);
}

export function fromMercator(coordinate: Coordinate): LatLng {
  const [lng = 0, lat = 0] = toLonLat(coordinate);
  return { lat, lng: wrapLongitude(lng) };
}

export function getViewPose(view: View): MapPose {
  return { centre: fromMercator(view.getCenter() ?? [0, 0]), zoom: view.getZoom() ?? MIN_ZOOM };
}

export function moveView(view: View, targetPose: MapPose, isMotionReduced: boolean): void {
  const duration = computeMoveDurationMs(getViewPose(view), targetPose, isMotionReduced);
  const center = toMercator(targetPose.centre);
  view.cancelAnimations();
  if (duration > 0) {
    view.animate({ center, zoom: targetPose.zoom, duration, easing: easeOut });
    return;
  }
  view.setZoom(targetPose.zoom);
  view.setCenter(center);
}
