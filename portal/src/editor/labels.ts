/** The English names of the API's fields and enumerated values. */
import type { ResourceCategory, ResourceType, Schemas } from '@vieiro/common/api/types';
import type { Language } from '@vieiro/common/languages';

type Resource = Schemas['Resource'];

export const LANGUAGE_LABELS: Record<Language, string> = {
  gl: 'Galician',
  es: 'Spanish',
  en: 'English',
  de: 'German',
  fr: 'French',
  it: 'Italian',
  pt: 'Portuguese',
};

export const TYPE_LABELS: Record<ResourceType, string> = {
  hostel: 'Hostels',
  food: 'Food',
  lodging: 'Lodging',
  attraction: 'Sights',
  amenity: 'Services',
  health: 'Health',
  emergency: 'Emergency',
};

export const CATEGORY_LABELS: Record<ResourceCategory, string> = {
  apartment: 'Apartment',
  archaeological_site: 'Archaeological site',
  bakery: 'Bakery',
  bar: 'Bar',
  bicycle: 'Bike service',
  bridge: 'Bridge',
  bus: 'Bus',
  cafe: 'Café',
  campsite: 'Campsite',
  cash_machine: 'Cash machine',
  castle: 'Castle',
  church: 'Church',
  rural_house: 'Country house',
  defibrillator: 'Defibrillator',
  water: 'Drinking water',
  emergency_department: 'Emergency department',
  fast_food: 'Fast food',
  groceries: 'Groceries',
  guesthouse: 'Guesthouse',
  health_centre: 'Health centre',
  hospital: 'Hospital',
  hotel: 'Hotel',
  laundry: 'Laundry',
  manor: 'Manor house',
  monastery: 'Monastery',
  monument: 'Monument',
  museum: 'Museum',
  nature: 'Nature spot',
  out_of_hours: 'Out-of-hours care',
  outdoor_shop: 'Outdoor shop',
  pharmacy: 'Pharmacy',
  post_office: 'Post office',
  private_hostel: 'Private hostel',
  public_hostel: 'Public hostel',
  rest_area: 'Rest area',
  restaurant: 'Restaurant',
  toilet: 'Toilets',
  tourist_office: 'Tourist office',
  train: 'Train station',
  viewpoint: 'Viewpoint',
};

export const FACILITY_LABELS: Record<Resource['facilities'][number], string> = {
  dormitory: 'Dormitory',
  toilets: 'Toilets',
  kitchen: 'Kitchen',
  lounge: 'Lounge',
  laundry: 'Laundry',
  dryer: 'Dryer',
  wifi: 'Wi-Fi',
  step_free: 'Step-free',
  heating: 'Heating',
  lockers: 'Lockers',
  bicycle_storage: 'Bike storage',
  meals: 'Meals',
  terrace: 'Terrace',
  pets: 'Pets welcome',
  card_payment: 'Takes cards',
  vegetarian: 'Vegetarian',
  pool: 'Pool',
};

export const RULE_LABELS: Record<NonNullable<Resource['rules']>[number], string> = {
  no_reservations: 'No reservations',
  credential_required: 'Credential required',
  one_night: 'One night only',
  arrival_priority: 'Beds in order of arrival',
};

export const DIFFICULTY_LABELS: Record<NonNullable<Schemas['Stage']['difficulty']>, string> = {
  low: 'Low',
  medium_low: 'Medium to low',
  medium: 'Medium',
  medium_high: 'Medium to high',
  high: 'High',
};

export const EVENT_KIND_LABELS: Record<Schemas['Event']['kind'], string> = {
  festival: 'Festival',
  concert: 'Concert',
  workshop: 'Workshop',
  other: 'Other',
};

export const TOPIC_LABELS: Record<Schemas['FeedbackMessage']['topic'], string> = {
  content: 'Content',
  bug: 'Bug',
  idea: 'Idea',
};

/** The choice of a list's filter that the overview links to. */
export const UNTRANSLATED_CHOICE = { untranslated: 'Lacking a language' };

export const PLATFORM_LABELS = { android: 'Android', ios: 'iOS' };

/** Indexed by a schedule rule's day number. */
export const DAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun', 'Holidays'];

export const MONTH_LABELS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** The choices of each field that has a closed set of values. */
export const CHOICE_LABELS: Partial<Record<string, Record<string, string>>> = {
  type: TYPE_LABELS,
  category: CATEGORY_LABELS,
  facilities: FACILITY_LABELS,
  rules: RULE_LABELS,
  difficulty: DIFFICULTY_LABELS,
  kind: EVENT_KIND_LABELS,
};

const FIELD_LABELS: Partial<Record<string, string>> = {
  aliases: 'Other names',
  allDay: 'All day',
  approximatePosition: 'The position is approximate',
  ascentM: 'Ascent (m)',
  bedCount: 'Beds',
  color: 'Colour',
  dateConfirmed: 'The date is confirmed',
  descentM: 'Descent (m)',
  durationMin: 'Duration (min)',
  elevationsM: 'Profile',
  endsAt: 'Ends',
  fromName: 'From',
  geometry: 'Track',
  isHidden: 'Hide from the guide',
  km: 'Length (km)',
  lat: 'Latitude',
  lng: 'Longitude',
  officialDurationMin: 'Official duration (min)',
  officialKm: 'Official length (km)',
  openingHours: 'Hours as text',
  phones: 'Phone',
  photoUrls: 'Photos',
  placements: 'Position along the route',
  priceDate: 'Price last seen',
  closedUntil: 'Last closed day, if known',
  priceEur: 'Price (€)',
  resource: 'Place',
  resourceId: 'Place',
  reversible: 'Waymarked in both directions',
  schedule: 'Weekly hours',
  signpostedName: 'Name',
  sourceIds: 'Sources',
  startsAt: 'Starts',
  androidStoreUrl: 'Google Play address',
  iosStoreUrl: 'App Store address',
  iosVersion: 'iOS version',
  toName: 'To',
  validFrom: 'First day',
  validTo: 'Last day',
};

/** A field that is not listed is labelled by its name: "reportedClosed" is "Reported closed". */
export function getFieldLabel(name: string): string {
  const words = name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return FIELD_LABELS[name] ?? words.charAt(0).toUpperCase() + words.slice(1);
}

/** For nouns whose plural adds an s. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function getResourceName(resource: { name: string; category: ResourceCategory }): string {
  return resource.name || CATEGORY_LABELS[resource.category];
}

export const SAVED_TEXTS = {
  afterPublishing: 'Pilgrims see it once you publish.',
  immediately: 'Pilgrims who are online see it now.',
};
