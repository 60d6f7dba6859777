import type { ReactElement } from 'react';
import Svg, { Circle, Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { palette } from '@/design-system';

const WIDTH = 440;
const HEIGHT = 150;
const GROUND_Y = 126;
const LAMP_X = 306;
const WINDOW_PITCH = { x: 13, y: 19 };
const COBBLE_ROW_COUNT = 3;

type House = { x: number; columnCount: number; floorCount: number; roof: keyof typeof ROOFS };

/** Each roof is a relative path from the left eave to the right one. */
const ROOFS = {
  gable: (width: number): string => `l${width / 2} -17 l${width / 2} 17`,
  mansard: (width: number): string => `l6 -11 h6 v-6 h5 v6 h${width - 23} l6 11`,
  dome: (width: number): string =>
    `h5 q0 -22 ${width / 2 - 7} -24 l2 -11 l2 11 q${width / 2 - 7} 2 ${width / 2 - 7} 24 h5`,
  spire: (width: number): string => `l${width / 2} -30 l${width / 2} 30`,
};

const HOUSES: House[] = [
  { x: -6, columnCount: 3, floorCount: 1, roof: 'mansard' },
  { x: 43, columnCount: 3, floorCount: 1, roof: 'gable' },
  { x: 92, columnCount: 3, floorCount: 2, roof: 'mansard' },
  { x: 141, columnCount: 2, floorCount: 3, roof: 'gable' },
  { x: 177, columnCount: 4, floorCount: 3, roof: 'dome' },
  { x: 239, columnCount: 1, floorCount: 4, roof: 'spire' },
  { x: 262, columnCount: 2, floorCount: 2, roof: 'gable' },
  { x: 318, columnCount: 3, floorCount: 2, roof: 'mansard' },
  { x: 367, columnCount: 2, floorCount: 3, roof: 'gable' },
  { x: 403, columnCount: 3, floorCount: 2, roof: 'mansard' },
];

function renderHouse(
  { x, columnCount, floorCount, roof }: House,
  houseIndex: number,
): ReactElement {
  const width = columnCount * WINDOW_PITCH.x + 8;
  const eaveY = GROUND_Y - floorCount * WINDOW_PITCH.y - 8;
  return (
    <G key={x}>
      <Path
        d={`M${x} ${GROUND_Y} V${eaveY} ${ROOFS[roof](width)} V${GROUND_Y} Z`}
        fill={houseIndex % 2 === 0 ? palette.chip : palette.line}
      />
      {Array.from({ length: columnCount * floorCount }, (_, index) => {
        const left = x + 7.5 + (index % columnCount) * WINDOW_PITCH.x;
        const sillY = eaveY + 18 + Math.floor(index / columnCount) * WINDOW_PITCH.y;
        const isLit = (index * 3 + houseIndex * 2) % 7 < 2;
        return (
          <Path
            key={index}
            d={`M${left} ${sillY} v-8 a3 3 0 0 1 6 0 v8 Z`}
            fill={isLit ? palette.accent : palette.raised}
          />
        );
      })}
    </G>
  );
}

function renderCobbleRow(rowIndex: number): ReactElement[] {
  const pitch = 14 + rowIndex * 4;
  return Array.from({ length: Math.ceil(WIDTH / pitch) }, (_, index) => {
    const x = index * pitch;
    const lampLight = 0.7 - Math.abs(x + pitch / 2 - LAMP_X) / 130;
    return (
      <Rect
        key={`${rowIndex}/${index}`}
        x={x}
        y={GROUND_Y + 2 + rowIndex * 7}
        width={pitch - 3}
        height={4 + rowIndex / 2}
        rx={2.5}
        fill={lampLight > 0.1 ? palette.accent : palette.chip}
        fillOpacity={(lampLight > 0.1 ? lampLight : 1) * (1 - rowIndex / COBBLE_ROW_COUNT)}
      />
    );
  });
}

/** The decorative header of the sign-in screen. */
export function LamplitStreet(): ReactElement {
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
    >
      <Defs>
        <RadialGradient id="lampGlow">
          <Stop offset={0} stopColor={palette.accent} stopOpacity={0.6} />
          <Stop offset={0.4} stopColor={palette.accent} stopOpacity={0.16} />
          <Stop offset={1} stopColor={palette.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {HOUSES.map(renderHouse)}
      {Array.from({ length: COBBLE_ROW_COUNT }, (_, rowIndex) => renderCobbleRow(rowIndex))}
      <Circle cx={LAMP_X} cy={50} r={50} fill="url(#lampGlow)" />
      <Path d={`M${LAMP_X - 8} 40 h16 l-3.5 19 h-9 Z`} fill={palette.accent} />
      <Path
        d={`M${LAMP_X - 11} 40 l9.5 -8 l1.5 -5 l1.5 5 l9.5 8 Z M${LAMP_X - 6} 59 h12 l-4.5 6 v50 l3 4 v9 h-9 v-9 l3 -4 v-50 Z`}
        fill={palette.muted}
      />
    </Svg>
  );
}
