import { RADIUS, SPACING } from '@vieiro/common/tokens';
import { listDayStageIds, type WalkDay } from '@vieiro/common/walk/days';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useContentPhotos } from '../../hooks/content/useContentPhotos';
import { useContentQuery } from '../../hooks/content/useContentQuery';
import { useFormatFromTo } from '../../hooks/format/useFormatFromTo';
import { useServices } from '../../hooks/useServices';
import { listStagePhotos, type StagePhoto } from '../../offline/stages';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { PhotoPager } from '../common/PhotoPager';
import { PhotoViewer } from '../common/PhotoViewer';
import { PhotoSkeleton } from '../common/Skeleton';
import { Touchable } from '../common/Touchable';

function Gallery({ stagePhotos, name }: { stagePhotos: StagePhoto[]; name: string }): ReactNode {
  const { t } = useTranslation('guide');
  const { ImageView } = useServices();
  const uris = useContentPhotos(stagePhotos.map(({ url }) => url));
  const [index, setIndex] = useState(0);
  const [isViewing, setIsViewing] = useState(false);
  if (!uris) return <PhotoSkeleton style={styles.frame} />;
  const photos = stagePhotos.flatMap(({ credit }, photoIndex) => {
    const uri = uris[photoIndex];
    const caption = t('stage.photoCredit', { credit });
    return uri ? { uri, caption, label: t('stage.photo', { name }) } : [];
  });
  if (photos.length === 0) return <Notice Icon={ImageOff} text={t('stage.photosOffline')} />;
  return (
    <View style={styles.gallery}>
      <View style={styles.frame}>
        <PhotoPager
          photos={photos}
          index={index}
          onIndexChange={setIndex}
          renderPhoto={(photo) => (
            <Touchable aria-label={photo.label} onPress={() => setIsViewing(true)}>
              <ImageView uri={photo.uri} accessibilityLabel="" style={styles.frame} />
            </Touchable>
          )}
        />
      </View>
      <AppText variant="caption" color="textMuted">
        {photos.length > 1 && `${index + 1} / ${photos.length} · `}
        {photos[index]?.caption}
      </AppText>
      <PhotoViewer
        photos={photos}
        initialIndex={isViewing ? index : null}
        onClose={() => setIsViewing(false)}
      />
    </View>
  );
}

/** Renders nothing if the guide has no photo of the stages that `day` crosses. */
export function StagePhotos({ day }: { day: WalkDay }): ReactNode {
  const name = useFormatFromTo()(day);
  const stageIds = listDayStageIds([day]);
  const { data: stagePhotos } = useContentQuery({
    key: ['stagePhotos', stageIds],
    sections: [],
    read: (database) => listStagePhotos(database, stageIds),
  });
  return stagePhotos?.length ? <Gallery stagePhotos={stagePhotos} name={name} /> : null;
}

const styles = StyleSheet.create({
  gallery: { gap: SPACING.xs },
  frame: { width: '100%', aspectRatio: 3 / 2, borderRadius: RADIUS.card, overflow: 'hidden' },
});
