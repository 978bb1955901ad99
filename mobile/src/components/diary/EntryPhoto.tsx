import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { defineStyles, useTheme } from '../../styles/theme';

interface EntryPhotoProps {
  /** A value of usePhotoUris. */
  uri: string | null | undefined;
  label: string;
}

/** Fills its parent. */
export function EntryPhoto({ uri, label }: EntryPhotoProps): ReactNode {
  const { t } = useTranslation('diary');
  const { ImageView } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {uri && <ImageView uri={uri} accessibilityLabel={label} style={styles.image} />}
      {uri === null && (
        <View accessible role="img" aria-label={t('photo.notDownloaded')}>
          <CloudDownload size={26} color={colors.accent} />
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSoft,
  },
  image: { width: '100%', height: '100%' },
}));
