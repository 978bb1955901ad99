import { useDeletionResumption } from './hooks/account/useDataDeletion';
import { useContentRefresh } from './hooks/content/useContentRefresh';
import { useForegroundTracking } from './hooks/device/useForegroundTracking';
import { usePermission } from './hooks/device/usePermission';
import { useDiarySync } from './hooks/diary/useDiarySync';
import { useAppReleaseSync } from './hooks/live/useAppRelease';
import { useEventSync } from './hooks/live/useEvents';
import { useLiveConnection } from './hooks/live/useLiveConnection';
import { useOfferSync } from './hooks/live/useOffers';
import { useOutboxDelivery } from './hooks/live/useOutbox';
import { useLiveHint } from './hooks/live/useRemoteSync';
import { usePersonalRouteSync } from './hooks/plan/usePersonalRouteSync';
import { useWeatherPrefetch } from './hooks/weather/useWeather';

/** Runs the work that belongs to no screen. It is a component so that it re-renders alone. */
export function BackgroundTasks(): null {
  useForegroundTracking();
  // Read early, so that a screen watches the position from its first render.
  usePermission('location');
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
