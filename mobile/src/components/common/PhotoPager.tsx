import type { ReactElement, ReactNode } from 'react';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useViewSize } from './useViewSize';

interface PhotoPagerProps<Photo> {
  photos: Photo[];
  /** Changing it from outside, as a button does, scrolls to that page. */
  index: number;
  onIndexChange: (index: number) => void;
  isScrollEnabled?: boolean;
  renderPhoto: (photo: Photo, index: number) => ReactElement;
}

/** Fills its parent with one photo a page. */
export function PhotoPager<Photo>({
  photos,
  index,
  onIndexChange,
  isScrollEnabled = true,
  renderPhoto,
}: PhotoPagerProps<Photo>): ReactNode {
  const [size, handleLayout] = useViewSize();
  const listRef = useRef<FlatList<Photo>>(null);
  const scrolledIndex = useRef(index);

  useEffect(() => {
    if (scrolledIndex.current === index) return;
    scrolledIndex.current = index;
    listRef.current?.scrollToIndex({ index, animated: false });
  }, [index]);

  return (
    <View style={styles.fill} onLayout={handleLayout}>
      {size && (
        <FlatList
          key={size.width}
          ref={listRef}
          horizontal
          pagingEnabled
          scrollEnabled={isScrollEnabled}
          showsHorizontalScrollIndicator={false}
          tabIndex={0}
          data={photos}
          initialNumToRender={1}
          windowSize={3}
          initialScrollIndex={index}
          getItemLayout={(_, pageIndex) => ({
            index: pageIndex,
            length: size.width,
            offset: size.width * pageIndex,
          })}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => {
            const pageIndex = Math.round(nativeEvent.contentOffset.x / size.width);
            if (pageIndex === scrolledIndex.current || !(pageIndex in photos)) return;
            scrolledIndex.current = pageIndex;
            onIndexChange(pageIndex);
          }}
          renderItem={(page) => <View style={size}>{renderPhoto(page.item, page.index)}</View>}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
