import tokens from '@cobbletale/brand/tokens.json';
import type { FeatureLike } from 'ol/Feature';
import Fill from 'ol/style/Fill';
import Stroke from 'ol/style/Stroke';
import Style from 'ol/style/Style';
import Text, { type Options as TextOptions } from 'ol/style/Text';

import { mapColors } from '@/services/mapTheme';

export const STYLED_LAYER_NAMES = [
  'landuse',
  'water',
  'building',
  'road',
  'road_label',
  'place_label',
  'poi_label',
];

const PARK_CLASSES = ['park', 'grass', 'wood', 'pitch', 'cemetery'];
/** Lighter than the sea of the world map, which is too dark to show as a river. */
const RIVER_COLOR = '#0B2447';
const PARK_PATH_COLOR = '#22454F';
const PARK_LABEL_COLOR = '#6FB59C';
const SCHEMATIC_COLORS = { block: '#12193B', street: '#212A56' };

/** The coarsest resolutions, in Mercator metres per pixel, at which each detail is drawn. */
const MAX_RESOLUTIONS = { building: 7, path: 7, streetName: 5, avenueName: 12, parkName: 10 };
const MIN_DISTRICT_NAME_RESOLUTION = 6;
const MIN_ROAD_WIDTH = 0.6;

type RoadKind = { widthM: number; maxWidth: number; style: Style };

function createRoadKind(color: string, widthM: number, maxWidth: number, zIndex: number): RoadKind {
  return { widthM, maxWidth, style: new Style({ stroke: new Stroke({ color }), zIndex }) };
}

const PATH = createRoadKind(PARK_PATH_COLOR, 3, 2, 3);
const ALLEY = createRoadKind(mapColors.street, 5, 5, 4);
const STREET = createRoadKind(mapColors.street, 13, 16, 5);
const AVENUE = createRoadKind(mapColors.avenue, 18, 20, 6);
const SCHEMATIC_STREET = createRoadKind(SCHEMATIC_COLORS.street, 13, 16, 1);

const ROAD_KINDS: Record<string, RoadKind> = {
  path: PATH,
  track: PATH,
  service: ALLEY,
  pedestrian: ALLEY,
  link: ALLEY,
  motorway_link: ALLEY,
  street: STREET,
  street_limited: STREET,
  tertiary: STREET,
  secondary: AVENUE,
  primary: AVENUE,
  trunk: AVENUE,
  motorway: AVENUE,
};

export function createAreaStyle(color: string, zIndex: number): Style {
  return new Style({ fill: new Fill({ color }), zIndex });
}

function createLabelStyle(color: string, fontSize: number, options: TextOptions): Style {
  const text = new Text({
    font: `${fontSize}px ${tokens.fonts.medium}`,
    fill: new Fill({ color }),
    stroke: new Stroke({ color: mapColors.land, width: 2.5 }),
    ...options,
  });
  return new Style({ text, zIndex: 7 });
}

const PARK = createAreaStyle(mapColors.park, 0);
const SCHEMATIC_BLOCKS = createAreaStyle(SCHEMATIC_COLORS.block, 0);
const WATER = createAreaStyle(RIVER_COLOR, 1);
const BUILDING = createAreaStyle(mapColors.building, 2);
const STREET_NAME = createLabelStyle(tokens.colors.secondary, 11, {
  placement: 'line',
  maxAngle: Math.PI / 8,
});
const PARK_NAME = createLabelStyle(PARK_LABEL_COLOR, 11, { padding: [8, 8, 8, 8] });
const DISTRICT_NAME = createLabelStyle(mapColors.label, 12, { padding: [20, 20, 20, 20] });

// OpenLayers reads a style as soon as it is returned, so one instance serves every feature.
function applyName(style: Style, feature: FeatureLike): Style {
  style.getText()?.setText(feature.get('name'));
  return style;
}

function applyWidth({ widthM, maxWidth, style }: RoadKind, resolution: number): Style {
  style.getStroke()?.setWidth(Math.max(MIN_ROAD_WIDTH, Math.min(maxWidth, widthM / resolution)));
  return style;
}

function isLine(feature: FeatureLike): boolean {
  return feature.getGeometry()?.getType().endsWith('LineString') ?? false;
}

function getRoadStyle(feature: FeatureLike, resolution: number): Style | undefined {
  const kind = ROAD_KINDS[feature.get('class')];
  if (!kind || !isLine(feature) || feature.get('structure') === 'tunnel') return undefined;
  if ((kind === PATH || kind === ALLEY) && resolution > MAX_RESOLUTIONS.path) return undefined;
  return applyWidth(kind, resolution);
}

function getLabelStyle(feature: FeatureLike, resolution: number): Style | undefined {
  const layerName = feature.get('layer');
  if (layerName === 'place_label') {
    return resolution >= MIN_DISTRICT_NAME_RESOLUTION
      ? applyName(DISTRICT_NAME, feature)
      : undefined;
  }
  if (layerName === 'poi_label') {
    const isLargePark = feature.get('maki') === 'park' && feature.get('scalerank') <= 2;
    return isLargePark && resolution <= MAX_RESOLUTIONS.parkName
      ? applyName(PARK_NAME, feature)
      : undefined;
  }
  const isAvenue = ROAD_KINDS[feature.get('class')] === AVENUE;
  const maxResolution = isAvenue ? MAX_RESOLUTIONS.avenueName : MAX_RESOLUTIONS.streetName;
  return resolution <= maxResolution ? applyName(STREET_NAME, feature) : undefined;
}

export function getBlockGridStyle(feature: FeatureLike, resolution: number): Style {
  return isLine(feature) ? applyWidth(SCHEMATIC_STREET, resolution) : SCHEMATIC_BLOCKS;
}

/** Styles a feature of a Mapbox Streets v7 tile. */
export function getStreetStyle(feature: FeatureLike, resolution: number): Style | undefined {
  switch (feature.get('layer')) {
    case 'landuse':
      return PARK_CLASSES.includes(feature.get('class')) ? PARK : undefined;
    case 'water':
      return WATER;
    case 'building':
      return resolution <= MAX_RESOLUTIONS.building ? BUILDING : undefined;
    case 'road':
      return getRoadStyle(feature, resolution);
    default:
      return getLabelStyle(feature, resolution);
  }
}
