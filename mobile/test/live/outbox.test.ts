import { createFeedbackSchema } from '../../src/lib/feedback/formSchemas';
import { deliverOutbox, enqueueMessage } from '../../src/lib/feedback/outbox';
import { createI18n } from '../../src/i18n/createI18n';
import { listOutboxItems, type OutboxMessage } from '../../src/offline/outbox';
import { CAPTIVE_PORTAL_RESPONSE, throwNetworkError } from '../support/fakeHttp';
import { createFakeDevice } from '../support/fakeServices';
import { startRuntime } from '../support/startRuntime';

const FEEDBACK: OutboxMessage = { kind: 'feedback', body: { topic: 'idea', text: 'More benches' } };
const SURVEY: OutboxMessage = {
  kind: 'survey',
  body: { appVersion: '1.0.0', answers: [5, 4, 3, 2, 1] },
};

async function startWithQueue(...messages: OutboxMessage[]) {
  const { services, http } = await createFakeDevice();
  const runtime = await startRuntime(services);
  for (const message of messages) await enqueueMessage(runtime, message);
  http.addHandler(() => ({ status: 204 }));
  const listStates = async () =>
    (await listOutboxItems(services.database)).map(({ state }) => state);
  return { services, http, runtime, listStates };
}

it('sends each item once, in order', async () => {
  const { http, runtime } = await startWithQueue(SURVEY, FEEDBACK);
  await deliverOutbox(runtime);
  await deliverOutbox(runtime);
  expect(http.requests.map(({ url }) => url)).toEqual(['/survey', '/feedback']);
});

it.each([FEEDBACK, SURVEY])(
  'resends a $kind under the same id after a lost response',
  async (message) => {
    const { services, http, runtime } = await startWithQueue(message);
    const removeHandler = http.addHandler(throwNetworkError);
    await expect(deliverOutbox(runtime)).rejects.toThrow();
    removeHandler();
    await deliverOutbox(await startRuntime(services));
    const [firstId, secondId] = http.requests.map(({ data }) => JSON.parse(data).id);
    expect([firstId.length, secondId]).toEqual([36, firstId]);
  },
);

it.each([{ status: 429 }, { status: 503 }, CAPTIVE_PORTAL_RESPONSE])(
  'keeps the item queued after the response %j',
  async (response) => {
    const { http, runtime, listStates } = await startWithQueue(FEEDBACK);
    http.addHandler(() => response);
    await expect(deliverOutbox(runtime)).rejects.toThrow();
    expect(await listStates()).toEqual(['queued']);
  },
);

it('goes on to the next item after an invalid one', async () => {
  const { http, runtime, listStates } = await startWithQueue(FEEDBACK, SURVEY);
  http.addHandler(({ url }) => (url === '/feedback' ? { status: 422 } : undefined));
  await deliverOutbox(runtime);
  expect(await listStates()).toEqual(['rejected', 'sent']);
});

it('sends and stores nothing more after "Delete my data"', async () => {
  const { http, runtime, listStates } = await startWithQueue(SURVEY, FEEDBACK);
  http.addHandler(async () => void (await runtime.dataDeletion.deleteData()));
  await deliverOutbox(runtime);
  expect([http.requests.map(({ url }) => url), await listStates()]).toEqual([['/survey'], []]);
});

it.each([
  [5, 'Write at least 10 characters.'],
  [10, undefined],
  [2000, undefined],
  [2001, 'Keep it to 2000 characters.'],
])('counts %i emoji in code points', (count, expectedMessage) => {
  const schema = createFeedbackSchema(createI18n('en').getFixedT('en', 'feedback'));
  const { error } = schema.validate({ topic: 'bug', text: '🥾'.repeat(count), email: '' });
  expect(error?.message).toBe(expectedMessage);
});
