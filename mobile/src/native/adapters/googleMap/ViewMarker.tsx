import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { useEffect, useState } from 'react';
import { Marker, type LatLng, type MapMarkerProps } from 'react-native-maps';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const TRACKING_DURATION_MS = 500;

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

type ViewMarkerProps = Omit<MapMarkerProps, 'coordinate'> & { coordinate: Coordinate };

/**
 * A marker centred on `coordinate`. Google Maps rasterises a tracked view on every frame, so
 * tracking stops after the first paint: change the `key` to change the picture.
 */
export function ViewMarker({ coordinate, ...markerProps }: ViewMarkerProps) {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      {...markerProps}
      coordinate={toLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={isTracking}
    />
  );
}
