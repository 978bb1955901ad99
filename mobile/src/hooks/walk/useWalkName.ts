import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { useLocalizeText } from '../format/useLanguage';

/** Returns a function that gives a personal route's own name, or the official route's. */
export function useWalkName(): (walk: LoadedWalk) => string {
  const localizeText = useLocalizeText();
  return ({ personalRoute, routes }) => personalRoute?.name ?? localizeText(routes[0]?.name ?? {});
}
