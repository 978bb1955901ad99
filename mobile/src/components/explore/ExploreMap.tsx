import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { GALICIA_CORNERS } from '@vieiro/common/geo/outline';
import { SPACING } from '@vieiro/common/tokens';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { usePositionFocus } from '../../hooks/device/usePositionFocus';
import type { ExploreResults } from '../../hooks/explore/useExplore';
import { useAllRouteLayers, useResourcePoints } from '../../hooks/explore/useExploreMap';
import type { MapInsets, MapPin } from '../../native/mapProps';
import { FLOATING_SHADOW } from '../../styles/theme';
import { getListingRowId, type ExploreRow } from '../../utils/explore/rows';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { GuideMap } from '../map/GuideMap';
import { PositionRequestNotice } from '../map/PositionRequestNotice';
import { buildResourcePin, TYPE_STYLES } from '../resource/resourceStyle';
import { PinPreview } from './PinPreview';

const NEAREST_FRAMED_COUNT = 8;
const MAP_INSETS: MapInsets = { top: 0, bottom: 0, cornerButtonCount: 1 };

interface ExploreMapProps {
  results: ExploreResults;
  origin: Coordinate | null;
  /** The camera frames the results again when this changes, and stays put otherwise. */
  resetKey: string;
  onShowList: () => void;
}

function listFramedPoints(
  pins: MapPin[],
  rows: ExploreRow[],
  origin: Coordinate | null,
): Coordinate[] {
  const nearestPoints = rows
    .slice(0, NEAREST_FRAMED_COUNT)
    .map((row) => (row.kind === 'resource' ? row.resource : row.listing));
  const points = origin ? [origin, ...nearestPoints] : pins;
  return points.map(({ lat, lng }) => ({ lat, lng }));
}

export function ExploreMap({ results, origin, resetKey, onShowList }: ExploreMapProps): ReactNode {
  const { t } = useTranslation(['explore', 'resource', 'guide']);
  const { filter, listings, rows, query } = results;
  const layers = useAllRouteLayers();
  const pointsQuery = useResourcePoints(filter);
  const points = pointsQuery.data;
  // Thousands of pins are unnamed, so each category is translated once.
  const categoryNames = useMemo(() => t('resource:category', { returnObjects: true }), [t]);
  const pins = useMemo(
    () => [
      ...(points ?? []).map((point) =>
        buildResourcePin(point, point.name || categoryNames[point.category]),
      ),
      // An offer would lie exactly on its business's pin, whose page shows it.
      ...listings
        .filter(({ resourceId }) => !resourceId || !points?.some(({ id }) => id === resourceId))
        .map((listing): MapPin => {
          const { type, title, lat, lng } = listing;
          return { id: getListingRowId(listing), label: title, lat, lng, ...TYPE_STYLES[type] };
        }),
    ],
    [categoryNames, listings, points],
  );

  const [selectedPinId, setSelectedPinId] = useState<string | null>(null);
  const [frame, setFrame] = useState({ resetKey: '', points: GALICIA_CORNERS as Coordinate[] });
  const isSettled = !query.isFetching && !pointsQuery.isFetching;
  if (frame.resetKey !== resetKey && isSettled && rows && pins.length > 0) {
    setFrame({ resetKey, points: listFramedPoints(pins, rows, origin) });
    setSelectedPinId(null);
  }
  const { position, focusPoints, isRequested, showPosition, cancelRequest } = usePositionFocus(
    frame.points,
  );

  const selectedPin = useMemo(
    () => pins.find(({ id }) => id === selectedPinId),
    [pins, selectedPinId],
  );

  function selectPin(pinId: string | null): void {
    Keyboard.dismiss();
    setSelectedPinId(pinId);
  }

  return (
    <View style={styles.container}>
      <GuideMap
        {...layers}
        pins={pins}
        focusPoints={focusPoints}
        insets={MAP_INSETS}
        position={position.fix}
        selectedPinId={selectedPin?.id}
        onPressPin={selectPin}
        onPressBackground={() => selectPin(null)}
        accessibilityLabel={t('mapLabel')}
      />
      <View style={styles.controls}>
        {isRequested && <PositionRequestNotice position={position} cancelRequest={cancelRequest} />}
        {selectedPin ? (
          <PinPreview
            pin={selectedPin}
            listings={listings}
            position={position.fix}
            onClose={() => selectPin(null)}
          />
        ) : (
          <View style={styles.buttons}>
            <Button
              Icon={List}
              label={t('showList')}
              onPress={onShowList}
              style={styles.listButton}
            />
            <IconButton
              variant="floating"
              Icon={LocateFixed}
              label={t('guide:map.showPosition')}
              onPress={showPosition}
              style={styles.positionButton}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  controls: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  buttons: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  listButton: { boxShadow: FLOATING_SHADOW },
  positionButton: { position: 'absolute', right: 0 },
});
