import { getEmergencyContacts } from '../../src/offline/emergencyContacts';
import { migrateDatabase } from '../../src/offline/migrateDatabase';
import {
  findNearestAttendingCentre,
  searchCareCentres,
  selectNearestCentres,
  sortCareCentres,
} from '../../src/utils/emergency/careCentres';
import { buildResource } from '../support/contentFixtures';
import { createEmptyDatabase } from '../support/fakeServices';
import { installContent } from '../support/installContent';

const CENTRES = ['Zas', 'Órrea', 'Arzúa', 'Ourense'].map((name, index) =>
  buildResource({ id: name, name: { gl: name }, lat: 42 + index / 10, lng: -8 }),
);

it('sorts by name without a position, ignoring accents', () => {
  expect(sortCareCentres(CENTRES, null).map(({ resource }) => resource.id)).toEqual([
    'Arzúa',
    'Órrea',
    'Ourense',
    'Zas',
  ]);
});

it('sorts by distance with a position', () => {
  const centres = sortCareCentres(CENTRES, { lat: 42.22, lng: -8 });
  expect(centres.map(({ resource }) => resource.id)).toEqual(['Arzúa', 'Ourense', 'Órrea', 'Zas']);
});

it('finds a centre without typing its accents', () => {
  const centres = searchCareCentres(sortCareCentres(CENTRES, null), 'orr');
  expect(centres.map(({ resource }) => resource.id)).toEqual(['Órrea']);
});

describe('with a daytime centre nearer than an out-of-hours one', () => {
  const origin = { lat: 42, lng: -8 };
  const resources = [
    buildResource({ id: 'daytime', category: 'health_centre', lat: 42.01, lng: -8 }),
    buildResource({ id: 'other-daytime', category: 'health_centre', lat: 42.02, lng: -8 }),
    buildResource({ id: 'out-of-hours', category: 'out_of_hours', lat: 42.1, lng: -8 }),
  ];

  it('selects the nearest of each', () => {
    const centres = selectNearestCentres(resources, origin);
    expect(centres.map(({ resource }) => resource.id)).toEqual(['daytime', 'out-of-hours']);
  });

  it.each([
    ['a Friday morning', '2027-05-14T10:00+02:00', 'daytime'],
    ['a Friday afternoon', '2027-05-14T15:00+02:00', 'out-of-hours'],
    ['a Saturday morning', '2027-05-15T10:00+02:00', 'out-of-hours'],
    ['a public holiday', '2027-05-17T10:00+02:00', 'out-of-hours'],
  ])('finds the centre that attends on %s', (_, time, expectedId) => {
    const centre = findNearestAttendingCentre(resources, origin, Date.parse(time), ['2027-05-17']);
    expect(centre.resource.id).toBe(expectedId);
  });
});

it('has numbers and centres before any download', async () => {
  const database = await createEmptyDatabase();
  await migrateDatabase(database);
  const { emergencyNumbers, careCentres } = await getEmergencyContacts(database);
  expect(emergencyNumbers).toContainEqual({ service: 'ambulance', phone: '061' });
  expect(careCentres.map(({ town }) => town)).toContain('Sarria');
});

it('offers only places with a doctor from the installed package', async () => {
  const categories = [
    'pharmacy',
    'defibrillator',
    'hospital',
    'health_centre',
    'out_of_hours',
    'emergency_department',
  ] as const;
  const resources = [
    ...categories.map((category) => buildResource({ id: category, category })),
    buildResource({ id: 'closed', category: 'health_centre', reportedClosed: true }),
  ];
  const database = await installContent(await createEmptyDatabase(), { resources });
  const { careCentres } = await getEmergencyContacts(database);
  expect(careCentres.map(({ id }) => id).sort()).toEqual([
    'emergency_department',
    'health_centre',
    'out_of_hours',
  ]);
});
