import { createLamplight, SUNSET, TWILIGHT } from '../city/lighting';
import { DARK_FOLIAGE, GOLDEN_FOLIAGE } from '../city/park';
import { SIGN_FONT } from '../city/signs';
import { drawDowntown, drawHill, drawSutroTower } from '../city/skyline';
import {
  createHedge,
  createLamp,
  createPerson,
  createTree,
  drawProps,
  drawWetStreet,
  type Prop,
} from '../city/street';
import { createHouses, drawTerrace, PAINTS } from '../city/victorian';
import {
  AMBER,
  createStage,
  drawCircle,
  drawEllipse,
  drawFace,
  drawGlow,
  drawPath,
  drawSky,
  drawSprite,
  drawStroke,
  drawText,
  interpolateValue,
  LAMPLIGHT,
  mapRange,
  NIGHT,
  rotateAboutY,
  SKIES,
  type Stage,
  type Svg,
  transformStage,
  type Vector,
} from '../kit';

/** Headphones and sound waves for a figure about 1.75 m tall, in centimetres. */
export function drawListeningAura(): Svg {
  return [
    drawGlow([0, -163], 75, 75, AMBER, 0.3),
    drawStroke('M-12 -163A12 14 0 0 1 12 -163', AMBER, 2.5),
    drawStroke('M-12 -165V-159M12 -165V-159', AMBER, 6),
    [25, 38, 51].map((radius, index) =>
      [-1, 1].map((side) =>
        drawStroke(
          `M${side * radius * 0.87} ${-163 - radius / 2}q${side * radius * 0.27} ${radius / 2} 0 ${radius}`,
          LAMPLIGHT,
          3.4,
          { opacity: 1 - index * 0.25 },
        ),
      ),
    ),
  ];
}

function drawTriggerRings(stage: Stage): Svg {
  return [0.7, 1.3, 1.9].map((radius) =>
    drawFace(
      stage,
      mapRange(60, (_, fraction) => rotateAboutY([radius, 0, 0], fraction * 360)),
      `${AMBER}20`,
      { stroke: AMBER, 'stroke-width': 1.6, opacity: 1.2 - radius * 0.4 },
    ),
  );
}

export function drawArrival(): Svg {
  const listener: Vector = [12.2, 0, -19.6];
  const lighting = {
    ...SUNSET,
    sunDirection: [0, 0.15, -0.98] as const,
    visibilityM: 160,
    pointLights: [createLamplight([5, 3, -3], 5)],
  };
  const stage = createStage(
    { position: [16, 3.3, -30], yawDeg: -21, focalLength: 680, horizonY: 410 },
    lighting,
  );
  const houses = [
    ...createHouses(5, 3),
    { paint: PAINTS.rose, seed: 5, width: 9.6, tower: 'round' as const, litFraction: 0.9 },
  ];
  const props = [
    createTree([17, 0, 2], 6, { seed: 2, foliage: DARK_FOLIAGE }),
    createLamp([-9, 0, -5.6]),
    createLamp([12, 0, -5.6]),
    createLamp([8.6, 0, -19], 4.6),
    createPerson(listener, 2, '#e8566c'),
  ];
  return [
    drawSky({ palette: SKIES.dusk, horizonY: 400, seed: 14, glowX: 900, moon: [390, 150] }),
    drawDowntown([860, 418], 0.5, SKIES.dusk),
    drawWetStreet(stage, (view) => [
      drawProps(view, createHedge([9, 0, 5], 16)),
      drawTerrace(transformStage(view, [-39, 0, 0]), houses),
      drawTriggerRings(transformStage(view, listener)),
      drawProps(view, props),
    ]),
    drawSprite(stage, listener, drawListeningAura()),
  ];
}

function createPin(position: Vector, label: number): Prop {
  const artwork = [
    drawGlow([0, 0], 190, 50, AMBER, 0.8),
    drawGlow([0, -190], 220, 220, AMBER, 0.4),
    drawPath('M0 0C-25 -70 -84 -120 -84 -190A84 84 0 0 1 84 -190C84 -120 25 -70 0 0Z', AMBER, {
      stroke: NIGHT,
      'stroke-width': 9,
    }),
    drawCircle([0, -190], 56, NIGHT),
    drawText(String(label), [0, -163], 76, '#ffffff', SIGN_FONT),
  ];
  return { position, artwork };
}

export function drawOwnRoute(): Svg {
  const pointLights = [-4, 4, 12].map((x) => createLamplight([x, 3, -3], 4.5));
  const stage = createStage(
    { position: [2, 7.5, -36], yawDeg: 3, focalLength: 860, horizonY: 340 },
    { ...TWILIGHT, sun: '#a87a48', pointLights },
  );
  const getRoutePoint = (fraction: number): Vector => [
    interpolateValue(-4, 11.5, fraction),
    0,
    -7.5 - 8.5 * Math.sin(fraction * Math.PI) + 1.6 * Math.sin(fraction * 4 * Math.PI),
  ];
  const houses = [
    ...createHouses(2, 7),
    { paint: PAINTS.coral, seed: 3, shopName: 'BAKERY', bayLefts: [1.7], litFraction: 0.9 },
    ...createHouses(2, 3),
  ];
  const props = [
    ...[0, 0.5, 1].map((fraction, index) => createPin(getRoutePoint(fraction), index + 1)),
    createTree([-8, 0, -5], 8, { seed: 5, foliage: GOLDEN_FOLIAGE }),
    createTree([15.5, 0, -5], 8.5, { seed: 9, foliage: GOLDEN_FOLIAGE }),
    createLamp([-0.4, 0, -5.6]),
    createLamp([7.8, 0, -5.6]),
    createPerson([0.2, 0, -14.6], 2, '#e8566c'),
  ];
  return [
    drawSky({ palette: SKIES.teal, horizonY: 290, seed: 3, glowX: 800 }),
    drawSutroTower([870, 225], 120, '#14305c'),
    drawHill([870, 220], 345, SKIES.teal, 3),
    drawWetStreet(stage, (view) => drawTerrace(transformStage(view, [-15.6, 0, 0]), houses)),
    mapRange(34, (_, fraction) =>
      drawSprite(stage, getRoutePoint(fraction), [
        drawGlow([0, 0], 40, 26, AMBER, 0.6),
        drawEllipse([0, 0], 12, 9, LAMPLIGHT),
      ]),
    ),
    drawProps(stage, props),
  ];
}
