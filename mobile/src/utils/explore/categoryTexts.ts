import type { ResourceCategory, ResourceType } from '@vieiro/common/api/types';
import type { TFunction } from 'i18next';
import type { CategoryEntry } from '../../offline/resourceSearch';
import { buildSearchText } from '../searchText';
import type { FilterContext } from './selection';

/** The translated words by which pilgrims also ask for a type or a category. */
const KEYWORD_KEYS = {
  hostel: 'hostel',
  lodging: 'lodging',
  food: 'food',
  cafe: 'cafe',
  water: 'water',
  groceries: 'groceries',
  cash_machine: 'cash_machine',
  pharmacy: 'pharmacy',
  health_centre: 'doctor',
  out_of_hours: 'doctor',
  emergency_department: 'doctor',
} as const;

type Translate = TFunction<['resource', 'explore']>;

function getKeywords(kind: ResourceType | ResourceCategory, t: Translate): string | null {
  if (!(kind in KEYWORD_KEYS)) return null;
  return t(`explore:keywords.${KEYWORD_KEYS[kind as keyof typeof KEYWORD_KEYS]}`);
}

/** A search for "health" or "emergency" must not offer a pharmacy or a defibrillator as a doctor. */
export function listCategoryTexts(
  categories: CategoryEntry[],
  t: Translate,
): FilterContext['categoryTexts'] {
  return categories.map(({ type, category }) => ({
    category,
    searchText: buildSearchText([
      t(`category.${category}`),
      type === 'health' || type === 'emergency' ? null : t(`type.${type}`),
      getKeywords(type, t),
      getKeywords(category, t),
    ]),
  }));
}
