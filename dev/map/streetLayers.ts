import { Asset } from 'expo-asset';
import { createEmpty, extend } from 'ol/extent';
import Feature from 'ol/Feature';
import MVT from 'ol/format/MVT';
import { fromExtent } from 'ol/geom/Polygon';
import type BaseLayer from 'ol/layer/Base';
import LayerGroup from 'ol/layer/Group';
import VectorLayer from 'ol/layer/Vector';
import VectorTileLayer from 'ol/layer/VectorTile';
import VectorSource from 'ol/source/Vector';
import VectorTileSource from 'ol/source/VectorTile';
import { createXYZ } from 'ol/tilegrid';
import TileGrid from 'ol/tilegrid/TileGrid';

import { mapColors } from '@/services/mapTheme';

import { createBlockGridLayer } from './blockGridLayer';
import { createAreaStyle, getStreetStyle, STYLED_LAYER_NAMES } from './streetStyle';

const MIN_STREET_ZOOM = 10.5;

/** `assets` holds one file per tile, named `ZOOM-X-Y.mvt`, all of `tileZoom`. */
type CityTiles = { tileZoom: number; assets: ReturnType<typeof require.context> };

const CITIES: CityTiles[] = [
  {
    tileZoom: 15,
    assets: require.context(
      '../../node_modules/@mapbox/mvt-fixtures/real-world/sanfrancisco',
      false,
      /\.mvt$/,
    ),
  },
  {
    tileZoom: 13,
    assets: require.context(
      '../../node_modules/@mapbox/mvt-fixtures/real-world/chicago',
      false,
      /\.mvt$/,
    ),
  },
];

function parseTileCoordinate(assetKey: string): number[] {
  return (assetKey.match(/\d+/g) ?? []).map(Number);
}

function createCityLayer({ tileZoom, assets }: CityTiles): BaseLayer {
  const worldGrid = createXYZ({ maxZoom: tileZoom, tileSize: 512 });
  const extent = assets
    .keys()
    .map((assetKey) => worldGrid.getTileCoordExtent(parseTileCoordinate(assetKey)))
    .reduce(extend, createEmpty());

  const source = new VectorTileSource({
    format: new MVT({ layers: STYLED_LAYER_NAMES }),
    tileGrid: new TileGrid({
      extent,
      origin: worldGrid.getOrigin(0),
      resolutions: worldGrid.getResolutions(),
      tileSize: worldGrid.getTileSize(0),
      minZoom: tileZoom,
    }),
    zDirection: 0,
    tileUrlFunction(tileCoordinate): string | undefined {
      const assetKey = `./${tileCoordinate.join('-')}.mvt`;
      return assets.keys().includes(assetKey) ? Asset.fromModule(assets(assetKey)).uri : undefined;
    },
  });
  // Tiles have no land polygon, so this rectangle hides the grid below them.
  const background = new VectorLayer({
    source: new VectorSource({ features: [new Feature(fromExtent(extent))] }),
    style: createAreaStyle(mapColors.land, 0),
  });
  const streets = new VectorTileLayer({ source, style: getStreetStyle, declutter: true });
  return new LayerGroup({ extent, minZoom: MIN_STREET_ZOOM, layers: [background, streets] });
}

export function createStreetLayers(): BaseLayer[] {
  return [createBlockGridLayer(), ...CITIES.map(createCityLayer)];
}
