import { memo, useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import { LINE_WIDTH, MUTED_LINE_OPACITY } from '../../../components/map/mapStyle';
import type { MapLine } from '../../mapProps';
import { toLatLng } from './ViewMarker';

const DASH_PATTERN_PT = [9, 5];
const MUTED_ALPHA_HEX = Math.round(MUTED_LINE_OPACITY * 255).toString(16);

interface RouteLineProps {
  line: MapLine;
  metersPerPixel: number;
}

export const RouteLine = memo(function RouteLine({ line, metersPerPixel }: RouteLineProps) {
  const { points, color, isDashed, isMuted } = line;
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  // Google's dash lengths are metres on iOS and device pixels on Android.
  const dashScale = Platform.OS === 'ios' ? metersPerPixel : PixelRatio.get();
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={isMuted ? color + MUTED_ALPHA_HEX : color}
      strokeWidth={isMuted ? LINE_WIDTH.muted : LINE_WIDTH.normal}
      lineCap={isDashed ? 'butt' : 'round'}
      lineDashPattern={isDashed ? DASH_PATTERN_PT.map((length) => length * dashScale) : undefined}
      zIndex={isMuted ? 0 : 1}
    />
  );
});
