import { toRadians, wrapLongitude } from '@cobbletale/domain';
import Feature from 'ol/Feature';
import Circle from 'ol/geom/Circle';
import LineString from 'ol/geom/LineString';
import Fill from 'ol/style/Fill';
import Stroke from 'ol/style/Stroke';
import Style from 'ol/style/Style';

import type { MapCircle, MapLine } from '@/services/map';
import { CIRCLE_STYLE, DOT_SPACING, LINE_WIDTH } from '@/services/mapTheme';

import { toMercator } from './viewPose';

const circleStyle = new Style({
  fill: new Fill({ color: CIRCLE_STYLE.fillColor }),
  stroke: new Stroke({ color: CIRCLE_STYLE.strokeColor, width: CIRCLE_STYLE.strokeWidth }),
});

export function createCircleFeature({ centre, radiusM }: MapCircle): Feature {
  const mercatorRadius = radiusM / Math.cos(toRadians(centre.lat));
  const feature = new Feature(new Circle(toMercator(centre), mercatorRadius));
  feature.setStyle(circleStyle);
  return feature;
}

export function createLineFeature({ points, color, style }: MapLine): Feature {
  // Longitudes continue past ±180°, so that a line crosses the antimeridian the short way.
  const firstLng = points[0]?.lng ?? 0;
  const coordinates = points.map(({ lat, lng }) =>
    toMercator({ lat, lng: firstLng + wrapLongitude(lng - firstLng) }),
  );
  const lineDash = style === 'dotted' ? [0, DOT_SPACING] : undefined;
  const feature = new Feature(new LineString(coordinates));
  feature.setStyle(new Style({ stroke: new Stroke({ color, width: LINE_WIDTH, lineDash }) }));
  return feature;
}
