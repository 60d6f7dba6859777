import {
  createLinearGradient,
  createRandom,
  drawFoliage,
  drawSprite,
  drawSurface,
  drawUnlitPanel,
  listVisibleWalls,
  mapRange,
  mixColours,
  type Point,
  SHADOW_VIOLET,
  sortFarToNear,
  type Stage,
  type Svg,
  transformStage,
  type Vector,
  type Wall,
} from '../kit';
import { drawGarageDoor, drawPorch, drawShopfront } from './entrances';
import {
  drawCornice,
  drawSiding,
  drawStorey,
  type FacadeStyle,
  type PaintScheme,
  STOREY_HEIGHT_M,
} from './facade';
import { drawGable, drawMansard, drawPitchedRoof, drawSpire } from './roofs';

export const PAINTS = {
  butter: { wall: '#f7d480', trim: '#fffaf0', accent: '#b8603c' },
  sky: { wall: '#7fb6ea', trim: '#ffffff', accent: '#2f4f96' },
  rose: { wall: '#f0909c', trim: '#fff4ec', accent: '#96365c' },
  sage: { wall: '#8fcdb0', trim: '#fffbea', accent: '#2d6f6a' },
  cream: { wall: '#f2e2cc', trim: '#ffffff', accent: '#a8484c' },
  lilac: { wall: '#ab90e0', trim: '#fff3e0', accent: '#53358f' },
  coral: { wall: '#e87a58', trim: '#ffefd2', accent: '#27606e' },
} as const satisfies Record<string, PaintScheme>;

export type Victorian = {
  paint: PaintScheme;
  seed: number;
  width: number;
  depth: number;
  storeyCount: number;
  roof: 'gable' | 'cornice' | 'mansard';
  bayShape: 'slanted' | 'square';
  /** The left edge of each bay window, in metres along the facade. */
  bayLefts: readonly number[];
  porchLeft: number;
  litFraction: number;
  arched?: boolean;
  houseNumber?: string;
  /** Replaces the basement and porch with a shop. */
  shopName?: string;
  /** A square tower behind the cornice, or a round turret on the right-hand corner. */
  tower?: 'square' | 'round';
};

export type VictorianOptions = Pick<Victorian, 'paint' | 'seed'> & Partial<Victorian>;
type Model = Victorian & FacadeStyle & { floor: number; eaves: number };

const DEFAULTS: Omit<Victorian, 'paint' | 'seed'> = {
  width: 7.2,
  depth: 14,
  storeyCount: 2,
  roof: 'gable',
  bayShape: 'slanted',
  bayLefts: [0.4],
  porchLeft: 4.75,
  litFraction: 0.6,
};
const BAY_WIDTH_M = 3.8;
const BAY_DEPTH_M = 0.9;

function drawWall(wall: Wall, windowCount: number, model: Model): Svg {
  return [
    mapRange(model.storeyCount, (index) =>
      drawStorey(wall, model.floor + index * STOREY_HEIGHT_M, windowCount, model),
    ),
    model.roof === 'gable' ? '' : drawCornice(wall, model.eaves, model.paint),
  ];
}

function drawBasement(wall: Wall, { floor, paint }: Model): Svg {
  return drawSiding(
    wall,
    [0, 0, wall.width, floor],
    mixColours(paint.wall, paint.accent, 0.45),
    0.4,
  );
}

function drawBay(stage: Stage, left: number, model: Model): Svg {
  const inset = model.bayShape === 'slanted' ? 0.9 : 0;
  const right = left + BAY_WIDTH_M;
  const plan: Point[] = [
    [left, 0],
    [left + inset, -BAY_DEPTH_M],
    [right - inset, -BAY_DEPTH_M],
    [right, 0],
  ];
  const shadow = createLinearGradient(
    [
      [0, SHADOW_VIOLET, 0.55],
      [1, SHADOW_VIOLET, 0],
    ],
    [0, 0],
    [1, 0],
  );
  return [
    drawUnlitPanel(
      stage,
      [right, model.floor, Math.min(1.3, model.width - right), model.eaves - model.floor],
      shadow,
    ),
    listVisibleWalls(stage, plan).map((wall) => [
      model.shopName
        ? ''
        : [
            drawBasement(wall, model),
            inset > 0 && wall.width > 1.5 ? drawGarageDoor(wall, model.paint) : '',
          ],
      drawWall(wall, wall.width > 3 ? 3 : 1, model),
    ]),
  ];
}

/** A regular polygonal tower whose top storey clears the cornice. */
function drawTower(
  stage: Stage,
  radius: number,
  sideCount: number,
  bottoms: number[],
  model: Model,
): Svg {
  const plan = mapRange(sideCount + 1, (index): Point => {
    const angle = ((index + 0.5) / sideCount) * 2 * Math.PI;
    return [radius * Math.sin(angle), -radius * Math.cos(angle)];
  });
  const top = Math.max(...bottoms) + STOREY_HEIGHT_M;
  return [
    drawSpire(transformStage(stage, [0, top + 1, 0]), radius + 0.6, 4.8, sideCount),
    listVisibleWalls(stage, plan).map((wall) => [
      bottoms.map((bottom) =>
        drawStorey(wall, bottom, Math.round(wall.width / 1.4), { ...model, litFraction: 0.9 }),
      ),
      drawCornice(wall, top, model.paint),
    ]),
  ];
}

function drawBody(stage: Stage, model: Model): Svg {
  const { width, depth } = model;
  return listVisibleWalls(stage, [
    [0, depth],
    [0, 0],
    [width, 0],
    [width, depth],
  ]).map((wall) => [
    model.roof === 'mansard' ? drawMansard(wall, model.eaves + 1, model) : '',
    drawBasement(wall, model),
    drawWall(wall, Math.round(wall.width / 2.8), model),
  ]);
}

function drawProjections(stage: Stage, model: Model): Svg {
  const parts = model.bayLefts.map((left) => ({
    x: left + BAY_WIDTH_M / 2,
    svg: drawBay(stage, left, model),
  }));
  const sortParts = (): Svg =>
    sortFarToNear(stage, parts, ({ x }) => [x, 0, 0]).map(({ svg }) => svg);
  if (model.shopName)
    return [sortParts(), drawShopfront({ ...stage, width: model.width }, model.shopName, model)];
  const porch = drawPorch(
    transformStage(stage, [model.porchLeft, 0, 0]),
    model.floor,
    model.paint,
    model.houseNumber,
  );
  parts.push({ x: model.porchLeft + 1, svg: porch });
  const shrub = drawFoliage(model.random, [0, -55], 70, 70, {
    shadow: '#131c3c',
    light: '#5f8a5a',
  });
  return [sortParts(), drawSprite(stage, [model.porchLeft - 0.9, 0, -3.6], shrub)];
}

/** A timber row house whose facade runs along +x from the stage's origin. */
export function drawVictorian(stage: Stage, options: VictorianOptions): Svg {
  const house = { ...DEFAULTS, ...options };
  const floor = house.shopName ? 4 : 2.4;
  const eaves = floor + house.storeyCount * STOREY_HEIGHT_M;
  const model: Model = { ...house, floor, eaves, random: createRandom(house.seed) };
  const { width } = house;
  const soffit: Vector[] = [
    [0, eaves, 0],
    [width, eaves, 0],
    [width, eaves, -BAY_DEPTH_M],
    [0, eaves, -BAY_DEPTH_M],
  ];
  const gableWall = { ...transformStage(stage, [0, 0, -BAY_DEPTH_M]), width };
  const turretStoreys = mapRange(house.storeyCount + 1, (index) => floor + index * STOREY_HEIGHT_M);
  return [
    house.tower === 'square'
      ? drawTower(transformStage(stage, [house.porchLeft + 1, 0, 2.2]), 3, 4, [eaves + 1.6], model)
      : '',
    house.roof === 'gable' ? drawPitchedRoof(gableWall, eaves, house.depth + BAY_DEPTH_M) : '',
    drawBody(stage, model),
    house.roof === 'gable' ? drawSurface(stage, soffit, house.paint.accent) : '',
    drawProjections(stage, model),
    house.roof === 'gable' ? drawGable(gableWall, eaves, model) : '',
    house.tower === 'round'
      ? drawTower(transformStage(stage, [width - 0.6, 0, 0.4]), 1.9, 8, turretStoreys, model)
      : '',
  ];
}

/** Houses side by side along +x, on a street that rises `grade` metres per metre. */
export function drawTerrace(stage: Stage, houses: readonly VictorianOptions[], grade = 0): Svg {
  const lots = houses.map((house, index) => {
    const left = houses
      .slice(0, index)
      .reduce((sum, { width = DEFAULTS.width }) => sum + width + 0.6, 0);
    return { house, left };
  });
  return sortFarToNear(stage, lots, ({ left }) => [left + DEFAULTS.width / 2, 0, 0]).map(
    ({ house, left }) => drawVictorian(transformStage(stage, [left, left * grade, 0]), house),
  );
}

/** Varied houses; the first `shopNames.length` of them have shops. */
export function createHouses(
  count: number,
  seed: number,
  shopNames: readonly string[] = [],
): VictorianOptions[] {
  const random = createRandom(seed);
  const paints = Object.values(PAINTS);
  return mapRange(count, (index) => ({
    paint: paints[(seed + index) % paints.length] ?? PAINTS.cream,
    seed: seed * 31 + index,
    roof: random.pickItem(['gable', 'cornice'] as const),
    bayShape: random.pickItem(['slanted', 'slanted', 'square'] as const),
    arched: random.getBoolean(0.3),
    litFraction: 0.4,
    shopName: shopNames[index],
  }));
}
