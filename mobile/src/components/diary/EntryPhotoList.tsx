import { RADIUS, SPACING } from '@vieiro/common/tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhotoUris } from '../../hooks/diary/useDiary';
import { PhotoViewer } from '../common/PhotoViewer';
import { Touchable } from '../common/Touchable';
import { EntryPhoto } from './EntryPhoto';

/** Two photos a row, after a wide one if the count is odd. Each opens the viewer. */
export function EntryPhotoList({ photoIds }: { photoIds: string[] }): ReactNode {
  const { t } = useTranslation('diary');
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photos = usePhotoUris(photoIds).map((uri, index) => ({
    uri,
    label: t('photo.label', { number: index + 1 }),
  }));
  const storedPhotos = photos.flatMap(({ uri, label }) => (uri ? { uri, label } : []));
  return (
    <View style={styles.grid}>
      {photos.map(({ uri, label }, index) => (
        <Touchable
          key={photoIds[index]}
          aria-label={uri === null ? t('photo.notDownloaded') : label}
          disabled={uri === null}
          style={[styles.photo, index === 0 && photos.length % 2 === 1 && styles.widePhoto]}
          onPress={() => setViewerIndex(storedPhotos.findIndex((photo) => photo.uri === uri))}
        >
          <EntryPhoto uri={uri} label={label} />
        </Touchable>
      ))}
      <PhotoViewer
        photos={storedPhotos}
        initialIndex={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  photo: {
    flexBasis: '40%',
    flexGrow: 1,
    height: 170,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  widePhoto: { flexBasis: '100%', height: 240 },
});
