import { decodeGeometry, type Coordinate } from './coordinates';
import encodedOutline from './outline.generated.json';

/**
 * - `galicia`: the rings of Galicia's mainland and islands.
 * - `land`: overlapping rings of Spain and Portugal; fill them with the nonzero rule, unstroked.
 * - `municipalBorders`: open lines between Galician municipalities.
 */
export type OutlineLayer = keyof typeof encodedOutline;

export const SANTIAGO_CATHEDRAL: Coordinate = { lat: 42.8806, lng: -8.5446 };

/** The south-west and north-east corners of Galicia's bounding box. */
export const GALICIA_CORNERS: Coordinate[] = [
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
    name: 'Natural Earth',
    credit: 'Made with Natural Earth (world-atlas)',
    licence: 'Public domain',
    url: 'https://www.naturalearthdata.com',
  },
] as const;

/** Decodes on every call; callers keep the result. */
export function decodeOutline(layer: OutlineLayer): Coordinate[][] {
  return encodedOutline[layer].map(decodeGeometry);
}
