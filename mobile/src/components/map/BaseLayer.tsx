import { buildSvgPath } from '@vieiro/common/geo/plane';
import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '../../styles/theme';
import type { Frame } from '../../utils/map/frame';
import { buildBasePaths, type LineGroup } from '../../utils/map/paths';
import { BORDER_COLORS, LINE_DASH_PATTERN, LINE_WIDTH, MUTED_LINE_OPACITY } from './mapStyle';

const CASING_WIDTH = LINE_WIDTH.normal + 3;

interface BaseLayerProps {
  frame: Frame;
  lineGroups: LineGroup[];
}

/** Borders, sea and route lines, over a land-coloured view. The sea hides borders that overshoot. */
export const BaseLayer = memo(function BaseLayer({ frame, lineGroups }: BaseLayerProps) {
  const { colors, scheme } = useTheme();
  const paths = buildBasePaths(frame);
  const groups = lineGroups.map((group) => ({ ...group, path: buildSvgPath(group.parts) }));
  const casingPath = groups
    .filter(({ isMuted, isDashed }) => !isMuted && !isDashed)
    .map(({ path }) => path)
    .join('');

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={paths.municipalBorders} stroke={BORDER_COLORS[scheme].municipal} />
      <Path d={paths.regionalBorder} stroke={BORDER_COLORS[scheme].regional} strokeWidth={1.5} />
      <Path
        d={paths.sea}
        fill={colors.sea}
        fillRule="evenodd"
        stroke={BORDER_COLORS[scheme].coast}
      />
      <Path d={casingPath} stroke={colors.surface} strokeWidth={CASING_WIDTH} />
      {groups.map(({ key, path, color, isDashed, isMuted }) => (
        <Path
          key={key}
          testID={isMuted ? 'map-muted-line' : 'map-line'}
          d={path}
          stroke={color}
          strokeWidth={isMuted ? LINE_WIDTH.muted : LINE_WIDTH.normal}
          strokeOpacity={isMuted ? MUTED_LINE_OPACITY : 1}
          strokeDasharray={isDashed ? LINE_DASH_PATTERN : undefined}
        />
      ))}
    </G>
  );
});
