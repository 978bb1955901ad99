import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { SPACING } from '@vieiro/common/tokens';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentTime } from '../../hooks/device/useCurrentTime';
import type { ExploreRow } from '../../utils/explore/rows';
import { ExploreRowItem } from './ExploreRowItem';

/** Lets the last row scroll clear of the floating button. */
const BOTTOM_PADDING = 88;

interface ExploreListProps {
  rows: ExploreRow[];
  /** The list returns to its top when this changes. */
  resetKey: string;
  header: ReactElement;
  emptyState: ReactElement;
  onEndReached: () => void;
}

export function ExploreList({
  rows,
  resetKey,
  header,
  emptyState,
  onEndReached,
}: ExploreListProps): ReactNode {
  const timeMs = useCurrentTime();
  const listRef = useRef<FlashListRef<ExploreRow>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return (
    <FlashList
      ref={listRef}
      testID="explore-list"
      data={rows}
      extraData={timeMs}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => <ExploreRowItem row={item} timeMs={timeMs} />}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: BOTTOM_PADDING },
});
