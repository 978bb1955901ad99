import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { SPACING } from '@vieiro/common/tokens';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useNetworkState } from '../../hooks/device/useNetworkState';
import type { ExploreListing } from '../../utils/explore/listing';
import { Notice } from '../common/Notice';
import { QueryFallback } from '../common/QueryFallback';
import { ListingRow } from './ListingRow';

interface ListingListProps {
  listings: ExploreListing[];
  query: UseQueryResult<unknown>;
  emptyState: ReactNode;
  footer?: ReactElement;
}

/** The body of the Events and Offers screens, in each of its states. */
export function ListingList({ listings, query, emptyState, footer }: ListingListProps): ReactNode {
  const { t } = useTranslation('listings');
  const { isConnected } = useNetworkState();
  const offlineNote = isConnected ? null : <Notice Icon={CloudOff} text={t('offline')} />;
  if (listings.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.fill]}>
        {query.data ? offlineNote : <QueryFallback query={query} />}
        {query.data ? emptyState : null}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={listings}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ListingRow listing={item} />}
      ListHeaderComponent={offlineNote}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  fill: { flexGrow: 1 },
});
