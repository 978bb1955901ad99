import { useQuery } from '@tanstack/react-query';
import type { Village } from '@vieiro/common/api/types';
import { decodeGeometry, type Coordinate } from '@vieiro/common/geo/coordinates';
import { adaptColor, PALETTES } from '@vieiro/common/tokens';
import { memo, useState, type ReactNode } from 'react';
import { CircleMarker, Polyline, Tooltip, useMap, useMapEvent } from 'react-leaflet';
import { guideQuery, type Guide } from '../../api/contentQueries';
import { useColorScheme } from '../../hooks/useColorScheme';

const MIN_VILLAGE_ZOOM = 12;
/** Below Leaflet's marker pane, so that no label covers the pin. */
const LABEL_PANE = 'shadowPane';

interface StageLine {
  id: string;
  color: string;
  points: Coordinate[];
  villages: Village[];
}

function listStageLines({ routes, stages }: Guide): StageLine[] {
  return stages.map(({ id, routeId, geometry, villages }) => ({
    id,
    color: routes.find((route) => route.id === routeId)!.color,
    points: decodeGeometry(geometry),
    villages,
  }));
}

/** Draws the published tracks and, when zoomed in, their villages: the map has no tiles. */
export const GuideLayer = memo(function GuideLayer(): ReactNode {
  const scheme = useColorScheme();
  const { data: lines = [] } = useQuery({ ...guideQuery, select: listStageLines });
  const map = useMap();
  const [, setBounds] = useState(() => map.getBounds());
  useMapEvent('moveend', () => setBounds(map.getBounds()));

  const villages =
    map.getZoom() < MIN_VILLAGE_ZOOM
      ? []
      : lines
          .flatMap((line) => line.villages)
          .filter((village) => map.getBounds().contains(village));
  const villagesByName = new Map(villages.map((village) => [village.name, village]));
  const dotStyle = {
    color: PALETTES[scheme].text,
    fillColor: PALETTES[scheme].surface,
    fillOpacity: 1,
    weight: 2,
  };
  return (
    <>
      {lines.map(({ id, color, points }) => (
        <Polyline
          key={id}
          positions={points}
          pathOptions={{ color: adaptColor(color, scheme), weight: 3 }}
          interactive={false}
        />
      ))}
      {[...villagesByName].map(([name, village]) => (
        <CircleMarker
          key={name}
          center={village}
          radius={4}
          pathOptions={dotStyle}
          interactive={false}
        >
          <Tooltip pane={LABEL_PANE} permanent direction="top" offset={[0, -8]}>
            {name}
          </Tooltip>
        </CircleMarker>
      ))}
    </>
  );
});
