import { SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhotoUris } from '../../hooks/diary/useDiary';
import { Badge } from '../common/Badge';
import { EntryPhoto } from './EntryPhoto';

const MAX_VISIBLE_COUNT = 3;

/** The first photos of an entry, across the top of its card. */
export function PhotoStrip({ photoIds }: { photoIds: string[] }): ReactNode {
  const { t } = useTranslation('diary');
  const uris = usePhotoUris(photoIds.slice(0, MAX_VISIBLE_COUNT));
  const hiddenCount = photoIds.length - uris.length;
  return (
    <View style={styles.strip}>
      {uris.map((uri, index) => (
        <View key={photoIds[index]} style={index === 0 ? styles.firstPhoto : styles.photo}>
          <EntryPhoto uri={uri} label={t('photo.label', { number: index + 1 })} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={styles.badge}>
          <Badge label={`+${hiddenCount}`} background="surface" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: 140, flexDirection: 'row', gap: 2 },
  firstPhoto: { flex: 2 },
  photo: { flex: 1 },
  badge: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
