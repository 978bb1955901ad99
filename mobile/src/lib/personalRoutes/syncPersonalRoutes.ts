/** Exchanges an account's personal routes with the server. A conflict keeps both versions. */
import { getErrorStatus } from '@vieiro/common/api/errors';
import type { Schemas } from '@vieiro/common/api/types';
import { HttpStatusCode, type AxiosInstance } from 'axios';
import { v4 as generateUuid } from 'uuid';
import type { SqlExecutor } from '../../native/services';
import { getDeviceId } from '../../offline/deviceRevision';
import { getPersonalRoute } from '../../offline/personalRoutes';
import {
  acknowledgeUpload,
  applyServerRevision,
  getRouteCursor,
  listPendingChanges,
  purgeTombstone,
  reassignRouteId,
  setRouteCursor,
  type PendingChange,
  type ServerRouteRevision,
} from '../../offline/personalRouteSync';
import { selectAccount } from '../../store/accountSlice';
import { endWalk, replaceWalkSource, selectWalkedPersonalRouteId } from '../../store/walkSlice';
import { classifyRequestFailure, isWriteConflict, isWriteSuperseded } from '../apiClient';
import type { Runtime } from '../createRuntime';
import { buildCopyName } from './planEditing';

interface SyncContext extends Pick<Runtime, 'services' | 'store'> {
  userId: string;
  api: AxiosInstance;
  onChange: () => void;
}

/** Rejects after a sign-out, so that a late response cannot refill an erased device. */
async function commitChange(
  { services, store, userId, onChange }: SyncContext,
  write: (transaction: SqlExecutor) => Promise<void>,
): Promise<void> {
  await services.database.runTransaction(async (transaction) => {
    if (selectAccount(store.getState())?.id !== userId)
      throw new Error(`userId=${userId} has signed out`);
    await write(transaction);
  });
  onChange();
}

async function pullChanges(context: SyncContext): Promise<void> {
  const { api, services, store, userId } = context;
  const params = { since: await getRouteCursor(services.database, userId) };
  const { data: routes } = await api.get<ServerRouteRevision[]>('/personal-routes', { params });
  if (routes.length === 0) return;
  await commitChange(context, async (transaction) => {
    for (const route of routes) await applyServerRevision(transaction, route);
    await setRouteCursor(transaction, userId, Math.max(...routes.map(({ revision }) => revision)));
  });
  const walkedRoute = routes.find(({ id }) => id === selectWalkedPersonalRouteId(store.getState()));
  if (walkedRoute && !(await getPersonalRoute(services.database, userId, walkedRoute.id))) {
    store.dispatch(endWalk());
  }
}

async function sendChange(context: SyncContext, change: PendingChange): Promise<void> {
  const { route, baseRevision, deviceRevision, isDeleted } = change;
  const path = `/personal-routes/${route.id}`;
  const deviceId = await getDeviceId(context.services.database);
  const condition = { baseRevision, deviceId, deviceRevision };
  if (isDeleted) {
    await context.api.delete(path, { params: condition });
    await commitChange(context, (transaction) => purgeTombstone(transaction, route.id));
    return;
  }
  const { id, updatedAt, ...content } = route;
  const body: Schemas['PersonalRouteInput'] = { ...content, ...condition };
  const { data } = await context.api.put<ServerRouteRevision>(path, body);
  await commitChange(context, (transaction) =>
    acknowledgeUpload(transaction, change, data.revision),
  );
}

/** This device's edit becomes a new route; its deletion yields to the other device's edit. */
async function resolveConflict(
  context: SyncContext,
  routeId: string,
  isRemoteDeleted: boolean,
): Promise<void> {
  const newId = generateUuid();
  await commitChange(context, async (transaction) => {
    const route = await getPersonalRoute(transaction, context.userId, routeId);
    if (route) {
      const name = isRemoteDeleted ? route.name : buildCopyName(route.name);
      await reassignRouteId(transaction, routeId, newId, name);
    }
    await purgeTombstone(transaction, routeId);
    // An earlier pull has skipped the server's version, so the next one starts over.
    await setRouteCursor(transaction, context.userId, 0);
  });
  if (selectWalkedPersonalRouteId(context.store.getState()) === routeId)
    context.store.dispatch(replaceWalkSource({ personalRouteId: newId }));
}

/** The other device's version is based on this change, so the next pull replaces it. */
function acknowledgeSupersededChange(context: SyncContext, change: PendingChange): Promise<void> {
  return commitChange(context, async (transaction) => {
    await acknowledgeUpload(transaction, change, change.baseRevision);
    await setRouteCursor(transaction, context.userId, 0);
  });
}

/** Returns whether there was a conflict. A change that the server refuses stays pending. */
async function pushChanges(context: SyncContext): Promise<boolean> {
  let hasConflict = false;
  for (const change of await listPendingChanges(context.services.database, context.userId)) {
    try {
      await sendChange(context, change);
    } catch (error) {
      if (classifyRequestFailure(error) !== 'refused') throw error;
      if (!isWriteConflict(error)) continue;
      const isRemoteDeleted = getErrorStatus(error) === HttpStatusCode.Gone;
      if (isWriteSuperseded(error)) await acknowledgeSupersededChange(context, change);
      else await resolveConflict(context, change.route.id, isRemoteDeleted);
      hasConflict = true;
    }
  }
  return hasConflict;
}

/** `onChange` is called after each write to the database. Rejects when a request fails. */
export async function syncPersonalRoutes(
  { services, store, auth }: Pick<Runtime, 'services' | 'store' | 'auth'>,
  userId: string,
  onChange: () => void,
): Promise<void> {
  const context = { services, store, userId, onChange, api: auth.createAccountApi(userId) };
  await pullChanges(context);
  if (await pushChanges(context)) {
    await pullChanges(context);
    await pushChanges(context);
  }
}
