import { toMadridTime } from '@vieiro/common/time/madrid';
import { isOfferActive, syncOffers, type Offer } from '../../src/lib/offers/offerSync';
import { updateSettings } from '../../src/store/settingsSlice';
import { createFakeDevice } from '../support/fakeServices';
import { buildOffer } from '../support/listingFixtures';
import { startRuntime } from '../support/startRuntime';

/** The first fetch has happened, with 30 offers of 30 businesses. */
async function startWithOffers(offersAlerts = true) {
  const device = await createFakeDevice();
  const offers = Array.from({ length: 30 }, (_, index) =>
    buildOffer({ id: `old-${index}`, resourceId: `business-${index}` }),
  );
  device.http.addHandler(({ url }) => (url === '/offers' ? { data: [...offers] } : undefined));

  async function launchApp() {
    const runtime = await startRuntime(device.services);
    runtime.store.dispatch(updateSettings({ offersAlerts }));
    return runtime;
  }

  const runtime = await launchApp();
  await syncOffers(runtime);
  return {
    device,
    runtime,
    launchApp,
    postOffers: (...newOffers: Partial<Offer>[]) => offers.push(...newOffers.map(buildOffer)),
    listAlertIds: () =>
      jest.mocked(device.services.notifications.display).mock.calls.map(([{ id }]) => id),
  };
}

it.each([
  ['2027-05-18T23:59+02:00', true],
  ['2027-05-19T00:00+02:00', false],
])('treats an offer valid to 18 May as active at %s: %s', (isoTime, expected) => {
  const today = toMadridTime(Date.parse(isoTime)).date;
  expect(isOfferActive(buildOffer({ validTo: '2027-05-18' }), today)).toBe(expected);
});

it('raises no alert on the first fetch', async () => {
  expect((await startWithOffers()).listAlertIds()).toEqual([]);
});

it('raises one alert per business', async () => {
  const { runtime, postOffers, listAlertIds } = await startWithOffers();
  postOffers({ id: 'a' }, { id: 'b' }, { id: 'c', resourceId: 'other' });
  await Promise.all([syncOffers(runtime), syncOffers(runtime)]);
  expect(listAlertIds()).toEqual(['a', 'c']);
});

it("neither repeats an alert nor resets the day's limit after a restart", async () => {
  const { runtime, launchApp, postOffers, listAlertIds } = await startWithOffers();
  postOffers({ id: 'a' });
  await syncOffers(runtime);
  postOffers({ id: 'b' });
  await syncOffers(await launchApp());
  expect(listAlertIds()).toEqual(['a']);
});

it('alerts of the same business again on the next Madrid day', async () => {
  const { device, runtime, postOffers, listAlertIds } = await startWithOffers();
  postOffers({ id: 'a' });
  await syncOffers(runtime);
  device.setTime('2027-05-19T00:01+02:00');
  postOffers({ id: 'b' });
  await syncOffers(runtime);
  expect(listAlertIds()).toEqual(['a', 'b']);
});

it('raises no alert while alerts are off, nor later for those offers', async () => {
  const { runtime, postOffers, listAlertIds } = await startWithOffers(false);
  postOffers({ id: 'a' });
  await syncOffers(runtime);
  runtime.store.dispatch(updateSettings({ offersAlerts: true }));
  await syncOffers(runtime);
  expect(listAlertIds()).toEqual([]);
});
