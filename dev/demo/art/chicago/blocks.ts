import {
  createLinearGradient,
  createRandom,
  drawPanel,
  drawSurface,
  drawUnlitPanel,
  listRevolvedFaces,
  listVisibleWalls,
  mapRange,
  mixColours,
  type Point,
  rotateAboutY,
  type Stage,
  type Svg,
  type Wall,
} from '../kit';

export type Cladding = {
  colour: string;
  glass: string;
  bayM: number;
  storeyM: number;
  /** The glazed fractions of a bay's width and of a storey's height. */
  glazing: Point;
  litFraction: number;
};

/** One step of a building with setbacks, in metres. It starts at the top of the tier below. */
export type Tier = readonly [width: number, depth: number, top: number];

export const LIMESTONE: Cladding = {
  colour: '#d8bca8',
  glass: '#403860',
  bayM: 3,
  storeyM: 3.8,
  glazing: [0.5, 0.58],
  litFraction: 0.32,
};
export const BLUE_GLASS: Cladding = {
  colour: '#4a5c88',
  glass: '#84a8d8',
  bayM: 2.4,
  storeyM: 4,
  glazing: [0.88, 0.7],
  litFraction: 0.16,
};
export const BLACK_STEEL: Cladding = {
  colour: '#282438',
  glass: '#5c4c60',
  bayM: 2.3,
  storeyM: 4.1,
  glazing: [0.72, 0.5],
  litFraction: 0.3,
};

const WINDOW_LIGHTS = ['#ffdf9a', '#ffc46a', '#fff0c8', '#ffb454'];

/** A closed plan, centred on the origin. */
export function createRectangularPlan(width: number, depth: number): Point[] {
  const [x, z] = [width / 2, depth / 2];
  return [
    [-x, -z],
    [x, -z],
    [x, z],
    [-x, z],
    [-x, -z],
  ];
}

export function createPolygonalPlan(radius: number, sideCount: number): Point[] {
  return mapRange(sideCount + 1, (index) => {
    const [x, , z] = rotateAboutY([0, 0, -radius], ((index + 0.5) * 360) / sideCount);
    return [x, z];
  });
}

export function drawRevolved(
  stage: Stage,
  profile: readonly Point[],
  sideCount: number,
  colour: string,
): Svg {
  return listRevolvedFaces(stage, profile, sideCount).map((face) =>
    drawSurface(stage, face, colour),
  );
}

/** The wall's size seeds its lit windows, so that a reflection matches its building. */
export function drawCladding(
  wall: Wall,
  bottom: number,
  top: number,
  { colour, glass, bayM, storeyM, glazing, litFraction }: Cladding,
): Svg {
  const random = createRandom(Math.round(wall.width * 31 + top * 7));
  const height = top - bottom;
  const [bayCount, storeyCount] = [Math.ceil(wall.width / bayM), Math.ceil(height / storeyM)];
  const [bay, storey] = [wall.width / bayCount, height / storeyCount];
  const [pier, spandrel] = [bay * (1 - glazing[0]), storey * (1 - glazing[1])];
  const unlit = wall.shadeColour(glass, [0, top, 0], [0, 0, -1]);
  return [
    drawPanel(wall, [0, bottom, wall.width, height], glass),
    mapRange(storeyCount, (row) => {
      const y = bottom + row * storey;
      const occupancy = litFraction * 3 * random.getNumber(0.15, 1) ** 2;
      return [
        drawPanel(
          wall,
          [0, y + storey - spandrel, wall.width, spandrel],
          mixColours(colour, glass, row === storeyCount - 1 ? 0 : 0.2),
        ),
        mapRange(bayCount, (column) =>
          random.getBoolean(occupancy)
            ? drawUnlitPanel(
                wall,
                [column * bay + pier / 2, y, bay - pier, storey - spandrel],
                mixColours(unlit, random.pickItem(WINDOW_LIGHTS), random.getNumber(0.35, 1.1)),
              )
            : '',
        ),
      ];
    }),
    mapRange(bayCount + 1, (column) => {
      const left = Math.max(0, column * bay - pier / 2);
      return drawPanel(
        wall,
        [left, bottom, Math.min(wall.width, column * bay + pier / 2) - left, height],
        colour,
      );
    }),
    bottom === 0
      ? drawUnlitPanel(
          wall,
          [0, 0, wall.width, Math.min(top, 36)],
          createLinearGradient([
            [0, '#ff9850', 0],
            [1, '#ff9850', 0.5],
          ]),
        )
      : '',
  ];
}

/** `tiers` run from the ground up. They are painted top first, as the viewer is below them. */
export function drawTiers(
  stage: Stage,
  tiers: readonly Tier[],
  drawWall: (wall: Wall, bottom: number, top: number) => Svg,
): Svg {
  return tiers
    .map(([width, depth, top], index) =>
      listVisibleWalls(stage, createRectangularPlan(width, depth)).map((wall) =>
        drawWall(wall, tiers[index - 1]?.[2] ?? 0, top),
      ),
    )
    .reverse();
}

export function drawTower(stage: Stage, tiers: readonly Tier[], cladding: Cladding): Svg {
  return drawTiers(stage, tiers, (wall, bottom, top) => drawCladding(wall, bottom, top, cladding));
}
