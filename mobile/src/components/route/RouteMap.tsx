import { SPACING } from '@vieiro/common/tokens';
import type { WalkDay } from '@vieiro/common/walk/days';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePositionFocus } from '../../hooks/device/usePositionFocus';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import type { MapInsets, MapProps } from '../../native/mapProps';
import { useTheme } from '../../styles/theme';
import { buildDayMapLayers } from '../../utils/routeMapLayers';
import { IconButton } from '../common/IconButton';
import { GuideMap } from '../map/GuideMap';
import { PositionRequestNotice } from '../map/PositionRequestNotice';

interface RouteMapProps extends Pick<MapProps, 'pins' | 'selectedPinId' | 'onPressPin' | 'marker'> {
  walk: LoadedWalk;
  /** The day to frame, instead of the whole walk. */
  day?: WalkDay;
  name: string;
  insets: MapInsets;
  onExpand?: () => void;
}

export function RouteMap({
  walk,
  day,
  name,
  insets,
  onExpand,
  ...mapProps
}: RouteMapProps): ReactNode {
  const { t } = useTranslation('guide');
  const { scheme } = useTheme();
  const layers = useMemo(
    () => buildDayMapLayers(walk, day ? [day] : walk.days, scheme),
    [day, scheme, walk],
  );
  // A theme change builds new layers, and new focus points would reset the camera.
  const [frame, setFrame] = useState({ walk, day, points: layers.focusPoints });
  if (frame.walk !== walk || frame.day !== day) setFrame({ walk, day, points: layers.focusPoints });
  const { position, focusPoints, isRequested, showPosition, cancelRequest } = usePositionFocus(
    frame.points,
  );
  return (
    <View style={styles.container}>
      <GuideMap
        {...layers}
        {...mapProps}
        focusPoints={focusPoints}
        position={position.fix}
        insets={{ ...insets, cornerButtonCount: onExpand ? 2 : 1 }}
        accessibilityLabel={t('map.label', { name })}
      />
      <View style={[styles.controls, { bottom: insets.bottom + SPACING.md }]}>
        {isRequested && <PositionRequestNotice position={position} cancelRequest={cancelRequest} />}
        <View style={styles.buttons}>
          {onExpand && (
            <IconButton
              variant="floating"
              Icon={Maximize2}
              label={t('map.expand')}
              onPress={onExpand}
            />
          )}
          <IconButton
            variant="floating"
            Icon={LocateFixed}
            label={t('map.showPosition')}
            onPress={showPosition}
          />
        </View>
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
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  buttons: { alignSelf: 'flex-end', flexDirection: 'row', gap: SPACING.sm },
});
