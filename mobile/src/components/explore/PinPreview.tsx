import { computeDistanceM, type Coordinate } from '@vieiro/common/geo/coordinates';
import { SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useResource } from '../../hooks/useResources';
import type { MapPin } from '../../native/mapProps';
import { FLOATING_SHADOW } from '../../styles/theme';
import type { ExploreListing } from '../../utils/explore/listing';
import { getListingRowId } from '../../utils/explore/rows';
import { Card } from '../common/Card';
import { ResourceListItem } from '../resource/ResourceListItem';
import { ExploreRowItem } from './ExploreRowItem';

interface ResourcePreviewProps {
  resourceId: string;
  timeMs: number;
  distanceM: number | null;
}

function ResourcePreview({ resourceId, ...itemProps }: ResourcePreviewProps): ReactNode {
  const resource = useResource(resourceId).data;
  return resource && <ResourceListItem resource={resource} hasDivider={false} {...itemProps} />;
}

interface PinPreviewProps {
  pin: MapPin;
  listings: ExploreListing[];
  position: Coordinate | null;
}

/** The list row of the selected pin, as a card over the map. */
export function PinPreview({ pin, listings, position }: PinPreviewProps): ReactNode {
  const timeMs = useCurrentTime();
  const distanceM = position && computeDistanceM(position, pin);
  const listing = listings.find((candidate) => getListingRowId(candidate) === pin.id);
  return (
    <Card testID="pin-preview" aria-live="polite" style={styles.card}>
      {listing ? (
        <ExploreRowItem
          row={{ kind: 'listing', id: pin.id, distanceM, listing }}
          timeMs={timeMs}
          hasDivider={false}
        />
      ) : (
        <ResourcePreview resourceId={pin.id} timeMs={timeMs} distanceM={distanceM} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 66,
    paddingVertical: 0,
    paddingHorizontal: SPACING.md,
    boxShadow: FLOATING_SHADOW,
  },
});
