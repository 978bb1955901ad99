/** Web Mercator. World coordinates are pixels at zoom 0; each zoom level doubles them. */
import { EARTH_RADIUS_M, toRadians, type Coordinate } from './coordinates';
import type { Point } from './plane';

export const WORLD_SIZE = 256;

export function projectCoordinate({ lat, lng }: Coordinate): Point {
  return {
    x: WORLD_SIZE * (0.5 + lng / 360),
    y: WORLD_SIZE * (0.5 - Math.atanh(Math.sin(toRadians(lat))) / (2 * Math.PI)),
  };
}

export function unprojectPoint({ x, y }: Point): Coordinate {
  const latRadians = Math.atan(Math.sinh(2 * Math.PI * (0.5 - y / WORLD_SIZE)));
  return { lat: (latRadians * 180) / Math.PI, lng: (x / WORLD_SIZE - 0.5) * 360 };
}

export function computeMetersPerPixel(lat: number, zoom: number): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(lat))) / (WORLD_SIZE * 2 ** zoom);
}
