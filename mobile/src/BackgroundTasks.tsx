import { useAppReleaseSync } from './hooks/useAppRelease';
import { useContentRefresh } from './hooks/useContentRefresh';
import { useDeletionResumption } from './hooks/useDataDeletion';
import { useDiarySync } from './hooks/useDiarySync';
import { useEventSync } from './hooks/useEvents';
import { useForegroundTracking } from './hooks/useForegroundTracking';
import { useLiveConnection } from './hooks/useLiveConnection';
import { useOfferSync } from './hooks/useOffers';
import { useOutboxDelivery } from './hooks/useOutbox';
import { usePersonalRouteSync } from './hooks/usePersonalRouteSync';
import { useLiveHint } from './hooks/useRemoteSync';
import { useWeatherPrefetch } from './hooks/useWeather';

/** Runs the work that belongs to no screen. It is a component so that it re-renders alone. */
export function BackgroundTasks(): null {
  useForegroundTracking();
  useLiveHint('content', useContentRefresh());
  useLiveConnection();
  useEventSync();
  useOfferSync();
  useAppReleaseSync();
  useWeatherPrefetch();
  useOutboxDelivery();
  useDiarySync();
  usePersonalRouteSync();
  useDeletionResumption();
  return null;
}
