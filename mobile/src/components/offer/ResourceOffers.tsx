import type { ReactNode } from 'react';
import { useActiveOffers } from '../../hooks/live/useOffers';
import { OfferCard } from './OfferCard';

export function ResourceOffers({ resourceId }: { resourceId: string }): ReactNode {
  return useActiveOffers()
    .offers.filter((offer) => offer.resourceId === resourceId)
    .map((offer) => <OfferCard key={offer.id} offer={offer} />);
}
