import { drawLawn, drawSittingPerson } from '../city/park';
import { createHouses, drawTerrace } from '../city/victorian';
import {
  AMBER,
  createLinearGradient,
  createRandom,
  createStage,
  drawAt,
  drawBlurred,
  drawCircle,
  drawGlow,
  drawHaze,
  drawLine,
  drawPath,
  drawPerson,
  drawRect,
  drawSky,
  drawStroke,
  drawTree,
  interpolateValue,
  LAMPLIGHT,
  type Lighting,
  mapRange,
  mixColours,
  type Point,
  type Random,
  type Svg,
  WIDTH,
} from '../kit';

const SKYLINE_Y = 530;
const RUIN = '#4a1f45';
const FIRELIGHT: Lighting = {
  ambient: '#43305e',
  sun: '#d0602a',
  sunDirection: [0, 0.6, 0.8],
  haze: '#a83f4a',
  visibilityM: 800,
  pointLights: [],
};

function drawPlume(random: Random, baseX: number): Svg {
  return mapRange(130, (_, order) => {
    const rise = 1 - order;
    const spread = 30 + rise * 150;
    const lit = mixColours('#ffab50', '#6a3068', rise * 1.15);
    const fill = createLinearGradient(
      [
        [0.15, mixColours('#b8434e', '#241640', rise * 1.3)],
        [1, lit],
      ],
      [0.7, 0],
      [0.35, 1],
    );
    const centre: Point = [
      baseX + rise ** 2 * 260 + random.getNumber(-spread, spread),
      SKYLINE_Y - 30 - rise * 500 + random.getNumber(-20, 20),
    ];
    return drawCircle(centre, (18 + rise * 52) * random.getNumber(0.5, 1.2), fill, {
      opacity: 0.8,
    });
  });
}

function drawFlames(random: Random): Svg {
  const fill = createLinearGradient([
    [0, '#ff7a3a', 0.3],
    [0.5, '#ffc45e'],
    [1, '#fff3c0'],
  ]);
  return mapRange(170, () => {
    const x = random.getNumber(90, 1130);
    const height = random.getNumber(30, 85) * (1.2 + 0.5 * Math.sin(x / 48));
    return drawPath(
      `M${x} ${SKYLINE_Y}q-10 ${-height * 0.5} 22 ${-height}q-8 ${height * 0.5} 8 ${height}Z`,
      fill,
    );
  });
}

/** The old City Hall's dome, left standing on its bare steel frame. */
function drawRuinedCityHall(): Svg {
  return [
    drawPath(
      'M-110 0V-38L-84 -44L-70 -28L-48 -52H44L60 -34L80 -46L108 -30V0ZM-27 -150Q-26 -184 -6 -192V-208H-2V-224H2V-208H6V-192Q26 -184 27 -150ZM-38 -50V-104L-24 -96L-18 -50Z',
      RUIN,
    ),
    mapRange(7, (_, fraction) =>
      drawLine(
        [
          [interpolateValue(-35, 35, fraction), -50],
          [interpolateValue(-24, 24, fraction), -150],
        ],
        RUIN,
        2.4,
      ),
    ),
    drawStroke('M-36 -78H36M-34 -104H34M-28 -128H28M-30 -150H30', RUIN, 4),
  ];
}

function drawRooftops(random: Random): Svg {
  return mapRange(4, (row, nearness) => [
    mapRange(70, (_, fraction) => {
      const top = SKYLINE_Y + row * 20 - random.getNumber(0, 26);
      const pitch = random.pickItem([0, 0, 9]);
      return drawPath(
        `M${fraction * WIDTH - 12} ${top}l12 ${-pitch}l12 ${pitch}v160h-24Z`,
        mixColours('#8a3448', '#341a44', nearness + random.getNumber(-0.1, 0.1)),
      );
    }),
  ]);
}

function drawTent(base: Point, scale: number): string {
  return drawAt(base, scale, [
    drawGlow([0, 4], 120, 26, AMBER, 0.6),
    drawPath('M0 -72L74 -76L116 -28V-8L46 0V-20Z', '#8a5a70'),
    drawPath(
      'M-46 0V-20L0 -72L46 -20V0Z',
      createLinearGradient([
        [0, '#c98a78'],
        [1, '#ffc888'],
      ]),
    ),
    drawPath('M0 -62Q-4 -24 -18 0H18Q4 -24 0 -62Z', LAMPLIGHT),
    drawStroke(
      'M-46 -20L-68 4M46 -20L64 6M116 -28L136 -6M0 -72V-80M25 -73L69 -23M50 -75L93 -26',
      '#3a2348',
      1.2,
    ),
  ]);
}

function drawSpectators(random: Random): Svg {
  return mapRange(30, (index, nearness) => {
    const base: Point = [110 + ((index * 197) % 640), interpolateValue(668, 800, nearness ** 2)];
    const height = interpolateValue(58, 118, nearness ** 2);
    const coat = random.pickItem(['#2a1c44', '#3c2450', '#5a2c48', '#a87c84']);
    if (index % 3 !== 0) return drawSittingPerson(base, height * 0.54, coat, true);
    const hat = [
      drawRect([-10, -98], 20, 2.5, '#120d2b'),
      drawRect([-5.5, -105], 11, 9, '#120d2b', { rx: 4 }),
    ];
    return [drawPerson(base, height, index + 1, coat), drawAt(base, height / 100, hat)];
  });
}

export function drawGreatFire(): Svg {
  const random = createRandom(1906);
  const stage = createStage(
    { position: [82, 22, -150], focalLength: 1150, horizonY: 515 },
    FIRELIGHT,
  );
  const palette = { zenith: '#140f38', upper: '#47205a', lower: '#c24a4e', horizon: '#ffb050' };
  return [
    drawSky({ palette, horizonY: SKYLINE_Y, seed: 2, cloudCount: 0 }),
    drawBlurred(
      [960, 230, 690, 440].map((x) => drawPlume(random, x)),
      2,
    ),
    drawHaze(300, SKYLINE_Y, '#ff9a48', 0.6),
    drawGlow([600, SKYLINE_Y], 560, 210, '#ffd27a', 0.9),
    drawBlurred(drawFlames(random), 1.4),
    drawAt([610, SKYLINE_Y], 0.95, drawRuinedCityHall()),
    drawRooftops(random),
    drawTerrace(
      stage,
      createHouses(21, 4).map((house) => ({ ...house, litFraction: 0.06 })),
    ),
    mapRange(130, () =>
      drawCircle(
        [random.getNumber(100, WIDTH), random.getNumber(120, 520)],
        random.getNumber(0.5, 1.6),
        LAMPLIGHT,
        { opacity: 0.7 },
      ),
    ),
    drawLawn(668, 676, { shadow: '#120f2e', light: '#9a6244' }),
    drawTent([850, 690], 0.62),
    drawTent([1040, 706], 0.8),
    drawTent([890, 780], 1.2),
    drawSpectators(random),
    drawTree({
      base: [20, 760],
      height: 520,
      seed: 6,
      species: 'cypress',
      foliage: { shadow: '#120d2b', light: '#5a2c40' },
    }),
  ];
}
