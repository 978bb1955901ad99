import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { writeDiaryArchive } from '../../lib/diary/exportDiary';
import { useAccountId } from '../account/useAccountId';
import { useFormat } from '../format/useFormat';
import { useLanguage } from '../format/useLanguage';
import { useServices } from '../useServices';

export interface DiaryExport {
  startExport: () => void;
  /** Null unless an export is running. */
  percent: number | null;
  hasFailed: boolean;
  missingPhotoCount: number;
}

export function useDiaryExport(): DiaryExport {
  const { t } = useTranslation('diary');
  const services = useServices();
  const userId = useAccountId();
  const language = useLanguage();
  const { formatDateWithYear } = useFormat();
  const [percent, setPercent] = useState(0);
  const sharing = useMutation({
    async mutationFn() {
      setPercent(0);
      const labels = { language, title: t('export.documentTitle'), formatDate: formatDateWithYear };
      const archive = await writeDiaryArchive(services, userId, labels, setPercent);
      await services.share.shareFile(archive.path, 'application/zip');
      return archive;
    },
  });
  return {
    startExport: () => sharing.mutate(),
    percent: sharing.isPending ? percent : null,
    hasFailed: sharing.isError,
    missingPhotoCount: sharing.data?.missingPhotoCount ?? 0,
  };
}
