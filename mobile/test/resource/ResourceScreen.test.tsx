import { fireEvent, screen } from '@testing-library/react-native';
import type { Resource } from '@vieiro/common/api/types';
import type { Language } from '@vieiro/common/languages';
import { buildResource } from '../support/contentFixtures';
import { createFakeDevice } from '../support/fakeServices';
import { installContent } from '../support/installContent';
import { renderApp } from '../support/renderApp';

const ADMISSION = [{ days: [0, 1, 2, 3, 4, 5, 6], intervals: [{ startMin: 780, endMin: 1320 }] }];
const SOURCE = {
  id: 'reat',
  name: 'REAT',
  licence: 'CC BY-SA 4.0',
  credit: 'Turismo de Galicia',
  date: '2026-12-01',
};

async function openResource(
  overrides: Partial<Resource>,
  { lang = 'en' as Language, time = '2027-05-18T10:00+02:00' } = {},
) {
  const device = await createFakeDevice();
  device.setTime(time);
  device.setNetwork({ isConnected: false, isWifi: false });
  await installContent(device.services.database, {
    resources: [buildResource({ sourceIds: ['reat'], ...overrides })],
    sources: [SOURCE],
  });
  await renderApp(device.services, { lang });
  fireEvent.press(await screen.findByText(lang === 'de' ? 'Entdecken' : 'Explore'));
  fireEvent.press(await screen.findByText('Albergue de Portomarín'));
  await screen.findByText(/Turismo de Galicia/);
  return device.services;
}

it('shows the Spanish description where the German one is blank', async () => {
  await openResource({ description: { de: '', es: 'Junto a la iglesia.' } }, { lang: 'de' });
  expect(screen.getByText('Junto a la iglesia.')).toBeOnTheScreen();
});

it('builds a sentence for a resource without a description', async () => {
  const placements = [{ stageId: 'french-3', distanceAlongRouteKm: 22, distanceFromTrackM: 0 }];
  await openResource({ town: 'Portomarín', placements });
  expect(
    await screen.findByText('Public hostel in Portomarín, on the stage “Sarria to Portomarín”.'),
  ).toBeOnTheScreen();
});

it("words a hostel's hours as admission hours", async () => {
  await openResource({ schedule: ADMISSION }, { time: '2027-05-18T15:00+02:00' });
  expect(screen.getByText('Open · door closes 22:00')).toBeOnTheScreen();
});

it('calls the second phone from its own button', async () => {
  const { links } = await openResource({ phone: '+34982000001', otherPhones: ['+34600000002'] });
  fireEvent.press(screen.getByRole('button', { name: 'Call +34 600 000 002' }));
  expect(links.openUrl).toHaveBeenCalledWith('tel:+34600000002');
});

it('hands directions to the map app', async () => {
  const { links } = await openResource({});
  fireEvent.press(screen.getByRole('button', { name: 'Directions' }));
  expect(links.openUrl).toHaveBeenCalledWith('geo:42.8075,-7.6158?q=42.8075,-7.6158');
});

it('shows the number when the device cannot call', async () => {
  const { links } = await openResource({ phone: '+34982000001' });
  jest.mocked(links.openUrl).mockRejectedValue(new Error('No activity handles tel'));
  fireEvent.press(screen.getByRole('button', { name: 'Call' }));
  expect(await screen.findByText('+34 982 000 001')).toBeOnTheScreen();
});
