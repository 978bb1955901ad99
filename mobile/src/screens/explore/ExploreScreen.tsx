import { SPACING } from '@vieiro/common/tokens';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { ExploreChips } from '../../components/explore/ExploreChips';
import { ExploreEmptyState } from '../../components/explore/ExploreEmptyState';
import { ExploreFilters } from '../../components/explore/ExploreFilters';
import { ExploreList } from '../../components/explore/ExploreList';
import { ExploreMap } from '../../components/explore/ExploreMap';
import { ExploreSummary } from '../../components/explore/ExploreSummary';
import { ListingLinks } from '../../components/explore/ListingLinks';
import { useExploreResults } from '../../hooks/explore/useExplore';
import { useNearMe } from '../../hooks/explore/useNearMe';
import { useFormat } from '../../hooks/format/useFormat';
import { EMPTY_SELECTION } from '../../utils/explore/selection';

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation(['explore', 'common']);
  const { formatNumber } = useFormat();
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const [isMapShown, setIsMapShown] = useState(false);
  const nearMe = useNearMe();
  const results = useExploreResults(selection, nearMe.origin);
  const { rows, totalCount, listings } = results;

  const selectionProps = { selection, onChange: setSelection };
  const resetKey = JSON.stringify([selection, nearMe.origin !== null]);
  const countText = t(listings.length > 0 ? 'resultCount' : 'placeCount', {
    count: totalCount,
    total: formatNumber(totalCount),
  });
  const summary = (
    <>
      <ExploreSummary countText={countText} nearMe={nearMe} />
      {!isMapShown && <ListingLinks types={selection.types} />}
    </>
  );

  return (
    <Screen kind="tab" title={t('common:tabs.explore')} isScrollable={false}>
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <View style={styles.fill}>
            <SearchField
              label={t('search.label')}
              placeholder={t('search.placeholder')}
              value={selection.query}
              onChange={(query) => setSelection({ ...selection, query })}
            />
          </View>
          <ExploreFilters {...selectionProps} countText={countText} />
        </View>
        <ExploreChips {...selectionProps} />
      </View>
      {!rows && (
        <ScrollView contentContainerStyle={styles.fallback}>
          <QueryFallback query={results.query} />
        </ScrollView>
      )}
      {rows && !isMapShown && (
        <ExploreList
          rows={rows}
          resetKey={resetKey}
          header={summary}
          emptyState={<ExploreEmptyState {...selectionProps} />}
          onEndReached={results.loadMore}
        />
      )}
      {rows && isMapShown && (
        <>
          <View style={styles.gutter}>{summary}</View>
          <ExploreMap
            results={results}
            origin={nearMe.origin}
            resetKey={resetKey}
            onShowList={() => setIsMapShown(false)}
          />
        </>
      )}
      {!isMapShown && totalCount > 0 && rows && (
        <Button
          variant="floating"
          Icon={MapIcon}
          label={t('showMap')}
          onPress={() => setIsMapShown(true)}
          style={styles.mapButton}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  searchRow: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  fill: { flex: 1 },
  gutter: { paddingHorizontal: SPACING.lg },
  fallback: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  mapButton: { alignSelf: 'center' },
});
