import {
  BUILD_TIMEOUT,
  buildPhotoFile,
  buildTextFile,
  chooseFile,
  fetchHostel,
  getSectionLink,
  pressSave,
  publishDraft,
  saveForm,
  test,
  updateHostel,
} from '../support/editor';
import { openResource } from '../support/explore';
import { expect } from '../support/fixtures';
import { clickButton, downloadText, dropFile, getCenter } from '../support/portal';
import { API_URL } from '../support/stack';

test.afterAll(publishDraft);

test('a corrected phone, a new photo and an offer reach the app after publishing', async ({
  portal,
  hostel,
  page,
  openApp,
}) => {
  test.slow();
  await publishDraft();
  const phone = await openApp();

  await portal.getByLabel('Phone', { exact: true }).fill('982 000 002');
  const buffer = await portal.screenshot({ type: 'jpeg' });
  await chooseFile(portal, 'Add photos', { name: 'front.jpg', mimeType: 'image/jpeg', buffer });
  await portal.getByLabel('Credit of photo 1').fill('Ana Seoane, CC BY 4.0');
  await saveForm(portal);
  await portal.getByRole('link', { name: 'Post an offer' }).click();
  await portal.getByLabel('Title in Spanish').fill('Desayuno incluido');
  await portal.getByLabel('Last day').fill('2099-12-31');
  await saveForm(portal);
  await getSectionLink(portal, 'Publish').click();
  await expect(portal.getByText('+34982000001 → +34982000002')).toBeVisible(BUILD_TIMEOUT);
  await portal.getByRole('button', { name: /^Publish version/ }).click();
  await portal.getByRole('button', { name: 'Publish now' }).click();
  await expect(portal.getByText(/^Version \d+ is published/)).toBeVisible(BUILD_TIMEOUT);

  await phone.openTab('Explore');
  await openResource(page, hostel.name, 'Monforte');
  await expect(page.getByText(/982.000.002/)).toBeVisible();
  await expect(page.getByText(/Ana Seoane, CC BY 4.0/)).toBeVisible();
  const photo = page.getByRole('button', { name: `Photo 1 of ${hostel.name}` }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 1280);
  await expect(page.getByRole('heading', { name: 'Desayuno incluido' })).toBeVisible();
});

test('a conflict keeps the typed text and shows what the other editor saved', async ({
  portal,
  hostel,
}) => {
  await portal.getByLabel('Address', { exact: true }).fill('Rúa Nova 1');
  await updateHostel(hostel, { changes: { address: 'Rúa Vella 2', bedCount: 12 } });

  await pressSave(portal);

  await expect(portal.getByRole('region', { name: 'Conflict' })).toContainText('Rúa Vella 2');
  await saveForm(portal);
  expect((await fetchHostel(hostel)).fields).toMatchObject({ address: 'Rúa Nova 1', bedCount: 12 });
});

test('leaving a form with unsaved changes asks first', async ({ portal }) => {
  await portal.getByLabel('Description in Spanish').fill('Junto al río.');

  await getSectionLink(portal, 'Events').click();

  await expect(portal.getByRole('dialog')).toBeVisible();
  await portal.keyboard.press('Escape');
  await expect(portal.getByLabel('Description in Spanish')).toHaveValue('Junto al río.');
});

test('a correction can be returned to the source value', async ({ portal, hostel }) => {
  await portal.getByLabel('Phone', { exact: true }).fill('982 000 002');
  await saveForm(portal);

  await portal.getByRole('button', { name: 'Use the source value: Phone' }).click();
  await saveForm(portal);

  expect((await fetchHostel(hostel)).fields.phones).toEqual(['+34982000001']);
});

test('a value that the server refuses is explained beside its field', async ({ portal }) => {
  const phoneField = portal.getByLabel('Phone', { exact: true });
  await phoneField.fill('12');

  await pressSave(portal);

  await expect(phoneField).toHaveAccessibleDescription("'12' is not a valid phone number");
  await expect(phoneField).toBeFocused();
});

test('the schedule editor stores hours that end after midnight', async ({ portal, hostel }) => {
  await portal.getByRole('button', { name: 'Add a rule' }).click();
  await portal.getByRole('button', { name: 'Sun', exact: true }).click();
  await portal.getByLabel('Opens', { exact: true }).fill('13:00');
  await portal.getByLabel('Closes', { exact: true }).fill('01:00');
  await saveForm(portal);

  expect((await fetchHostel(hostel)).fields.schedule).toMatchObject([
    { days: [0, 1, 2, 3, 4, 5], intervals: [{ startMin: 780, endMin: 1500 }] },
  ]);
});

test('a place is created at the position clicked on the map', async ({ portal }) => {
  await getSectionLink(portal, 'Places').click();
  await portal.getByRole('link', { name: 'New place' }).click();
  await portal.getByLabel('Name', { exact: true }).fill('Miradoiro de proba');
  await portal.getByLabel('Category').selectOption('Viewpoint');
  await portal.getByRole('group', { name: 'Map for choosing the position' }).click();
  await saveForm(portal);

  await expect(portal.getByLabel('Latitude')).toHaveValue(/^42\.\d+$/);
  await portal.getByLabel('Hide from the guide').check();
  await saveForm(portal);
});

test('dragging the pin south lowers the latitude', async ({ portal, hostel }) => {
  const { x, y } = await getCenter(portal.locator('.leaflet-marker-draggable'));

  await portal.mouse.move(x, y);
  await portal.mouse.down();
  await portal.mouse.move(x, y + 100, { steps: 4 });
  await portal.mouse.up();
  await saveForm(portal);

  const { lat, lng } = (await fetchHostel(hostel)).fields;
  expect([lat, lng]).toEqual([expect.closeTo(42.5155, 3), expect.closeTo(-7.514, 3)]);
});

test('dropped photos are stored in the order that the keyboard gives them', async ({
  portal,
  hostel,
}) => {
  const gallery = portal.getByRole('region', { name: 'Photos' });
  for (const [index, credit] of ['Ana', 'Brais', 'Carme'].entries()) {
    await dropFile(gallery, await buildPhotoFile(portal, 300 + index));
    await portal.getByLabel(`Credit of photo ${index + 1}`).fill(credit);
  }

  await portal.getByRole('button', { name: 'Move photo 1 later' }).press('Enter');
  await portal.keyboard.press('Enter');

  await expect(portal.getByRole('button', { name: 'Move photo 3 later' })).toBeFocused();
  await saveForm(portal);
  const { photos } = await fetchHostel(hostel);
  expect(photos.map(({ credit }) => credit)).toEqual(['Brais', 'Carme', 'Ana']);
});

test('a form cannot be saved while a photo is uploading', async ({ portal }) => {
  await portal.route(`${API_URL}/editor/photos`, () => undefined);
  await portal.getByLabel('Address', { exact: true }).fill('Rúa Nova 1');

  await chooseFile(portal, 'Add photos', await buildPhotoFile(portal, 300));

  await expect(portal.getByRole('button', { name: 'Save', exact: true })).toBeDisabled();
});

test('a deleted offer leaves the list', async ({ portal, hostel }) => {
  await portal.getByRole('link', { name: 'Post an offer' }).click();
  await portal.getByLabel('Title in Spanish').fill('Cena incluida');
  await portal.getByLabel('Last day').fill('2099-12-31');
  await saveForm(portal);

  await clickButton(portal, 'Delete');
  await clickButton(portal, 'Delete offer');

  await portal.getByLabel('Search').fill(hostel.name);
  await expect(portal.getByText('Nothing matches')).toBeVisible();
});

test('a dropped import file that cannot be read is named', async ({ portal }) => {
  await getSectionLink(portal, 'Imports').click();

  await dropFile(portal.getByText('Drop files here'), buildTextFile('track.gpx', '<gpx><trk>'));

  await expect(portal.getByRole('alert')).toContainText(/Nothing was imported.*track\.gpx/);
});

test('an event takes the town of its venue, and can be cancelled', async ({ portal, hostel }) => {
  await getSectionLink(portal, 'Events').click();
  await portal.getByRole('link', { name: 'New event' }).click();
  await portal.getByLabel('Title in Spanish').fill(`Fiesta en ${hostel.name}`);
  await portal.getByLabel('All day').check();
  await portal.getByLabel('Start date').fill('2099-07-25');
  await portal.getByLabel('End date').fill('2099-07-25');
  await portal.getByLabel('Venue').fill(hostel.name);
  await portal.getByRole('button', { name: hostel.name }).click();
  await saveForm(portal);
  await portal.getByLabel('Cancelled').check();
  await saveForm(portal);

  await getSectionLink(portal, 'Events').click();
  await expect(portal.getByRole('row', { name: hostel.name })).toContainText(
    /Monforte de Lemos.*Cancelled/,
  );
});

test('the filled-in template is imported after its dry run', async ({ portal, hostel }) => {
  await getSectionLink(portal, 'Imports').click();
  const header = (await downloadText(portal.getByRole('link', { name: /CSV template/ }))).trim();
  const cells: Record<string, string> = {
    name: hostel.name,
    category: 'private_hostel',
    latitude: '42.5218',
    longitude: '-7.514',
    address: 'Rúa Importada 3',
  };
  const row = header
    .split(',')
    .map((column) => cells[column] ?? '')
    .join(',');

  await chooseFile(portal, 'Choose files', buildTextFile('places.csv', `${header}\n${row}\n`));
  await portal.getByRole('button', { name: 'Apply import' }).click(BUILD_TIMEOUT);

  await expect(portal.getByText('The import is applied')).toBeVisible(BUILD_TIMEOUT);
  expect((await fetchHostel(hostel)).fields.address).toBe('Rúa Importada 3');
});

test('feedback shows markup as text, links to its place and can be resolved', async ({
  portal,
  hostel,
  request,
}) => {
  const { id: resourceId } = await fetchHostel(hostel);
  const text = '<img src=x> The phone is wrong';
  await request.post(`${API_URL}/feedback`, { data: { topic: 'content', text, resourceId } });
  await portal.reload();

  await portal.getByRole('link', { name: /1 open message/ }).click();
  await expect(portal.getByRole('link', { name: hostel.name })).toBeVisible();
  await expect(portal.getByText(text)).toBeVisible();
  await portal.getByRole('button', { name: 'Resolve' }).click();

  await expect(portal.getByText('No open messages')).toBeVisible();
});

test('the CSV export holds a formula as text', async ({ portal, hostel, request }) => {
  await request.post(`${API_URL}/feedback`, {
    data: { topic: 'idea', text: `=1+1 ${hostel.name}` },
  });
  await getSectionLink(portal, 'Feedback').click();

  const csv = await downloadText(portal.getByRole('button', { name: 'Export CSV' }));

  expect(csv).toContain(`'=1+1 ${hostel.name}`);
});

test('a closure is saved with its last day', async ({ portal, hostel }) => {
  await portal.getByLabel(/^Reported closed/).check();
  await portal.getByLabel(/^Last closed day/).fill('2027-02-05');

  await saveForm(portal);

  const { fields } = await fetchHostel(hostel);
  expect(fields).toMatchObject({ reportedClosed: true, closedUntil: '2027-02-05' });
});
