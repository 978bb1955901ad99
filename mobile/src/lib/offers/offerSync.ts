import type { Schemas } from '@vieiro/common/api/types';
import { localizeText, selectLanguage } from '@vieiro/common/languages';
import { toMadridTime, type IsoDate } from '@vieiro/common/time/madrid';
import type { SqlExecutor } from '../../native/services';
import { getCachedValue, setCachedValue } from '../../offline/remoteCache';
import { createMutex } from '../../utils/createMutex';
import type { Runtime } from '../createRuntime';

export type Offer = Schemas['Offer'];

const CACHE_KEY = 'offers';

interface StoredOffers {
  offers: Offer[];
  /** The businesses that have had their one alert of `alertDate`. */
  alertedResourceIds: string[];
  alertDate: IsoDate;
}

/** A sync compares with the previous one's result, so two must not overlap. */
const runExclusive = createMutex();

/** Both dates are inclusive, in Europe/Madrid. */
export function isOfferActive({ validFrom, validTo }: Offer, today: IsoDate): boolean {
  return validFrom <= today && today <= validTo;
}

/** Returns null before the first successful fetch. */
export async function getStoredOffers(database: SqlExecutor): Promise<Offer[] | null> {
  return (await getCachedValue<StoredOffers>(database, CACHE_KEY))?.offers ?? null;
}

/** The notification's id is the offer's. */
function displayAlert({ services, i18n }: Runtime, offer: Offer): Promise<void> {
  const language = selectLanguage([i18n.language]);
  return services.notifications.display({
    id: offer.id,
    title: localizeText(offer.resourceName, language) || i18n.t('listings:offers.title'),
    body: localizeText(offer.title, language),
    channelName: i18n.t('listings:alerts.title'),
  });
}

/** Stores the server's offers and alerts of new ones. The first fetch alerts of none. */
export function syncOffers(runtime: Runtime): Promise<Offer[]> {
  const { database, clock } = runtime.services;
  return runExclusive(async () => {
    const { data: offers } = await runtime.api.get<Offer[]>('/offers');
    const previous = await getCachedValue<StoredOffers>(database, CACHE_KEY);
    const today = toMadridTime(clock.getTimeMs()).date;
    const alertedResourceIds = previous?.alertDate === today ? previous.alertedResourceIds : [];
    const alerts: Offer[] = [];
    if (previous && runtime.store.getState().settings.offersAlerts) {
      const knownIds = new Set(previous.offers.map(({ id }) => id));
      for (const offer of offers) {
        if (knownIds.has(offer.id) || !isOfferActive(offer, today)) continue;
        if (alertedResourceIds.includes(offer.resourceId)) continue;
        alertedResourceIds.push(offer.resourceId);
        alerts.push(offer);
      }
    }
    // Stored first: if the app is killed in between, an alert is missed rather than repeated.
    const stored: StoredOffers = { offers, alertedResourceIds, alertDate: today };
    await setCachedValue(database, CACHE_KEY, stored);
    for (const offer of alerts) await displayAlert(runtime, offer);
    return offers;
  });
}
