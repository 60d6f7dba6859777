import { drawCyclist } from '../city/figures';
import { createLamplight, TWILIGHT } from '../city/lighting';
import {
  DARK_FOLIAGE,
  drawFootpath,
  drawLawn,
  drawPicnic,
  drawWoods,
  fadeFoliage,
  GOLDEN_FOLIAGE,
} from '../city/park';
import { createLamp, createPerson, drawProps } from '../city/street';
import {
  AMBER,
  createLinearGradient,
  createRandom,
  createStage,
  drawAt,
  drawBlurred,
  drawBox,
  drawFoliage,
  drawGlow,
  drawGroup,
  drawHaze,
  drawLamp,
  drawPerson,
  drawPolygon,
  drawRect,
  drawSky,
  drawSprite,
  drawText,
  drawTree,
  drawUnlitPanel,
  interpolateValue,
  LAMPLIGHT,
  mapRange,
  mixColours,
  type Point,
  type Random,
  SKIES,
  type Stage,
  type Svg,
  transformStage,
  type Vector,
  WIDTH,
} from '../kit';

const INSCRIPTIONS = ['', 'DIED', '', 'MEMO', '187', '', 'AGED', 'IVE OF', '', '18', ''];
const WOODLAND = { shadow: '#0b1634', light: '#4f8a72' };

export function drawPanhandle(): Svg {
  const sun: Point = [640, 500];
  const sunbeam = createLinearGradient([
    [0, LAMPLIGHT, 0.3],
    [1, AMBER, 0],
  ]);
  return [
    drawSky({ palette: SKIES.ember, horizonY: 590, seed: 4, glowX: sun[0] }),
    drawWoods(596, 170, fadeFoliage(GOLDEN_FOLIAGE, '#f59a7a', 0.8), 3),
    drawGlow(sun, 300, 260, '#fff0b8', 1),
    drawLawn(600, 600, { shadow: '#0d1432', light: '#8a8a4e' }),
    drawPolygon(
      [
        [0, 752],
        [WIDTH, 744],
        [WIDTH, 790],
        [0, 800],
      ],
      '#5e4268',
    ),
    drawFootpath([620, 585], 620, -70),
    mapRange(7, (index, nearness) =>
      [-1, 1].map((side) => {
        const scale = interpolateValue(0.2, 1, nearness ** 2);
        const base: Point = [620 + side * scale * (500 + (index % 2) * 90), 570 + scale * 170];
        const shadow: Point[] = [
          [base[0] - 14 * scale, base[1]],
          [base[0] + 14 * scale, base[1]],
          [base[0] + side * 420 * scale, base[1] + 150 * scale],
        ];
        const foliage = fadeFoliage(GOLDEN_FOLIAGE, '#d9708a', 0.65 * (1 - nearness));
        return [
          drawPolygon(shadow, '#0d1432', { opacity: 0.5 }),
          drawTree({
            base,
            height: scale * 920,
            seed: 20 + index * 3 + side,
            species: 'eucalyptus',
            foliage,
          }),
        ];
      }),
    ),
    drawBlurred(
      [-520, -250, 160, 480].map((offset) =>
        drawPolygon([sun, [sun[0] + offset, 860], [sun[0] + offset * 1.35, 860]], sunbeam),
      ),
      6,
    ),
    drawLamp([640, 622], 90),
    drawLamp([440, 680], 180),
    drawLamp([890, 815], 360),
    drawPicnic([930, 690], 30, 4),
    drawPerson([585, 624], 40, 2),
    drawPerson([600, 625], 43, 5),
    drawAt([410, 768], 0.7, drawCyclist('#2b7f86')),
    drawAt([620, 775], 0.82, drawCyclist('#e8566c')),
  ];
}

function drawStoneSteps(stage: Stage, random: Random): Svg {
  return mapRange(38, (index) => {
    const level = 37 - index;
    const step = transformStage(stage, [Math.sin(level / 9) * 1.3, level * 0.19, level * 0.42]);
    const shrubs = [-1, 1].map((side) => {
      const position: Vector = [side * random.getNumber(3.5, 4.2), 0.4, 0];
      const light = step.shadeColour('#8fd890', position, [0, 1, 0]);
      return drawSprite(
        step,
        position,
        drawFoliage(random, [0, 0], 130, 85, { ...WOODLAND, light }),
      );
    });
    return [
      level % 3 === 0 ? shrubs : '',
      mapRange(6, (column) =>
        drawBox(
          step,
          [column * 0.7 - 2.1, 0, 0.69, 0.19],
          0.42,
          mixColours('#8a7a88', '#b8a49c', random.getNumber(0, 1)),
        ),
      ),
      drawUnlitPanel(
        step,
        [-2.1, 0.16, 4.2, 0.035],
        step.shadeColour('#fff0d8', [0, 0, 0], [0, 1, 0]),
        -0.42,
      ),
      [-2.5, 2.1].map((left) =>
        drawBox(
          step,
          [left, 0, 0.4, 0.7],
          0.42,
          mixColours('#7a6c84', '#a8989a', random.getNumber(0, 1)),
        ),
      ),
    ];
  });
}

function drawMarbleGutter(random: Random): Svg {
  const drawFragment = (centre: Point, scale: number, inscription: string): string => {
    const corners: Point[] = [
      [-50, -26],
      [8, -32],
      [52, -22],
      [48, 26],
      [-12, 31],
      [-52, 22],
    ];
    const outline = corners.map(([x, y]): Point => [
      x + random.getNumber(-7, 7),
      y + random.getNumber(-6, 6),
    ]);
    const marble = mixColours(
      '#f3d6b8',
      '#4a4a88',
      Math.abs(centre[0] - 560) / 620 + random.getNumber(0, inscription ? 0.1 : 0.45),
    );
    return drawAt(
      centre,
      scale,
      drawGroup(
        [
          drawAt([1, 7], 1, drawPolygon(outline, mixColours(marble, '#120d2b', 0.65))),
          drawPolygon(outline, marble),
          drawText(inscription, [2, 9], 24, mixColours(marble, '#2c1d58', 0.7)),
        ],
        { transform: `scale(1 0.72) rotate(${random.getNumber(-14, 14)})` },
      ),
    );
  };
  return [
    drawRect([0, 742], WIDTH, 160, '#1c1a40'),
    mapRange(20, (_, fraction) => drawFragment([fraction * WIDTH, 754], 0.56, '')),
    INSCRIPTIONS.map((inscription, index) => drawFragment([40 + index * 112, 798], 1, inscription)),
    mapRange(10, (_, fraction) => drawFragment([fraction * WIDTH, 858], 1.2, '')),
    drawHaze(800, 900, '#070b1f', 0.9),
  ];
}

export function drawBuenaVista(): Svg {
  const random = createRandom(1867);
  const lampBases: Vector[] = [
    [-2.3, 0.7, 0],
    [3.5, 3.2, 5.5],
    [-2.4, 6.2, 12],
  ];
  const pointLights = lampBases.map(([x, y, z]) => createLamplight([x * 0.6, y + 1, z], 3));
  const stage = createStage(
    { position: [0.4, 2.6, -13], focalLength: 1000, horizonY: 540 },
    { ...TWILIGHT, pointLights },
  );
  return [
    drawSky({ palette: SKIES.teal, horizonY: 420, seed: 9, moon: [690, 110] }),
    drawWoods(410, 220, fadeFoliage(WOODLAND, '#5aa7ad', 0.55), 11),
    drawLawn(420, 410, { shadow: '#0a1430', light: '#2a5a5c' }),
    [300, 900, 130, 1060].map((x, index) =>
      drawTree({
        base: [x, 470 + index * 25],
        height: 400,
        seed: 30 + index,
        species: index % 2 ? 'broadleaf' : 'cypress',
        foliage: fadeFoliage(WOODLAND, '#2f6f8a', 0.25),
      }),
    ),
    mapRange(46, (index, nearness) =>
      drawFoliage(
        random,
        [
          600 + (index % 2 ? 1 : -1) * random.getNumber(230, 620),
          interpolateValue(470, 730, nearness),
        ],
        95,
        50,
        fadeFoliage(WOODLAND, '#0b1634', nearness * 0.5),
      ),
    ),
    drawStoneSteps(stage, random),
    drawProps(stage, [
      ...lampBases.map((base) => createLamp(base, 3.6)),
      createPerson([0.8, 2.85, 5.6], 2, '#e8566c'),
      createPerson([1.5, 3.04, 6], 3, '#2f3f86'),
    ]),
    [-30, 1240].map((x, index) =>
      drawTree({ base: [x, 750], height: 830, seed: 3 + index, foliage: DARK_FOLIAGE }),
    ),
    drawMarbleGutter(random),
  ];
}
