import { decodeOutline } from '../../src/geo/outline';

function containsCoordinate(layer, lat, lng) {
  const crossings = decodeOutline(layer).flatMap((ring) =>
    ring.filter((from, index) => {
      const to = ring[(index + 1) % ring.length];
      const crossingLng = from.lng + ((lat - from.lat) / (to.lat - from.lat)) * (to.lng - from.lng);
      return from.lat > lat !== to.lat > lat && crossingLng > lng;
    }),
  );
  return crossings.length % 2 === 1;
}

it.each([
  ['Santiago', 42.88, -8.54],
  ['Fisterra', 42.908, -9.265],
  ['Valença in Portugal', 42.02, -8.64],
  ['Oviedo', 43.36, -5.85],
])('has %s on land', (_name, lat, lng) => {
  expect(containsCoordinate('land', lat, lng)).toBe(true);
});

it('has the Ría de Arousa in the sea', () => {
  expect(containsCoordinate('land', 42.53, -8.94)).toBe(false);
});

it("includes Santiago in Galicia's silhouette", () => {
  expect(containsCoordinate('galicia', 42.88, -8.54)).toBe(true);
});

it("excludes Braga from Galicia's silhouette", () => {
  expect(containsCoordinate('galicia', 41.55, -8.42)).toBe(false);
});
