import Bell from 'lucide-react-native/icons/bell';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ListingList } from '../../components/explore/ListingList';
import { useOfferListings } from '../../hooks/live/useLiveListings';
import { useActiveOffers } from '../../hooks/live/useOffers';
import type { ScreenProps } from '../../navigation/screenParams';

export function OfferListScreen({ navigation }: ScreenProps<'Offers'>): ReactNode {
  const { t } = useTranslation('listings');
  const { offers, query } = useActiveOffers();
  const listings = useOfferListings(offers);
  const alertsAction = {
    Icon: Bell,
    label: t('alerts.screenTitle'),
    onPress: () => navigation.navigate('NotificationSettings'),
  };
  return (
    <Screen title={t('offers.title')} isScrollable={false}>
      <ListingList
        listings={listings}
        query={query}
        footer={<Button variant="link" {...alertsAction} />}
        emptyState={
          <EmptyState
            Icon={Tag}
            title={t('offers.empty')}
            text={t('offers.emptyText')}
            action={alertsAction}
          />
        }
      />
    </Screen>
  );
}
