import type { Resource } from '@vieiro/common/api/types';
import { RADIUS, SPACING } from '@vieiro/common/tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useContentPhotos } from '../../hooks/content/useContentPhotos';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../common/AppText';
import { PhotoPager } from '../common/PhotoPager';
import { PhotoViewer } from '../common/PhotoViewer';
import { StatusBarScrim } from '../common/StatusBarScrim';
import { Touchable } from '../common/Touchable';
import { ResourceDrawing } from './ResourceDrawing';

function HeroCaption({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.caption}>
      <AppText variant="caption" color="onHero" maxFontSizeMultiplier={1.3} numberOfLines={2}>
        {text}
      </AppText>
    </View>
  );
}

/** The photo carousel, or the drawing while no photo is at hand. */
export function ResourceHero({ resource, name }: { resource: Resource; name: string }): ReactNode {
  const { t } = useTranslation('resource');
  const { ImageView } = useServices();
  const uris = useContentPhotos(resource.photoUrls);
  const [index, setIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photos = (uris ?? []).flatMap((uri, photoIndex) => {
    const label = t('photos.label', { name, number: photoIndex + 1 });
    return uri ? [{ uri, label, caption: resource.photoCredits?.[photoIndex] }] : [];
  });

  if (photos.length === 0) {
    return (
      <>
        <ResourceDrawing type={resource.type} />
        {resource.photoUrls.length > 0 && (
          <HeroCaption text={t(uris ? 'photos.unavailable' : 'photos.loading')} />
        )}
      </>
    );
  }
  const captionParts = [
    photos.length > 1 && `${index + 1} / ${photos.length}`,
    photos[index]?.caption,
  ];
  const caption = captionParts.filter(Boolean).join(' · ');
  return (
    <>
      <PhotoPager
        photos={photos}
        index={index}
        onIndexChange={setIndex}
        renderPhoto={({ uri, label }, photoIndex) => (
          <Touchable
            aria-label={label}
            onPress={() => setViewerIndex(photoIndex)}
            style={styles.photo}
          >
            <ImageView uri={uri} accessibilityLabel="" style={styles.photo} />
          </Touchable>
        )}
      />
      <StatusBarScrim />
      {caption ? <HeroCaption text={caption} /> : null}
      <PhotoViewer
        photos={photos}
        initialIndex={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', height: '100%' },
  caption: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: RADIUS.hero + SPACING.md,
    maxWidth: '85%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.tile,
    backgroundColor: 'rgba(0, 0, 0, 0.72)',
    pointerEvents: 'none',
  },
});
