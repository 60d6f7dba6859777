import {
  createLinearGradient,
  createRandom,
  drawAt,
  drawCircle,
  drawHaze,
  drawLine,
  drawPath,
  drawPolygon,
  drawRect,
  drawStroke,
  HEIGHT,
  LAMPLIGHT,
  mapRange,
  mixColours,
  type Point,
  type Random,
  type SkyPalette,
  type Svg,
  WIDTH,
} from '../kit';

function drawBlock(
  random: Random,
  [x, baseY]: Point,
  width: number,
  height: number,
  colour: string,
): Svg {
  const top = baseY - height;
  return [
    drawRect([x + width * 0.25, top - width * 0.14], width * 0.5, width * 0.2, colour),
    drawRect([x, top], width, height, colour),
    drawRect([x, top], width * 0.34, height, '#ffc59a', { opacity: 0.2 }),
    mapRange(Math.floor(height / 7), (row) =>
      mapRange(Math.floor(width / 5.5), (column) =>
        random.getBoolean(0.26)
          ? drawRect([x + 2 + column * 5.2, top + 3 + row * 7], 2.4, 2.8, LAMPLIGHT, {
              opacity: random.getNumber(0.35, 1),
            })
          : '',
      ),
    ),
  ];
}

/** The Transamerica Pyramid and Salesforce Tower, about the origin. */
function drawLandmarks(): Svg {
  const random = createRandom(415);
  const createFacets = (lit: string, shaded: string): string =>
    createLinearGradient(
      [
        [0.45, lit],
        [0.47, shaded],
      ],
      [0, 0],
      [1, 0],
    );
  return [
    drawPath('M-201 -160V-226H-175V-160Z', createFacets('#b890c8', '#6450a4')),
    drawPath('M-234 0L-188 -290L-142 0Z', createFacets('#ecc4d0', '#8068b8')),
    mapRange(34, (row) =>
      drawLine(
        [
          [-231 + row * 1.04, -row * 6.6],
          [-145 - row * 1.04, -row * 6.6],
        ],
        '#4a3190',
        1.4,
        { opacity: 0.4 },
      ),
    ),
    drawCircle([-188, -290], 1.8, '#ffffff'),
    drawPath(
      'M150 0V-190L153 -250L159 -300H191L197 -250L200 -190V0Z',
      createFacets('#7878c8', '#4848a0'),
    ),
    mapRange(46, (row) =>
      mapRange(7, (column) =>
        drawRect([157 + column * 5.4, -row * 6], 3.6, 2.6, LAMPLIGHT, {
          opacity: random.getNumber(0.2, 0.95) ** 3,
        }),
      ),
    ),
    mapRange(5, (row) => drawRect([159, -298 + row * 5], 32, 2.6, '#bfe4ff', { opacity: 0.75 })),
  ];
}

/** Downtown in three hazy layers, tallest at `centre`, which is on its base line. */
export function drawDowntown(centre: Point, scale: number, palette: SkyPalette): Svg {
  const random = createRandom(12);
  return mapRange(3, (layer, nearness) => {
    const colour = mixColours(palette.lower, palette.upper, 0.45 + nearness * 0.4);
    const blocks = mapRange(64, () => {
      const x = random.getNumber(-950, 950) * random.getNumber(0.3, 1);
      const height =
        (45 + (190 - layer * 48) * Math.exp(-((x / 380) ** 2))) * random.getNumber(0.5, 1);
      return drawBlock(random, [x, 0], random.getNumber(22, 46), height, colour);
    });
    return [
      drawAt(centre, scale, [blocks, layer === 0 ? drawLandmarks() : '']),
      drawHaze(
        centre[1] - 220 * scale,
        centre[1],
        mixColours(palette.lower, palette.horizon, 0.5),
        0.6 - nearness * 0.25,
      ),
    ];
  });
}

/** A distant hill with houses on its lower slopes. */
export function drawHill(
  [peakX, peakY]: Point,
  baseY: number,
  palette: SkyPalette,
  seed: number,
): Svg {
  const random = createRandom(seed);
  const colour = mixColours(palette.lower, palette.upper, 0.7);
  const getRidgeY = (x: number): number =>
    baseY -
    (baseY - peakY) * (0.3 + 0.7 * Math.exp(-(((x - peakX) / 360) ** 2))) +
    7 * Math.sin((x - peakX) / 47);
  const ridge = mapRange(120, (_, fraction): Point => [
    fraction * WIDTH,
    getRidgeY(fraction * WIDTH),
  ]);
  return [
    drawPolygon([...ridge, [WIDTH, HEIGHT], [0, HEIGHT]], colour),
    mapRange(520, (_, nearness) => {
      const x = random.getNumber(-10, WIDTH);
      const top = getRidgeY(x) + 34;
      const wall = mixColours(colour, random.pickItem([palette.lower, palette.zenith]), 0.28);
      return drawBlock(
        random,
        [x, top + (baseY - top) * nearness],
        10 + nearness * 12,
        8 + nearness * 11,
        wall,
      );
    }),
    drawHaze(peakY, baseY, palette.lower, 0.55),
  ];
}

export function drawSutroTower(base: Point, height: number, colour: string): string {
  return drawAt(base, height / 100, [
    drawStroke('M-13 4L-5 -55L-10 -78V-100M13 4L5 -55L10 -78V-100M1 4V-98', colour, 1.5),
    drawStroke('M-10 -19H10M-7 -38H7M-5 -55H5M-8 -67H8M-17 -78H17', colour, 2),
    drawStroke(
      'M-10 -19L7 -38L-5 -55L8 -67M10 -19L-7 -38L5 -55L-8 -67M-17 -78L-10 -96M17 -78L10 -96',
      colour,
      0.4,
    ),
    [-10, 1, 10].map((x) => drawCircle([x, -100], 1.1, '#ff6b6b')),
  ]);
}
