import { useContentRefresh } from './hooks/useContentRefresh';
import { useForegroundTracking } from './hooks/useForegroundTracking';

/** Runs the work that belongs to no screen. It is a component so that it re-renders alone. */
export function BackgroundTasks(): null {
  useForegroundTracking();
  useContentRefresh();
  return null;
}
