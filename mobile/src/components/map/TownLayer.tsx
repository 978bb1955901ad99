import { getRectCenter } from '@vieiro/common/geo/plane';
import { Fragment, memo } from 'react';
import { Circle, Text } from 'react-native-svg';

import type { MapTown } from '../../native/mapProps';
import { useTheme } from '../../styles/theme';
import { getTownStyle, type PlacedTown, type TownLabel } from '../../utils/map/labels';

const HALO_WIDTH = 3.5;
/** Distance from the middle of a line of text down to its baseline, in em. */
const BASELINE_OFFSET_EM = 0.35;

/** The text starts at the edge nearest its dot, because the label's width is an upper estimate. */
function alignText({ rect, direction }: TownLabel) {
  if (direction.x > 0) return { x: rect.left, textAnchor: 'start' } as const;
  if (direction.x < 0) return { x: rect.right, textAnchor: 'end' } as const;
  return { x: getRectCenter(rect).x, textAnchor: 'middle' } as const;
}

function TownName({ town, label }: { town: MapTown; label: TownLabel }) {
  const { colors } = useTheme();
  const { fontSize } = getTownStyle(town);
  const textProps = {
    ...alignText(label),
    y: getRectCenter(label.rect).y + fontSize * BASELINE_OFFSET_EM,
    fontSize,
    fontWeight: town.ringColor ? '600' : '500',
  };
  return (
    <>
      <Text {...textProps} stroke={colors.land} strokeWidth={HALO_WIDTH} strokeLinejoin="round">
        {town.name}
      </Text>
      <Text {...textProps} fill={town.ringColor ? colors.text : colors.textMuted}>
        {town.name}
      </Text>
    </>
  );
}

/** Stage-end rings, village dots and their names. */
export const TownLayer = memo(function TownLayer({ towns }: { towns: PlacedTown[] }) {
  const { colors } = useTheme();
  return towns.map(({ town, point, label }) => {
    const strokeWidth = town.ringColor ? 2.5 : 1.5;
    return (
      <Fragment key={`${town.lat},${town.lng}`}>
        <Circle
          testID={`map-town-${town.name}`}
          cx={point.x}
          cy={point.y}
          r={getTownStyle(town).radius - strokeWidth / 2}
          fill={colors.surface}
          stroke={town.ringColor ?? colors.textMuted}
          strokeWidth={strokeWidth}
        />
        {label && <TownName town={town} label={label} />}
      </Fragment>
    );
  });
});
