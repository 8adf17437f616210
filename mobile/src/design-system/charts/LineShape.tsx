import { type ReactElement, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { LinePaths } from './line-geometry';

const AREA_OPACITY = 0.28;

interface LineStrokeProps {
  path: string;
  color: string;
  strokeWidth: number;
}

export function LineStroke({ path, color, strokeWidth }: LineStrokeProps): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface LineShapeProps {
  paths: LinePaths;
  color: string;
  width: number;
  height: number;
  strokeWidth: number;
}

/** A line over an area that fades towards its baseline. */
export function LineShape({
  paths,
  color,
  width,
  height,
  strokeWidth,
}: LineShapeProps): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={AREA_OPACITY} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={paths.area} fill={`url(#${gradientId})`} />
      <LineStroke path={paths.line} color={color} strokeWidth={strokeWidth} />
    </Svg>
  );
}
