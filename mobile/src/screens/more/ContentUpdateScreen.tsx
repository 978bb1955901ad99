import { toMadridTime } from '@vieiro/common/time/madrid';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { DownloadProgress } from '../../components/content/DownloadProgress';
import { UpdateFailureNotice } from '../../components/content/UpdateFailureNotice';
import { useInstalledPackage } from '../../hooks/content/useInstalledPackage';
import { useFormat } from '../../hooks/format/useFormat';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';

export function ContentUpdateScreen(): ReactNode {
  const { t } = useTranslation(['content', 'common']);
  const { formatDateWithYear, formatSize } = useFormat();
  const { contentUpdater } = useRuntime();
  const installedPackage = useInstalledPackage();
  const phase = useAppSelector((state) => state.contentUpdate.phase);
  const isTransferring = phase === 'downloading' || phase === 'installing';
  const actionLabel = t(installedPackage ? 'update.check' : 'update.download');
  return (
    <Screen
      title={t('update.title')}
      footer={
        <Button
          label={phase === 'failed' ? t('common:actions.retry') : actionLabel}
          isBusy={phase === 'checking' || isTransferring}
          onPress={() => void contentUpdater.update()}
        />
      }
    >
      {isTransferring && <DownloadProgress />}
      {phase === 'upToDate' && <Notice tone="success" text={t('update.upToDate')} />}
      <UpdateFailureNotice />
      {installedPackage ? (
        <EmptyState
          Icon={MapPinCheck}
          title={t('update.installed')}
          text={t('update.details', {
            date: formatDateWithYear(toMadridTime(Date.parse(installedPackage.publishedAt)).date),
            size: formatSize(installedPackage.sizeBytes),
          })}
        />
      ) : (
        <EmptyState
          Icon={CloudDownload}
          title={t('update.notInstalled')}
          text={t('update.onlineOnly')}
        />
      )}
      <AppText variant="secondary" color="textMuted" isCentered>
        {t('update.automatic')}
      </AppText>
    </Screen>
  );
}
