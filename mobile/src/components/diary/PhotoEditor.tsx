import { RADIUS, SPACING } from '@vieiro/common/tokens';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useOpenSettingsAction } from '../../hooks/device/useOpenSettingsAction';
import { usePhotoUris } from '../../hooks/diary/useDiary';
import type { EntryPhotoPicker } from '../../hooks/diary/useEntryPhotoPicker';
import { defineStyles, useTheme } from '../../styles/theme';
import { MAX_PHOTO_COUNT } from '../../utils/diary/entry';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';
import { EntryPhoto } from './EntryPhoto';

interface PhotoEditorProps {
  photoIds: string[];
  picker: EntryPhotoPicker;
  onRemove: (photoId: string) => void;
}

export function PhotoEditor({ photoIds, picker, onRemove }: PhotoEditorProps): ReactNode {
  const { t } = useTranslation(['diary', 'common']);
  const openSettingsAction = useOpenSettingsAction();
  const { colors } = useTheme();
  const styles = useStyles();
  const uris = usePhotoUris(photoIds);
  const isFull = photoIds.length >= MAX_PHOTO_COUNT;
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="secondaryStrong">{t('editor.photos')}</AppText>
        {picker.isAdding && (
          <ActivityIndicator accessibilityLabel={t('common:loading')} color={colors.accent} />
        )}
        <AppText variant="secondary" color="textMuted">
          {photoIds.length} / {MAX_PHOTO_COUNT}
        </AppText>
      </View>
      {photoIds.length > 0 && (
        <View style={styles.grid}>
          {photoIds.map((photoId, index) => (
            <View key={photoId} style={styles.cell}>
              <View style={styles.photo}>
                <EntryPhoto uri={uris[index]} label={t('photo.label', { number: index + 1 })} />
                <Touchable
                  aria-label={t('photo.remove', { number: index + 1 })}
                  style={styles.remove}
                  onPress={() => onRemove(photoId)}
                >
                  <View style={styles.removeIcon}>
                    <X size={16} color={colors.onHero} />
                  </View>
                </Touchable>
              </View>
            </View>
          ))}
        </View>
      )}
      <View style={styles.buttons}>
        {(['camera', 'photos'] as const).map((source) => (
          <Button
            key={source}
            variant="secondary"
            Icon={source === 'camera' ? Camera : Images}
            label={t(`editor.add.${source}`)}
            disabled={isFull || picker.isAdding}
            style={styles.button}
            onPress={() => picker.addPhotos(source)}
          />
        ))}
      </View>
      {isFull && <Notice text={t('editor.photoLimit', { max: MAX_PHOTO_COUNT })} />}
      {picker.hasFailed && <Notice tone="danger" text={t('editor.photoFailed')} />}
      {picker.refusedSource && (
        <Notice
          Icon={CameraOff}
          text={t(`editor.refused.${picker.refusedSource}`)}
          action={openSettingsAction}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  section: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '25%', aspectRatio: 1, padding: 3 },
  photo: { flex: 1, borderRadius: RADIUS.tile, overflow: 'hidden' },
  remove: {
    position: 'absolute',
    right: 0,
    width: 44,
    height: 44,
    padding: SPACING.xs,
    alignItems: 'flex-end',
  },
  removeIcon: { padding: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: colors.scrim },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
}));
