import {
  addDefinition,
  createElement,
  createLinearGradient,
  createRadialGradient,
  createRandom,
  drawAt,
  drawCircle,
  drawGroup,
  drawLine,
  drawRect,
  drawStroke,
  mapRange,
  mixColours,
  NIGHT,
  type Point,
  type Svg,
} from '../kit';

export type Material = {
  highlight: string;
  light: string;
  base: string;
  dark: string;
  shadow: string;
  texture: 'metal' | 'wood';
};

export const BRASS: Material = {
  highlight: '#fff6d2',
  light: '#ffd981',
  base: '#d6993c',
  dark: '#8a5122',
  shadow: '#3d1f22',
  texture: 'metal',
};
export const SILVER: Material = {
  highlight: '#ffffff',
  light: '#e9e2dc',
  base: '#c2bcc8',
  dark: '#8a86a6',
  shadow: '#38345a',
  texture: 'metal',
};
export const MAHOGANY: Material = {
  highlight: '#f0a070',
  light: '#a8492f',
  base: '#782b26',
  dark: '#481a26',
  shadow: '#220f20',
  texture: 'wood',
};
export const OAK: Material = {
  highlight: '#ffe0a8',
  light: '#dd9f5a',
  base: '#b0703c',
  dark: '#703f30',
  shadow: '#341b26',
  texture: 'wood',
};

/** The fill or stroke of a shape that is passed to `drawRelief`. */
export const INHERIT = 'inherit';
export const INK = '#2a1626';

const TILE_SIZE = 420;

function drawScratches(): Svg {
  const random = createRandom(3);
  return mapRange(900, (index) => {
    const [x, y] = [random.getNumber(0, TILE_SIZE), random.getNumber(0, TILE_SIZE)];
    const opacity = random.getNumber(0.05, 0.26);
    return index % 3 === 0
      ? drawStroke(
          `M${x} ${y}l${random.getNumber(6, 30)} ${random.getNumber(-9, -3)}`,
          '#fff6d2',
          0.4,
          { 'stroke-opacity': opacity },
        )
      : drawCircle([x, y], random.getNumber(0.3, 1.1), '#4a2a18', { 'fill-opacity': opacity });
  });
}

function drawWoodGrain(): Svg {
  const random = createRandom(5);
  return mapRange(210, (index) => {
    const y = random.getNumber(-6, TILE_SIZE + 6);
    const points = mapRange(29, (_, fraction): Point => {
      const phase = fraction * 2 * Math.PI;
      return [
        fraction * TILE_SIZE,
        y + 4 * Math.sin(phase + y / 33) + 1.5 * Math.sin(3 * phase + y / 17),
      ];
    });
    return drawLine(points, index % 4 === 0 ? '#ffc890' : '#240c10', random.getNumber(0.4, 1.9), {
      'stroke-opacity': random.getNumber(0.05, 0.24),
    });
  });
}

export function createTexture({ texture }: Material): string {
  const tile = { width: TILE_SIZE, height: TILE_SIZE, patternUnits: 'userSpaceOnUse' };
  return addDefinition('pattern', tile, texture === 'wood' ? drawWoodGrain() : drawScratches());
}

/** In user space, so that the bands of light run unbroken across the parts of one shape. */
function createSheen({ highlight, light, base, dark, texture }: Material): string {
  const colours =
    texture === 'wood'
      ? [base, light, base, dark]
      : [dark, base, light, highlight, light, base, dark, base, light, base, dark];
  const stops = colours.map((colour, index) =>
    createElement('stop', { offset: index / (colours.length - 1), 'stop-color': colour }),
  );
  const axis = { x1: -260, y1: -200, x2: 260, y2: 200 };
  return addDefinition(
    'linearGradient',
    { ...axis, gradientUnits: 'userSpaceOnUse', spreadMethod: 'reflect' },
    stops,
  );
}

/** Extrudes `shape` by `depth` pixels, with a lit edge, a texture and a cast shadow. */
export function drawRelief(shape: Svg, material: Material, depth: number): Svg {
  const drawLayer = (paint: string, offset: number): string =>
    drawGroup(shape, {
      fill: paint,
      stroke: paint,
      'stroke-width': 0,
      'fill-rule': 'evenodd',
      transform: `translate(${offset * 0.8} ${offset * 0.7})`,
    });
  return [
    mapRange(10, (_, fraction) => drawLayer(`${NIGHT}12`, depth + (depth + 6) * fraction)),
    mapRange(depth, (index, fraction) =>
      drawLayer(mixColours(material.dark, material.shadow, fraction), depth - index),
    ),
    drawLayer(material.highlight, -1.6),
    drawLayer(createSheen(material), 0),
    drawLayer(createTexture(material), 0),
  ];
}

function createCylinderFill({ highlight, light, base, dark, shadow, texture }: Material): string {
  const peak = texture === 'metal' ? highlight : light;
  return createLinearGradient(
    [
      [0, dark],
      [0.14, light],
      [0.26, peak],
      [0.42, base],
      [0.7, dark],
      [0.86, shadow],
      [1, dark],
    ],
    [0, 0],
    [1, 0],
  );
}

export type Section = readonly [length: number, radius: number];

/** A lathe-turned part whose sections run from `start`, downwards or to the left. */
export function drawSpindle(
  [x, y]: Point,
  direction: 'down' | 'left',
  material: Material,
  sections: readonly Section[],
): string {
  let offset = 0;
  const parts = sections.map(([length, radius]) => {
    const corner: Point = [-radius, offset];
    offset += length;
    const attributes = {
      rx: Math.min(5, length / 2),
      stroke: material.shadow,
      'stroke-width': 0.7,
      'stroke-opacity': 0.4,
    };
    return [createCylinderFill(material), createTexture(material)].map((fill) =>
      drawRect(corner, radius * 2, length, fill, attributes),
    );
  });
  return drawGroup(parts, {
    transform: `translate(${x} ${y}) rotate(${direction === 'down' ? 0 : 90})`,
  });
}

export function drawKnob(
  [x, y]: Point,
  radius: number,
  { highlight, light, base, shadow }: Material,
): Svg {
  return [
    drawCircle([x + radius * 0.25, y + radius * 0.3], radius, NIGHT, { opacity: 0.45 }),
    drawCircle(
      [x, y],
      radius,
      createRadialGradient(
        [
          [0, highlight],
          [0.22, light],
          [0.55, base],
          [1, shadow],
        ],
        [0.34, 0.3],
        0.75,
      ),
    ),
  ];
}

export function drawScrew(centre: Point, radius: number): Svg {
  return [
    drawKnob(centre, radius, BRASS),
    drawAt(centre, radius, drawStroke('M-0.7 0.45L0.7 -0.45', BRASS.shadow, 0.22)),
  ];
}

export function drawCord(pathData: string, width: number): Svg {
  return [
    drawStroke(pathData, NIGHT, width * 1.3, {
      opacity: 0.4,
      transform: `translate(${width * 0.5} ${width * 0.7})`,
    }),
    drawStroke(pathData, '#8a6244', width),
    drawStroke(pathData, '#f0d6a4', width * 0.7, {
      'stroke-dasharray': `${width * 0.45} ${width * 0.9}`,
    }),
  ];
}
