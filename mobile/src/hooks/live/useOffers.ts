import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CONTENT_QUERY_KEY } from '../../lib/content/contentUpdater';
import { getStoredOffers, isOfferActive, syncOffers, type Offer } from '../../lib/offers/offerSync';
import { getResource } from '../../offline/resources';
import { useContentQuery } from '../content/useContentQuery';
import { useCurrentDate } from '../device/useCurrentTime';
import { useFormat } from '../format/useFormat';
import { useRuntime } from '../useRuntime';
import { useRemoteSync } from './useRemoteSync';

const OFFERS_QUERY_KEY = 'offers';

/** `stageIds` are the stages that pass its business, if that is stored on the phone. */
export type PlacedOffer = Offer & { stageIds: string[] };

export function useOfferSync(): void {
  const runtime = useRuntime();
  const sync = useCallback(async () => {
    await syncOffers(runtime);
    await runtime.queryClient.invalidateQueries({
      queryKey: [CONTENT_QUERY_KEY, OFFERS_QUERY_KEY],
    });
  }, [runtime]);
  useRemoteSync('offers', sync);
}

/** The last fetched offers that are valid today. The query fails if none was ever fetched. */
export function useActiveOffers(isEnabled = true): {
  offers: PlacedOffer[];
  query: UseQueryResult<unknown>;
} {
  const runtime = useRuntime();
  const today = useCurrentDate();
  const query = useContentQuery({
    key: [OFFERS_QUERY_KEY],
    sections: [],
    isEnabled,
    read: async (database) => {
      const offers = (await getStoredOffers(database)) ?? (await syncOffers(runtime));
      return Promise.all(
        offers.map(async (offer) => {
          const placements = (await getResource(database, offer.resourceId))?.placements ?? [];
          return { ...offer, stageIds: placements.map(({ stageId }) => stageId) };
        }),
      );
    },
  });
  const offers = useMemo(
    () => query.data?.filter((offer) => isOfferActive(offer, today)) ?? [],
    [query.data, today],
  );
  return { offers, query };
}

/** Returns a function that says until when an offer lasts. */
export function useFormatOfferEnd(): (offer: Offer) => string {
  const { t } = useTranslation('listings');
  const { formatDate } = useFormat();
  const today = useCurrentDate();
  return useCallback(
    ({ validTo }) =>
      validTo === today ? t('offers.lastDay') : t('offers.until', { date: formatDate(validTo) }),
    [formatDate, t, today],
  );
}
