import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { SANTIAGO_CATHEDRAL } from '@vieiro/common/geo/outline';
import { buildSketchPath, getSilhouettePath, projectOntoSketch } from '@vieiro/common/geo/sketch';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../styles/theme';

export interface SketchLine {
  points: Coordinate[];
  color: string;
}

interface GaliciaSketchProps {
  /** The first line is drawn on top. */
  lines: SketchLine[];
  size: number;
}

const MIN_LARGE_SIZE = 160;
const SMALL_STYLE = { lineWidth: 2, dotRadius: 3, dotBorderWidth: 1 };
const LARGE_STYLE = { lineWidth: 3, dotRadius: 6.5, dotBorderWidth: 2 };

/** A decorative square picture of Galicia with route lines and a dot on Santiago. */
export const GaliciaSketch = memo(function GaliciaSketch({ lines, size }: GaliciaSketchProps) {
  const { colors } = useTheme();
  const isLarge = size >= MIN_LARGE_SIZE;
  const { lineWidth, dotRadius, dotBorderWidth } = isLarge ? LARGE_STYLE : SMALL_STYLE;
  const { x, y } = projectOntoSketch(SANTIAGO_CATHEDRAL, size);
  const paths = useMemo(
    () =>
      lines
        .map(({ points, color }) => ({ color, path: buildSketchPath([points], size) }))
        .reverse(),
    [lines, size],
  );

  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Path d={getSilhouettePath(size)} fill={colors.surfaceVariant} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={paths.map(({ path }) => path).join('')}
            stroke={colors.surface}
            strokeWidth={2 * lineWidth}
          />
          {paths.map(({ path, color }, index) => (
            <Path key={index} d={path} stroke={color} strokeWidth={lineWidth} />
          ))}
        </G>
        {isLarge && (
          <Circle cx={x} cy={y} r={2.2 * dotRadius} fill={colors.highlight} opacity={0.3} />
        )}
        <Circle
          cx={x}
          cy={y}
          r={dotRadius}
          fill={colors.highlight}
          stroke={colors.onHighlight}
          strokeWidth={dotBorderWidth}
        />
      </Svg>
    </View>
  );
});
