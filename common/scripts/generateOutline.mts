/** Writes src/geo/outline.generated.json from the es-atlas and world-atlas packages. */
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Position } from 'geojson';
import { clipPolygon, type BoundingBox, type Point } from 'lineclip';
import { merge, mesh } from 'topojson-client';
import type { MultiPolygon, Polygon, Topology } from 'topojson-specification';

import { encodeGeometry } from '../src/geo/coordinates';

type Area = Polygon | MultiPolygon;
type Atlas<Layer extends string> = Topology<
  Record<Layer, { type: 'GeometryCollection'; geometries: Area[] }>
>;

const OUTPUT_URL = new URL('../src/geo/outline.generated.json', import.meta.url);
const GALICIAN_MUNICIPALITY_ID = /^(15|27|32|36)/;
const PORTUGAL_ID = '620';
const LAND_BOUNDS: BoundingBox = [-11, 36, -1.8, 45];

/** An inland polygon that covers the gaps between the two atlases' versions of the frontier. */
const FRONTIER_COVER: Position[] = [
  [-8.8, 41.85],
  [-8.8, 42.05],
  [-8.4, 42.3],
  [-6, 42.3],
  [-6, 37.5],
  [-8, 37.5],
  [-8, 41.85],
];

function readAtlas<Layer extends string>(specifier: string): Atlas<Layer> {
  return JSON.parse(readFileSync(createRequire(import.meta.url).resolve(specifier), 'utf8'));
}

function listOuterRings(atlas: Topology, areas: Area[]): Position[][] {
  return merge(atlas, areas)
    .coordinates.map(([outerRing]) => clipPolygon(outerRing as Point[], LAND_BOUNDS))
    .filter((ring) => ring.length > 3);
}

/** With one winding direction, overlapping rings of an SVG path do not cancel each other. */
function orientClockwise(ring: Position[]): Position[] {
  const signedArea = ring.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = ring[(index + 1) % ring.length]!;
    return sum + (nextX! - x!) * (nextY! + y!);
  }, 0);
  return signedArea > 0 ? ring : [...ring].reverse();
}

function encodePositions(positions: Position[]): string {
  return encodeGeometry(positions.map(([lng, lat]) => ({ lat: lat!, lng: lng! })));
}

const spain = readAtlas<'municipalities'>('es-atlas/es/municipalities.json');
const world = readAtlas<'countries'>('world-atlas/countries-10m.json');
const municipalities = spain.objects.municipalities.geometries;
const galicia = municipalities.filter(({ id }) => GALICIAN_MUNICIPALITY_ID.test(String(id)));
const portugal = world.objects.countries.geometries.filter(({ id }) => id === PORTUGAL_ID);

const landRings = [
  ...listOuterRings(spain, municipalities),
  ...listOuterRings(world, portugal),
  FRONTIER_COVER,
];
const borders = mesh(
  spain,
  { type: 'GeometryCollection', geometries: galicia },
  (first, second) => first !== second,
);
const outline = {
  galicia: listOuterRings(spain, galicia).map(orientClockwise).map(encodePositions),
  land: landRings.map(orientClockwise).map(encodePositions),
  municipalBorders: borders.coordinates.map(encodePositions),
};
writeFileSync(OUTPUT_URL, `${JSON.stringify(outline)}\n`);
