import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { MapPose, MapRendererProps } from '@/services/map';
import { computeMetresPerPoint, toScreenPoint } from '@/services/mapProjection';
import { CIRCLE_STYLE, DOT_SPACING, LINE_WIDTH, mapColors } from '@/services/mapTheme';

import { buildGridPath, buildLinePath } from './drawingGeometry';

/** Round caps turn a dash of almost no length into a dot. */
const DOT_PATTERN = [0.1, DOT_SPACING];

type DrawnShapesProps = Pick<MapRendererProps, 'frame' | 'lines' | 'circles'> & { pose: MapPose };

export function DrawnShapes({ pose, frame, lines, circles }: DrawnShapesProps): ReactElement {
  return (
    <Svg width={frame.width} height={frame.height}>
      <Path
        d={buildGridPath(pose, frame)}
        stroke={mapColors.street}
        strokeOpacity={0.6}
        fill="none"
      />
      {circles.map(({ id, centre, radiusM }) => {
        const { x, y } = toScreenPoint(centre, pose, frame);
        return (
          <Circle
            key={id}
            cx={x}
            cy={y}
            r={radiusM / computeMetresPerPoint(centre.lat, pose.zoom)}
            fill={CIRCLE_STYLE.fillColor}
            stroke={CIRCLE_STYLE.strokeColor}
            strokeWidth={CIRCLE_STYLE.strokeWidth}
          />
        );
      })}
      {lines.map(({ id, points, color, style }) => (
        <Path
          key={`${id}/${style}`}
          d={buildLinePath(points, pose, frame)}
          fill="none"
          stroke={color}
          strokeWidth={LINE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={style === 'dotted' ? DOT_PATTERN : undefined}
        />
      ))}
    </Svg>
  );
}
