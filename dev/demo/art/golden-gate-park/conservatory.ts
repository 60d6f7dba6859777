import { createLitGlass } from '../city/facade';
import { createLamplight, SUNSET } from '../city/lighting';
import { drawPalm } from '../city/palm';
import {
  DARK_FOLIAGE,
  drawFlowerBed,
  drawFootpath,
  drawLawn,
  drawWoods,
  fadeFoliage,
} from '../city/park';
import {
  AMBER,
  type CameraOptions,
  computeCentre,
  createArch,
  createRandom,
  createStage,
  drawClipped,
  drawFace,
  drawGlow,
  drawGroup,
  drawLamp,
  drawPanel,
  drawPerson,
  drawRod,
  drawSky,
  drawSprite,
  drawSurface,
  listPairs,
  listRevolvedFaces,
  mapRange,
  mixColours,
  type Point,
  SKIES,
  type SkyPalette,
  type Stage,
  type Svg,
  toVectors,
  transformStage,
  type Vector,
} from '../kit';

const WHITE_PAINT = '#fffaf0';

/** A [radius, y] profile that curves inwards from `radius` at `bottom` to `topRadius`. */
function createVault(radius: number, topRadius: number, bottom: number, rise: number): Point[] {
  return mapRange(8, (_, fraction) => [
    topRadius + (radius - topRadius) * Math.cos((fraction * Math.PI) / 2),
    bottom + (rise * Math.sin(fraction * 1.25)) / Math.sin(1.25),
  ]);
}

/** Panes lit from inside, with the shadows of plants, under white glazing bars. */
function drawGlazing(stage: Stage, panes: Vector[][], topY: number): Svg {
  const random = createRandom(panes.length);
  const glass = panes.map((pane) => {
    const height = computeCentre(pane)[1] / topY + random.getNumber(-0.05, 0.05);
    return drawFace(
      stage,
      pane,
      mixColours(mixColours('#ffd470', '#f08a48', height * 1.5), '#5a4ca8', (height - 0.5) * 2.1),
    );
  });
  const plants = mapRange(19, (index) =>
    drawSprite(
      stage,
      [(index - 9) * 2.9, 0, -3],
      drawPalm([0, 0], topY * random.getNumber(30, 78), { shadow: '#1f5a48', light: '#3f8a50' }),
    ),
  );
  return [
    glass,
    drawClipped(drawGroup(plants, { opacity: 0.75 }), glass),
    panes.map((pane) => [
      drawRod(stage, pane, 0.05, WHITE_PAINT),
      drawRod(stage, pane.slice(1, 3), 0.12, WHITE_PAINT),
    ]),
  ];
}

function drawPavilion(stage: Stage, profile: Point[], cornices: Point[], sideCount: number): Svg {
  const topY = Math.max(...profile.map(([, y]) => y));
  const finial: Point[] = [
    [0.7, topY - 0.2],
    [0.5, topY + 0.7],
    [0.8, topY + 0.8],
    [0.14, topY + 1.4],
    [0.03, topY + 3],
  ];
  const mouldings = cornices.map(([radius, y]): Point[] => [
    [radius, y - 0.25],
    [radius + 0.3, y],
    [radius + 0.3, y + 0.25],
  ]);
  return [
    drawGlazing(stage, listRevolvedFaces(stage, profile, sideCount), topY),
    [finial, ...mouldings].map((outline) =>
      listRevolvedFaces(stage, outline, sideCount).map((face) =>
        drawSurface(stage, face, WHITE_PAINT),
      ),
    ),
  ];
}

function drawWings(stage: Stage): Svg {
  const section: Point[] = [[4.5, 0.7], [4.5, 1.9], ...createVault(4.5, 0, 3, 3.8)];
  const panes = listPairs(section)
    .reverse()
    .flatMap(([[lowerZ, lowerY], [upperZ, upperY]]) =>
      mapRange(60, (index): Vector[] => {
        const x = index * 0.8 - 24;
        return [
          [x, lowerY, -lowerZ],
          [x + 0.8, lowerY, -lowerZ],
          [x + 0.8, upperY, -upperZ],
          [x, upperY, -upperZ],
        ];
      }),
    );
  return [
    mapRange(96, (index) =>
      drawRod(
        stage,
        [
          [index / 2 - 24, 6.7, 0],
          [index / 2 - 24, 7.3 + (index % 2) * 0.25, 0],
        ],
        0.1,
        WHITE_PAINT,
      ),
    ),
    drawGlazing(stage, panes, 7),
    drawPanel(stage, [-24, 0, 48, 0.8], WHITE_PAINT, -4.5),
    drawPanel(stage, [-24, 2.85, 48, 0.3], WHITE_PAINT, -4.5),
  ];
}

function drawVestibule(stage: Stage): Svg {
  return [
    drawSurface(
      stage,
      toVectors([
        [-2.7, 0],
        [2.7, 0],
        [2.7, 4],
        [0, 6.2],
        [-2.7, 4],
      ]),
      '#e8dcd8',
    ),
    [
      createArch([-0.9, 0, 1.8, 4.6]),
      createArch([-2.3, 0.8, 1, 2.9]),
      createArch([1.3, 0.8, 1, 2.9]),
    ].map((outline) =>
      drawFace(stage, toVectors(outline), createLitGlass(), { stroke: '#a8604a' }),
    ),
    drawRod(
      stage,
      toVectors([
        [-0.9, 2.7],
        [0.9, 2.7],
        [0, 2.7],
        [0, 0],
        [0, 4.6],
      ]),
      0.09,
      '#8a5a50',
    ),
    drawRod(
      stage,
      toVectors([
        [-3, 3.6],
        [0, 6.05],
        [3, 3.6],
      ]),
      0.35,
      '#8a6a88',
    ),
    drawRod(
      stage,
      toVectors([
        [-3.1, 3.8],
        [0, 6.35],
        [3.1, 3.8],
      ]),
      0.3,
      WHITE_PAINT,
    ),
  ];
}

function drawConservatory(camera: CameraOptions, palette: SkyPalette): Svg {
  const stage = createStage(camera, {
    ...SUNSET,
    ambient: '#7c80c4',
    sun: '#806c48',
    visibilityM: 2000,
    pointLights: [createLamplight([0, 0, -12], 4.5)],
  });
  const dome: Point[] = [
    [8.6, 0],
    [8.6, 2],
    ...createVault(8.6, 5.2, 4, 3.8),
    [5.2, 9.1],
    ...createVault(5.3, 0.5, 10.4, 5.8),
  ];
  const [doorX, doorY] = stage.project([0, 0, -10]);
  return [
    drawSky({ palette, horizonY: 520, seed: 19, moon: [900, 130] }),
    drawWoods(camera.horizonY + 20, 240, fadeFoliage(DARK_FOLIAGE, palette.upper, 0.45), 5),
    drawLawn(camera.horizonY + 34, camera.horizonY + 34),
    drawGlow([600, doorY], 680, 90, AMBER, 0.65),
    drawFootpath([doorX, doorY - 45], 520, 0),
    drawWings(stage),
    [24, -24].map((x) =>
      drawPavilion(
        transformStage(stage, [x, 0, -2]),
        [[4.8, 0], [4.8, 1.8], ...createVault(4.8, 0.5, 3, 4.6)],
        [
          [4.8, 0.4],
          [4.8, 3],
        ],
        32,
      ),
    ),
    drawPavilion(
      stage,
      dome,
      [
        [8.6, 0.4],
        [8.6, 4],
        [5.2, 8],
        [5.3, 10.4],
      ],
      48,
    ),
    drawVestibule(transformStage(stage, [0, 0, -10])),
    [-1, 1].map((side) => [
      drawFlowerBed([doorX + side * 290, 655], 170, 17, ['#ffd166', '#ff6f91', '#fff0e0']),
      drawFlowerBed([doorX + side * 440, 765], 240, 42, [
        '#ff5a6e',
        '#ffd166',
        '#b58cff',
        '#ff8fb0',
      ]),
      drawLamp([doorX + side * 150, 715], 150),
      drawPalm([600 + side * 560, 700], 500 + side * 30, DARK_FOLIAGE),
    ]),
    drawPerson([doorX - 24, 640], 44, 5),
    drawPerson([doorX + 20, 760], 92, 2, '#e8566c'),
    drawPerson([doorX + 50, 762], 99, 1, '#2f3f86'),
  ];
}

export function drawConservatoryAtNight(): Svg {
  return drawConservatory(
    { position: [0, 2.5, -66], focalLength: 1270, horizonY: 535 },
    SKIES.teal,
  );
}

export function drawConservatoryAtDusk(): Svg {
  return drawConservatory(
    { position: [-12, 2.2, -58], yawDeg: 12, focalLength: 1360, horizonY: 545 },
    SKIES.dusk,
  );
}
