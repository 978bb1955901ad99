/** The five things that a walker looks for on the way. */
import type { Resource, ResourceType } from '../api/types';
import { getDistanceFromVillageKm, type PathResource, type VillageGroup } from './placement';

export const SERVICE_KINDS = ['bed', 'food', 'water', 'pharmacy', 'cash'] as const;
export type ServiceKind = (typeof SERVICE_KINDS)[number];

/** A service counts as a village's own within this walking distance of its km mark. */
export const VILLAGE_RADIUS_KM = 1.5;

export const LODGING_TYPES: ResourceType[] = ['hostel', 'lodging'];

/** A campsite needs a tent, so it is no bed. */
export function getServiceKind({ type, category }: Resource): ServiceKind | null {
  if (LODGING_TYPES.includes(type)) return category === 'campsite' ? null : 'bed';
  if (type === 'food' || category === 'groceries') return 'food';
  if (category === 'cash_machine') return 'cash';
  return category === 'water' || category === 'pharmacy' ? category : null;
}

export function listVillageServices({ village, items }: VillageGroup): PathResource[] {
  return items.filter(
    (item) =>
      getServiceKind(item.resource) !== null &&
      getDistanceFromVillageKm(village, item) <= VILLAGE_RADIUS_KM,
  );
}
