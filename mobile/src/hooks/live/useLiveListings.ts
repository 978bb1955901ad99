import { useNavigation } from '@react-navigation/native';
import type { GuideEvent } from '@vieiro/common/api/types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExploreListing } from '../../utils/explore/listing';
import { useLocalizeText } from '../format/useLanguage';
import { useFormatEventDate, useUpcomingEvents } from './useEvents';
import { useActiveOffers, useFormatOfferEnd, type PlacedOffer } from './useOffers';

const NO_ITEMS: never[] = [];

export function useEventListings(events: GuideEvent[]): ExploreListing[] {
  const { t } = useTranslation('listings');
  const navigation = useNavigation();
  const localizeText = useLocalizeText();
  const formatEventDate = useFormatEventDate();
  return useMemo(
    () =>
      events.map((event) => ({
        id: event.id,
        type: 'event',
        lat: event.lat,
        lng: event.lng,
        stageIds: event.stageIds,
        title: localizeText(event.title),
        detail: `${t(`events.kind.${event.kind}`)} · ${event.town}`,
        dateText: formatEventDate(event),
        dateNote: event.dateConfirmed ? undefined : t('events.unconfirmed'),
        onPress: () => navigation.navigate('Event', { eventId: event.id }),
      })),
    [events, formatEventDate, localizeText, navigation, t],
  );
}

export function useOfferListings(offers: PlacedOffer[]): ExploreListing[] {
  const navigation = useNavigation();
  const localizeText = useLocalizeText();
  const formatOfferEnd = useFormatOfferEnd();
  return useMemo(
    () =>
      offers.map((offer) => ({
        id: offer.id,
        type: 'offer',
        resourceId: offer.resourceId,
        lat: offer.lat,
        lng: offer.lng,
        stageIds: offer.stageIds,
        title: localizeText(offer.title),
        detail: [localizeText(offer.resourceName), offer.town].filter(Boolean).join(' · '),
        dateText: formatOfferEnd(offer),
        onPress: () => navigation.navigate('Resource', { resourceId: offer.resourceId }),
      })),
    [formatOfferEnd, localizeText, navigation, offers],
  );
}

/** The upcoming events by start, then the active offers by expiry; none unless `isEnabled`. */
export function useLiveListings(isEnabled: boolean): ExploreListing[] {
  const { events } = useUpcomingEvents(isEnabled);
  const { offers } = useActiveOffers(isEnabled);
  const eventListings = useEventListings(isEnabled ? events : NO_ITEMS);
  const offerListings = useOfferListings(isEnabled ? offers : NO_ITEMS);
  return useMemo(() => [...eventListings, ...offerListings], [eventListings, offerListings]);
}
