import { useIsFocused } from '@react-navigation/native';
import { computeDistanceM, type Coordinate } from '@vieiro/common/geo/coordinates';
import { SPACING } from '@vieiro/common/tokens';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentTime } from '../../hooks/device/useCurrentTime';
import { useHasLargeText } from '../../hooks/device/useHasLargeText';
import { useResource } from '../../hooks/explore/useResources';
import type { MapPin } from '../../native/mapProps';
import { defineStyles, FLOATING_SHADOW } from '../../styles/theme';
import type { ExploreListing } from '../../utils/explore/listing';
import { getListingRowId } from '../../utils/explore/rows';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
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
  onClose: () => void;
}

function PinRow({ pin, listings, position }: Omit<PinPreviewProps, 'onClose'>): ReactNode {
  const timeMs = useCurrentTime();
  const distanceM = position && computeDistanceM(position, pin);
  const listing = listings.find((candidate) => getListingRowId(candidate) === pin.id);
  if (!listing)
    return <ResourcePreview resourceId={pin.id} timeMs={timeMs} distanceM={distanceM} />;
  return (
    <ExploreRowItem
      row={{ kind: 'listing', id: pin.id, distanceM, listing }}
      timeMs={timeMs}
      hasDivider={false}
    />
  );
}

/** The list row of the selected pin, as a card over the map or, with large text, in a sheet. */
export function PinPreview({ onClose, ...rowProps }: PinPreviewProps): ReactNode {
  const { t } = useTranslation(['common', 'explore']);
  const styles = useStyles();
  const isFocused = useIsFocused();
  const hasLargeText = useHasLargeText();
  if (hasLargeText) {
    // A visible sheet would cover the page that its row opens.
    return (
      <Sheet title={t('explore:selectedPin')} isVisible={isFocused} onClose={onClose}>
        <Card testID="pin-preview" style={styles.sheetCard}>
          <PinRow {...rowProps} />
        </Card>
      </Sheet>
    );
  }
  return (
    <Card testID="pin-preview" aria-live="polite" style={styles.card}>
      <View style={styles.row}>
        <PinRow {...rowProps} />
      </View>
      <IconButton Icon={X} color="textMuted" label={t('actions.close')} onPress={onClose} />
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  card: {
    minHeight: 66,
    // Covers the map's scale bar, which lies lower than the controls.
    marginBottom: -SPACING.sm,
    marginHorizontal: -SPACING.sm,
    paddingVertical: 0,
    paddingLeft: SPACING.md,
    paddingRight: 0,
    flexDirection: 'row',
    alignItems: 'center',
    // In the dark scheme the surface has almost the colour of the land.
    borderColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
  },
  sheetCard: { paddingVertical: 0 },
  row: { flex: 1 },
}));
