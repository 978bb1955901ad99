import type { Coordinate } from '@vieiro/common/geo/coordinates';

export function formatCoordinates({ lat, lng }: Coordinate): string {
  const latitude = `${Math.abs(lat).toFixed(5)}\u00A0${lat < 0 ? 'S' : 'N'}`;
  return `${latitude}, ${Math.abs(lng).toFixed(5)}\u00A0${lng < 0 ? 'W' : 'E'}`;
}
