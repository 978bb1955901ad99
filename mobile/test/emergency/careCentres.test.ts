import { getEmergencyContacts } from '../../src/offline/emergencyContacts';
import { migrateDatabase } from '../../src/offline/migrateDatabase';
import { searchCareCentres, sortCareCentres } from '../../src/utils/emergency/careCentres';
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
