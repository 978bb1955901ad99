import { getErrorStatus } from '@vieiro/common/api/errors';
import { v4 as generateUuid } from 'uuid';
import {
  insertOutboxItem,
  listOutboxItems,
  setOutboxState,
  type OutboxItem,
  type OutboxMessage,
  type OutboxState,
} from '../../offline/outbox';
import type { Runtime } from '../createRuntime';

export const OUTBOX_QUERY_KEY = ['outbox'];

const INVALID_BODY_STATUSES = [413, 422];

/** Stores `message` for delivery and returns its id. */
export async function enqueueMessage(
  { services, store, queryClient }: Runtime,
  message: OutboxMessage,
): Promise<string> {
  const id = generateUuid();
  const context = {
    sentAt: new Date(services.clock.getTimeMs()).toISOString(),
    platform: services.device.platform,
    lang: store.getState().settings.lang,
  };
  const body = { ...message.body, ...context };
  await insertOutboxItem(services.database, id, { ...message, body } as OutboxMessage);
  await queryClient.invalidateQueries({ queryKey: OUTBOX_QUERY_KEY });
  return id;
}

/** The server stores each id once, so sending again after a lost response is safe. */
async function sendItem({ api }: Runtime, { id, kind, body }: OutboxItem): Promise<OutboxState> {
  try {
    await api.post(`/${kind}`, { ...body, id });
    return 'sent';
  } catch (error) {
    const status = getErrorStatus(error);
    if (status && INVALID_BODY_STATUSES.includes(status)) return 'rejected';
    throw error;
  }
}

/** Sends the queued items in order. Rejects at the first one that should be tried again. */
export async function deliverOutbox(runtime: Runtime): Promise<void> {
  const { database } = runtime.services;
  const erasureSignal = runtime.dataDeletion.getErasureSignal();
  for (const item of await listOutboxItems(database)) {
    if (erasureSignal.aborted) return;
    if (item.state !== 'queued') continue;
    await setOutboxState(database, item.id, await sendItem(runtime, item));
    await runtime.queryClient.invalidateQueries({ queryKey: OUTBOX_QUERY_KEY });
  }
}
