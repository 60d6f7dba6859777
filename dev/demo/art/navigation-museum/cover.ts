import {
  drawConstellations,
  drawFleurDeLis,
  drawNumerals,
  drawRing,
  drawRotated,
  drawShip,
  drawTicks,
  ORIGIN,
} from '../gallery';
import {
  AMBER,
  createLinearGradient,
  createRandom,
  drawAt,
  drawBirds,
  drawCircle,
  drawGlow,
  drawGroup,
  drawHaze,
  drawPath,
  drawPolygon,
  drawRect,
  drawReflection,
  drawSky,
  HEIGHT,
  interpolateValue,
  LAMPLIGHT,
  mapRange,
  mixColours,
  NIGHT,
  SKIES,
  type Svg,
  WIDTH,
} from '../kit';

const HORIZON_Y = 610;
const WATERLINE_Y = 676;

function drawSkyCompass(): string {
  const rose = mapRange(32, (index) => {
    const length = index % 4 === 0 ? 420 : index % 2 === 0 ? 360 : 300;
    return drawRotated(
      index * 11.25,
      [-1, 1].map((side) =>
        drawPolygon([ORIGIN, [side * length * 0.07, -length * 0.45], [0, -length]], LAMPLIGHT, {
          opacity: side < 0 ? 0.42 : 0.14,
        }),
      ),
    );
  });
  return drawAt(
    [600, HORIZON_Y],
    1,
    drawGroup(
      [
        rose,
        [424, 456, 474].map((radius) => drawRing(radius, LAMPLIGHT, 1.5)),
        drawTicks({ radius: 474, length: 10, count: 360 }, LAMPLIGHT, 1.2),
        drawTicks({ radius: 474, length: 18, count: 72 }, LAMPLIGHT, 2),
        drawNumerals(
          mapRange(36, (index) => index * 10),
          { radius: 434, size: 16 },
          LAMPLIGHT,
        ),
        drawAt([0, -478], 0.6, drawFleurDeLis(LAMPLIGHT)),
      ],
      { opacity: 0.8 },
    ),
  );
}

function drawWaves(): Svg {
  const random = createRandom(6);
  return mapRange(1700, (_, fraction) => {
    const nearness = fraction ** 2;
    const x = random.getNumber(-60, WIDTH);
    const width = interpolateValue(12, 110, nearness) * random.getNumber(0.5, 1.2);
    const glitter = Math.exp(-(((x - 300) / interpolateValue(90, 260, nearness)) ** 2));
    const fill = random.getBoolean(0.5)
      ? mixColours('#8a62c0', '#ffdf9a', glitter * 1.3)
      : '#161650';
    const y = interpolateValue(HORIZON_Y + 2, HEIGHT, nearness);
    return drawPath(
      `M${x} ${y}q${width * 0.3} 0 ${width * 0.5} ${-width * 0.07}q${width * 0.2} ${width * 0.07} ${width * 0.5} ${width * 0.07}q${-width / 2} ${width * 0.05} ${-width} 0Z`,
      fill,
      { opacity: random.getNumber(0.3, 0.85) },
    );
  });
}

function drawHeadland(): Svg {
  return [
    drawPath('M960 612l36 -22l22 -4l20 -30l50 -6l40 -22l72 -16V612Z', '#43286e'),
    drawPath('M1058 554l3 -44h12l3 44Z', '#f0d0d0'),
    drawPath('M1058 510h18v-3h-3v-10l-6 -7l-6 7v10h-3Z', '#2c1d58'),
    drawPath(
      'M1067 502L820 470V524Z',
      createLinearGradient(
        [
          [0, LAMPLIGHT, 0],
          [1, LAMPLIGHT, 0.8],
        ],
        [0, 0],
        [1, 0],
      ),
    ),
    drawGlow([1067, 502], 34, 34, '#fff6d8', 1),
  ];
}

export function drawCover(): Svg {
  const ship = drawShip([580, WATERLINE_Y], 1.14);
  return [
    drawSky({
      palette: { ...SKIES.dusk, upper: '#2c2a84', lower: '#94489a' },
      horizonY: HORIZON_Y,
      seed: 31,
      glowX: 300,
      cloudCount: 3,
    }),
    drawAt([30, -70], 0.98, drawConstellations()),
    drawSkyCompass(),
    drawGlow([290, HORIZON_Y], 260, 170, AMBER, 1),
    drawCircle([270, HORIZON_Y - 6], 44, '#fff3cc'),
    drawHeadland(),
    drawRect(
      [0, HORIZON_Y],
      WIDTH,
      HEIGHT,
      createLinearGradient([
        [0, '#a85c96'],
        [0.08, '#4a3490'],
        [0.3, '#101448'],
      ]),
    ),
    drawGlow([290, HORIZON_Y + 50], 200, 120, AMBER, 0.6),
    drawReflection(ship, WATERLINE_Y, 0.5),
    drawWaves(),
    ship,
    drawPath(
      'M220 684q90 -12 170 -8t150 1t150 -1t124 -12q22 2 40 20q-70 -6 -150 2t-170 -1t-150 0t-164 -1Z',
      '#e8d4f0',
      { opacity: 0.7 },
    ),
    drawBirds([170, 440], 4, 3),
    drawHaze(720, HEIGHT, NIGHT, 0.7),
  ];
}
