import {
  getLabelNumber,
  countLabelsPerSheet,
  LABEL_GRIDS,
  sortByLabelNumber,
  type Experience,
  type PrintItem,
} from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { MediaPicture } from '@/components/common/MediaPicture';
import { fonts, palette, useIsCompact } from '@/design-system';

const PAGE = { width: 76, height: 106 };
const COMPACT_PAGE = { width: 51, height: 71 };
const LABEL_STEP = { x: 35, y: 50 };

/** Three finder squares and a few modules, in a 15-unit square. */
const QR_CODE_PATH =
  'M0 0h6v6H0zM1 1v4h4V1zM2 2h2v2H2zM9 0h6v6H9zM10 1v4h4V1zM11 2h2v2h-2zM0 9h6v6H0zM1 10v4h4v-4zM2 11h2v2H2z' +
  'M7 1h1v3H7zM2 7h3v1H2zM7 6h1v2h2v2H7zM12 7h3v2h-3zM10 10h2v2h-2zM7 12h2v3H7zM13 11h2v4h-4v-2h2z';

type SketchProps = { experience: Experience };

function LabelsSketch({ experience }: SketchProps): ReactElement[] {
  const { columnCount } = LABEL_GRIDS.large;
  const stops = sortByLabelNumber(experience.stops).slice(0, countLabelsPerSheet('large'));
  return stops.map((stop, index) => {
    const x = 5 + (index % columnCount) * LABEL_STEP.x;
    const y = 5 + Math.floor(index / columnCount) * LABEL_STEP.y;
    return (
      <G key={stop.id} transform={`translate(${x} ${y})`}>
        <Rect
          width={31}
          height={46}
          rx={2}
          fill="none"
          stroke={palette.secondary}
          strokeWidth={0.6}
        />
        <Text x={4} y={15} fontSize={12} fontFamily={fonts.bold} fill={palette.ground}>
          {getLabelNumber(stop)}
        </Text>
        <Path d="M5 20h18" stroke={palette.ground} strokeWidth={1.8} strokeLinecap="round" />
        <Path d={QR_CODE_PATH} transform="translate(4 28) scale(0.93)" fill={palette.ground} />
        <Circle cx={24} cy={39} r={3} fill={palette.accent} />
      </G>
    );
  });
}

function PosterSketch(): ReactElement {
  return (
    <G strokeLinecap="round">
      <Path d="M8 55h52M8 62h32" stroke={palette.ground} strokeWidth={3.6} />
      <Path d={QR_CODE_PATH} transform="translate(6 72) scale(1.85)" fill={palette.ground} />
      {[76, 86, 96].map((y) => (
        <Circle key={y} cx={42} cy={y} r={2.8} fill={palette.accent} />
      ))}
      <Path d="M49 76h20M49 86h16M49 96h19" stroke={palette.muted} strokeWidth={1.8} />
    </G>
  );
}

function BookletSketch(): ReactElement {
  return (
    <G strokeLinecap="round">
      <Text x={8} y={29} fontSize={22} fontFamily={fonts.bold} fill={palette.ground}>
        Aa
      </Text>
      <Path
        d="M10 42h56M10 51h48M10 60h54M10 69h30M17 84h46M17 93h34"
        stroke={palette.track}
        strokeWidth={3}
      />
      <Path d="M10 82v13" stroke={palette.accent} strokeWidth={2.5} />
    </G>
  );
}

const SKETCHES = { labels: LabelsSketch, poster: PosterSketch, booklet: BookletSketch };

type PrintSketchProps = SketchProps & { item: PrintItem };

/** A decorative miniature of a printed page. */
export function PrintSketch({ item, experience }: PrintSketchProps): ReactElement {
  const Sketch = SKETCHES[item];
  const size = useIsCompact() ? COMPACT_PAGE : PAGE;
  return (
    <View aria-hidden className="overflow-hidden rounded bg-primary" style={size}>
      <Svg {...size} viewBox={`0 0 ${PAGE.width} ${PAGE.height}`}>
        <Sketch experience={experience} />
      </Svg>
      {item === 'poster' && (
        <View className="absolute left-[8%] top-[6%] h-[38%] w-[84%]">
          <MediaPicture
            url={experience.coverUrl}
            size="small"
            className="h-full w-full rounded-sm"
          />
        </View>
      )}
    </View>
  );
}
