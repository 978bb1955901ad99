import type { KmRange } from '@vieiro/common/walk/path';
import { MAX_WAYSIDE_DETOUR_M } from '@vieiro/common/walk/ahead';
import type { PathResource } from '@vieiro/common/walk/placement';

/** Pins this share of the day apart do not overlap on a phone's map of the whole day. */
const MIN_SPACING_RATIO = 0.12;

/** In order of precedence. */
const HIGHLIGHT_TESTS: ((resource: PathResource['resource']) => boolean)[] = [
  ({ type, official, reportedClosed }) => type === 'hostel' && official && !reportedClosed,
  ({ category }) => category === 'water',
  ({ type }) => type === 'food',
  ({ type }) => type === 'attraction',
];

/** Returns a few resources, spread along `range`, for a map that has no room for all of them. */
export function selectHighlights(items: PathResource[], range: KmRange): PathResource[] {
  const minSpacingKm = (range.endKm - range.startKm) * MIN_SPACING_RATIO;
  const highlights: PathResource[] = [];
  for (const isHighlight of HIGHLIGHT_TESTS) {
    for (const item of items) {
      if (item.offsetM > MAX_WAYSIDE_DETOUR_M || !isHighlight(item.resource)) continue;
      if (highlights.every(({ km }) => Math.abs(km - item.km) >= minSpacingKm))
        highlights.push(item);
    }
  }
  return highlights;
}
