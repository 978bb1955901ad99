import { MAX_ROUTE_NAME_LENGTH, type PersonalRoute } from '@vieiro/common/plan/personalRoute';
import { v4 as generateUuid } from 'uuid';
import type { Database } from '../../native/services';
import { getPersonalRoute, putPersonalRoute } from '../../offline/personalRoutes';

const COPY_SUFFIX = ' (2)';

/** The name of the version that is kept beside another device's. */
export function buildCopyName(name: string): string {
  const maxLength = MAX_ROUTE_NAME_LENGTH - COPY_SUFFIX.length;
  return Array.from(name).slice(0, maxLength).join('') + COPY_SUFFIX;
}

/** Leaves out `updatedAt` and the key order, which differ in the server's echo of an upload. */
function serializeChoices({ name, stageIds, plan }: PersonalRoute): string {
  const stops = plan?.stops.map((stop) => [stop.name, stop.stageId, stop.restDayCount]);
  return JSON.stringify([name, stageIds, plan?.isReversed, plan?.startDate, stops]);
}

export interface PlanEdit {
  /** The route when the editor opened; null for a new one. */
  base: PersonalRoute | null;
  content: Omit<PersonalRoute, 'id'>;
}

/** Returns the route's id, which is new if another device changed or deleted `base` meanwhile. */
export function savePlanEdit(
  database: Database,
  userId: string | null,
  { base, content }: PlanEdit,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const stored = base && (await getPersonalRoute(transaction, userId, base.id));
    const hasConflict = base && stored && serializeChoices(stored) !== serializeChoices(base);
    const id = stored && !hasConflict ? stored.id : generateUuid();
    const name = hasConflict ? buildCopyName(content.name) : content.name;
    await putPersonalRoute(transaction, userId, { ...content, id, name });
    return id;
  });
}
