import type { ReactNode } from 'react';
import { useFormat } from '../../hooks/useFormat';
import type { ExploreRow } from '../../utils/explore/rows';
import { AppText } from '../common/AppText';
import { PlaceRow } from '../resource/PlaceRow';
import { ResourceListItem } from '../resource/ResourceListItem';
import { TYPE_STYLES } from '../resource/resourceStyle';

interface ExploreRowItemProps {
  row: ExploreRow;
  timeMs: number;
  hasDivider?: boolean;
}

export function ExploreRowItem({ row, timeMs, hasDivider }: ExploreRowItemProps): ReactNode {
  const { formatProximity } = useFormat();
  const { distanceM } = row;
  if (row.kind === 'resource') {
    return (
      <ResourceListItem
        resource={row.resource}
        timeMs={timeMs}
        distanceM={distanceM}
        hasDivider={hasDivider}
      />
    );
  }
  const { type, title, detail, dateText, onPress } = row.listing;
  return (
    <PlaceRow
      {...TYPE_STYLES[type]}
      title={title}
      detail={detail}
      trailingText={distanceM === null ? undefined : formatProximity(distanceM)}
      hasDivider={hasDivider}
      onPress={onPress}
    >
      <AppText variant="secondaryStrong" color="accent">
        {dateText}
      </AppText>
    </PlaceRow>
  );
}
