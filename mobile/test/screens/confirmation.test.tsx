import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fakeServices';
import { finishClosingSheets, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function confirmDiscardingFeedback() {
  await renderApp((await createFakeDevice()).services, {});
  await pressButton(/^More/);
  await pressButton('Help us improve');
  fireEvent.changeText(await screen.findByLabelText('Your message'), 'The fountain is dry');
  await pressButton('Close');
  await pressButton('Discard');
}

it('keeps a form open on iOS while its confirmation sheet is still closing', async () => {
  await confirmDiscardingFeedback();
  expect(screen.getByLabelText('Your message')).toBeOnTheScreen();
});

it('closes the form once the sheet has closed', async () => {
  await confirmDiscardingFeedback();
  finishClosingSheets();
  expect(screen.queryByLabelText('Your message')).toBeNull();
});

it('shows that the data is deleted when the database answers asynchronously', async () => {
  const { services } = await createFakeDevice();
  const { execute } = services.database;
  services.database.execute = (sql, params) =>
    new Promise((resolve) => setTimeout(() => resolve(execute(sql, params)), 5));
  await renderApp(services, {});
  await pressButton(/^More/);
  await pressButton('Delete my data');
  await pressButton('Delete everything');
  await pressButton('Delete for good');
  finishClosingSheets();
  expect(await screen.findByText('Your data is deleted')).toBeOnTheScreen();
});
