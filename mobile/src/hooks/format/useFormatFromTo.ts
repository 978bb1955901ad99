import { shortenTownName } from '@vieiro/common/routes/routeStages';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that names a route or a stage by its ends: "Sarria to Portomarín". */
export function useFormatFromTo(): (ends: { fromName: string; toName: string }) => string {
  const { t } = useTranslation('guide');
  return useCallback(
    ({ fromName, toName }) =>
      t('fromTo', { from: shortenTownName(fromName), to: shortenTownName(toName) }),
    [t],
  );
}
