import { buildSvgPath } from '@vieiro/common/geo/plane';
import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../styles/theme';
import type { Frame } from '../../utils/map/frame';
import { buildBasePaths, type LineGroup } from '../../utils/map/paths';
import { BORDER_COLORS, LINE_DASH_PATTERN, LINE_WIDTH, MUTED_LINE_OPACITY } from './mapStyle';

const CASING_WIDTH = LINE_WIDTH.normal + 3;

interface BaseLayerProps {
  frame: Frame;
  lineGroups: LineGroup[];
}

/** Sea, land, borders and route lines. */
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
      <Rect width={frame.width} height={frame.height} fill={colors.sea} />
      <Path d={paths.land} fill={colors.land} />
      <Path d={paths.municipalBorders} stroke={BORDER_COLORS[scheme].municipal} />
      <Path d={paths.galiciaBorder} stroke={BORDER_COLORS[scheme].regional} />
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
