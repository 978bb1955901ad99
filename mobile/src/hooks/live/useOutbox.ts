import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { deliverOutbox, enqueueMessage, OUTBOX_QUERY_KEY } from '../../lib/feedback/outbox';
import { listOutboxItems, type OutboxItem, type OutboxMessage } from '../../offline/outbox';
import { useRuntime } from '../useRuntime';
import { useSyncTask } from './useRemoteSync';

export function useOutboxItems(): UseQueryResult<OutboxItem[]> {
  const { database } = useRuntime().services;
  return useQuery({ queryKey: OUTBOX_QUERY_KEY, queryFn: () => listOutboxItems(database) });
}

/** The mutation's data is the new item's id. */
export function useEnqueueMessage(): UseMutationResult<string, Error, OutboxMessage> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (message) => enqueueMessage(runtime, message) });
}

/** Returns the response given on the installed app version, if any. */
export function useSurveyResponse(): OutboxItem | undefined {
  const { appVersion } = useRuntime().services.device;
  return useOutboxItems().data?.find(
    ({ kind, state, body }) =>
      kind === 'survey' && state !== 'rejected' && body.appVersion === appVersion,
  );
}

export function useOutboxDelivery(): void {
  const runtime = useRuntime();
  const requestDelivery = useSyncTask(useCallback(() => deliverOutbox(runtime), [runtime]));
  const newestItemId = useOutboxItems().data?.at(-1)?.id;
  useEffect(() => {
    if (newestItemId) requestDelivery();
  }, [newestItemId, requestDelivery]);
}
