import {
  addDefinition,
  createElement,
  createLinearGradient,
  createRandom,
  drawEllipse,
  drawGroup,
  drawHaze,
  drawRect,
  HEIGHT,
  interpolateValue,
  mapRange,
  mirrorStage,
  NIGHT,
  type SkyPalette,
  type Stage,
  type Svg,
  WIDTH,
} from '../kit';

function createRippleFilter(): string {
  const region = { filterUnits: 'userSpaceOnUse', x: 0, y: 0, width: WIDTH, height: HEIGHT };
  return addDefinition('filter', { ...region, 'color-interpolation-filters': 'sRGB' }, [
    createElement('feTurbulence', {
      type: 'fractalNoise',
      baseFrequency: '0.018 0.2',
      numOctaves: 2,
    }),
    createElement('feColorMatrix', {
      values: '1 0 0 0 0 0 0.5 0 0 0.25 0 0 1 0 0 0 0 0 0 1',
      result: 'waves',
    }),
    createElement('feDisplacementMap', {
      in: 'SourceGraphic',
      in2: 'waves',
      scale: 34,
      xChannelSelector: 'R',
      yChannelSelector: 'G',
    }),
    createElement('feGaussianBlur', { stdDeviation: '1.4 0.8' }),
    // Displacement leaves gaps at the canvas edges, which the undisplaced source fills.
    createElement('feComposite', { in2: 'SourceGraphic', operator: 'over' }),
  ]);
}

/** Stands `drawSubject` in rippling water, at y = 0, that reflects it and the sky. */
export function drawOnWater(
  stage: Stage,
  palette: SkyPalette,
  drawSubject: (stage: Stage) => Svg,
): Svg {
  const random = createRandom(15);
  const [, horizonY] = stage.project([0, stage.eye[1], 0]);
  const drawSheet = (fill: string): string =>
    drawRect([0, horizonY], WIDTH, HEIGHT - horizonY, fill);
  const reflectedSky = createLinearGradient([
    [0, palette.horizon],
    [0.45, palette.lower],
    [1, palette.upper],
  ]);
  return [
    drawSheet(palette.zenith),
    drawGroup([drawSheet(reflectedSky), drawSubject(mirrorStage(stage))], {
      filter: createRippleFilter(),
    }),
    drawSheet('#14286438'),
    mapRange(520, (index, fraction) => {
      const nearness = fraction ** 1.6;
      const radius = interpolateValue(5, 44, nearness) * random.getNumber(0.4, 1);
      return drawEllipse(
        [random.getNumber(0, WIDTH), interpolateValue(horizonY, HEIGHT, nearness)],
        radius,
        radius * 0.045,
        index % 3 === 0 ? `${palette.lower}50` : `${NIGHT}48`,
      );
    }),
    drawHaze(horizonY + 50, HEIGHT, NIGHT, 0.6),
    drawSubject(stage),
  ];
}
