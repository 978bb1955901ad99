import { useContentRefresh } from './hooks/useContentRefresh';
import { useDeletionResumption } from './hooks/useDataDeletion';
import { useDiarySync } from './hooks/useDiary';
import { useForegroundTracking } from './hooks/useForegroundTracking';
import { useOutboxDelivery } from './hooks/useOutbox';
import { useLiveHint } from './hooks/useRemoteSync';

/** Runs the work that belongs to no screen. It is a component so that it re-renders alone. */
export function BackgroundTasks(): null {
  useForegroundTracking();
  useLiveHint('content', useContentRefresh());
  useOutboxDelivery();
  useDiarySync();
  useDeletionResumption();
  return null;
}
