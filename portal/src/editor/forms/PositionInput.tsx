import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { GALICIA_CORNERS } from '@vieiro/common/geo/outline';
import {
  divIcon,
  latLngBounds,
  type Map as LeafletMap,
  type Marker as LeafletMarker,
} from 'leaflet';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Marker, useMapEvents } from 'react-leaflet';
import { BaseMap } from '../../components/map/BaseMap';
import { NumberInput } from './fields';
import { parseNumber } from './formValues';
import { GuideLayer } from './GuideLayer';
import styles from './PositionInput.module.css';

type PositionValues = { lat: string; lng: string };

const COORDINATE_DECIMALS = 5;
const MAPPED_BOUNDS = latLngBounds(GALICIA_CORNERS).pad(0.25);
const PIN_ICON = divIcon({ className: styles.pin, iconSize: [26, 26] });

/** Returns null for incomplete text, so that the map does not chase each typed digit. */
function parsePosition(latText: string, lngText: string): Coordinate | null {
  const [lat, lng] = [parseNumber(latText), parseNumber(lngText)];
  return lat && lng && MAPPED_BOUNDS.contains([lat, lng]) ? { lat, lng } : null;
}

export function PositionInput(): ReactNode {
  const { setValue, clearErrors } = useFormContext<PositionValues>();
  const position = parsePosition(
    ...useWatch<PositionValues, ['lat', 'lng']>({ name: ['lat', 'lng'] }),
  );
  const [fitPoints] = useState(position ? [position] : []);

  function selectPosition({ lat, lng }: Coordinate): void {
    setValue('lat', lat.toFixed(COORDINATE_DECIMALS));
    setValue('lng', lng.toFixed(COORDINATE_DECIMALS));
    clearErrors(['lat', 'lng']);
  }

  return (
    <>
      <BaseMap label="Map for choosing the position" fitPoints={fitPoints} className={styles.map}>
        <GuideLayer />
        <PositionPin position={position} onSelect={selectPosition} />
      </BaseMap>
      <p className="muted small">
        Click the map, drag the pin, or type the coordinates. By keyboard, move the map with the
        arrow keys and press Enter.
      </p>
      <div className="columns">
        <NumberInput name="lat" isRequired placeholder="42.88060" />
        {/* A phone's decimal keypad has no minus sign. */}
        <NumberInput name="lng" isRequired placeholder="-8.54460" inputMode="text" />
      </div>
    </>
  );
}

interface PositionPinProps {
  position: Coordinate | null;
  onSelect: (position: Coordinate) => void;
}

function PositionPin({ position, onSelect }: PositionPinProps): ReactNode {
  const map: LeafletMap = useMapEvents({
    click: ({ latlng }) => onSelect(latlng),
    keydown: ({ originalEvent: { key, target } }) => {
      if (key === 'Enter' && target === map.getContainer()) onSelect(map.getCenter());
    },
  });
  const { lat, lng } = position ?? {};
  useEffect(() => {
    if (lat && lng) map.panInside([lat, lng], { padding: [40, 40], animate: false });
  }, [map, lat, lng]);
  return (
    position && (
      <Marker
        position={position}
        icon={PIN_ICON}
        draggable
        keyboard={false}
        eventHandlers={{
          dragend: (event) => onSelect((event.target as LeafletMarker).getLatLng()),
        }}
      />
    )
  );
}
