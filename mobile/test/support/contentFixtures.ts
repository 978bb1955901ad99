import type { ContentPackage, Resource, Route, Stage } from '@vieiro/common/api/types';
import { encodeGeometry } from '@vieiro/common/geo/coordinates';

const SARRIA = { lat: 42.7773, lng: -7.4143 };
const PORTOMARIN = { lat: 42.8075, lng: -7.6158 };

export function buildStage(overrides: Partial<Stage> = {}): Stage {
  return {
    id: 'french-3',
    routeId: 'french',
    order: 3,
    fromName: 'Sarria',
    toName: 'Portomarín',
    mode: 'foot',
    km: 22,
    kmSource: 'official',
    trackKm: 22,
    startKm: 0,
    ascentM: 420,
    descentM: 520,
    description: { es: 'Robledales y aldeas.' },
    geometry: encodeGeometry([SARRIA, PORTOMARIN]),
    trackQuality: 'surveyed',
    elevationsM: [450, 660, 350],
    villages: [
      { name: 'Sarria', ...SARRIA, km: 0 },
      { name: 'Portomarín', ...PORTOMARIN, km: 22 },
    ],
    ...overrides,
  };
}

export function buildRoute(overrides: Partial<Route> = {}): Route {
  return {
    id: 'french',
    name: { en: 'French Way', es: 'Camino Francés' },
    description: {},
    notes: {},
    fromName: 'Sarria',
    toName: 'Portomarín',
    lengthKm: 22,
    stageIds: ['french-3'],
    variants: [],
    geometry: encodeGeometry([SARRIA, PORTOMARIN]),
    color: '#C8452D',
    official: true,
    reversible: false,
    ...overrides,
  };
}

export function buildResource(overrides: Partial<Resource> = {}): Resource {
  return {
    id: 'albergue-portomarin',
    type: 'hostel',
    category: 'public_hostel',
    name: { gl: 'Albergue de Portomarín' },
    description: {},
    ...PORTOMARIN,
    address: '',
    openingHours: {},
    facilities: [],
    photoUrls: [],
    official: false,
    updatedAt: '2026-12-01T00:00:00Z',
    sourceIds: [],
    placements: [],
    ...overrides,
  };
}

export function buildPackage(overrides: Partial<ContentPackage> = {}): ContentPackage {
  return {
    schemaVersion: 1,
    version: 7,
    publishedAt: '2027-01-05T10:00:00Z',
    routes: [buildRoute()],
    stages: [buildStage()],
    stagePhotos: [],
    resources: [],
    events: [],
    municipalities: [],
    sources: [],
    emergencyNumbers: [],
    publicHolidays: [],
    ...overrides,
  };
}
