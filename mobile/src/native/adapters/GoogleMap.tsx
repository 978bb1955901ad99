import {
  computeMetersPerPixel,
  projectCoordinate,
  unprojectPoint,
  WORLD_SIZE,
} from '@vieiro/common/geo/mercator';
import type { Size } from '@vieiro/common/geo/plane';
import { MIN_TOUCH_SIZE } from '@vieiro/common/tokens';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import { LocationDot } from '../../components/map/LocationDot';
import { SymbolBadge } from '../../components/map/SymbolBadge';
import { usePinIndex } from '../../components/map/usePinIndex';
import { useSymbolLabel } from '../../components/map/useSymbolLabel';
import { useViewSize } from '../../components/common/useViewSize';
import { useTheme } from '../../styles/theme';
import {
  computeWorldRect,
  fitCamera,
  MAX_ZOOM,
  NO_INSETS,
  OVERSCAN_PX,
  type Camera,
} from '../../utils/map/camera';
import { computeExpandedCamera, type MapSymbol } from '../../utils/map/clusters';
import type { MapProps } from '../mapProps';
import { GOOGLE_MAP_STYLES } from './googleMap/mapStyles';
import { RouteLine } from './googleMap/RouteLine';
import { toLatLng, ViewMarker } from './googleMap/ViewMarker';

/** iOS builds every dash of a line, so dashes stop getting shorter above this zoom. */
const MAX_DASH_ZOOM = 15;
const Z_INDEX = { town: 2, symbol: 3, selectedPin: 4, location: 5 };

function toGoogleCamera(camera: Camera) {
  return { center: toLatLng(unprojectPoint(camera)), zoom: camera.zoom, heading: 0, pitch: 0 };
}

function convertRegionToCamera(
  { latitude, longitude, longitudeDelta }: Region,
  size: Size,
): Camera {
  const zoom = Math.log2((size.width / WORLD_SIZE) * (360 / longitudeDelta));
  return { ...projectCoordinate({ lat: latitude, lng: longitude }), zoom };
}

/** The online map. It fills its parent; mount it only in a build that has a Google Maps key. */
export function GoogleMap(props: MapProps) {
  const [size, handleLayout] = useViewSize();
  return (
    <View onLayout={handleLayout} style={styles.fill}>
      {size && <GoogleViewport {...props} size={size} />}
    </View>
  );
}

function GoogleViewport(props: MapProps & { size: Size }) {
  const { size, focusPoints, position, marker, insets = NO_INSETS, isInteractive = true } = props;
  const { t } = useTranslation('map');
  const { colors, scheme } = useTheme();
  const getSymbolLabel = useSymbolLabel();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  // Google centres its camera in the area that mapPadding leaves.
  const { top, bottom, cornerButtonCount } = insets;
  const fitted = useMemo(() => {
    const paddedSize = { width: size.width, height: size.height - top - bottom };
    return fitCamera(focusPoints, paddedSize, { ...NO_INSETS, cornerButtonCount });
  }, [focusPoints, size, top, bottom, cornerButtonCount]);
  const fittedGoogleCamera = toGoogleCamera(fitted);
  const moveToFocus = useEffectEvent(() => mapRef.current?.setCamera(fittedGoogleCamera));
  useEffect(() => {
    if (isReady) moveToFocus();
  }, [isReady, focusPoints]);

  const [camera, setCamera] = useState(fitted);
  const { pinIndex, selectedPin } = usePinIndex(props);
  const symbols = useMemo(
    () =>
      pinIndex.listSymbols(computeWorldRect(camera, size, OVERSCAN_PX), camera.zoom, selectedPin),
    [pinIndex, camera, size, selectedPin],
  );
  const dashZoom = Math.min(MAX_DASH_ZOOM, Math.round(camera.zoom));
  const metersPerPixel = computeMetersPerPixel(unprojectPoint(fitted).lat, dashZoom);

  function handleSymbolPress(symbol: MapSymbol): void {
    if (symbol.kind === 'pin') props.onPressPin?.(symbol.pin.id);
    else if (isInteractive)
      mapRef.current?.animateCamera(toGoogleCamera(computeExpandedCamera(symbol, camera.zoom)));
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={styles.fill}
      accessibilityLabel={props.accessibilityLabel}
      pointerEvents={isInteractive || props.onPressPin || props.onPressBackground ? 'auto' : 'none'}
      customMapStyle={GOOGLE_MAP_STYLES[scheme]}
      userInterfaceStyle={scheme}
      initialCamera={fittedGoogleCamera}
      mapPadding={isReady ? { top, bottom, left: 0, right: 0 } : undefined}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => setCamera(convertRegionToCamera(region, size))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') props.onPressBackground?.();
      }}
    >
      {props.lines?.map((line) => (
        // Android keeps a polyline's dash pattern when the prop is removed.
        <RouteLine
          key={`${line.id}-${line.isDashed}`}
          line={line}
          metersPerPixel={metersPerPixel}
        />
      ))}
      {props.towns
        ?.filter(({ ringColor }) => ringColor)
        .map((town, index) => (
          <ViewMarker
            key={`town-${index}-${town.ringColor}`}
            coordinate={town}
            title={town.name}
            zIndex={Z_INDEX.town}
          >
            <View
              style={[
                styles.ring,
                { borderColor: town.ringColor, backgroundColor: colors.surface },
              ]}
            />
          </ViewMarker>
        ))}
      {symbols.map((symbol) => {
        const isSelected = symbol.kind === 'pin' && symbol.pin === selectedPin;
        const label = getSymbolLabel(symbol);
        const leadingPinId = symbol.kind === 'cluster' && symbol.leadingPin?.id;
        return (
          <ViewMarker
            key={`${symbol.key}-${label}-${leadingPinId}-${isSelected}-${scheme}`}
            coordinate={symbol}
            accessibilityLabel={label}
            zIndex={isSelected ? Z_INDEX.selectedPin : Z_INDEX.symbol}
            onPress={() => handleSymbolPress(symbol)}
          >
            <View collapsable={false} style={styles.target}>
              <SymbolBadge symbol={symbol} isSelected={isSelected} />
            </View>
          </ViewMarker>
        );
      })}
      {marker && (
        <ViewMarker key={`marker-${scheme}`} coordinate={marker} zIndex={Z_INDEX.location}>
          <LocationDot kind="marker" />
        </ViewMarker>
      )}
      {position && (
        <ViewMarker
          coordinate={position}
          accessibilityLabel={t('position')}
          zIndex={Z_INDEX.location}
        >
          <LocationDot kind="position" />
        </ViewMarker>
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  ring: { width: 13, height: 13, borderRadius: 6.5, borderWidth: 2.5 },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
