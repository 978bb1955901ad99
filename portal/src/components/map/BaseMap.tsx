import 'leaflet/dist/leaflet.css';
import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { decodeOutline, GALICIA_CORNERS } from '@vieiro/common/geo/outline';
import { PALETTES } from '@vieiro/common/tokens';
import clsx from 'clsx';
import { latLngBounds } from 'leaflet';
import { memo, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AttributionControl,
  MapContainer,
  Pane,
  Polygon,
  Polyline,
  ScaleControl,
  useMap,
  ZoomControl,
} from 'react-leaflet';
import { useColorScheme } from '../../hooks/useColorScheme';
import styles from './BaseMap.module.css';

const LAND = decodeOutline('land').map((ring) => [ring]);
const MUNICIPAL_BORDERS = decodeOutline('municipalBorders');
const REGIONAL_BORDER = decodeOutline('regionalBorder');
const CREDITS = '© IGN · © <a href="https://www.openstreetmap.org/copyright">OpenStreetMap</a>';
const FIT_OPTIONS = { padding: [48, 48] as [number, number], maxZoom: 14, animate: false };
/** Below Leaflet's overlay pane, whose z-index is 400. */
const OUTLINE_PANE_STYLE = { zIndex: 300 };

const Outline = memo(function Outline(): ReactNode {
  const colors = PALETTES[useColorScheme()];
  const landStyle = { stroke: false, fillColor: colors.land, fillOpacity: 1 };
  const regionStyle = { color: colors.textMuted, weight: 1, opacity: 0.5, dashArray: '4 4' };
  return (
    <Pane name="outline" style={OUTLINE_PANE_STYLE}>
      <Polygon positions={LAND} pathOptions={landStyle} interactive={false} attribution={CREDITS} />
      <Polyline
        positions={MUNICIPAL_BORDERS}
        pathOptions={{ color: colors.border, weight: 0.8 }}
        interactive={false}
      />
      <Polyline positions={REGIONAL_BORDER} pathOptions={regionStyle} interactive={false} />
    </Pane>
  );
});

/** Fits the map again when the bounding box of `points` or the size of the map changes. */
function FitBounds({ points }: { points: Coordinate[] }): null {
  const map = useMap();
  const bounds = latLngBounds(points);
  const { lat: south, lng: west } = bounds.getSouthWest();
  const { lat: north, lng: east } = bounds.getNorthEast();
  useEffect(() => {
    const fitBounds = (): void => {
      map.fitBounds(latLngBounds([south, west], [north, east]), FIT_OPTIONS);
    };
    fitBounds();
    map.on('resize', fitBounds);
    return () => void map.off('resize', fitBounds);
  }, [map, south, west, north, east]);
  return null;
}

interface BaseMapProps {
  /** The map's text alternative. */
  label: string;
  /** The points to keep in view. Without any, the map shows Galicia. */
  fitPoints?: Coordinate[];
  className?: string;
  children?: ReactNode;
}

/** A Leaflet map of the coast and borders that ship with the portal. It requests no tiles. */
export function BaseMap({ label, fitPoints = [], className, children }: BaseMapProps): ReactNode {
  const { t } = useTranslation();
  return (
    <div className={clsx(styles.frame, className)} role="group" aria-label={label}>
      <MapContainer
        className={styles.map}
        bounds={latLngBounds(GALICIA_CORNERS)}
        minZoom={4}
        maxZoom={17}
        zoomSnap={0.25}
        keyboardPanDelta={40}
        zoomControl={false}
        attributionControl={false}
      >
        <Outline />
        <FitBounds points={fitPoints.length > 0 ? fitPoints : GALICIA_CORNERS} />
        <ZoomControl
          position="topright"
          zoomInTitle={t('map.zoomIn')}
          zoomOutTitle={t('map.zoomOut')}
        />
        <ScaleControl imperial={false} />
        <AttributionControl prefix={false} />
        {children}
      </MapContainer>
    </div>
  );
}
