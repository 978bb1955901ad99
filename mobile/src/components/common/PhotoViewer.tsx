import { SPACING } from '@vieiro/common/tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../hooks/useServices';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PhotoPager } from './PhotoPager';
import { ZoomableView } from './ZoomableView';

export interface ViewerPhoto {
  uri: string;
  /** The text alternative. */
  label: string;
  caption?: string;
}

interface PhotoViewerProps {
  photos: ViewerPhoto[];
  /** Null hides the viewer. */
  initialIndex: number | null;
  onClose: () => void;
}

function OpenPhotoViewer({
  photos,
  initialIndex,
  onClose,
}: PhotoViewerProps & { initialIndex: number }): ReactNode {
  const { t } = useTranslation(['resource', 'common']);
  const { ImageView } = useServices();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const hasSeveral = photos.length > 1;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={photos[index]?.label}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.bar}>
          <IconButton Icon={X} color="onHero" label={t('common:actions.close')} onPress={onClose} />
          {hasSeveral && (
            <AppText variant="secondaryStrong" color="onHero" style={styles.counter}>
              {index + 1} / {photos.length}
            </AppText>
          )}
        </View>
        <PhotoPager
          photos={photos}
          index={index}
          onIndexChange={setIndex}
          isScrollEnabled={!isZoomed}
          renderPhoto={({ uri, label }, pageIndex) => (
            <ZoomableView isActive={pageIndex === index} onZoomChange={setIsZoomed}>
              <ImageView
                uri={uri}
                accessibilityLabel={label}
                resizeMode="contain"
                style={styles.photo}
              />
            </ZoomableView>
          )}
        />
        <View style={styles.bar}>
          {hasSeveral && (
            <IconButton
              Icon={ChevronLeft}
              color="onHero"
              label={t('photos.previous')}
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
          )}
          <AppText variant="secondary" color="onHero" isCentered style={styles.caption}>
            {photos[index]?.caption}
          </AppText>
          {hasSeveral && (
            <IconButton
              Icon={ChevronRight}
              color="onHero"
              label={t('photos.next')}
              disabled={index === photos.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Shows photos whole, on black, over the current screen. */
export function PhotoViewer({ initialIndex, ...viewerProps }: PhotoViewerProps): ReactNode {
  if (initialIndex === null) return null;
  return <OpenPhotoViewer initialIndex={initialIndex} {...viewerProps} />;
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: '#000000' },
  bar: {
    minHeight: 60,
    padding: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  counter: { marginRight: SPACING.sm },
  photo: { width: '100%', height: '100%' },
  caption: { flex: 1 },
});
