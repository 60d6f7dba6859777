import { createLitGlass } from '../city/facade';
import { createLamplight, TWILIGHT } from '../city/lighting';
import { CLOTHES, DARK_FOLIAGE, drawWoods, fadeFoliage } from '../city/park';
import {
  createHedge,
  createLamp,
  createPerson,
  drawProps,
  drawWetStreet,
  type Prop,
} from '../city/street';
import {
  AMBER,
  computeCentre,
  createLinearGradient,
  createRandom,
  createStage,
  drawCircle,
  drawFace,
  drawGlow,
  drawGroup,
  drawPath,
  drawPerson,
  drawRect,
  drawRod,
  drawSky,
  drawSprite,
  drawStroke,
  drawSurface,
  drawUnlitPanel,
  listRevolvedFaces,
  mapRange,
  mixColours,
  type Point,
  rotateAboutY,
  SKIES,
  type Stage,
  type Svg,
} from '../kit';

const HORSE_COATS = ['#fffaf0', '#7a3a30', '#3a2850', '#fffaf0', '#a8552f'];

/** In centimetres, centred on the saddle. */
function drawHorse(coat: string, saddle: string): Svg {
  const mane = mixColours(coat, '#5a2430', 0.65);
  return [
    drawStroke('M-38 12L-52 40L-82 52M34 12L62 16L58 44', mixColours(coat, mane, 0.4), 9),
    drawPath('M-54 -10Q-88 -22 -86 30Q-72 22 -68 4Q-64 -4 -54 0Z', mane),
    drawStroke('M-42 10L-40 42L-64 66M34 14L54 34L38 56', coat, 10),
    drawPath(
      'M-58 0Q-58 -24 -28 -20Q0 -14 16 -24Q26 -62 50 -66L54 -76L60 -64L80 -34Q76 -22 66 -28L54 -40Q52 -20 52 0Q46 26 14 24Q-10 26 -28 20Q-56 30 -58 0Z',
      coat,
      { stroke: mane, 'stroke-width': 1.5 },
    ),
    drawPath('M52 -68Q18 -72 6 -22Q26 -30 32 -48Q40 -62 52 -62Z', mane),
    drawPath('M-26 -26Q-6 -14 12 -26L12 10Q-6 18 -24 10Z', saddle, {
      stroke: AMBER,
      'stroke-width': 3,
    }),
    drawStroke('M72 -34L12 -22M20 -18Q34 4 52 0', saddle, 3.5),
  ];
}

function createMounts(): Prop[] {
  const random = createRandom(14);
  return mapRange(7, (index) => {
    const angleDeg = (index - 3) * 25;
    const transform = `translate(0 ${-135 - (index % 2) * 50}) scale(${1.25 - Math.abs(angleDeg) / 130} 1.25)`;
    const horse = drawHorse(
      HORSE_COATS[index % HORSE_COATS.length] ?? AMBER,
      random.pickItem(CLOTHES),
    );
    return {
      position: rotateAboutY([0, 0.5, -6.4], angleDeg),
      artwork: [drawStroke('M0 0V-440', '#a8602a', 6), drawGroup(horse, { transform })],
    };
  });
}

function createColumns(): Prop[] {
  const shaft = createLinearGradient(
    [
      [0, '#ffd9a0'],
      [0.35, '#b890a8'],
      [0.8, '#6a5490'],
      [1, '#e8a878'],
    ],
    [0, 0],
    [1, 0],
  );
  const artwork = [
    drawPath('M-24 0L-19 -480H19L24 0Z', shaft),
    [-22, -490].map((y) => drawRect([-32, y], 64, 24, shaft, { rx: 5 })),
  ];
  return mapRange(8, (index) => ({
    position: rotateAboutY([0, 0.5, -8], (index - 3.5) * 22.5),
    artwork,
  }));
}

function drawPavilion(stage: Stage): Svg {
  const drawRing = (profile: Point[], colour: string): Svg =>
    listRevolvedFaces(stage, profile, 64).map((face) => drawSurface(stage, face, colour));
  const drawValance = (profile: Point[]): Svg =>
    listRevolvedFaces(stage, profile, 36).map((face) => [
      drawFace(stage, face, '#d8484f', { stroke: '#ffd98a', 'stroke-width': 2 }),
      drawSprite(stage, computeCentre(face), drawCircle([0, 0], 13, '#fff3d1')),
    ]);
  const drawBulbs = (radius: number, y: number): Svg =>
    mapRange(45, (index) =>
      drawSprite(stage, rotateAboutY([0, y, -radius], (index - 22) * 3.5), [
        drawGlow([0, 0], 32, 32, AMBER, 0.8),
        drawCircle([0, 0], 6, '#fffbe8'),
      ]),
    );
  const dome = mapRange(12, (_, fraction): Point => [
    0.2 + 7.7 * Math.cos((fraction * Math.PI) / 2),
    6.7 + 4.8 * Math.sin((fraction * Math.PI) / 2),
  ]);
  return [
    drawRing(
      [
        [0.9, 11],
        [0.9, 12.5],
        [1.3, 12.6],
        [0.15, 13.4],
        [0.02, 14.4],
      ],
      '#f5e6d0',
    ),
    listRevolvedFaces(stage, dome, 40).map((face) => [
      drawSurface(stage, face, '#7fd0c8'),
      drawRod(stage, face.slice(1, 3), 0.06, '#d8f0e0'),
    ]),
    drawUnlitPanel(stage, [-8, 0.4, 16, 6], createLitGlass()),
    listRevolvedFaces(
      stage,
      [
        [1.7, 0.5],
        [1.7, 3.6],
        [2.8, 5.5],
      ],
      10,
    ).map((face) => drawFace(stage, face, '#b83c50', { stroke: AMBER })),
    drawValance([
      [7.2, 4.5],
      [7.4, 5.4],
    ]),
    drawRing(
      [
        [9.2, 0],
        [9.2, 0.25],
        [8.6, 0.25],
        [8.6, 0.5],
        [0.1, 0.5],
      ],
      '#b8a0a0',
    ),
    drawProps(stage, createMounts()),
    drawProps(stage, createColumns()),
    drawRing(
      [
        [8.2, 5.3],
        [8.2, 5.6],
        [8.3, 5.6],
        [8.3, 6.3],
        [8.8, 6.6],
        [8.8, 6.85],
      ],
      '#f5e6d0',
    ),
    drawBulbs(8.35, 5.9),
  ];
}

export function drawCarousel(): Svg {
  const stage = createStage(
    { position: [0, 2.4, -34], focalLength: 1400, horizonY: 575 },
    { ...TWILIGHT, sun: '#b88868', pointLights: [createLamplight([0, 3, -8], 6)] },
  );
  const child: Prop = {
    position: [3.4, 0, -15],
    artwork: [
      drawPerson([0, 0], 110, 2, '#e8566c'),
      drawStroke('M14 -55Q30 -120 26 -180', '#fff0d6', 1),
      drawCircle([26, -198], 19, '#ff4a6a'),
    ],
  };
  const props = [
    ...createHedge([-18, 0, 2], 7),
    ...createHedge([11, 0, 2], 7),
    createLamp([-10, 0, -8]),
    createLamp([10, 0, -8]),
    createPerson([2.85, 0, -15], 3, '#2f3f86'),
    createPerson([-7, 0, -11], 6),
    child,
  ];
  return [
    drawSky({ palette: SKIES.night, horizonY: 520, seed: 12, moon: [960, 110] }),
    drawWoods(596, 400, fadeFoliage(DARK_FOLIAGE, SKIES.night.lower, 0.25), 8),
    drawWetStreet(stage, (view) => [drawPavilion(view), drawProps(view, props)]),
  ];
}
