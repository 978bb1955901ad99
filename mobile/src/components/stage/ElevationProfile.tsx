import { buildProfileGeometry, sampleElevation } from '@vieiro/common/geo/elevationProfile';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { useViewSize } from '../common/useViewSize';
import { useTheme } from '../../styles/theme';
import { LocationDot } from '../map/LocationDot';
import { ProfileAxis } from './ProfileAxis';
import { ProfileScrubber } from './ProfileScrubber';

export interface ElevationProfileProps {
  /** Evenly spaced from km 0 to `lengthKm`. With fewer than two, nothing is rendered. */
  elevationsM: number[];
  lengthKm: number;
  color: string;
  /** Height of the plot, without the axis. */
  height?: number;
  positionKm?: number | null;
  selectedKm?: number | null;
  /** Enables scrubbing. Receives null when the user clears the selection. */
  onSelectKm?: (km: number | null) => void;
  showAxis?: boolean;
  accessibilityLabel: string;
}

const DEFAULT_HEIGHT = 88;
const MAX_SPARKLINE_HEIGHT = 36;
const SPARKLINE_STYLE = { strokeWidth: 1.5, topPadding: 2 };
/** The top padding keeps a location dot on the summit inside the view. */
const CHART_STYLE = { strokeWidth: 2, topPadding: 10 };
const AREA_OPACITY = 0.17;

/** An elevation chart as wide as its parent. */
export function ElevationProfile(props: ElevationProfileProps) {
  const { elevationsM, lengthKm, color, height = DEFAULT_HEIGHT, accessibilityLabel } = props;
  const { positionKm = null, selectedKm = null, onSelectKm, showAxis = false } = props;
  const { colors } = useTheme();
  const [size, handleLayout] = useViewSize();
  const width = size?.width ?? 0;
  const { strokeWidth, topPadding } = height > MAX_SPARKLINE_HEIGHT ? CHART_STYLE : SPARKLINE_STYLE;
  const geometry = useMemo(
    () =>
      buildProfileGeometry(elevationsM, { left: 0, top: topPadding, right: width, bottom: height }),
    [elevationsM, width, height, topPadding],
  );
  if (!geometry || lengthKm <= 0) return null;

  const selectedPoint = selectedKm === null ? null : geometry.getPointAt(selectedKm / lengthKm);
  const positionPoint = positionKm === null ? null : geometry.getPointAt(positionKm / lengthKm);
  const chart = (
    <View aria-hidden style={styles.chart}>
      <Svg width={width} height={height}>
        <Path d={geometry.areaPath} fill={color} fillOpacity={AREA_OPACITY} />
        <Path
          d={geometry.linePath}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
        {selectedPoint && (
          <Line
            x1={selectedPoint.x}
            x2={selectedPoint.x}
            y1={selectedPoint.y}
            y2={height}
            stroke={colors.text}
          />
        )}
      </Svg>
      {size && positionPoint && <LocationDot kind="position" point={positionPoint} />}
      {size && selectedPoint && <LocationDot kind="marker" point={selectedPoint} />}
      {showAxis && <ProfileAxis lengthKm={lengthKm} width={width} />}
    </View>
  );

  return (
    <View testID="elevation-profile" onLayout={handleLayout} style={styles.container}>
      {onSelectKm ? (
        <ProfileScrubber
          width={width}
          lengthKm={lengthKm}
          selectedKm={selectedKm}
          initialKm={positionKm ?? 0}
          getElevationM={(km) => sampleElevation(elevationsM, km / lengthKm) ?? 0}
          onSelectKm={onSelectKm}
          accessibilityLabel={accessibilityLabel}
        >
          {chart}
        </ProfileScrubber>
      ) : (
        <View accessible role="img" aria-label={accessibilityLabel}>
          {chart}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%' },
  chart: { pointerEvents: 'none' },
});
