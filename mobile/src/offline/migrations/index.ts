import content from './001_content';
import resources from './002_resources';
import outbox from './003_outbox';
import personalRoutes from './004_personal_routes';
import diary from './005_diary';
import personalRouteSync from './006_personal_route_sync';
import searchIndexes from './007_search_indexes';

/** Migration N is at index N - 1 and is a list of single statements. Never edit a released one. */
export const MIGRATIONS: string[][] = [
  content,
  resources,
  outbox,
  personalRoutes,
  diary,
  personalRouteSync,
  searchIndexes,
];
