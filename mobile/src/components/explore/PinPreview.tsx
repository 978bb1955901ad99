import { computeDistanceM, type Coordinate } from '@vieiro/common/geo/coordinates';
import { SPACING } from '@vieiro/common/tokens';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useCurrentTime } from '../../hooks/device/useCurrentTime';
import { useResource } from '../../hooks/explore/useResources';
import type { MapPin } from '../../native/mapProps';
import { FLOATING_SHADOW } from '../../styles/theme';
import type { ExploreListing } from '../../utils/explore/listing';
import { getListingRowId } from '../../utils/explore/rows';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ResourceListItem } from '../resource/ResourceListItem';
import { ExploreRowItem } from './ExploreRowItem';

/** With large text the row scrolls, so that some of the map stays in view. */
const MAX_PREVIEW_HEIGHT = 160;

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
  onClose: () => void;
}

/** The list row of the selected pin, as a card over the map. */
export function PinPreview({ pin, listings, position, onClose }: PinPreviewProps): ReactNode {
  const { t } = useTranslation();
  const timeMs = useCurrentTime();
  const distanceM = position && computeDistanceM(position, pin);
  const listing = listings.find((candidate) => getListingRowId(candidate) === pin.id);
  return (
    <Card testID="pin-preview" aria-live="polite" style={styles.card}>
      <ScrollView style={styles.row}>
        {listing ? (
          <ExploreRowItem
            row={{ kind: 'listing', id: pin.id, distanceM, listing }}
            timeMs={timeMs}
            hasDivider={false}
          />
        ) : (
          <ResourcePreview resourceId={pin.id} timeMs={timeMs} distanceM={distanceM} />
        )}
      </ScrollView>
      <IconButton Icon={X} color="textMuted" label={t('actions.close')} onPress={onClose} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 66,
    paddingVertical: 0,
    paddingLeft: SPACING.md,
    paddingRight: 0,
    flexDirection: 'row',
    alignItems: 'center',
    boxShadow: FLOATING_SHADOW,
  },
  row: { flex: 1, maxHeight: MAX_PREVIEW_HEIGHT },
});
