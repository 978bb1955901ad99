import type { Size } from '@vieiro/common/geo/plane';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useViewSize } from '../common/useViewSize';
import type { MapProps } from '../../native/mapProps';
import { useTheme } from '../../styles/theme';
import { NO_INSETS, OVERSCAN_PX } from '../../utils/map/camera';
import { computeExpandedCamera, type ClusterSymbol } from '../../utils/map/clusters';
import { createFrame, projectOntoFrame } from '../../utils/map/frame';
import { buildLineGroups } from '../../utils/map/paths';
import { placeSymbols, placeTownsInScene } from '../../utils/map/scene';
import { BaseLayer } from './BaseLayer';
import { LocationDot } from './LocationDot';
import { MapBackground } from './MapBackground';
import { MapGestures } from './MapGestures';
import { ScaleBar } from './ScaleBar';
import { SymbolLayer } from './SymbolLayer';
import { TownLayer } from './TownLayer';
import { useMapCamera } from './useMapCamera';
import { usePinIndex } from './usePinIndex';

/** Keeps the stroke around the sea's clipped edge out of view. */
const STATIC_OVERSCAN_PX = 2;

/** The map that needs no network. It fills its parent. */
export function OfflineMap(props: MapProps) {
  const { colors } = useTheme();
  const [size, handleLayout] = useViewSize();
  return (
    <View
      testID="offline-map"
      onLayout={handleLayout}
      style={[styles.container, { backgroundColor: colors.land }]}
    >
      {size && <MapViewport {...props} size={size} />}
    </View>
  );
}

function MapViewport(props: MapProps & { size: Size }) {
  const { size, focusPoints, lines, towns, position, marker, isInteractive = true } = props;
  const { t } = useTranslation('map');
  const { top, bottom, cornerButtonCount } = props.insets ?? NO_INSETS;
  const insets = useMemo(
    () => ({ top, bottom, cornerButtonCount }),
    [top, bottom, cornerButtonCount],
  );
  const { camera, controller } = useMapCamera(focusPoints, size, insets);
  const { pinIndex, selectedPin } = usePinIndex(props);

  const overscanPx = isInteractive ? OVERSCAN_PX : STATIC_OVERSCAN_PX;
  const frame = useMemo(() => createFrame(camera, size, overscanPx), [camera, size, overscanPx]);
  const lineGroups = useMemo(() => buildLineGroups(lines ?? [], frame), [lines, frame]);
  const symbols = useMemo(
    () => placeSymbols(pinIndex, frame, selectedPin),
    [pinIndex, frame, selectedPin],
  );
  const placedTowns = useMemo(
    () => placeTownsInScene(towns ?? [], frame, { lineGroups, symbols, insets, position }),
    [towns, frame, lineGroups, symbols, insets, position],
  );
  const expandCluster = useCallback(
    (cluster: ClusterSymbol) => controller.animateTo(computeExpandedCamera(cluster, camera.zoom)),
    [controller, camera.zoom],
  );

  const { translateX, translateY, scale } = controller;
  const content = (
    <>
      <MapBackground
        accessibilityLabel={props.accessibilityLabel}
        onPress={props.onPressBackground}
        onZoom={isInteractive ? (levelChange) => controller.animateZoomBy(levelChange) : undefined}
      />
      <Animated.View
        testID="map-layer"
        style={[
          styles.layer,
          { left: -overscanPx, top: -overscanPx, width: frame.width, height: frame.height },
          { transform: [{ translateX }, { translateY }, { scale }] },
        ]}
      >
        <View aria-hidden style={styles.untouchable}>
          <Svg width={frame.width} height={frame.height}>
            <BaseLayer frame={frame} lineGroups={lineGroups} />
            <TownLayer towns={placedTowns} />
          </Svg>
        </View>
        <SymbolLayer
          symbols={symbols}
          onPressPin={props.onPressPin}
          onPressCluster={isInteractive ? expandCluster : undefined}
        />
        {marker && <LocationDot kind="marker" point={projectOntoFrame(marker, frame)} />}
        {position && (
          <LocationDot
            kind="position"
            point={projectOntoFrame(position, frame)}
            accessibilityLabel={t('position')}
          />
        )}
      </Animated.View>
      <ScaleBar camera={camera} scale={scale} bottomInset={bottom} />
    </>
  );
  return isInteractive ? <MapGestures controller={controller}>{content}</MapGestures> : content;
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  layer: { position: 'absolute', pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
});
