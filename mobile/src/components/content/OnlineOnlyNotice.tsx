import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstalledPackage } from '../../hooks/content/useInstalledPackage';
import { useRuntime } from '../../hooks/useRuntime';
import { Notice } from '../common/Notice';

/** Offers the download to a pilgrim who skipped it. */
export function OnlineOnlyNotice(): ReactNode {
  const { t } = useTranslation('content');
  const { contentUpdater } = useRuntime();
  const navigation = useNavigation();
  if (useInstalledPackage() !== null) return null;

  function startDownload(): void {
    void contentUpdater.update();
    navigation.navigate('ContentUpdate');
  }

  return (
    <Notice
      Icon={CloudDownload}
      text={t('update.onlineOnly')}
      action={{ label: t('update.download'), onPress: startDownload }}
    />
  );
}
