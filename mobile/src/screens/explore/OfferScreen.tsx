import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { FallbackScreen } from '../../components/common/FallbackScreen';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { OfferCard } from '../../components/offer/OfferCard';
import { OfferDirections } from '../../components/offer/OfferDirections';
import { useLocalizeText } from '../../hooks/format/useLanguage';
import { useActiveOffers } from '../../hooks/live/useOffers';
import type { ScreenProps } from '../../navigation/screenParams';

/** Opened by an offer alert. It needs no connection, since the alert followed a fetch. */
export function OfferScreen({ navigation, route: { params } }: ScreenProps<'Offer'>): ReactNode {
  const { t } = useTranslation('listings');
  const localizeText = useLocalizeText();
  const { offers, query } = useActiveOffers();
  const offer = offers.find(({ id }) => id === params.offerId);
  if (!query.data || (!offer && query.isFetching)) return <FallbackScreen query={query} />;
  return (
    <Screen title={t('offers.single')}>
      {offer ? (
        <>
          <OfferCard offer={offer} />
          <ListGroup>
            <ListRow
              Icon={Store}
              title={localizeText(offer.resourceName) || t('viewPlace')}
              detail={offer.town ?? undefined}
              onPress={() => navigation.navigate('Resource', { resourceId: offer.resourceId })}
            />
          </ListGroup>
          <OfferDirections resourceId={offer.resourceId} />
        </>
      ) : (
        <EmptyState
          Icon={Tag}
          title={t('offers.ended')}
          action={{ label: t('offers.all'), onPress: () => navigation.replace('Offers') }}
        />
      )}
    </Screen>
  );
}
