import type { ReactNode } from 'react';
import { useFormat } from '../../hooks/format/useFormat';
import type { ExploreRow } from '../../utils/explore/rows';
import { ResourceListItem } from '../resource/ResourceListItem';
import { ListingRow } from './ListingRow';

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
  const trailingText = distanceM === null ? undefined : formatProximity(distanceM);
  return <ListingRow listing={row.listing} trailingText={trailingText} hasDivider={hasDivider} />;
}
