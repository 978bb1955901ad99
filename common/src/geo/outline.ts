import { decodeGeometry, type Coordinate } from './coordinates';
import encodedOutline from './outline.generated.json';

/**
 * - `galicia`: coarse rings of Galicia's mainland and islands, for a silhouette.
 * - `land`: rings of the Iberian Peninsula and its islands, accurate to a few hundred metres.
 * - `regionalBorder`: Galicia's inland border, as one open line.
 * - `municipalBorders`: open lines between Galician municipalities. They can overshoot the coast.
 */
export type OutlineLayer = keyof typeof encodedOutline;

export const SANTIAGO_CATHEDRAL: Coordinate = { lat: 42.8806, lng: -8.5446 };

/** The south-west and north-east corners of Galicia's bounding box. */
export const GALICIA_CORNERS: [Coordinate, Coordinate] = [
  { lat: 41.8, lng: -9.31 },
  { lat: 43.8, lng: -6.73 },
];

export const OUTLINE_CREDITS = [
  {
    name: 'Instituto Geográfico Nacional',
    credit: 'Líneas límite municipales © Instituto Geográfico Nacional (es-atlas)',
    licence: 'CC BY 4.0',
    url: 'https://www.ign.es',
  },
  {
    name: 'OpenStreetMap',
    credit: 'Coastline © OpenStreetMap contributors (geo-maps)',
    licence: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
] as const;

/** Decodes on every call; callers keep the result. */
export function decodeOutline(layer: OutlineLayer): Coordinate[][] {
  return encodedOutline[layer].map(decodeGeometry);
}

export function isInGaliciaBounds({ lat, lng }: Coordinate): boolean {
  const [southWest, northEast] = GALICIA_CORNERS;
  return (
    lat >= southWest.lat && lat <= northEast.lat && lng >= southWest.lng && lng <= northEast.lng
  );
}
