import polyline from '@mapbox/polyline';

export interface Coordinate {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;

export const METERS_PER_DEGREE = toRadians(EARTH_RADIUS_M);

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** The direction from the Earth's centre, for ordering by distance without trigonometry. */
export function toUnitVector({ lat, lng }: Coordinate): [x: number, y: number, z: number] {
  const radius = Math.cos(toRadians(lat));
  return [
    radius * Math.cos(toRadians(lng)),
    radius * Math.sin(toRadians(lng)),
    Math.sin(toRadians(lat)),
  ];
}

/** Returns two opposite corners of the area that extends `radiusDegrees` from `center`. */
export function listCornersAround(center: Coordinate, radiusDegrees: number): Coordinate[] {
  return [-radiusDegrees, radiusDegrees].map((offset) => ({
    lat: center.lat + offset,
    lng: center.lng + offset,
  }));
}

export function decodeGeometry(geometry: string): Coordinate[] {
  return polyline.decode(geometry).map(([lat, lng]) => ({ lat, lng }));
}

export function encodeGeometry(points: Coordinate[]): string {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}
