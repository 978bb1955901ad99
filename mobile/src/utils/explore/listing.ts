import type { ResourceType } from '@vieiro/common/api/types';
import type { Coordinate } from '@vieiro/common/geo/coordinates';

/** An event or an offer, as Explore lists, searches and maps it beside the resources. */
export interface ExploreListing extends Coordinate {
  id: string;
  type: 'event' | 'offer';
  /** The business that posted an offer. */
  resourceId?: string;
  title: string;
  /** The second line, searched like the title: the kind or the business, and the town. */
  detail: string;
  dateText: string;
  /** A caveat about the date. */
  dateNote?: string;
  /** The stages that pass nearby. */
  stageIds: string[];
  onPress: () => void;
}

export type ExploreType = ResourceType | ExploreListing['type'];
