import type { ResourceType } from '@vieiro/common/api/types';
import type { PathResource } from '@vieiro/common/walk/placement';
import { LODGING_TYPES } from '@vieiro/common/walk/services';

export const RESOURCE_TABS = ['sleep', 'eat', 'visit'] as const;
export type ResourceTab = (typeof RESOURCE_TABS)[number];

const TYPES_BY_TAB: Record<ResourceTab, ResourceType[]> = {
  sleep: LODGING_TYPES,
  eat: ['food'],
  visit: ['attraction'],
};

/** Food shops are listed with the places to eat. */
export function filterByTab(items: PathResource[], tab: ResourceTab): PathResource[] {
  return items.filter(
    ({ resource: { type, category } }) =>
      TYPES_BY_TAB[tab].includes(type) || (tab === 'eat' && category === 'groceries'),
  );
}
