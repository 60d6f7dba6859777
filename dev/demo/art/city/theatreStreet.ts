import {
  type CameraOptions,
  createStage,
  drawSky,
  type SkyPalette,
  type Stage,
  type Svg,
  transformStage,
} from '../kit';
import { createLamplight, TWILIGHT } from './lighting';
import { drawHill } from './skyline';
import { createCrowd, createLamp, drawProps, drawWetStreet } from './street';
import { drawTheatre, type Theatre, THEATRE_HALF_WIDTH_M } from './theatre';
import { createHouses, drawTerrace } from './victorian';

function drawBlock(stage: Stage, theatre: Theatre, seed: number): Svg {
  const rightShops = createHouses(6, seed, ['RECORDS', 'CAFE', 'BOOKS', 'BAR', 'DELI', 'FLOWERS']);
  const leftShops = createHouses(2, seed + 3, ['BAKERY', 'BARBER']).map((house) => ({
    ...house,
    roof: 'cornice' as const,
    storeyCount: 1,
  }));
  const leftTerrace = drawTerrace(
    transformStage(stage, [-THEATRE_HALF_WIDTH_M - 15.4, 0, 0.6]),
    leftShops,
  );
  const cinema = drawTheatre(stage, theatre);
  return [
    drawTerrace(transformStage(stage, [THEATRE_HALF_WIDTH_M + 0.2, 0, 0]), rightShops),
    stage.eye[0] < -THEATRE_HALF_WIDTH_M ? [cinema, leftTerrace] : [leftTerrace, cinema],
  ];
}

/** A cinema between shops, with its evening queue. */
export function drawTheatreStreet(
  theatre: Theatre,
  camera: CameraOptions,
  palette: SkyPalette,
  seed: number,
): Svg {
  const pointLights = [
    createLamplight([0, 5, -3], 6),
    { position: [6, 11, -2] as const, colour: theatre.neon, rangeM: 3.2 },
  ];
  const stage = createStage(camera, { ...TWILIGHT, pointLights });
  const props = [
    createLamp([-10, 0, -5.6]),
    createLamp([11, 0, -5.6]),
    createLamp([28, 0, -5.6]),
    ...createCrowd([-8, 0, -5.5], [16, 0, -2], 17, seed),
  ];
  return [
    drawSky({ palette, horizonY: 560, seed, glowX: 1100, moon: [190, 110] }),
    drawHill([1100, 500], camera.horizonY, palette, seed),
    drawWetStreet(stage, (view) => [drawBlock(view, theatre, seed), drawProps(view, props)]),
  ];
}
