/**
 * Writes src/geo/outline.generated.json. Borders come from es-atlas. Its coast is too coarse for
 * a stage map, so the land comes from @geo-maps/earth-lands-100m. That package is 117 MB and not a
 * dependency: `npm run generate:outline -w common` installs it with --no-save.
 */
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { GeometryCollection, MultiPolygon, Position } from 'geojson';
import { clipPolygon, type BoundingBox, type Point } from 'lineclip';
import { merge, mesh } from 'topojson-client';
import type * as TopoJson from 'topojson-specification';

import { encodeGeometry, type Coordinate } from '../src/geo/coordinates';
import { findNearestIndex } from '../src/geo/stageTrack';

type SpainAtlas = TopoJson.Topology<{
  municipalities: { type: 'GeometryCollection'; geometries: TopoJson.MultiPolygon[] };
}>;

/** The server draws the diary book's map from its own copy. */
const OUTPUT_URLS = [
  new URL('../src/geo/outline.generated.json', import.meta.url),
  new URL('../../server/vieiro/books/assets/outline.generated.json', import.meta.url),
];
const GALICIAN_MUNICIPALITY_ID = /^(15|27|32|36)/;
const LAND_BOUNDS: BoundingBox = [-11, 36, 0, 47];
const EO_RIVER_MOUTH = { lat: 43.47, lng: -7.05 };
const MINHO_RIVER_MOUTH = { lat: 41.87, lng: -8.87 };

function readPackageJson<Content>(specifier: string): Content {
  return JSON.parse(readFileSync(createRequire(import.meta.url).resolve(specifier), 'utf8'));
}

function toCoordinates(positions: Position[]): Coordinate[] {
  return positions.map(([lng, lat]) => ({ lat: lat!, lng: lng! }));
}

/** Returns the inland part of Galicia's clockwise mainland ring. */
function sliceRegionalBorder(ring: Coordinate[]): Coordinate[] {
  const startIndex = findNearestIndex(ring, EO_RIVER_MOUTH);
  const rotatedRing = [...ring.slice(startIndex), ...ring.slice(0, startIndex)];
  return rotatedRing.slice(0, findNearestIndex(rotatedRing, MINHO_RIVER_MOUTH) + 1);
}

const spain = readPackageJson<SpainAtlas>('es-atlas/es/municipalities.json');
const municipalities = spain.objects.municipalities.geometries.filter(({ id }) =>
  GALICIAN_MUNICIPALITY_ID.test(String(id)),
);
const galiciaRings = merge(spain, municipalities)
  .coordinates.map(([outerRing]) => toCoordinates(outerRing!))
  .sort((first, second) => second.length - first.length);
const municipalBorders = mesh(
  spain,
  { type: 'GeometryCollection', geometries: municipalities },
  (first, second) => first !== second,
).coordinates.map(toCoordinates);

const earth = readPackageJson<GeometryCollection<MultiPolygon>>(
  '@geo-maps/earth-lands-100m/map.geo.json',
);
const landRings = earth.geometries
  .flatMap(({ coordinates }) => coordinates)
  .map(([outerRing]) => toCoordinates(clipPolygon(outerRing as Point[], LAND_BOUNDS)))
  .filter((ring) => ring.length > 3);

const outline = {
  galicia: galiciaRings.map(encodeGeometry),
  land: landRings.map(encodeGeometry),
  regionalBorder: [encodeGeometry(sliceRegionalBorder(galiciaRings[0]!))],
  municipalBorders: municipalBorders.map(encodeGeometry),
};
for (const url of OUTPUT_URLS) writeFileSync(url, `${JSON.stringify(outline)}\n`);
