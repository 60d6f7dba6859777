import { createLitGlass } from '../city/facade';
import { drawDog } from '../city/figures';
import { createLamplight, SUNSET, TWILIGHT } from '../city/lighting';
import { DARK_FOLIAGE, drawLawn, drawPicnic, drawWoods, GOLDEN_FOLIAGE } from '../city/park';
import { drawPortal, type Portal } from '../city/portal';
import { SIGN_FONT } from '../city/signs';
import { createCrowd, createLamp, drawProps, drawWetStreet, type Prop } from '../city/street';
import { createHouses, drawTerrace } from '../city/victorian';
import {
  AMBER,
  createArch,
  createLinearGradient,
  createStage,
  drawAt,
  drawCircle,
  drawFace,
  drawGlow,
  drawGroup,
  drawLamp,
  drawPath,
  drawPerson,
  drawRect,
  drawSky,
  drawStroke,
  drawText,
  drawTree,
  drawUnlitRod,
  LAMPLIGHT,
  mapRange,
  mixColours,
  NIGHT,
  SILHOUETTE,
  SKIES,
  type Stage,
  type Svg,
  toVectors,
  transformStage,
} from '../kit';

const SUNSET_TUNNEL: Portal = {
  halfWidth: 12,
  height: 8.4,
  halfSpan: 3.9,
  springing: 3,
  rise: 3.9,
};

export function drawDogPark(): Svg {
  const stage = createStage({ position: [27, 2, -52], focalLength: 1150, horizonY: 480 }, SUNSET);
  return [
    drawSky({ palette: SKIES.dusk, horizonY: 360, seed: 27, glowX: 400 }),
    drawTerrace(stage, createHouses(7, 11)),
    drawLawn(528, 528, { shadow: '#0c1834', light: '#6a9454' }),
    drawTree({ base: [70, 600], height: 470, seed: 15, foliage: GOLDEN_FOLIAGE }),
    drawTree({ base: [1150, 590], height: 430, seed: 18, foliage: GOLDEN_FOLIAGE }),
    drawGlow([600, 660], 520, 130, AMBER, 0.5),
    drawLamp([250, 590], 220),
    drawLamp([940, 585], 210),
    drawPicnic([800, 560], 28, 6),
    drawPerson([330, 670], 160, 2, '#e8566c'),
    drawPerson([890, 630], 118, 3, '#2f3f86'),
    drawStroke('M360 560Q600 400 770 590', LAMPLIGHT, 2.5, { 'stroke-dasharray': '0.1 12' }),
    drawCircle([776, 598], 8, '#e4f55a'),
    drawAt([520, 590], 0.6, drawDog('#3a2848')),
    drawAt([830, 640], 0.7, drawGroup(drawDog('#a8552f'), { transform: 'scale(-1 1)' })),
    drawAt([660, 715], 1.35, drawDog('#f0b868')),
    drawAt([480, 740], 0.9, drawDog('#fff0e0')),
  ];
}

/** The front of a light rail car, in centimetres. */
function drawTrainFront(): Svg {
  return [
    drawStroke('M0 -345L-45 -420L0 -500M-70 -500H70', '#8a80a8', 5),
    drawRect([-110, -40], 220, 40, SILHOUETTE),
    drawPath(
      'M-135 -30V-200L-122 -320Q-116 -350 -80 -350H80Q116 -350 122 -320L135 -200V-30Z',
      createLinearGradient(
        [
          [0, '#f0dcd8'],
          [0.5, '#c0b4d0'],
          [1, '#7a70a8'],
        ],
        [0, 0],
        [1, 0.3],
      ),
    ),
    drawRect([-108, -328], 216, 190, SILHOUETTE, { rx: 24 }),
    drawRect([-96, -276], 192, 126, createLitGlass(), { rx: 14 }),
    drawPath('M-32 -150Q-32 -196 -9 -198A19 19 0 1 1 9 -198Q32 -196 32 -150Z', '#6a3040'),
    drawText('N JUDAH', [0, -290], 31, AMBER, SIGN_FONT),
    drawRect([-135, -72], 270, 36, '#d8384a'),
    [-88, 88].map((x) => [
      drawGlow([x, -104], 110, 110, LAMPLIGHT, 0.9),
      drawCircle([x, -104], 14, '#ffffff'),
    ]),
    drawGlow([0, 30], 330, 60, AMBER, 0.7),
  ];
}

function drawBore(stage: Stage): Svg {
  return mapRange(9, (index, depth) =>
    drawFace(
      stage,
      toVectors(createArch([-3.9, 0, 7.8, 6.9]), index * 3),
      mixColours('#8a4a48', NIGHT, Math.sqrt(depth)),
    ),
  );
}

export function drawSunsetTunnel(): Svg {
  const pointLights = [-6, 6].map((x) => createLamplight([x, 4, -1.5], 4));
  const stage = createStage(
    { position: [0, 1.9, -26], focalLength: 1080, horizonY: 605 },
    { ...TWILIGHT, pointLights },
  );
  const props: Prop[] = [
    createLamp([-6.2, 0, -3]),
    createLamp([6.2, 0, -3]),
    ...createCrowd([4.4, 0, -10], [8, 0, -5], 5, 3),
    { position: [1.5, 0, -7], artwork: drawTrainFront() },
  ];
  return [
    drawSky({ palette: SKIES.dusk, horizonY: 380, seed: 4 }),
    drawWoods(350, 260, DARK_FOLIAGE, 17),
    drawTerrace(transformStage(stage, [-15.3, 17, 34]), createHouses(4, 9)),
    drawLawn(350, 350, DARK_FOLIAGE),
    drawWetStreet(
      stage,
      (view) => [
        drawPortal(view, SUNSET_TUNNEL, drawBore(view)),
        [-2.3, -0.9, 0.8, 2.2].map((x) =>
          drawUnlitRod(
            view,
            [
              [x, 0, 14],
              [x, 0, -21],
            ],
            0.07,
            '#e0a888',
          ),
        ),
        drawProps(view, props),
      ],
      -0.2,
    ),
  ];
}
